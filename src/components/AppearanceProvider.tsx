import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { fontFamilies, themes } from '../constants/theme';
import { ThemeContext } from '../hooks/useTheme';
import { createI18n } from '../i18n';
import type { Preferences } from '../schemas/preferences';

const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semiBold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extraBold]: Inter_800ExtraBold,
  ...Ionicons.font,
};

export interface AppearanceProps extends Pick<Preferences, 'language' | 'appearance'> {
  children: ReactNode;
}

/** Provides fonts, theme and translations. If a font fails to load, the system's replaces it. */
export function AppearanceProvider(props: AppearanceProps): ReactElement | null {
  const { language, appearance, children } = props;
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  const i18n = useMemo(() => createI18n(language), [language]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={theme}>
      <I18nextProvider i18n={i18n}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </I18nextProvider>
    </ThemeContext>
  );
}
