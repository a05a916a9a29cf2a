import type { RestorePoint } from '../domain/collection';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

/** Newest first. */
export function listRestorePoints(executor: SqlExecutor): Promise<RestorePoint[]> {
  return executor.selectRows('SELECT * FROM restorePoints ORDER BY rowid DESC');
}

/** Returns the newest one. */
export async function findRestorePoint(executor: SqlExecutor): Promise<RestorePoint | null> {
  const [restorePoint] = await listRestorePoints(executor);
  return restorePoint ?? null;
}

/** The files of `photoUris` stay in the photo directory for as long as the restore point exists. */
export async function insertRestorePoint(
  transaction: SqlExecutor,
  restorePoint: RestorePoint,
  photoUris: readonly string[],
): Promise<void> {
  await insertRows(transaction, 'restorePoints', [restorePoint]);
  await insertRows(
    transaction,
    'restorePointPhotos',
    photoUris.map((localUri) => ({ restorePointId: restorePoint.id, localUri })),
  );
}

export function deleteRestorePointRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM restorePoints WHERE id = ?', [id]);
}

export function deleteRestorePointRows(executor: SqlExecutor): Promise<void> {
  return executor.executeStatement('DELETE FROM restorePoints');
}

/** Whether the collection or any restore point needs this photo file. */
export async function isPhotoReferenced(executor: SqlExecutor, localUri: string): Promise<boolean> {
  const row = await executor.selectFirstRow(
    `SELECT 1 FROM photos WHERE localUri = ?
     UNION ALL SELECT 1 FROM restorePointPhotos WHERE localUri = ?`,
    [localUri, localUri],
  );
  return row !== null;
}

/** The photo files that the collection or any restore point needs. */
export async function listReferencedPhotoUris(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.selectRows<{ localUri: string }>(
    'SELECT localUri FROM photos UNION SELECT localUri FROM restorePointPhotos',
  );
  return rows.map((row) => row.localUri);
}
