import { fireEvent, screen } from '@testing-library/react-native';
import { seedPlant, seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { openAddForm, pressStepper } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  flushUpdates,
  openPropagation,
  pickDateTime,
  pressButton,
  pressByRole,
  pressTab,
} from '../../../../test/userActions';
import type { Propagation } from '../../../domain/propagation';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function listStoredPropagations() {
  return context.database.selectRows<Propagation>('SELECT * FROM propagations ORDER BY jarNumber');
}

async function chooseParent(name: string) {
  await pressButton('More details');
  await pressButton('Parent plant: No parent');
  await pressByRole('radio', new RegExp(`^${name}`));
}

async function openFormFromPlant() {
  await seedPlant(context, { name: 'Big Monty', species: 'Monstera deliciosa' });
  await renderApp(context);
  await pressTab('Plants');
  await pressButton(/^Big Monty/);
  await pressButton('Take a cutting');
}

async function pickUnreadablePhoto() {
  context.photoPicker.selection = [{ isUnreadable: true }];
  await pressButton('Add photo');
  await pressButton('Choose from library');
}

describe('water fields', () => {
  it('hides the interval for another method', async () => {
    await openAddForm(context);

    await pressByRole('radio', 'Soil');

    expect(screen.queryByText('Change water every')).toBeNull();
  });

  it('does not offer "Last changed" for a cutting that starts today', async () => {
    await openAddForm(context);

    expect(screen.queryByText('Last changed')).toBeNull();
  });

  it('keeps a back-dated cutting from being overdue', async () => {
    await openAddForm(context, 'Pothos');
    await pressButton('Start date: Today');
    await pickDateTime('2027-02-01');

    await pressByRole('radio', 'Yesterday');
    await pressButton('Save cutting');

    expect(await screen.findByLabelText('Next water change: Tue 16 Mar')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('asks for a missing species', async () => {
    await openAddForm(context);

    await pressButton('Save cutting');

    expect(screen.getByRole('alert', { name: /^Enter the species/ })).toBeOnTheScreen();
  });

  it('expands More details when a field inside has an error', async () => {
    await openAddForm(context, 'Pothos');
    await pressButton('More details');
    await enterText('Notes', 'a'.repeat(2001));
    await pressButton('More details');

    await pressButton('Save cutting');

    expect(screen.getByRole('alert', { name: 'Use 2,000 characters or fewer.' })).toBeOnTheScreen();
  });

  it('keeps the input when the write fails', async () => {
    await openAddForm(context, 'Pothos');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save cutting');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Pothos');
  });

  it('saves one cutting on a double tap', async () => {
    await openAddForm(context, 'Pothos');
    const saveButton = screen.getByRole('button', { name: 'Save cutting' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listStoredPropagations()).toHaveLength(1);
  });

  it('saves the cutting without an unreadable photo, and says so', async () => {
    await openAddForm(context, 'Pothos');
    await pickUnreadablePhoto();

    await pressButton('Save cutting');

    expect(await screen.findByText(/^Saved without the photo/)).toBeOnTheScreen();
    expect(await listStoredPropagations()).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('closes an untouched form at once', async () => {
    await openAddForm(context);

    await pressButton('Close');

    expect(screen.queryByText('New cutting')).toBeNull();
  });

  it('keeps the input when the user declines to discard it', async () => {
    await openAddForm(context, 'Pothos');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Pothos');
  });

  it('leaves no file behind when a picked photo is discarded', async () => {
    await openAddForm(context);
    await pressButton('Add photo');
    await pressButton('Choose from library');

    await pressButton('Close');
    await pressButton('Discard');

    expect(context.fileStorage.listFilePaths(context.fileStorage.cacheDirectory)).toEqual([]);
  });
});

describe('prefilling', () => {
  it('fills an empty species from the chosen parent', async () => {
    await seedPlant(context, { name: 'Big Monty', species: 'Monstera deliciosa' });
    await openAddForm(context);

    await chooseParent('Big Monty');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Monstera deliciosa');
  });

  it('keeps a typed species when a parent is chosen', async () => {
    await seedPlant(context, { name: 'Big Monty', species: 'Monstera deliciosa' });
    await openAddForm(context, 'Variegated sport');

    await chooseParent('Big Monty');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Variegated sport');
  });

  it('shows the parent and its species after "Take a cutting"', async () => {
    await openFormFromPlant();

    expect(
      await screen.findByRole('button', { name: 'Parent plant: Big Monty' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Monstera deliciosa');
  });

  it('copies the setup but not the history for "Add another like this"', async () => {
    const setup = { species: 'Hoya carnosa', method: 'perlite', location: 'Grow tent' } as const;
    await seedPropagation(context, {
      ...setup,
      nickname: 'Waxy',
      notes: 'Two nodes',
      rootDate: '2027-03-08',
    });
    await renderApp(context);
    await openPropagation('Waxy');
    await pressButton('More actions');

    await pressButton('Add another like this');
    await pressButton('Save cutting');

    const [, copy] = await listStoredPropagations();
    expect(copy).toMatchObject({ ...setup, startDate: '2027-03-10', rootDate: null, notes: null });
  });
});

describe('batches', () => {
  async function submitBatchOverFreeLimit() {
    await seedPropagations(context, [{}, {}, {}, {}]);
    await openAddForm(context, 'Basil');
    await pressButton('More details');
    await pressStepper('Cuttings', 1);
    await pressButton('Save 2 cuttings');
  }

  it('saves 8 cuttings from one form', async () => {
    context = await createTestContext({ isPremium: true });
    await openAddForm(context, 'Monstera');
    await enterText('Nickname', 'Node');
    await pressButton('More details');
    await pressStepper('Cuttings', 7);

    await pressButton('Save 8 cuttings');

    expect(screen.getByText('8 cuttings saved. Label their jars #1 to #8.')).toBeOnTheScreen();
    expect(await screen.findAllByRole('button', { name: /^Node (\d), #\1/ })).toHaveLength(8);
  });

  it('returns to the plant that the batch was taken from', async () => {
    await openFormFromPlant();
    await pressStepper('Cuttings', 1);

    await pressButton('Save 2 cuttings');

    expect(screen.getByRole('button', { name: 'Take a cutting' })).toBeOnTheScreen();
  });

  it('still gives the jar numbers when the photo cannot be stored', async () => {
    await openAddForm(context, 'Basil');
    await pickUnreadablePhoto();
    await pressButton('More details');
    await pressStepper('Cuttings', 1);

    await pressButton('Save 2 cuttings');

    expect(await screen.findByText(/#1 to #2\. Saved without the photo/)).toBeOnTheScreen();
  });

  it('says how many free slots are left', async () => {
    await submitBatchOverFreeLimit();

    expect(
      screen.getByRole('alert', { name: 'Only 1 free slot left, so nothing was saved.' }),
    ).toBeOnTheScreen();
  });

  it('saves the refused batch after a purchase, without retyping', async () => {
    await submitBatchOverFreeLimit();

    await pressButton('Get unlimited cuttings');
    await pressButton('Subscribe');
    await pressButton('Save 2 cuttings');

    expect((await listStoredPropagations()).slice(4)).toMatchObject([
      { nickname: 'Basil 1' },
      { nickname: 'Basil 2' },
    ]);
  });
});
