import type { ArchiveEntry } from '../../services/Archiver';
import type { AppContext } from '../AppContext';
import { assertFreeSpace, BYTES_PER_MEGABYTE, sumByteCounts } from '../freeSpace';
import { createBackupFileError } from './backupErrors';
import { MANIFEST_NAME } from './backupFormat';

// docs/data.md and the messages under `backup.fileErrors` state these limits.
const MAX_ENTRY_COUNT = 1_000_000;
const MAX_TOTAL_BYTE_COUNT = 200_000 * BYTES_PER_MEGABYTE;
const MAX_TOTAL_JSON_BYTE_COUNT = 500 * BYTES_PER_MEGABYTE;
const MAX_JSON_FILE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

/** The database, with its indexes and journal, needs up to this multiple of the JSON size. */
const DATABASE_SIZE_FACTOR = 4;
const ZIP_SIGNATURE = 'PK';

async function listZipEntries(
  { archiver, fileStorage }: AppContext,
  zipPath: string,
): Promise<ArchiveEntry[]> {
  if ((await fileStorage.readFileHeader(zipPath, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    throw createBackupFileError('notZip', `the file does not start with "${ZIP_SIGNATURE}"`);
  }
  return archiver.listEntries(zipPath).catch(() => {
    throw createBackupFileError('truncated', 'the central directory of the ZIP is unreadable');
  });
}

function isOutsideArchive({ path }: ArchiveEntry): boolean {
  return /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');
}

/** Zipping an unpacked backup again can put the manifest inside one or more directories. */
function findManifestPath(files: readonly ArchiveEntry[]): string {
  const [manifestPath] = files
    .map(({ path }) => path)
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_NAME}`))
    .sort((first, second) => first.length - second.length);
  if (manifestPath !== undefined) {
    return manifestPath;
  }
  const visibleFiles = files.filter(({ path }) => !/(^|\/)\./.test(path));
  const hasOnlyPhotos =
    visibleFiles.length > 0 && visibleFiles.every(({ path }) => path.endsWith('.jpg'));
  throw createBackupFileError(
    hasOnlyPhotos ? 'photoExport' : 'notBackup',
    `the archive has no ${MANIFEST_NAME}`,
  );
}

/** Checks what can be known without unpacking, and returns the manifest's path in the archive. */
export async function inspectArchive(context: AppContext, zipPath: string): Promise<string> {
  const entries = await listZipEntries(context, zipPath);
  if (entries.some(isOutsideArchive)) {
    throw createBackupFileError('unsafePath', 'an entry path leaves the archive');
  }
  const files = entries.filter((entry) => !entry.isDirectory);
  const manifestPath = findManifestPath(files);

  const jsonFiles = files.filter(({ path }) => path.endsWith('.json'));
  const byteCount = sumByteCounts(files);
  const jsonByteCount = sumByteCounts(jsonFiles);
  if (
    entries.length > MAX_ENTRY_COUNT ||
    byteCount > MAX_TOTAL_BYTE_COUNT ||
    jsonByteCount > MAX_TOTAL_JSON_BYTE_COUNT ||
    jsonFiles.some((file) => file.byteCount > MAX_JSON_FILE_BYTE_COUNT)
  ) {
    throw createBackupFileError(
      'tooLarge',
      `${entries.length} entries with byteCount ${byteCount} and jsonByteCount ${jsonByteCount} exceed a limit`,
    );
  }
  await assertFreeSpace(context.fileStorage, byteCount + jsonByteCount * DATABASE_SIZE_FACTOR);
  return manifestPath;
}
