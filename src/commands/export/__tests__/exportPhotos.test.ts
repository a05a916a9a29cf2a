import { strFromU8, strToU8 } from 'fflate';
import { seedPhoto, seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { getSharedFile, unzipSharedFile } from '../../../../test/sharedFiles';
import { getPhotoPath } from '../../photoFiles';
import { exportPhotos } from '../exportPhotos';

const propagationId = 'basil';
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T12:00:00Z', isPremium: true });
  await seedPropagation(context, { id: propagationId, nickname: 'Basil' });
});

async function seedMissingPhoto() {
  const { localUri } = await seedPhoto(context, { propagationId });
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, localUri));
}

function listCachedFiles() {
  return context.fileStorage.listFilePaths(context.fileStorage.cacheDirectory);
}

it('refuses a free user', async () => {
  const freeContext = await createTestContext();

  await expect(exportPhotos(freeContext, {})).rejects.toMatchObject({
    userMessage: 'This needs Rootkin Premium.',
  });
});

it('shares a ZIP that is named after the date', async () => {
  await seedPhoto(context, { propagationId });

  await exportPhotos(context, {});

  expect(getSharedFile(context).path).toMatch(/\/rootkin-photos-2027-03-10\.zip$/);
  expect(getSharedFile(context).mimeType).toBe('application/zip');
});

it('stores each photo under the name of its propagation or plant', async () => {
  const plant = await seedPlant(context, { name: 'Big Monty' });
  await seedPhoto(context, { propagationId, takenDate: '2027-03-02' }, strToU8('cutting photo'));
  await seedPhoto(context, { plantId: plant.id, takenDate: '2027-03-03' }, strToU8('plant photo'));

  await exportPhotos(context, {});

  const entries = Object.entries(unzipSharedFile(context));
  expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ['rootkin-photos-2027-03-10/0001 Basil/0001 Basil 2027-03-02 001.jpg', 'cutting photo'],
    ['rootkin-photos-2027-03-10/Plants/Big Monty 2027-03-03 001.jpg', 'plant photo'],
  ]);
});

it('skips and counts a photo whose file is missing', async () => {
  await seedPhoto(context, { propagationId });
  await seedMissingPhoto();

  expect(await exportPhotos(context, {})).toEqual({ status: 'shared', missingPhotoCount: 1 });
  expect(Object.keys(unzipSharedFile(context))).toHaveLength(1);
});

it('makes no archive when every photo file is missing', async () => {
  await seedMissingPhoto();

  expect(await exportPhotos(context, {})).toEqual({ status: 'empty', missingPhotoCount: 1 });
  expect(listCachedFiles()).toEqual([]);
});

it('says how much storage is lacking for the copies and the archive', async () => {
  await seedPhoto(context, { propagationId }, new Uint8Array(2_000_000));
  jest.spyOn(context.fileStorage, 'getFreeByteCount').mockResolvedValue(1_000_000);

  await expect(exportPhotos(context, {})).rejects.toHaveProperty(
    'userMessage',
    expect.stringContaining('3 MB'),
  );
});

it('reports progress through staging and archiving', async () => {
  await seedPhoto(context, { propagationId });
  await seedPhoto(context, { propagationId });
  const fractions = new Set<number>();

  await exportPhotos(context, { onProgress: (fraction) => fractions.add(fraction) });

  expect([...fractions]).toEqual([0.25, 0.5, 1]);
});

it('leaves only the archive in the cache', async () => {
  await seedPhoto(context, { propagationId });

  await exportPhotos(context, {});

  expect(listCachedFiles()).toEqual([getSharedFile(context).path]);
});

it.each([0.25, 1])(
  'shares and leaves nothing when aborted at progress %d',
  async (abortFraction) => {
    await seedPhoto(context, { propagationId });
    await seedPhoto(context, { propagationId });
    const controller = new AbortController();

    const result = await exportPhotos(context, {
      signal: controller.signal,
      onProgress(fraction) {
        if (fraction === abortFraction) {
          controller.abort();
        }
      },
    });

    expect(result.status).toBe('aborted');
    expect(context.shareSheet.offeredFiles).toEqual([]);
    expect(listCachedFiles()).toEqual([]);
  },
);

it('keeps the archive when an earlier, aborted export ends after it', async () => {
  await seedPhoto(context, { propagationId });
  const controller = new AbortController();
  jest.spyOn(context.archiver, 'zipDirectory').mockImplementationOnce(async () => {
    controller.abort();
    await exportPhotos(context, {});
  });

  await exportPhotos(context, { signal: controller.signal });

  expect(listCachedFiles()).toEqual([getSharedFile(context).path]);
});

it('deletes the copies when archiving fails', async () => {
  await seedPhoto(context, { propagationId });
  jest.spyOn(context.archiver, 'zipDirectory').mockRejectedValue(new Error('ENOSPC'));

  await expect(exportPhotos(context, {})).rejects.toThrow();

  expect(listCachedFiles()).toEqual([]);
});

it('keeps the nickname in a file path out of the error, which can reach a crash report', async () => {
  await seedPhoto(context, { propagationId });
  jest
    .spyOn(context.fileStorage, 'copyFile')
    .mockImplementation((_sourcePath, destinationPath) =>
      Promise.reject(new Error(`ENOSPC: ${destinationPath}`)),
    );

  await expect(exportPhotos(context, {})).rejects.toHaveProperty(
    'message',
    expect.not.stringContaining('Basil'),
  );
});
