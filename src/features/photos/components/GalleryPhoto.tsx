import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/photo';
import type { PixelSize } from '../../../services/Images';
import { SPACING } from '../../../shared/theme/tokens';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { usePhotoSource } from '../../../shared/ui/Picture';

interface GalleryPhotoProps {
  photo: Photo;
  isCurrent: boolean;
  onLoad: (size: PixelSize) => void;
}

export function GalleryPhoto({ photo, isCurrent, onLoad }: GalleryPhotoProps): ReactNode {
  const { t } = useTranslation();
  const getPhotoSource = usePhotoSource();
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <View aria-hidden={!isCurrent} style={styles.placeholder}>
        <Icon name="image-off-outline" size={48} color="muted" />
        <AppText variant="heading" color="onPicture" isCentered>
          {t('common.photoMissing')}
        </AppText>
        <AppText color="muted" isCentered>
          {t('photos.viewer.missingFile')}
        </AppText>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.frame}>
      <Image
        testID={isCurrent ? 'current-photo' : undefined}
        source={getPhotoSource(photo.localUri)}
        cachePolicy="memory"
        contentFit="contain"
        // Zooming needs every pixel.
        allowDownscaling={false}
        onLoad={() => onLoad({ width: photo.width, height: photo.height })}
        onError={() => setIsMissing(true)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, pointerEvents: 'none' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
});
