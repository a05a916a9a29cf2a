import { screen } from '@testing-library/react-native';
import { seedPlant } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderPlantPage } from '../../../../test/plantActions';
import { seedThreeGenerations } from '../../../../test/plantFixtures';
import { enterText, pressButton, pressByRole } from '../../../../test/userActions';
import { listPlantSummaries } from '../../../database/plantRepository';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedThreeGenerations(context);
  await seedPlant(context, { name: 'Plant D', species: 'Hoya carnosa' });
});

function listOfferedPlants() {
  return screen
    .queryAllByRole('radio', { name: /^Plant / })
    .map((option) => option.props.accessibilityLabel as string);
}

it('hides the plants that descend from the edited cutting', async () => {
  await renderPlantPage(context, 'Plant B');
  await pressButton('Cutting history');
  await pressButton('Edit');

  await pressButton('Parent plant: Plant A');

  expect(listOfferedPlants()).toEqual(['Plant A', 'Plant D']);
});

describe('on the form for a new cutting', () => {
  beforeEach(async () => {
    await renderPlantPage(context, 'Plant A');
    await pressButton('Take a cutting');
    await enterText('Species', 'Ficus carica');
    await pressButton('Parent plant: Plant A');
  });

  async function createPlantNamed(name: string) {
    await pressButton('New plant');
    await enterText('Name', name);
    await pressButton('Save plant');
  }

  it.each(['Plant C', 'No parent'])('selects %s', async (name) => {
    await pressByRole('radio', name);

    expect(screen.getByLabelText(`Parent plant: ${name}`)).toBeOnTheScreen();
  });

  it('searches the plants', async () => {
    await enterText('Search plants', 'hoya');

    expect(listOfferedPlants()).toEqual(['Plant D']);
  });

  it('selects a new plant without losing the form', async () => {
    await createPlantNamed('Gran’s fig');

    expect(screen.getByLabelText('Parent plant: Gran’s fig')).toBeOnTheScreen();
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Ficus carica');
  });

  it('gives a new plant the species of the cutting', async () => {
    await createPlantNamed('Gran’s fig');

    expect(await listPlantSummaries(context.database)).toContainEqual(
      expect.objectContaining({ name: 'Gran’s fig', species: 'Ficus carica' }),
    );
  });

  it('offers the search text as the name of a new plant', async () => {
    await enterText('Search plants', 'Gran’s fig');

    await pressButton('New plant');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gran’s fig');
  });

  it('requires a name for a new plant', async () => {
    await createPlantNamed(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the plant a name.');
  });
});
