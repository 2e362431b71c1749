import { useEffect, useState } from 'react';

import type { AppServices } from '../services/appServices';
import { openAppRuntime } from '../store/appRuntime';
import type { AppRuntime } from '../store/appRuntime';

/** Returns the runtime once it is loaded. A failure is thrown to the nearest error boundary. */
export function useAppStartup(services: AppServices): AppRuntime | undefined {
  const [result, setResult] = useState<{ runtime?: AppRuntime; error?: unknown }>({});

  useEffect(() => {
    const startup = openAppRuntime(services).then(
      (runtime) => ({ runtime }),
      (error: unknown) => ({ runtime: undefined, error }),
    );
    void startup.then(setResult);
    return () => void startup.then(({ runtime }) => runtime?.closeRuntime());
  }, [services]);

  if (result.error) throw result.error;
  return result.runtime;
}
