import type { TFunction } from 'i18next';

import { ApiError } from '../domain/apiError';
import { errors } from './en/errors';

function hasKey<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}

/** Returns the learner's wording of a rejected action, never the exception's own text. */
export function translateError(t: TFunction, error: unknown): string {
  const code = error instanceof ApiError ? error.code : '';
  return hasKey(errors.api, code) ? t(`errors.api.${code}`) : t('errors.unexpected');
}

export function translateFieldError(t: TFunction, code: string): string {
  if (hasKey(errors.api, code)) return t(`errors.api.${code}`);
  return hasKey(errors.fields, code) ? t(`errors.fields.${code}`) : t('errors.fields.invalid');
}
