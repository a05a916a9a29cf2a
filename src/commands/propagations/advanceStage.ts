import type { SqlExecutor } from '../../database/SqlExecutor';
import { insertStageEvents } from '../../database/stageEventRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Propagation, Stage } from '../../domain/propagation';
import { enterStage, getNextStage } from '../../domain/stages';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { UserFacingError } from '../UserFacingError';
import { commitPropagationWrite, savePropagation } from './savePropagation';

interface AdvanceStageInput {
  propagationId: string;
  /** The stage that the user saw. A repeated request finds another stage and does nothing. */
  expectedStage: Stage;
  date: CalendarDate;
}

export async function applyStageAdvance(
  context: AppContext,
  transaction: SqlExecutor,
  propagation: Propagation,
  date: CalendarDate,
): Promise<void> {
  const toStage = getNextStage(propagation);
  if (toStage === null) {
    throw new UserFacingError(
      `propagation ${propagation.id} has no next stage`,
      t('errors.finished'),
    );
  }
  await savePropagation(context, transaction, propagation, enterStage(propagation, toStage, date));
  await insertStageEvents(transaction, [
    {
      id: createId(),
      propagationId: propagation.id,
      fromStage: propagation.stage,
      toStage,
      at: getCurrentTimestamp(context.clock),
    },
  ]);
}

export function advanceStage(
  context: AppContext,
  { propagationId, expectedStage, date }: AdvanceStageInput,
): Promise<void> {
  return commitPropagationWrite(context, propagationId, async (transaction, propagation) => {
    if (propagation.stage === expectedStage) {
      await applyStageAdvance(context, transaction, propagation, date);
    }
  });
}
