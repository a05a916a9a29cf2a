import { addCalendarDays, type CalendarDate } from './calendarDate';
import { getInstantAt, getLocalDate, type TimeOfDay, type TimeZone } from './localTime';

/** Android keeps at most 50 trigger notifications, and iOS 64. */
export const MAX_PENDING_REMINDERS = 50;

/** Today while `reminderTime` is still ahead, otherwise tomorrow. */
export function getEarliestReminderDate(
  reminderTime: TimeOfDay,
  currentTime: number,
  timeZone: TimeZone,
): CalendarDate {
  const today = getLocalDate(currentTime, timeZone);
  const isAhead = getInstantAt(today, reminderTime, timeZone) > currentTime;
  return isAhead ? today : addCalendarDays(today, 1);
}

/** A reminder whose time has passed moves to the next occurrence of that time. */
export function getReminderDate(
  nextWaterDue: CalendarDate,
  earliestReminderDate: CalendarDate,
): CalendarDate {
  return nextWaterDue < earliestReminderDate ? earliestReminderDate : nextWaterDue;
}
