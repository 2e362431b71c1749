import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { CrashBoundary } from './src/components/recovery/CrashBoundary';
import { AppRuntimeContext } from './src/hooks/useAppRuntime';
import { useAppStartup } from './src/hooks/useAppStartup';
import { usePreferences } from './src/hooks/usePreferences';
import { AppShell } from './src/navigation/AppShell';
import type { AppServices } from './src/services/appServices';

// AppShell or CrashBoundary hides the splash screen once the first screen can be drawn.
void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

/** This boundary catches a failed start-up, when the learner's preferences are still unknown. */
export function App({ services }: AppProps): ReactElement {
  return (
    <CrashBoundary
      language={services.deviceLanguage}
      appearance="dark"
      supportEmail={services.supportEmail}
      onError={services.crashReporter.recordError}
    >
      <RuntimeLoader services={services} />
    </CrashBoundary>
  );
}

function RuntimeLoader({ services }: AppProps): ReactElement | null {
  const runtime = useAppStartup(services);
  if (!runtime) return null;

  return (
    <AppRuntimeContext value={runtime}>
      <GuardedShell services={services} />
    </AppRuntimeContext>
  );
}

/** A screen that throws leaves the runtime running, so records are still saved and synced. */
function GuardedShell({ services }: AppProps): ReactElement {
  const { language, appearance } = usePreferences();
  return (
    <CrashBoundary
      language={language}
      appearance={appearance}
      supportEmail={services.supportEmail}
      onError={services.crashReporter.recordError}
    >
      <AppShell />
    </CrashBoundary>
  );
}
