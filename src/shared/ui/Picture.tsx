import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { getPhotoPath } from '../../commands/photoFiles';
import { useAppContext } from '../hooks/useAppContext';
import { type IllustrationSubject, PlantIllustration } from '../illustrations/PlantIllustration';
import { FIXED_COLORS, METHOD_COLORS } from '../theme/colors';
import { Icon } from './Icon';
import { RadialBackground } from './RadialBackground';

interface PictureProps {
  /** A `Photo.localUri`. Without one, the illustration is shown. */
  photoUri?: string | null;
  illustration: IllustrationSubject;
  /** Sets the size and the corner radius. */
  style: StyleProp<ViewStyle>;
  /** Moves the illustration within the frame. */
  illustrationStyle?: StyleProp<ViewStyle>;
  animatesRoots?: boolean;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function usePhotoSource(): (localUri: string) => { uri: string } {
  const { fileStorage } = useAppContext();
  return (localUri) => ({ uri: fileStorage.getFileUri(getPhotoPath(fileStorage, localUri)) });
}

function StoredPhoto({ localUri }: { localUri: string }): ReactNode {
  const { t } = useTranslation();
  const getPhotoSource = usePhotoSource();
  const [missingUri, setMissingUri] = useState<string | null>(null);

  if (missingUri === localUri) {
    return (
      <View accessible role="img" aria-label={t('common.photoMissing')} style={styles.placeholder}>
        <Icon name="image-off-outline" size={28} color="onPicture" />
      </View>
    );
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image
        testID="stored-photo"
        source={getPhotoSource(localUri)}
        recyclingKey={localUri}
        cachePolicy="memory"
        contentFit="cover"
        onError={() => setMissingUri(localUri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** A dark frame that holds a photo, a placeholder for a missing file, or an illustration. */
export function Picture({
  photoUri = null,
  illustration: { method, stage, outcome },
  style,
  illustrationStyle,
  animatesRoots,
  children,
}: PictureProps): ReactNode {
  const glowColor = outcome === 'failed' ? FIXED_COLORS.muted : METHOD_COLORS[method];
  return (
    <View style={[styles.frame, style]}>
      <RadialBackground
        colors={[glowColor, FIXED_COLORS.pictureBackground]}
        centerY="58%"
        radius="62%"
        opacity={0.36}
      />
      {photoUri === null ? (
        <View aria-hidden style={[styles.illustration, illustrationStyle]}>
          <PlantIllustration
            method={method}
            stage={stage}
            outcome={outcome}
            animatesRoots={animatesRoots}
          />
        </View>
      ) : (
        <StoredPhoto localUri={photoUri} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: FIXED_COLORS.pictureBackground },
  illustration: { position: 'absolute', top: '4%', right: '4%', bottom: '4%', left: '4%' },
  placeholder: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
