import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportPhotos } from '../../../commands/export/exportPhotos';
import type { ArchiveResult } from '../../../commands/shareArchive';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useAbortableCommand } from '../../../shared/hooks/useAbortableCommand';
import { ActionCard } from '../../../shared/ui/ActionCard';
import { Button } from '../../../shared/ui/Button';
import { Notice } from '../../../shared/ui/Notice';
import { ProgressDialog } from '../../../shared/ui/overlays/ProgressDialog';

export function PhotoExportCard(): ReactNode {
  const { t } = useTranslation();
  const photoExport = useAbortableCommand(exportPhotos);
  const [notice, setNotice] = useState<{ message: string; isError?: boolean } | null>(null);

  function showResult({ status, missingPhotoCount }: ArchiveResult): void {
    if (status === 'empty') {
      setNotice({
        message: t(`exporting.photos.${missingPhotoCount > 0 ? 'allMissing' : 'none'}`),
      });
    } else if (status !== 'aborted' && missingPhotoCount > 0) {
      setNotice({ message: t('exporting.photos.skipped', { count: missingPhotoCount }) });
    }
  }

  function startExport(): void {
    setNotice(null);
    photoExport.run(undefined, {
      onSuccess: showResult,
      onError: (error) =>
        setNotice({ message: getUserMessage(error, t('exporting.failed')), isError: true }),
    });
  }

  return (
    <ActionCard
      icon="image-multiple-outline"
      title={t('exporting.photos.title')}
      status={t('exporting.photos.summary')}
      description={t('exporting.photos.description')}
    >
      {notice && <Notice {...notice} />}
      {photoExport.progress && (
        <ProgressDialog
          title={t('exporting.photos.progressTitle')}
          message={t('common.keepAppOpen')}
          {...photoExport.progress}
        />
      )}
      <Button
        icon="tray-arrow-up"
        label={t('exporting.photos.action')}
        isBusy={photoExport.isPending}
        onPress={startExport}
      />
    </ActionCard>
  );
}
