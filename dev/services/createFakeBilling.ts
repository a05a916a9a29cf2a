import { MILLISECONDS_PER_DAY } from '../../src/domain/calendarDate';
import { FREE_ENTITLEMENT, type StoreEntitlement } from '../../src/domain/entitlement';
import {
  type Billing,
  type PlanId,
  PRODUCT_IDS,
  StoreUnavailable,
} from '../../src/services/Billing';
import type { Clock } from '../../src/services/Clock';

export const BILLING_MODES = ['normal', 'slow', 'unreachable', 'refusing', 'pending'] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

const SLOW_DELAY_MILLISECONDS = 3000;
const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export interface FakeBilling extends Billing {
  mode: BillingMode;
  /** What the store would answer. Assigning it does not notify the app. */
  entitlement: StoreEntitlement;
  managementOpenCount: number;
  /** A change made outside the app, such as an approved purchase or a refund (null). */
  setSubscription: (planId: PlanId | null) => void;
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const listeners = new Set<() => void>();

  function buildEntitlement(planId: PlanId): StoreEntitlement {
    const expirationTime = clock.getCurrentTime() + PLAN_DAYS[planId] * MILLISECONDS_PER_DAY;
    return {
      isPremium: true,
      productId: PRODUCT_IDS[planId],
      expiresAt: new Date(expirationTime).toISOString(),
    };
  }

  async function contactStore(): Promise<void> {
    if (billing.mode === 'unreachable') {
      throw new StoreUnavailable('the fake store is in mode "unreachable"');
    }
    if (billing.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MILLISECONDS));
    }
  }

  async function fetchEntitlement(): Promise<StoreEntitlement> {
    // A slow response describes the subscription at the time of the request.
    const { entitlement } = billing;
    await contactStore();
    return entitlement;
  }

  const billing: FakeBilling = {
    mode: 'normal',
    entitlement: FREE_ENTITLEMENT,
    managementOpenCount: 0,
    setSubscription(planId) {
      billing.entitlement = planId ? buildEntitlement(planId) : FREE_ENTITLEMENT;
      listeners.forEach((listener) => listener());
    },
    async getPlans() {
      await contactStore();
      return [
        { id: 'yearly', displayPrice: '$19.99' },
        { id: 'monthly', displayPrice: '$2.99' },
      ];
    },
    async purchase(planId) {
      await contactStore();
      if (billing.mode === 'refusing') {
        return { status: 'cancelled' };
      }
      if (billing.mode === 'pending') {
        return { status: 'pending' };
      }
      billing.entitlement = buildEntitlement(planId);
      return { status: 'purchased', ...billing.entitlement };
    },
    restore: fetchEntitlement,
    currentEntitlement: fetchEntitlement,
    subscribeToEntitlementChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionManagement() {
      billing.managementOpenCount += 1;
      return Promise.resolve();
    },
  };
  return billing;
}
