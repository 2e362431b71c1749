import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { sizes, type Tone } from '../constants/theme';
import { useAnimatedProgress } from '../hooks/useAnimatedProgress';
import { useTheme } from '../hooks/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** Spoken instead of the children, so it includes the value. */
  label: string;
  tone?: Tone;
  size?: number;
  strokeWidth?: number;
  /** Rendered in the centre. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  tone = 'brand',
  size = sizes.touchTarget,
  strokeWidth = 4,
  children,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
