import {
  deleteDatedNoteRow,
  findDatedNote,
  insertDatedNotes,
  updateDatedNote,
} from '../../database/datedNoteRepository';
import type { DatedNote } from '../../domain/propagationEvents';
import { TEXT_LIMITS } from '../../domain/text';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { getCurrentTimestamp } from '../currentTime';
import { createTextSchema, parseInput } from '../inputSchemas';
import { assertValidEventDate } from './dateAssertions';
import { commitPropagationWrite } from './savePropagation';

export const noteTextSchema = createTextSchema(TEXT_LIMITS.notes).min(1, t('errors.emptyNote'));

/** Adds the note, or updates the one that has this `id`. A repeated request adds no second note. */
export function saveDatedNote(
  context: AppContext,
  { id, propagationId, date, text }: Omit<DatedNote, 'at'>,
): Promise<void> {
  return commitPropagationWrite(context, propagationId, async (transaction, { startDate }) => {
    const fields = { date, text: parseInput(noteTextSchema, text) };
    const storedNote = await findDatedNote(transaction, id);
    if (date !== storedNote?.date) {
      assertValidEventDate(context, 'date', date, startDate);
    }
    if (storedNote) {
      await updateDatedNote(transaction, { ...storedNote, ...fields });
    } else {
      const at = getCurrentTimestamp(context.clock);
      await insertDatedNotes(transaction, [{ id, propagationId, at, ...fields }]);
    }
  });
}

export function deleteDatedNote(context: AppContext, noteId: string): Promise<void> {
  return commitWrite(context, (transaction) => deleteDatedNoteRow(transaction, noteId));
}
