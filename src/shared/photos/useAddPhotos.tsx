import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addPhotos, type AddPhotosResult } from '../../commands/photos/addPhotos';
import { countPropagationPhotos } from '../../database/photoRepository';
import { MAX_PHOTOS_PER_PROPAGATION } from '../../domain/photo';
import type { PickedPhoto } from '../../services/PhotoPicker';
import { useCommand } from '../hooks/useCommand';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useSnackbar } from '../hooks/useSnackbar';
import { Button } from '../ui/Button';
import { AppDialog } from '../ui/overlays/AppDialog';
import { ProgressDialog } from '../ui/overlays/ProgressDialog';
import { type PhotoPickerControls, usePhotoPicker } from './usePhotoPicker';

/** The whole Add photo flow of a propagation. The screen renders `overlays`. */
export function useAddPhotos(propagationId: string): PhotoPickerControls {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const addCommand = useCommand(addPhotos);
  const [progress, setProgress] = useState({ processedCount: 0, totalCount: 1 });
  const [alert, setAlert] = useState<{ title: string; message: string } | null>(null);
  const photoCount = useDatabaseQuery(['photoCount', propagationId], ({ database }) =>
    countPropagationPhotos(database, propagationId),
  );
  const limit = MAX_PHOTOS_PER_PROPAGATION;
  const remainingCount = limit - (photoCount.data ?? 0);

  function showResult({ addedPhotos, failureMessages }: AddPhotosResult): void {
    const addedCount = addedPhotos.length;
    const totalCount = addedCount + failureMessages.length;
    if (addedCount === totalCount) {
      showSnackbar(t('photos.add.added', { count: addedCount }));
      return;
    }
    setAlert({
      title:
        addedCount === 0
          ? t('photos.add.noneAdded', { count: totalCount })
          : t('photos.add.someAdded', { addedCount, totalCount }),
      message: [...new Set(failureMessages)].join('\n\n'),
    });
  }

  function addPickedPhotos(photos: PickedPhoto[]): void {
    function updateProgress(processedCount: number): void {
      setProgress({ processedCount, totalCount: photos.length });
    }
    updateProgress(0);
    addCommand.run(
      { propagationId, photos, onProgress: updateProgress },
      { onSuccess: showResult },
    );
  }

  function explainLimit(): void {
    setAlert({ title: t('photos.limit.title'), message: t('photos.limit.message', { limit }) });
  }

  const picker = usePhotoPicker({
    title: t('photos.add.title'),
    selectionLimit: remainingCount,
    libraryDescription: t('photos.limit.remaining', { remainingCount, limit }),
    onPick: addPickedPhotos,
  });

  const overlays = (
    <>
      {picker.overlays}
      {addCommand.isPending && (
        <ProgressDialog
          title={t('photos.add.adding', { count: progress.totalCount })}
          message={progress.totalCount > 1 ? t('photos.add.progress', progress) : undefined}
          fraction={progress.processedCount / progress.totalCount}
        />
      )}
      {alert && (
        <AppDialog {...alert} onDismiss={() => setAlert(null)}>
          <Button label={t('photos.add.dismiss')} onPress={() => setAlert(null)} />
        </AppDialog>
      )}
    </>
  );
  return { openPicker: remainingCount > 0 ? picker.openPicker : explainLimit, overlays };
}
