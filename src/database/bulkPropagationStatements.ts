import type { CalendarDate } from '../domain/calendarDate';
import type { Propagation } from '../domain/propagation';
import { PROPAGATION_COLUMNS, type SearchablePropagation } from './propagationRepository';
import {
  createPlaceholders,
  MAX_PARAMETER_COUNT,
  selectRowsInChunks,
  splitIntoChunks,
} from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

// Each statement is a round trip to native code, so these handle as many rows in one statement as
// the parameter limit allows.

/** Columns on which `listRank` and `finishedDate` do not depend, given an unchanged schedule. */
type BulkColumn = 'lastWaterChange' | 'nextWaterDue' | 'location' | 'searchText' | 'updatedAt';

function selectByIds<Row>(
  executor: SqlExecutor,
  columns: string,
  ids: readonly string[],
): Promise<Row[]> {
  return selectRowsInChunks(
    executor,
    ids,
    (placeholders) => `SELECT ${columns} FROM propagations WHERE id IN (${placeholders})`,
  );
}

/** An id without a row is left out. */
export function listPropagationsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Propagation[]> {
  return selectByIds(executor, PROPAGATION_COLUMNS, ids);
}

export function listPropagationsWithLatestLogDate(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<(Propagation & { latestLogDate: CalendarDate | null })[]> {
  const latestLogDate = '(SELECT max(date) FROM waterLogs WHERE propagationId = propagations.id)';
  return selectByIds(executor, `${PROPAGATION_COLUMNS}, ${latestLogDate} AS latestLogDate`, ids);
}

/** Writes each propagation's own values of `columns`, and leaves its other columns as they are. */
export async function updatePropagationColumns<Column extends BulkColumn>(
  executor: SqlExecutor,
  columns: readonly Column[],
  propagations: readonly Pick<SearchablePropagation, 'id' | NoInfer<Column>>[],
): Promise<void> {
  const parametersPerRow = 2 * columns.length + 1;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / parametersPerRow);
  for (const chunk of splitIntoChunks(propagations, chunkSize)) {
    const valueById = `CASE id ${'WHEN ? THEN ? '.repeat(chunk.length)}END`;
    await executor.executeStatement(
      `UPDATE propagations SET ${columns.map((column) => `${column} = ${valueById}`).join(', ')}
       WHERE id IN (${createPlaceholders(chunk.length)})`,
      [
        ...columns.flatMap((column) => chunk.flatMap((row) => [row.id, row[column]])),
        ...chunk.map((row) => row.id),
      ],
    );
  }
}
