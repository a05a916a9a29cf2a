import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressByRole } from '../../../../test/userActions';
import { chooseMenuAction, queryButton, renderDetail } from './detailActions';

async function enterNewNote(text: string) {
  await chooseMenuAction('Add a dated note');
  await enterText('Note', text);
}

async function addNote(text: string) {
  await enterNewNote(text);
  await pressButton('Save note');
}

async function deleteNote() {
  await pressButton(/^Note, /);
  await pressButton('Delete note');
}

describe('dated notes', () => {
  it('adds a note to the timeline', async () => {
    await renderDetail();

    await addNote('Trimmed rot');

    expect(queryButton('Note, Day 9, 10 Mar, Trimmed rot')).toBeOnTheScreen();
  });

  it('shows an error for a blank note', async () => {
    await renderDetail();

    await addNote('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Write a few words first.');
  });

  it('edits the text and the date', async () => {
    await renderDetail();
    await addNote('Trimmed rot');

    await pressButton(/^Note, /);
    await pressButton('Edit note');
    await enterText('Note', 'New leaf');
    await pressByRole('radio', 'Yesterday');
    await pressButton('Save note');

    expect(queryButton(/^Note, /)).toHaveAccessibleName('Note, Day 8, 9 Mar, New leaf');
  });

  it('deletes a note', async () => {
    await renderDetail();
    await addNote('Trimmed rot');

    await deleteNote();

    expect(screen.queryByText('Trimmed rot')).not.toBeOnTheScreen();
  });

  it('restores a deleted note on Undo', async () => {
    await renderDetail();
    await addNote('Trimmed rot');
    await deleteNote();

    await pressButton('Undo');

    expect(screen.getByText('Trimmed rot')).toBeOnTheScreen();
  });

  it('asks before closing with unsaved text', async () => {
    await renderDetail();
    await enterNewNote('Trimmed rot');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the text for another attempt when the write fails', async () => {
    const { context } = await renderDetail();
    await enterNewNote('Trimmed rot');
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save note');
    expect(screen.getByRole('alert')).toHaveTextContent(/^That couldn’t be saved/);

    await pressButton('Save note');

    expect(queryButton('Note, Day 9, 10 Mar, Trimmed rot')).toBeOnTheScreen();
  });
});
