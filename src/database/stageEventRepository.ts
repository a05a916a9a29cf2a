import type { StageEvent } from '../domain/propagationEvents';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export function insertStageEvents(
  executor: SqlExecutor,
  events: readonly StageEvent[],
): Promise<void> {
  return insertRows(executor, 'stageEvents', events);
}
