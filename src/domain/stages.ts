import type { CalendarDate } from './calendarDate';
import { isFinished, type Propagation, type Stage, STAGES } from './propagation';

/** The field that holds the date on which each stage was reached. */
export const STAGE_DATE_FIELDS = {
  cutting: 'startDate',
  rooting: 'rootDate',
  potting: 'pottedDate',
  established: 'establishedDate',
} as const;

/** Returns null when the propagation cannot advance. */
export function getNextStage(propagation: Propagation): Stage | null {
  if (isFinished(propagation)) {
    return null;
  }
  return STAGES[STAGES.indexOf(propagation.stage) + 1] ?? null;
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
