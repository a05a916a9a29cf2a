import { passesIntegrityCheck, readCollectionSummary } from '../../database/collectionRepository';
import type { Collection, CollectionSummary } from '../../domain/collection';
import type { Timestamp } from '../../domain/localTime';
import type { ArchiveOptions } from '../../services/Archiver';
import type { AppContext } from '../AppContext';
import { assertNotAborted } from '../assertNotAborted';
import { prepareShareDirectory } from '../shareDirectory';
import { createBackupFileError } from './backupErrors';
import { type Manifest, MANIFEST_NAME } from './backupFormat';
import { readCollectionFiles, readManifest } from './collectionFiles';
import { inspectArchive } from './inspectArchive';
import { getRestoreDirectory, listPhotoFiles, STAGING_NAME } from './restorePaths';
import { resolvePendingDatabase } from './unreadableDatabase';
import { validateRecords } from './validateRecords';

// docs/data.md and the message `backup.fileErrors.tooManyRecords` state this limit.
const MAX_RECORD_COUNT = 1_000_000;

/** A backup that is unpacked and valid. Pass it to `applyRestore`, or call `abandonRestore`. */
export interface PreparedRestore {
  collection: Collection;
  /** The directory that holds the manifest. */
  directory: string;
  createdAt: Timestamp;
  missingPhotoCount: number;
  /** What it would replace. Null when the current database is unreadable. */
  currentSummary: CollectionSummary | null;
}

export function abandonRestore({ fileStorage }: AppContext): Promise<void> {
  return fileStorage.deletePath(getRestoreDirectory(fileStorage, STAGING_NAME));
}

function throwExtractionError(): never {
  throw createBackupFileError('truncated', 'the archive could not be extracted');
}

function assertRecordCountWithinLimit({ recordCounts }: Manifest): void {
  const recordCount = Object.values(recordCounts).reduce((sum, count) => sum + count, 0);
  if (recordCount > MAX_RECORD_COUNT) {
    throw createBackupFileError(
      'tooManyRecords',
      `recordCount ${recordCount} exceeds ${MAX_RECORD_COUNT}`,
    );
  }
}

async function countMissingPhotos(
  { fileStorage }: AppContext,
  { records }: Collection,
  directory: string,
): Promise<number> {
  const archivedFiles = await listPhotoFiles(fileStorage, directory);
  const storedFiles = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  return records.photos.filter(
    ({ localUri }) => !archivedFiles.has(localUri) && !storedFiles.has(localUri),
  ).length;
}

async function readCurrentSummary(context: AppContext): Promise<CollectionSummary | null> {
  const { database } = context;
  // The rollback of an earlier attempt can have failed.
  await resolvePendingDatabase(context);
  const isReadable = await passesIntegrityCheck(database).catch(() => false);
  return isReadable ? readCollectionSummary(database) : null;
}

async function unpackBackup(
  context: AppContext,
  zipPath: string,
  options: ArchiveOptions,
): Promise<PreparedRestore> {
  const { archiver, fileStorage } = context;
  const stagingDirectory = getRestoreDirectory(fileStorage, STAGING_NAME);
  await abandonRestore(context);
  const manifestPath = await inspectArchive(context, zipPath);
  const directory = `${stagingDirectory}/${manifestPath}`.slice(0, -`/${MANIFEST_NAME}`.length);

  // The manifest alone comes first, so that an unusable backup is refused before the slow part.
  await fileStorage.createDirectory(stagingDirectory);
  await archiver
    .extractArchive(zipPath, stagingDirectory, { entryPaths: [manifestPath] })
    .catch(throwExtractionError);
  const manifest = await readManifest(fileStorage, directory);
  assertRecordCountWithinLimit(manifest);

  await archiver.extractArchive(zipPath, stagingDirectory, options).catch(throwExtractionError);
  const collection = await readCollectionFiles(fileStorage, directory, manifest);
  await validateRecords(context, collection.records);
  return {
    collection,
    directory,
    createdAt: manifest.createdAt,
    missingPhotoCount: await countMissingPhotos(context, collection, directory),
    currentSummary: await readCurrentSummary(context),
  };
}

async function pickAndUnpackBackup(
  context: AppContext,
  options: ArchiveOptions,
): Promise<PreparedRestore | null> {
  const { crashReporter, documentPicker, fileStorage } = context;
  const zipPath = `${await prepareShareDirectory(fileStorage, 'restore')}/backup.zip`;
  if (!(await documentPicker.pickFile(zipPath))) {
    return null;
  }
  options.onProgress?.(0);
  try {
    const restore = await unpackBackup(context, zipPath, options);
    assertNotAborted(options.signal);
    return restore;
  } catch (error) {
    await abandonRestore(context).catch(crashReporter.recordError);
    if (options.signal?.aborted) {
      return null;
    }
    throw error;
  } finally {
    await fileStorage.deletePath(zipPath).catch(crashReporter.recordError);
  }
}

/** Asks for a file and validates all of it, changing no data. Returns null when the user cancels. */
export function prepareRestore(
  context: AppContext,
  options: ArchiveOptions = {},
): Promise<PreparedRestore | null> {
  return context.restoreMutex.runExclusive(() => pickAndUnpackBackup(context, options));
}
