import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import {
  calculateSuccessPercent,
  countGrowing,
  countOutcomes,
  MIN_SAMPLE_SIZE,
  type Totals,
} from '../../../domain/statistics';
import { useTheme } from '../../../shared/theme/theme';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { formatSuccessRate } from '../formatSuccessRate';

const MIN_TEXT_WIDTH = 130;

interface OverallRateCardProps {
  totals: Totals;
  showsRootedCount: boolean;
}

export function OverallRateCard({ totals, showsRootedCount }: OverallRateCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flexBasis = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  const { succeededCount, failedCount, transferredCount, rootedCount, propagationCount } = totals;
  const percent = calculateSuccessPercent(totals);
  const growingCount = countGrowing(totals);
  const lines = [
    t('stats.overall.outcomes', { succeededCount, failedCount }),
    growingCount > 0 && t('stats.overall.growing', { count: growingCount }),
    transferredCount > 0 && t('stats.overall.transferred', { count: transferredCount }),
    showsRootedCount && t('stats.rootedFraction', { part: rootedCount, total: propagationCount }),
    percent === null &&
      t('stats.overall.missingOutcomes', { count: MIN_SAMPLE_SIZE - countOutcomes(totals) }),
  ].filter((line) => line !== false);

  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('stats.overall.title')}: ${[formatSuccessRate(percent), ...lines].join(', ')}`}
      style={styles.card}
    >
      <CircularProgress
        size={104}
        width={10}
        rotation={0}
        lineCap="round"
        fill={percent ?? 0}
        tintColor={colors.accent}
        backgroundColor={colors.fill}
      >
        {() => (
          <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatSuccessRate(percent)}
          </AppText>
        )}
      </CircularProgress>
      <View style={[styles.text, { flexBasis }]}>
        <AppText variant="heading">{t('stats.overall.title')}</AppText>
        {lines.map((line) => (
          <AppText key={line} variant="detail" color="secondaryText">
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  text: { flexGrow: 1, flexShrink: 1, gap: 3 },
});
