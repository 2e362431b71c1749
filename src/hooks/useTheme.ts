import { createContext, useContext } from 'react';
import type { StyleSheet } from 'react-native';

import { themes, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Evaluates `createStyles` once per theme, and returns a hook that reads the active theme's. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { dark: createStyles(themes.dark), light: createStyles(themes.light) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
