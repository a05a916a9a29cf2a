import { expect, test } from '../fixtures';
import { getButton, pressButton, pressTab } from '../userActions';

test('a database that does not open, and the launch screen', async ({
  page,
  openApp,
  captureScreen,
  consoleErrors,
}) => {
  const context = await openApp({ scenario: 'unreadable-database' });
  await getButton(page, 'Restore from a backup').waitFor();
  await captureScreen('database-error');
  expect(consoleErrors.splice(0).join()).toContain('not a database');

  await context.evaluate(({ databaseDriver }) => {
    databaseDriver.openConnection = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Try again');
  await page.getByRole('img', { name: 'Rootkin' }).waitFor();
  await captureScreen('launch');
});

test('a database from a newer version', async ({ page, openApp, captureScreen, consoleErrors }) => {
  const context = await openApp();
  await context.evaluate(({ database }) =>
    database.runTransaction(({ executeStatement }) => executeStatement('PRAGMA user_version = 99')),
  );

  await page.reload();
  await page.getByText('Update Rootkin').waitFor();
  await captureScreen('database-newer');
  expect(consoleErrors.splice(0).join()).toContain('user_version 99');
});

test('a failed load, a slow load and a crash', async ({
  page,
  openApp,
  captureScreen,
  consoleErrors,
}) => {
  const context = await openApp();
  await context.evaluate(({ database }) => {
    database.selectCount = () => Promise.reject(new Error('injected failure'));
  });
  await pressTab(page, 'Settings');
  await getButton(page, 'Try again').waitFor();
  await captureScreen('load-error');

  const pendingCount = await context.evaluateHandle(({ database, device }) => {
    const resolvers = Promise.withResolvers<number>();
    database.selectCount = () => resolvers.promise;
    device.uses24HourClock = () => {
      throw new Error('injected failure');
    };
    return resolvers;
  });
  await pressButton(page, 'Try again');
  await captureScreen('load-skeleton');

  await pendingCount.evaluate(({ resolve }) => resolve(0));
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('crash');
  expect(consoleErrors.splice(0).filter((text) => !text.includes('injected failure'))).toEqual([]);
});
