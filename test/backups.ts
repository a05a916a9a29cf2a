import { applyRestore } from '../src/commands/backup/applyRestore';
import { createBackup } from '../src/commands/backup/createBackup';
import { prepareRestore } from '../src/commands/backup/prepareRestore';
import { undoRestore } from '../src/commands/backup/undoRestore';
import { waitForDeviceSync } from '../src/commands/device-sync/syncDeviceState';
import { findRestorePoint } from '../src/database/restorePointRepository';
import type { TestContext } from './createTestContext';
import { requireValue } from './requireValue';
import { getSharedFile } from './sharedFiles';

export async function createBackupBytes(context: TestContext) {
  await createBackup(context);
  return getSharedFile(context).bytes;
}

export async function prepareBackupBytes(context: TestContext, bytes: Uint8Array) {
  context.documentPicker.selectedBytes = bytes;
  return requireValue(await prepareRestore(context));
}

export async function restoreBackupBytes(context: TestContext, bytes: Uint8Array) {
  await applyRestore(context, await prepareBackupBytes(context, bytes));
  await waitForDeviceSync(context);
}

export async function getLatestRestorePoint({ database }: TestContext) {
  return requireValue(await findRestorePoint(database));
}

export async function undoLatestRestore(context: TestContext) {
  await undoRestore(context, await getLatestRestorePoint(context));
}
