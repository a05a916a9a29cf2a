import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { MONTHLY_SERIES, type MonthlyCounts } from '../../../domain/statisticsByMonth';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { createThemedStyles } from '../../../shared/theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Touchable } from '../../../shared/ui/Touchable';
import { useSeriesColors } from '../hooks/useSeriesColors';

const BAR_HEIGHT = { min: 2, max: 88 };
const BAR_RADIUS = 5;
/** A bar is as wide as one or two digits. With longer counts, the legend gives the figures. */
const MIN_WINDOW_WIDTH_FOR_TWO_DIGITS = 360;

interface MonthColumnProps {
  counts: MonthlyCounts;
  /** The count that fills the chart's height. */
  maxCount: number;
  isSelected: boolean;
  onPress: () => void;
}

interface BarProps {
  count: number;
  maxCount: number;
  color: string;
}

function Bar({ count, maxCount, color }: BarProps): ReactNode {
  const styles = useStyles();
  const maxDigitCount = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_TWO_DIGITS ? 1 : 2;
  const height = Math.max(BAR_HEIGHT.min, (BAR_HEIGHT.max * count) / maxCount);
  return (
    <View style={styles.bar}>
      {String(maxCount).length <= maxDigitCount && (
        <AppText variant="caption" allowFontScaling={false} isCentered style={styles.count}>
          {count}
        </AppText>
      )}
      <Svg width="100%" height={height}>
        {/* The lower corners lie outside the viewport, so only the top is rounded. */}
        <Rect width="100%" height={height + BAR_RADIUS} rx={BAR_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}

export function MonthColumn({
  counts,
  maxCount,
  isSelected,
  onPress,
}: MonthColumnProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const seriesColors = useSeriesColors();
  const { formatMonth, formatMonthAndYear } = useFormatter();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('stats.months.summary', { ...counts, month: formatMonthAndYear(counts.month) })}
      onPress={() => onPress()}
      style={styles.column}
    >
      <View aria-hidden style={styles.bars}>
        {MONTHLY_SERIES.map((series) => (
          <Bar
            key={series}
            count={counts[series]}
            maxCount={maxCount}
            color={seriesColors[series]}
          />
        ))}
      </View>
      <View style={[styles.label, isSelected && styles.selectedLabel]}>
        <AppText
          variant={isSelected ? 'badge' : 'caption'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={1}
          isCentered
        >
          {formatMonth(counts.month)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, gap: SPACING.xs },
  label: { paddingVertical: SPACING.xs, borderRadius: RADIUS.round },
  selectedLabel: { backgroundColor: colors.primary },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    height: BAR_HEIGHT.max + TEXT_STYLES.caption.lineHeight,
    paddingHorizontal: SPACING.xs,
  },
  bar: { flex: 1 },
  count: { marginHorizontal: -SPACING.xs },
}));
