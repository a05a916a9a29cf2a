import type { StageEvent } from '../domain/propagationEvents';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

/** Newest first. A propagation has one event for each stage that it has reached after `cutting`. */
export function listStageEvents(
  executor: SqlExecutor,
  propagationId: string,
): Promise<StageEvent[]> {
  return executor.selectRows(
    'SELECT * FROM stageEvents WHERE propagationId = ? ORDER BY at DESC, rowid DESC',
    [propagationId],
  );
}

export function insertStageEvents(
  executor: SqlExecutor,
  events: readonly StageEvent[],
): Promise<void> {
  return insertRows(executor, 'stageEvents', events);
}

export function deleteStageEventRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM stageEvents WHERE id = ?', [id]);
}
