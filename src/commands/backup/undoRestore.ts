import { deleteRestorePointRow } from '../../database/restorePointRepository';
import type { Collection, RestorePoint } from '../../domain/collection';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { UserFacingError } from '../UserFacingError';
import { readCollectionFiles, readManifest } from './collectionFiles';
import { createRestorePoint, replaceCollection } from './replaceCollection';
import { getRestoreDirectory } from './restorePaths';
import { runRestoreOperation } from './runRestoreOperation';
import { readKeptDatabase } from './unreadableDatabase';

async function readRestorePoint(
  context: AppContext,
  { id, kind }: RestorePoint,
): Promise<Collection> {
  const { fileStorage } = context;
  const directory = getRestoreDirectory(fileStorage, id);
  // Android's cloud backup brings the database to a new phone without these files.
  if (!(await fileStorage.pathExists(directory))) {
    throw new UserFacingError(`restore point ${id} has no directory`, t('backup.copies.missing'));
  }
  return kind === 'unreadable'
    ? readKeptDatabase(context, directory)
    : readCollectionFiles(fileStorage, directory, await readManifest(fileStorage, directory));
}

async function commitUndo(context: AppContext, restorePoint: RestorePoint): Promise<void> {
  const { id, kind } = restorePoint;
  const collection = await readRestorePoint(context, restorePoint);
  await context.database.runTransaction(async (transaction) => {
    await createRestorePoint(context, transaction, kind === 'undo' ? 'restore' : 'undo');
    // A damaged database can return only some of its rows, so it stays until the user discards it.
    if (kind !== 'unreadable') {
      await deleteRestorePointRow(transaction, id);
    }
    await replaceCollection(transaction, collection);
  });
}

/** Brings a restore point back. The data that it replaces becomes a restore point in turn. */
export function undoRestore(context: AppContext, restorePoint: RestorePoint): Promise<void> {
  return runRestoreOperation(context, () => commitUndo(context, restorePoint));
}
