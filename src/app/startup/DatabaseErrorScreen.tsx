import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewerDatabaseError } from '../../database/openMigratedConnection';
import { RestoreButton } from '../../features/backup/components/RestoreButton';
import { Button } from '../../shared/ui/Button';
import { OverlayHost } from '../../shared/ui/overlays/OverlayHost';
import { StartupMessage } from './StartupMessage';

interface DatabaseErrorScreenProps {
  error: Error;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const cause = error instanceof NewerDatabaseError ? 'databaseNewer' : 'databaseFailed';
  return (
    <OverlayHost>
      <StartupMessage
        icon="database-alert-outline"
        title={t(`app.${cause}.title`)}
        message={t(`app.${cause}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
        {cause === 'databaseFailed' && <RestoreButton label={t('backup.restore.recoveryAction')} />}
      </StartupMessage>
    </OverlayHost>
  );
}
