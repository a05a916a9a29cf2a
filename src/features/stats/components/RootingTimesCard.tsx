import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRootingTimes, type MethodTotals } from '../../../domain/statistics';
import { METHOD_COLORS } from '../../../shared/theme/colors';
import { BarRow } from './BarRow';
import { StatsCard } from './StatsCard';

/** Renders nothing until a propagation has rooted. */
export function RootingTimesCard({ methods }: { methods: readonly MethodTotals[] }): ReactNode {
  const { t } = useTranslation();
  const rootingTimes = listRootingTimes(methods);
  if (rootingTimes.length === 0) {
    return null;
  }
  const maxDays = Math.max(1, ...rootingTimes.map(({ averageDays }) => averageDays));
  return (
    <StatsCard
      title={t('stats.rootingTimes.title')}
      description={t('stats.rootingTimes.description')}
    >
      {rootingTimes.map(({ method, averageDays, rootedCount }) => (
        <BarRow
          key={method}
          name={t(`propagation.methods.${method}`)}
          details={[t('common.cuttingCount', { count: rootedCount })]}
          value={t('common.dayCount', { count: averageDays })}
          fillPercent={(100 * averageDays) / maxDays}
          color={METHOD_COLORS[method]}
        />
      ))}
    </StatsCard>
  );
}
