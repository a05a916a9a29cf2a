import { Mutex } from 'async-mutex';
import type { DatabaseConnection, DatabaseDriver } from '../services/DatabaseDriver';
import { openMigratedConnection } from './openMigratedConnection';
import { createSqlExecutor, runInTransaction, type SqlExecutor } from './SqlExecutor';

/** The connection opens on first use, and again after `close` or a failed attempt. */
export interface Database extends SqlExecutor {
  /** Inside `work`, use only `transaction`: a call on the database would wait for itself. */
  runTransaction: <Result>(work: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
  /** Keeps every other caller waiting, so that `work` can move the database's files. */
  runWhileClosed: (work: () => Promise<void>) => Promise<void>;
  close: () => Promise<void>;
}

export function createDatabase(driver: DatabaseDriver): Database {
  // There is one connection, so a statement sent during another caller's transaction would join it.
  const mutex = new Mutex();
  let openConnection: DatabaseConnection | null = null;

  function runExclusive<Result>(
    work: (connection: DatabaseConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      openConnection ??= await openMigratedConnection(driver);
      return work(openConnection);
    });
  }

  async function closeConnection(): Promise<void> {
    await openConnection?.close();
    openConnection = null;
  }

  function runWhileClosed(work: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      await closeConnection();
      await work();
    });
  }

  return {
    ...createSqlExecutor((sql, parameters) =>
      runExclusive((connection) => connection.executeSql(sql, parameters)),
    ),
    runTransaction: (work) => runExclusive((connection) => runInTransaction(connection, work)),
    runWhileClosed,
    close: () => mutex.runExclusive(closeConnection),
  };
}
