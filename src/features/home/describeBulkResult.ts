import { type BulkResult, SKIP_REASONS } from '../../commands/propagations/bulkResult';
import { t } from '../../i18n/i18n';

/** Says how many propagations `action` changed, and how many it skipped for each reason. */
export function describeBulkResult(
  action: 'water' | 'advance' | 'fail',
  { appliedCount, skipReasons }: BulkResult,
): string {
  const skipMessages = SKIP_REASONS.flatMap((reason) => {
    const count = skipReasons.filter((skipReason) => skipReason === reason).length;
    return count === 0 ? [] : [t(`home.bulk.skipped.${reason}`, { count })];
  });
  const summary =
    appliedCount === 0
      ? t('home.bulk.nothingChanged')
      : t(`home.bulk.${action}.done`, { count: appliedCount });
  return [summary, ...skipMessages].join(' ');
}
