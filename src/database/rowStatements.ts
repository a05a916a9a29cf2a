import type { SqlValue } from '../services/DatabaseDriver';
import type { SqlExecutor } from './SqlExecutor';

// Table and column names in these statements come from code. Every value is a bound parameter.

type SqlRow<Row> = Record<keyof Row, SqlValue>;

/** SQLite before 3.32 accepts at most this many parameters in a statement. */
export const MAX_PARAMETER_COUNT = 999;

export function createPlaceholders(count: number): string {
  return Array<string>(count).fill('?').join(', ');
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Runs a query with an IN list of any length. `buildSql` receives the list's placeholders. */
export async function selectRowsInChunks<Row>(
  executor: SqlExecutor,
  values: readonly string[],
  buildSql: (placeholders: string) => string,
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const chunk of splitIntoChunks(values, MAX_PARAMETER_COUNT)) {
    results.push(await executor.selectRows<Row>(buildSql(createPlaceholders(chunk.length)), chunk));
  }
  return results.flat();
}

/** Inserts rows that have the same keys, in as few statements as the parameter limit allows. */
export async function insertRows<Row extends SqlRow<Row>>(
  executor: SqlExecutor,
  table: string,
  rows: readonly Row[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const columns = Object.keys(firstRow) as (keyof Row & string)[];
  const tuple = `(${createPlaceholders(columns.length)})`;
  for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    await executor.executeStatement(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => tuple).join(', ')}`,
      chunk.flatMap((row) => columns.map((column): SqlValue => row[column])),
    );
  }
}

export async function updateRow<Row extends SqlRow<Row> & { id: string }>(
  executor: SqlExecutor,
  table: string,
  { id, ...columns }: Row,
): Promise<void> {
  const assignments = Object.keys(columns).map((column) => `${column} = ?`);
  await executor.executeStatement(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values<SqlValue>(columns),
    id,
  ]);
}

export async function deleteRows(
  executor: SqlExecutor,
  table: string,
  ids: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, MAX_PARAMETER_COUNT)) {
    await executor.executeStatement(
      `DELETE FROM ${table} WHERE id IN (${createPlaceholders(chunk.length)})`,
      chunk,
    );
  }
}

/** Writes the only row of a single-row table. */
export async function replaceSingleRow(
  executor: SqlExecutor,
  table: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  await executor.executeStatement(
    `INSERT OR REPLACE INTO ${table} (id, ${columns.join(', ')})
     VALUES (1, ${createPlaceholders(columns.length)})`,
    Object.values(row),
  );
}
