import { type CalendarDate, getUtcCalendarDate, MILLISECONDS_PER_DAY } from './calendarDate';

/** An instant in UTC, in the format of `Date.prototype.toISOString`. */
export type Timestamp = string;

export interface TimeOfDay {
  hour: number;
  minute: number;
}

export interface TimeZone {
  /** Minutes east of UTC at that instant: 60 in Berlin in winter. */
  getUtcOffsetMinutes: (epochMilliseconds: number) => number;
}

const MILLISECONDS_PER_MINUTE = 60_000;

function getUtcOffset(epochMilliseconds: number, timeZone: TimeZone): number {
  return timeZone.getUtcOffsetMinutes(epochMilliseconds) * MILLISECONDS_PER_MINUTE;
}

export function getLocalDate(epochMilliseconds: number, timeZone: TimeZone): CalendarDate {
  return getUtcCalendarDate(epochMilliseconds + getUtcOffset(epochMilliseconds, timeZone));
}

/**
 * Returns the epoch milliseconds of a local time. At a daylight saving transition, a repeated time
 * resolves to its first occurrence and a skipped time moves forward by the length of the gap.
 */
export function getInstantAt(date: CalendarDate, time: TimeOfDay, timeZone: TimeZone): number {
  const wallTime = Date.parse(date) + (time.hour * 60 + time.minute) * MILLISECONDS_PER_MINUTE;
  const offsetBefore = getUtcOffset(wallTime - MILLISECONDS_PER_DAY, timeZone);
  const offsetAfter = getUtcOffset(wallTime + MILLISECONDS_PER_DAY, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffset(wallTime - offset, timeZone) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore);
}
