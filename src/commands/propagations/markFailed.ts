import type { SqlExecutor } from '../../database/SqlExecutor';
import type { CalendarDate } from '../../domain/calendarDate';
import { type FailureReason, isFinished, type Propagation } from '../../domain/propagation';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { UserFacingError } from '../UserFacingError';
import { commitPropagationWrite, savePropagation } from './savePropagation';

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
  if (isFinished(propagation)) {
    throw new UserFacingError(`propagation ${propagation.id} is finished`, t('errors.finished'));
  }
  await savePropagation(context, transaction, propagation, {
    outcome: 'failed',
    failedDate,
    failureReason,
  });
}

export function markFailed(
  context: AppContext,
  input: Failure & { propagationId: string },
): Promise<void> {
  return commitPropagationWrite(context, input.propagationId, (transaction, propagation) =>
    applyFailure(context, transaction, propagation, input),
  );
}
