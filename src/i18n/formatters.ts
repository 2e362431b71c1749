import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { i18n } from 'i18next';

export interface Formatters {
  /** "9 Jan 2027". A date without a time is read in the local time zone. */
  formatDate: (isoDate: string) => string;
  /** "Saturday 9 January". */
  formatWeekdayDate: (date: Date) => string;
  /** "Today, 18:42", "Yesterday, 18:42" or "7 Jan 2027". */
  formatRelativeTime: (isoTimestamp: string, currentTime: Date) => string;
  /** "37.6" or "37,6". `fractionDigits` defaults to 0. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** "46%" or "46 %", for a `ratio` from 0 to 1. */
  formatPercent: (ratio: number) => string;
}

export function createFormatters({ language, t }: Pick<i18n, 'language' | 't'>): Formatters {
  const locale = language === 'fr' ? fr : enGB;
  const formatDate = (isoDate: string): string =>
    format(parseISO(isoDate), 'd MMM yyyy', { locale });

  return {
    formatDate,
    formatWeekdayDate: (date) => {
      const text = format(date, 'EEEE d MMMM', { locale });
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatRelativeTime: (isoTimestamp, currentTime) => {
      const date = parseISO(isoTimestamp);
      const time = format(date, 'HH:mm');
      const elapsedDays = differenceInCalendarDays(currentTime, date);
      if (elapsedDays === 0) return t('common.dates.today', { time });
      return elapsedDays === 1 ? t('common.dates.yesterday', { time }) : formatDate(isoTimestamp);
    },
    formatNumber: (value, fractionDigits = 0) =>
      value.toLocaleString(locale.code, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    formatPercent: (ratio) => ratio.toLocaleString(locale.code, { style: 'percent' }),
  };
}
