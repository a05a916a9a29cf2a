import { convertToAsync, type MemoryFileStorage } from '../../dev/services/createMemoryFileStorage';
import type { ShareSheet } from '../../src/services/ShareSheet';

export interface FakeShareSheet extends ShareSheet {
  result: 'shared' | 'cancelled';
  offeredFiles: { path: string; mimeType: string; bytes: Uint8Array }[];
}

export function createFakeShareSheet(fileStorage: MemoryFileStorage): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    result: 'shared',
    offeredFiles: [],
    shareFile: convertToAsync((path, mimeType) => {
      if (!path.startsWith(`${fileStorage.cacheDirectory}/`)) {
        throw new Error(`path ${path} is outside the cache directory`);
      }
      shareSheet.offeredFiles.push({ path, mimeType, bytes: fileStorage.readBytes(path) });
      return shareSheet.result;
    }),
  };
  return shareSheet;
}
