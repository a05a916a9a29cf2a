import { expect, test } from '../fixtures';
import { chooseFiles, getButton, pressButton, pressTab, receiveSharedFile } from '../userActions';

const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };

test('backup, restore and kept copies', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: 'sample', premium: '1' });
  await pressTab(page, 'Settings');
  await pressButton(page, /^Back up or restore/);
  const backupPath = await receiveSharedFile(page, 'Back up now');
  await captureScreen('backup');

  await chooseFiles(page, 'Choose a backup file', backupPath);
  await getButton(page, 'Restore').waitFor();
  await captureScreen('backup-restore-confirmation');

  await pressButton(page, 'Restore');
  await pressTab(page, 'Settings');
  await pressButton(page, /^Undo restore/);
  await getButton(page, 'Discard copy').scrollIntoViewIfNeeded();
  await captureScreen('backup-kept-copy');

  await pressButton(page, 'Undo restore');
  await captureScreen('backup-undo-confirmation');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard copy');
  await captureScreen('backup-discard-confirmation');
});

test('backup for a free user, and a refused file', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Restore from a backup');
  await captureScreen('backup-locked');

  await chooseFiles(page, 'Choose a backup file', TEXT_FILE);
  await captureScreen('backup-refused-file');
});

test('a database that does not open', async ({ page, openApp, captureScreen, consoleErrors }) => {
  await openApp({ scenario: 'unreadable-database' });
  await getButton(page, 'Restore from a backup').waitFor();
  await captureScreen('database-error');

  expect(consoleErrors.splice(0).join()).toContain('not a database');
});
