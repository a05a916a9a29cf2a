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
  const rate = formatSuccessRate(percent);
  const outcomes = { part: totals.succeededCount, total: countOutcomes(totals) };
  const details = [outcomes.total === 0 ? t('stats.noneFinished') : t('stats.fraction', outcomes)];
  const spokenParts = [
    percent === null ? t('stats.tooFewForRate') : rate,
    t('stats.establishedFraction', outcomes),
  ];
  const rootedDetails = showsRootedCount
    ? [t('stats.rootedFraction', { part: totals.rootedCount, total: totals.propagationCount })]
    : [];
  return (
    <BarRow
      {...rowProps}
      value={rate}
      detail={[...details, ...rootedDetails].join(' · ')}
      spokenValue={[...spokenParts, ...rootedDetails].join(', ')}
      fillPercent={percent ?? 0}
    />
  );
}
