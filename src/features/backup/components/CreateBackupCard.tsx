import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createBackup } from '../../../commands/backup/createBackup';
import type { ArchiveResult } from '../../../commands/shareArchive';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { Timestamp } from '../../../domain/localTime';
import { useAbortableCommand } from '../../../shared/hooks/useAbortableCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useLastBackupText } from '../../../shared/hooks/useLastBackupText';
import { useStackNavigation } from '../../../shared/routes';
import { ActionCard } from '../../../shared/ui/ActionCard';
import { Button } from '../../../shared/ui/Button';
import { ProgressDialog } from '../../../shared/ui/overlays/ProgressDialog';

interface CreateBackupCardProps {
  isPremium: boolean;
  lastBackupAt: Timestamp | null;
}

export function CreateBackupCard({ isPremium, lastBackupAt }: CreateBackupCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useSnackbar();
  const lastBackupText = useLastBackupText(lastBackupAt);
  const backupCommand = useAbortableCommand(createBackup);

  function showResult({ status, missingPhotoCount: count }: ArchiveResult): void {
    if (status === 'shared') {
      showSnackbar(
        count === 0 ? t('backup.create.done') : t('backup.create.doneWithMissing', { count }),
      );
    }
  }

  function startBackup(): void {
    backupCommand.run(undefined, {
      onSuccess: showResult,
      onError: (error) => showSnackbar(getUserMessage(error, t('backup.create.failed'))),
    });
  }

  return (
    <ActionCard
      icon="archive-arrow-up-outline"
      title={t('backup.create.title')}
      status={lastBackupText}
      description={t('backup.create.description')}
    >
      {isPremium ? (
        <Button
          icon="tray-arrow-up"
          label={t('backup.create.action')}
          isBusy={backupCommand.isPending}
          onPress={startBackup}
        />
      ) : (
        <Button
          icon="crown-outline"
          label={t('backup.create.lockedAction')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {backupCommand.progress && (
        <ProgressDialog
          title={t('backup.create.progress')}
          message={t('common.keepAppOpen')}
          {...backupCommand.progress}
        />
      )}
    </ActionCard>
  );
}
