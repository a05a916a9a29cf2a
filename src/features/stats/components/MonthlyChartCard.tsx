import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendarDate';
import { MONTHLY_SERIES, type MonthlyCounts } from '../../../domain/statisticsByMonth';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { SPACING } from '../../../shared/theme/tokens';
import { IconButton } from '../../../shared/ui/IconButton';
import { MonthColumn } from './MonthColumn';
import { MonthLegend } from './MonthLegend';
import { StatsCard } from './StatsCard';

const VISIBLE_MONTH_COUNT = 6;

/** Shows the earlier or the later six of 12 months, both on one scale. */
export function MonthlyChartCard({ months }: { months: readonly MonthlyCounts[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatter();
  const [showsEarlierMonths, setShowsEarlierMonths] = useState(false);
  const [pressedMonth, setPressedMonth] = useState<CalendarDate | null>(null);
  const visibleMonths = showsEarlierMonths
    ? months.slice(0, VISIBLE_MONTH_COUNT)
    : months.slice(-VISIBLE_MONTH_COUNT);
  const selected =
    visibleMonths.find(({ month }) => month === pressedMonth) ?? visibleMonths.at(-1);
  if (!selected) {
    return null;
  }

  const maxCount = Math.max(
    1,
    ...months.flatMap((counts) => MONTHLY_SERIES.map((series) => counts[series])),
  );
  const pageButtons = (
    <>
      <IconButton
        icon="chevron-left"
        label={t('stats.months.earlier')}
        isDisabled={showsEarlierMonths}
        onPress={() => setShowsEarlierMonths(true)}
      />
      <IconButton
        icon="chevron-right"
        label={t('stats.months.later')}
        isDisabled={!showsEarlierMonths}
        onPress={() => setShowsEarlierMonths(false)}
      />
    </>
  );
  return (
    <StatsCard
      title={t('stats.months.title')}
      description={formatMonthAndYear(selected.month)}
      trailing={pageButtons}
    >
      <View role="radiogroup" aria-label={t('stats.months.title')} style={styles.chart}>
        {visibleMonths.map((counts) => (
          <MonthColumn
            key={counts.month}
            counts={counts}
            maxCount={maxCount}
            isSelected={counts === selected}
            onPress={() => setPressedMonth(counts.month)}
          />
        ))}
      </View>
      <MonthLegend counts={selected} />
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each column at the minimum target size on a 320-point screen.
  chart: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
});
