import { readFileSync } from 'node:fs';
import { readEntitlement } from '../../src/database/entitlementRepository';
import { restoreBackupBytes } from '../backups';
import { createTestContext } from '../createTestContext';
import { readStoredState } from '../storedState';
import expectedCollection from './version-1/collection.json';

// Users' phones hold files like these. A later release adds fixtures, and never changes these ones.

function readFixture(name: string) {
  return new Uint8Array(readFileSync(`${__dirname}/version-1/${name}`));
}

async function openDatabaseFixture() {
  const context = await createTestContext();
  context.fileStorage.writeBytes(context.databaseDriver.databasePath, readFixture('rootkin.db'));
  return context;
}

it('opens every record of a version 1 database', async () => {
  expect(await readStoredState(await openDatabaseFixture())).toMatchObject(expectedCollection);
});

it('keeps the entitlement of a version 1 database', async () => {
  const { database } = await openDatabaseFixture();

  expect(await readEntitlement(database)).toMatchObject({ isPremium: true });
});

it('gives a version 1 database the schema of a new installation', async () => {
  const schemaQuery = 'SELECT name, sql FROM sqlite_master ORDER BY name';
  const migrated = await openDatabaseFixture();
  const installed = await createTestContext();

  expect(await migrated.database.selectRows(schemaQuery)).toEqual(
    await installed.database.selectRows(schemaQuery),
  );
});

it('restores every record and photo of a version 1 backup', async () => {
  const context = await createTestContext();

  await restoreBackupBytes(context, readFixture('backup.zip'));

  expect(await readStoredState(context)).toMatchObject({
    ...expectedCollection,
    photoContents: ['active-photo', 'established-photo', 'child-photo'],
  });
});
