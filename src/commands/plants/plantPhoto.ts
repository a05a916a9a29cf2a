import { insertPhotos } from '../../database/photoRepository';
import { updatePlant } from '../../database/plantRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Photo } from '../../domain/photo';
import type { Plant } from '../../domain/plant';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deletePhotoFiles } from '../photoFiles';

/** The plant's row must exist already, because the two rows refer to each other. */
export async function attachPhoto(
  transaction: SqlExecutor,
  plant: Plant,
  photo: Photo | null,
): Promise<Plant> {
  if (photo === null) {
    return plant;
  }
  const updated = { ...plant, photoId: photo.id };
  await insertPhotos(transaction, [photo]);
  await updatePlant(transaction, updated);
  return updated;
}

/** `commitWrite` that deletes the file of `newPhoto` unless the committed plant refers to it. */
export async function commitPlantWrite(
  context: AppContext,
  newPhoto: Photo | null,
  work: (transaction: SqlExecutor) => Promise<Plant>,
): Promise<Plant> {
  let committedPlant: Plant | undefined;
  try {
    committedPlant = await commitWrite(context, work);
    return committedPlant;
  } finally {
    if (newPhoto && committedPlant?.photoId !== newPhoto.id) {
      await deletePhotoFiles(context, [newPhoto.localUri]);
    }
  }
}
