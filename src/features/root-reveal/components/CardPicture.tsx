import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photo';
import { SPACING } from '../../../shared/theme/tokens';
import { Picture, usePhotoSource } from '../../../shared/ui/Picture';
import type { Rooting } from '../hooks/useRevealData';
import { SUMMARY_OVERLAP } from './CardSummary';

interface CardPictureProps {
  rooting: Rooting;
  photo?: Photo;
  /** Called when the photo has loaded or failed. */
  onSettled?: () => void;
  /** Centred above the summary. */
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SUMMARY_OVERLAP + SPACING.sm,
  },
  illustration: { top: '8%', bottom: SUMMARY_OVERLAP + SPACING.md },
});
