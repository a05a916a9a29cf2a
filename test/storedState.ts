import { strFromU8 } from 'fflate';
import { readCollection } from '../src/database/collectionRepository';
import type { TestContext } from './createTestContext';

/** Every record, with the content of each photo's file (null when it is missing). */
export async function readStoredState({ database, fileStorage }: TestContext) {
  const collection = await database.runTransaction(readCollection);
  const photoContents = collection.records.photos.map(({ localUri }) => {
    const path = `${fileStorage.documentDirectory}/${localUri}`;
    return fileStorage.hasPath(path) ? strFromU8(fileStorage.readBytes(path)) : null;
  });
  return { ...collection, photoContents };
}

export function listDocumentFiles({ fileStorage }: TestContext) {
  return fileStorage.listFilePaths(fileStorage.documentDirectory);
}
