import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { replaceSingleRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

type SettingsRow = Omit<Settings, 'diagnosticsOn'> & { diagnosticsOn: number };

export async function readSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await executor.selectFirstRow<SettingsRow>(
    'SELECT reminderHour, reminderMinute, diagnosticsOn, appearance, lastBackupAt FROM settings',
  );
  return row ? { ...row, diagnosticsOn: row.diagnosticsOn === 1 } : DEFAULT_SETTINGS;
}

export async function updateSettings(
  transaction: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await readSettings(transaction)), ...changes };
  await replaceSingleRow(transaction, 'settings', {
    ...settings,
    diagnosticsOn: Number(settings.diagnosticsOn),
  });
}
