import * as z from 'zod';
import { reserveJarNumbers } from '../../database/jarNumberRepository';
import { insertPropagations } from '../../database/propagationRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { insertWaterLogs } from '../../database/waterLogRepository';
import { buildBatchNickname } from '../../domain/batch';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Propagation } from '../../domain/propagation';
import type { WaterLog } from '../../domain/propagationEvents';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { createId } from '../createId';
import { getCurrentDate, getCurrentTimestamp } from '../currentTime';
import { requestReminderPermission } from '../device-sync/requestReminderPermission';
import { calendarDateSchema, parseInput } from '../inputSchemas';
import { assertValidParent } from '../plants/assertValidParent';
import { readRemainingSlots } from '../premium/entitlement';
import { UserFacingError } from '../UserFacingError';
import { addFirstPhoto } from './addFirstPhoto';
import { assertNotInFuture, assertValidEventDate } from './dateAssertions';
import {
  batchSizeSchema,
  propagationFieldsSchema,
  resolvePropagationFields,
} from './propagationFields';
import { deriveStoredFields } from './savePropagation';

export const createPropagationsSchema = propagationFieldsSchema.extend({
  /** Ignored unless `acceptsLastWaterChange`. */
  lastWaterChange: calendarDateSchema.nullable(),
  count: batchSizeSchema,
});

export type CreatePropagationsInput = z.infer<typeof createPropagationsSchema>;

export interface CreatePropagationsResult {
  /** In the order of their jar numbers, which are consecutive. */
  propagations: Propagation[];
  /** Set when the propagations were saved without `pickedPhoto`. */
  photoFailureMessage: string | null;
}

const INITIAL_PROGRESS = {
  stage: 'cutting',
  outcome: 'active',
  rootDate: null,
  pottedDate: null,
  establishedDate: null,
  failedDate: null,
  failureReason: null,
  transferredDate: null,
  transferNote: null,
  nextWaterDue: null,
} as const;

/** Only a back-dated water propagation can have had a water change before it is recorded. */
export function acceptsLastWaterChange(
  { method, startDate }: Pick<Propagation, 'method' | 'startDate'>,
  today: CalendarDate,
): boolean {
  return method === 'water' && startDate < today;
}

function parseCreationInput(
  context: AppContext,
  input: CreatePropagationsInput,
): CreatePropagationsInput {
  const fields = parseInput(createPropagationsSchema, input);
  assertNotInFuture(context, 'startDate', fields.startDate);
  if (!fields.lastWaterChange || !acceptsLastWaterChange(fields, getCurrentDate(context.clock))) {
    return { ...fields, lastWaterChange: null };
  }
  assertValidEventDate(context, 'lastWaterChange', fields.lastWaterChange, fields.startDate);
  return fields;
}

async function assertWithinFreeLimit(
  { clock }: AppContext,
  transaction: SqlExecutor,
  count: number,
): Promise<void> {
  const remainingSlots = await readRemainingSlots(transaction, clock);
  if (count > remainingSlots) {
    throw new UserFacingError(
      `count ${count} exceeds remainingSlots ${remainingSlots}`,
      t('form.errors.freeLimit', { count: remainingSlots }),
      'count',
    );
  }
}

function buildInitialWaterLogs({ id, lastWaterChange, createdAt }: Propagation): WaterLog[] {
  return lastWaterChange
    ? [{ id: createId(), propagationId: id, date: lastWaterChange, at: createdAt }]
    : [];
}

async function insertBatch(
  context: AppContext,
  transaction: SqlExecutor,
  fields: CreatePropagationsInput,
): Promise<Propagation[]> {
  const values = await resolvePropagationFields(transaction, fields);
  const firstJarNumber = await reserveJarNumbers(transaction, fields.count);
  const createdAt = getCurrentTimestamp(context.clock);
  const propagations = Array.from({ length: fields.count }, (_, index) =>
    deriveStoredFields({
      ...INITIAL_PROGRESS,
      ...values,
      id: createId(),
      jarNumber: firstJarNumber + index,
      nickname: buildBatchNickname(values.nickname, index, fields.count),
      lastWaterChange: fields.lastWaterChange,
      createdAt,
      updatedAt: createdAt,
    }),
  );
  await insertPropagations(transaction, propagations);
  await insertWaterLogs(transaction, propagations.flatMap(buildInitialWaterLogs));
  return propagations;
}

/** Saves all `input.count` propagations, or none. */
export async function createPropagations(
  context: AppContext,
  input: CreatePropagationsInput,
): Promise<CreatePropagationsResult> {
  const fields = parseCreationInput(context, input);
  const propagations = await commitWrite(context, async (transaction) => {
    await assertWithinFreeLimit(context, transaction, fields.count);
    await assertValidParent(transaction, { parentPlantId: fields.parentPlantId });
    return insertBatch(context, transaction, fields);
  });
  const photoFailureMessage =
    fields.pickedPhoto && (await addFirstPhoto(context, propagations, fields.pickedPhoto));
  if (fields.method === 'water') {
    // The save does not wait for the user to answer the system prompt.
    void requestReminderPermission(context);
  }
  return { propagations, photoFailureMessage };
}
