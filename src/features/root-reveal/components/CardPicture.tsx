import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photo';
import { SPACING } from '../../../shared/theme/tokens';
import { Picture, usePhotoSource } from '../../../shared/ui/Picture';
import type { Rooting } from '../hooks/useRevealData';

interface CardPictureProps {
  rooting: Rooting;
  photo?: Photo;
  /** Called when the photo has loaded or failed. */
  onSettled?: () => void;
  /** Drawn in the top left corner. */
  children?: ReactNode;
}

/** A photo, or the illustration when there is none or its file is missing. */
export function CardPicture({ rooting, photo, onSettled, children }: CardPictureProps): ReactNode {
  const getPhotoSource = usePhotoSource();
  const [isMissing, setIsMissing] = useState(false);

  function showIllustration(): void {
    setIsMissing(true);
    onSettled?.();
  }

  if (!photo || isMissing) {
    const stage = photo && photo.takenDate < rooting.rootDate ? 'cutting' : 'rooting';
    return (
      <Picture
        illustration={{ method: rooting.method, stage }}
        style={styles.picture}
        illustrationStyle={styles.illustration}
      >
        {children}
      </Picture>
    );
  }
  return (
    <View style={styles.picture}>
      {/* Android captures on a software canvas, which rejects the hardware bitmaps expo-image may use. */}
      <Image
        testID="card-photo"
        source={getPhotoSource(photo.localUri)}
        fadeDuration={0}
        onLoad={onSettled}
        onError={showIllustration}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'flex-start', padding: SPACING.lg },
  illustration: { top: '7%', bottom: '30%' },
});
