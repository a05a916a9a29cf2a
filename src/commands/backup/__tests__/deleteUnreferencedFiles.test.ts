import { strToU8 } from 'fflate';
import { createBackupBytes, restoreBackupBytes } from '../../../../test/backups';
import { createSeededContext } from '../../../../test/createSeededContext';
import { createTestContext } from '../../../../test/createTestContext';
import { readStoredState } from '../../../../test/storedState';
import { runLaunchTasks } from '../../lifecycle';
import { deleteUnreferencedFiles } from '../deleteUnreferencedFiles';
import { moveDatabaseAside } from '../unreadableDatabase';

const PHOTO_PATH = '/documents/photos/active-photo.jpg';
const STAGING_DIRECTORY = '/documents/restore/staging';

it('keeps the photos of a database that is still moved aside', async () => {
  const context = await createSeededContext();
  await context.fileStorage.createDirectory(STAGING_DIRECTORY);
  await moveDatabaseAside(context);

  await deleteUnreferencedFiles(context);

  expect(context.fileStorage.hasPath(PHOTO_PATH)).toBe(true);
});

it('keeps the photos of a restore that is retried during the clean-up of the killed one', async () => {
  const source = await createSeededContext();
  const backupBytes = await createBackupBytes(source);
  const context = await createTestContext();
  const { fileStorage } = context;
  const { deletePath } = fileStorage;
  await fileStorage.createDirectory(STAGING_DIRECTORY);
  fileStorage.writeBytes(PHOTO_PATH, strToU8('active-photo'));
  jest.spyOn(fileStorage, 'deletePath').mockImplementation(async (path) => {
    if (path === PHOTO_PATH) {
      await new Promise((resolve) => setTimeout(resolve, 1000));
    }
    await deletePath(path);
  });

  await Promise.all([
    runLaunchTasks(context),
    restoreBackupBytes(context, backupBytes),
    jest.advanceTimersByTimeAsync(1000),
  ]);

  expect(await readStoredState(context)).toEqual(await readStoredState(source));
});
