import { seedPropagation } from '../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../test/createTestContext';
import type { Propagation } from '../../domain/propagation';
import { NewerDatabaseError } from '../openMigratedConnection';
import {
  countPropagations,
  deletePropagationRows,
  findPropagation,
} from '../propagationRepository';
import { readSettings, updateSettings } from '../settingsRepository';

it('keeps rows after the connection closes', async () => {
  const context = await createTestContext();
  const propagation = await seedPropagation(context, {
    nickname: `Zoë'); DROP TABLE plants; -- 🌱`,
  });

  await context.database.close();

  expect(await findPropagation(context.database, propagation.id)).toEqual(propagation);
});

it('rolls back a transaction whose work throws', async () => {
  const context = await createTestContext();
  const { id } = await seedPropagation(context);

  const result = context.database.runTransaction(async (transaction) => {
    await deletePropagationRows(transaction, [id]);
    throw new Error('injected failure');
  });

  await expect(result).rejects.toThrow('injected failure');
  expect(await countPropagations(context.database)).toBe(1);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { database } = await createTestContext();

  await Promise.allSettled([
    database.runTransaction((transaction) => updateSettings(transaction, { reminderHour: 99 })),
    updateSettings(database, { reminderHour: 18 }),
  ]);

  expect(await readSettings(database)).toMatchObject({ reminderHour: 18 });
});

it('refuses a database from a newer version and leaves its file unchanged', async () => {
  const { database, databaseDriver, fileStorage } = await createTestContext();
  await database.executeStatement('PRAGMA user_version = 99');
  await database.close();
  const storedBytes = Buffer.from(fileStorage.readBytes(databaseDriver.databasePath));

  await expect(countPropagations(database)).rejects.toThrow(NewerDatabaseError);

  expect(storedBytes.equals(fileStorage.readBytes(databaseDriver.databasePath))).toBe(true);
});

it.each<[string, Partial<Propagation>]>([
  ['an unknown parentPlantId', { parentPlantId: 'unknown' }],
  ['rootDate before startDate', { startDate: '2027-03-02', rootDate: '2027-03-01' }],
  ['a 61-character nickname', { nickname: 'x'.repeat(61) }],
  ['waterIntervalDays 31', { waterIntervalDays: 31 }],
  ['waterIntervalDays in soil', { method: 'soil', waterIntervalDays: 7 }],
])('rejects a propagation with %s', async (_violation, fields) => {
  const context = await createTestContext();

  await expect(seedPropagation(context, fields)).rejects.toThrow('constraint failed');
});

it('rejects SQL that Android 7 cannot run', async () => {
  const { database } = await createTestContext();

  await expect(database.selectRows('DELETE FROM plants RETURNING id')).rejects.toThrow(
    'SQLite 3.9',
  );
});
