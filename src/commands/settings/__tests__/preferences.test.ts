import { createTestContext } from '../../../../test/createTestContext';
import { readSettings } from '../../../database/settingsRepository';
import { setAppearance, setReminderTime } from '../preferences';

it.each([
  { hour: 24, minute: 0 },
  { hour: -1, minute: 0 },
  { hour: 9, minute: 60 },
  { hour: NaN, minute: NaN },
])('refuses the reminder time $hour:$minute', async (time) => {
  const context = await createTestContext();

  await expect(setReminderTime(context, time)).rejects.toMatchObject({
    userMessage: 'Choose a time of day.',
  });
});

it('keeps both of two concurrent changes', async () => {
  const context = await createTestContext();

  await Promise.all([
    setReminderTime(context, { hour: 0, minute: 5 }),
    setAppearance(context, 'light'),
  ]);

  expect(await readSettings(context.database)).toMatchObject({
    reminderHour: 0,
    reminderMinute: 5,
    appearance: 'light',
  });
});
