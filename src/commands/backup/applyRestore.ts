import { PHOTO_DIRECTORY } from '../../domain/photo';
import { hasWaterSchedule } from '../../domain/waterSchedule';
import type { AppContext } from '../AppContext';
import { requestReminderPermission } from '../device-sync/requestReminderPermission';
import { getPhotoPath } from '../photoFiles';
import { refreshEntitlement } from '../premium/entitlement';
import type { PreparedRestore } from './prepareRestore';
import { createRestorePoint, replaceCollection } from './replaceCollection';
import { listPhotoFiles } from './restorePaths';
import { runRestoreOperation } from './runRestoreOperation';
import { createUnreadableRestorePoint, moveDatabaseAside } from './unreadableDatabase';

/** A photo file never changes, so one that is already stored under the same name stays. */
async function installPhotoFiles(
  { fileStorage }: AppContext,
  { collection, directory }: PreparedRestore,
): Promise<void> {
  const archivedFiles = await listPhotoFiles(fileStorage, directory);
  const storedFiles = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  await fileStorage.createDirectory(getPhotoPath(fileStorage, PHOTO_DIRECTORY));
  for (const { localUri } of collection.records.photos) {
    const archivedFile = archivedFiles.get(localUri);
    if (archivedFile && !storedFiles.has(localUri)) {
      await fileStorage.movePath(archivedFile.path, getPhotoPath(fileStorage, localUri));
    }
  }
}

async function commitRestore(context: AppContext, restore: PreparedRestore): Promise<void> {
  const isDatabaseUnreadable = restore.currentSummary === null;
  if (isDatabaseUnreadable) {
    await moveDatabaseAside(context);
  }
  await context.database.runTransaction(async (transaction) => {
    if (isDatabaseUnreadable) {
      await createUnreadableRestorePoint(context, transaction);
    } else {
      await createRestorePoint(context, transaction, 'restore');
    }
    await installPhotoFiles(context, restore);
    await replaceCollection(transaction, restore.collection);
  });
}

/** All or nothing: until the transaction commits, it only adds files that nothing refers to. */
export async function applyRestore(context: AppContext, restore: PreparedRestore): Promise<void> {
  await runRestoreOperation(context, () => commitRestore(context, restore));
  void refreshEntitlement(context);
  if (restore.collection.records.propagations.some(hasWaterSchedule)) {
    void requestReminderPermission(context);
  }
}
