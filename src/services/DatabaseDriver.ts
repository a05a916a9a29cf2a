export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Runs one statement and returns its rows. */
  executeSql: (sql: string, parameters?: readonly SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

/** Access to the app's one SQLite file. */
export interface DatabaseDriver {
  /** Creates the file when there is none. */
  openConnection: () => Promise<DatabaseConnection>;
  /**
   * The absolute path of the file, for `FileStorage`. SQLite keeps its journals beside it, with the
   * suffixes `-wal`, `-shm` and `-journal`.
   */
  databasePath: string;
}
