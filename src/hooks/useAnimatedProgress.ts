import { useEffect } from 'react';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationsMs } from '../constants/theme';

/** Animates towards `progress`, clamped to 0–1. Reanimated skips this under reduced motion. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(clamp(progress, 0, 1), { duration: durationsMs.long }));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
