import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickerResult, PickedPhoto } from '../services/PhotoPicker';
import { nativeFileStorage } from './nativeFileStorage';
import { convertUriToPath } from './paths';

/** The names of the picker's copies: a prefix on Android, a UUID on iOS. */
const TEMPORARY_FILE_PATTERN = /^rn_image_picker_lib_temp_|^[0-9A-F-]{36}\.(jpg|png|gif)$/;

function convertAsset({ uri = '', timestamp = '' }: Asset): PickedPhoto {
  const captureTime = Date.parse(timestamp);
  return {
    path: convertUriToPath(uri),
    capturedAt: Number.isNaN(captureTime) ? null : new Date(captureTime).toISOString(),
  };
}

function convertResponse({ errorCode, assets = [] }: ImagePickerResponse): PhotoPickerResult {
  switch (errorCode) {
    case 'permission':
      return { status: 'denied' };
    case 'camera_unavailable':
      return { status: 'unavailable' };
    case 'others':
      throw new Error(`the image picker returned errorCode "${errorCode}"`);
    default:
      return assets.length === 0
        ? { status: 'cancelled' }
        : { status: 'picked', photos: assets.map(convertAsset) };
  }
}

/** On iOS the picker shows a black preview instead of reporting a denial. Android needs no permission. */
async function isCameraDenied(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, selectionLimit) {
    if (source === 'library') {
      // The capture time is an extra. On iOS, asking for it would need access to the whole library.
      const includeExtra = Platform.OS === 'android';
      return convertResponse(
        await launchImageLibrary({ mediaType: 'photo', selectionLimit, includeExtra }),
      );
    }
    if (await isCameraDenied()) {
      return { status: 'denied' };
    }
    return convertResponse(await launchCamera({ mediaType: 'photo' }));
  },

  async deleteTemporaryFiles() {
    for (const { name, path } of await nativeFileStorage.listDirectory(TemporaryDirectoryPath)) {
      if (TEMPORARY_FILE_PATTERN.test(name)) {
        await nativeFileStorage.deletePath(path);
      }
    }
  },
};
