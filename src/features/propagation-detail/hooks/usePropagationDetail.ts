import type { UseQueryResult } from '@tanstack/react-query';
import type { AppContext } from '../../../commands/AppContext';
import { getCurrentDate } from '../../../commands/currentTime';
import { findPlant, findPlantSummary, findPromotedPlant } from '../../../database/plantRepository';
import { findPropagationHistory } from '../../../database/timelineQueries';
import type { Plant, PlantSummary } from '../../../domain/plant';
import type { StageEvent } from '../../../domain/propagationEvents';
import { findUndoableStageEvent } from '../../../domain/stages';
import {
  buildTimeline,
  type PropagationHistory,
  type TimelineEntry,
} from '../../../domain/timeline';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

export interface PropagationDetail extends PropagationHistory {
  timeline: TimelineEntry[];
  /** The step that was recorded today. Queries read again at midnight, which clears it. */
  undoableEvent: StageEvent | null;
  parentPlant: Plant | null;
  promotedPlant: PlantSummary | null;
}

async function readPropagationDetail(
  { database, clock }: AppContext,
  propagationId: string,
): Promise<PropagationDetail | null> {
  const history = await findPropagationHistory(database, propagationId);
  if (!history) {
    return null;
  }
  const { propagation, stageEvents } = history;
  const { parentPlantId } = propagation;
  const promotedPlant = await findPromotedPlant(database, propagationId);
  return {
    ...history,
    timeline: buildTimeline(history),
    undoableEvent: findUndoableStageEvent(propagation, stageEvents, getCurrentDate(clock), clock),
    parentPlant: parentPlantId === null ? null : await findPlant(database, parentPlantId),
    promotedPlant: promotedPlant && (await findPlantSummary(database, promotedPlant.id)),
  };
}

/** The data is null when the propagation has been deleted. */
export function usePropagationDetail(
  propagationId: string,
  options: { enabled: boolean },
): UseQueryResult<PropagationDetail | null> {
  return useDatabaseQuery(
    ['propagationDetail', propagationId],
    (context) => readPropagationDetail(context, propagationId),
    options,
  );
}
