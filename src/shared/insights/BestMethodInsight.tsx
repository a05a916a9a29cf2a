import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeciesIdentity } from '../../domain/species';
import { countOutcomes, findBestMethod } from '../../domain/statistics';
import { Insight } from './Insight';
import { useSpeciesMethodTotals } from './useSpeciesMethodTotals';

/** Renders nothing without premium, or when no method has enough outcomes for this species. */
export function BestMethodInsight(identity: SpeciesIdentity): ReactNode {
  const { t } = useTranslation();
  const best = findBestMethod(useSpeciesMethodTotals(identity).data ?? []);
  if (!best) {
    return null;
  }
  return (
    <Insight
      text={t('stats.insights.bestMethod', {
        method: t(`propagation.methods.${best.method}`),
        part: best.succeededCount,
        total: countOutcomes(best),
      })}
    />
  );
}
