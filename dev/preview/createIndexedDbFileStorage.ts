import { del, entries, set } from 'idb-keyval';
import {
  createMemoryFileStorage,
  type FileNode,
  type MemoryFileStorage,
} from '../services/createMemoryFileStorage';

/** An image component fails to load this, as it does a missing file on a phone. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

export function readBlob(fileStorage: MemoryFileStorage, path: string, type = ''): Blob {
  return new Blob([fileStorage.readBytes(path).slice()], { type });
}

export async function writeBlob(
  fileStorage: MemoryFileStorage,
  path: string,
  blob: Blob,
): Promise<void> {
  fileStorage.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
}

/** Keeps the files in memory and copies each change to IndexedDB. */
export async function createIndexedDbFileStorage(): Promise<MemoryFileStorage> {
  const objectUrls = new WeakMap<Uint8Array, string>();
  const fileStorage = createMemoryFileStorage({
    initialNodes: await entries<string, FileNode>(),
    onChange: (path, node) => void (node === undefined ? del(path) : set(path, node)),
  });

  function getFileUri(path: string): string {
    if (!fileStorage.hasPath(path)) {
      return MISSING_FILE_URI;
    }
    const bytes = fileStorage.readBytes(path);
    const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(readBlob(fileStorage, path));
    objectUrls.set(bytes, objectUrl);
    return objectUrl;
  }

  return { ...fileStorage, getFileUri };
}
