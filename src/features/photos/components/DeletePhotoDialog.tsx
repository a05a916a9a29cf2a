import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deletePhoto } from '../../../commands/photos/deletePhoto';
import { getUserMessage } from '../../../commands/UserFacingError';
import type { Photo } from '../../../domain/photo';
import { useCommand } from '../../../shared/hooks/useCommand';
import { Notice } from '../../../shared/ui/Notice';
import { ConfirmDialog } from '../../../shared/ui/overlays/ConfirmDialog';

interface DeletePhotoDialogProps {
  photo: Photo;
  onClose: () => void;
}

export function DeletePhotoDialog({ photo, onClose }: DeletePhotoDialogProps): ReactNode {
  const { t } = useTranslation();
  const deletion = useCommand(deletePhoto);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmDeletion(): void {
    deletion.run(photo, {
      onSuccess: onClose,
      onError: (error) => setErrorMessage(getUserMessage(error)),
    });
  }

  return (
    <ConfirmDialog
      title={t('photos.delete.title')}
      message={t('photos.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      {errorMessage !== null && <Notice isError message={errorMessage} />}
    </ConfirmDialog>
  );
}
