import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import { t } from '../../i18n/i18n';

/** "Day 5", or "Before cutting" when `date` is before `startDate`. */
export function describeDay(date: CalendarDate, startDate: CalendarDate): string {
  const day = countDaysBetween(startDate, date);
  return day < 0 ? t('photos.beforeCutting') : t('common.dayNumber', { day });
}
