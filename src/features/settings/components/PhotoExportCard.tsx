import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportPhotos } from '../../../commands/export/exportPhotos';
import { getUserMessage } from '../../../commands/UserFacingError';
import { useAbortableCommand } from '../../../shared/hooks/useAbortableCommand';
import { Notice } from '../../../shared/ui/Notice';
import { ProgressDialog } from '../../../shared/ui/overlays/ProgressDialog';
import { ExportCard } from './ExportCard';

export function PhotoExportCard({ photoCount }: { photoCount: number }): ReactNode {
  const { t } = useTranslation();
  const photoExport = useAbortableCommand(exportPhotos);
  const [notice, setNotice] = useState<{ message: string; isError?: boolean } | null>(null);

  function startExport(): void {
    setNotice(null);
    photoExport.run(undefined, {
      onSuccess: (result) => {
        if (result.status === 'exported' && result.missingPhotoCount > 0) {
          setNotice({
            message: t('exporting.photos.skipped', { count: result.missingPhotoCount }),
          });
        }
      },
      onError: (error) =>
        setNotice({ message: getUserMessage(error, t('exporting.failed')), isError: true }),
    });
  }

  return (
    <ExportCard
      format="photos"
      itemCount={photoCount}
      isBusy={photoExport.isPending}
      onExport={startExport}
    >
      {notice && <Notice {...notice} />}
      {photoExport.progress && (
        <ProgressDialog
          title={t('exporting.photos.progressTitle')}
          message={t('exporting.photos.progressMessage')}
          {...photoExport.progress}
        />
      )}
    </ExportCard>
  );
}
