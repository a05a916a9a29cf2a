import type { Photo } from '../domain/photo';
import { insertRows, selectRowsInChunks, updateRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export function findPhoto(executor: SqlExecutor, id: string): Promise<Photo | null> {
  return executor.selectFirstRow('SELECT * FROM photos WHERE id = ?', [id]);
}

/** Newest first. */
export function listPropagationPhotos(
  executor: SqlExecutor,
  propagationId: string,
): Promise<Photo[]> {
  return executor.selectRows(
    `SELECT * FROM photos WHERE propagationId = ?
     ORDER BY takenDate DESC, takenAt DESC, rowid DESC`,
    [propagationId],
  );
}

export async function listPropagationPhotoUris(
  executor: SqlExecutor,
  propagationIds: readonly string[],
): Promise<string[]> {
  const photos = await selectRowsInChunks<Pick<Photo, 'localUri'>>(
    executor,
    propagationIds,
    (placeholders) => `SELECT localUri FROM photos WHERE propagationId IN (${placeholders})`,
  );
  return photos.map((photo) => photo.localUri);
}

export function countPropagationPhotos(
  executor: SqlExecutor,
  propagationId: string,
): Promise<number> {
  return executor.selectCount('SELECT count(*) AS count FROM photos WHERE propagationId = ?', [
    propagationId,
  ]);
}

export function insertPhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  return insertRows(executor, 'photos', photos);
}

export function updatePhoto(executor: SqlExecutor, photo: Photo): Promise<void> {
  return updateRow(executor, 'photos', photo);
}

export function deletePhotoRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM photos WHERE id = ?', [id]);
}
