import { type CalendarDate, countDaysBetween } from './calendarDate';
import type { Timestamp } from './localTime';

export const METHODS = ['water', 'soil', 'sphagnum', 'perlite', 'leca', 'air_layering'] as const;
export const STAGES = ['cutting', 'rooting', 'potting', 'established'] as const;
export const OUTCOMES = ['active', 'succeeded', 'failed'] as const;
export const FAILURE_REASONS = ['rot', 'dried_out', 'pests', 'no_growth', 'other'] as const;

export type Method = (typeof METHODS)[number];
export type Stage = (typeof STAGES)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** The record that the user knows as a cutting. */
export interface Propagation {
  id: string;
  jarNumber: number;
  nickname: string;
  species: string;
  speciesKey: number | null;
  /** The current medium. Earlier ones are in its `MethodChange` records. */
  method: Method;
  stage: Stage;
  outcome: Outcome;
  parentPlantId: string | null;
  startDate: CalendarDate;
  rootDate: CalendarDate | null;
  pottedDate: CalendarDate | null;
  establishedDate: CalendarDate | null;
  failedDate: CalendarDate | null;
  failureReason: FailureReason | null;
  /** The date on which it was given away or sold. */
  transferredDate: CalendarDate | null;
  transferNote: string | null;
  /** Set when, and only when, `method` is water. */
  waterIntervalDays: number | null;
  lastWaterChange: CalendarDate | null;
  nextWaterDue: CalendarDate | null;
  location: string | null;
  notes: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** Returns null while the propagation is still in the user's care. */
export function getFinishedDate(propagation: Propagation): CalendarDate | null {
  return propagation.establishedDate ?? propagation.failedDate ?? propagation.transferredDate;
}

export function isFinished(propagation: Propagation): boolean {
  return getFinishedDate(propagation) !== null;
}

/** The start date is day 0, and the age stops on the finished date. */
export function calculateAgeInDays(propagation: Propagation, today: CalendarDate): number {
  const endDate = getFinishedDate(propagation) ?? today;
  return Math.max(0, countDaysBetween(propagation.startDate, endDate));
}

export function calculateDaysToRoot({
  startDate,
  rootDate,
}: Pick<Propagation, 'startDate' | 'rootDate'>): number | null {
  return rootDate === null ? null : Math.max(0, countDaysBetween(startDate, rootDate));
}
