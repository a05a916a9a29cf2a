import { expect, test } from '../fixtures';
import { chooseFiles, getButton, pressButton, pressTab, receiveSharedFile } from '../userActions';

const TEXT_FILE = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };

test('backup, restore and kept copies', async ({ page, openApp, captureScreen }) => {
  const context = await openApp({ scenario: 'sample', premium: '1' });
  await pressTab(page, 'Settings');
  await pressButton(page, /^Back up or restore/);
  const backupPath = await receiveSharedFile(page, 'Back up now');
  await captureScreen('backup');

  await chooseFiles(page, 'Choose a backup file', backupPath);
  await getButton(page, 'Restore').waitFor();
  await captureScreen('backup-restore-confirmation');

  await pressButton(page, 'Restore');
  await pressTab(page, 'Settings');
  await page.getByText('Backup restored').waitFor({ state: 'hidden' });
  await getButton(page, 'Delete all data').scrollIntoViewIfNeeded();
  await captureScreen('settings-after-restore');

  await pressButton(page, /^Undo restore/);
  await expect(getButton(page, 'Discard copy')).toBeInViewport();
  await captureScreen('backup-kept-copy');

  await pressButton(page, 'Undo restore');
  await captureScreen('backup-undo-confirmation');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard copy');
  await captureScreen('backup-discard-confirmation');

  await pressButton(page, 'Cancel');
  await context.evaluate(({ archiver }) => {
    archiver.zipDirectory = (_sourcePath, _outputPath, options) => {
      options?.onProgress?.(0.4);
      return new Promise((resolve) => options?.signal?.addEventListener('abort', () => resolve()));
    };
    archiver.listEntries = () => new Promise(() => undefined);
  });
  await pressButton(page, 'Back up now');
  await captureScreen('backup-progress');

  await pressButton(page, 'Cancel');
  await chooseFiles(page, 'Choose a backup file', backupPath);
  await captureScreen('backup-restore-progress');
});

test('backup for a free user, and a refused file', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await pressButton(page, 'Restore from a backup');
  await captureScreen('backup-locked');

  await chooseFiles(page, 'Choose a backup file', TEXT_FILE);
  await captureScreen('backup-refused-file');
});
