import {
  deleteCollectionRows,
  hasForeignKeyViolation,
  insertCollectionRows,
  readCollection,
} from '../../database/collectionRepository';
import { readLastJarNumber, writeLastJarNumber } from '../../database/jarNumberRepository';
import { insertRestorePoint } from '../../database/restorePointRepository';
import { updateSettings } from '../../database/settingsRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import {
  type Collection,
  type CollectionRecords,
  isCollectionEmpty,
  summarizeRecords,
} from '../../domain/collection';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { deriveStoredFields } from '../propagations/savePropagation';
import { createBackupFileError } from './backupErrors';
import { writeCollectionFiles } from './collectionFiles';
import { getRestoreDirectory } from './restorePaths';

/** Checks the foreign keys itself: Android does not roll back a transaction whose COMMIT they fail. */
export async function insertRecords(
  transaction: SqlExecutor,
  records: CollectionRecords,
): Promise<void> {
  await insertCollectionRows(transaction, {
    ...records,
    propagations: records.propagations.map(deriveStoredFields),
  });
  if (await hasForeignKeyViolation(transaction)) {
    throw createBackupFileError('danglingRecords', 'a record refers to a missing record');
  }
}

/** Copies the current collection to a new restore point, unless it is empty. */
export async function createRestorePoint(
  { clock, fileStorage }: AppContext,
  transaction: SqlExecutor,
  kind: 'restore' | 'undo',
): Promise<void> {
  const collection = await readCollection(transaction);
  const summary = summarizeRecords(collection.records);
  if (isCollectionEmpty(summary)) {
    return;
  }
  const id = createId();
  const createdAt = getCurrentTimestamp(clock);
  const photoUris = collection.records.photos.map((photo) => photo.localUri);
  await writeCollectionFiles(
    fileStorage,
    getRestoreDirectory(fileStorage, id),
    collection,
    createdAt,
  );
  await insertRestorePoint(transaction, { id, kind, createdAt, ...summary }, photoUris);
}

export async function replaceCollection(
  transaction: SqlExecutor,
  { records, lastJarNumber, preferences }: Collection,
): Promise<void> {
  await deleteCollectionRows(transaction);
  await insertRecords(transaction, records);
  await updateSettings(transaction, preferences);
  // A number issued on either side can be written on a jar, so neither is reused.
  const highestJarNumber = records.propagations.reduce(
    (highest, { jarNumber }) => Math.max(highest, jarNumber),
    Math.max(lastJarNumber, await readLastJarNumber(transaction)),
  );
  await writeLastJarNumber(transaction, highestJarNumber);
}
