import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { METHOD_ICONS } from '../../../shared/propagations/icons';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import type { Rooting } from '../hooks/useRevealData';
import { CardTag } from './CardTag';

const { transparentScrim, fillOnPicture, scrim } = FIXED_COLORS;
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
  const { formatDate } = useFormatter();
  const dates = { startDate: formatDate(startDate), rootDate: formatDate(rootDate) };
  return (
    <LinearGradient
      colors={[transparentScrim, fillOnPicture, scrim]}
      locations={[0, 0.36, 1]}
      style={styles.summary}
    >
      <AppText {...TEXT_PROPS} numberOfLines={1} adjustsFontSizeToFit style={styles.headline}>
        <Trans
          i18nKey="rootReveal.headline"
          count={daysToRoot}
          components={{ accent: <Text style={styles.accent} /> }}
        />
      </AppText>
      <AppText {...TEXT_PROPS} numberOfLines={2} isItalic style={styles.species}>
        {species}
      </AppText>
      <View style={styles.footer}>
        <CardTag icon={METHOD_ICONS[method]} label={t(`propagation.methods.${method}`)} />
        <CardTag label={t('rootReveal.dateRange', dates)} />
        <View style={styles.wordmark}>
          <Icon name="sprout" size={16} color="accentOnPicture" />
          <AppText {...TEXT_PROPS} variant="label">
            {t('common.appName')}
          </AppText>
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 20, paddingTop: 64 },
  headline: { fontSize: 35, lineHeight: 42, fontWeight: '800', letterSpacing: -0.5 },
  accent: { color: FIXED_COLORS.accentOnPicture },
  species: { fontSize: 17, lineHeight: 22 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.md,
  },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginLeft: 'auto' },
});
