import { ApiError } from '../../domain/apiError';

const STACK_FRAME_PATTERN = /^\s+at .+[)\d]$/;

/**
 * Returns an error that holds only the type and the stack frames of `error`. A message or a
 * property may quote an e-mail address, a token, a record id or typed text.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown ${typeof error}`);

  const summary = error instanceof ApiError ? `${error.name} ${error.code}` : error.name;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = stackLines.filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...frames].join('\n');
  return redactedError;
}
