import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureReasonCount } from '../../../database/statisticsQueries';
import { useSeriesColors } from '../hooks/useSeriesColors';
import { BarRow } from './BarRow';
import { StatsCard } from './StatsCard';

interface FailureReasonsCardProps {
  reasons: readonly FailureReasonCount[];
  failedCount: number;
}

/** Renders nothing until a propagation has failed. */
export function FailureReasonsCard({ reasons, failedCount }: FailureReasonsCardProps): ReactNode {
  const { t } = useTranslation();
  const seriesColors = useSeriesColors();
  if (failedCount === 0) {
    return null;
  }
  return (
    <StatsCard title={t('stats.failures.title')} description={t('stats.failures.description')}>
      {reasons.map(({ failureReason, count }) => (
        <BarRow
          key={failureReason ?? 'none'}
          name={t(
            failureReason
              ? `propagation.failureReasons.${failureReason}`
              : 'stats.failures.noReason',
          )}
          value={t('stats.fraction', { part: count, total: failedCount })}
          fillPercent={(100 * count) / failedCount}
          color={seriesColors.failed}
        />
      ))}
    </StatsCard>
  );
}
