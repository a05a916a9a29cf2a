import { replaceSingleRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

/** The highest jar number ever issued, which deleting a propagation does not lower. */
export async function readLastJarNumber(executor: SqlExecutor): Promise<number> {
  const row = await executor.selectFirstRow<{ lastJarNumber: number }>(
    'SELECT lastJarNumber FROM jarNumberSequence',
  );
  return row?.lastJarNumber ?? 0;
}

export function writeLastJarNumber(executor: SqlExecutor, lastJarNumber: number): Promise<void> {
  return replaceSingleRow(executor, 'jarNumberSequence', { lastJarNumber });
}

/** Reserves `count` consecutive jar numbers and returns the first. */
export async function reserveJarNumbers(transaction: SqlExecutor, count: number): Promise<number> {
  const lastJarNumber = await readLastJarNumber(transaction);
  await writeLastJarNumber(transaction, lastJarNumber + count);
  return lastJarNumber + 1;
}
