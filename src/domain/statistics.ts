import { type Method, METHODS } from './propagation';

/** A success rate or an insight needs at least this many propagations behind it. */
export const MIN_SAMPLE_SIZE = 3;

/** Sums over a group of propagations. */
export interface Totals {
  propagationCount: number;
  succeededCount: number;
  failedCount: number;
  /** Given away or sold before succeeding or failing. */
  transferredCount: number;
  rootedCount: number;
  daysToRootSum: number;
}

export interface MethodTotals extends Totals {
  method: Method;
}

export function sumTotals(groups: readonly Totals[]): Totals {
  function sumField(field: keyof Totals): number {
    return groups.reduce((sum, group) => sum + group[field], 0);
  }
  return {
    propagationCount: sumField('propagationCount'),
    succeededCount: sumField('succeededCount'),
    failedCount: sumField('failedCount'),
    transferredCount: sumField('transferredCount'),
    rootedCount: sumField('rootedCount'),
    daysToRootSum: sumField('daysToRootSum'),
  };
}

/** The denominator of a success rate. */
export function countOutcomes({ succeededCount, failedCount }: Totals): number {
  return succeededCount + failedCount;
}

export function countGrowing(totals: Totals): number {
  return totals.propagationCount - countOutcomes(totals) - totals.transferredCount;
}

/** Rounds half up. Returns null below `MIN_SAMPLE_SIZE` outcomes. */
export function calculateSuccessPercent(totals: Totals): number | null {
  const outcomeCount = countOutcomes(totals);
  if (outcomeCount < MIN_SAMPLE_SIZE) {
    return null;
  }
  // Multiplying first keeps a half exact: (23 / 40) * 100 is 57.49999999999999.
  return Math.round((100 * totals.succeededCount) / outcomeCount);
}

/** Highest success rate first, then the larger sample. Methods without a rate come last. */
export function rankMethods(methods: readonly MethodTotals[]): MethodTotals[] {
  return [...methods].sort(
    (first, second) =>
      (calculateSuccessPercent(second) ?? -1) - (calculateSuccessPercent(first) ?? -1) ||
      countOutcomes(second) - countOutcomes(first) ||
      METHODS.indexOf(first.method) - METHODS.indexOf(second.method),
  );
}

/** Returns null unless a method has a success rate and at least one success. */
export function findBestMethod(methods: readonly MethodTotals[]): MethodTotals | null {
  const candidates = methods.filter(
    (totals) => totals.succeededCount > 0 && countOutcomes(totals) >= MIN_SAMPLE_SIZE,
  );
  return rankMethods(candidates)[0] ?? null;
}

export interface RootingTime {
  method: Method;
  averageDays: number;
  rootedCount: number;
}

/** The methods in which something has rooted, fastest first. */
export function listRootingTimes(methods: readonly MethodTotals[]): RootingTime[] {
  return methods
    .filter(({ rootedCount }) => rootedCount > 0)
    .map(({ method, rootedCount, daysToRootSum }) => ({
      method,
      rootedCount,
      averageDays: Math.round(daysToRootSum / rootedCount),
    }))
    .sort((first, second) => first.averageDays - second.averageDays);
}
