import type { DatedNote } from '../domain/propagationEvents';
import { normalizeText } from '../domain/text';
import { insertRows, updateRow } from './rowStatements';
import type { SqlExecutor } from './SqlExecutor';

export const DATED_NOTE_COLUMNS = 'id, propagationId, text, date, at';

function buildRow(note: DatedNote): DatedNote & { searchText: string } {
  return { ...note, searchText: normalizeText(note.text) };
}

export function findDatedNote(executor: SqlExecutor, id: string): Promise<DatedNote | null> {
  return executor.selectFirstRow(`SELECT ${DATED_NOTE_COLUMNS} FROM datedNotes WHERE id = ?`, [id]);
}

/** Newest first. */
export function listDatedNotes(executor: SqlExecutor, propagationId: string): Promise<DatedNote[]> {
  return executor.selectRows(
    `SELECT ${DATED_NOTE_COLUMNS} FROM datedNotes WHERE propagationId = ?
     ORDER BY date DESC, at DESC, rowid DESC`,
    [propagationId],
  );
}

export function insertDatedNotes(
  executor: SqlExecutor,
  notes: readonly DatedNote[],
): Promise<void> {
  return insertRows(executor, 'datedNotes', notes.map(buildRow));
}

export function updateDatedNote(executor: SqlExecutor, note: DatedNote): Promise<void> {
  return updateRow(executor, 'datedNotes', buildRow(note));
}

export function deleteDatedNoteRow(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM datedNotes WHERE id = ?', [id]);
}
