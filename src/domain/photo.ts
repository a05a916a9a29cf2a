import type { CalendarDate } from './calendarDate';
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
