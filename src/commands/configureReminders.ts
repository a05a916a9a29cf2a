import { t } from '../i18n/i18n';
import type { AppContext } from './AppContext';
import { waitForDeviceSync } from './device-sync/syncDeviceState';
import { recordWaterChange } from './propagations/waterChanges';
import { recordUnexpectedError } from './recordUnexpectedError';

async function handleWaterChangeAction(context: AppContext, propagationId: string): Promise<void> {
  try {
    await recordWaterChange(context, { propagationId });
    // The system can stop the process as soon as this handler resolves.
    await waitForDeviceSync(context);
  } catch (error) {
    recordUnexpectedError(context, error);
  }
}

/** Runs outside React, because the reminder's action also works while the app is closed. */
export function configureReminders(context: AppContext): void {
  context.reminders.configure({
    channelName: t('reminders.channelName'),
    actionTitle: t('reminders.action'),
    onWaterChangeAction: (propagationId) => handleWaterChangeAction(context, propagationId),
  });
}
