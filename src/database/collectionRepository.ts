import {
  type Collection,
  type CollectionRecords,
  type CollectionSummary,
  loadRecords,
  RECORD_TABLES,
  type RecordTable,
} from '../domain/collection';
import { DATED_NOTE_COLUMNS, insertDatedNotes } from './datedNoteRepository';
import { readLastJarNumber } from './jarNumberRepository';
import { insertPlants, PLANT_COLUMNS } from './plantRepository';
import {
  countPropagations,
  insertPropagations,
  PROPAGATION_COLUMNS,
  type SearchablePropagation,
} from './propagationRepository';
import { insertRows } from './rowStatements';
import { readSettings } from './settingsRepository';
import type { SqlExecutor } from './SqlExecutor';

/** Keeps each result small enough to cross the native bridge without freezing the screen. */
const PAGE_ROW_COUNT = 2000;

/** The tables that have derived columns, which are left out. */
const SELECTED_COLUMNS: Partial<Record<RecordTable, string>> = {
  plants: PLANT_COLUMNS,
  propagations: PROPAGATION_COLUMNS,
  datedNotes: DATED_NOTE_COLUMNS,
};

/** In insertion order, which breaks ties between photos with the same capture time. */
async function readTable<Row>(executor: SqlExecutor, table: RecordTable): Promise<Row[]> {
  const maxRowId = await executor.selectCount(`SELECT max(rowid) AS count FROM ${table}`);
  const rows: Row[] = [];
  for (let firstRowId = 1; firstRowId <= maxRowId; firstRowId += PAGE_ROW_COUNT) {
    const page = await executor.selectRows<Row>(
      `SELECT ${SELECTED_COLUMNS[table] ?? '*'} FROM ${table} WHERE rowid >= ? AND rowid < ? ORDER BY rowid`,
      [firstRowId, firstRowId + PAGE_ROW_COUNT],
    );
    rows.push(...page);
  }
  return rows;
}

export async function readCollection(transaction: SqlExecutor): Promise<Collection> {
  const { reminderHour, reminderMinute, appearance } = await readSettings(transaction);
  return {
    records: await loadRecords((table) => readTable(transaction, table)),
    lastJarNumber: await readLastJarNumber(transaction),
    preferences: { reminderHour, reminderMinute, appearance },
  };
}

export async function readCollectionSummary(executor: SqlExecutor): Promise<CollectionSummary> {
  return {
    propagationCount: await countPropagations(executor),
    plantCount: await executor.selectCount('SELECT count(*) AS count FROM plants'),
    photoCount: await executor.selectCount('SELECT count(*) AS count FROM photos'),
  };
}

/** Empties the record tables. Settings, the jar number sequence and restore points remain. */
export async function deleteCollectionRows(transaction: SqlExecutor): Promise<void> {
  for (const table of RECORD_TABLES.toReversed()) {
    await transaction.executeStatement(`DELETE FROM ${table}`);
  }
}

export async function insertCollectionRows(
  transaction: SqlExecutor,
  {
    plants,
    propagations,
    datedNotes,
    ...otherRecords
  }: Omit<CollectionRecords, 'propagations'> & { propagations: SearchablePropagation[] },
): Promise<void> {
  // Plants, propagations and photos refer to one another. The pragma ends with the transaction.
  await transaction.executeStatement('PRAGMA defer_foreign_keys = ON');
  await insertPlants(transaction, plants);
  await insertPropagations(transaction, propagations);
  await insertDatedNotes(transaction, datedNotes);
  for (const [table, rows] of Object.entries<object[]>(otherRecords)) {
    await insertRows(transaction, table, rows);
  }
}

export async function hasForeignKeyViolation(executor: SqlExecutor): Promise<boolean> {
  return (await executor.selectFirstRow('PRAGMA foreign_key_check')) !== null;
}

export async function passesIntegrityCheck(executor: SqlExecutor): Promise<boolean> {
  const row = await executor.selectFirstRow<Record<string, string>>('PRAGMA quick_check(1)');
  // The name of the result column differs between SQLite versions.
  return Object.values(row ?? {}).includes('ok');
}
