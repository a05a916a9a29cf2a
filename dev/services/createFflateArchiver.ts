import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, ArchiveOptions, Archiver } from '../../src/services/Archiver';
import { convertToAsync, type MemoryFileStorage } from './createMemoryFileStorage';

function reportProgress({ onProgress, signal }: ArchiveOptions, fraction: number): void {
  onProgress?.(fraction);
  if (signal?.aborted) {
    throw new Error('the archive operation was aborted');
  }
}

export function createFflateArchiver(fileStorage: MemoryFileStorage): Archiver {
  return {
    zipDirectory: convertToAsync((sourceDirectory, zipPath, options = {}) => {
      const files = fileStorage
        .listFilePaths(sourceDirectory)
        .map(
          (path) => [path.slice(sourceDirectory.length + 1), fileStorage.readBytes(path)] as const,
        );
      reportProgress(options, 0);
      fileStorage.writeBytes(zipPath, zipSync(Object.fromEntries(files), { level: 0 }));
      reportProgress(options, 1);
    }),

    listEntries: convertToAsync((zipPath) => {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileStorage.readBytes(zipPath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    }),

    extractArchive: convertToAsync((zipPath, outputDirectory, options = {}) => {
      reportProgress(options, 0);
      const files = unzipSync(fileStorage.readBytes(zipPath), {
        filter: ({ name }) => options.entryPaths?.includes(name) ?? true,
      });
      for (const [name, bytes] of Object.entries(files)) {
        if (name.split('/').includes('..')) {
          throw new Error('ERR_UNSAFE_PATH: an entry is outside the output directory');
        }
        if (!name.endsWith('/')) {
          fileStorage.writeBytes(`${outputDirectory}/${name}`, bytes);
        }
      }
      reportProgress(options, 1);
    }),
  };
}
