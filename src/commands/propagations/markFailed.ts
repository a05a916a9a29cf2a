import type { SqlExecutor } from '../../database/SqlExecutor';
import type { CalendarDate } from '../../domain/calendarDate';
import type { FailureReason, Propagation } from '../../domain/propagation';
import type { AppContext } from '../AppContext';
import { assertNotFinished, commitPropagationWrite, savePropagation } from './savePropagation';

export interface Failure {
  failedDate: CalendarDate;
  failureReason: FailureReason | null;
}

export async function applyFailure(
  context: AppContext,
  transaction: SqlExecutor,
  propagation: Propagation,
  { failedDate, failureReason }: Failure,
): Promise<void> {
  if (propagation.outcome !== 'failed') {
    assertNotFinished(propagation);
  }
  await savePropagation(context, transaction, propagation, {
    outcome: 'failed',
    failedDate,
    failureReason,
  });
}

/** Records a failure, or replaces the date and the reason of the recorded one. */
export function markFailed(
  context: AppContext,
  input: Failure & { propagationId: string },
): Promise<void> {
  return commitPropagationWrite(context, input.propagationId, (transaction, propagation) =>
    applyFailure(context, transaction, propagation, input),
  );
}

/** Returns a failed propagation to the stage that it had reached. */
export function reopenPropagation(context: AppContext, propagationId: string): Promise<void> {
  return commitPropagationWrite(context, propagationId, async (transaction, propagation) => {
    if (propagation.outcome === 'failed') {
      await savePropagation(context, transaction, propagation, {
        outcome: 'active',
        failedDate: null,
        failureReason: null,
      });
    }
  });
}
