import { EventEmitter } from 'node:events';
import { requireNativeModule } from 'expo';
import { createFakeClock } from '../../../test/fakes/createFakeClock';
import { FREE_ENTITLEMENT } from '../../domain/entitlement';
import { PRODUCT_IDS, StoreUnavailable } from '../../services/Billing';
import { createStoreBilling, type StoreBillingModule } from '../createStoreBilling';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const MONTHLY_PRODUCT = { productId: PRODUCT_IDS.monthly, displayPrice: '2,99 €' };
const YEARLY_PRODUCT = { productId: PRODUCT_IDS.yearly, displayPrice: '19,99 €' };
const MONTHLY_SUBSCRIPTION = {
  productId: PRODUCT_IDS.monthly,
  purchaseTime: Date.parse('2027-01-20T10:00:00Z'),
};
const NETWORK_ERROR = new Error('network error');

function setUpBilling() {
  jest.setSystemTime(Date.parse('2027-03-10T08:00:00Z'));
  const emitter = new EventEmitter();
  const store: jest.Mocked<StoreBillingModule> = {
    fetchProducts: jest.fn().mockResolvedValue([MONTHLY_PRODUCT, YEARLY_PRODUCT]),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    listActiveSubscriptions: jest.fn().mockResolvedValue([]),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn((eventName, listener) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    }),
  };
  jest.mocked(requireNativeModule).mockReturnValue(store);
  return { store, emitter, billing: createStoreBilling(createFakeClock('Europe/Berlin')) };
}

describe('getPlans', () => {
  it('returns the store-formatted prices, yearly first', async () => {
    const { billing } = setUpBilling();

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', displayPrice: '19,99 €' },
      { id: 'monthly', displayPrice: '2,99 €' },
    ]);
  });

  it('omits a plan that the store does not return', async () => {
    const { store, billing } = setUpBilling();
    store.fetchProducts.mockResolvedValue([MONTHLY_PRODUCT]);

    expect(await billing.getPlans()).toEqual([{ id: 'monthly', displayPrice: '2,99 €' }]);
  });

  it('rejects with StoreUnavailable when the store returns no products', async () => {
    const { store, billing } = setUpBilling();
    store.fetchProducts.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow(StoreUnavailable);
  });

  it('rejects with StoreUnavailable when the request fails', async () => {
    const { store, billing } = setUpBilling();
    store.fetchProducts.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.getPlans()).rejects.toThrow(StoreUnavailable);
  });
});

describe('purchase', () => {
  it('requests the productId of the plan', async () => {
    const { store, billing } = setUpBilling();

    await billing.purchase('monthly');

    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_IDS.monthly);
  });

  it('grants one billing period, even when the store is unreachable afterwards', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockRejectedValue(NETWORK_ERROR);

    expect(await billing.purchase('yearly')).toEqual({
      status: 'purchased',
      isPremium: true,
      productId: PRODUCT_IDS.yearly,
      expiresAt: '2028-03-10T08:00:00.000Z',
    });
  });

  it.each(['cancelled', 'pending'] as const)('grants nothing when it is %s', async (status) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(status);

    expect(await billing.purchase('yearly')).toEqual({ status });
  });

  it('rejects with StoreUnavailable when the request fails', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.purchase('yearly')).rejects.toThrow(StoreUnavailable);
  });
});

describe('currentEntitlement', () => {
  it('is free when a reachable store lists no subscription', async () => {
    const { billing } = setUpBilling();

    expect(await billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('ignores a subscription with an unknown productId', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([
      { ...MONTHLY_SUBSCRIPTION, productId: 'com.rootkin.app.other' },
    ]);

    expect(await billing.currentEntitlement()).toEqual(FREE_ENTITLEMENT);
  });

  it('rejects with StoreUnavailable when the list is empty offline', async () => {
    const { store, billing } = setUpBilling();
    store.fetchProducts.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.currentEntitlement()).rejects.toThrow(StoreUnavailable);
  });

  it('is premium when the list has a subscription offline', async () => {
    const { store, billing } = setUpBilling();
    store.fetchProducts.mockRejectedValue(NETWORK_ERROR);
    store.listActiveSubscriptions.mockResolvedValue([MONTHLY_SUBSCRIPTION]);

    expect(await billing.currentEntitlement()).toMatchObject({ isPremium: true });
  });

  it('rejects with StoreUnavailable when the request fails', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.currentEntitlement()).rejects.toThrow(StoreUnavailable);
  });

  it('waits for a purchase that is in progress', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      store.listActiveSubscriptions.mockResolvedValue([MONTHLY_SUBSCRIPTION]);
      return 'purchased';
    });

    void billing.purchase('monthly');
    const entitlement = billing.currentEntitlement();
    await jest.advanceTimersByTimeAsync(1000);

    expect(await entitlement).toMatchObject({ isPremium: true });
  });
});

describe('currentEntitlement from the App Store', () => {
  it('expires at expirationTime', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([
      { ...MONTHLY_SUBSCRIPTION, expirationTime: Date.parse('2027-03-27T10:00:00Z') },
    ]);

    expect(await billing.currentEntitlement()).toEqual({
      isPremium: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt: '2027-03-27T10:00:00.000Z',
    });
  });

  it('expires at the end of a grace period', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([
      {
        ...MONTHLY_SUBSCRIPTION,
        expirationTime: Date.parse('2027-03-01T10:00:00Z'),
        gracePeriodExpirationTime: Date.parse('2027-03-17T10:00:00Z'),
      },
    ]);

    expect((await billing.currentEntitlement()).expiresAt).toBe('2027-03-17T10:00:00.000Z');
  });

  it('expires no earlier than the current time', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([
      { ...MONTHLY_SUBSCRIPTION, expirationTime: Date.parse('2027-03-01T10:00:00Z') },
    ]);

    expect((await billing.currentEntitlement()).expiresAt).toBe('2027-03-10T08:00:00.000Z');
  });
});

describe('currentEntitlement from Google Play', () => {
  it('expires at the next renewal estimated from purchaseTime', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([MONTHLY_SUBSCRIPTION]);

    expect((await billing.currentEntitlement()).expiresAt).toBe('2027-03-20T10:00:00.000Z');
  });

  it('reports the yearly plan when the account has both', async () => {
    const { store, billing } = setUpBilling();
    store.listActiveSubscriptions.mockResolvedValue([
      MONTHLY_SUBSCRIPTION,
      { ...MONTHLY_SUBSCRIPTION, productId: PRODUCT_IDS.yearly },
    ]);

    expect((await billing.currentEntitlement()).productId).toBe(PRODUCT_IDS.yearly);
  });
});

describe('restore', () => {
  it('returns a subscription that appears after syncPurchases', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockImplementation(() => {
      store.listActiveSubscriptions.mockResolvedValue([MONTHLY_SUBSCRIPTION]);
      return Promise.resolve();
    });

    expect(await billing.restore()).toMatchObject({ isPremium: true });
  });

  it('rejects with StoreUnavailable when syncPurchases fails', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.restore()).rejects.toThrow(StoreUnavailable);
  });
});

describe('subscribeToEntitlementChanges', () => {
  it('calls the listener when purchases change outside the app', () => {
    const { emitter, billing } = setUpBilling();
    const listener = jest.fn();
    billing.subscribeToEntitlementChanges(listener);

    emitter.emit('onPurchasesChanged');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call the listener after it unsubscribes', () => {
    const { emitter, billing } = setUpBilling();
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlementChanges(listener);

    unsubscribe();
    emitter.emit('onPurchasesChanged');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('openSubscriptionManagement', () => {
  it('rejects with StoreUnavailable when the store page cannot open', async () => {
    const { store, billing } = setUpBilling();
    store.openSubscriptionManagement.mockRejectedValue(NETWORK_ERROR);

    await expect(billing.openSubscriptionManagement()).rejects.toThrow(StoreUnavailable);
  });
});
