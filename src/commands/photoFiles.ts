import { isPhotoReferenced } from '../database/restorePointRepository';
import type { FileStorage } from '../services/FileStorage';
import type { AppContext } from './AppContext';

export function getPhotoPath(fileStorage: FileStorage, localUri: string): string {
  return `${fileStorage.documentDirectory}/${localUri}`;
}

/**
 * For files that no row refers to, outside a transaction. A file that a restore point needs remains.
 * A failure is logged, because the write itself is complete.
 */
export async function deletePhotoFiles(
  { database, fileStorage, crashReporter }: AppContext,
  localUris: readonly string[],
): Promise<void> {
  for (const localUri of localUris) {
    try {
      if (!(await isPhotoReferenced(database, localUri))) {
        await fileStorage.deletePath(getPhotoPath(fileStorage, localUri));
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }
}

/** For the output of the picker or the resizer. A failure is logged. */
export function deleteTemporaryFile(
  { fileStorage, crashReporter }: AppContext,
  path: string,
): Promise<void> {
  return fileStorage.deletePath(path).catch(crashReporter.recordError);
}
