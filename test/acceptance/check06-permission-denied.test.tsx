import { screen } from '@testing-library/react-native';
import { createTestContext } from '../createTestContext';
import { openAddForm } from '../formActions';
import { pressButton } from '../userActions';

it('check 6: with notifications denied, a water cutting is saved and Home shows the banner', async () => {
  const context = await createTestContext();
  context.reminders.currentPermission = 'denied';
  await openAddForm(context, 'Pothos');

  await pressButton('Save cutting');
  await pressButton('Back');

  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Pothos, #1/ })).toBeOnTheScreen();
  expect(context.reminders.scheduled.size).toBe(0);
});
