import type { AppContext } from './AppContext';
import { deleteUnreferencedFiles } from './backup/deleteUnreferencedFiles';
import { publishChange } from './commitWrite';
import { syncDeviceState } from './device-sync/syncDeviceState';
import { refreshEntitlement } from './premium/entitlement';
import { applyDiagnosticsConsent } from './settings/diagnosticsConsent';
import { deleteSharedFiles } from './shareDirectory';

/** Background work after the database has opened. A failure is logged and stops nothing else. */
export async function runLaunchTasks(context: AppContext): Promise<void> {
  const tasks = [
    applyDiagnosticsConsent(context),
    syncDeviceState(context, { rewriteAllReminders: true }),
    refreshEntitlement(context),
    deleteSharedFiles(context.fileStorage),
    deleteUnreferencedFiles(context),
    context.photoPicker.deleteTemporaryFiles(),
  ];
  await Promise.all(tasks.map((task) => task.catch(context.crashReporter.recordError)));
}

/** The date, time zone, permissions and subscription can all change in the background. */
export async function runForegroundTasks(context: AppContext): Promise<void> {
  publishChange(context);
  await refreshEntitlement(context);
}
