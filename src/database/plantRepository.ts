import { type Plant, type PlantSummary, sortPlantsByName } from '../domain/plant';
import { normalizeText } from '../domain/text';
import { insertRows, updateRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export const PLANT_COLUMNS =
  'id, name, species, speciesKey, photoId, originPropagationId, createdAt';

/** The `localUri` of a plant's photo, as a column of a query on `plants`. */
export const PLANT_PHOTO_URI_SQL = '(SELECT localUri FROM photos WHERE photos.id = plants.photoId)';

const SELECT_SUMMARIES_SQL = `
  SELECT ${PLANT_COLUMNS}, searchText, ${PLANT_PHOTO_URI_SQL} AS photoUri,
    (SELECT count(*) FROM propagations WHERE parentPlantId = plants.id) AS cuttingCount
  FROM plants`;

function buildRow(plant: Plant): Plant & { searchText: string } {
  // A line break sorts before a space, so "Pilea" precedes "Pilea 2" whatever their species are.
  const searchText = `${normalizeText(plant.name)}\n${normalizeText(plant.species ?? '')}`;
  return { ...plant, searchText };
}

export function findPlant(executor: SqlExecutor, id: string): Promise<Plant | null> {
  return executor.selectFirstRow(`SELECT ${PLANT_COLUMNS} FROM plants WHERE id = ?`, [id]);
}

export function findPromotedPlant(
  executor: SqlExecutor,
  propagationId: string,
): Promise<Plant | null> {
  return executor.selectFirstRow(
    `SELECT ${PLANT_COLUMNS} FROM plants WHERE originPropagationId = ?`,
    [propagationId],
  );
}

export function findPlantSummary(executor: SqlExecutor, id: string): Promise<PlantSummary | null> {
  return executor.selectFirstRow(`${SELECT_SUMMARIES_SQL} WHERE id = ?`, [id]);
}

/** Sorted by name. */
export async function listPlantSummaries(executor: SqlExecutor): Promise<PlantSummary[]> {
  return sortPlantsByName(await executor.selectRows<PlantSummary>(SELECT_SUMMARIES_SQL));
}

/** Counts the propagations whose parent is this plant, without later generations. */
export function countPlantCuttings(executor: SqlExecutor, plantId: string): Promise<number> {
  return executor.selectCount(
    'SELECT count(*) AS count FROM propagations WHERE parentPlantId = ?',
    [plantId],
  );
}

export function insertPlants(executor: SqlExecutor, plants: readonly Plant[]): Promise<void> {
  return insertRows(executor, 'plants', plants.map(buildRow));
}

export function updatePlant(executor: SqlExecutor, plant: Plant): Promise<void> {
  return updateRow(executor, 'plants', buildRow(plant));
}

/** Deletes a plant's photo row, which clears its `photoId`, and returns the URIs that it held. */
export async function deletePlantPhotoRows(
  transaction: SqlExecutor,
  plantId: string,
): Promise<string[]> {
  const photos = await transaction.selectRows<{ localUri: string }>(
    'SELECT localUri FROM photos WHERE plantId = ?',
    [plantId],
  );
  await transaction.executeStatement('DELETE FROM photos WHERE plantId = ?', [plantId]);
  return photos.map((photo) => photo.localUri);
}

/** Its propagations remain, with `parentPlantId` set to NULL. */
export function deletePlantRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM plants WHERE id = ?', [id]);
}
