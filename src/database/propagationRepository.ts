import { getFinishedDate, isFinished, type Propagation } from '../domain/propagation';
import { normalizeText } from '../domain/text';
import { deleteRows, insertRows, updateRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

/** The columns that make up a `Propagation`, without the derived ones. */
export const PROPAGATION_COLUMNS = `
  id, jarNumber, nickname, species, speciesKey, method, stage, outcome, parentPlantId,
  startDate, rootDate, pottedDate, establishedDate, failedDate, failureReason,
  transferredDate, transferNote, waterIntervalDays, lastWaterChange, nextWaterDue,
  location, notes, createdAt, updatedAt`;

/** The `localUri` of the latest photo, as a column of a query on `propagations`. */
export const LATEST_PHOTO_URI_SQL = `(
  SELECT localUri FROM photos WHERE photos.propagationId = propagations.id
  ORDER BY takenDate DESC, takenAt DESC, photos.rowid DESC LIMIT 1)`;

/** Values of the `listRank` column, which lets one index serve the whole list order. */
export const LIST_RANKS = { scheduled: 0, growing: 1, finished: 2 } as const;

export interface PropagationWithPhoto extends Propagation {
  /** The `localUri` of its latest photo. */
  photoUri: string | null;
}

export interface SearchablePropagation extends Propagation {
  searchText: string;
}

interface PropagationRow extends SearchablePropagation {
  listRank: number;
  finishedDate: string | null;
  normalizedSpecies: string;
}

function getListRank(propagation: Propagation): number {
  if (isFinished(propagation)) {
    return LIST_RANKS.finished;
  }
  return propagation.nextWaterDue === null ? LIST_RANKS.growing : LIST_RANKS.scheduled;
}

function buildRow(propagation: SearchablePropagation): PropagationRow {
  return {
    ...propagation,
    listRank: getListRank(propagation),
    finishedDate: getFinishedDate(propagation),
    normalizedSpecies: normalizeText(propagation.species),
  };
}

export function findPropagation(executor: SqlExecutor, id: string): Promise<Propagation | null> {
  return executor.selectFirstRow(`SELECT ${PROPAGATION_COLUMNS} FROM propagations WHERE id = ?`, [
    id,
  ]);
}

export function countPropagations(executor: SqlExecutor): Promise<number> {
  return executor.selectCount('SELECT count(*) AS count FROM propagations');
}

export function insertPropagations(
  executor: SqlExecutor,
  propagations: readonly SearchablePropagation[],
): Promise<void> {
  return insertRows(executor, 'propagations', propagations.map(buildRow));
}

export function updatePropagation(
  executor: SqlExecutor,
  propagation: SearchablePropagation,
): Promise<void> {
  return updateRow(executor, 'propagations', buildRow(propagation));
}

/** Their events and photo rows go with them. */
export function deletePropagationRows(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  return deleteRows(executor, 'propagations', ids);
}
