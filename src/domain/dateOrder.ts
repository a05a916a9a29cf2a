import type { CalendarDate } from './calendarDate';
import type { Propagation } from './propagation';

/** Each date that is set is on or after the ones before it in this list. */
const LIFECYCLE_DATE_FIELDS = [
  'startDate',
  'rootDate',
  'pottedDate',
  'establishedDate',
  'failedDate',
  'transferredDate',
] as const;

export type LifecycleDateField = (typeof LIFECYCLE_DATE_FIELDS)[number];

interface LifecycleDate {
  field: LifecycleDateField;
  date: CalendarDate;
}

export interface DateOrderConflict {
  /** The step that comes first in the lifecycle, but has the later date. */
  predecessor: LifecycleDate;
  successor: LifecycleDate;
}

export function listLifecycleDates(propagation: Propagation): LifecycleDate[] {
  return LIFECYCLE_DATE_FIELDS.flatMap((field) => {
    const date = propagation[field];
    return date === null ? [] : [{ field, date }];
  });
}

export function findDateOrderConflict(propagation: Propagation): DateOrderConflict | null {
  const dates = listLifecycleDates(propagation);
  for (const [index, successor] of dates.entries()) {
    const predecessor = dates[index - 1];
    if (predecessor && successor.date < predecessor.date) {
      return { predecessor, successor };
    }
  }
  return null;
}
