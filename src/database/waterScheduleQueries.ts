import type { CalendarDate } from '../domain/calendarDate';
import type { Propagation } from '../domain/propagation';
import type { DueCount } from '../domain/widgetSnapshot';
import type { SqlExecutor } from './SqlExecutor';

export interface ScheduledPropagation extends Pick<
  Propagation,
  'id' | 'jarNumber' | 'nickname' | 'startDate' | 'lastWaterChange'
> {
  nextWaterDue: CalendarDate;
}

function buildScheduleQuery(condition: string): string {
  return `
    SELECT id, jarNumber, nickname, startDate, lastWaterChange, nextWaterDue FROM propagations
    WHERE ${condition} ORDER BY nextWaterDue, jarNumber DESC LIMIT ?`;
}

export function listDueOnOrAfter(
  executor: SqlExecutor,
  date: CalendarDate,
  limit: number,
): Promise<ScheduledPropagation[]> {
  return executor.selectRows(buildScheduleQuery('nextWaterDue >= ?'), [date, limit]);
}

export function listDueBefore(
  executor: SqlExecutor,
  date: CalendarDate,
  limit: number,
): Promise<ScheduledPropagation[]> {
  return executor.selectRows(buildScheduleQuery('nextWaterDue < ?'), [date, limit]);
}

export function findEarliestDue(executor: SqlExecutor): Promise<ScheduledPropagation | null> {
  return executor.selectFirstRow(buildScheduleQuery('nextWaterDue IS NOT NULL'), [1]);
}

export function countByDueDate(executor: SqlExecutor): Promise<DueCount[]> {
  return executor.selectRows(`
    SELECT nextWaterDue AS date, count(*) AS count FROM propagations
    WHERE nextWaterDue IS NOT NULL GROUP BY nextWaterDue ORDER BY nextWaterDue`);
}
