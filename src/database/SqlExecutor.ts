import type { DatabaseConnection, SqlValue } from '../services/DatabaseDriver';

/** What a repository function runs on: the database, or a transaction. */
export interface SqlExecutor {
  selectRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
  selectFirstRow: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row | null>;
  /** For a statement that returns one row with a column named `count`. */
  selectCount: (sql: string, parameters?: readonly SqlValue[]) => Promise<number>;
  executeStatement: (sql: string, parameters?: readonly SqlValue[]) => Promise<void>;
}

export function createSqlExecutor(executeSql: DatabaseConnection['executeSql']): SqlExecutor {
  async function selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    // The Android driver chooses how to bind parameters from the first word of the statement.
    return (await executeSql(sql.trim(), parameters)) as Row[];
  }

  async function selectFirstRow<Row>(
    sql: string,
    parameters?: readonly SqlValue[],
  ): Promise<Row | null> {
    const [row] = await selectRows<Row>(sql, parameters);
    return row ?? null;
  }

  return {
    selectRows,
    selectFirstRow,
    async selectCount(sql, parameters) {
      const row = await selectFirstRow<{ count: number }>(sql, parameters);
      return row?.count ?? 0;
    },
    async executeStatement(sql, parameters) {
      await selectRows(sql, parameters);
    },
  };
}

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeSql('BEGIN');
  try {
    const result = await work(createSqlExecutor(connection.executeSql));
    await connection.executeSql('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it can on a full disk.
    await connection.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
