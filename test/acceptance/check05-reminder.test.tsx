import { seedPropagation } from '../../dev/seeding/seedRecords';
import { createTestContext } from '../createTestContext';
import { renderApp } from '../renderApp';
import { advanceTime, pickDateTime, pressButton, pressTab } from '../userActions';

it('check 5: a reminder set one minute ahead appears and names the cutting', async () => {
  const context = await createTestContext({ now: '2027-03-10T12:00:00Z' });
  await seedPropagation(context, {
    nickname: 'Kitchen pothos',
    startDate: '2027-03-09',
    waterIntervalDays: 1,
  });
  await renderApp(context);
  await pressTab('Settings');
  await pressButton(/^Reminder time/);
  await pickDateTime('12:01');
  expect(context.reminders.fireDueReminders()).toEqual([]);

  await advanceTime(60_000);

  expect(context.reminders.fireDueReminders()).toMatchObject([
    { title: 'Kitchen pothos needs fresh water' },
  ]);
});
