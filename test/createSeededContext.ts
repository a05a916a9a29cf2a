import { seedPhoto, seedPlant, seedPropagations } from '../dev/seeding/seedRecords';
import { insertDatedNotes } from '../src/database/datedNoteRepository';
import { insertRows } from '../src/database/rowStatements';
import { updateSettings } from '../src/database/settingsRepository';
import { createTestContext } from './createTestContext';

/** A premium user's small collection with fixed ids, which uses every table and column. */
export async function createSeededContext() {
  const context = await createTestContext({ isPremium: true });
  const at = '2027-03-04T12:00:00.000Z';
  await seedPlant(context, { id: 'parent', species: 'Epipremnum aureum', speciesKey: 1 });
  await seedPropagations(context, [
    {
      id: 'active',
      nickname: 'Zoë, "top" 🌱',
      speciesKey: 1,
      parentPlantId: 'parent',
      lastWaterChange: '2027-03-02',
      location: 'Kitchen window',
      notes: 'Two nodes\nOne leaf',
    },
    { id: 'moved', method: 'leca', rootDate: '2027-03-10' },
    {
      id: 'promoted',
      parentPlantId: 'parent',
      rootDate: '2027-03-03',
      establishedDate: '2027-03-10',
    },
    { id: 'established', method: 'soil', establishedDate: '2027-03-08' },
    { id: 'failed', failedDate: '2027-03-05', failureReason: 'rot' },
    { id: 'transferred', transferredDate: '2027-03-06', transferNote: 'For Sam' },
  ]);
  await seedPlant(context, { id: 'child', name: 'Desk pothos', originPropagationId: 'promoted' });
  await seedPhoto(context, { id: 'active-photo', propagationId: 'active', caption: 'Fresh cut' });
  await seedPhoto(context, { id: 'established-photo', propagationId: 'established' });
  await seedPhoto(context, { id: 'child-photo', plantId: 'child' });
  await context.database.runTransaction(async (transaction) => {
    const event = { propagationId: 'moved', date: '2027-03-04', at } as const;
    await insertRows(transaction, 'methodChanges', [
      { id: 'move', ...event, fromMethod: 'water', toMethod: 'leca' },
    ]);
    await insertDatedNotes(transaction, [{ id: 'note', ...event, text: 'Trimmed rot' }]);
    await updateSettings(transaction, {
      reminderHour: 18,
      reminderMinute: 30,
      appearance: 'light',
    });
  });
  return context;
}
