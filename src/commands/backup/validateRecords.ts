import { type CollectionRecords, hasParentCycle } from '../../domain/collection';
import { PHOTO_DIRECTORY } from '../../domain/photo';
import type { AppContext } from '../AppContext';
import { createBackupFileError } from './backupErrors';
import { runWithScratchDatabase } from './databaseFiles';
import { insertRecords } from './replaceCollection';

const PHOTO_URI_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+\\.jpg$`);

function convertConstraintError(error: unknown): never {
  const isConstraintError = error instanceof Error && /constraint/i.test(error.message);
  throw isConstraintError ? createBackupFileError('invalidRecords', error.message) : error;
}

/** Inserts the records into a temporary database, so that the schema's own constraints check them. */
export async function validateRecords(
  context: AppContext,
  records: CollectionRecords,
): Promise<void> {
  if (records.photos.some(({ localUri }) => !PHOTO_URI_PATTERN.test(localUri))) {
    throw createBackupFileError('unsafePath', `a localUri is not a file in ${PHOTO_DIRECTORY}/`);
  }
  if (hasParentCycle(records)) {
    throw createBackupFileError('parentCycle', 'a plant is its own ancestor');
  }
  await runWithScratchDatabase(context, (database) =>
    database.runTransaction((transaction) => insertRecords(transaction, records)),
  ).catch(convertConstraintError);
}
