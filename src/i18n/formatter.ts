import { type CalendarDate, countDaysBetween } from '../domain/calendarDate';
import type { TimeOfDay } from '../domain/localTime';
import { t } from './i18n';

interface LocalePreferences {
  getLanguageTag: () => string;
  uses24HourClock: () => boolean;
}

/** Formats in the device's locale. A date outside the current year includes its year. */
export interface Formatter {
  /** "21 Dec" */
  formatDate: (date: CalendarDate) => string;
  /** "21 Dec", in any year */
  formatDayAndMonth: (date: CalendarDate) => string;
  /** "Today", "Yesterday", "Tomorrow" or "Wed 6 Jan" */
  formatRelativeDate: (date: CalendarDate) => string;
  /** "Dec" */
  formatMonth: (date: CalendarDate) => string;
  /** "December 2026" */
  formatMonthAndYear: (date: CalendarDate) => string;
  /** "09:00" or "9:00 AM" */
  formatTime: (time: TimeOfDay) => string;
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const dateTimeFormats = new Map<string, Intl.DateTimeFormat>();

function getDateTimeFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([languageTag, options]);
  const format =
    dateTimeFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  dateTimeFormats.set(cacheKey, format);
  return format;
}

export function createFormatter(locale: LocalePreferences, today: CalendarDate): Formatter {
  const languageTag = locale.getLanguageTag();

  function formatCalendarDate(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return getDateTimeFormat(languageTag, options).format(Date.parse(date));
  }

  function isInCurrentYear(date: CalendarDate): boolean {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  function formatDayAndMonth(date: CalendarDate): string {
    return formatCalendarDate(date, { day: 'numeric', month: 'short' });
  }

  function formatDate(date: CalendarDate): string {
    return isInCurrentYear(date)
      ? formatDayAndMonth(date)
      : formatCalendarDate(date, { day: 'numeric', month: 'short', year: 'numeric' });
  }

  function formatRelativeDate(date: CalendarDate): string {
    switch (countDaysBetween(today, date)) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return isInCurrentYear(date)
          ? formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' })
          : formatDate(date);
    }
  }

  function formatTime({ hour, minute }: TimeOfDay): string {
    const options: Intl.DateTimeFormatOptions = locale.uses24HourClock()
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
    return getDateTimeFormat(languageTag, options).format(Date.UTC(2000, 0, 1, hour, minute));
  }

  return {
    formatDate,
    formatDayAndMonth,
    formatRelativeDate,
    formatMonth: (date) => formatCalendarDate(date, { month: 'short' }),
    formatMonthAndYear: (date) => formatCalendarDate(date, { month: 'long', year: 'numeric' }),
    formatTime,
  };
}
