import { type CalendarDate, countDaysBetween, MILLISECONDS_PER_DAY } from './calendarDate';
import type { Timestamp } from './localTime';

/** Belongs to exactly one propagation or plant. */
export interface Photo {
  id: string;
  propagationId: string | null;
  plantId: string | null;
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  localUri: string;
  width: number;
  height: number;
  takenAt: Timestamp;
  takenDate: CalendarDate;
  caption: string | null;
}

/** The directory that holds every photo file, relative to the document directory. */
export const PHOTO_DIRECTORY = 'photos';

export const MAX_PHOTOS_PER_PROPAGATION = 200;

/** Keeps the time of day, which orders the photos of one date, unless that is after `currentTime`. */
export function changeTakenDate(photo: Photo, takenDate: CalendarDate, currentTime: number): Photo {
  const offset = countDaysBetween(photo.takenDate, takenDate) * MILLISECONDS_PER_DAY;
  const time = Math.min(Date.parse(photo.takenAt) + offset, currentTime);
  return { ...photo, takenDate, takenAt: new Date(time).toISOString() };
}
