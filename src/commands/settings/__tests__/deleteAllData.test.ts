import { strFromU8 } from 'fflate';
import { seedPhoto, seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { seedRestorePoint } from '../../../../dev/seeding/seedRestorePoint';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { countPropagations } from '../../../database/propagationRepository';
import { readSettings } from '../../../database/settingsRepository';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import { syncDeviceState } from '../../device-sync/syncDeviceState';
import { exportCsv } from '../../export/exportCsv';
import { runLaunchTasks } from '../../lifecycle';
import { readIsPremium } from '../../premium/entitlement';
import { deleteAllData } from '../deleteAllData';
import { setDiagnosticsConsent } from '../diagnosticsConsent';
import { setAppearance } from '../preferences';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ isPremium: true });
  const plant = await seedPlant(context);
  const propagation = await seedPropagation(context, {
    nickname: 'Kitchen pothos',
    parentPlantId: plant.id,
    rootDate: '2027-03-02',
    lastWaterChange: '2027-03-02',
  });
  await seedPhoto(context, { plantId: plant.id });
  await seedPhoto(context, { propagationId: propagation.id });
  await syncDeviceState(context);
});

async function listNonEmptyTables() {
  const { selectRows, selectFirstRow } = context.database;
  const tables = await selectRows<{ name: string }>(
    `SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`,
  );
  const firstRows = await Promise.all(
    tables.map(({ name }) => selectFirstRow(`SELECT 1 FROM ${name}`)),
  );
  return tables.filter((_, index) => firstRows[index] !== null).map(({ name }) => name);
}

it.each(['delete', 'Delete ', ' DELETE', 'ＤＥＬＥＴＥ'])(
  'accepts the confirmation "%s"',
  async (confirmation) => {
    await deleteAllData(context, confirmation);

    expect(await countPropagations(context.database)).toBe(0);
  },
);

it.each(['', 'DELET', 'DELETE ALL'])('refuses the confirmation "%s"', async (confirmation) => {
  await expect(deleteAllData(context, confirmation)).rejects.toMatchObject({
    userMessage: 'Type DELETE to confirm',
  });

  expect(await countPropagations(context.database)).toBe(1);
});

it('leaves rows only in the single-row tables', async () => {
  await seedRestorePoint(context);

  await deleteAllData(context, 'DELETE');

  expect(await listNonEmptyTables()).toEqual(['entitlement', 'jarNumberSequence', 'settings']);
});

it('leaves no user text in the database file', async () => {
  await deleteAllData(context, 'DELETE');
  await context.database.close();

  const bytes = context.fileStorage.readBytes(context.databaseDriver.databasePath);
  expect(strFromU8(bytes, true).includes('Kitchen pothos')).toBe(false);
});

it('deletes photos, exports, restore copies and picker files', async () => {
  const { listFilePaths, documentDirectory, cacheDirectory } = context.fileStorage;
  await seedRestorePoint(context);
  await exportCsv(context);
  context.photoPicker.createPickedPhoto();

  await deleteAllData(context, 'DELETE');

  expect([...listFilePaths(documentDirectory), ...listFilePaths(cacheDirectory)]).toEqual([]);
});

it('clears the image caches', async () => {
  await deleteAllData(context, 'DELETE');

  expect(context.images.clearCaches).toHaveBeenCalled();
});

it('removes scheduled and delivered reminders', async () => {
  const { scheduled, delivered } = context.reminders;
  context.reminders.fireDueReminders(Infinity);
  await syncDeviceState(context);
  expect([scheduled.size, delivered.size]).toEqual([1, 1]);

  await deleteAllData(context, 'DELETE');

  expect([scheduled.size, delivered.size]).toEqual([0, 0]);
});

it('clears the widget snapshot', async () => {
  await deleteAllData(context, 'DELETE');

  expect(context.widget.snapshot).toMatchObject({ nickname: null, dueCounts: [] });
});

it('resets the settings', async () => {
  await setAppearance(context, 'light');

  await deleteAllData(context, 'DELETE');

  expect(await readSettings(context.database)).toEqual(DEFAULT_SETTINGS);
});

it('withdraws the diagnostics consent and deletes unsent reports', async () => {
  await setDiagnosticsConsent(context, true);
  context.crashReporter.deleteUnsentReports.mockClear();

  await deleteAllData(context, 'DELETE');

  expect(context.crashReporter.isCollectionEnabled).toBe(false);
  expect(context.crashReporter.deleteUnsentReports).toHaveBeenCalled();
});

it('restarts jar numbers at 1', async () => {
  await deleteAllData(context, 'DELETE');

  expect(await seedPropagation(context)).toMatchObject({ jarNumber: 1 });
});

it('keeps the entitlement', async () => {
  await deleteAllData(context, 'DELETE');

  expect(await readIsPremium(context.database, context.clock)).toBe(true);
});

it('keeps the photo files when the transaction fails', async () => {
  jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(deleteAllData(context, 'DELETE')).rejects.toThrow('SQLITE_FULL');

  expect(context.fileStorage.listFilePaths(context.fileStorage.documentDirectory)).toHaveLength(2);
});

it('runs the remaining steps after one has failed, and reports an incomplete deletion', async () => {
  jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValueOnce(new Error('EACCES'));

  expect(await deleteAllData(context, 'DELETE')).toEqual({ isComplete: false });
  expect(context.images.clearCaches).toHaveBeenCalled();
});

it('deletes the photo files at the next launch when it was interrupted', async () => {
  const deletePath = jest
    .spyOn(context.fileStorage, 'deletePath')
    .mockRejectedValue(new Error('EACCES'));
  await deleteAllData(context, 'DELETE');
  deletePath.mockRestore();

  await runLaunchTasks(context);

  expect(context.fileStorage.listFilePaths(context.fileStorage.documentDirectory)).toEqual([]);
});
