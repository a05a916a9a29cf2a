import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Propagation } from '../../domain/propagation';
import { listRootingTimes, MIN_SAMPLE_SIZE } from '../../domain/statistics';
import { Insight } from './Insight';
import { useSpeciesMethodTotals } from './useSpeciesMethodTotals';

/** Renders nothing without premium, or with too few rooted records of this species and method. */
export function RootingTimeInsight({ propagation }: { propagation: Propagation }): ReactNode {
  const { t } = useTranslation();
  const methods = useSpeciesMethodTotals(propagation).data ?? [];
  const rootingTime = listRootingTimes(methods).find(({ method }) => method === propagation.method);
  if (!rootingTime || rootingTime.rootedCount < MIN_SAMPLE_SIZE) {
    return null;
  }
  return (
    <Insight
      text={t('stats.insights.rootingTime', {
        inMethod: t(`stats.insights.inMethod.${propagation.method}`),
        duration: t('common.dayCount', { count: rootingTime.averageDays }),
        sampleSize: t('common.cuttingCount', { count: rootingTime.rootedCount }),
      })}
    />
  );
}
