import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MONTHLY_SERIES, type MonthlyCounts } from '../../../domain/statisticsByMonth';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { useSeriesColors } from '../hooks/useSeriesColors';

/** Names the series in the order of their bars, with one month's counts. */
export function MonthLegend({ counts }: { counts: MonthlyCounts }): ReactNode {
  const { t } = useTranslation();
  const seriesColors = useSeriesColors();
  return (
    <View style={styles.legend}>
      {MONTHLY_SERIES.map((series) => (
        <View key={series} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: seriesColors[series] }]} />
          <AppText variant="caption">
            {t(`stats.months.series.${series}`, { count: counts[series] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.round },
});
