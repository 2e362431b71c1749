import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing, type Tone } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  tone?: Tone;
  prominent?: boolean;
  onPress?: () => void;
}

export function Card({ tone, prominent, onPress, style, ...viewProps }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.card,
    prominent && styles.prominent,
    tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].fill },
    style,
  ];

  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prominent: { borderRadius: radii.prominent },
}));
