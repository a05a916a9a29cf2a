import { MILLISECONDS_PER_DAY } from './calendarDate';
import type { Timestamp } from './localTime';

export const FREE_PROPAGATION_LIMIT = 5;

const OFFLINE_ALLOWANCE_MILLISECONDS = 3 * MILLISECONDS_PER_DAY;

export interface StoreEntitlement {
  isPremium: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
}

/** The store's most recent answer. */
export interface Entitlement extends StoreEntitlement {
  checkedAt: Timestamp;
}

export const FREE_ENTITLEMENT: StoreEntitlement = {
  isPremium: false,
  productId: null,
  expiresAt: null,
};

/**
 * Every answer from the store replaces the cached entitlement, so the allowance after `expiresAt`
 * takes effect only while the store is unreachable.
 */
export function grantsPremium(entitlement: Entitlement | null, currentTime: number): boolean {
  if (!entitlement?.isPremium) {
    return false;
  }
  const expirationTime = Date.parse(entitlement.expiresAt ?? entitlement.checkedAt);
  return currentTime <= expirationTime + OFFLINE_ALLOWANCE_MILLISECONDS;
}

/** How many more propagations the user may add: `Infinity` with premium. */
export function countRemainingSlots(propagationCount: number, isPremium: boolean): number {
  return isPremium ? Infinity : Math.max(0, FREE_PROPAGATION_LIMIT - propagationCount);
}
