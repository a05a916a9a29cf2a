import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveOptions, Archiver } from '../services/Archiver';
import { redactFailure } from './redactFailure';

/** Progress events are global, which is safe because the library runs one operation at a time. */
async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  start: () => Promise<string>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await start();
  } finally {
    subscription.remove();
  }
}

export const nativeArchiver: Archiver = {
  zipDirectory: (sourceDirectory, zipPath, { onProgress, signal } = {}) =>
    runWithProgress(onProgress, () =>
      // Nearly all of the content is JPEG data, which does not compress.
      redactFailure(
        'zip',
        zip(sourceDirectory, zipPath, { compressionLevel: NO_COMPRESSION, signal }),
      ),
    ),
  async listEntries(zipPath) {
    const entries = await redactFailure('listContents', listContents(zipPath));
    return entries.map(({ path, size, isDirectory }) => ({ path, byteCount: size, isDirectory }));
  },
  extractArchive: (zipPath, outputDirectory, { onProgress, signal, entryPaths } = {}) =>
    runWithProgress(onProgress, () =>
      redactFailure('unzip', unzip(zipPath, outputDirectory, { entries: entryPaths, signal })),
    ),
};
