import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '../constants/icons';
import { spacing } from '../constants/theme';
import { useScaledWindow } from '../hooks/useScaledWindow';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface Props extends TonedIcon {
  title: string;
  subtitle?: string;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  children,
  onPress,
}: Props): ReactElement {
  const { isNarrow } = useScaledWindow();
  return (
    <Card onPress={onPress} style={styles.row}>
      {!isNarrow && (
        <View style={!onPress && styles.topAligned}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  topAligned: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
});
