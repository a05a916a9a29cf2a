import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Photo } from '../../../../domain/photo';
import type { Propagation } from '../../../../domain/propagation';
import { useStackNavigation } from '../../../../shared/routes';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../../shared/theme/tokens';
import { IconButton } from '../../../../shared/ui/IconButton';
import { Picture } from '../../../../shared/ui/Picture';
import { type CaptionLayout, HeroCaption } from './HeroCaption';

/** The part that the fact panel does not overlap. A photo, long names and large text add to it. */
export const HERO_VISIBLE_HEIGHT = 210;

/** The combined length of the nickname and the species that fits beside the illustration. */
const MAX_NARROW_CAPTION_LENGTH = 60;

interface HeroProps {
  propagation: Propagation;
  latestPhoto: Photo | undefined;
}

function useCaptionLayout({ nickname, species }: Propagation, hasPhoto: boolean): CaptionLayout {
  const { fontScale } = useWindowDimensions();
  if (hasPhoto) {
    return 'overPhoto';
  }
  const needsFullWidth =
    nickname.length + species.length > MAX_NARROW_CAPTION_LENGTH ||
    fontScale > COMPACT_MAX_FONT_SCALE;
  return needsFullWidth ? 'belowIllustration' : 'besideIllustration';
}

export function Hero({ propagation, latestPhoto }: HeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const captionLayout = useCaptionLayout(propagation, latestPhoto !== undefined);
  return (
    <Picture
      photoUri={latestPhoto?.localUri}
      illustration={propagation}
      animatesRoots
      illustrationStyle={[
        styles.illustration,
        captionLayout === 'belowIllustration' && styles.aboveCaption,
      ]}
      style={[styles.picture, latestPhoto && styles.photo]}
    >
      <HeroCaption propagation={propagation} layout={captionLayout} />
      {latestPhoto && (
        <View style={styles.viewerButton}>
          <IconButton
            variant="onPicture"
            icon="arrow-expand"
            label={t('detail.viewPhoto')}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                propagationId: propagation.id,
                photoId: latestPhoto.id,
              })
            }
          />
        </View>
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({
  picture: {
    minHeight: HERO_VISIBLE_HEIGHT + RADIUS.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  photo: { minHeight: 290 },
  illustration: { top: SPACING.sm, right: '-4%', bottom: RADIUS.card, left: '50%' },
  aboveCaption: { height: 160 },
  viewerButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
