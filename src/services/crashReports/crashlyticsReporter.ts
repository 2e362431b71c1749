import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

import { createSerialQueue } from '../../domain/serialQueue';
import type { CrashReporter } from './crashReporter';
import { redactError } from './redactError';

export type CrashlyticsSdk = Pick<
  typeof CrashlyticsModule,
  'getCrashlytics' | 'setCrashlyticsCollectionEnabled' | 'deleteUnsentReports' | 'recordError'
>;

type Operation = (sdk: CrashlyticsSdk) => Promise<void> | void;

function startCrashlytics(sdk: CrashlyticsSdk): void {
  // This installs a global handler that reports each uncaught error with its message.
  sdk.getCrashlytics();
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
}

async function setCollectionEnabled(sdk: CrashlyticsSdk, isEnabled: boolean): Promise<void> {
  const crashlytics = sdk.getCrashlytics();
  // Crashlytics stores crashes while collection is off, and would send them once it is on.
  if (!isEnabled) {
    await sdk.setCrashlyticsCollectionEnabled(crashlytics, false);
    await sdk.deleteUnsentReports(crashlytics);
  } else if (!crashlytics.isCrashlyticsCollectionEnabled) {
    await sdk.deleteUnsentReports(crashlytics);
    await sdk.setCrashlyticsCollectionEnabled(crashlytics, true);
  }
}

/** `loadingSdk` is null in a build without Firebase, and the reporter then does nothing. */
export function createCrashlyticsReporter(
  loadingSdk: Promise<CrashlyticsSdk> | null,
): CrashReporter {
  const enqueueOperation = createSerialQueue();

  /** Runs operations in order. Their failures are dropped, so that none can affect the app. */
  function runOperation(operation: Operation): void {
    enqueueOperation(async () => loadingSdk?.then(operation)).catch(() => undefined);
  }

  runOperation(startCrashlytics);
  return {
    setCollectionEnabled: (isEnabled) =>
      runOperation((sdk) => setCollectionEnabled(sdk, isEnabled)),
    recordError: (error) =>
      runOperation((sdk) => {
        const crashlytics = sdk.getCrashlytics();
        if (crashlytics.isCrashlyticsCollectionEnabled) {
          sdk.recordError(crashlytics, redactError(error));
        }
      }),
  };
}
