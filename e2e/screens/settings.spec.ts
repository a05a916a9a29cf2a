import { expect, test } from '../fixtures';
import { enterText, getButton, pressButton, pressTab } from '../userActions';

test('Settings on the free plan', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'long-names' });
  await pressTab(page, 'Settings');
  await expect(page.getByText('4 of 5 cuttings used')).toBeVisible();
  await captureScreen('settings');

  await pressButton(page, 'Reminder time: 09:00');
  await captureScreen('settings-reminder-time');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Appearance/);
  await captureScreen('settings-appearance');
  await pressButton(page, 'Close');

  await pressButton(page, 'About and privacy');
  await captureScreen('about');
  for (const [topic, title] of Object.entries({
    privacy: 'Privacy',
    terms: 'Terms of use',
    credits: 'Credits',
  })) {
    await pressButton(page, title);
    await captureScreen(`about-${topic}`);
    await pressButton(page, 'Done');
  }
});

test('Delete all data', async ({ page, openApp, captureScreen, consoleErrors }) => {
  const context = await openApp({ scenario: 'free-limit' });
  const cacheClearing = await context.evaluateHandle(({ images }) => {
    const resolvers = Promise.withResolvers<undefined>();
    images.clearCaches = () => resolvers.promise;
    return resolvers;
  });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen('settings-delete-all');

  await pressButton(page, 'Delete everything');
  await captureScreen('settings-delete-all-progress');

  await cacheClearing.evaluate(({ reject }) => reject(new Error('EACCES')));
  await expect(page.getByText('Deleting didn’t finish')).toBeVisible();
  await captureScreen('settings-delete-all-incomplete');
  expect(consoleErrors.splice(0)).toEqual([expect.stringContaining('EACCES')]);
});

test('Settings and Export with Premium', async ({ page, openApp, captureScreen }) => {
  const context = await openApp({ scenario: 'sample', premium: '1', notifications: 'denied' });
  await pressTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Send crash reports' }).click();
  await captureScreen('settings-premium');

  await pressButton(page, 'Export');
  await captureScreen('export');

  await context.evaluate(({ archiver }) => {
    archiver.zipDirectory = (_sourceDirectory, _zipPath, options) =>
      new Promise((resolve) => options?.signal?.addEventListener('abort', () => resolve()));
  });
  await pressButton(page, 'Export photos');
  await captureScreen('export-progress');
  await pressButton(page, 'Cancel');

  await context.evaluate(({ billing }) => billing.setSubscription(null));
  await expect(getButton(page, 'See Premium')).toBeVisible();
  await captureScreen('export-locked');
});

test('Export without records', async ({ page, openApp, captureScreen }) => {
  await openApp({ premium: '1' });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Export');
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScreen('export-empty');
});
