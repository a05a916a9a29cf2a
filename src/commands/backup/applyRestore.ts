import { PHOTO_DIRECTORY } from '../../domain/photo';
import { hasWaterSchedule } from '../../domain/waterSchedule';
import type { AppContext } from '../AppContext';
import { publishChange } from '../commitWrite';
import { requestReminderPermission } from '../device-sync/requestReminderPermission';
import { getPhotoPath } from '../photoFiles';
import { refreshEntitlement } from '../premium/entitlement';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import type { PreparedRestore } from './prepareRestore';
import { createRestorePoint, replaceCollection } from './replaceCollection';
import { listPhotoFiles } from './restorePaths';
import {
  createUnreadableRestorePoint,
  moveDatabaseAside,
  resolvePendingDatabase,
} from './unreadableDatabase';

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

/**
 * All or nothing: until the transaction commits, it only adds files that nothing refers to. The
 * clean-up below also runs at launch, which covers a process that is killed part-way.
 */
export async function applyRestore(context: AppContext, restore: PreparedRestore): Promise<void> {
  const { recordError } = context.crashReporter;
  try {
    await commitRestore(context, restore);
  } finally {
    await resolvePendingDatabase(context)
      .then(() => deleteUnreferencedFiles(context))
      .catch(recordError);
  }
  publishChange(context);
  void refreshEntitlement(context);
  if (restore.collection.records.propagations.some(hasWaterSchedule)) {
    void requestReminderPermission(context);
  }
}
