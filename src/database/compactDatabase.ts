import type { Database } from './Database';

/**
 * Removes the content of deleted rows from the free pages and the write-ahead log. Neither statement
 * can run inside a transaction.
 */
export async function compactDatabase(database: Database): Promise<void> {
  await database.executeStatement('VACUUM');
  await database.executeStatement('PRAGMA wal_checkpoint(TRUNCATE)');
}
