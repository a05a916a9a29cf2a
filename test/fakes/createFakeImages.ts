import type { MemoryFileStorage } from '../../dev/services/createMemoryFileStorage';
import type { Images, PixelSize } from '../../src/services/Images';

/** A fake image file is its `PixelSize` as JSON. Any other content is an unreadable image. */
export function createFakeImages(fileStorage: MemoryFileStorage): Images {
  let resizeCount = 0;
  return {
    async resizeImage(sourcePath, { maxEdgePixels }) {
      const source = JSON.parse(await fileStorage.readTextFile(sourcePath)) as PixelSize;
      const scale = Math.min(1, maxEdgePixels / Math.max(source.width, source.height));
      const size = {
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      };
      resizeCount += 1;
      const path = `${fileStorage.cacheDirectory}/resized-${resizeCount}.JPEG`;
      await fileStorage.writeTextFile(path, JSON.stringify(size));
      return { path, ...size };
    },
    captureView: (_view, size, outputPath) =>
      fileStorage.writeTextFile(outputPath, JSON.stringify(size)),
    clearCaches: jest.fn(() => Promise.resolve()),
  };
}
