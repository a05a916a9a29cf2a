import { countPlantCuttings, findPromotedPlant } from '../../database/plantRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { deleteStageEventRow, listStageEvents } from '../../database/stageEventRepository';
import type { Propagation, Stage } from '../../domain/propagation';
import type { StageEvent } from '../../domain/propagationEvents';
import { findUndoableStageEvent, revertStageEvent } from '../../domain/stages';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { getCurrentDate } from '../currentTime';
import { deletePhotoFiles } from '../photoFiles';
import { applyPlantDeletion } from '../plants/deletePlant';
import { UserFacingError } from '../UserFacingError';
import { commitPropagationWrite, savePropagation } from './savePropagation';

interface UndoStageInput {
  propagationId: string;
  /** The stage to leave. A repeated request finds another stage and does nothing. */
  expectedStage: Stage;
  /** Required when the propagation has been promoted, because its plant is deleted too. */
  isPlantRemovalConfirmed?: boolean;
}

async function loadUndoableEvent(
  { clock }: AppContext,
  transaction: SqlExecutor,
  propagation: Propagation,
): Promise<StageEvent> {
  const stageEvents = await listStageEvents(transaction, propagation.id);
  const event = findUndoableStageEvent(propagation, stageEvents, getCurrentDate(clock), clock);
  if (!event) {
    throw new UserFacingError(
      `propagation ${propagation.id} has no stage event to undo`,
      t('errors.stageUndoExpired'),
    );
  }
  return event;
}

/** Returns the photo URIs to delete after the commit. */
async function deletePromotedPlant(
  transaction: SqlExecutor,
  { propagationId, isPlantRemovalConfirmed = false }: UndoStageInput,
): Promise<string[]> {
  const plant = await findPromotedPlant(transaction, propagationId);
  if (!plant) {
    return [];
  }
  const count = await countPlantCuttings(transaction, plant.id);
  if (count > 0) {
    throw new UserFacingError(
      `plant ${plant.id} is the parent of ${count} propagations`,
      t('errors.plantHasCuttings', { name: plant.name, count }),
    );
  }
  if (!isPlantRemovalConfirmed) {
    throw new UserFacingError(
      `isPlantRemovalConfirmed is false for plant ${plant.id}`,
      t('errors.plantRemovalUnconfirmed'),
    );
  }
  return applyPlantDeletion(transaction, plant.id);
}

export async function undoStage(context: AppContext, input: UndoStageInput): Promise<void> {
  const photoUris = await commitPropagationWrite(
    context,
    input.propagationId,
    async (transaction, propagation) => {
      if (propagation.stage !== input.expectedStage) {
        return [];
      }
      const event = await loadUndoableEvent(context, transaction, propagation);
      await savePropagation(
        context,
        transaction,
        propagation,
        revertStageEvent(propagation, event),
      );
      await deleteStageEventRow(transaction, event.id);
      return deletePromotedPlant(transaction, input);
    },
  );
  await deletePhotoFiles(context, photoUris);
}
