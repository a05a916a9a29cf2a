import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { discardRestorePoint } from '../../../commands/backup/restoreCopies';
import { undoRestore } from '../../../commands/backup/undoRestore';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { RestorePoint } from '../../../domain/collection';
import { useCommand } from '../../../shared/hooks/useCommand';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useTimestampFormatter } from '../../../shared/hooks/useTimestampFormatter';
import { ActionCard } from '../../../shared/ui/ActionCard';
import { Button } from '../../../shared/ui/Button';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';
import { describeSummary } from '../describeSummary';

export function RestorePointCard({ restorePoint }: { restorePoint: RestorePoint }): ReactNode {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const formatTimestamp = useTimestampFormatter();
  const [openDialog, setOpenDialog] = useState<'undo' | 'discard' | null>(null);
  const undoCommand = useCommand(undoRestore);
  const discardCommand = useCommand(discardRestorePoint);
  const { id, kind, createdAt, photoCount } = restorePoint;
  const description =
    kind === 'unreadable'
      ? t('backup.copies.unreadableSummary', {
          photos: t('common.photoCount', { count: photoCount }),
        })
      : describeSummary(restorePoint);

  function showOutcome(message: string): void {
    setOpenDialog(null);
    showSnackbar(message);
  }

  function confirmUndo(): void {
    undoCommand.run(restorePoint, {
      onSuccess: () => showOutcome(t('backup.copies.done')),
      onError: (error) => showOutcome(getUserMessage(error)),
    });
  }

  function confirmDiscard(): void {
    discardCommand.run(id, { onSuccess: () => showOutcome(t('backup.copies.discarded')) });
  }

  return (
    <ActionCard
      icon="archive-clock-outline"
      title={t(`backup.copies.titles.${kind}`)}
      status={t('backup.copies.keptOn', { date: formatTimestamp(createdAt) })}
      description={description}
    >
      <Button
        variant="secondary"
        label={t(kind === 'undo' ? 'backup.copies.redo' : 'backup.copies.undo')}
        onPress={() => setOpenDialog('undo')}
      />
      <Button
        variant="link"
        label={t('backup.copies.discard')}
        onPress={() => setOpenDialog('discard')}
      />
      {openDialog === 'undo' && (
        <ConfirmDialog
          title={t('backup.copies.confirmTitle')}
          message={t('backup.copies.confirmMessage')}
          confirmLabel={t('backup.copies.confirm')}
          isBusy={undoCommand.isPending}
          onConfirm={confirmUndo}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'discard' && (
        <ConfirmDialog
          title={t('backup.copies.discardTitle')}
          message={t('backup.copies.discardMessage')}
          confirmLabel={t('backup.copies.discardConfirm')}
          isDestructive
          isBusy={discardCommand.isPending}
          onConfirm={confirmDiscard}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </ActionCard>
  );
}
