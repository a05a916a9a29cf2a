import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/photo';
import type { Propagation } from '../../domain/propagation';
import { SPACING } from '../theme/tokens';
import { Sheet } from '../ui/overlays/Sheet';
import { PhotoOption } from './PhotoOption';

const COLUMN_COUNT = 3;
/** Below one third, because Yoga wraps a row whose floating-point widths sum to over 100%. */
const COLUMN_WIDTH = '33.3%';
/** Up to this many photos, the sheet is only as tall as its grid. */
const MAX_UNVIRTUALIZED_COUNT = 9;

interface PhotoGridSheetProps {
  title: string;
  propagation: Propagation;
  photos: readonly Photo[];
  selectedPhotoId: string;
  disabledPhotoId: string;
  onSelect: (photo: Photo) => void;
  onClose: () => void;
}

export function PhotoGridSheet({
  title,
  propagation,
  photos,
  selectedPhotoId,
  disabledPhotoId,
  onSelect,
  onClose,
}: PhotoGridSheetProps): ReactNode {
  const isVirtualized = photos.length > MAX_UNVIRTUALIZED_COUNT;

  function renderOption(photo: Photo): ReactElement {
    return (
      <PhotoOption
        key={photo.id}
        photo={photo}
        propagation={propagation}
        width={COLUMN_WIDTH}
        isSelected={photo.id === selectedPhotoId}
        isDisabled={photo.id === disabledPhotoId}
        onPress={() => onSelect(photo)}
      />
    );
  }

  return (
    <Sheet title={title} hasOwnList={isVirtualized} onClose={onClose}>
      {isVirtualized ? (
        <BottomSheetFlatList
          data={photos}
          numColumns={COLUMN_COUNT}
          windowSize={3}
          renderItem={({ item }) => renderOption(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View style={styles.grid}>{photos.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
