import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from '../../shared/theme/ThemeProvider';
import { Button } from '../../shared/ui/Button';
import { StartupMessage } from './StartupMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ThemeProvider colorScheme="dark">
      <StartupMessage icon="leaf-off" title={t('app.crash.title')} message={t('app.crash.message')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </StartupMessage>
    </ThemeProvider>
  );
}
