import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {colorScheme: 'light', colors: LIGHT_COLORS},
  dark: {colorScheme: 'dark', colors: DARK_COLORS},
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
