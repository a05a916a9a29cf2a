import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { deletePropagations } from '../../propagations/deletePropagations';
import { readIsPremium, readRemainingSlots, refreshEntitlement } from '../entitlement';
import { purchasePlan } from '../subscription';

const SLOW_RESPONSE_MILLISECONDS = 3000;

function hasPremium({ database, clock }: TestContext) {
  return readIsPremium(database, clock);
}

/** The cached entitlement expires on 9 April at 12:00 UTC. */
async function createSubscriberContext() {
  const context = await createTestContext({ now: '2027-03-10T12:00:00Z' });
  await purchasePlan(context, 'monthly');
  return context;
}

function startSlowRefresh(context: TestContext) {
  context.billing.mode = 'slow';
  void refreshEntitlement(context);
  context.billing.mode = 'normal';
}

describe('refreshEntitlement', () => {
  it.each([
    { now: '2027-04-12T12:00:00Z', expected: true, title: 'keeps premium until' },
    { now: '2027-04-12T12:00:01Z', expected: false, title: 'ends premium after' },
  ])('$title expiresAt plus 3 days while the store is unreachable', async ({ now, expected }) => {
    const context = await createSubscriberContext();
    context.billing.mode = 'unreachable';
    jest.setSystemTime(new Date(now));

    await refreshEntitlement(context);

    expect(await hasPremium(context)).toBe(expected);
  });

  it('applies a definite lapse before expiresAt', async () => {
    const context = await createSubscriberContext();
    context.billing.setSubscription(null);

    await refreshEntitlement(context);

    expect(await hasPremium(context)).toBe(false);
  });

  it('does not report an unreachable store as an error', async () => {
    const context = await createTestContext();
    context.billing.mode = 'unreachable';

    await refreshEntitlement(context);

    expect(context.crashReporter.loggedErrors).toEqual([]);
  });

  it('discards a slow response that was requested before a purchase', async () => {
    const context = await createTestContext();
    startSlowRefresh(context);

    await purchasePlan(context, 'yearly');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MILLISECONDS);

    expect(await hasPremium(context)).toBe(true);
  });

  it('discards a slow response that was requested before another refresh', async () => {
    const context = await createSubscriberContext();
    startSlowRefresh(context);

    context.billing.setSubscription(null);
    await refreshEntitlement(context);
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MILLISECONDS);

    expect(await hasPremium(context)).toBe(false);
  });
});

describe('readRemainingSlots', () => {
  it('counts propagations of every outcome', async () => {
    const context = await createTestContext();
    await seedPropagations(context, [
      {},
      { failedDate: '2027-03-05' },
      { establishedDate: '2027-03-05' },
      { transferredDate: '2027-03-05' },
    ]);

    expect(await readRemainingSlots(context.database, context.clock)).toBe(1);
  });

  it('has a slot again after one of five propagations is deleted', async () => {
    const context = await createTestContext();
    await seedPropagations(context, [{ id: 'first' }, {}, {}, {}, {}]);

    await deletePropagations(context, ['first']);

    expect(await readRemainingSlots(context.database, context.clock)).toBe(1);
  });

  it('has no limit with premium', async () => {
    const context = await createTestContext({ isPremium: true });
    await seedPropagations(context, [{}, {}, {}, {}, {}]);

    expect(await readRemainingSlots(context.database, context.clock)).toBe(Infinity);
  });
});
