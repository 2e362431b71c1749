import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../i18n/formatters';

/** Returns date and number formatters for the interface language. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, t }), [language, t]);
}
