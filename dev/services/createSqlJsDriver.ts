import type { Database, SqlJsStatic } from 'sql.js';
import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../src/services/DatabaseDriver';
import { convertToAsync, type MemoryFileStorage } from './createMemoryFileStorage';

const DATABASE_PATH = '/databases/rootkin.db';
const MAX_PARAMETER_COUNT = 999;
const SYNTAX_NEWER_THAN_SQLITE_3_9 =
  /\b(ON CONFLICT\s*\(|DO (UPDATE|NOTHING)|RETURNING\b|OVER\s*\(|FILTER\s*\(|NULLS (FIRST|LAST)|TRUE\b|FALSE\b|iif\s*\(|json_\w+\s*\(|pragma_\w+|unixepoch|sqlite_schema|SAVEPOINT|VACUUM INTO|(RENAME|DROP) COLUMN|STRICT\b)/i;

function assertSupportedOnAndroid(sql: string, parameters: readonly SqlValue[]): void {
  const [syntax] = SYNTAX_NEWER_THAN_SQLITE_3_9.exec(sql) ?? [];
  if (syntax !== undefined) {
    throw new Error(`"${syntax}" is not available in SQLite 3.9 (Android 7): ${sql}`);
  }
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`${parameters.length} parameters exceed the limit of ${MAX_PARAMETER_COUNT}`);
  }
}

/** Android binds every parameter as text unless the statement starts with one of these words. */
function bindAsAndroid(sql: string, parameters: readonly SqlValue[]): SqlValue[] {
  return /^(INSERT|UPDATE|DELETE)\s/i.test(sql)
    ? [...parameters]
    : parameters.map((value) => String(value ?? ''));
}

function runStatement(database: Database, sql: string, parameters: readonly SqlValue[]): unknown[] {
  assertSupportedOnAndroid(sql, parameters);
  const statement = database.prepare(sql, bindAsAndroid(sql, parameters));
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

interface SqlJsDriverOptions {
  /** Copying the whole database after each commit is slow, so by default only `close` saves it. */
  savesOnCommit?: boolean;
}

/** Real SQLite, compiled to WebAssembly, with its file in `fileStorage`. */
export function createSqlJsDriver(
  sqlJs: SqlJsStatic,
  fileStorage: MemoryFileStorage,
  { savesOnCommit = false }: SqlJsDriverOptions = {},
): DatabaseDriver {
  function openConnection(path: string): DatabaseConnection {
    const storedBytes = fileStorage.hasPath(path) ? fileStorage.readBytes(path) : null;
    const database = new sqlJs.Database(storedBytes?.slice());
    let isInTransaction = false;

    function saveDatabase(): void {
      fileStorage.writeBytes(path, database.export());
      // export() reopens the connection, which resets its pragmas.
      database.run('PRAGMA foreign_keys = ON');
    }

    return {
      executeSql: convertToAsync((sql, parameters = []) => {
        const rows = runStatement(database, sql, parameters);
        if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) {
          isInTransaction = sql === 'BEGIN';
        }
        if (savesOnCommit && (sql === 'COMMIT' || sql === 'VACUUM')) {
          saveDatabase();
        }
        return rows;
      }),
      close: convertToAsync(() => {
        if (isInTransaction) {
          database.run('ROLLBACK');
        }
        saveDatabase();
        database.close();
      }),
    };
  }

  return { databasePath: DATABASE_PATH, openConnection: convertToAsync(openConnection) };
}
