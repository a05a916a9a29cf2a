import { waitForDeviceSync } from '../../src/commands/device-sync/syncDeviceState';
import { readEntitlement } from '../../src/database/entitlementRepository';
import { readSettings } from '../../src/database/settingsRepository';
import type { CollectionRecords } from '../../src/domain/collection';
import { createSeededContext } from '../createSeededContext';
import type { TestContext } from '../createTestContext';
import { readStoredState } from '../storedState';
import { COMMAND_CASES, PHOTO_COMMAND_CASES } from './commandCases';
import { injectFaults } from './injectFaults';

type RunCommand = (context: TestContext, records: CollectionRecords) => Promise<unknown>;

/** Record ids come from `Math.random`, so with this every run creates the same ids. */
function seedMathRandom() {
  let state = 1;
  Math.random = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** `useCommand` shows every rejection, so the result "rejected" means that the user is told. */
async function runWithFault(runCommand: RunCommand, failingIndex: number | null) {
  seedMathRandom();
  const context = await createSeededContext();
  const { records } = await readStoredState(context);
  const injector = await injectFaults(context, (index) => index === failingIndex);

  const result = await runCommand(context, records).catch(() => 'rejected');
  await waitForDeviceSync(context);

  injector.isEnabled = false;
  const state = {
    ...(await readStoredState(context)),
    settings: await readSettings(context.database),
    entitlement: await readEntitlement(context.database),
  };
  await context.database.close();
  return { outcome: { result, state }, operationCount: injector.operationCount };
}

async function getFaultFreeOutcome(runCommand: RunCommand) {
  return (await runWithFault(runCommand, null)).outcome;
}

/** Runs the command once for each of its operations, failing that one. */
async function listFaultOutcomes(runCommand: RunCommand) {
  const { operationCount } = await runWithFault(runCommand, null);
  const outcomes = [];
  for (let index = 0; index < operationCount; index += 1) {
    outcomes.push((await runWithFault(runCommand, index)).outcome);
  }
  return outcomes;
}

const rejectWithoutChange = () => Promise.reject(new Error('no change'));

it.each(Object.entries(COMMAND_CASES))(
  '%s completes, or rejects and changes nothing, whichever operation fails',
  async (_name, runCommand) => {
    const allowedOutcomes = [
      await getFaultFreeOutcome(runCommand),
      await getFaultFreeOutcome(rejectWithoutChange),
    ];

    const outcomes = await listFaultOutcomes(runCommand);

    expect(outcomes.map(({ result }) => result)).toContain('rejected');
    outcomes.forEach((outcome) => expect(allowedOutcomes).toContainEqual(outcome));
  },
);

it.each(Object.entries(PHOTO_COMMAND_CASES))(
  '%s completes, rejects unchanged, or reports that it left out the photo, whichever operation fails',
  async (_name, runCommand) => {
    const runWithPhoto: RunCommand = (context, records) =>
      runCommand(context, records, context.photoPicker.createPickedPhoto());
    const { state: stateWithoutPhoto } = await getFaultFreeOutcome((context, records) =>
      runCommand(context, records, null),
    );
    const allowedOutcomes = [
      await getFaultFreeOutcome(runWithPhoto),
      await getFaultFreeOutcome(rejectWithoutChange),
      { result: true, state: stateWithoutPhoto },
    ];

    const outcomes = await listFaultOutcomes(runWithPhoto);

    expect(outcomes.map(({ result }) => result)).toContain(true);
    outcomes.forEach((outcome) => expect(allowedOutcomes).toContainEqual(outcome));
  },
);
