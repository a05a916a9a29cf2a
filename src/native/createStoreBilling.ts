import { Mutex } from 'async-mutex';
import { requireNativeModule } from 'expo';
import { FREE_ENTITLEMENT, type StoreEntitlement } from '../domain/entitlement';
import { estimateExpirationTime } from '../domain/subscriptionExpiration';
import {
  type Billing,
  type Plan,
  type PlanId,
  PRODUCT_IDS,
  type PurchaseResult,
  StoreUnavailable,
} from '../services/Billing';
import type { Clock } from '../services/Clock';

/** Times are epoch milliseconds. */
interface SubscriptionTimes {
  purchaseTime: number;
  /** Only the App Store reports these two. */
  expirationTime?: number;
  gracePeriodExpirationTime?: number;
}

/** Implemented in modules/store-billing, which verifies and finishes every purchase it reports. */
export interface StoreBillingModule {
  /** Omits the ids that the store does not know, and returns the rest in any order. */
  fetchProducts: (productIds: string[]) => Promise<{ productId: string; displayPrice: string }[]>;
  purchaseProduct: (productId: string) => Promise<'purchased' | 'pending' | 'cancelled'>;
  listActiveSubscriptions: () => Promise<({ productId: string } & SubscriptionTimes)[]>;
  syncPurchases: () => Promise<void>;
  openSubscriptionManagement: () => Promise<void>;
  addListener: (eventName: 'onPurchasesChanged', listener: () => void) => { remove: () => void };
}

const PLAN_IDS: readonly PlanId[] = ['yearly', 'monthly'];
const PERIOD_MONTHS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

function throwStoreUnavailable(cause: unknown): never {
  throw new StoreUnavailable('the store request failed', { cause });
}

/** A subscription that the store reports is active whatever its dates say. */
function buildEntitlement(
  planId: PlanId,
  { purchaseTime, expirationTime, gracePeriodExpirationTime }: SubscriptionTimes,
  currentTime: number,
): StoreEntitlement {
  const periodEndTime =
    expirationTime ?? estimateExpirationTime(purchaseTime, PERIOD_MONTHS[planId], currentTime);
  const accessEndTime = Math.max(periodEndTime, gracePeriodExpirationTime ?? 0, currentTime);
  return {
    isPremium: true,
    productId: PRODUCT_IDS[planId],
    expiresAt: new Date(accessEndTime).toISOString(),
  };
}

export function createStoreBilling(clock: Clock): Billing {
  const store = requireNativeModule<StoreBillingModule>('StoreBilling');
  // Closing the purchase sheet returns the app to the foreground, which refreshes the entitlement.
  // That refresh waits for the purchase, so that it cannot replace it with an earlier answer.
  const entitlementMutex = new Mutex();

  async function getPlans(): Promise<Plan[]> {
    const productIds = Object.values(PRODUCT_IDS);
    const products = await store.fetchProducts(productIds).catch(throwStoreUnavailable);
    const plans = PLAN_IDS.flatMap((id) => {
      const product = products.find(({ productId }) => productId === PRODUCT_IDS[id]);
      return product ? [{ id, displayPrice: product.displayPrice }] : [];
    });
    if (plans.length === 0) {
      throw new StoreUnavailable(`the store returned none of ${productIds.join(', ')}`);
    }
    return plans;
  }

  async function fetchEntitlement(): Promise<StoreEntitlement> {
    const subscriptions = await store.listActiveSubscriptions().catch(throwStoreUnavailable);
    for (const planId of PLAN_IDS) {
      const subscription = subscriptions.find(({ productId }) => productId === PRODUCT_IDS[planId]);
      if (subscription) {
        return buildEntitlement(planId, subscription, clock.getCurrentTime());
      }
    }
    // Offline, the list comes from a cache that can be empty. getPlans rejects in that case.
    await getPlans();
    return FREE_ENTITLEMENT;
  }

  async function purchasePlan(planId: PlanId): Promise<PurchaseResult> {
    const status = await store.purchaseProduct(PRODUCT_IDS[planId]).catch(throwStoreUnavailable);
    if (status !== 'purchased') {
      return { status };
    }
    // A second request could fail after the user has paid. The next refresh corrects expiresAt.
    const purchaseTime = clock.getCurrentTime();
    return { status, ...buildEntitlement(planId, { purchaseTime }, purchaseTime) };
  }

  async function restorePurchases(): Promise<StoreEntitlement> {
    await store.syncPurchases().catch(throwStoreUnavailable);
    return fetchEntitlement();
  }

  return {
    getPlans,
    purchase: (planId) => entitlementMutex.runExclusive(() => purchasePlan(planId)),
    restore: () => entitlementMutex.runExclusive(restorePurchases),
    currentEntitlement: () => entitlementMutex.runExclusive(fetchEntitlement),
    subscribeToEntitlementChanges(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    openSubscriptionManagement: () =>
      store.openSubscriptionManagement().catch(throwStoreUnavailable),
  };
}
