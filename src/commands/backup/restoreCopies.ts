import { deleteRestorePointRow } from '../../database/restorePointRepository';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { deleteScratchDatabase } from './databaseFiles';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { getRestoreRootDirectory } from './restorePaths';

export async function discardRestorePoint(
  context: AppContext,
  restorePointId: string,
): Promise<void> {
  await commitWrite(context, (transaction) => deleteRestorePointRow(transaction, restorePointId));
  await deleteUnreferencedFiles(context).catch(context.crashReporter.recordError);
}

/** Deletes the files of every restore point. Call it after `deleteRestorePointRows` has committed. */
export async function deleteRestoreCopies(context: AppContext): Promise<void> {
  await context.fileStorage.deletePath(getRestoreRootDirectory(context.fileStorage));
  await deleteScratchDatabase(context);
}
