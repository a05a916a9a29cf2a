import { seedPhoto, seedPlant } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { listStoredPhotoUris, seedThreeGenerations } from '../../../../test/plantFixtures';
import { findPropagation } from '../../../database/propagationRepository';
import { deletePlant } from '../deletePlant';

it('unlinks the propagations of the plant', async () => {
  const context = await createTestContext();
  const { plantB, cuttingC } = await seedThreeGenerations(context);

  await deletePlant(context, plantB.id);

  expect(await findPropagation(context.database, cuttingC.id)).toEqual({
    ...cuttingC,
    parentPlantId: null,
  });
});

it('keeps the propagation that the plant was promoted from', async () => {
  const context = await createTestContext();
  const { plantB, cuttingB } = await seedThreeGenerations(context);

  await deletePlant(context, plantB.id);

  expect(await findPropagation(context.database, cuttingB.id)).toEqual(cuttingB);
});

it('deletes the photo file', async () => {
  const context = await createTestContext();
  const plant = await seedPlant(context);
  await seedPhoto(context, { plantId: plant.id });

  await deletePlant(context, plant.id);

  expect(listStoredPhotoUris(context)).toEqual([]);
});
