import type { CalendarDate } from '../domain/calendarDate';
import type { WaterLog } from '../domain/propagationEvents';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export function findWaterLogOnDate(
  executor: SqlExecutor,
  propagationId: string,
  date: CalendarDate,
): Promise<WaterLog | null> {
  return executor.selectFirstRow('SELECT * FROM waterLogs WHERE propagationId = ? AND date = ?', [
    propagationId,
    date,
  ]);
}

export function findLatestWaterLog(
  executor: SqlExecutor,
  propagationId: string,
): Promise<WaterLog | null> {
  return executor.selectFirstRow(
    'SELECT * FROM waterLogs WHERE propagationId = ? ORDER BY date DESC LIMIT 1',
    [propagationId],
  );
}

export function insertWaterLogs(executor: SqlExecutor, logs: readonly WaterLog[]): Promise<void> {
  return insertRows(executor, 'waterLogs', logs);
}

export function deleteWaterLogRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM waterLogs WHERE id = ?', [id]);
}
