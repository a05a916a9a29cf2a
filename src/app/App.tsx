import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { AppContext } from '../commands/AppContext';
import '../i18n/i18n';
import { AppReactContext } from '../shared/hooks/useAppContext';
import { CurrentDateProvider } from './providers/CurrentDateProvider';
import { useAppQueryClient } from './providers/useAppQueryClient';
import { CrashScreen } from './startup/CrashScreen';
import { Startup } from './startup/Startup';

export function App({ context }: { context: AppContext }): ReactNode {
  const queryClient = useAppQueryClient(context);
  return (
    <AppReactContext value={context}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={context.crashReporter.recordError}
              >
                <CurrentDateProvider>
                  <Startup />
                </CurrentDateProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppReactContext>
  );
}
