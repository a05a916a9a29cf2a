import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateSuccessPercent, countOutcomes, type Totals } from '../../../domain/statistics';
import { formatSuccessRate } from '../formatSuccessRate';
import { BarRow, type BarRowProps } from './BarRow';

interface SuccessRateRowProps extends Pick<
  BarRowProps,
  'name' | 'scientificName' | 'color' | 'onPress'
> {
  totals: Totals;
  showsRootedCount: boolean;
}

export function SuccessRateRow({
  totals,
  showsRootedCount,
  ...rowProps
}: SuccessRateRowProps): ReactNode {
  const { t } = useTranslation();
  const percent = calculateSuccessPercent(totals);
  const outcomeCount = countOutcomes(totals);
  const established =
    outcomeCount === 0
      ? t('stats.noneFinished')
      : t('stats.establishedFraction', { part: totals.succeededCount, total: outcomeCount });
  const rooted = t('stats.rootedFraction', {
    part: totals.rootedCount,
    total: totals.propagationCount,
  });
  return (
    <BarRow
      {...rowProps}
      value={formatSuccessRate(percent)}
      spokenValue={percent === null ? t('stats.tooFewForRate') : undefined}
      details={showsRootedCount ? [established, rooted] : [established]}
      fillPercent={percent ?? 0}
    />
  );
}
