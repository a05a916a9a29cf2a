import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'expo-image';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { Images } from '../services/Images';
import { nativeFileStorage } from './nativeFileStorage';
import { convertPathToUri, convertUriToPath } from './paths';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const KEEPS_METADATA = false;

export const nativeImages: Images = {
  async resizeImage(sourcePath, { maxEdgePixels, jpegQuality }) {
    const { path, width, height } = await ImageResizer.createResizedImage(
      // Android applies the EXIF orientation only for a URI.
      convertPathToUri(sourcePath),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      Math.round(jpegQuality * 100),
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_PATH,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height };
  },

  async captureView(view, { width, height }, outputPath) {
    // The size is in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(
      { current: view },
      { format: 'png', width: width / scale, height: height / scale },
    );
    try {
      await nativeFileStorage.copyFile(convertUriToPath(uri), outputPath);
    } finally {
      releaseCapture(uri);
    }
  },

  async clearCaches() {
    await Image.clearMemoryCache();
    await Image.clearDiskCache();
  },
};
