import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import type { Photo } from '../../domain/photo';
import { t } from '../../i18n/i18n';

/** "Day 5", or "Before cutting" for a photo taken before `startDate`. */
export function describePhotoDay(
  { takenDate }: Pick<Photo, 'takenDate'>,
  startDate: CalendarDate,
): string {
  const day = countDaysBetween(startDate, takenDate);
  return day < 0 ? t('photos.beforeCutting') : t('common.dayNumber', { day });
}
