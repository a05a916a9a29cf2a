import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { deleteDatedNote, saveDatedNote } from '../datedNotes';

async function createNoteFixture() {
  const { context, propagationId, readHistory } = await createPropagationFixture({
    startDate: '2027-03-01',
  });
  const note = { id: 'note-1', propagationId, date: '2027-03-10', text: 'Trimmed rot' } as const;
  return { context, note, readNotes: async () => (await readHistory())?.notes };
}

describe('saveDatedNote', () => {
  it('adds a note with trimmed text', async () => {
    const { context, note, readNotes } = await createNoteFixture();

    await saveDatedNote(context, { ...note, text: ' New leaf\n' });

    expect(await readNotes()).toMatchObject([{ date: '2027-03-10', text: 'New leaf' }]);
  });

  it('updates the note that has the same id', async () => {
    const { context, note, readNotes } = await createNoteFixture();
    await saveDatedNote(context, note);

    await saveDatedNote(context, { ...note, date: '2027-03-04', text: 'New leaf' });

    expect(await readNotes()).toMatchObject([{ date: '2027-03-04', text: 'New leaf' }]);
  });

  it('accepts 2,000 code points', async () => {
    const { context, note, readNotes } = await createNoteFixture();
    const text = '🌱'.repeat(2000);

    await saveDatedNote(context, { ...note, text });

    expect(await readNotes()).toMatchObject([{ text }]);
  });

  it('updates the text of a note whose date is tomorrow after westward travel', async () => {
    const { context, note, readNotes } = await createNoteFixture();
    jest.setSystemTime(new Date('2027-03-10T01:00:00Z'));
    await saveDatedNote(context, note);
    context.clock.setTimeZone('America/Los_Angeles');

    await saveDatedNote(context, { ...note, text: 'New leaf' });

    expect(await readNotes()).toMatchObject([{ text: 'New leaf' }]);
  });

  it.each([
    ['blank text', { text: ' \n' }, 'Write a few words first.'],
    ['2,001 characters', { text: 'a'.repeat(2001) }, 'Use 2,000 characters or fewer.'],
    [
      'a date before the start',
      { date: '2027-02-28' },
      'That’s before the cutting was taken (1 Mar).',
    ],
    ['a future date', { date: '2027-03-11' }, 'That day hasn’t come yet. Choose today or earlier.'],
  ] as const)('refuses %s', async (_description, fields, userMessage) => {
    const { context, note } = await createNoteFixture();

    await expect(saveDatedNote(context, { ...note, ...fields })).rejects.toMatchObject({
      userMessage,
    });
  });
});

describe('deleteDatedNote', () => {
  it('deletes only the note with that id', async () => {
    const { context, note, readNotes } = await createNoteFixture();
    await saveDatedNote(context, note);
    await saveDatedNote(context, { ...note, id: 'note-2' });

    await deleteDatedNote(context, note.id);

    expect(await readNotes()).toMatchObject([{ id: 'note-2' }]);
  });
});
