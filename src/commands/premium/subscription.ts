import { t } from '../../i18n/i18n';
import {
  type Plan,
  type PlanId,
  type PurchaseResult,
  StoreUnavailable,
} from '../../services/Billing';
import type { AppContext } from '../AppContext';
import { UserFacingError } from '../UserFacingError';
import { cacheEntitlement } from './entitlement';

const PLAN_ORDER: readonly PlanId[] = ['yearly', 'monthly'];

function rethrowStoreError(error: unknown): never {
  if (error instanceof StoreUnavailable) {
    throw new UserFacingError(error.message, t('paywall.storeUnavailable'));
  }
  throw error;
}

/** Returns the plans in display order, or none when the store is unreachable. */
export async function fetchPlans({ billing }: AppContext): Promise<Plan[]> {
  try {
    const plans = await billing.getPlans();
    return PLAN_ORDER.flatMap((planId) => plans.filter((plan) => plan.id === planId));
  } catch (error) {
    if (error instanceof StoreUnavailable) {
      return [];
    }
    throw error;
  }
}

/** A pending purchase completes later, through `refreshEntitlement`. */
export async function purchasePlan(
  context: AppContext,
  planId: PlanId,
): Promise<PurchaseResult['status']> {
  const result = await context.billing.purchase(planId).catch(rethrowStoreError);
  if (result.status === 'purchased') {
    await cacheEntitlement(context, result);
  }
  return result.status;
}

export async function restoreSubscription(
  context: AppContext,
): Promise<'restored' | 'nothingToRestore'> {
  const entitlement = await context.billing.restore().catch(rethrowStoreError);
  await cacheEntitlement(context, entitlement);
  return entitlement.isPremium ? 'restored' : 'nothingToRestore';
}

export function openSubscriptionManagement({ billing }: AppContext): Promise<void> {
  return billing.openSubscriptionManagement().catch(rethrowStoreError);
}
