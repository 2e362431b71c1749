import type { ErrorBody } from '../schemas/api';

/** A failed request. `status` is null and `code` is 'offline' when no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  /** Validation codes by request field. */
  readonly fields: Record<string, string[]>;

  constructor(body: ErrorBody, status: number | null) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = status;
    this.fields = body.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True for a network error, a timeout, 429 and 5xx: the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || [408, 429].includes(error.status) || error.status >= 500;
}

export type LoadFailure = 'offline' | 'error';

export function getLoadFailure(error: unknown): LoadFailure {
  return hasErrorCode(error, 'offline') ? 'offline' : 'error';
}
