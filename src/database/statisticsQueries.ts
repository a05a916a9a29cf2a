import type { FailureReason, Method } from '../domain/propagation';
import type { MethodTotals } from '../domain/statistics';
import type { MonthlyCounts } from '../domain/statisticsByMonth';
import type { SpeciesTotals } from '../domain/statisticsBySpecies';
import { createPlaceholders } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

// SQLite does the counting, so JavaScript handles one row per group instead of one per propagation.

const TOTALS_COLUMNS = `
  count(*) AS propagationCount,
  sum(outcome = 'succeeded') AS succeededCount,
  sum(outcome = 'failed') AS failedCount,
  sum(outcome = 'active' AND transferredDate IS NOT NULL) AS transferredCount,
  count(rootDate) AS rootedCount,
  CAST(total(julianday(rootDate) - julianday(startDate)) AS INTEGER) AS daysToRootSum`;

/**
 * The method that a propagation rooted in, or started in if it never rooted: the one that its first
 * method change since that date left. A change on the root date comes after rooting.
 */
const CREDITED_METHOD_SQL = `coalesce((
  SELECT fromMethod FROM methodChanges
  WHERE propagationId = propagations.id AND date >= coalesce(rootDate, startDate)
  ORDER BY date, at, methodChanges.rowid LIMIT 1), propagations.method)`;

export interface SpeciesFilter {
  speciesKey: number | null;
  /** Match the propagations that have no `speciesKey`. */
  normalizedNames: readonly string[];
}

export interface FailureReasonCount {
  failureReason: FailureReason | null;
  count: number;
}

export async function findCreditedMethod(
  executor: SqlExecutor,
  propagationId: string,
): Promise<Method | null> {
  const row = await executor.selectFirstRow<{ method: Method }>(
    `SELECT ${CREDITED_METHOD_SQL} AS method FROM propagations WHERE id = ?`,
    [propagationId],
  );
  return row?.method ?? null;
}

function buildMethodTotalsQuery(whereClause = ''): string {
  return `
    SELECT ${CREDITED_METHOD_SQL} AS method, ${TOTALS_COLUMNS}
    FROM propagations ${whereClause} GROUP BY 1`;
}

export function listMethodTotals(executor: SqlExecutor): Promise<MethodTotals[]> {
  return executor.selectRows(buildMethodTotalsQuery());
}

/** Reads only the rows of that species, through `propagationsBySpeciesGroup`. */
export function listSpeciesMethodTotals(
  executor: SqlExecutor,
  { speciesKey, normalizedNames }: SpeciesFilter,
): Promise<MethodTotals[]> {
  const placeholders = createPlaceholders(normalizedNames.length);
  return executor.selectRows(
    buildMethodTotalsQuery(
      `WHERE speciesKey = ? OR (speciesKey IS NULL AND normalizedSpecies IN (${placeholders}))`,
    ),
    [speciesKey, ...normalizedNames],
  );
}

/** One row per spelling; `groupBySpecies` merges them. */
export function listSpeciesTotals(executor: SqlExecutor): Promise<SpeciesTotals[]> {
  return executor.selectRows(`
    SELECT min(species) AS species, speciesKey, ${TOTALS_COLUMNS} FROM propagations
    GROUP BY speciesKey, normalizedSpecies ORDER BY normalizedSpecies`);
}

/** Omits the months in which nothing happened. */
export function listMonthlyCounts(executor: SqlExecutor): Promise<MonthlyCounts[]> {
  return executor.selectRows(`
    SELECT substr(date, 1, 8) || '01' AS month,
      sum(started) AS started, sum(established) AS established, sum(failed) AS failed
    FROM (
      SELECT startDate AS date, 1 AS started, 0 AS established, 0 AS failed FROM propagations
      UNION ALL SELECT establishedDate, 0, 1, 0 FROM propagations WHERE outcome = 'succeeded'
      UNION ALL SELECT failedDate, 0, 0, 1 FROM propagations WHERE outcome = 'failed'
    )
    GROUP BY month`);
}

/** The most frequent reason first, and failures without a reason last. */
export function countFailuresByReason(executor: SqlExecutor): Promise<FailureReasonCount[]> {
  return executor.selectRows(`
    SELECT failureReason, count(*) AS count FROM propagations WHERE outcome = 'failed'
    GROUP BY failureReason ORDER BY failureReason IS NULL, count(*) DESC, failureReason`);
}
