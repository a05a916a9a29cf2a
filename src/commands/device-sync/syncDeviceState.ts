import type { AppContext } from '../AppContext';
import { dismissOutdatedReminders, syncReminders } from './syncReminders';
import { syncWidgetSnapshot } from './syncWidgetSnapshot';

interface SyncOptions {
  /** A force-stop on Android clears the alarms, although their reminders are still listed. */
  rewriteAllReminders?: boolean;
}

/** Derives the reminders and the widget snapshot from the database. Never rejects. */
export function syncDeviceState(
  context: AppContext,
  { rewriteAllReminders = false }: SyncOptions = {},
): Promise<void> {
  const { recordError } = context.crashReporter;
  return context.deviceSyncMutex.runExclusive(async () => {
    await dismissOutdatedReminders(context).catch(recordError);
    await syncReminders(context, rewriteAllReminders).catch(recordError);
    await syncWidgetSnapshot(context).catch(recordError);
  });
}

/** Resolves when every sync requested so far has finished. */
export function waitForDeviceSync(context: AppContext): Promise<void> {
  return context.deviceSyncMutex.runExclusive(() => undefined);
}
