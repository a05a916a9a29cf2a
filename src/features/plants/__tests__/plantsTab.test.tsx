import { screen } from '@testing-library/react-native';
import { seedFamily } from '../../../../dev/seeding/seedFamily';
import { seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderPlantsTab } from '../../../../test/plantActions';
import { requireValue } from '../../../../test/requireValue';
import { enterText, pressButton } from '../../../../test/userActions';
import { findSpeciesByName } from '../../../species/speciesCatalog';

function listCardLabels() {
  return screen
    .queryAllByLabelText(/, (\d+|No) cuttings?$/)
    .map((card) => card.props.accessibilityLabel as string);
}

async function searchPlants(text: string) {
  await pressButton('Search');
  await enterText('Search plants', text);
}

it('offers to add a plant when there are none', async () => {
  await renderPlantsTab(await createTestContext());

  expect(screen.getByText('No plants yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a plant' })).toBeOnTheScreen();
});

it('mounts only the first cards of 200 plants', async () => {
  const context = await createTestContext();
  await seedFamily(context, { name: 'Pilea', descendantCount: 200, childrenPerPlant: 1 });

  await renderPlantsTab(context);

  expect(listCardLabels()).toContain('Pilea, Pilea, 1 cutting');
  expect(listCardLabels().length).toBeLessThan(50);
});

it('sorts the numbers in names by value', async () => {
  const context = await createTestContext();
  await seedPlant(context, { name: 'Basil 39' });
  await seedPlant(context, { name: 'Basil 4' });

  await renderPlantsTab(context);

  expect(listCardLabels()).toEqual(['Basil 4, No cuttings', 'Basil 39, No cuttings']);
});

it('finds a plant by a common name of its species', async () => {
  const context = await createTestContext();
  const species = 'Epipremnum aureum';
  const speciesKey = requireValue(findSpeciesByName(species)).id;
  await seedPlant(context, { name: 'Goldie', species, speciesKey });
  await renderPlantsTab(context);

  await searchPlants('pothos');

  expect(listCardLabels()).toEqual(['Goldie, Epipremnum aureum, No cuttings']);
});

describe('with three plants', () => {
  beforeEach(async () => {
    const context = await createTestContext();
    await seedPlant(context, { name: 'Zoë’s fig', species: 'Ficus carica' });
    await seedPlant(context, { name: 'monty 2' });
    const monty = await seedPlant(context, { name: 'Monty', species: 'Monstera deliciosa' });
    await seedPropagation(context, { parentPlantId: monty.id });
    await renderPlantsTab(context);
  });

  it('lists them by name, with their cutting counts', () => {
    expect(listCardLabels()).toEqual([
      'Monty, Monstera deliciosa, 1 cutting',
      'monty 2, No cuttings',
      'Zoë’s fig, Ficus carica, No cuttings',
    ]);
  });

  it('searches name and species, ignoring case, accents and word order', async () => {
    await searchPlants(" FICUS zoe's ");

    expect(listCardLabels()).toEqual(['Zoë’s fig, Ficus carica, No cuttings']);
  });

  it('returns to every plant from a search without a match', async () => {
    await searchPlants('%');
    expect(screen.getByText('No plants match')).toBeOnTheScreen();

    await pressButton('Show all plants');

    expect(listCardLabels()).toHaveLength(3);
  });
});
