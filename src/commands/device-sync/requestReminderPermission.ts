import type { AppContext } from '../AppContext';
import { publishChange } from '../commitWrite';

/**
 * Shows the system prompt if it has never been shown. Call it after a write that starts a water
 * schedule. Never rejects.
 */
export async function requestReminderPermission(context: AppContext): Promise<void> {
  try {
    if ((await context.reminders.permission()) === 'undetermined') {
      await context.reminders.requestPermission();
      publishChange(context);
    }
  } catch (error) {
    context.crashReporter.recordError(error);
  }
}
