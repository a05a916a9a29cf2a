import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { StackParamList } from '../../shared/routes';
import { DARK_COLORS, LIGHT_COLORS } from '../../shared/theme/colors';
import { type ColorScheme, useTheme } from '../../shared/theme/theme';
import { OverlayHost } from '../../shared/ui/overlays/OverlayHost';
import { useLifecycleTasks } from '../startup/useLifecycleTasks';
import { StackNavigator } from './StackNavigator';
import { useExternalLinks } from './useExternalLinks';

const NAVIGATION_THEMES: Record<ColorScheme, NavigationTheme> = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.page[1] } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.page[1] } },
};

export function AppNavigation(): ReactNode {
  const { colorScheme } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useLifecycleTasks();
  useExternalLinks(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEMES[colorScheme]}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <StackNavigator />
      </OverlayHost>
    </NavigationContainer>
  );
}
