import { screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation } from '../../dev/seeding/seedRecords';
import { promotePropagation } from '../../src/commands/plants/promotePropagation';
import { createTestContext } from '../createTestContext';
import { listTreeNodeLabels, renderPlantPage } from '../plantActions';

it('check 9: shows three levels when a promoted cutting has a cutting of its own', async () => {
  const context = await createTestContext();
  const { id: parentPlantId } = await seedPlant(context, { name: 'Hall pothos' });
  await seedPropagation(context, {
    nickname: 'Kitchen pothos',
    parentPlantId,
    rootDate: '2027-03-08',
  });
  const established = await seedPropagation(context, {
    nickname: 'Desk pothos',
    parentPlantId,
    establishedDate: '2027-03-08',
  });
  const promoted = await promotePropagation(context, established.id);
  await seedPropagation(context, { nickname: 'Desk tip', parentPlantId: promoted.id });

  await renderPlantPage(context, 'Hall pothos');

  expect(screen.getByLabelText('Generations: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hall pothos, This plant')).toBeOnTheScreen();
  expect(listTreeNodeLabels()).toEqual([
    'Desk pothos, Now a plant, generation 2, from Hall pothos',
    'Desk tip, Cutting, generation 3, from Desk pothos',
    'Kitchen pothos, Rooting, generation 2, from Hall pothos',
  ]);
});
