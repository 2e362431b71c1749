import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { fontFamilies, themes, type Theme } from '../constants/theme';
import { useAccount } from '../hooks/useAccount';
import { usePreferences } from '../hooks/usePreferences';
import { ThemeContext } from '../hooks/useTheme';
import { createI18n } from '../i18n';
import { createLinkingOptions } from './linking';
import { RootStack } from './RootStack';

const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Provides fonts, theme, translations and navigation, then hides the splash screen. */
export function AppShell(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const { language, appearance } = usePreferences();
  const isSignedIn = useAccount().user !== null;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const i18n = useMemo(() => createI18n(language), [language]);
  const linking = useMemo(() => createLinkingOptions(isSignedIn), [isSignedIn]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <I18nextProvider i18n={i18n}>
              <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
              <NavigationContainer
                theme={navigationTheme}
                linking={linking}
                onReady={SplashScreen.hide}
              >
                <RootStack />
              </NavigationContainer>
            </I18nextProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}
