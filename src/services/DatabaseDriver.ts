export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows. */
  executeSql: (sql: string, parameters?: readonly SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

export interface DatabaseDriver {
  /** Opens `databasePath` or a file beside it, and creates the file when there is none. */
  openConnection: (path: string) => Promise<DatabaseConnection>;
  /**
   * The absolute path of the app's database. SQLite keeps its journals beside it, with the
   * suffixes `-wal`, `-shm` and `-journal`.
   */
  databasePath: string;
}
