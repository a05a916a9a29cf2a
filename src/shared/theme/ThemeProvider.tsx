import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import {
  DefaultTheme,
  type MD3Theme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { type ColorScheme, type Theme, ThemeContext, THEMES } from './theme';

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

function buildPaperTheme({ colorScheme, colors }: Theme, isMotionReduced: boolean): MD3Theme {
  const inverseColors = THEMES[colorScheme === 'dark' ? 'light' : 'dark'].colors;
  return {
    // Paper's Babel plugin cannot rewrite an import of MD3DarkTheme, which bundles every component.
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      surface: colors.sheet,
      surfaceVariant: colors.track,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: inverseColors.sheet,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      error: colors.dangerText,
      backdrop: colors.backdrop,
    },
  };
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  const theme = THEMES[colorScheme];
  const isMotionReduced = useReducedMotion();
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={buildPaperTheme(theme, isMotionReduced)}>
        {/* Covers the native launch screen, which stays behind the root view. */}
        <View style={{ flex: 1, backgroundColor: theme.colors.page[1] }}>{children}</View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
