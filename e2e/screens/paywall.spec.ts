import { expect, test } from '../fixtures';
import { getButton, pressButton, pressTab } from '../userActions';

test('the Paywall with each store response', async ({ page, openApp, captureScreen }) => {
  const context = await openApp({ billing: 'unreachable' });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Upgrade');
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
  await captureScreen('paywall-unavailable');

  await context.evaluate(({ billing }) => {
    billing.mode = 'pending';
  });
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen('paywall');

  await pressButton(page, 'Restore');
  await expect(page.getByText(/^No subscription to restore/)).toBeVisible();
  await captureScreen('paywall-nothing-to-restore');

  await pressButton(page, 'Subscribe');
  await expect(page.getByText(/waiting for approval/)).toBeVisible();
  await captureScreen('paywall-pending');

  await context.evaluate(({ billing }) => billing.setSubscription('yearly'));
  await pressButton(page, 'Manage');
  await expect(getButton(page, 'Manage subscription')).toBeVisible();
  await expect(page.getByText('Welcome to Rootkin Premium')).toBeHidden();
  await captureScreen('paywall-subscriber');
});

test('the Paywall with a slow store', async ({ page, openApp, captureScreen }) => {
  await openApp({ billing: 'slow' });
  await pressTab(page, 'Settings');
  await pressButton(page, 'Upgrade');
  await captureScreen('paywall-loading');

  await pressButton(page, 'Subscribe');
  await captureScreen('paywall-purchasing');
  await expect(getButton(page, 'Manage')).toBeVisible();
});
