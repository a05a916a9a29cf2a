import type { SqlExecutor } from '../database/SqlExecutor';
import type { AppContext } from './AppContext';
import { syncDeviceState } from './device-sync/syncDeviceState';

/** Refreshes the screens, and starts a sync of the reminders and the widget without awaiting it. */
export function publishChange(context: AppContext): void {
  context.changeListeners.forEach((listener) => listener());
  void syncDeviceState(context);
}

/** The path of every write: one transaction, then `publishChange`. */
export async function commitWrite<Result>(
  context: AppContext,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.runTransaction(work);
  publishChange(context);
  return result;
}
