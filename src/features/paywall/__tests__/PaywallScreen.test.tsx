import { fireEvent, screen } from '@testing-library/react-native';
import type { BillingMode } from '../../../../dev/services/createFakeBilling';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressByRole,
  pressTab,
} from '../../../../test/userActions';
import { PRODUCT_IDS } from '../../../services/Billing';

async function openPaywall(billingMode: BillingMode = 'normal') {
  const context = await createTestContext();
  context.billing.mode = billingMode;
  await renderApp(context);
  await pressTab('Settings');
  await pressButton('Upgrade');
  return context;
}

function queryPaywallTitle() {
  return screen.queryByRole('heading', { name: 'Rootkin Premium' });
}

describe('plans', () => {
  it('states the price, period and automatic renewal', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Yearly, $19.99 / year' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $2.99 / month' })).not.toBeChecked();
    expect(screen.getByText(/^Renews automatically until you cancel/)).toBeOnTheScreen();
  });

  it('shows a loading state until a slow store responds', async () => {
    await openPaywall('slow');
    expect(screen.getByText('Loading prices')).toBeOnTheScreen();

    await advanceTime(6000);

    expect(screen.getByText('$19.99 / year')).toBeOnTheScreen();
  });

  it('offers a retry while the store is unreachable', async () => {
    const { billing } = await openPaywall('unreachable');
    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();

    billing.mode = 'normal';
    await pressButton('Try again');

    expect(screen.getByText('$19.99 / year')).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Payment and renewal'],
    ['Privacy', 'Crash reports'],
  ])('links to %s', async (link, heading) => {
    await openPaywall();

    await pressButton(link);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { billing } = await openPaywall();

    await pressByRole('radio', /^Monthly/);
    await pressButton('Subscribe');

    expect(billing.entitlement.productId).toBe(PRODUCT_IDS.monthly);
  });

  it('returns to the previous screen, which shows premium', async () => {
    await openPaywall();

    await pressButton('Subscribe');

    expect(queryPaywallTitle()).toBeNull();
    expect(screen.getByText('0 cuttings, no limit')).toBeOnTheScreen();
  });

  it('blocks other requests while it is in progress', async () => {
    const { billing } = await openPaywall();
    billing.mode = 'slow';

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Waiting for the store' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  it('starts once on a double tap', async () => {
    const { billing } = await openPaywall();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Subscribe' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows no message when it is cancelled', async () => {
    await openPaywall('refusing');
    const textCount = screen.getAllByText(/./).length;

    await pressButton('Subscribe');

    expect(queryPaywallTitle()).toBeOnTheScreen();
    expect(screen.getAllByText(/./)).toHaveLength(textCount);
  });

  it.each([
    ['normal', 1],
    ['refusing', 0],
    ['pending', 0],
  ] as const)('with a %s store plays the haptic %d times', async (billingMode, expectedCount) => {
    const { device } = await openPaywall(billingMode);

    await pressButton('Subscribe');

    expect(device.playConfirmationHaptic).toHaveBeenCalledTimes(expectedCount);
  });

  it('says so when the store has become unreachable', async () => {
    const { billing } = await openPaywall();
    billing.mode = 'unreachable';

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
  });

  it('points to Restore after an unexpected error', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('verification failed'));

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/tap Restore if you’ve already paid/);
  });

  it('stays pending until the store approves it', async () => {
    const { billing } = await openPaywall('pending');
    await pressButton('Subscribe');
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    billing.setSubscription('yearly');
    await flushUpdates();

    expect(queryPaywallTitle()).toBeNull();
    expect(screen.getByText('Welcome to Rootkin Premium')).toBeOnTheScreen();
  });

  it('completes when it is approved after the Paywall has closed', async () => {
    const { billing } = await openPaywall('pending');
    await pressButton('Subscribe');
    await pressButton('Close');

    billing.setSubscription('yearly');
    await flushUpdates();

    expect(screen.getByText('0 cuttings, no limit')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('closes the Paywall when the store has a subscription', async () => {
    const { billing } = await openPaywall();
    billing.entitlement = { isPremium: true, productId: PRODUCT_IDS.yearly, expiresAt: null };

    await pressButton('Restore');

    expect(queryPaywallTitle()).toBeNull();
    expect(screen.getByText('Your subscription is restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore');

    expect(screen.getByText(/^No subscription to restore/)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  async function openSubscriberView() {
    const context = await createTestContext({ isPremium: true });
    await renderApp(context);
    await pressTab('Settings');
    await pressButton('Manage');
    return context;
  }

  it('sees no plans', async () => {
    await openSubscriberView();

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('opens the subscription management of the store', async () => {
    const { billing } = await openSubscriberView();

    await pressButton('Manage subscription');

    expect(billing.managementOpenCount).toBe(1);
  });
});
