import { Mutex } from 'async-mutex';
import type { DatabaseConnection, DatabaseDriver } from '../services/DatabaseDriver';
import { openMigratedConnection } from './openMigratedConnection';
import { createSqlExecutor, runInTransaction, type SqlExecutor } from './SqlExecutor';

/** The connection opens on first use, and again after `close` or a failed attempt. */
export interface Database extends SqlExecutor {
  /** Inside `work`, use only `transaction`: a call on the database would wait for itself. */
  runTransaction: <Result>(work: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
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

  return {
    ...createSqlExecutor((sql, parameters) =>
      runExclusive((connection) => connection.executeSql(sql, parameters)),
    ),
    runTransaction: (work) => runExclusive((connection) => runInTransaction(connection, work)),
    close: () =>
      mutex.runExclusive(async () => {
        await openConnection?.close();
        openConnection = null;
      }),
  };
}
