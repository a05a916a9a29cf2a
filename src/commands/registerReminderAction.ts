import { t } from '../i18n/i18n';
import type { AppContext } from './AppContext';
import { syncDeviceState } from './device-sync/syncDeviceState';
import { recordWaterChange } from './propagations/waterChanges';
import { UserFacingError } from './UserFacingError';

/** An entry point calls this outside React, because the action also runs while the app is closed. */
export function registerReminderAction(context: AppContext): void {
  context.reminders.registerWaterChangeAction(t('reminders.action'), async (propagationId) => {
    try {
      await recordWaterChange(context, { propagationId });
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        context.crashReporter.recordError(error);
      }
    }
    // The system can stop the process as soon as this handler resolves.
    await syncDeviceState(context);
  });
}
