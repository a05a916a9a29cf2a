export const SKIP_REASONS = [
  'noWaterSchedule',
  'alreadyChanged',
  'finished',
  'dateConflict',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

export interface BulkResult {
  appliedCount: number;
  /** One entry for each propagation that was left unchanged. */
  skipReasons: SkipReason[];
}
