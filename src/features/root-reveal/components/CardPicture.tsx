import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photo';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { Picture, usePhotoSource } from '../../../shared/ui/Picture';
import type { Rooting } from '../hooks/useRevealData';

const CARD_COLOR = FIXED_COLORS.pictureBackground;
/** The opacity eases in and out; a linear fade has a visible edge on a bright photo. */
const FADE_COLORS = [
  `${CARD_COLOR}00`,
  `${CARD_COLOR}2A`,
  `${CARD_COLOR}88`,
  `${CARD_COLOR}DD`,
  CARD_COLOR,
] as const;

interface CardPictureProps {
  rooting: Rooting;
  photo?: Photo;
  /** Called when the photo has loaded or failed. */
  onSettled?: () => void;
  /** Centred over the bottom edge. */
  children?: ReactNode;
}

/** A photo, or the illustration when there is none or its file is missing. */
export function CardPicture({ rooting, photo, onSettled, children }: CardPictureProps): ReactNode {
  const getPhotoSource = usePhotoSource();
  const [isMissing, setIsMissing] = useState(false);
  const stage = photo && photo.takenDate < rooting.rootDate ? 'cutting' : 'rooting';

  function showIllustration(): void {
    setIsMissing(true);
    onSettled?.();
  }

  return (
    <View style={styles.frame}>
      {photo && !isMissing ? (
        // Android captures on a software canvas, which rejects a hardware bitmap from expo-image.
        <Image
          testID="card-photo"
          source={getPhotoSource(photo.localUri)}
          fadeDuration={0}
          onLoad={onSettled}
          onError={showIllustration}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Picture
          illustration={{ method: rooting.method, stage }}
          style={StyleSheet.absoluteFill}
          illustrationStyle={styles.illustration}
        />
      )}
      <LinearGradient colors={FADE_COLORS} style={styles.fade}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  illustration: { top: '8%', bottom: '5%' },
  // The overlap hides the photo's edge when the card is scaled to a fractional size.
  fade: { alignItems: 'center', justifyContent: 'center', height: 52, marginBottom: -1 },
});
