import { useEffect, useEffectEvent, useState } from 'react';

import { useAppServices } from './useAppServices';

/**
 * Reads the clock every `intervalMs` and on return to the foreground, since timers stop in the
 * background. The component renders only when the result of `selectValue` changes.
 */
export function useClockValue(selectValue: (now: Date) => number, intervalMs: number): number {
  const { getCurrentTime, subscribeToForeground } = useAppServices();
  const [value, setValue] = useState(() => selectValue(getCurrentTime()));
  const readClock = useEffectEvent(() => setValue(selectValue(getCurrentTime())));

  useEffect(() => {
    const timer = setInterval(() => readClock(), intervalMs);
    const unsubscribe = subscribeToForeground(() => readClock());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [subscribeToForeground, intervalMs]);
  return value;
}
