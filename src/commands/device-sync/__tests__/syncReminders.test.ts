import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { findPropagation } from '../../../database/propagationRepository';
import { addCalendarDays } from '../../../domain/calendarDate';
import { configureReminders } from '../../configureReminders';
import { recordWaterChange } from '../../propagations/waterChanges';
import { syncDeviceState, waitForDeviceSync } from '../syncDeviceState';

function listFireTimes({ reminders }: TestContext) {
  return [...reminders.scheduled.values()].map(({ fireAt }) => new Date(fireAt).toISOString());
}

it('schedules 09:00 local time across a daylight saving change', async () => {
  const context = await createTestContext({ now: '2027-03-26T12:00Z', timeZone: 'Europe/Berlin' });
  await seedPropagation(context, { lastWaterChange: '2027-03-26', waterIntervalDays: 3 });

  await syncDeviceState(context);

  expect(listFireTimes(context)).toEqual(['2027-03-29T07:00:00.000Z']);
});

it('moves the reminder, and no stored date, to a new time zone', async () => {
  const context = await createTestContext({ now: '2027-06-08T12:00Z', timeZone: 'Europe/Berlin' });
  const propagation = await seedPropagation(context, { lastWaterChange: '2027-06-03' });
  await syncDeviceState(context);

  context.clock.setTimeZone('America/New_York');
  await syncDeviceState(context);

  expect(listFireTimes(context)).toEqual(['2027-06-10T13:00:00.000Z']);
  expect(await findPropagation(context.database, propagation.id)).toEqual(propagation);
});

it('schedules the earliest 50 of 100 propagations due over 30 days', async () => {
  const context = await createTestContext();
  const propagations = await seedPropagations(
    context,
    Array.from({ length: 100 }, (_, index) => ({
      startDate: '2027-03-10',
      waterIntervalDays: 30 - Math.floor(index * 0.3),
    })),
  );

  await syncDeviceState(context);

  expect(new Set(context.reminders.scheduled.keys())).toEqual(
    new Set(propagations.slice(50).map(({ id }) => id)),
  );
});

it.each([
  ['2027-03-10T08:59Z', '2027-03-10T09:00:00.000Z'],
  ['2027-03-10T09:00Z', '2027-03-11T09:00:00.000Z'],
])('at %s schedules an overdue propagation for %s', async (now, expected) => {
  const context = await createTestContext({ now });
  await seedPropagation(context, { startDate: '2027-03-01' });

  await syncDeviceState(context);

  expect(listFireTimes(context)).toEqual([expected]);
});

it('gives upcoming due dates priority over missed ones', async () => {
  const context = await createTestContext();
  const overdue = await seedPropagation(context, { startDate: '2027-03-01' });
  await seedPropagations(
    context,
    Array.from({ length: 50 }, () => ({ startDate: '2027-03-10' })),
  );

  await syncDeviceState(context);

  expect(context.reminders.scheduled.has(overdue.id)).toBe(false);
});

it('makes one reminder call for one water change', async () => {
  const context = await createTestContext();
  await seedPropagations(
    context,
    [1, 2, 3].map((age) => ({ startDate: addCalendarDays('2027-03-10', -age) })),
  );
  const { id } = await seedPropagation(context);
  await syncDeviceState(context);
  const schedule = jest.spyOn(context.reminders, 'schedule');
  const cancel = jest.spyOn(context.reminders, 'cancel');

  await recordWaterChange(context, { propagationId: id });
  await waitForDeviceSync(context);

  expect(
    [...schedule.mock.calls, ...cancel.mock.calls].map(([propagationId]) => propagationId),
  ).toEqual([id]);
});

it('rewrites an unchanged reminder when rewriteAllReminders is set', async () => {
  const context = await createTestContext();
  await seedPropagation(context);
  await syncDeviceState(context);
  const schedule = jest.spyOn(context.reminders, 'schedule');

  await syncDeviceState(context, { rewriteAllReminders: true });

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('cancels pending reminders when the permission is revoked', async () => {
  const context = await createTestContext();
  await seedPropagation(context);
  await syncDeviceState(context);

  context.reminders.currentPermission = 'denied';
  await syncDeviceState(context);

  expect(listFireTimes(context)).toEqual([]);
});

it('logs a scheduling error without failing the write', async () => {
  const context = await createTestContext();
  const { id } = await seedPropagation(context);
  const error = new Error('injected failure');
  jest.spyOn(context.reminders, 'schedule').mockRejectedValue(error);

  await expect(recordWaterChange(context, { propagationId: id })).resolves.toMatchObject({
    date: '2027-03-10',
  });
  await waitForDeviceSync(context);

  expect(context.crashReporter.loggedErrors).toEqual([error]);
});

describe('a delivered reminder', () => {
  async function deliverReminder() {
    const context = await createTestContext({ now: '2027-03-08T08:00Z' });
    const { id } = await seedPropagation(context, { startDate: '2027-03-01' });
    await syncDeviceState(context);
    jest.setSystemTime(new Date('2027-03-08T09:30Z'));
    context.reminders.fireDueReminders();
    return { context, id };
  }

  it('stays while the water is still due', async () => {
    const { context, id } = await deliverReminder();

    await syncDeviceState(context);

    expect(context.reminders.delivered.has(id)).toBe(true);
  });

  it('is dismissed by a water change', async () => {
    const { context, id } = await deliverReminder();

    await recordWaterChange(context, { propagationId: id });
    await waitForDeviceSync(context);

    expect(context.reminders.delivered.size).toBe(0);
  });

  it('records the change and schedules the next one from its action, with no App mounted', async () => {
    const { context, id } = await deliverReminder();
    configureReminders(context);

    await context.reminders.pressWaterChangeAction(id);

    expect(listFireTimes(context)).toEqual(['2027-03-15T09:00:00.000Z']);
  });
});
