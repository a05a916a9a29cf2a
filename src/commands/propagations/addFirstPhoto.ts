import { insertPhotos } from '../../database/photoRepository';
import type { Photo } from '../../domain/photo';
import type { Propagation } from '../../domain/propagation';
import { t } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';
import { copyStoredPhoto, storePickedPhoto } from '../photos/photoStorage';
import { recordUnexpectedError } from '../recordUnexpectedError';
import { getUserMessage } from '../UserFacingError';

/**
 * Resizes `pickedPhoto` once and gives each new propagation its own file, or none of them. Never
 * rejects: resolves with the failure message for the user, or with null on success.
 */
export async function addFirstPhoto(
  context: AppContext,
  propagations: readonly Propagation[],
  pickedPhoto: PickedPhoto,
): Promise<string | null> {
  const photos: Photo[] = [];
  try {
    for (const { id: propagationId } of propagations) {
      const [resizedPhoto] = photos;
      photos.push(
        resizedPhoto
          ? await copyStoredPhoto(context, resizedPhoto, { propagationId })
          : await storePickedPhoto(context, pickedPhoto, { propagationId }),
      );
    }
    await commitWrite(context, (transaction) => insertPhotos(transaction, photos));
    return null;
  } catch (error) {
    recordUnexpectedError(context, error);
    const writtenUris = photos.map((photo) => photo.localUri);
    await deletePhotoFiles(context, writtenUris);
    return getUserMessage(error, t('photos.errors.saveFailed'));
  }
}
