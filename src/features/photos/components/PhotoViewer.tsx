import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Gallery, { type GalleryRef } from 'react-native-awesome-gallery';
import type { Photo } from '../../../domain/photo';
import type { PhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { IconButton } from '../../../shared/ui/IconButton';
import { useCurrentPhotoIndex } from '../hooks/useCurrentPhotoIndex';
import { DeletePhotoDialog } from './DeletePhotoDialog';
import { EditPhotoSheet } from './EditPhotoSheet';
import { GalleryPhoto } from './GalleryPhoto';
import { ViewerPanel } from './ViewerPanel';
import { ViewerTopBar } from './ViewerTopBar';

/** A single tap takes effect only after this interval. The gallery's default is 500. */
const DOUBLE_TAP_INTERVAL_MILLISECONDS = 250;
/** The current photo and its two neighbours. */
const MOUNTED_PHOTO_COUNT = 3;

interface PhotoViewerProps extends PhotoHistory {
  initialPhotoId: string;
  onClose: () => void;
}

export function PhotoViewer({
  propagation,
  photos,
  initialPhotoId,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRef>(null);
  const [currentIndex, selectIndex] = useCurrentPhotoIndex(photos, initialPhotoId);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [photoToEdit, setPhotoToEdit] = useState<Photo | null>(null);
  const [photoToDelete, setPhotoToDelete] = useState<Photo | null>(null);
  const photo = photos[currentIndex];
  if (!photo) {
    return null;
  }

  function movePhotoIndex(offset: number): void {
    selectIndex(currentIndex + offset);
    galleryRef.current?.setIndex(currentIndex + offset, true);
  }

  return (
    <>
      {areControlsVisible && (
        <ViewerTopBar
          title={propagation.nickname}
          subtitle={t('photos.viewer.position', { number: currentIndex + 1, total: photos.length })}
          onClose={onClose}
        >
          <IconButton
            icon="pencil-outline"
            label={t('photos.edit.title')}
            onPress={() => setPhotoToEdit(photo)}
          />
          <IconButton
            icon="trash-can-outline"
            label={t('photos.delete.action')}
            onPress={() => setPhotoToDelete(photo)}
          />
        </ViewerTopBar>
      )}
      <Gallery
        // The gallery reads initialIndex once, so it remounts when the order of the photos changes.
        key={photos.map(({ id }) => id).join()}
        ref={galleryRef}
        data={photos}
        initialIndex={currentIndex}
        numToRender={MOUNTED_PHOTO_COUNT}
        doubleTapInterval={DOUBLE_TAP_INTERVAL_MILLISECONDS}
        disableSwipeUp
        renderItem={({ item, index, setImageDimensions }) => (
          <GalleryPhoto
            photo={item}
            isCurrent={index === currentIndex}
            onLoad={setImageDimensions}
          />
        )}
        onIndexChange={selectIndex}
        onTap={() => setAreControlsVisible((areVisible) => !areVisible)}
        onSwipeToClose={onClose}
      />
      {areControlsVisible && (
        <ViewerPanel
          photo={photo}
          startDate={propagation.startDate}
          hasPrevious={currentIndex > 0}
          hasNext={currentIndex < photos.length - 1}
          onMove={movePhotoIndex}
          onEdit={() => setPhotoToEdit(photo)}
        />
      )}
      {photoToEdit && <EditPhotoSheet photo={photoToEdit} onClose={() => setPhotoToEdit(null)} />}
      {photoToDelete && (
        <DeletePhotoDialog photo={photoToDelete} onClose={() => setPhotoToDelete(null)} />
      )}
    </>
  );
}
