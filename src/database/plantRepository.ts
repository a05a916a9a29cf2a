import type { Plant } from '../domain/plant';
import { normalizeText } from '../domain/text';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export const PLANT_COLUMNS =
  'id, name, species, speciesKey, photoId, originPropagationId, createdAt';

function buildRow(plant: Plant): Plant & { searchText: string } {
  return { ...plant, searchText: normalizeText(`${plant.name} ${plant.species ?? ''}`) };
}

export function findPlant(executor: SqlExecutor, id: string): Promise<Plant | null> {
  return executor.selectFirstRow(`SELECT ${PLANT_COLUMNS} FROM plants WHERE id = ?`, [id]);
}

export function insertPlants(executor: SqlExecutor, plants: readonly Plant[]): Promise<void> {
  return insertRows(executor, 'plants', plants.map(buildRow));
}
