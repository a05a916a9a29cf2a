import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { readStartupSettings } from '../../commands/lifecycle';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useAppContext } from '../../shared/hooks/useAppContext';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { AppNavigation } from '../navigation/AppNavigation';
import { SnackbarProvider } from '../providers/SnackbarProvider';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { LaunchScreen } from './LaunchScreen';

/** Reading the settings opens the database; its result selects the theme and the first screen. */
export function Startup(): ReactNode {
  const context = useAppContext();
  const settings = useQuery({
    queryKey: ['settings'],
    queryFn: () => readStartupSettings(context),
  });
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { appearance } = settings.data ?? DEFAULT_SETTINGS;

  function renderContent(): ReactNode {
    if (settings.data) {
      return <AppNavigation />;
    }
    if (settings.error) {
      return <DatabaseErrorScreen error={settings.error} onRetry={() => void settings.refetch()} />;
    }
    return <LaunchScreen />;
  }

  return (
    <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
      <SnackbarProvider>{renderContent()}</SnackbarProvider>
    </ThemeProvider>
  );
}
