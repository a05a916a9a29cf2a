import { Platform } from 'react-native';
import SQLite, { type ResultSet } from 'react-native-sqlite-storage';
import type { DatabaseConnection, DatabaseDriver, SqlValue } from '../services/DatabaseDriver';
import { APP_DIRECTORY } from './paths';

type ErrorCallback = (error?: { message: string } | string) => void;

/**
 * The library's callback API, whose published types give `executeSql` the wrong callback. Its
 * promise API is not used, because `openDatabase` resolves there even when opening fails.
 */
interface CallbackDatabase {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: unknown) => void,
    onError: ErrorCallback,
  ): void;
  close(onSuccess: () => void, onError: ErrorCallback): void;
}

/** The library reports plain objects and strings, which Crashlytics would ignore. */
function callWithCallbacks<Result>(
  start: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    start(resolve, (error = 'unknown error') => {
      reject(new Error(`SQLite: ${typeof error === 'string' ? error : error.message}`));
    });
  });
}

async function openConnection(path: string): Promise<DatabaseConnection> {
  const name = path.slice(path.lastIndexOf('/') + 1);
  const database = (await callWithCallbacks<unknown>((onSuccess, onError) =>
    // iOS backs up 'Library', but not the default location. Android ignores the option.
    SQLite.openDatabase({ name, location: 'Library' }, onSuccess, onError),
  )) as CallbackDatabase;

  const connection: DatabaseConnection = {
    async executeSql(sql, parameters = []) {
      const result = (await callWithCallbacks<unknown>((onSuccess, onError) =>
        database.executeSql(sql, [...parameters], onSuccess, onError),
      )) as ResultSet;
      return result.rows.raw() as unknown[];
    },
    async close() {
      await callWithCallbacks((onSuccess, onError) =>
        database.close(() => onSuccess(null), onError),
      );
    },
  };

  // Android's connection, and a transaction open on it, outlive a JavaScript reload. Without one,
  // this statement fails.
  await connection.executeSql('ROLLBACK').catch(() => undefined);
  return connection;
}

export function createSqliteDriver(): DatabaseDriver {
  const directoryName = Platform.OS === 'ios' ? 'Library' : 'databases';
  return { databasePath: `${APP_DIRECTORY}/${directoryName}/rootkin.db`, openConnection };
}
