import {
  deletePlantPhotoRows,
  findPlant,
  insertPlants,
  updatePlant,
} from '../../database/plantRepository';
import type { Photo } from '../../domain/photo';
import type { Plant } from '../../domain/plant';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { convertEmptyToNull, parseInput } from '../inputSchemas';
import { deletePhotoFiles } from '../photoFiles';
import { storePickedPhoto } from '../photos/photoStorage';
import { recordUnexpectedError } from '../recordUnexpectedError';
import { getUserMessage, UserFacingError } from '../UserFacingError';
import { type PlantFields, plantFieldsSchema } from './plantFields';
import { attachPhoto, commitPlantWrite } from './plantPhoto';

export interface SavePlantResult {
  plant: Plant;
  /** Why `pickedPhoto` could not be stored, for the user. Everything else was saved. */
  photoFailureMessage: string | null;
}

function parsePlantFields(input: PlantFields): Pick<Plant, 'name' | 'species' | 'speciesKey'> {
  const { name, species, speciesKey } = parseInput(plantFieldsSchema, input);
  return { name, species: convertEmptyToNull(species), speciesKey };
}

/** Never rejects, so that the plant is saved without its photo. */
async function tryStorePhoto(
  context: AppContext,
  pickedPhoto: PlantFields['pickedPhoto'],
  plantId: string,
): Promise<{ photo: Photo | null; photoFailureMessage: string | null }> {
  try {
    const photo = pickedPhoto ? await storePickedPhoto(context, pickedPhoto, { plantId }) : null;
    return { photo, photoFailureMessage: null };
  } catch (error) {
    recordUnexpectedError(context, error);
    return {
      photo: null,
      photoFailureMessage: getUserMessage(error, t('photos.errors.saveFailed')),
    };
  }
}

export async function createPlant(
  context: AppContext,
  input: PlantFields,
): Promise<SavePlantResult> {
  const newPlant: Plant = {
    id: createId(),
    ...parsePlantFields(input),
    photoId: null,
    originPropagationId: null,
    createdAt: getCurrentTimestamp(context.clock),
  };
  const { photo, photoFailureMessage } = await tryStorePhoto(
    context,
    input.pickedPhoto,
    newPlant.id,
  );

  const plant = await commitPlantWrite(context, photo, async (transaction) => {
    await insertPlants(transaction, [newPlant]);
    return attachPhoto(transaction, newPlant, photo);
  });
  return { plant, photoFailureMessage };
}

/** The stored photo remains when its replacement cannot be stored. */
export async function editPlant(
  context: AppContext,
  input: PlantFields & { plantId: string },
): Promise<SavePlantResult> {
  const { plantId, pickedPhoto } = input;
  const fields = parsePlantFields(input);
  const { photo, photoFailureMessage } = await tryStorePhoto(context, pickedPhoto, plantId);
  const keepsStoredPhoto = photo === null && pickedPhoto !== null;

  let obsoletePhotoUris: string[] = [];
  const plant = await commitPlantWrite(context, photo, async (transaction) => {
    const stored = await findPlant(transaction, plantId);
    if (!stored) {
      throw new UserFacingError(`plant ${plantId} does not exist`, t('plants.errors.deleted'));
    }
    const updated = { ...stored, ...fields, photoId: keepsStoredPhoto ? stored.photoId : null };
    await updatePlant(transaction, updated);
    if (!keepsStoredPhoto) {
      obsoletePhotoUris = await deletePlantPhotoRows(transaction, plantId);
    }
    return attachPhoto(transaction, updated, photo);
  });
  await deletePhotoFiles(context, obsoletePhotoUris);
  return { plant, photoFailureMessage };
}
