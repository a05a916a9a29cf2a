import * as z from 'zod';
import { findEarliestEvent } from '../../database/earliestEventQuery';
import {
  deleteMethodChangeRow,
  insertMethodChanges,
  listMethodChanges,
} from '../../database/methodChangeRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { listLifecycleDates } from '../../domain/dateOrder';
import type { Propagation } from '../../domain/propagation';
import { hasWaterSchedule } from '../../domain/waterSchedule';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { getCurrentFormatter } from '../currentTime';
import { requestReminderPermission } from '../device-sync/requestReminderPermission';
import { calendarDateSchema, parseInput } from '../inputSchemas';
import { addPhotos } from '../photos/addPhotos';
import { assertValidParent } from '../plants/assertValidParent';
import { UserFacingError } from '../UserFacingError';
import { deleteMoveWaterLog } from './methodChanges';
import { propagationFieldsSchema, resolvePropagationFields } from './propagationFields';
import { commitPropagationWrite, savePropagation } from './savePropagation';
import { applyWaterChange } from './waterChanges';

export const editPropagationSchema = propagationFieldsSchema.extend({
  propagationId: z.string(),
  rootDate: calendarDateSchema.nullable(),
  pottedDate: calendarDateSchema.nullable(),
  establishedDate: calendarDateSchema.nullable(),
  failedDate: calendarDateSchema.nullable(),
  transferredDate: calendarDateSchema.nullable(),
});

export type EditPropagationInput = z.infer<typeof editPropagationSchema>;

export interface EditPropagationResult {
  /** Set when the changes were saved without `pickedPhoto`. */
  photoFailureMessage: string | null;
}

/** An edit moves the dates that are set. Setting or clearing one would change the stage. */
function pickReachedDates(stored: Propagation, fields: EditPropagationInput): Partial<Propagation> {
  return Object.fromEntries(
    listLifecycleDates(stored).map(({ field, date }) => [field, fields[field] ?? date]),
  );
}

async function assertStartPrecedesEvents(
  context: AppContext,
  transaction: SqlExecutor,
  { propagationId, startDate }: EditPropagationInput,
): Promise<void> {
  const event = await findEarliestEvent(transaction, propagationId);
  if (event && startDate > event.date) {
    const date = getCurrentFormatter(context).formatDate(event.date);
    throw new UserFacingError(
      `startDate ${startDate} is after the ${event.type} of ${event.date}`,
      t(`form.errors.startAfter.${event.type}`, { date }),
      'startDate',
    );
  }
}

/**
 * Makes the latest method change, if any, end in the corrected method. A change that would then end
 * where it began did not happen, and is removed.
 */
async function correctLatestMethodChange(
  context: AppContext,
  transaction: SqlExecutor,
  corrected: Propagation,
): Promise<void> {
  const [latestChange] = await listMethodChanges(transaction, corrected.id);
  if (!latestChange) {
    return;
  }
  await deleteMethodChangeRow(transaction, latestChange.id);
  await deleteMoveWaterLog(context, transaction, latestChange);
  if (latestChange.fromMethod === corrected.method) {
    return;
  }
  await insertMethodChanges(transaction, [{ ...latestChange, toMethod: corrected.method }]);
  if (corrected.method === 'water') {
    await applyWaterChange(context, transaction, corrected, latestChange.date);
  }
}

/** Resolves with whether the edit started a water schedule. */
async function applyEdit(
  context: AppContext,
  transaction: SqlExecutor,
  stored: Propagation,
  fields: EditPropagationInput,
): Promise<boolean> {
  await assertValidParent(transaction, fields);
  await assertStartPrecedesEvents(context, transaction, fields);
  const edited = {
    ...stored,
    ...(await resolvePropagationFields(transaction, fields, stored)),
    ...pickReachedDates(stored, fields),
  };
  await savePropagation(context, transaction, stored, edited);
  if (edited.method !== stored.method) {
    await correctLatestMethodChange(context, transaction, edited);
  }
  return hasWaterSchedule(edited) && !hasWaterSchedule(stored);
}

/** Corrects a record. A different `method` fixes a mistake, and adds no method change. */
export async function editPropagation(
  context: AppContext,
  input: EditPropagationInput,
): Promise<EditPropagationResult> {
  const fields = parseInput(editPropagationSchema, input);
  const { propagationId, pickedPhoto } = fields;
  const hasStartedWaterSchedule = await commitPropagationWrite(
    context,
    propagationId,
    (transaction, stored) => applyEdit(context, transaction, stored, fields),
  );
  const photos = pickedPhoto ? [pickedPhoto] : [];
  const { failureMessages } = await addPhotos(context, { propagationId, photos });
  if (hasStartedWaterSchedule) {
    void requestReminderPermission(context);
  }
  return { photoFailureMessage: failureMessages[0] ?? null };
}
