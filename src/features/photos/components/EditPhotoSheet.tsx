import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { editPhoto, photoFieldsSchema } from '../../../commands/photos/editPhoto';
import { getUserMessage, UserFacingError } from '../../../commands/UserFacingError';
import type { Photo } from '../../../domain/photo';
import { useCommand } from '../../../shared/hooks/useCommand';
import { Button } from '../../../shared/ui/Button';
import { DateField } from '../../../shared/ui/form/DateField';
import { TextField } from '../../../shared/ui/form/TextField';
import { Notice } from '../../../shared/ui/Notice';
import { Sheet } from '../../../shared/ui/overlays/Sheet';

interface EditPhotoSheetProps {
  photo: Photo;
  onClose: () => void;
}

export function EditPhotoSheet({ photo, onClose }: EditPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const edit = useCommand(editPhoto);
  const defaultValues = { caption: photo.caption ?? '', takenDate: photo.takenDate };
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(photoFieldsSchema),
    defaultValues,
  });
  const caption = useController({ control, name: 'caption' });
  const takenDate = useController({ control, name: 'takenDate' });
  const saveErrorMessage = formState.errors.root?.message;

  function showError(error: unknown): void {
    const isDateError = error instanceof UserFacingError && error.field === 'takenDate';
    setError(isDateError ? 'takenDate' : 'root', { message: getUserMessage(error) });
  }

  const submitForm = handleSubmit((fields) =>
    edit.run({ photoId: photo.id, ...fields }, { onSuccess: onClose, onError: showError }),
  );

  return (
    <Sheet title={t('photos.edit.title')} hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <TextField
        label={t('photos.edit.caption')}
        placeholder={t('photos.edit.captionPlaceholder')}
        error={caption.fieldState.error?.message}
        defaultValue={defaultValues.caption}
        multiline
        onChangeText={caption.field.onChange}
      />
      <DateField
        label={t('photos.edit.takenDate')}
        error={takenDate.fieldState.error?.message}
        value={takenDate.field.value}
        onChange={takenDate.field.onChange}
      />
      {saveErrorMessage !== undefined && <Notice isError message={saveErrorMessage} />}
      <Button label={t('common.save')} isBusy={edit.isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}
