import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppRuntimeContext } from './src/hooks/useAppRuntime';
import { useAppStartup } from './src/hooks/useAppStartup';
import { AppShell } from './src/navigation/AppShell';
import type { AppServices } from './src/services/appServices';

// AppShell hides the splash screen once the first screen can be drawn.
void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactElement | null {
  const runtime = useAppStartup(services);
  if (!runtime) return null;

  return (
    <AppRuntimeContext value={runtime}>
      <AppShell />
    </AppRuntimeContext>
  );
}
