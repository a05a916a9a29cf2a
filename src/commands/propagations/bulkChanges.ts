import {
  listPropagationsByIds,
  updatePropagationColumns,
} from '../../database/bulkPropagationStatements';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { CalendarDate } from '../../domain/calendarDate';
import { listLifecycleDates } from '../../domain/dateOrder';
import { isFinished, type Propagation } from '../../domain/propagation';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { getCurrentTimestamp } from '../currentTime';
import { calendarDateSchema, parseInput } from '../inputSchemas';
import { applyStageAdvance } from './advanceStage';
import type { BulkResult, SkipReason } from './bulkResult';
import { assertNotInFuture } from './dateAssertions';
import { locationSchema, resolveLocation } from './location';
import { applyFailure, type Failure } from './markFailed';
import { deriveStoredFields } from './savePropagation';

interface BulkInput {
  propagationIds: readonly string[];
}

function findSkipReason(propagation: Propagation, stepDate: CalendarDate): SkipReason | null {
  if (isFinished(propagation)) {
    return 'finished';
  }
  const hasLaterDate = listLifecycleDates(propagation).some(({ date }) => date > stepDate);
  return hasLaterDate ? 'dateConflict' : null;
}

/** Calls `applyStep` for each propagation whose lifecycle can take another step on `date`. */
async function commitLifecycleSteps(
  context: AppContext,
  propagationIds: readonly string[],
  date: CalendarDate,
  applyStep: (transaction: SqlExecutor, propagation: Propagation) => Promise<void>,
): Promise<BulkResult> {
  assertNotInFuture(context, 'date', parseInput(calendarDateSchema, date));
  return commitWrite(context, async (transaction) => {
    const propagations = await listPropagationsByIds(transaction, propagationIds);
    const skipReasons: SkipReason[] = [];
    for (const propagation of propagations) {
      const skipReason = findSkipReason(propagation, date);
      if (skipReason === null) {
        await applyStep(transaction, propagation);
      } else {
        skipReasons.push(skipReason);
      }
    }
    return { appliedCount: propagations.length - skipReasons.length, skipReasons };
  });
}

/** Moves each propagation one step on from its own stage. */
export function advanceStages(
  context: AppContext,
  { propagationIds, date }: BulkInput & { date: CalendarDate },
): Promise<BulkResult> {
  return commitLifecycleSteps(context, propagationIds, date, (transaction, propagation) =>
    applyStageAdvance(context, transaction, propagation, date),
  );
}

export function markPropagationsFailed(
  context: AppContext,
  { propagationIds, ...failure }: BulkInput & Failure,
): Promise<BulkResult> {
  return commitLifecycleSteps(
    context,
    propagationIds,
    failure.failedDate,
    (transaction, propagation) => applyFailure(context, transaction, propagation, failure),
  );
}

/** Returns the location as stored. A blank `location` is stored as null. */
export async function setLocations(
  context: AppContext,
  input: BulkInput & { location: string },
): Promise<string | null> {
  const locationText = parseInput(locationSchema, input.location);
  const updatedAt = getCurrentTimestamp(context.clock);
  return commitWrite(context, async (transaction) => {
    const propagations = await listPropagationsByIds(transaction, input.propagationIds);
    const location = await resolveLocation(transaction, locationText, propagations);
    await updatePropagationColumns(
      transaction,
      ['location', 'searchText', 'updatedAt'],
      propagations.map((propagation) =>
        deriveStoredFields({ ...propagation, location, updatedAt }),
      ),
    );
    return location;
  });
}
