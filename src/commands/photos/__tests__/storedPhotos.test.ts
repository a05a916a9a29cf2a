import { seedPhoto, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { findPhoto } from '../../../database/photoRepository';
import { insertRestorePoint } from '../../../database/restorePointRepository';
import type { Photo } from '../../../domain/photo';
import { getPhotoPath } from '../../photoFiles';
import { deletePhoto } from '../deletePhoto';
import { editPhoto } from '../editPhoto';
import { copyStoredPhoto } from '../photoStorage';

let context: TestContext;
let photo: Photo;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T08:00:00Z' });
  const { id: propagationId } = await seedPropagation(context, { startDate: '2027-03-01' });
  photo = await seedPhoto(context, {
    propagationId,
    takenDate: '2027-03-05',
    takenAt: '2027-03-05T17:45:00.000Z',
    caption: 'First root',
  });
});

async function editFields(fields: Partial<Parameters<typeof editPhoto>[1]>) {
  await editPhoto(context, {
    photoId: photo.id,
    caption: '',
    takenDate: photo.takenDate,
    ...fields,
  });
  return findPhoto(context.database, photo.id);
}

function hasFile({ localUri }: Photo) {
  return context.fileStorage.hasPath(getPhotoPath(context.fileStorage, localUri));
}

describe('editPhoto', () => {
  it('stores a blank caption as null', async () => {
    expect(await editFields({ caption: '  ' })).toMatchObject({ caption: null });
  });

  it('accepts a caption of 200 code points', async () => {
    const caption = '🌱'.repeat(200);

    expect(await editFields({ caption })).toMatchObject({ caption });
  });

  it('refuses a caption of 201 code points', async () => {
    await expect(editFields({ caption: 'a'.repeat(201) })).rejects.toMatchObject({
      field: 'caption',
    });
  });

  it('keeps the time of day when takenDate changes', async () => {
    expect(await editFields({ takenDate: '2027-02-20' })).toMatchObject({
      takenDate: '2027-02-20',
      takenAt: '2027-02-20T17:45:00.000Z',
    });
  });

  it('does not move takenAt past the current time', async () => {
    expect(await editFields({ takenDate: '2027-03-10' })).toMatchObject({
      takenAt: '2027-03-10T08:00:00.000Z',
    });
  });

  it('accepts an unchanged takenDate that is in the future', async () => {
    jest.setSystemTime(new Date('2027-03-04T23:00:00Z'));

    expect(await editFields({ caption: 'Two roots' })).toMatchObject({ caption: 'Two roots' });
  });

  it('refuses a deleted photo', async () => {
    await deletePhoto(context, photo);

    await expect(editFields({})).rejects.toMatchObject({
      userMessage: 'This photo has been deleted.',
    });
  });
});

describe('deletePhoto', () => {
  it('deletes the row and the file', async () => {
    await deletePhoto(context, photo);

    expect(await findPhoto(context.database, photo.id)).toBeNull();
    expect(hasFile(photo)).toBe(false);
  });

  it('keeps a file that a restore point needs', async () => {
    const summary = { propagationCount: 1, plantCount: 0, photoCount: 1 };
    await insertRestorePoint(
      context.database,
      { id: 'point-1', kind: 'restore', createdAt: photo.takenAt, ...summary },
      [photo.localUri],
    );

    await deletePhoto(context, photo);

    expect(hasFile(photo)).toBe(true);
  });

  it('keeps the file when the row cannot be deleted', async () => {
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_IOERR'));

    await expect(deletePhoto(context, photo)).rejects.toThrow('SQLITE_IOERR');

    expect(hasFile(photo)).toBe(true);
  });

  it('resolves and logs the error when the file cannot be deleted', async () => {
    const error = new Error('EPERM');
    jest.spyOn(context.fileStorage, 'deletePath').mockRejectedValue(error);

    await deletePhoto(context, photo);

    expect(context.crashReporter.loggedErrors).toEqual([error]);
  });
});

describe('copyStoredPhoto', () => {
  it('writes a file that outlives the original', async () => {
    const copy = await copyStoredPhoto(context, photo, { plantId: 'plant-1' });

    await deletePhoto(context, photo);

    expect(hasFile(copy)).toBe(true);
  });

  it('gives the copy only the new owner', async () => {
    const copy = await copyStoredPhoto(context, photo, { plantId: 'plant-1' });

    expect(copy).toMatchObject({ plantId: 'plant-1', propagationId: null });
  });
});
