import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '../components/AppearanceProvider';
import type { Theme } from '../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { usePreferences } from '../hooks/usePreferences';
import { useTheme } from '../hooks/useTheme';
import { createLinkingOptions } from './linking';
import { RootStack } from './RootStack';

/** Provides fonts, theme, translations and navigation, then hides the splash screen. */
export function AppShell(): ReactElement {
  const { language, appearance } = usePreferences();
  return (
    <AppearanceProvider language={language} appearance={appearance}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemedNavigation />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppearanceProvider>
  );
}

function ThemedNavigation(): ReactElement {
  const theme = useTheme();
  const isSignedIn = useAccount().user !== null;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinkingOptions(isSignedIn), [isSignedIn]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
      <RootStack />
    </NavigationContainer>
  );
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}
