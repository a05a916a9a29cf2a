import { strToU8 } from 'fflate';
import { seedPhoto, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listStoredPhotoUris } from '../../../../test/plantFixtures';
import { findPromotedPlant, listPlantSummaries } from '../../../database/plantRepository';
import type { CalendarDate } from '../../../domain/calendarDate';
import { getPhotoPath } from '../../photoFiles';
import { deletePropagations } from '../../propagations/deletePropagations';
import { promotePropagation } from '../promotePropagation';

let context: TestContext;
let propagationId: string;

beforeEach(async () => {
  context = await createTestContext();
  const propagation = await seedPropagation(context, {
    nickname: 'Desk pothos',
    species: 'Epipremnum aureum',
    speciesKey: 7,
    establishedDate: '2027-03-09',
  });
  propagationId = propagation.id;
});

/** The content of the file is `takenDate`. */
function seedDatedPhoto(takenDate: CalendarDate) {
  return seedPhoto(context, { propagationId, takenDate }, strToU8(takenDate));
}

async function readPlantPhotoContent() {
  const { database, fileStorage } = context;
  const [plant] = await listPlantSummaries(database);
  return plant?.photoUri && fileStorage.readTextFile(getPhotoPath(fileStorage, plant.photoUri));
}

it('creates a plant with the nickname and species of the propagation', async () => {
  await promotePropagation(context, propagationId);

  expect(await findPromotedPlant(context.database, propagationId)).toMatchObject({
    name: 'Desk pothos',
    species: 'Epipremnum aureum',
    speciesKey: 7,
  });
});

it('creates one plant and one photo copy for two simultaneous requests', async () => {
  await seedDatedPhoto('2027-03-02');

  const [first, second] = await Promise.all([
    promotePropagation(context, propagationId),
    promotePropagation(context, propagationId),
  ]);

  expect(second).toEqual(first);
  expect(listStoredPhotoUris(context)).toHaveLength(2);
});

it('keeps only the copy of the latest of 3 photos after the propagation is deleted', async () => {
  await seedDatedPhoto('2027-03-02');
  await seedDatedPhoto('2027-03-08');
  await seedDatedPhoto('2027-03-05');

  await promotePropagation(context, propagationId);
  await deletePropagations(context, [propagationId]);

  expect(await readPlantPhotoContent()).toBe('2027-03-08');
  expect(listStoredPhotoUris(context)).toHaveLength(1);
});

it('copies an earlier photo when the file of the latest is missing', async () => {
  await seedDatedPhoto('2027-03-02');
  const latestPhoto = await seedDatedPhoto('2027-03-08');
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, latestPhoto.localUri));

  await promotePropagation(context, propagationId);

  expect(await readPlantPhotoContent()).toBe('2027-03-02');
});

it('creates the plant without a photo when every file is missing', async () => {
  const photo = await seedDatedPhoto('2027-03-08');
  await context.fileStorage.deletePath(getPhotoPath(context.fileStorage, photo.localUri));

  expect(await promotePropagation(context, propagationId)).toMatchObject({ photoId: null });
});

it('creates no plant when the photo cannot be copied', async () => {
  await seedDatedPhoto('2027-03-08');
  jest.spyOn(context.fileStorage, 'copyFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(promotePropagation(context, propagationId)).rejects.toThrow();

  expect(await findPromotedPlant(context.database, propagationId)).toBeNull();
});

it('refuses a propagation that is not established', async () => {
  const potted = await seedPropagation(context, { pottedDate: '2027-03-09' });

  await expect(promotePropagation(context, potted.id)).rejects.toMatchObject({
    userMessage: 'A cutting can become a plant once it’s established.',
  });
});
