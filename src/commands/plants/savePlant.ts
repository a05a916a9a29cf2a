import {
  deletePlantPhotoRows,
  findPlant,
  insertPlants,
  updatePlant,
} from '../../database/plantRepository';
import type { Photo } from '../../domain/photo';
import type { Plant } from '../../domain/plant';
import { t } from '../../i18n/i18n';
import type { PickedPhoto } from '../../services/PhotoPicker';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { convertEmptyToNull, parseInput } from '../inputSchemas';
import { deletePhotoFiles } from '../photoFiles';
import { storePickedPhoto } from '../photos/photoStorage';
import { recordUnexpectedError } from '../recordUnexpectedError';
import { UserFacingError } from '../UserFacingError';
import { type PlantFields, plantFieldsSchema } from './plantFields';
import { attachPhoto, commitPlantWrite } from './plantPhoto';

export interface SavePlantResult {
  plant: Plant;
  /** `pickedPhoto` could not be stored. Everything else was saved. */
  hasPhotoFailed: boolean;
}

function parsePlantFields(input: PlantFields): Pick<Plant, 'name' | 'species' | 'speciesKey'> {
  const { name, species, speciesKey } = parseInput(plantFieldsSchema, input);
  return { name, species: convertEmptyToNull(species), speciesKey };
}

/** Resolves with null on failure, so that the plant is still saved. */
async function tryStorePhoto(
  context: AppContext,
  pickedPhoto: PickedPhoto,
  plantId: string,
): Promise<Photo | null> {
  try {
    return await storePickedPhoto(context, pickedPhoto, { plantId });
  } catch (error) {
    recordUnexpectedError(context, error);
    return null;
  }
}

export async function createPlant(
  context: AppContext,
  input: PlantFields,
): Promise<SavePlantResult> {
  const { pickedPhoto = null } = input;
  const newPlant: Plant = {
    id: createId(),
    ...parsePlantFields(input),
    photoId: null,
    originPropagationId: null,
    createdAt: getCurrentTimestamp(context.clock),
  };
  const photo = pickedPhoto && (await tryStorePhoto(context, pickedPhoto, newPlant.id));

  const plant = await commitPlantWrite(context, photo, async (transaction) => {
    await insertPlants(transaction, [newPlant]);
    return attachPhoto(transaction, newPlant, photo);
  });
  return { plant, hasPhotoFailed: pickedPhoto !== null && photo === null };
}

/** The stored photo remains when its replacement cannot be stored. */
export async function editPlant(
  context: AppContext,
  input: PlantFields & { plantId: string },
): Promise<SavePlantResult> {
  const { plantId, pickedPhoto = null } = input;
  const fields = parsePlantFields(input);
  const photo = pickedPhoto && (await tryStorePhoto(context, pickedPhoto, plantId));
  const keepsStoredPhoto = photo === null && input.pickedPhoto !== null;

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
  return { plant, hasPhotoFailed: pickedPhoto !== null && photo === null };
}
