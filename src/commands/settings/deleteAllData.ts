import { deleteCollectionRows } from '../../database/collectionRepository';
import { compactDatabase } from '../../database/compactDatabase';
import { writeLastJarNumber } from '../../database/jarNumberRepository';
import { deleteRestorePointRows } from '../../database/restorePointRepository';
import { updateSettings } from '../../database/settingsRepository';
import { PHOTO_DIRECTORY } from '../../domain/photo';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { normalizeText } from '../../domain/text';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { requestFileCleanup } from '../backup/deleteUnreferencedFiles';
import { deleteRestoreCopies } from '../backup/restoreCopies';
import { commitWrite } from '../commitWrite';
import { syncWidgetSnapshot } from '../device-sync/syncWidgetSnapshot';
import { getPhotoPath } from '../photoFiles';
import { deleteSharedFiles } from '../shareDirectory';
import { UserFacingError } from '../UserFacingError';
import { applyDiagnosticsConsent } from './diagnosticsConsent';

export interface DeletionResult {
  /** False when the rows are deleted but a file or another copy remains. Deleting again retries. */
  isComplete: boolean;
}

/** Ignores case and spaces, which keyboards and dictation choose for the user. */
export function isDeletionConfirmed(confirmation: string): boolean {
  return normalizeText(confirmation) === normalizeText(t('settings.deleteAll.confirmationWord'));
}

/** A failed step is logged and stops no other step. */
async function deleteResidualData(context: AppContext): Promise<DeletionResult> {
  const { fileStorage, deviceSyncMutex } = context;
  const steps: (() => Promise<void>)[] = [
    () => deviceSyncMutex.runExclusive(() => context.reminders.cancelAll()),
    () => deviceSyncMutex.runExclusive(() => syncWidgetSnapshot(context)),
    () => applyDiagnosticsConsent(context),
    () => fileStorage.deletePath(getPhotoPath(fileStorage, PHOTO_DIRECTORY)),
    () => deleteSharedFiles(fileStorage),
    () => deleteRestoreCopies(context),
    () => context.photoPicker.deleteTemporaryFiles(),
    () => context.images.clearCaches(),
    // Last, because VACUUM needs free space.
    () => compactDatabase(context.database),
  ];
  let isComplete = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      context.crashReporter.recordError(error);
      isComplete = false;
    }
  }
  return { isComplete };
}

/** Deletes everything except the cached entitlement. `confirmation` is the word that the user typed. */
export async function deleteAllData(
  context: AppContext,
  confirmation: string,
): Promise<DeletionResult> {
  if (!isDeletionConfirmed(confirmation)) {
    throw new UserFacingError(
      'confirmation does not equal the confirmation word',
      t('settings.deleteAll.confirmationLabel'),
    );
  }
  // If the process is killed after the commit, the next launch deletes the photo files.
  await requestFileCleanup(context).catch(context.crashReporter.recordError);
  await commitWrite(context, async (transaction) => {
    await deleteCollectionRows(transaction);
    await deleteRestorePointRows(transaction);
    await writeLastJarNumber(transaction, 0);
    await updateSettings(transaction, DEFAULT_SETTINGS);
  });
  return deleteResidualData(context);
}
