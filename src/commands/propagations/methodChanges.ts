import {
  deleteMethodChangeRow,
  insertMethodChanges,
  listMethodChanges,
} from '../../database/methodChangeRepository';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { findWaterLogOnDate } from '../../database/waterLogRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Method, Propagation } from '../../domain/propagation';
import type { MethodChange } from '../../domain/propagationEvents';
import { WATER_INTERVAL_DAYS } from '../../domain/waterSchedule';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { createId } from '../createId';
import { getCurrentFormatter, getCurrentTimestamp } from '../currentTime';
import { requestReminderPermission } from '../device-sync/requestReminderPermission';
import { parseInput } from '../inputSchemas';
import { UserFacingError } from '../UserFacingError';
import { assertValidEventDate } from './dateAssertions';
import { waterIntervalSchema } from './propagationFields';
import { assertNotFinished, commitPropagationWrite, savePropagation } from './savePropagation';
import { applyWaterChange, applyWaterLogDeletion } from './waterChanges';

interface MoveInput {
  propagationId: string;
  toMethod: Method;
  date: CalendarDate;
  /** Used when `toMethod` is water. */
  waterIntervalDays?: number | null;
}

interface MoveRemovalInput {
  methodChange: MethodChange;
  /** Used when the method returns to water; leaving water cleared the stored interval. */
  waterIntervalDays?: number | null;
}

function buildMethodFields(
  method: Method,
  waterIntervalDays: number | null | undefined,
): Pick<Propagation, 'method' | 'waterIntervalDays'> {
  if (method !== 'water') {
    return { method, waterIntervalDays: null };
  }
  return {
    method,
    waterIntervalDays: parseInput(
      waterIntervalSchema,
      waterIntervalDays ?? WATER_INTERVAL_DAYS.default,
    ),
  };
}

async function assertCanMove(
  context: AppContext,
  transaction: SqlExecutor,
  propagation: Propagation,
  date: CalendarDate,
): Promise<void> {
  assertNotFinished(propagation);
  assertValidEventDate(context, 'date', date, propagation.startDate);
  const [previousMove] = await listMethodChanges(transaction, propagation.id);
  if (previousMove && date < previousMove.date) {
    throw new UserFacingError(
      `date ${date} is before the previous method change on ${previousMove.date}`,
      t('errors.beforePreviousMove', {
        date: getCurrentFormatter(context).formatDate(previousMove.date),
      }),
      'date',
    );
  }
}

async function applyMove(
  context: AppContext,
  transaction: SqlExecutor,
  propagation: Propagation,
  { propagationId, toMethod, date, waterIntervalDays }: MoveInput,
): Promise<MethodChange | null> {
  const fromMethod = propagation.method;
  if (fromMethod === toMethod) {
    return null;
  }
  await assertCanMove(context, transaction, propagation, date);
  const at = getCurrentTimestamp(context.clock);
  const methodChange = { id: createId(), propagationId, fromMethod, toMethod, date, at };
  const methodFields = buildMethodFields(toMethod, waterIntervalDays);
  await insertMethodChanges(transaction, [methodChange]);
  await savePropagation(context, transaction, propagation, methodFields);
  if (toMethod === 'water') {
    await applyWaterChange(context, transaction, propagation, date);
  }
  return methodChange;
}

/**
 * A move into water also counts as a water change on `date`. Returns null, and changes nothing, when
 * the propagation is already in `toMethod`.
 */
export async function movePropagation(
  context: AppContext,
  input: MoveInput,
): Promise<MethodChange | null> {
  const methodChange = await commitPropagationWrite(
    context,
    input.propagationId,
    (transaction, propagation) => applyMove(context, transaction, propagation, input),
  );
  if (methodChange?.toMethod === 'water') {
    // The result must not wait for the user to answer the system prompt.
    void requestReminderPermission(context);
  }
  return methodChange;
}

/** Deletes the water log that a move created, but not one that its date had before the move. */
export async function deleteMoveWaterLog(
  context: AppContext,
  transaction: SqlExecutor,
  { propagationId, toMethod, date, at }: MethodChange,
): Promise<void> {
  const waterLog = await findWaterLogOnDate(transaction, propagationId, date);
  if (toMethod === 'water' && waterLog && waterLog.at >= at) {
    await applyWaterLogDeletion(context, transaction, [waterLog]);
  }
}

/** Removes the latest move and restores the method before it. A repeated request does nothing. */
export function removeMove(
  context: AppContext,
  { methodChange, waterIntervalDays }: MoveRemovalInput,
): Promise<void> {
  const { id, propagationId, fromMethod } = methodChange;
  return commitPropagationWrite(context, propagationId, async (transaction, propagation) => {
    const moves = await listMethodChanges(transaction, propagationId);
    if (!moves.some((move) => move.id === id)) {
      return;
    }
    if (moves[0]?.id !== id) {
      throw new UserFacingError(`method change ${id} is not the latest`, t('errors.notLatestMove'));
    }
    await deleteMethodChangeRow(transaction, id);
    const methodFields = buildMethodFields(fromMethod, waterIntervalDays);
    await savePropagation(context, transaction, propagation, methodFields);
    await deleteMoveWaterLog(context, transaction, methodChange);
  });
}
