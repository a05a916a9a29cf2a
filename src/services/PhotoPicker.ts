import type { Timestamp } from '../domain/localTime';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  /** A temporary copy, which the caller deletes. The file can be missing or unreadable. */
  path: string;
  capturedAt: Timestamp | null;
}

export type PhotoPickerResult =
  | { status: 'picked'; photos: PickedPhoto[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  /** Some Android pickers ignore `selectionLimit`. */
  pickPhotos: (source: PhotoSource, selectionLimit: number) => Promise<PhotoPickerResult>;
  /** Deletes every copy that the picker has made, including those that it did not report. */
  deleteTemporaryFiles: () => Promise<void>;
}
