import {
  findPropagation,
  type SearchablePropagation,
  updatePropagation,
} from '../../database/propagationRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { isFinished, type Propagation } from '../../domain/propagation';
import { calculateNextWaterDue } from '../../domain/waterSchedule';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { getCurrentTimestamp } from '../currentTime';
import { UserFacingError } from '../UserFacingError';
import { assertValidLifecycleDates } from './dateAssertions';
import { buildPropagationSearchText } from './searchText';

export async function loadPropagation(executor: SqlExecutor, id: string): Promise<Propagation> {
  const propagation = await findPropagation(executor, id);
  if (!propagation) {
    throw new UserFacingError(`propagation ${id} does not exist`, t('errors.cuttingDeleted'));
  }
  return propagation;
}

export function assertNotFinished(propagation: Propagation): void {
  if (isFinished(propagation)) {
    throw new UserFacingError(`propagation ${propagation.id} is finished`, t('errors.finished'));
  }
}

/** Sets the fields that follow from the others. Every insert and update passes through here. */
export function deriveStoredFields(propagation: Propagation): SearchablePropagation {
  return {
    ...propagation,
    nextWaterDue: calculateNextWaterDue(propagation),
    searchText: buildPropagationSearchText(propagation),
  };
}

/** Validates the dates of `stored` with `changes` applied, and writes the result. */
export async function savePropagation(
  context: AppContext,
  transaction: SqlExecutor,
  stored: Propagation,
  changes: Partial<Propagation>,
): Promise<void> {
  const updated = { ...stored, ...changes, updatedAt: getCurrentTimestamp(context.clock) };
  assertValidLifecycleDates(context, updated, stored);
  await updatePropagation(transaction, deriveStoredFields(updated));
}

/** `commitWrite` for a change to one propagation, which is read inside the transaction. */
export function commitPropagationWrite<Result>(
  context: AppContext,
  propagationId: string,
  work: (transaction: SqlExecutor, propagation: Propagation) => Promise<Result>,
): Promise<Result> {
  return commitWrite(context, async (transaction) =>
    work(transaction, await loadPropagation(transaction, propagationId)),
  );
}
