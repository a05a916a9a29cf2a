import type { DatabaseConnection, DatabaseDriver } from '../services/DatabaseDriver';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { createSqlExecutor, runInTransaction } from './SqlExecutor';

/** The statements at index N take the schema from version N to N + 1. Append only. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

async function readPragma(connection: DatabaseConnection, name: string): Promise<number> {
  const executor = createSqlExecutor(connection.executeSql);
  const row = await executor.selectFirstRow<Record<string, number>>(`PRAGMA ${name}`);
  const value = row?.[name];
  if (value === undefined) {
    throw new Error(`PRAGMA ${name} returned no value`);
  }
  return value;
}

async function enableForeignKeys(connection: DatabaseConnection): Promise<void> {
  await connection.executeSql('PRAGMA foreign_keys = ON');
  if ((await readPragma(connection, 'foreign_keys')) !== 1) {
    throw new Error('PRAGMA foreign_keys is 0 after it was set to ON');
  }
}

async function applyMigrations(connection: DatabaseConnection): Promise<void> {
  const storedVersion = await readPragma(connection, 'user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is above the supported version ${MIGRATIONS.length}`,
    );
  }
  for (const [index, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    await runInTransaction(connection, async (transaction) => {
      for (const statement of statements) {
        await transaction.executeStatement(statement);
      }
      await transaction.executeStatement(`PRAGMA user_version = ${storedVersion + index + 1}`);
    });
  }
}

export async function openMigratedConnection(driver: DatabaseDriver): Promise<DatabaseConnection> {
  const connection = await driver.openConnection(driver.databasePath);
  try {
    await enableForeignKeys(connection);
    await applyMigrations(connection);
    return connection;
  } catch (error) {
    // The caller needs the reason that opening failed, even if closing fails too.
    await connection.close().catch(() => undefined);
    throw error;
  }
}
