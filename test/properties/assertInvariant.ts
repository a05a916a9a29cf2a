import fc from 'fast-check';
import { getCurrentDate } from '../../src/commands/currentTime';
import { waitForDeviceSync } from '../../src/commands/device-sync/syncDeviceState';
import { runLaunchTasks } from '../../src/commands/lifecycle';
import { UserFacingError } from '../../src/commands/UserFacingError';
import { readCollection } from '../../src/database/collectionRepository';
import { addCalendarDays } from '../../src/domain/calendarDate';
import type { CollectionRecords } from '../../src/domain/collection';
import { createTestContext, type TestContext } from '../createTestContext';
import { ACTIONS } from './actions';

/** The number of commands for each property. */
export const COMMAND_COUNT = Number(process.env.PROPERTY_COMMAND_COUNT ?? 500);

const SEQUENCE_LENGTH = 100;
const SEED = 20270310;

type ActionName = keyof typeof ACTIONS;

interface StepResult {
  context: TestContext;
  records: CollectionRecords;
  previousRecords: CollectionRecords;
  stepIndex: number;
}

const stepArbitrary = fc.record({
  // Adding and advancing are more frequent, so that sequences reach the later stages.
  actionName: fc.constantFrom<ActionName>(
    ...(Object.keys(ACTIONS) as ActionName[]),
    'add',
    'add',
    'advanceSelected',
  ),
  seed: fc.nat(29),
  dayOffset: fc.constantFrom(0, 0, 0, 0, -1, -2, -9, 1),
  method: fc.constantFrom('water', 'water', 'leca', 'soil'),
  timeZone: fc.constantFrom(
    'UTC',
    'Europe/Berlin',
    'America/Los_Angeles',
    'Pacific/Auckland',
    'Asia/Kathmandu',
  ),
});

function ignoreRefusal(error: unknown) {
  if (!(error instanceof UserFacingError)) {
    throw error;
  }
}

async function readRecords({ database }: TestContext) {
  return (await database.runTransaction(readCollection)).records;
}

/** Calls `checkInvariant` after each step of random sequences. Any error but a refusal fails too. */
export function assertInvariant(checkInvariant: (result: StepResult) => Promise<void> | void) {
  const sequenceArbitrary = fc.array(stepArbitrary, {
    minLength: SEQUENCE_LENGTH,
    maxLength: SEQUENCE_LENGTH,
  });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const context = await createTestContext();
    await runLaunchTasks(context);
    let previousRecords = await readRecords(context);

    for (const [stepIndex, { actionName, dayOffset, ...values }] of steps.entries()) {
      const date = addCalendarDays(getCurrentDate(context.clock), dayOffset);
      await ACTIONS[actionName]({ ...values, context, records: previousRecords, date })?.catch(
        ignoreRefusal,
      );
      await waitForDeviceSync(context);
      const records = await readRecords(context);
      await checkInvariant({ context, records, previousRecords, stepIndex });
      previousRecords = records;
    }

    expect(context.crashReporter.loggedErrors).toEqual([]);
    await context.database.close();
  });
  return fc.assert(property, {
    seed: SEED,
    numRuns: Math.ceil(COMMAND_COUNT / SEQUENCE_LENGTH),
    plugins: [fc.unbiased()],
    endOnFailure: true,
  });
}
