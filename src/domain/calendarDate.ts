/** A day on the user's calendar, as `YYYY-MM-DD`. Values compare correctly with `<` and `>`. */
export type CalendarDate = `${number}-${number}-${number}`;

export const MILLISECONDS_PER_DAY = 86_400_000;

export function getUtcCalendarDate(epochMilliseconds: number): CalendarDate {
  return new Date(epochMilliseconds).toISOString().slice(0, 10) as CalendarDate;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcCalendarDate(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}
