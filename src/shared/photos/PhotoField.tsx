import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deleteTemporaryFile, getPhotoPath } from '../../commands/photoFiles';
import type { PickedPhoto } from '../../services/PhotoPicker';
import { useAppContext } from '../hooks/useAppContext';
import { createThemedStyles } from '../theme/theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Touchable } from '../ui/Touchable';
import { usePhotoPicker } from './usePhotoPicker';

/** As tall as a labelled text field. */
const TILE_SIZE = 71;

interface PhotoFieldProps {
  pickedPhoto: PickedPhoto | null;
  /** The `localUri` of the record's photo, shown while `pickedPhoto` is null. */
  storedPhotoUri?: string | null;
  /** Null means that the user removed the photo, picked or stored. */
  onChange: (pickedPhoto: PickedPhoto | null) => void;
}

/** Deletes the picked file when it is replaced or removed, and when the field unmounts. */
export function PhotoField({ pickedPhoto, storedPhotoUri, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useAppContext();
  const { fileStorage } = context;
  const pickedPath = pickedPhoto?.path;
  const photoPath = pickedPath ?? (storedPhotoUri && getPhotoPath(fileStorage, storedPhotoUri));
  const label = t(photoPath ? 'photos.field.change' : 'photos.field.add');
  const { openPicker, overlays } = usePhotoPicker({
    title: label,
    selectionLimit: 1,
    onPick: ([photo]) => onChange(photo ?? null),
    onRemove: photoPath ? () => onChange(null) : undefined,
  });

  useEffect(() => {
    if (pickedPath === undefined) {
      return undefined;
    }
    return () => void deleteTemporaryFile(context, pickedPath);
  }, [context, pickedPath]);

  return (
    <>
      <Touchable aria-label={label} onPress={openPicker} style={styles.tile}>
        <Icon name={photoPath ? 'image-outline' : 'camera-plus-outline'} size={24} />
        <AppText variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('photos.field.label')}
        </AppText>
        {photoPath ? (
          <View aria-hidden style={styles.preview}>
            <Image
              source={{ uri: fileStorage.getFileUri(photoPath) }}
              cachePolicy="memory"
              style={StyleSheet.absoluteFill}
            />
            <IconCircle icon="pencil" size={24} color="onPicture" background="fillOnPicture" />
          </View>
        ) : null}
      </Touchable>
      {overlays}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  preview: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
  },
}));
