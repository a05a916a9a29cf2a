import type { SqlValue } from '../../src/services/DatabaseDriver';
import type { TestContext } from '../createTestContext';

export interface Statement {
  sql: string;
  parameters: readonly SqlValue[] | undefined;
}

type Interceptor = (statement: Statement, execute: () => Promise<unknown[]>) => Promise<unknown[]>;

/** Reopens the database, and passes each later SQL statement through `interceptor`. */
export async function interceptStatements(
  { database, databaseDriver }: TestContext,
  interceptor: Interceptor,
) {
  const { openConnection } = databaseDriver;
  databaseDriver.openConnection = async (path) => {
    const connection = await openConnection(path);
    return {
      ...connection,
      executeSql: (sql, parameters) =>
        interceptor({ sql, parameters }, () => connection.executeSql(sql, parameters)),
    };
  };
  await database.close();
  await database.selectRows('SELECT 1');
}
