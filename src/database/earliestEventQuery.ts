import type { CalendarDate } from '../domain/calendarDate';
import type { SqlExecutor } from './SqlExecutor';

interface DatedEvent {
  type: 'waterLog' | 'methodChange' | 'datedNote';
  date: CalendarDate;
}

/** Leaves out photos, which can be older than the start date. */
export function findEarliestEvent(
  executor: SqlExecutor,
  propagationId: string,
): Promise<DatedEvent | null> {
  return executor.selectFirstRow(
    `SELECT 'waterLog' AS type, date FROM waterLogs WHERE propagationId = ?
     UNION ALL SELECT 'methodChange', date FROM methodChanges WHERE propagationId = ?
     UNION ALL SELECT 'datedNote', date FROM datedNotes WHERE propagationId = ?
     ORDER BY date LIMIT 1`,
    [propagationId, propagationId, propagationId],
  );
}
