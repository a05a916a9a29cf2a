import { strToU8 } from 'fflate';
import type { AppContext } from '../../src/commands/AppContext';
import { createId } from '../../src/commands/createId';
import { getPhotoPath } from '../../src/commands/photoFiles';
import { deriveStoredFields } from '../../src/commands/propagations/savePropagation';
import { reserveJarNumbers } from '../../src/database/jarNumberRepository';
import { insertPhotos } from '../../src/database/photoRepository';
import { insertPlants } from '../../src/database/plantRepository';
import { insertPropagations } from '../../src/database/propagationRepository';
import { updateRow } from '../../src/database/rowStatements';
import { insertStageEvents } from '../../src/database/stageEventRepository';
import { insertWaterLogs } from '../../src/database/waterLogRepository';
import type { Photo } from '../../src/domain/photo';
import type { Plant } from '../../src/domain/plant';
import { type Propagation, STAGES } from '../../src/domain/propagation';
import type { StageEvent, WaterLog } from '../../src/domain/propagationEvents';
import { STAGE_DATE_FIELDS } from '../../src/domain/stages';
import type { MemoryFileStorage } from '../services/createMemoryFileStorage';
import { buildPhoto, buildPlant, buildPropagation, getNoonTimestamp } from './builders';

// These write rows directly, without the free limit or a device sync. Call them before App mounts.

export type SeedContext = AppContext & { fileStorage: MemoryFileStorage };

function buildStageEvents(propagation: Propagation): StageEvent[] {
  return STAGES.flatMap((toStage, index) => {
    const fromStage = STAGES[index - 1];
    const date = propagation[STAGE_DATE_FIELDS[toStage]];
    return fromStage && date
      ? [
          {
            id: createId(),
            propagationId: propagation.id,
            fromStage,
            toStage,
            at: getNoonTimestamp(date),
          },
        ]
      : [];
  });
}

function buildWaterLogs({ id, lastWaterChange: date }: Propagation): WaterLog[] {
  return date ? [{ id: createId(), propagationId: id, date, at: getNoonTimestamp(date) }] : [];
}

/** Also writes the stage events and the water log that the fields imply. */
export function seedPropagations(
  { database }: AppContext,
  fieldSets: readonly Partial<Propagation>[],
): Promise<Propagation[]> {
  return database.runTransaction(async (transaction) => {
    const firstJarNumber = await reserveJarNumbers(transaction, fieldSets.length);
    const propagations = fieldSets.map((fields, index) =>
      buildPropagation({ ...fields, jarNumber: firstJarNumber + index }),
    );
    await insertPropagations(transaction, propagations.map(deriveStoredFields));
    await insertStageEvents(transaction, propagations.flatMap(buildStageEvents));
    await insertWaterLogs(transaction, propagations.flatMap(buildWaterLogs));
    return propagations;
  });
}

export async function seedPropagation(
  context: AppContext,
  fields: Partial<Propagation> = {},
): Promise<Propagation> {
  const [propagation] = await seedPropagations(context, [fields]);
  return propagation as Propagation;
}

export async function seedPlant(
  { database }: AppContext,
  fields: Partial<Plant> = {},
): Promise<Plant> {
  const plant = buildPlant(fields);
  await database.runTransaction((transaction) => insertPlants(transaction, [plant]));
  return plant;
}

/** Writes the file and the row. A photo with a `plantId` becomes that plant's picture. */
export async function seedPhoto(
  { database, fileStorage }: SeedContext,
  fields: Partial<Photo>,
  bytes?: Uint8Array,
): Promise<Photo> {
  const photo = buildPhoto(fields);
  fileStorage.writeBytes(getPhotoPath(fileStorage, photo.localUri), bytes ?? strToU8(photo.id));
  await database.runTransaction(async (transaction) => {
    await insertPhotos(transaction, [photo]);
    if (photo.plantId !== null) {
      await updateRow(transaction, 'plants', { id: photo.plantId, photoId: photo.id });
    }
  });
  return photo;
}

export async function seedUnreadableDatabase({
  database,
  databaseDriver,
  fileStorage,
}: SeedContext): Promise<void> {
  await database.close();
  fileStorage.writeBytes(databaseDriver.databasePath, strToU8('not a database file '.repeat(100)));
}
