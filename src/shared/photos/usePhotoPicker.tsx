import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoPickerResult, PhotoSource, PickedPhoto } from '../../services/PhotoPicker';
import { useAppContext } from '../hooks/useAppContext';
import { useSnackbar } from '../hooks/useSnackbar';
import { ConfirmDialog } from '../ui/overlays/ConfirmDialog';
import { MenuSheet } from '../ui/overlays/MenuSheet';

interface PhotoPickerOptions {
  title: string;
  selectionLimit: number;
  libraryDescription?: string;
  /** Receives temporary files, which it must delete. */
  onPick: (photos: PickedPhoto[]) => void;
  /** Adds Remove to the menu. */
  onRemove?: () => void;
}

export interface PhotoPickerControls {
  openPicker: () => void;
  overlays: ReactNode;
}

/** Offers the camera and the library, and explains a source that does not open. */
export function usePhotoPicker({
  title,
  selectionLimit,
  libraryDescription,
  onPick,
  onRemove,
}: PhotoPickerOptions): PhotoPickerControls {
  const { t } = useTranslation();
  const { photoPicker, device, crashReporter } = useAppContext();
  const showSnackbar = useSnackbar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  // A second launch would replace the callback of the first, so each menu launches one picker.
  const hasLaunchedRef = useRef(false);

  function openPicker(): void {
    hasLaunchedRef.current = false;
    setIsMenuOpen(true);
  }

  function handleResult(source: PhotoSource, result: PhotoPickerResult): void {
    if (result.status === 'picked') {
      onPick(result.photos);
    } else if (result.status === 'denied') {
      setDeniedSource(source);
    } else if (result.status === 'unavailable') {
      showSnackbar(t(`photos.sources.${source}.unavailable`));
    }
  }

  async function launchPicker(source: PhotoSource): Promise<void> {
    if (hasLaunchedRef.current) {
      return;
    }
    hasLaunchedRef.current = true;
    try {
      handleResult(source, await photoPicker.pickPhotos(source, selectionLimit));
    } catch (error) {
      crashReporter.recordError(error);
      handleResult(source, { status: 'unavailable' });
    }
  }

  function openSystemSettings(): void {
    setDeniedSource(null);
    device.openSystemSettings();
  }

  const overlays = (
    <>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[
            {
              icon: 'camera-outline',
              label: t('photos.sources.camera.label'),
              onPress: () => void launchPicker('camera'),
            },
            {
              icon: 'image-multiple-outline',
              label: t('photos.sources.library.label'),
              description: libraryDescription,
              onPress: () => void launchPicker('library'),
            },
            onRemove !== undefined && {
              icon: 'trash-can-outline',
              label: t('photos.field.remove'),
              isDestructive: true,
              onPress: onRemove,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {deniedSource && (
        <ConfirmDialog
          title={t(`photos.sources.${deniedSource}.deniedTitle`)}
          message={t(`photos.sources.${deniedSource}.deniedMessage`)}
          confirmLabel={t('common.openSettings')}
          onConfirm={openSystemSettings}
          onCancel={() => setDeniedSource(null)}
        />
      )}
    </>
  );
  return { openPicker, overlays };
}
