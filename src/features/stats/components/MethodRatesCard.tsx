import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type MethodTotals, rankMethods } from '../../../domain/statistics';
import { METHOD_COLORS } from '../../../shared/theme/colors';
import { AppText } from '../../../shared/ui/AppText';
import { SmallSampleNote } from './SmallSampleNote';
import { StatsCard } from './StatsCard';
import { SuccessRateRow } from './SuccessRateRow';

interface MethodRatesCardProps {
  methods: readonly MethodTotals[];
  showsRootedCount: boolean;
}

export function MethodRatesCard({ methods, showsRootedCount }: MethodRatesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StatsCard title={t('stats.methods.title')} description={t('stats.methods.description')}>
      {rankMethods(methods).map((totals) => (
        <SuccessRateRow
          key={totals.method}
          name={t(`propagation.methods.${totals.method}`)}
          color={METHOD_COLORS[totals.method]}
          totals={totals}
          showsRootedCount={showsRootedCount}
        />
      ))}
      <SmallSampleNote groups={methods} />
      <AppText variant="caption" color="secondaryText">
        {t('stats.methods.creditNote')}
      </AppText>
    </StatsCard>
  );
}
