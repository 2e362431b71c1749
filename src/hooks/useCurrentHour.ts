import { millisecondsInMinute } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import { useMemo } from 'react';

import { useClockValue } from './useClockValue';

/** Returns the start of the current local hour, for what depends on the date or time of day. */
export function useCurrentHour(): Date {
  const hourStartMs = useClockValue((now) => startOfHour(now).getTime(), millisecondsInMinute);
  return useMemo(() => new Date(hourStartMs), [hourStartMs]);
}
