import { deleteRestorePointRow } from '../../database/restorePointRepository';
import type { AppContext } from '../AppContext';
import { deleteScratchDatabase } from './databaseFiles';
import { getRestoreRootDirectory } from './restorePaths';
import { runRestoreOperation } from './runRestoreOperation';

export function discardRestorePoint(context: AppContext, restorePointId: string): Promise<void> {
  return runRestoreOperation(context, () =>
    context.database.runTransaction((transaction) =>
      deleteRestorePointRow(transaction, restorePointId),
    ),
  );
}

/** Deletes the files of every restore point. Call it after `deleteRestorePointRows` has committed. */
export async function deleteRestoreCopies(context: AppContext): Promise<void> {
  await context.fileStorage.deletePath(getRestoreRootDirectory(context.fileStorage));
  await deleteScratchDatabase(context);
}
