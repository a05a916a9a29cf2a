import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/ui/Button';
import { Screen } from '../../shared/ui/Screen';
import { MessageState } from '../../shared/ui/states/MessageState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState icon="leaf-off" title={t('app.crash.title')} message={t('app.crash.message')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </MessageState>
    </Screen>
  );
}
