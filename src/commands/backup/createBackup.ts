import { readCollection } from '../../database/collectionRepository';
import { updateSettings } from '../../database/settingsRepository';
import type { ArchiveOptions } from '../../services/Archiver';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { getCurrentDate, getCurrentTimestamp } from '../currentTime';
import { assertPremium } from '../premium/entitlement';
import { type ArchiveResult, shareArchive } from '../shareArchive';
import { serializeCollection } from './collectionFiles';

export async function createBackup(
  context: AppContext,
  options: ArchiveOptions = {},
): Promise<ArchiveResult> {
  await assertPremium(context);
  const createdAt = getCurrentTimestamp(context.clock);
  const collection = await context.database.runTransaction(readCollection);
  const request = {
    directoryName: 'backup',
    fileName: `rootkin-backup-${getCurrentDate(context.clock)}.zip`,
    textFiles: serializeCollection(collection, createdAt),
    photos: collection.records.photos.map(({ localUri }) => ({ entryPath: localUri, localUri })),
  };
  const result = await shareArchive(context, request, options);
  if (result.status === 'shared') {
    await commitWrite(context, (transaction) =>
      updateSettings(transaction, { lastBackupAt: createdAt }),
    );
  }
  return result;
}
