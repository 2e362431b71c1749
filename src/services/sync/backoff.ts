const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. `randomNumber`, in [0, 1), spreads phones that failed together. */
export function getBackoffDelayMs(failureCount: number, randomNumber: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (ceilingMs * (1 + randomNumber)) / 2;
}
