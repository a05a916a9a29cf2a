import { toPng } from 'html-to-image';
import type { Images } from '../../src/services/Images';
import type { MemoryFileStorage } from '../services/createMemoryFileStorage';
import { readBlob, writeBlob } from './createIndexedDbFileStorage';

export function createCanvasImages(fileStorage: MemoryFileStorage): Images {
  return {
    async resizeImage(sourcePath, { maxEdgePixels, jpegQuality }) {
      const bitmap = await createImageBitmap(readBlob(fileStorage, sourcePath));
      const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
      const width = Math.round(bitmap.width * scale);
      const height = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const path = `${fileStorage.cacheDirectory}/${crypto.randomUUID()}.jpg`;
      await writeBlob(
        fileStorage,
        path,
        await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality }),
      );
      return { path, width, height };
    },
    async captureView(view, { width, height }, outputPath) {
      if (!(view instanceof HTMLElement)) {
        throw new Error('view is not an HTMLElement');
      }
      const dataUri = await toPng(view, {
        canvasWidth: width,
        canvasHeight: height,
        pixelRatio: 1,
      });
      await writeBlob(fileStorage, outputPath, await (await fetch(dataUri)).blob());
    },
    clearCaches: () => Promise.resolve(),
  };
}
