import { createCrashlyticsReporter } from './crashlyticsReporter';
import type { CrashlyticsSdk } from './crashlyticsReporter';

function createFakeSdk({ wasEnabled }: { wasEnabled: boolean }) {
  const calls: string[] = [];
  const crashlytics = { isCrashlyticsCollectionEnabled: wasEnabled };
  const sdk = {
    getCrashlytics: jest.fn(() => crashlytics),
    async setCrashlyticsCollectionEnabled(_crashlytics: unknown, isEnabled: boolean) {
      crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
      calls.push(isEnabled ? 'enable' : 'disable');
    },
    deleteUnsentReports: async () => calls.push('delete'),
    recordError: (_crashlytics: unknown, error: Error) => calls.push(`record ${error.message}`),
  };
  const reporter = createCrashlyticsReporter(Promise.resolve(sdk as unknown as CrashlyticsSdk));
  return { sdk, calls, reporter };
}

function flushOperations() {
  return new Promise((resolve) => setTimeout(resolve));
}

let globalHandler: (error: unknown, isFatal?: boolean) => void;

beforeEach(() => {
  globalHandler = () => {};
  Object.assign(globalThis, {
    ErrorUtils: {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: (handler: typeof globalHandler) => (globalHandler = handler),
    },
  });
});

test.each([
  ['opting in deletes stored reports first', false, true, ['delete', 'enable']],
  ['opting out deletes unsent reports', true, false, ['disable', 'delete']],
  ['a launch while opted out deletes unsent reports', false, false, ['disable', 'delete']],
  ['a launch while opted in keeps the last crash', true, true, []],
])('%s', async (_behaviour, wasEnabled, isEnabled, expected) => {
  const { reporter, calls } = createFakeSdk({ wasEnabled });

  reporter.setCollectionEnabled(isEnabled);
  await flushOperations();

  expect(calls).toEqual(expected);
});

test('a quick opt-in and opt-out ends disabled', async () => {
  const { reporter, calls } = createFakeSdk({ wasEnabled: false });

  reporter.setCollectionEnabled(true);
  reporter.setCollectionEnabled(false);
  await flushOperations();

  expect(calls).toEqual(['delete', 'enable', 'disable', 'delete']);
});

test.each([
  ['records an error without its message', true, ['record TypeError']],
  ['records nothing while opted out', false, []],
])('%s', async (_behaviour, wasEnabled, expected) => {
  const { reporter, calls } = createFakeSdk({ wasEnabled });

  reporter.recordError(new TypeError('learner@example.org'));
  await flushOperations();

  expect(calls).toEqual(expected);
});

test('an uncaught error reaches the previous handler without its message', async () => {
  const previousHandler = jest.fn();
  globalHandler = previousHandler;
  createFakeSdk({ wasEnabled: true });
  await flushOperations();

  globalHandler(new RangeError('learner@example.org'), true);

  expect(previousHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('a missing Firebase app fails only its own operation', async () => {
  const { sdk, reporter, calls } = createFakeSdk({ wasEnabled: true });
  await flushOperations();
  sdk.getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  reporter.recordError(new TypeError());
  reporter.recordError(new RangeError());
  await flushOperations();

  expect(calls).toEqual(['record RangeError']);
});

test('a build without Firebase keeps the global handler', async () => {
  const expected = globalHandler;

  createCrashlyticsReporter(null).setCollectionEnabled(true);
  await flushOperations();

  expect(globalHandler).toBe(expected);
});
