import { findPropagation } from '../../database/propagationRepository';
import { readSettings } from '../../database/settingsRepository';
import {
  listDueBefore,
  listDueOnOrAfter,
  type ScheduledPropagation,
} from '../../database/waterScheduleQueries';
import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';
import { getInstantAt } from '../../domain/localTime';
import {
  getEarliestReminderDate,
  getReminderDate,
  MAX_PENDING_REMINDERS,
} from '../../domain/reminderPlan';
import { t } from '../../i18n/i18n';
import type { Reminder } from '../../services/Reminders';
import type { AppContext } from '../AppContext';
import { getCurrentDate } from '../currentTime';

function buildReminderBody(propagation: ScheduledPropagation, reminderDate: CalendarDate): string {
  const { jarNumber, lastWaterChange, startDate } = propagation;
  const count = countDaysBetween(lastWaterChange ?? startDate, reminderDate);
  return t(lastWaterChange ? 'reminders.lastChanged' : 'reminders.started', { jarNumber, count });
}

async function planReminders({ database, clock }: AppContext): Promise<Reminder[]> {
  const settings = await readSettings(database);
  const reminderTime = { hour: settings.reminderHour, minute: settings.reminderMinute };
  const earliestDate = getEarliestReminderDate(reminderTime, clock.getCurrentTime(), clock);
  const upcoming = await listDueOnOrAfter(database, earliestDate, MAX_PENDING_REMINDERS);
  const missed = await listDueBefore(
    database,
    earliestDate,
    MAX_PENDING_REMINDERS - upcoming.length,
  );

  return [...upcoming, ...missed].map((propagation) => {
    const reminderDate = getReminderDate(propagation.nextWaterDue, earliestDate);
    return {
      propagationId: propagation.id,
      fireAt: getInstantAt(reminderDate, reminderTime, clock),
      title: t('reminders.title', { nickname: propagation.nickname }),
      body: buildReminderBody(propagation, reminderDate),
    };
  });
}

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.propagationId === second.propagationId &&
    first.fireAt === second.fireAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

export async function syncReminders(context: AppContext, rewriteAll: boolean): Promise<void> {
  const { reminders, crashReporter } = context;
  const planned = (await reminders.permission()) === 'granted' ? await planReminders(context) : [];
  const scheduled = await reminders.listScheduledReminders();

  // A changed reminder is overwritten, not cancelled first: the two calls can race on Android.
  const plannedIds = new Set(planned.map((reminder) => reminder.propagationId));
  const obsolete = scheduled.filter((reminder) => !plannedIds.has(reminder.propagationId));
  const changed = planned.filter(
    (reminder) => rewriteAll || !scheduled.some((other) => isSameReminder(reminder, other)),
  );

  for (const { propagationId } of obsolete) {
    await reminders.cancel(propagationId).catch(crashReporter.recordError);
  }
  for (const { propagationId, fireAt, title, body } of changed) {
    await reminders.schedule(propagationId, fireAt, title, body).catch(crashReporter.recordError);
  }
}

/** Dismisses each delivered reminder whose propagation no longer needs water. */
export async function dismissOutdatedReminders(context: AppContext): Promise<void> {
  const today = getCurrentDate(context.clock);
  for (const propagationId of await context.reminders.listDeliveredPropagationIds()) {
    const propagation = await findPropagation(context.database, propagationId);
    if (!propagation?.nextWaterDue || propagation.nextWaterDue > today) {
      await context.reminders.dismissDelivered(propagationId);
    }
  }
}
