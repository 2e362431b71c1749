import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, sizes, type Tone } from '../constants/theme';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { createThemedStyles, useTheme } from '../hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Spoken label. */
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, tone = 'brand', style }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].fill }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: sizes.bar, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: sizes.bar, borderRadius: radii.round },
}));
