import { createBackgroundTask, COALESCING_DELAY_MS } from './backgroundTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createTask(run: () => Promise<unknown>) {
  const abortController = new AbortController();
  const startTimesMs: number[] = [];
  const requestRun = createBackgroundTask({
    run() {
      startTimesMs.push(Date.now() - COALESCING_DELAY_MS);
      return run();
    },
    signal: abortController.signal,
    getRandomNumber: () => 1,
  });
  return { requestRun, startTimesMs, abortController };
}

const failRun = () => Promise.reject(new Error('Failed run.'));

it('doubles the delay after each failure, up to a minute', async () => {
  const { requestRun, startTimesMs } = createTask(failRun);

  requestRun();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(startTimesMs.map((timeMs) => timeMs / 1_000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('runs again after the current run for a request made during it', async () => {
  const { requestRun, startTimesMs } = createTask(
    () => new Promise((resolve) => setTimeout(resolve, 5_000)),
  );
  requestRun();
  await jest.advanceTimersByTimeAsync(1_000);

  requestRun();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(startTimesMs).toEqual([0, 5_000 + COALESCING_DELAY_MS]);
});

it('stops retrying once aborted', async () => {
  const { requestRun, startTimesMs, abortController } = createTask(failRun);
  requestRun();
  await jest.advanceTimersByTimeAsync(COALESCING_DELAY_MS);

  abortController.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(startTimesMs).toHaveLength(1);
});
