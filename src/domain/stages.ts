import type { CalendarDate } from './calendarDate';
import { getLocalDate, type TimeZone } from './localTime';
import { isFinished, type Propagation, type Stage } from './propagation';
import type { StageEvent } from './propagationEvents';

/** The field that holds the date on which each stage was reached. */
export const STAGE_DATE_FIELDS = {
  cutting: 'startDate',
  rooting: 'rootDate',
  potting: 'pottedDate',
  established: 'establishedDate',
} as const;

const NEXT_STAGES = {
  cutting: 'rooting',
  rooting: 'potting',
  potting: 'established',
  established: null,
} as const;

/** Returns null when the propagation cannot advance. */
export function getNextStage(propagation: Propagation): (typeof NEXT_STAGES)[Stage] {
  return isFinished(propagation) ? null : NEXT_STAGES[propagation.stage];
}

export function enterStage(
  propagation: Propagation,
  stage: Stage,
  date: CalendarDate,
): Propagation {
  return {
    ...propagation,
    stage,
    [STAGE_DATE_FIELDS[stage]]: date,
    outcome: stage === 'established' ? 'succeeded' : 'active',
  };
}

/**
 * Returns the latest step if it was recorded today, whatever date the user entered for it. A failed
 * or transferred propagation has no step to undo.
 */
export function findUndoableStageEvent(
  { stage, failedDate, transferredDate }: Propagation,
  stageEvents: readonly StageEvent[],
  today: CalendarDate,
  timeZone: TimeZone,
): StageEvent | null {
  const latestEvent = stageEvents.find((event) => event.toStage === stage);
  if (!latestEvent || failedDate !== null || transferredDate !== null) {
    return null;
  }
  return getLocalDate(Date.parse(latestEvent.at), timeZone) === today ? latestEvent : null;
}

export function revertStageEvent(
  propagation: Propagation,
  { fromStage, toStage }: StageEvent,
): Propagation {
  return {
    ...propagation,
    stage: fromStage,
    [STAGE_DATE_FIELDS[toStage]]: null,
    outcome: 'active',
  };
}
