import { countPropagationPhotos, insertPhotos } from '../../database/photoRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { MAX_PHOTOS_PER_PROPAGATION, type Photo } from '../../domain/photo';
import { t } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import type { AppContext } from '../AppContext';
import { deletePhotoFiles, deleteTemporaryFile } from '../photoFiles';
import { commitPropagationWrite } from '../propagations/savePropagation';
import { recordUnexpectedError } from '../recordUnexpectedError';
import { getUserMessage, UserFacingError } from '../UserFacingError';
import { storePickedPhoto } from './photoStorage';

interface AddPhotosInput {
  propagationId: string;
  photos: readonly PickedPhoto[];
  /** Called after each photo, whether it was added or not. */
  onProgress?: (processedCount: number) => void;
}

export interface AddPhotosResult {
  addedPhotos: Photo[];
  /** One sentence for the user per photo that was not added. */
  failureMessages: string[];
}

async function assertBelowPhotoLimit(executor: SqlExecutor, propagationId: string): Promise<void> {
  const photoCount = await countPropagationPhotos(executor, propagationId);
  if (photoCount >= MAX_PHOTOS_PER_PROPAGATION) {
    throw new UserFacingError(
      `propagation ${propagationId} already has ${photoCount} photos`,
      t('photos.limit.message', { limit: MAX_PHOTOS_PER_PROPAGATION }),
    );
  }
}

async function addPhoto(
  context: AppContext,
  propagationId: string,
  pickedPhoto: PickedPhoto,
): Promise<Photo> {
  // This check only avoids a wasted resize. The one in the transaction enforces the limit.
  await assertBelowPhotoLimit(context.database, propagationId);
  const photo = await storePickedPhoto(context, pickedPhoto, { propagationId });
  try {
    await commitPropagationWrite(context, propagationId, async (transaction) => {
      await assertBelowPhotoLimit(transaction, propagationId);
      await insertPhotos(transaction, [photo]);
    });
    return photo;
  } catch (error) {
    await deletePhotoFiles(context, [photo.localUri]);
    throw error;
  }
}

/**
 * Commits each photo separately, so a failure loses only that photo, and deletes every picked file.
 * Never rejects. Photos are resized one at a time, because a decoded one takes about 48 MB.
 */
export async function addPhotos(
  context: AppContext,
  { propagationId, photos, onProgress }: AddPhotosInput,
): Promise<AddPhotosResult> {
  const result: AddPhotosResult = { addedPhotos: [], failureMessages: [] };
  for (const [index, pickedPhoto] of photos.entries()) {
    try {
      result.addedPhotos.push(await addPhoto(context, propagationId, pickedPhoto));
    } catch (error) {
      recordUnexpectedError(context, error);
      result.failureMessages.push(getUserMessage(error, t('photos.errors.saveFailed')));
    }
    await deleteTemporaryFile(context, pickedPhoto.path);
    onProgress?.(index + 1);
  }
  return result;
}
