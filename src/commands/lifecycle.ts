import { readSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import type { AppContext } from './AppContext';
import { deleteUnreferencedFiles } from './backup/deleteUnreferencedFiles';
import { hasPendingDatabase, resolvePendingDatabase } from './backup/unreadableDatabase';
import { publishChange } from './commitWrite';
import { syncDeviceState } from './device-sync/syncDeviceState';
import { refreshEntitlement } from './premium/entitlement';
import { applyDiagnosticsConsent } from './settings/diagnosticsConsent';
import { deleteSharedFiles } from './shareDirectory';

/** The first read of a launch or a retry. It completes or rolls back an interrupted restore first. */
export async function readStartupSettings(context: AppContext): Promise<Settings> {
  if (await hasPendingDatabase(context)) {
    await context.restoreMutex.runExclusive(() => resolvePendingDatabase(context));
  }
  return readSettings(context.database);
}

/** Background work after the database has opened. A failure is logged and stops nothing else. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
  const tasks = [
    applyDiagnosticsConsent(context),
    syncDeviceState(context, { rewriteAllReminders: true }),
    refreshEntitlement(context),
    deleteSharedFiles(context.fileStorage),
    context.restoreMutex.runExclusive(() => deleteUnreferencedFiles(context)),
    context.photoPicker.deleteTemporaryFiles(),
  ];
  await Promise.all(tasks.map((task) => task.catch(context.crashReporter.recordError)));
}

/** The date, time zone, permissions and subscription can all change in the background. */
export async function runForegroundTasks(context: AppContext): Promise<void> {
  publishChange(context);
  await refreshEntitlement(context);
}
