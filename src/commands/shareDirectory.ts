import type { FileStorage } from '../services/FileStorage';

function getShareRootDirectory(fileStorage: FileStorage): string {
  return `${fileStorage.cacheDirectory}/share`;
}

/**
 * Returns an empty directory for one kind of shared file. Its previous content is deleted only now,
 * because the receiving app can read a file after the share sheet has closed.
 */
export async function prepareShareDirectory(
  fileStorage: FileStorage,
  name: string,
): Promise<string> {
  const directory = `${getShareRootDirectory(fileStorage)}/${name}`;
  await fileStorage.deletePath(directory);
  await fileStorage.createDirectory(directory);
  return directory;
}

export function deleteSharedFiles(fileStorage: FileStorage): Promise<void> {
  return fileStorage.deletePath(getShareRootDirectory(fileStorage));
}
