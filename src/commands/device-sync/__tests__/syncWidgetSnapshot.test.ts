import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { FREE_WIDGET_SNAPSHOT } from '../../../domain/widgetSnapshot';
import { runLaunchTasks } from '../../lifecycle';
import { refreshEntitlement } from '../../premium/entitlement';
import { advanceStage } from '../../propagations/advanceStage';
import { deletePropagations } from '../../propagations/deletePropagations';
import { markFailed } from '../../propagations/markFailed';
import { recordWaterChange } from '../../propagations/waterChanges';
import { waitForDeviceSync } from '../syncDeviceState';

it('names the earliest due propagation and counts those due by today', async () => {
  const context = await createTestContext({ now: '2027-03-10T12:00:00Z', isPremium: true });
  await seedPropagations(context, [
    { nickname: 'Due today', startDate: '2027-03-01', waterIntervalDays: 9 },
    { nickname: 'Overdue', startDate: '2027-03-01', waterIntervalDays: 7 },
    { nickname: 'Due later', startDate: '2027-03-01', waterIntervalDays: 12 },
  ]);

  await runLaunchTasks(context);

  expect(context.widget.snapshot).toMatchObject({
    nickname: 'Overdue',
    nextWaterDue: '2027-03-08',
    overdue: true,
    count: 2,
  });
});

it('holds on 4 May what the widget needs for a water change due on 5 May', async () => {
  const context = await createTestContext({ now: '2027-05-04T12:00:00Z', isPremium: true });
  await seedPropagation(context, { startDate: '2027-05-04', waterIntervalDays: 1 });

  await runLaunchTasks(context);

  expect(context.widget.snapshot).toMatchObject({
    nextWaterDue: '2027-05-05',
    overdue: false,
    count: 0,
    dueCounts: [{ date: '2027-05-05', count: 1 }],
  });
});

it('follows a water change', async () => {
  const context = await createTestContext({ now: '2027-03-10T12:00:00Z', isPremium: true });
  const { id } = await seedPropagation(context, { waterIntervalDays: 5 });

  await recordWaterChange(context, { propagationId: id });
  await waitForDeviceSync(context);

  expect(context.widget.snapshot).toMatchObject({ propagationId: id, nextWaterDue: '2027-03-15' });
});

it('has nothing due after three propagations due tomorrow are failed, potted and deleted', async () => {
  const today = '2027-03-10';
  const context = await createTestContext({ now: `${today}T12:00:00Z`, isPremium: true });
  await seedPropagations(
    context,
    ['failed', 'potted', 'deleted'].map((id) => ({
      id,
      startDate: today,
      rootDate: today,
      waterIntervalDays: 1,
    })),
  );
  await runLaunchTasks(context);
  expect(context.reminders.scheduled.size).toBe(3);

  await markFailed(context, { propagationId: 'failed', failedDate: today, failureReason: null });
  await advanceStage(context, { propagationId: 'potted', expectedStage: 'rooting', date: today });
  await deletePropagations(context, ['deleted']);
  await waitForDeviceSync(context);

  expect(context.reminders.scheduled.size).toBe(0);
  expect(context.widget.snapshot).toMatchObject({
    isPremium: true,
    nextWaterDue: null,
    dueCounts: [],
  });
});

it('holds no propagation data after the subscription lapses', async () => {
  const context = await createTestContext({ isPremium: true });
  await seedPropagation(context);
  await runLaunchTasks(context);

  context.billing.setSubscription(null);
  await refreshEntitlement(context);
  await waitForDeviceSync(context);

  expect(context.widget.snapshot).toEqual(FREE_WIDGET_SNAPSHOT);
});
