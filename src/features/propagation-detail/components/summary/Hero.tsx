import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../../domain/photo';
import type { Propagation } from '../../../../domain/propagation';
import { WaterDueBadge } from '../../../../shared/propagations/WaterDueBadge';
import { useStackNavigation } from '../../../../shared/routes';
import { FIXED_COLORS } from '../../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Badge } from '../../../../shared/ui/Badge';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Picture } from '../../../../shared/ui/Picture';

/** The part that the fact panel does not overlap. Long names and large text add to it. */
export const HERO_VISIBLE_HEIGHT = 210;

const SCRIM_COLORS = [FIXED_COLORS.transparentScrim, FIXED_COLORS.fillOnPicture] as const;
const TEXT_BACKGROUND_COLORS = [FIXED_COLORS.fillOnPicture, FIXED_COLORS.scrim] as const;

interface HeroProps {
  propagation: Propagation;
  latestPhoto: Photo | undefined;
}

function HeroText({ propagation }: Pick<HeroProps, 'propagation'>): ReactNode {
  const { t } = useTranslation();
  const { nickname, species, nextWaterDue, failedDate, transferredDate } = propagation;
  return (
    <View style={styles.text}>
      <View style={styles.badges}>
        {nextWaterDue && <WaterDueBadge nextWaterDue={nextWaterDue} upcomingTone="onPicture" />}
        {failedDate && <Badge tone="onPicture" icon="leaf-off" label={t('propagation.failed')} />}
        {transferredDate && (
          <Badge tone="onPicture" icon="gift-outline" label={t('propagation.transferred')} />
        )}
      </View>
      <AppText role="heading" variant="title" color="onPicture">
        {nickname}
      </AppText>
      <AppText color="onPicture" isItalic>
        {species}
      </AppText>
    </View>
  );
}

export function Hero({ propagation, latestPhoto }: HeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  if (!latestPhoto) {
    return (
      <Picture
        illustration={propagation}
        animatesRoots
        illustrationStyle={styles.illustration}
        style={styles.picture}
      >
        <View style={styles.besideIllustration}>
          <HeroText propagation={propagation} />
        </View>
      </Picture>
    );
  }
  const viewerParams = { propagationId: propagation.id, photoId: latestPhoto.id };
  return (
    <Picture
      photoUri={latestPhoto.localUri}
      illustration={propagation}
      style={[styles.picture, styles.photo]}
    >
      <LinearGradient colors={SCRIM_COLORS} style={styles.scrim} />
      <LinearGradient colors={TEXT_BACKGROUND_COLORS}>
        <HeroText propagation={propagation} />
      </LinearGradient>
      <View style={styles.viewerButton}>
        <IconButton
          variant="onPicture"
          icon="arrow-expand"
          label={t('detail.viewPhoto')}
          onPress={() => navigation.navigate('PhotoViewer', viewerParams)}
        />
      </View>
    </Picture>
  );
}

const styles = StyleSheet.create({
  picture: {
    justifyContent: 'flex-end',
    minHeight: HERO_VISIBLE_HEIGHT + RADIUS.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  photo: { minHeight: 300 },
  illustration: { top: SPACING.sm, right: '-4%', bottom: RADIUS.card, left: '48%' },
  besideIllustration: { width: '62%', paddingTop: SPACING.lg },
  scrim: { height: 64 },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: RADIUS.card + SPACING.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginBottom: SPACING.xs },
  viewerButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
