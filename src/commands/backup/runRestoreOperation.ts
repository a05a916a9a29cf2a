import type { AppContext } from '../AppContext';
import { publishChange } from '../commitWrite';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles';
import { resolvePendingDatabase } from './unreadableDatabase';

/**
 * Runs a restore, an undo or a discard, and then its clean-up, which also runs at launch in case the
 * process is killed. The screens refresh last: until then the busy dialog stays open, so the user
 * cannot add a photo whose file the clean-up would find before its row.
 */
export async function runRestoreOperation(
  context: AppContext,
  operation: () => Promise<void>,
): Promise<void> {
  await context.restoreMutex.runExclusive(async () => {
    try {
      await operation();
    } finally {
      await resolvePendingDatabase(context)
        .then(() => deleteUnreferencedFiles(context))
        .catch(context.crashReporter.recordError);
    }
  });
  publishChange(context);
}
