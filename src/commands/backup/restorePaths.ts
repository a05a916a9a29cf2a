import { PHOTO_DIRECTORY } from '../../domain/photo';
import type { DirectoryEntry, FileStorage } from '../../services/FileStorage';

/** The unpacked backup that is being checked or restored. */
export const STAGING_NAME = 'staging';
/** An unreadable database, until the restore that replaces it has committed. */
export const PENDING_DATABASE_NAME = 'pending-database';

export function getRestoreRootDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.documentDirectory}/restore`;
}

/** `name` is a restore point id or the name of a temporary directory. */
export function getRestoreDirectory(fileStorage: FileStorage, name: string): string {
  return `${getRestoreRootDirectory(fileStorage)}/${name}`;
}

/** The photo files of the document directory or of an unpacked backup, by `localUri`. */
export async function listPhotoFiles(
  fileStorage: FileStorage,
  rootDirectory: string,
): Promise<Map<string, DirectoryEntry>> {
  const entries = await fileStorage.listDirectory(`${rootDirectory}/${PHOTO_DIRECTORY}`);
  const files = entries.filter((entry) => !entry.isDirectory);
  return new Map(files.map((file) => [`${PHOTO_DIRECTORY}/${file.name}`, file]));
}
