import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateAgeInDays, type Propagation } from '../../../../domain/propagation';
import { useCurrentDate } from '../../../../shared/hooks/useCurrentDate';
import { WaterDueBadge } from '../../../../shared/propagations/WaterDueBadge';
import { FIXED_COLORS } from '../../../../shared/theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';

/** A longer nickname is set in smaller type. */
const MAX_TITLE_LENGTH = 24;
const WIDTH_BESIDE_ILLUSTRATION = '62%';

const SCRIM_COLOR = `${FIXED_COLORS.pictureBackground}AD`;
/** The alpha is eased, because a linear fade shows its edges on a pale photo. */
const SCRIM_FADE_COLORS = [
  `${FIXED_COLORS.pictureBackground}00`,
  `${FIXED_COLORS.pictureBackground}16`,
  `${FIXED_COLORS.pictureBackground}50`,
  `${FIXED_COLORS.pictureBackground}92`,
  SCRIM_COLOR,
] as const;

export type CaptionLayout = 'overPhoto' | 'besideIllustration' | 'belowIllustration';

interface HeroCaptionProps {
  propagation: Propagation;
  layout: CaptionLayout;
}

export function HeroCaption({ propagation, layout }: HeroCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { nickname, species, location, nextWaterDue, failedDate, transferredDate } = propagation;
  const day = calculateAgeInDays(propagation, useCurrentDate());
  const isOverPhoto = layout === 'overPhoto';
  return (
    <View style={styles.caption}>
      <View style={[styles.badges, topBadgeStyles[layout]]}>
        <Badge tone="onPicture" label={t('common.dayNumber', { day })} />
        {location !== null && <Badge tone="onPicture" icon="map-marker" label={location} />}
      </View>
      <View style={layout === 'besideIllustration' && styles.besideIllustration}>
        <View style={styles.badges}>
          {isOverPhoto && <LinearGradient colors={SCRIM_FADE_COLORS} style={styles.scrimFade} />}
          {nextWaterDue && <WaterDueBadge nextWaterDue={nextWaterDue} upcomingTone="onPicture" />}
          {failedDate && <Badge tone="onPicture" icon="leaf-off" label={t('propagation.failed')} />}
          {transferredDate && (
            <Badge tone="onPicture" icon="gift-outline" label={t('propagation.transferred')} />
          )}
        </View>
        <View style={[styles.names, isOverPhoto && styles.scrim]}>
          <AppText
            role="heading"
            variant={nickname.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color="onPicture"
          >
            {nickname}
          </AppText>
          {species !== nickname && (
            <AppText color="onPicture" isItalic>
              {species}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

const topBadgeStyles = StyleSheet.create({
  overPhoto: { marginRight: MIN_TARGET_SIZE },
  besideIllustration: { width: WIDTH_BESIDE_ILLUSTRATION },
  belowIllustration: { width: WIDTH_BESIDE_ILLUSTRATION, minHeight: 150 },
});

const styles = StyleSheet.create({
  caption: { flexGrow: 1, justifyContent: 'space-between' },
  besideIllustration: { width: WIDTH_BESIDE_ILLUSTRATION },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  names: { paddingHorizontal: SPACING.lg, paddingBottom: RADIUS.card + SPACING.md },
  scrim: { backgroundColor: SCRIM_COLOR },
  scrimFade: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 88 },
});
