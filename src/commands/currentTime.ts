import type { CalendarDate } from '../domain/calendarDate';
import { getLocalDate, type Timestamp } from '../domain/localTime';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Clock } from '../services/Clock';
import type { Services } from '../services/Services';

export function getCurrentDate(clock: Clock): CalendarDate {
  return getLocalDate(clock.getCurrentTime(), clock);
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return new Date(clock.getCurrentTime()).toISOString();
}

/** For messages built outside React. Components call `useFormatter`. */
export function getCurrentFormatter({ clock, device }: Services): Formatter {
  return createFormatter(device, getCurrentDate(clock));
}
