import { screen } from '@testing-library/react-native';
import { seedPhoto, seedPlant } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderPlantPage, renderPlantsTab } from '../../../../test/plantActions';
import { enterText, pressButton } from '../../../../test/userActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('New plant', () => {
  beforeEach(async () => {
    await renderPlantsTab(context);
    await pressButton('Add a plant');
  });

  async function saveWithPhoto() {
    await enterText('Name', 'Big Monty');
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await pressButton('Save plant');
  }

  it('adds the plant to the grid', async () => {
    await enterText('Name', 'Big Monty');
    await enterText('Species', 'Monstera');
    await pressButton('Save plant');
    await pressButton('Back');

    expect(screen.getByLabelText('Big Monty, Monstera, No cuttings')).toBeOnTheScreen();
  });

  it('requires a name', async () => {
    await pressButton('Save plant');

    expect(screen.getByRole('alert')).toHaveTextContent('Give the plant a name.');
  });

  it('shows the picked photo on the plant page', async () => {
    await saveWithPhoto();

    expect(screen.getByTestId('stored-photo', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('says why the plant was saved without its photo', async () => {
    context.photoPicker.selection = [{ isUnreadable: true }];

    await saveWithPhoto();

    expect(
      screen.getByText(/^Saved without the photo\. A photo couldn’t be read/),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    await enterText('Name', 'Big Monty');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Save plant');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Big Monty');
  });

  it('asks before discarding a name', async () => {
    await enterText('Name', 'Big Monty');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Edit plant', () => {
  beforeEach(async () => {
    const plant = await seedPlant(context, { name: 'Hall pothos' });
    await seedPhoto(context, { plantId: plant.id });
    await renderPlantPage(context, 'Hall pothos');
    await pressButton('Edit');
  });

  async function removePhoto() {
    await pressButton('Change photo');
    await pressButton('Remove photo');
  }

  it('shows the new name on the plant page', async () => {
    await enterText('Name', 'Stair pothos');
    await pressButton('Save plant');

    expect(screen.getByRole('heading', { name: 'Stair pothos' })).toBeOnTheScreen();
  });

  it('removes the photo', async () => {
    await removePhoto();
    await pressButton('Save plant');
    await pressButton('Edit');

    expect(screen.getByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
  });

  it('asks before discarding the removal of the photo', async () => {
    await removePhoto();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without asking when nothing has changed', async () => {
    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Hall pothos' })).toBeOnTheScreen();
  });
});
