import type { MethodChange } from '../domain/propagationEvents';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

/** Newest first. */
export function listMethodChanges(
  executor: SqlExecutor,
  propagationId: string,
): Promise<MethodChange[]> {
  return executor.selectRows(
    'SELECT * FROM methodChanges WHERE propagationId = ? ORDER BY date DESC, at DESC, rowid DESC',
    [propagationId],
  );
}

export function insertMethodChanges(
  executor: SqlExecutor,
  methodChanges: readonly MethodChange[],
): Promise<void> {
  return insertRows(executor, 'methodChanges', methodChanges);
}

export function deleteMethodChangeRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM methodChanges WHERE id = ?', [id]);
}
