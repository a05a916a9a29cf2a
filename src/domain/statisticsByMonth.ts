import { type CalendarDate, getUtcCalendarDate } from './calendarDate';

const MONTH_COUNT = 12;

export const MONTHLY_SERIES = ['started', 'established', 'failed'] as const;

export type MonthlySeries = (typeof MONTHLY_SERIES)[number];

export interface MonthlyCounts extends Record<MonthlySeries, number> {
  /** The first day of the month. */
  month: CalendarDate;
}

/** Returns the 12 months that end with the current one, oldest first, with zeros for gaps. */
export function selectRecentMonths(
  rows: readonly MonthlyCounts[],
  today: CalendarDate,
): MonthlyCounts[] {
  const date = new Date(today);
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const monthIndex = date.getUTCMonth() - (MONTH_COUNT - 1) + index;
    const month = getUtcCalendarDate(Date.UTC(date.getUTCFullYear(), monthIndex, 1));
    return (
      rows.find((row) => row.month === month) ?? { month, started: 0, established: 0, failed: 0 }
    );
  });
}
