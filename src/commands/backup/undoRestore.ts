import { deleteRestorePointRow } from '../../database/restorePointRepository';
import type { Collection, RestorePoint } from '../../domain/collection';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { UserFacingError } from '../UserFacingError';
import { readCollectionFiles, readManifest } from './collectionFiles';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { createRestorePoint, replaceCollection } from './replaceCollection';
import { getRestoreDirectory } from './restorePaths';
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

/** Brings a restore point back. The data that it replaces becomes a restore point in turn. */
export async function undoRestore(context: AppContext, restorePoint: RestorePoint): Promise<void> {
  const collection = await readRestorePoint(context, restorePoint);
  try {
    await commitWrite(context, async (transaction) => {
      await createRestorePoint(
        context,
        transaction,
        restorePoint.kind === 'undo' ? 'restore' : 'undo',
      );
      await deleteRestorePointRow(transaction, restorePoint.id);
      await replaceCollection(transaction, collection);
    });
  } finally {
    await deleteUnreferencedFiles(context).catch(context.crashReporter.recordError);
  }
}
