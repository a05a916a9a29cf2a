import { createTestContext } from '../../../../test/createTestContext';
import { readEntitlement } from '../../../database/entitlementRepository';
import { PRODUCT_IDS } from '../../../services/Billing';
import { fetchPlans, purchasePlan, restoreSubscription } from '../subscription';

it('lists the yearly plan first, whatever the order of the store', async () => {
  const context = await createTestContext();
  jest.spyOn(context.billing, 'getPlans').mockResolvedValue([
    { id: 'monthly', displayPrice: '2,99 €' },
    { id: 'yearly', displayPrice: '19,99 €' },
  ]);

  expect(await fetchPlans(context)).toMatchObject([{ id: 'yearly' }, { id: 'monthly' }]);
});

it('caches the entitlement of a purchase', async () => {
  const context = await createTestContext({ now: '2027-03-10T12:00:00Z' });

  await purchasePlan(context, 'monthly');

  expect(await readEntitlement(context.database)).toEqual({
    isPremium: true,
    productId: PRODUCT_IDS.monthly,
    expiresAt: '2027-04-09T12:00:00.000Z',
    checkedAt: '2027-03-10T12:00:00.000Z',
  });
});

it.each(['refusing', 'pending'] as const)('caches nothing when the store is %s', async (mode) => {
  const context = await createTestContext();
  context.billing.mode = mode;

  await purchasePlan(context, 'yearly');

  expect(await readEntitlement(context.database)).toBeNull();
});

it('keeps the cached entitlement when a restore cannot reach the store', async () => {
  const context = await createTestContext({ isPremium: true });
  context.billing.mode = 'unreachable';

  await expect(restoreSubscription(context)).rejects.toMatchObject({
    userMessage: 'Store unavailable, try again',
  });

  expect(await readEntitlement(context.database)).toMatchObject({ isPremium: true });
});
