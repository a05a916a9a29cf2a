import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PlantIllustration } from '../../../shared/illustrations/PlantIllustration';
import { FIXED_COLORS, METHOD_COLORS } from '../../../shared/theme/colors';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { IconCircle } from '../../../shared/ui/IconCircle';
import { RadialBackground } from '../../../shared/ui/RadialBackground';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'statistics', icon: 'chart-bar' },
  { name: 'widget', icon: 'widgets-outline' },
  { name: 'exporting', icon: 'tray-arrow-up' },
] as const;

/** In a shorter window the banner would move the prices out of view. */
const MIN_WINDOW_HEIGHT_FOR_BANNER = 720;

function Banner(): ReactNode {
  return (
    <View aria-hidden style={styles.banner}>
      <RadialBackground
        colors={[METHOD_COLORS.sphagnum, FIXED_COLORS.pictureBackground]}
        centerY="55%"
        radius="60%"
        opacity={0.3}
      />
      <View style={styles.sideIllustration}>
        <PlantIllustration method="leca" stage="rooting" />
      </View>
      <View style={styles.centerIllustration}>
        <PlantIllustration method="water" stage="rooting" />
      </View>
      <View style={styles.sideIllustration}>
        <PlantIllustration method="soil" stage="established" />
      </View>
    </View>
  );
}

export function PremiumBenefits({ headline }: { headline: string }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  return (
    <>
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_BANNER && <Banner />}
      <AppText role="heading" variant="title" isCentered style={styles.headline}>
        {headline}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <IconCircle icon={icon} color="accent" />
            <AppText style={styles.benefitText}>{t(`paywall.benefits.${name}`)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: 140,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.pictureBackground,
  },
  sideIllustration: { width: 100, height: 100 },
  centerIllustration: { width: 124, height: 124 },
  headline: { paddingVertical: SPACING.xs },
  benefits: { gap: SPACING.sm, paddingLeft: SPACING.sm, paddingBottom: SPACING.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  benefitText: { flex: 1 },
});
