import { fireEvent, screen } from '@testing-library/react-native';
import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listTreeNodeLabels, openPlant, renderPlantPage } from '../../../../test/plantActions';
import { seedThreeGenerations } from '../../../../test/plantFixtures';
import { flushUpdates, pressButton, pressTab } from '../../../../test/userActions';

let context: TestContext;
let plantCId: string;

beforeEach(async () => {
  context = await createTestContext();
  plantCId = (await seedThreeGenerations(context)).plantC.id;
});

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

async function requestDeletion() {
  await pressButton('More actions');
  await pressButton('Delete plant');
}

it('counts the descendants of every generation', async () => {
  await renderPlantPage(context, 'Plant A');

  expect(screen.getByLabelText('Descendants: 2')).toBeOnTheScreen();
});

it('keeps failed and transferred cuttings in the tree', async () => {
  await seedPropagations(context, [
    { nickname: 'Gift', parentPlantId: plantCId, transferredDate: '2027-03-09' },
    { nickname: 'Long vine', parentPlantId: plantCId, failedDate: '2027-03-09' },
  ]);

  await renderPlantPage(context, 'Plant C');

  expect(listTreeNodeLabels()).toEqual([
    'Gift, Given or sold, generation 2, from Plant C',
    'Long vine, Failed, generation 2, from Plant C',
  ]);
});

it('opens a cutting from its node', async () => {
  const { jarNumber } = await seedPropagation(context, {
    nickname: 'Tip',
    parentPlantId: plantCId,
  });
  await renderPlantPage(context, 'Plant C');

  await pressButton(/^Tip, /);

  expect(getHeading(`Cutting #${jarNumber}`)).toBeOnTheScreen();
});

it('opens one page for a double tap on a node', async () => {
  await renderPlantPage(context, 'Plant A');
  const node = screen.getByRole('button', { name: /^Plant B, / });

  fireEvent.press(node);
  fireEvent.press(node);
  await flushUpdates();
  await pressButton('Back');

  expect(getHeading('Plant A')).toBeOnTheScreen();
});

it('links up to the parent of a promoted plant', async () => {
  await renderPlantPage(context, 'Plant C');

  await pressButton('From Plant B');

  expect(getHeading('Plant B')).toBeOnTheScreen();
});

it('links to the cutting that a promoted plant was', async () => {
  await renderPlantPage(context, 'Plant B');

  await pressButton('Cutting history');

  expect(getHeading('Cutting #1')).toBeOnTheScreen();
});

it('lists only the first generation under Cuttings', async () => {
  await renderPlantPage(context, 'Plant A');

  await pressTab('Cuttings');

  expect(screen.getByTestId('propagation-card')).toHaveAccessibleName(/^Cutting B, /);
});

it.each(['Family tree', 'Cuttings'])(
  'says under %s that there are no cuttings',
  async (segment) => {
    await renderPlantPage(context, 'Plant C');

    await pressTab(segment);

    expect(getHeading('No cuttings yet')).toBeOnTheScreen();
  },
);

it('opens the cutting form with the plant as the parent', async () => {
  await renderPlantPage(context, 'Plant C');

  await pressButton('Take a cutting');

  expect(screen.getByLabelText('Parent plant: Plant C')).toBeOnTheScreen();
});

it('opens the Paywall instead of the cutting form at the free limit', async () => {
  await seedPropagations(context, [{}, {}, {}]);
  await renderPlantPage(context, 'Plant C');

  await pressButton('Take a cutting');

  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

it.each([
  ['Plant A', /^Its 1 cutting will be unlinked/],
  ['Plant C', /^It has no cuttings to unlink/],
])('says how many cuttings deleting %s will unlink', async (name, expectedMessage) => {
  await renderPlantPage(context, name);

  await requestDeletion();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('returns to a grid without the deleted plant', async () => {
  await renderPlantPage(context, 'Plant A');

  await requestDeletion();
  await pressButton('Delete');

  expect(getHeading('Plants')).toBeOnTheScreen();
  expect(screen.queryByText('Plant A')).not.toBeOnTheScreen();
});

it('closes one page for a double tap on Delete', async () => {
  await renderPlantPage(context, 'Plant A');
  await openPlant('Plant B');
  await requestDeletion();
  const button = screen.getByRole('button', { name: 'Delete' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(getHeading('Plant A')).toBeOnTheScreen();
});

it('explains a failed deletion', async () => {
  await renderPlantPage(context, 'Plant A');
  await requestDeletion();
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await pressButton('Delete');

  expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
});

it('says that the plant is gone on an earlier page of a deleted plant', async () => {
  await renderPlantPage(context, 'Plant A');
  await openPlant('Plant B');
  await pressButton('From Plant A');
  await requestDeletion();
  await pressButton('Delete');

  await pressButton('Back');

  expect(getHeading('This plant is gone')).toBeOnTheScreen();
});
