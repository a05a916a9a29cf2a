import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { METHOD_ICONS } from '../../../shared/propagations/icons';
import { DARK_COLORS, FIXED_COLORS } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import type { Rooting } from '../hooks/useRevealData';
import { CardTag } from './CardTag';

/** The summary covers this much of the pictures, which show behind its rounded corners. */
export const SUMMARY_OVERLAP = RADIUS.card;

/** The card is an image of a fixed size, so the system font scale does not apply. */
const TEXT_PROPS = { color: 'onPicture', allowFontScaling: false } as const;

export function CardSummary({
  species,
  method,
  startDate,
  rootDate,
  daysToRoot,
}: Rooting): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const dates = { startDate: formatDayAndMonth(startDate), rootDate: formatDayAndMonth(rootDate) };
  return (
    <View style={styles.summary}>
      <AppText {...TEXT_PROPS} style={styles.headline}>
        <Trans
          i18nKey="rootReveal.headline"
          count={daysToRoot}
          components={{ accent: <Text style={styles.accent} /> }}
        />
      </AppText>
      <AppText {...TEXT_PROPS} numberOfLines={2} isItalic style={styles.species}>
        {species}
      </AppText>
      <View style={styles.tags}>
        <CardTag icon={METHOD_ICONS[method]} label={t(`propagation.methods.${method}`)} />
        <CardTag label={t('rootReveal.dateRange', dates)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginTop: -SUMMARY_OVERLAP,
    padding: 20,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: DARK_COLORS.bar[1],
  },
  headline: { fontSize: 34, lineHeight: 42, fontWeight: '800', letterSpacing: -0.5 },
  accent: { color: FIXED_COLORS.accentOnPicture },
  species: { fontSize: 17, lineHeight: 22 },
  tags: { flexDirection: 'row', gap: 6, marginTop: 10 },
});
