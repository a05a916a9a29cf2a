import type { CalendarDate } from '../../domain/calendarDate';
import {
  type DateOrderConflict,
  findDateOrderConflict,
  listLifecycleDates,
} from '../../domain/dateOrder';
import type { Propagation } from '../../domain/propagation';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { getCurrentDate, getCurrentFormatter } from '../currentTime';
import { calendarDateSchema } from '../inputSchemas';
import { UserFacingError } from '../UserFacingError';

function assertCalendarDate(field: string, date: CalendarDate): void {
  if (!calendarDateSchema.safeParse(date).success) {
    throw new UserFacingError(`${field} is not a calendar date`, t('errors.invalidDate'), field);
  }
}

export function assertNotInFuture(context: AppContext, field: string, date: CalendarDate): void {
  assertCalendarDate(field, date);
  const today = getCurrentDate(context.clock);
  if (date > today) {
    throw new UserFacingError(
      `${field} ${date} is after today ${today}`,
      t('errors.futureDate'),
      field,
    );
  }
}

/** For a timeline entry, which lies between the start date and today. */
export function assertValidEventDate(
  context: AppContext,
  field: string,
  date: CalendarDate,
  startDate: CalendarDate,
): void {
  assertNotInFuture(context, field, date);
  if (date < startDate) {
    throw new UserFacingError(
      `${field} ${date} is before startDate ${startDate}`,
      t('errors.beforeStart', { date: getCurrentFormatter(context).formatDate(startDate) }),
      field,
    );
  }
}

/** The message is about the date that the user edited, and names the other one. */
function createDateOrderError(
  context: AppContext,
  { predecessor, successor }: DateOrderConflict,
  stored: Propagation,
): UserFacingError {
  const isSuccessorEdited = stored[successor.field] !== successor.date;
  const [edited, other] = isSuccessorEdited ? [successor, predecessor] : [predecessor, successor];
  return new UserFacingError(
    `${successor.field} ${successor.date} is before ${predecessor.field} ${predecessor.date}`,
    t(isSuccessorEdited ? 'errors.dateOrder.before' : 'errors.dateOrder.after', {
      refusal: t(`errors.dateOrder.refusals.${edited.field}`),
      event: t(`errors.dateOrder.events.${other.field}`),
      date: getCurrentFormatter(context).formatDate(other.date),
    }),
    edited.field,
  );
}

export function assertValidLifecycleDates(
  context: AppContext,
  updated: Propagation,
  stored: Propagation,
): void {
  for (const { field, date } of listLifecycleDates(updated)) {
    // An unchanged date can be in the future after travel to an earlier time zone.
    if (date !== stored[field]) {
      assertNotInFuture(context, field, date);
    }
  }
  const conflict = findDateOrderConflict(updated);
  if (conflict) {
    throw createDateOrderError(context, conflict, stored);
  }
}
