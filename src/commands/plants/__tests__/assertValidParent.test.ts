import { createTestContext } from '../../../../test/createTestContext';
import { seedThreeGenerations, setParent } from '../../../../test/plantFixtures';
import { findPropagation } from '../../../database/propagationRepository';
import { deletePlant } from '../deletePlant';

it.each(['plantB', 'plantC'] as const)(
  'refuses %s as the parent of cuttingB',
  async (plantName) => {
    const context = await createTestContext();
    const family = await seedThreeGenerations(context);

    await expect(
      setParent(context, family.cuttingB.id, family[plantName].id),
    ).rejects.toMatchObject({
      field: 'parentPlantId',
      userMessage: 'That plant grew from this cutting, so it can’t be its parent.',
    });
  },
);

it('accepts an earlier ancestor as the parent', async () => {
  const context = await createTestContext();
  const { plantA, cuttingC } = await seedThreeGenerations(context);

  await setParent(context, cuttingC.id, plantA.id);

  expect(await findPropagation(context.database, cuttingC.id)).toMatchObject({
    parentPlantId: plantA.id,
  });
});

it('refuses a deleted plant as the parent', async () => {
  const context = await createTestContext();
  const { plantA, cuttingC } = await seedThreeGenerations(context);
  await deletePlant(context, plantA.id);

  await expect(setParent(context, cuttingC.id, plantA.id)).rejects.toMatchObject({
    field: 'parentPlantId',
    userMessage: 'That plant has been deleted. Choose another, or No parent.',
  });
});
