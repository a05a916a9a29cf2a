import { seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createBackupBytes, restoreBackupBytes } from '../../../../test/backups';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { deleteDatedNote, saveDatedNote } from '../../../commands/propagations/datedNotes';
import type { DatedNote } from '../../../domain/propagationEvents';
import { enterSearchQuery, listCardNicknames } from './renderHome';

let context: TestContext;
let note: Omit<DatedNote, 'at'>;

beforeEach(async () => {
  context = await createTestContext({ isPremium: true });
  await seedPropagation(context, { nickname: 'Basil' });
  const { id } = await seedPropagation(context, { nickname: 'Albo' });
  note = { id: 'note', propagationId: id, date: '2027-03-09', text: 'Trimmed rot with Zoë' };
  await saveDatedNote(context, note);
});

async function searchNicknames(searchedContext: TestContext, query: string) {
  await renderApp(searchedContext);
  await enterSearchQuery(query);
  return listCardNicknames();
}

it('finds a dated note, ignoring case and accents', async () => {
  expect(await searchNicknames(context, 'TRIMMED zoe')).toEqual(['Albo']);
});

it('combines a word of a dated note with a word of the nickname', async () => {
  expect(await searchNicknames(context, 'albo trimmed')).toEqual(['Albo']);
});

it('finds the new text of an edited note', async () => {
  await saveDatedNote(context, { ...note, text: 'Dusted with cinnamon' });

  expect(await searchNicknames(context, 'cinnamon')).toEqual(['Albo']);
});

it('does not find a deleted note', async () => {
  await deleteDatedNote(context, note.id);

  expect(await searchNicknames(context, 'trimmed')).toEqual([]);
});

it('finds a dated note that was restored from a backup', async () => {
  const restoredContext = await createTestContext();
  await restoreBackupBytes(restoredContext, await createBackupBytes(context));

  expect(await searchNicknames(restoredContext, 'trimmed rot')).toEqual(['Albo']);
});

it('finds a transfer note', async () => {
  await seedPropagation(context, {
    nickname: 'Hoya',
    transferredDate: '2027-03-09',
    transferNote: 'Swapped with Priya',
  });

  expect(await searchNicknames(context, 'priya')).toEqual(['Hoya']);
});
