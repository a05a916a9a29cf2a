import { getCurrentDate } from '../../src/commands/currentTime';
import { getPhotoPath } from '../../src/commands/photoFiles';
import { refreshEntitlement } from '../../src/commands/premium/entitlement';
import { readSettings } from '../../src/database/settingsRepository';
import { addCalendarDays } from '../../src/domain/calendarDate';
import type { CollectionRecords } from '../../src/domain/collection';
import { getInstantAt } from '../../src/domain/localTime';
import { FREE_WIDGET_SNAPSHOT } from '../../src/domain/widgetSnapshot';
import { createBackupBytes, restoreBackupBytes } from '../backups';
import { createTestContext } from '../createTestContext';
import { listDocumentFiles, readStoredState } from '../storedState';
import { assertInvariant, COMMAND_COUNT } from './assertInvariant';

const BACKUP_INTERVAL_STEPS = 25;

jest.setTimeout(COMMAND_COUNT * 200);

/** Earliest first, and the newest jar first within a day. */
function listScheduled({ propagations }: CollectionRecords) {
  return propagations
    .flatMap(({ id, jarNumber, nextWaterDue }) =>
      nextWaterDue ? [{ id, jarNumber, nextWaterDue }] : [],
    )
    .sort(
      (first, second) =>
        first.nextWaterDue.localeCompare(second.nextWaterDue) || second.jarNumber - first.jarNumber,
    );
}

it('keeps the lifecycle dates in order', () =>
  assertInvariant(({ records }) => {
    for (const {
      startDate,
      rootDate,
      pottedDate,
      establishedDate,
      failedDate,
    } of records.propagations) {
      const dates = [startDate, rootDate, pottedDate, establishedDate, failedDate].filter(Boolean);
      expect(dates).toEqual(dates.toSorted());
    }
  }));

it('keeps every foreign key valid', () =>
  assertInvariant(async ({ context }) => {
    expect(await context.database.selectRows('PRAGMA foreign_key_check')).toEqual([]);
  }));

it('derives nextWaterDue from the latest water log or the start date', () =>
  assertInvariant(({ records }) => {
    for (const propagation of records.propagations) {
      const { id, method, pottedDate, outcome, transferredDate, startDate, waterIntervalDays } =
        propagation;
      const isScheduled =
        method === 'water' && !pottedDate && outcome === 'active' && !transferredDate;
      const logDates = records.waterLogs
        .filter((log) => log.propagationId === id)
        .map(({ date }) => date);
      const baseDate = logDates.sort().at(-1) ?? startDate;
      expect(propagation.nextWaterDue).toBe(
        isScheduled ? addCalendarDays(baseDate, Number(waterIntervalDays)) : null,
      );
    }
  }));

it('schedules one reminder per water schedule, at the first reminder time from its due date', () =>
  assertInvariant(async ({ context: { clock, database, reminders }, records }) => {
    const { reminderHour: hour, reminderMinute: minute } = await readSettings(database);
    const expected = listScheduled(records).map(({ id, nextWaterDue }) => {
      let date = nextWaterDue;
      while (getInstantAt(date, { hour, minute }, clock) <= Date.now()) {
        date = addCalendarDays(date, 1);
      }
      return [id, getInstantAt(date, { hour, minute }, clock)] as const;
    });
    const scheduled = [...reminders.scheduled].map(([id, { fireAt }]) => [id, fireAt] as const);
    expect(Object.fromEntries(scheduled)).toEqual(Object.fromEntries(expected));
  }));

it('keeps the widget snapshot equal to the database', () =>
  assertInvariant(({ context: { billing, clock, widget }, records }) => {
    const scheduled = listScheduled(records);
    const premiumSnapshot = {
      isPremium: true,
      propagationId: scheduled[0]?.id ?? null,
      nextWaterDue: scheduled[0]?.nextWaterDue ?? null,
      count: scheduled.filter(({ nextWaterDue }) => nextWaterDue <= getCurrentDate(clock)).length,
    };
    expect(widget.snapshot).toMatchObject(
      billing.entitlement.isPremium ? premiumSnapshot : FREE_WIDGET_SNAPSHOT,
    );
  }));

it('stores exactly the files of the photo rows', () =>
  assertInvariant(({ context, records }) => {
    const expected = records.photos.map(({ localUri }) =>
      getPhotoPath(context.fileStorage, localUri),
    );
    expect(listDocumentFiles(context)).toEqual(expected.sort());
  }));

it('never lets a free user add past five propagations', () =>
  assertInvariant(({ context, records, previousRecords }) => {
    const limit = context.billing.entitlement.isPremium
      ? Infinity
      : Math.max(5, previousRecords.propagations.length);
    expect(records.propagations.length).toBeLessThanOrEqual(limit);
  }));

it('reproduces every row from a backup', () =>
  assertInvariant(async ({ context, stepIndex }) => {
    if ((stepIndex + 1) % BACKUP_INTERVAL_STEPS === 0) {
      context.billing.setSubscription('yearly');
      await refreshEntitlement(context);
      const otherPhone = await createTestContext({ now: new Date().toISOString() });
      await restoreBackupBytes(otherPhone, await createBackupBytes(context));
      expect(await readStoredState(otherPhone)).toEqual(await readStoredState(context));
      await otherPhone.database.close();
    }
  }));
