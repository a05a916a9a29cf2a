import type { PlantSummary } from '../domain/plant';
import { listPlantSummaries } from './plantRepository';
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
