import { strFromU8, unzipSync } from 'fflate';
import { createBackupBytes } from '../../../../test/backups';
import { createTestContext } from '../../../../test/createTestContext';
import { createSeededContext } from '../../../../test/createSeededContext';
import { readSettings } from '../../../database/settingsRepository';
import { createBackup } from '../createBackup';

it('holds a manifest, every table and the photos', async () => {
  const bytes = await createBackupBytes(await createSeededContext());

  expect(Object.keys(unzipSync(bytes))).toEqual([
    'manifest.json',
    'photos/active-photo.jpg',
    'photos/child-photo.jpg',
    'photos/established-photo.jpg',
    'records/datedNotes-1.json',
    'records/methodChanges-1.json',
    'records/photos-1.json',
    'records/plants-1.json',
    'records/propagations-1.json',
    'records/stageEvents-1.json',
    'records/waterLogs-1.json',
  ]);
});

it('holds neither the entitlement nor the diagnostics consent', async () => {
  const files = unzipSync(await createBackupBytes(await createSeededContext()));

  const text = Object.values(files)
    .map((bytes) => strFromU8(bytes))
    .join();

  expect(text).not.toMatch(/premium|entitlement|diagnostics/i);
});

it('refuses a free user', async () => {
  await expect(createBackup(await createTestContext())).rejects.toThrow('does not grant premium');
});

it('records lastBackupAt when the file is shared', async () => {
  const context = await createSeededContext();

  await createBackup(context);

  expect(await readSettings(context.database)).toMatchObject({
    lastBackupAt: '2027-03-10T12:00:00.000Z',
  });
});

it('leaves lastBackupAt unset when the share sheet is cancelled', async () => {
  const context = await createSeededContext();
  context.shareSheet.result = 'cancelled';

  await createBackup(context);

  expect(await readSettings(context.database)).toMatchObject({ lastBackupAt: null });
});

it('leaves no file when it is aborted', async () => {
  const context = await createSeededContext();
  const controller = new AbortController();

  await createBackup(context, { signal: controller.signal, onProgress: () => controller.abort() });

  expect(context.fileStorage.listFilePaths('/cache')).toEqual([]);
});
