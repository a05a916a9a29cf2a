import { seedFamily } from '../../../dev/seeding/seedFamily';
import { seedPhoto, seedPropagation } from '../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../test/createTestContext';
import { seedThreeGenerations } from '../../../test/plantFixtures';
import { requireValue } from '../../../test/requireValue';
import { listDescendants } from '../familyTreeQueries';
import { listPlantSummaries } from '../plantRepository';
import { updateRow } from '../rowStatements';
import { createSqlExecutor } from '../SqlExecutor';

describe('listDescendants', () => {
  it('lists a promoted propagation once, as its plant', async () => {
    const context = await createTestContext();
    const { plantB, cuttingC, plantC } = await seedThreeGenerations(context);
    await seedPhoto(context, { propagationId: cuttingC.id });
    const plantPhoto = await seedPhoto(context, { plantId: plantC.id });

    expect(await listDescendants(context.database, plantB.id)).toMatchObject([
      { id: plantC.id, recordType: 'plant', name: 'Plant C', photoUri: plantPhoto.localUri },
    ]);
  });

  it('lists any other propagation with its latest photo', async () => {
    const context = await createTestContext();
    const { plantC } = await seedThreeGenerations(context);
    const { id } = await seedPropagation(context, { parentPlantId: plantC.id });
    const latestPhoto = await seedPhoto(context, { propagationId: id, takenDate: '2027-03-09' });
    await seedPhoto(context, { propagationId: id, takenDate: '2027-03-02' });

    expect(await listDescendants(context.database, plantC.id)).toMatchObject([
      { id, recordType: 'propagation', photoUri: latestPhoto.localUri },
    ]);
  });

  it('reads 499 descendants with one statement', async () => {
    const context = await createTestContext();
    await seedFamily(context, { name: 'Pilea', descendantCount: 499, childrenPerPlant: 3 });
    const [root] = await listPlantSummaries(context.database);
    const executeSql = jest.fn(context.database.selectRows);

    const descendants = await listDescendants(createSqlExecutor(executeSql), requireValue(root).id);

    expect(descendants).toHaveLength(499);
    expect(executeSql).toHaveBeenCalledTimes(1);
  });

  it('returns a tree when the stored links hold a cycle', async () => {
    const context = await createTestContext();
    const { cuttingB, plantB, plantC } = await seedThreeGenerations(context);
    await updateRow(context.database, 'propagations', {
      id: cuttingB.id,
      parentPlantId: plantC.id,
    });

    expect(await listDescendants(context.database, plantB.id)).toMatchObject([{ id: plantC.id }]);
  });
});
