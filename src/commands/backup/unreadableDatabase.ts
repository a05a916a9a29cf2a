import { readCollection } from '../../database/collectionRepository';
import { findRestorePoint, insertRestorePoint } from '../../database/restorePointRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Collection } from '../../domain/collection';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentTimestamp } from '../currentTime';
import { UserFacingError } from '../UserFacingError';
import {
  deleteDatabaseFiles,
  getKeptDatabasePath,
  listExistingSuffixes,
  runWithScratchDatabase,
} from './databaseFiles';
import { getRestoreDirectory, listPhotoFiles, PENDING_DATABASE_NAME } from './restorePaths';

// The main file moves out last and back first. So while it is in the pending directory, any file at
// the database path is the new one; otherwise it is the unreadable one.

export function moveDatabaseAside(context: AppContext): Promise<void> {
  const { database, databaseDriver, fileStorage } = context;
  const pendingDirectory = getRestoreDirectory(fileStorage, PENDING_DATABASE_NAME);
  return database.runWhileClosed(async () => {
    await fileStorage.createDirectory(pendingDirectory);
    const suffixes = await listExistingSuffixes(context, databaseDriver.databasePath);
    for (const suffix of suffixes.toReversed()) {
      await fileStorage.movePath(
        databaseDriver.databasePath + suffix,
        getKeptDatabasePath(pendingDirectory) + suffix,
      );
    }
  });
}

function moveDatabaseBack(context: AppContext, pendingDirectory: string): Promise<void> {
  const { database, databaseDriver, fileStorage } = context;
  const keptPath = getKeptDatabasePath(pendingDirectory);
  return database.runWhileClosed(async () => {
    if (await fileStorage.pathExists(keptPath)) {
      await deleteDatabaseFiles(context, databaseDriver.databasePath);
    }
    for (const suffix of await listExistingSuffixes(context, keptPath)) {
      await fileStorage.movePath(keptPath + suffix, databaseDriver.databasePath + suffix);
    }
    await fileStorage.deletePath(pendingDirectory);
  });
}

/** Its rows are unknown, so it keeps every photo file that is stored now. */
export async function createUnreadableRestorePoint(
  { clock, fileStorage }: AppContext,
  transaction: SqlExecutor,
): Promise<void> {
  const photoFiles = await listPhotoFiles(fileStorage, fileStorage.documentDirectory);
  const summary = { propagationCount: 0, plantCount: 0, photoCount: photoFiles.size };
  await insertRestorePoint(
    transaction,
    { id: createId(), kind: 'unreadable', createdAt: getCurrentTimestamp(clock), ...summary },
    [...photoFiles.keys()],
  );
}

/** While this is true, the database at `databasePath` can be an empty one that will be deleted. */
export function hasPendingDatabase({ fileStorage }: AppContext): Promise<boolean> {
  return fileStorage.pathExists(getRestoreDirectory(fileStorage, PENDING_DATABASE_NAME));
}

/**
 * Ends what `moveDatabaseAside` began: the files join their restore point if the restore committed,
 * and otherwise move back. At launch, this must finish before anything else reads the database.
 */
export async function resolvePendingDatabase(context: AppContext): Promise<void> {
  const { database, fileStorage } = context;
  const pendingDirectory = getRestoreDirectory(fileStorage, PENDING_DATABASE_NAME);
  if (!(await hasPendingDatabase(context))) {
    return;
  }
  const isMovedAside = await fileStorage.pathExists(getKeptDatabasePath(pendingDirectory));
  const restorePoint = isMovedAside ? await findRestorePoint(database) : null;
  if (restorePoint) {
    await fileStorage.movePath(pendingDirectory, getRestoreDirectory(fileStorage, restorePoint.id));
  } else {
    await moveDatabaseBack(context, pendingDirectory);
  }
}

/** Tries a copy of the kept files, which an app update or freed storage can have made readable. */
export function readKeptDatabase(context: AppContext, directory: string): Promise<Collection> {
  const keptPath = getKeptDatabasePath(directory);
  return runWithScratchDatabase(context, async (database, scratchPath) => {
    await context.fileStorage.copyFile(keptPath, scratchPath);
    const [, ...journalSuffixes] = await listExistingSuffixes(context, keptPath);
    for (const suffix of journalSuffixes) {
      await context.fileStorage.copyFile(keptPath + suffix, scratchPath + suffix);
    }
    return database.runTransaction(readCollection).catch(() => {
      throw new UserFacingError(
        'the kept database is unreadable',
        t('backup.copies.stillUnreadable'),
      );
    });
  });
}
