import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { PhotoOption } from '../../../shared/photos/PhotoOption';
import type { PhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { SPACING } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';

const THUMBNAIL_WIDTH = 66;

interface PhotoStripProps extends PhotoHistory {
  selectedPhotoId: string | undefined;
  onSelect: (photoId: string) => void;
  onAdd: () => void;
}

/** Thumbnails, newest first. Until there are two to choose from, it offers to add one. */
export function PhotoStrip({
  propagation,
  photos,
  selectedPhotoId,
  onSelect,
  onAdd,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  if (photos.length < 2) {
    const label = t(photos.length === 0 ? 'rootReveal.addFirstPhoto' : 'rootReveal.addSecondPhoto');
    return <Button variant="link" icon="camera-plus-outline" label={label} onPress={onAdd} />;
  }
  return (
    <FlatList
      horizontal
      data={photos.toReversed()}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item }) => (
        <PhotoOption
          photo={item}
          propagation={propagation}
          width={THUMBNAIL_WIDTH}
          isSelected={item.id === selectedPhotoId}
          onPress={() => onSelect(item.id)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
