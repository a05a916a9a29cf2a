import { listReferencedPhotoUris, listRestorePoints } from '../../database/restorePointRepository';
import type { AppContext } from '../AppContext';
import { getRestoreDirectory, getRestoreRootDirectory, listPhotoFiles } from './restorePaths';
import { hasPendingDatabase } from './unreadableDatabase';

async function listObsoleteDirectories({ database, fileStorage }: AppContext): Promise<string[]> {
  const entries = await fileStorage.listDirectory(getRestoreRootDirectory(fileStorage));
  const restorePoints = await listRestorePoints(database);
  const keptNames = restorePoints.map(({ id }) => id);
  return entries.filter(({ name }) => !keptNames.includes(name)).map(({ path }) => path);
}

async function deleteUnreferencedPhotos({ database, fileStorage }: AppContext): Promise<void> {
  const photoFiles = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  const referencedUris = new Set(await listReferencedPhotoUris(database));
  for (const [localUri, file] of photoFiles) {
    if (!referencedUris.has(localUri)) {
      await fileStorage.deletePath(file.path);
    }
  }
}

/**
 * Cleans up after a restore or a discard, also an interrupted one. Each leaves a directory without
 * a restore point, which is deleted last; an ordinary launch finds none and does not list the photos.
 */
export async function deleteUnreferencedFiles(context: AppContext): Promise<void> {
  if (await hasPendingDatabase(context)) {
    return;
  }
  const obsoleteDirectories = await listObsoleteDirectories(context);
  if (obsoleteDirectories.length > 0) {
    await deleteUnreferencedPhotos(context);
  }
  for (const directory of obsoleteDirectories) {
    await context.fileStorage.deletePath(directory);
  }
}

/** Makes the next `deleteUnreferencedFiles` check the photos, by leaving an obsolete directory. */
export function requestFileCleanup({ fileStorage }: AppContext): Promise<void> {
  return fileStorage.createDirectory(getRestoreDirectory(fileStorage, 'cleanup-request'));
}
