import { readEntitlement, writeEntitlement } from '../../database/entitlementRepository';
import { countPropagations } from '../../database/propagationRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import {
  countRemainingSlots,
  grantsPremium,
  type StoreEntitlement,
} from '../../domain/entitlement';
import { t } from '../../i18n/i18n';
import { StoreUnavailable } from '../../services/Billing';
import type { Clock } from '../../services/Clock';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { getCurrentTimestamp } from '../currentTime';
import { UserFacingError } from '../UserFacingError';

/**
 * The only refresh whose response may still be cached. A later refresh, a purchase or a restore
 * supersedes it, so a slow response never overwrites a newer one.
 */
const activeRefreshRequests = new WeakMap<AppContext, Promise<StoreEntitlement>>();

export async function readIsPremium(executor: SqlExecutor, clock: Clock): Promise<boolean> {
  return grantsPremium(await readEntitlement(executor), clock.getCurrentTime());
}

export async function readRemainingSlots(executor: SqlExecutor, clock: Clock): Promise<number> {
  return countRemainingSlots(
    await countPropagations(executor),
    await readIsPremium(executor, clock),
  );
}

export async function assertPremium({ database, clock }: AppContext): Promise<void> {
  if (!(await readIsPremium(database, clock))) {
    throw new UserFacingError('the entitlement does not grant premium', t('errors.premiumOnly'));
  }
}

export function cacheEntitlement(
  context: AppContext,
  entitlement: StoreEntitlement,
): Promise<void> {
  activeRefreshRequests.delete(context);
  const checkedAt = getCurrentTimestamp(context.clock);
  return commitWrite(context, (transaction) =>
    writeEntitlement(transaction, { ...entitlement, checkedAt }),
  );
}

/** Keeps the cached entitlement when the store is unreachable. Never rejects. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  try {
    const request = context.billing.currentEntitlement();
    activeRefreshRequests.set(context, request);
    const entitlement = await request;
    if (activeRefreshRequests.get(context) === request) {
      await cacheEntitlement(context, entitlement);
    }
  } catch (error) {
    if (!(error instanceof StoreUnavailable)) {
      context.crashReporter.recordError(error);
    }
  }
}
