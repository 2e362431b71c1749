import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '../constants/icons';
import { spacing } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface Props extends TonedIcon {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A centred explanation with the next action, for a screen that has nothing else to show. */
export function StateView({ icon, tone, title, message, action }: Props): ReactElement {
  const { isShort } = useScaledWindow();
  return (
    <View style={[styles.state, isShort && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={isShort ? 56 : 88} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        <AppText color="textSecondary" centered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compact: { gap: spacing.md, padding: 0 },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 160, paddingHorizontal: spacing.xl },
});
