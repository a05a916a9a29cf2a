import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seedPropagation } from '../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../test/createTestContext';
import { renderApp } from '../../../test/renderApp';
import { flushUpdates, pressButton, pressTab } from '../../../test/userActions';

it('opens Detail for the reminder that launched the app', async () => {
  const context = await createTestContext();
  const { id } = await seedPropagation(context);
  context.reminders.pressReminder(id);

  await renderApp(context);

  expect(screen.getByText('Cutting #1')).toBeOnTheScreen();
});

it('opens one Detail when a press is reported twice', async () => {
  const context = await createTestContext();
  const { id } = await seedPropagation(context);
  context.reminders.pressReminder(id);
  context.reminders.pressReminder(id);
  await renderApp(context);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Cuttings' })).toBeOnTheScreen();
});

it('opens Home for the reminder of a deleted propagation', async () => {
  const context = await createTestContext();
  await renderApp(context);
  await pressTab('Settings');

  context.reminders.pressReminder('deleted');
  await flushUpdates();

  expect(screen.getByText('No cuttings yet')).toBeOnTheScreen();
});

it.each([
  ['rootkin://cutting/pothos-id', 'Cutting #1'],
  ['rootkin://paywall', 'Rootkin Premium'],
  ['rootkin://unknown', 'Cuttings'],
])('opens %s at the screen "%s"', async (url, title) => {
  const context = await createTestContext();
  await seedPropagation(context, { id: 'pothos-id' });
  jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(url);

  await renderApp(context);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
