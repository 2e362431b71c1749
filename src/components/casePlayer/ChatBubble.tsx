import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

interface Props {
  speaker: 'learner' | 'patient';
  children: ReactNode;
}

export function ChatBubble({ speaker, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.bubble, styles[speaker]]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.prominent,
  },
  learner: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.small,
    backgroundColor: colors.brandFill,
  },
  patient: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderBottomLeftRadius: radii.small,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
