import type { CalendarDate } from '../../domain/calendarDate';
import { TEXT_LIMITS } from '../../domain/text';
import type { AppContext } from '../AppContext';
import { convertEmptyToNull, createTextSchema, parseInput } from '../inputSchemas';
import { commitPropagationWrite, savePropagation } from './savePropagation';

export const transferNoteSchema = createTextSchema(TEXT_LIMITS.transferNote);

interface TransferInput {
  propagationId: string;
  date: CalendarDate;
  note: string;
}

/** Records that a propagation was given away or sold, or replaces the recorded date and note. */
export function markTransferred(
  context: AppContext,
  { propagationId, date, note }: TransferInput,
): Promise<void> {
  return commitPropagationWrite(context, propagationId, (transaction, propagation) =>
    savePropagation(context, transaction, propagation, {
      transferredDate: date,
      transferNote: convertEmptyToNull(parseInput(transferNoteSchema, note)),
    }),
  );
}

export function undoTransfer(context: AppContext, propagationId: string): Promise<void> {
  return commitPropagationWrite(context, propagationId, (transaction, propagation) =>
    savePropagation(context, transaction, propagation, {
      transferredDate: null,
      transferNote: null,
    }),
  );
}
