import { strToU8 } from 'fflate';
import { getRestoreDirectory } from '../../src/commands/backup/restorePaths';
import { createId } from '../../src/commands/createId';
import { getCurrentTimestamp } from '../../src/commands/currentTime';
import { insertRestorePoint } from '../../src/database/restorePointRepository';
import type { RestorePoint } from '../../src/domain/collection';
import type { SeedContext } from './seedRecords';

/** Writes the rows and the directory of a restore point, without records that could be restored. */
export async function seedRestorePoint(
  { clock, database, fileStorage }: SeedContext,
  kind: RestorePoint['kind'] = 'restore',
): Promise<void> {
  const restorePoint = {
    id: createId(),
    kind,
    createdAt: getCurrentTimestamp(clock),
    propagationCount: 1,
    plantCount: 0,
    photoCount: 1,
  };
  const directory = getRestoreDirectory(fileStorage, restorePoint.id);
  fileStorage.writeBytes(`${directory}/records.json`, strToU8('[]'));
  await database.runTransaction((transaction) =>
    insertRestorePoint(transaction, restorePoint, ['photos/replaced.jpg']),
  );
}
