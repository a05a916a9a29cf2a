import { seedPhoto, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listPropagationPhotos } from '../../../database/photoRepository';
import { deletePropagations } from '../../propagations/deletePropagations';
import { addPhotos } from '../addPhotos';

type FakePhoto = Parameters<TestContext['photoPicker']['createPickedPhoto']>[0];

let context: TestContext;
let propagationId: string;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-04-20T12:00:00Z' });
  propagationId = (await seedPropagation(context, { startDate: '2027-04-01' })).id;
});

function addFakePhotos(...fakePhotos: FakePhoto[]) {
  const photos = fakePhotos.map(context.photoPicker.createPickedPhoto);
  return addPhotos(context, { propagationId, photos });
}

function listPhotos() {
  return listPropagationPhotos(context.database, propagationId);
}

function listPhotoFiles() {
  return context.fileStorage.listFilePaths('/documents/photos');
}

async function seedPhotos(photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await seedPhoto(context, { propagationId });
  }
}

describe('files', () => {
  it('resizes to a long edge of 2048 at quality 0.8', async () => {
    const resizeImage = jest.spyOn(context.images, 'resizeImage');

    await addFakePhotos({ width: 3000, height: 4000 });

    expect(resizeImage.mock.calls[0]?.[1]).toEqual({ maxEdgePixels: 2048, jpegQuality: 0.8 });
    expect(await listPhotos()).toMatchObject([{ width: 1536, height: 2048 }]);
  });

  it('stores localUri relative to the document directory', async () => {
    await addFakePhotos({});

    const [photo] = await listPhotos();
    expect(listPhotoFiles()).toEqual([`/documents/${photo?.localUri ?? ''}`]);
  });

  it('leaves no temporary file, whether a photo was added or not', async () => {
    await addFakePhotos({}, { isUnreadable: true });

    expect(context.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  it('reports each photo before it resizes the next', async () => {
    const resizeImage = jest.spyOn(context.images, 'resizeImage');
    const counts: { processedCount: number; resizeCount: number }[] = [];

    await addPhotos(context, {
      propagationId,
      photos: [{}, {}].map(context.photoPicker.createPickedPhoto),
      onProgress: (processedCount) =>
        counts.push({ processedCount, resizeCount: resizeImage.mock.calls.length }),
    });

    expect(counts).toEqual([
      { processedCount: 1, resizeCount: 1 },
      { processedCount: 2, resizeCount: 2 },
    ]);
  });
});

describe('dates', () => {
  it('uses the current time without a capturedAt', async () => {
    await addFakePhotos({ capturedAt: null });

    expect(await listPhotos()).toMatchObject([{ takenAt: '2027-04-20T12:00:00.000Z' }]);
  });

  it('uses the current time for a capturedAt in the future', async () => {
    await addFakePhotos({ capturedAt: '2031-01-01T00:00:00.000Z' });

    expect(await listPhotos()).toMatchObject([{ takenAt: '2027-04-20T12:00:00.000Z' }]);
  });

  it('derives takenDate in the local time zone', async () => {
    context.clock.setTimeZone('America/Los_Angeles');

    await addFakePhotos({ capturedAt: '2027-04-07T03:30:00.000Z' });

    expect(await listPhotos()).toMatchObject([{ takenDate: '2027-04-06' }]);
  });
});

describe('the limit of 200', () => {
  it('adds the part of a batch that fits', async () => {
    await seedPhotos(199);

    const { addedPhotos, failureMessages } = await addFakePhotos({}, {});

    expect(addedPhotos).toHaveLength(1);
    expect(failureMessages).toEqual([expect.stringContaining('up to 200 photos')]);
  });

  it('holds when two batches run concurrently', async () => {
    await seedPhotos(199);

    await Promise.all([addFakePhotos({}), addFakePhotos({})]);

    expect(await listPhotos()).toHaveLength(200);
    expect(listPhotoFiles()).toHaveLength(200);
  });
});

describe('failures', () => {
  it('keeps the photos before and after an unreadable one', async () => {
    const { failureMessages } = await addFakePhotos({}, { isUnreadable: true }, {});

    expect(await listPhotos()).toHaveLength(2);
    expect(failureMessages).toEqual([expect.stringContaining('couldn’t be read')]);
  });

  it('keeps the photos that were added before the disk filled up', async () => {
    jest
      .spyOn(context.fileStorage, 'getFreeByteCount')
      .mockResolvedValueOnce(6_000_000)
      .mockResolvedValue(1000);

    const { failureMessages } = await addFakePhotos({}, {});

    expect(await listPhotos()).toHaveLength(1);
    expect(failureMessages).toEqual([expect.stringContaining('Free up 5 MB')]);
  });

  it('leaves neither a row nor a partial file when the file write fails', async () => {
    jest.spyOn(context.fileStorage, 'copyFile').mockImplementation(async (_, destinationPath) => {
      await context.fileStorage.writeTextFile(destinationPath, 'partial');
      throw new Error('ENOSPC');
    });

    await addFakePhotos({});

    expect(await listPhotos()).toEqual([]);
    expect(listPhotoFiles()).toEqual([]);
    expect(context.fileStorage.listFilePaths('/cache')).toEqual([]);
  });

  it('deletes the file when the transaction fails', async () => {
    jest.spyOn(context.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    const { failureMessages } = await addFakePhotos({});

    expect(failureMessages).toEqual([expect.stringContaining('couldn’t be saved')]);
    expect(listPhotoFiles()).toEqual([]);
  });

  it('deletes the file when the propagation no longer exists', async () => {
    await deletePropagations(context, [propagationId]);

    const { failureMessages } = await addFakePhotos({});

    expect(failureMessages).toEqual(['This cutting has been deleted.']);
    expect(listPhotoFiles()).toEqual([]);
  });

  it('logs an unexpected error, but not an unreadable image', async () => {
    const error = new Error('EIO');
    jest.spyOn(context.fileStorage, 'copyFile').mockRejectedValue(error);

    await addFakePhotos({ isUnreadable: true }, {});

    expect(context.crashReporter.loggedErrors).toEqual([error]);
  });
});
