import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';
import { DARK_COLORS, FIXED_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export type ColorScheme = 'dark' | 'light';
export type Colors = ThemeColors & typeof FIXED_COLORS;

/** The name of a token that holds one colour. */
export type ColorName = {
  [Name in keyof Colors]: Colors[Name] extends string ? Name : never;
}[keyof Colors];

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: { colorScheme: 'dark', colors: { ...DARK_COLORS, ...FIXED_COLORS } },
  light: { colorScheme: 'light', colors: { ...LIGHT_COLORS, ...FIXED_COLORS } },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds the styles once for each theme, and returns a hook that selects the current ones. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styles = { dark: buildStyles(THEMES.dark.colors), light: buildStyles(THEMES.light.colors) };
  return function useStyles() {
    return styles[useTheme().colorScheme];
  };
}
