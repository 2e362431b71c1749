import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** Orders API timestamps from earliest to latest. They share one format, so none is parsed. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Counts the calendar days from 1 January 1970 to `date`, in the phone's time zone. */
export function getLocalDayIndex(date: Date): number {
  const localTimeMs = date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;
  return Math.floor(localTimeMs / millisecondsInDay);
}

/** Returns the IANA name of the phone's time zone. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
