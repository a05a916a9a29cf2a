import { listPropagationPhotos } from '../../database/photoRepository';
import { findPromotedPlant, insertPlants } from '../../database/plantRepository';
import type { Photo } from '../../domain/photo';
import type { Plant } from '../../domain/plant';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { getPhotoPath } from '../photoFiles';
import { copyStoredPhoto } from '../photos/photoStorage';
import { loadPropagation } from '../propagations/savePropagation';
import { UserFacingError } from '../UserFacingError';
import { attachPhoto, commitPlantWrite } from './plantPhoto';

/** Copies the latest photo whose file exists. */
async function copyLatestPhoto(
  context: AppContext,
  propagationId: string,
  plantId: string,
): Promise<Photo | null> {
  const { database, fileStorage } = context;
  for (const photo of await listPropagationPhotos(database, propagationId)) {
    if (await fileStorage.pathExists(getPhotoPath(fileStorage, photo.localUri))) {
      return copyStoredPhoto(context, photo, { plantId });
    }
  }
  return null;
}

/** A propagation has at most one plant: a repeated request returns the existing one. */
export async function promotePropagation(
  context: AppContext,
  propagationId: string,
): Promise<Plant> {
  const plantId = createId();
  const photo = await copyLatestPhoto(context, propagationId, plantId);

  return commitPlantWrite(context, photo, async (transaction) => {
    const existingPlant = await findPromotedPlant(transaction, propagationId);
    if (existingPlant) {
      return existingPlant;
    }
    const propagation = await loadPropagation(transaction, propagationId);
    if (propagation.stage !== 'established') {
      throw new UserFacingError(
        `propagation ${propagationId} has stage ${propagation.stage}, expected established`,
        t('plants.errors.notEstablished'),
      );
    }
    const plant: Plant = {
      id: plantId,
      name: propagation.nickname,
      species: propagation.species,
      speciesKey: propagation.speciesKey,
      photoId: null,
      originPropagationId: propagationId,
      createdAt: getCurrentTimestamp(context.clock),
    };
    await insertPlants(transaction, [plant]);
    return attachPhoto(transaction, plant, photo);
  });
}
