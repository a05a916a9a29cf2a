import { seedPhoto, seedPropagation, seedUnreadableDatabase } from '../../dev/seeding/seedRecords';
import { deleteUnreferencedFiles } from '../../src/commands/backup/deleteUnreferencedFiles';
import { discardRestorePoint } from '../../src/commands/backup/restoreCopies';
import { resolvePendingDatabase } from '../../src/commands/backup/unreadableDatabase';
import { waitForDeviceSync } from '../../src/commands/device-sync/syncDeviceState';
import {
  createBackupBytes,
  getLatestRestorePoint,
  restoreBackupBytes,
  undoLatestRestore,
} from '../backups';
import { createSeededContext } from '../createSeededContext';
import { createTestContext, type TestContext } from '../createTestContext';
import { listDocumentFiles, readStoredState } from '../storedState';
import { injectFaults } from './injectFaults';

type Step = (context: TestContext) => Promise<void>;

const RESTORE_POINT_FILE_PATTERN = /[0-9a-f-]{36}\/.*/;

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSeededContext());
});

const skipStep: Step = () => Promise.resolve();
const restoreBackup: Step = (context) => restoreBackupBytes(context, backupBytes);
const discardLatestCopy: Step = async (context) =>
  discardRestorePoint(context, (await getLatestRestorePoint(context)).id);

/** Runs the launch steps that concern a restore, and returns what the user then has. */
async function readStateAfterLaunch(context: TestContext) {
  await context.database.close();
  await resolvePendingDatabase(context);
  try {
    const state = await readStoredState(context);
    await deleteUnreferencedFiles(context);
    return {
      ...state,
      files: new Set(
        listDocumentFiles(context).map((path) =>
          path.replace(RESTORE_POINT_FILE_PATTERN, 'restore-point'),
        ),
      ),
    };
  } catch {
    return {
      unreadableDatabase: await context.fileStorage.readTextFile(
        context.databaseDriver.databasePath,
      ),
      photo: await context.fileStorage.readTextFile('/documents/photos/replaced-photo.jpg'),
    };
  } finally {
    await context.database.close();
  }
}

async function runWithFaults(
  setUp: Step,
  runCommand: Step,
  shouldFail: (index: number) => boolean,
) {
  const context = await createTestContext();
  await seedPropagation(context, { id: 'replaced' });
  await seedPhoto(context, { id: 'replaced-photo', propagationId: 'replaced' });
  await setUp(context);
  const injector = await injectFaults(context, shouldFail);

  const [{ status }] = await Promise.allSettled([runCommand(context)]);
  await waitForDeviceSync(context);

  injector.isEnabled = false;
  return {
    status,
    state: await readStateAfterLaunch(context),
    operationCount: injector.operationCount,
  };
}

describe.each<[string, Step, Step]>([
  ['a restore', skipStep, restoreBackup],
  ['a restore over an unreadable database', seedUnreadableDatabase, restoreBackup],
  ['undoing a restore', restoreBackup, undoLatestRestore],
  ['discarding a kept copy', restoreBackup, discardLatestCopy],
])('%s', (_name, setUp, runCommand) => {
  async function runWithoutFaults() {
    const before = await runWithFaults(setUp, skipStep, () => false);
    const after = await runWithFaults(setUp, runCommand, () => false);
    expect(after.state).not.toEqual(before.state);
    return { before, after };
  }

  it('completes, or rejects and changes nothing, whichever operation fails', async () => {
    const { before, after } = await runWithoutFaults();

    for (let failingIndex = 0; failingIndex < after.operationCount; failingIndex += 1) {
      const { status, state } = await runWithFaults(
        setUp,
        runCommand,
        (index) => index === failingIndex,
      );

      expect(state).toEqual(status === 'fulfilled' ? after.state : before.state);
    }
  });

  it('is all or nothing when the process is killed at any operation', async () => {
    const { before, after } = await runWithoutFaults();

    for (let killIndex = 0; killIndex < after.operationCount; killIndex += 1) {
      const { state } = await runWithFaults(setUp, runCommand, (index) => index >= killIndex);

      expect([before.state, after.state]).toContainEqual(state);
    }
  });
});
