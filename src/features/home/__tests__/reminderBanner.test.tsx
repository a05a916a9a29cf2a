import { screen } from '@testing-library/react-native';
import { seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp, returnToForeground } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/userActions';
import type { Method } from '../../../domain/propagation';
import type { NotificationPermission } from '../../../services/Reminders';
import { enterSearchQuery } from './renderHome';

const BANNER_TITLE = 'Reminders are off';

async function renderWithPermission(permission: NotificationPermission, method: Method = 'water') {
  const context = await createTestContext();
  context.reminders.currentPermission = permission;
  await seedPropagation(context, { method });
  await renderApp(context);
  return context;
}

it('links to the system settings when notifications are denied', async () => {
  const { device } = await renderWithPermission('denied');

  await pressButton('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('is hidden when no propagation has a water schedule', async () => {
  await renderWithPermission('denied', 'soil');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('is hidden above search results', async () => {
  await renderWithPermission('denied');

  await enterSearchQuery('pothos');

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('disappears on foreground once notifications are allowed', async () => {
  const { reminders } = await renderWithPermission('denied');
  expect(screen.getByText(BANNER_TITLE)).toBeOnTheScreen();

  reminders.currentPermission = 'granted';
  await returnToForeground();

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

it('requests the permission when this phone has never been asked', async () => {
  const { reminders } = await renderWithPermission('undetermined');

  await pressButton('Allow notifications');

  expect(reminders.scheduled.size).toBe(1);
  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});
