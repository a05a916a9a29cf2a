import type { Entitlement } from '../domain/entitlement';
import { replaceSingleRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

type EntitlementRow = Omit<Entitlement, 'isPremium'> & { isPremium: number };

/** Returns null until the store has answered once. */
export async function readEntitlement(executor: SqlExecutor): Promise<Entitlement | null> {
  const row = await executor.selectFirstRow<EntitlementRow>(
    'SELECT isPremium, productId, expiresAt, checkedAt FROM entitlement',
  );
  return row && { ...row, isPremium: row.isPremium === 1 };
}

export function writeEntitlement(
  executor: SqlExecutor,
  { isPremium, productId, expiresAt, checkedAt }: Entitlement,
): Promise<void> {
  const row = { isPremium: Number(isPremium), productId, expiresAt, checkedAt };
  return replaceSingleRow(executor, 'entitlement', row);
}
