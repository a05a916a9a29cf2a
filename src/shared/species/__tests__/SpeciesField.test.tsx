import { fireEvent, screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, enterText, pressButton } from '../../../../test/userActions';
import { listUsedSpecies } from '../../../database/speciesQueries';

const POTHOS_ROW = 'Pothos, Epipremnum aureum';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function openForm() {
  await renderApp(context);
  await pressButton('Add a cutting');
}

async function enterSpecies(text: string) {
  await enterText('Species', text);
  await advanceTime(300);
}

function querySuggestions() {
  return screen.queryByLabelText('Suggestions');
}

it('suggests from three characters', async () => {
  await openForm();

  await enterSpecies('pot');

  expect(screen.getByRole('button', { name: POTHOS_ROW })).toBeOnTheScreen();
});

it('suggests nothing for two characters', async () => {
  await openForm();

  await enterSpecies('zz');

  expect(querySuggestions()).toBeNull();
});

it('waits for a pause of 300 ms in typing', async () => {
  await openForm();

  // Each entry advances the time by 100 ms.
  for (const text of ['pot', 'poth', 'potho', 'pothos']) {
    await enterText('Species', text);
  }
  expect(querySuggestions()).toBeNull();

  await advanceTime(200);
  expect(querySuggestions()).toBeOnTheScreen();
});

it('shows the matched name when it is another one', async () => {
  await openForm();

  await enterSpecies('devils ivy');

  expect(screen.getByText('Also called Devil’s ivy')).toBeOnTheScreen();
});

it('saves the scientific name and key of the chosen suggestion', async () => {
  await openForm();
  await enterSpecies('pothos');

  await pressButton(POTHOS_ROW);
  await pressButton('Save cutting');

  expect(await listUsedSpecies(context.database)).toEqual([
    { species: 'Epipremnum aureum', speciesKey: 1001 },
  ]);
});

it('closes the list when a suggestion is chosen', async () => {
  await openForm();
  await enterSpecies('pothos');

  await pressButton(POTHOS_ROW);
  await advanceTime(300);

  expect(querySuggestions()).toBeNull();
});

it('clears the key when the text is edited', async () => {
  await openForm();
  await enterSpecies('pothos');
  await pressButton(POTHOS_ROW);

  await enterSpecies('Epipremnum aureum sport');
  await pressButton('Save cutting');

  expect(await listUsedSpecies(context.database)).toEqual([
    { species: 'Epipremnum aureum sport', speciesKey: null },
  ]);
});

it('sets no key for typed text that equals a name in the list', async () => {
  await openForm();

  await enterSpecies('Epipremnum aureum');
  await pressButton('Save cutting');

  expect(await listUsedSpecies(context.database)).toEqual([
    { species: 'Epipremnum aureum', speciesKey: null },
  ]);
});

it('closes the list and keeps the text when the user keeps it as typed', async () => {
  await openForm();
  await enterSpecies('Hall pothos');

  await pressButton('Keep “Hall pothos” as typed');

  expect(querySuggestions()).toBeNull();
  expect(screen.getByLabelText('Species')).toHaveDisplayValue('Hall pothos');
});

it('closes the list on the return key', async () => {
  await openForm();
  await enterSpecies('pothos');

  fireEvent(screen.getByLabelText('Species'), 'submitEditing');

  expect(querySuggestions()).toBeNull();
});

it('offers the species of an earlier cutting', async () => {
  await seedPropagation(context, { species: 'Grandma’s vine' });
  await openForm();

  await enterSpecies('grandmas');
  await pressButton('Grandma’s vine, You’ve grown this');

  expect(screen.getByLabelText('Species')).toHaveDisplayValue('Grandma’s vine');
});

it('offers the species of a plant', async () => {
  await seedPlant(context, { species: 'Grandma’s vine' });
  await openForm();

  await enterSpecies('grandmas');

  expect(screen.getByRole('button', { name: /^Grandma’s vine/ })).toBeOnTheScreen();
});

it('shows no error when the lookup fails', async () => {
  await openForm();
  const error = new Error('disk I/O error');
  jest.spyOn(context.database, 'selectRows').mockRejectedValue(error);

  await enterSpecies('pothos');

  expect(context.crashReporter.loggedErrors).toContain(error);
  expect(querySuggestions()).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
});
