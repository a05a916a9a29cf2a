import type { Photo } from '../domain/photo';
import { insertRows } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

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

export function insertPhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  return insertRows(executor, 'photos', photos);
}
