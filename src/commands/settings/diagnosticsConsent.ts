import { readSettings, updateSettings } from '../../database/settingsRepository';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';

/** Makes the crash reporter follow the stored consent. */
export async function applyDiagnosticsConsent({
  database,
  crashReporter,
}: AppContext): Promise<void> {
  const { diagnosticsOn } = await readSettings(database);
  await crashReporter.setCollectionEnabled(diagnosticsOn);
  if (!diagnosticsOn) {
    await crashReporter.deleteUnsentReports();
  }
}

export async function setDiagnosticsConsent(
  context: AppContext,
  diagnosticsOn: boolean,
): Promise<void> {
  if (diagnosticsOn) {
    // Crashlytics stores crashes while collection is disabled, and uploads them once it is enabled.
    await context.crashReporter.deleteUnsentReports();
  }
  await commitWrite(context, (transaction) => updateSettings(transaction, { diagnosticsOn }));
  // The write is complete, and the next launch applies the consent again.
  await applyDiagnosticsConsent(context).catch(context.crashReporter.recordError);
}
