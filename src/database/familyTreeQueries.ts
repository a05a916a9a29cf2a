import type { Descendant } from '../domain/familyTree';
import type { Plant, PlantSummary } from '../domain/plant';
import { listPlantSummaries, PLANT_COLUMNS, PLANT_PHOTO_URI_SQL } from './plantRepository';
import {
  LATEST_PHOTO_URI_SQL,
  PROPAGATION_COLUMNS,
  type PropagationWithPhoto,
} from './propagationRepository';
import type { SqlExecutor } from './SqlExecutor';

/**
 * Defines `lineage`: the plants that match `rootCondition`, and every plant that descends from
 * them. UNION discards repeated rows, so the recursion ends even if the data holds a cycle.
 */
function buildLineageSql(rootCondition: string): string {
  return `
    WITH RECURSIVE lineage (plantId) AS (
      SELECT id FROM plants WHERE ${rootCondition}
      UNION
      SELECT plants.id FROM lineage
      JOIN propagations ON propagations.parentPlantId = lineage.plantId
      JOIN plants ON plants.originPropagationId = propagations.id
    )`;
}

/** The plant that the propagation was promoted to, and every plant that descends from it. */
export async function listDescendantPlantIds(
  executor: SqlExecutor,
  propagationId: string,
): Promise<string[]> {
  const rows = await executor.selectRows<{ plantId: string }>(
    `${buildLineageSql('originPropagationId = ?')} SELECT plantId FROM lineage`,
    [propagationId],
  );
  return rows.map((row) => row.plantId);
}

/** Every plant that can be the propagation's parent without making a cycle. */
export async function listParentCandidates(
  executor: SqlExecutor,
  propagationId?: string,
): Promise<PlantSummary[]> {
  const plants = await listPlantSummaries(executor);
  if (propagationId === undefined) {
    return plants;
  }
  const descendantIds = new Set(await listDescendantPlantIds(executor, propagationId));
  return plants.filter((plant) => !descendantIds.has(plant.id));
}

/** Every generation below the plant, with siblings in the order in which they were taken. */
export function listDescendants(executor: SqlExecutor, plantId: string): Promise<Descendant[]> {
  // CROSS JOIN fixes the join order, so that only the lineage's own propagations are read. The
  // WHERE clause keeps the result a tree even if the data holds a cycle.
  return executor.selectRows(
    `${buildLineageSql('id = ?')}
     SELECT coalesce(plants.id, propagations.id) AS id, coalesce(plants.name, nickname) AS name,
       CASE WHEN plants.id IS NULL THEN 'propagation' ELSE 'plant' END AS recordType,
       CASE WHEN plants.id IS NULL THEN ${LATEST_PHOTO_URI_SQL} ELSE ${PLANT_PHOTO_URI_SQL} END
         AS photoUri,
       parentPlantId, method, stage, outcome, transferredDate
     FROM lineage
     CROSS JOIN propagations ON propagations.parentPlantId = lineage.plantId
     LEFT JOIN plants ON plants.originPropagationId = propagations.id
     WHERE plants.id IS NOT ?
     ORDER BY startDate, jarNumber`,
    [plantId, plantId],
  );
}

/** The parent of the propagation that the plant was promoted from. */
export function findParentOfPlant(executor: SqlExecutor, plantId: string): Promise<Plant | null> {
  return executor.selectFirstRow(
    `SELECT ${PLANT_COLUMNS} FROM plants WHERE id = (
       SELECT parentPlantId FROM plants AS child
       JOIN propagations ON propagations.id = child.originPropagationId WHERE child.id = ?)`,
    [plantId],
  );
}

/** The plant's own propagations, in the order of the Home list. */
export function listPlantCuttings(
  executor: SqlExecutor,
  plantId: string,
): Promise<PropagationWithPhoto[]> {
  return executor.selectRows(
    `SELECT ${PROPAGATION_COLUMNS}, ${LATEST_PHOTO_URI_SQL} AS photoUri FROM propagations
     WHERE parentPlantId = ? ORDER BY listRank, nextWaterDue, finishedDate DESC, jarNumber DESC`,
    [plantId],
  );
}
