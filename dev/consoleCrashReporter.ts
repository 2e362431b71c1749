import type { CrashReporter } from '../src/services/crashReports/crashReporter';
import { redactError } from '../src/services/crashReports/redactError';

/** Prints what Crashlytics would receive. */
export function createConsoleCrashReporter(): CrashReporter {
  let isCollecting = false;
  return {
    setCollectionEnabled(isEnabled) {
      isCollecting = isEnabled;
    },
    recordError(error) {
      if (isCollecting) console.info(`Crash report: ${redactError(error).stack}`);
    },
  };
}
