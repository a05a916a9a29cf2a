import type { CalendarDate } from '../domain/calendarDate';
import type { WaterLog } from '../domain/propagationEvents';
import { deleteRows, insertRows } from './rowStatements';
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

export function insertWaterLogs(executor: SqlExecutor, logs: readonly WaterLog[]): Promise<void> {
  return insertRows(executor, 'waterLogs', logs);
}

export function deleteWaterLogRows(executor: SqlExecutor, ids: readonly string[]): Promise<void> {
  return deleteRows(executor, 'waterLogs', ids);
}
