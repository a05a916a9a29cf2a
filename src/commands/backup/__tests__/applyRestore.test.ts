import { seedGeneratedCollection } from '../../../../dev/seeding/seedGeneratedCollection';
import {
  seedPhoto,
  seedPropagation,
  seedPropagations,
  seedUnreadableDatabase,
} from '../../../../dev/seeding/seedRecords';
import {
  createBackupBytes,
  getLatestRestorePoint,
  restoreBackupBytes,
  undoLatestRestore,
} from '../../../../test/backups';
import { createSeededContext } from '../../../../test/createSeededContext';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listDocumentFiles, readStoredState } from '../../../../test/storedState';
import { listRestorePoints } from '../../../database/restorePointRepository';
import { deletePhotoFiles } from '../../photoFiles';
import { readRemainingSlots } from '../../premium/entitlement';
import { deletePropagations } from '../../propagations/deletePropagations';
import { discardRestorePoint } from '../restoreCopies';
import { undoRestore } from '../undoRestore';

async function restoreSeededBackup(context: TestContext) {
  const source = await createSeededContext();
  await restoreBackupBytes(context, await createBackupBytes(source));
  return source;
}

async function createContextWithPhoto() {
  const context = await createTestContext({ isPremium: true });
  await seedPropagation(context, { id: 'replaced' });
  await seedPhoto(context, { id: 'replaced-photo', propagationId: 'replaced' });
  const { records, photoContents, preferences } = await readStoredState(context);
  return { context, originalState: { records, photoContents, preferences } };
}

it('reproduces every row and photo on another phone', async () => {
  const context = await createTestContext();

  const source = await restoreSeededBackup(context);

  expect(await readStoredState(context)).toEqual(await readStoredState(source));
});

it('reproduces a table that spans several record files', async () => {
  const source = await createTestContext({ isPremium: true });
  await seedGeneratedCollection(source, { propagationCount: 250 });
  const context = await createTestContext();

  await restoreBackupBytes(context, await createBackupBytes(source));

  expect(await readStoredState(context)).toEqual(await readStoredState(source));
});

it('updates the reminders and the widget', async () => {
  const { context } = await createContextWithPhoto();

  await restoreSeededBackup(context);

  expect([...context.reminders.scheduled.keys()]).toEqual(['active']);
  expect(context.widget.snapshot?.propagationId).toBe('active');
});

it('leaves a free user above the limit with no slot', async () => {
  const context = await createTestContext();

  await restoreSeededBackup(context);

  expect(await readRemainingSlots(context.database, context.clock)).toBe(0);
});

it('does not reuse a jar number that was issued before the restore', async () => {
  const context = await createTestContext();
  await seedPropagations(
    context,
    Array.from({ length: 20 }, () => ({})),
  );

  await restoreSeededBackup(context);

  expect(await seedPropagation(context)).toMatchObject({ jarNumber: 21 });
});

it('creates no restore point for an empty collection', async () => {
  const context = await createTestContext();

  await restoreSeededBackup(context);

  expect(await listRestorePoints(context.database)).toEqual([]);
});

it('keeps a restored photo when an earlier deletion reaches its file afterwards', async () => {
  const context = await createTestContext();
  await restoreSeededBackup(context);

  await deletePhotoFiles(context, ['photos/active-photo.jpg']);

  expect(listDocumentFiles(context)).toContain('/documents/photos/active-photo.jpg');
});

describe('undoRestore', () => {
  it('brings back the replaced records and photos', async () => {
    const { context, originalState } = await createContextWithPhoto();
    await restoreSeededBackup(context);

    await undoLatestRestore(context);

    expect(await readStoredState(context)).toMatchObject(originalState);
  });

  it('brings back a photo that both collections had and the user has since deleted', async () => {
    const { context, originalState } = await createContextWithPhoto();
    await restoreBackupBytes(context, await createBackupBytes(context));
    await deletePropagations(context, ['replaced']);

    await undoLatestRestore(context);

    expect(await readStoredState(context)).toMatchObject(originalState);
  });

  it('can itself be undone', async () => {
    const { context } = await createContextWithPhoto();
    await restoreSeededBackup(context);
    await seedPropagation(context, { nickname: 'Added after the restore' });
    const expected = await readStoredState(context);
    await undoLatestRestore(context);

    await undoLatestRestore(context);

    expect(await readStoredState(context)).toEqual(expected);
  });

  it('reaches the first collection after a second restore', async () => {
    const { context, originalState } = await createContextWithPhoto();
    await restoreSeededBackup(context);
    const firstRestorePoint = await getLatestRestorePoint(context);
    await restoreSeededBackup(context);

    await undoRestore(context, firstRestorePoint);

    expect(await readStoredState(context)).toMatchObject(originalState);
  });
});

it('deletes only the files of a discarded restore point', async () => {
  const { context } = await createContextWithPhoto();
  const source = await restoreSeededBackup(context);

  await discardRestorePoint(context, (await getLatestRestorePoint(context)).id);

  expect(listDocumentFiles(context)).toEqual(listDocumentFiles(source));
});

describe('over an unreadable database', () => {
  async function restoreOverUnreadableDatabase() {
    const { context } = await createContextWithPhoto();
    await seedUnreadableDatabase(context);
    return { context, source: await restoreSeededBackup(context) };
  }

  it('reproduces every row', async () => {
    const { context, source } = await restoreOverUnreadableDatabase();

    expect(await readStoredState(context)).toEqual(await readStoredState(source));
  });

  it('keeps the unreadable file and its photos', async () => {
    const { context } = await restoreOverUnreadableDatabase();

    const { id } = await getLatestRestorePoint(context);

    expect(listDocumentFiles(context)).toEqual(
      expect.arrayContaining([
        `/documents/restore/${id}/database`,
        '/documents/photos/replaced-photo.jpg',
      ]),
    );
  });

  it('refuses an undo while the file is still unreadable', async () => {
    const { context } = await restoreOverUnreadableDatabase();

    await expect(undoLatestRestore(context)).rejects.toThrow('the kept database is unreadable');
  });
});

describe('over a database that was unreadable only temporarily', () => {
  async function restoreDuringReadFailure() {
    const { context, originalState } = await createContextWithPhoto();
    jest
      .spyOn(context.database, 'selectFirstRow')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await restoreSeededBackup(context);
    return { context, originalState };
  }

  it('can be undone', async () => {
    const { context, originalState } = await restoreDuringReadFailure();
    expect(await getLatestRestorePoint(context)).toMatchObject({ kind: 'unreadable' });

    await undoLatestRestore(context);

    expect(await readStoredState(context)).toMatchObject(originalState);
  });

  it('keeps the database file after the undo', async () => {
    const { context } = await restoreDuringReadFailure();
    const { id } = await getLatestRestorePoint(context);

    await undoLatestRestore(context);

    expect(listDocumentFiles(context)).toContain(`/documents/restore/${id}/database`);
  });
});
