import type { StoreEntitlement } from '../domain/entitlement';

export type PlanId = 'monthly' | 'yearly';

/** The subscription products, with the same ids in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'com.rootkin.app.premium.monthly',
  yearly: 'com.rootkin.app.premium.yearly',
};

export interface Plan {
  id: PlanId;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  ({ status: 'purchased' } & StoreEntitlement) | { status: 'pending' } | { status: 'cancelled' };

export class StoreUnavailable extends Error {
  override name = 'StoreUnavailable';
}

/** Every request rejects with `StoreUnavailable` when the store cannot be reached. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  restore: () => Promise<StoreEntitlement>;
  currentEntitlement: () => Promise<StoreEntitlement>;
  /** Reports renewals, refunds and approved pending purchases. Returns the unsubscribe function. */
  subscribeToEntitlementChanges: (listener: () => void) => () => void;
  openSubscriptionManagement: () => Promise<void>;
}
