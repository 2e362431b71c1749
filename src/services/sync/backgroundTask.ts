import { getBackoffDelayMs } from './backoff';

/** Requests that arrive within this time share one run. */
export const COALESCING_DELAY_MS = 400;

interface BackgroundTaskOptions {
  run: () => Promise<unknown>;
  signal: AbortSignal;
  getRandomNumber: () => number;
}

/**
 * Returns a function that requests a run. Runs never overlap, and a failed one is retried with
 * backoff until `signal` aborts. A request cuts a backoff short.
 */
export function createBackgroundTask({
  run,
  signal,
  getRandomNumber,
}: BackgroundTaskOptions): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isRunning = false;
  let failureCount = 0;
  signal.addEventListener('abort', () => clearTimeout(timer));

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(startRun, delayMs);
  }

  async function startRun(): Promise<void> {
    isRequested = false;
    isRunning = true;
    try {
      await run();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;
    if (isRequested) scheduleRun(COALESCING_DELAY_MS);
    else if (failureCount > 0) scheduleRun(getBackoffDelayMs(failureCount, getRandomNumber()));
  }

  return function requestRun(): void {
    if (!isRequested && !isRunning) scheduleRun(COALESCING_DELAY_MS);
    isRequested = true;
  };
}
