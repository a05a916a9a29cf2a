import { strToU8 } from 'fflate';
import type { MemoryFileStorage } from '../../dev/services/createMemoryFileStorage';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../../src/services/PhotoPicker';

interface FakePhoto {
  width?: number;
  height?: number;
  capturedAt?: string | null;
  isUnreadable?: boolean;
}

export interface FakePhotoPicker extends PhotoPicker {
  /** What the user does when the picker next opens. The default is to pick one photo. */
  selection: FakePhoto[] | Exclude<PhotoPickerResult['status'], 'picked'>;
  /** Writes a temporary file as the picker would, for a test that calls a command directly. */
  createPickedPhoto: (photo?: FakePhoto) => PickedPhoto;
}

export function createFakePhotoPicker(fileStorage: MemoryFileStorage): FakePhotoPicker {
  const temporaryDirectory = `${fileStorage.cacheDirectory}/picker`;
  let fileCount = 0;

  const photoPicker: FakePhotoPicker = {
    selection: [{}],
    createPickedPhoto({
      width = 4000,
      height = 3000,
      capturedAt = null,
      isUnreadable = false,
    } = {}) {
      fileCount += 1;
      const path = `${temporaryDirectory}/${fileCount}.jpg`;
      fileStorage.writeBytes(
        path,
        strToU8(isUnreadable ? 'corrupt' : JSON.stringify({ width, height })),
      );
      return { path, capturedAt };
    },
    pickPhotos() {
      const { selection, createPickedPhoto } = photoPicker;
      return Promise.resolve(
        typeof selection === 'string'
          ? { status: selection }
          : { status: 'picked', photos: selection.map(createPickedPhoto) },
      );
    },
    deleteTemporaryFiles: () => fileStorage.deletePath(temporaryDirectory),
  };
  return photoPicker;
}
