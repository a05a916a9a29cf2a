import { seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { buildEditInput } from '../../../../test/commandInputs';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { insertDatedNotes } from '../../../database/datedNoteRepository';
import { listMethodChanges } from '../../../database/methodChangeRepository';
import { listPropagationPhotos } from '../../../database/photoRepository';
import type { Method } from '../../../domain/propagation';
import { waitForDeviceSync } from '../../device-sync/syncDeviceState';
import { editPropagation, type EditPropagationInput } from '../editPropagation';
import { movePropagation } from '../methodChanges';
import { loadPropagation } from '../savePropagation';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function editAndLoad(id: string, changes: Partial<EditPropagationInput>) {
  const stored = await loadPropagation(context.database, id);
  await editPropagation(context, buildEditInput(stored, changes));
  return loadPropagation(context.database, id);
}

/** Starts on 1 March and moves on 4 March. */
async function seedMovedPropagation(method: Method, toMethod: Method) {
  const { id } = await seedPropagation(context, { method, startDate: '2027-03-01' });
  await movePropagation(context, { propagationId: id, toMethod, date: '2027-03-04' });
  return id;
}

it('recalculates nextWaterDue from a new interval', async () => {
  const { id } = await seedPropagation(context, { lastWaterChange: '2027-03-09' });

  expect((await editAndLoad(id, { waterIntervalDays: 3 })).nextWaterDue).toBe('2027-03-12');
});

it('corrects the case of a location that no other propagation uses', async () => {
  const { id } = await seedPropagation(context, { location: 'kitchen' });

  expect((await editAndLoad(id, { location: 'Kitchen' })).location).toBe('Kitchen');
});

it('adds a picked photo to the timeline', async () => {
  const { id } = await seedPropagation(context);

  await editAndLoad(id, { pickedPhoto: context.photoPicker.createPickedPhoto() });

  expect(await listPropagationPhotos(context.database, id)).toHaveLength(1);
});

it('refuses the plant that the propagation became as its parent', async () => {
  const { id } = await seedPropagation(context, { establishedDate: '2027-03-09' });
  const plant = await seedPlant(context, { originPropagationId: id });

  await expect(editAndLoad(id, { parentPlantId: plant.id })).rejects.toMatchObject({
    field: 'parentPlantId',
  });
});

describe('dates', () => {
  it('moves every reached date in one edit', async () => {
    const { id } = await seedPropagation(context, {
      establishedDate: '2027-03-09',
      transferredDate: '2027-03-10',
    });
    const dates = {
      startDate: '2027-01-01',
      rootDate: '2027-01-10',
      pottedDate: '2027-01-20',
      establishedDate: '2027-02-01',
      transferredDate: '2027-02-02',
    } as const;

    expect(await editAndLoad(id, dates)).toMatchObject(dates);
  });

  it('does not set a date that has not been reached', async () => {
    const { id } = await seedPropagation(context);

    expect((await editAndLoad(id, { rootDate: '2027-03-05' })).rootDate).toBeNull();
  });

  it('does not clear a reached date', async () => {
    const { id } = await seedPropagation(context, { rootDate: '2027-03-05' });

    expect((await editAndLoad(id, { rootDate: null })).rootDate).toBe('2027-03-05');
  });

  it('accepts an unchanged start date that is tomorrow after westward travel', async () => {
    const { id } = await seedPropagation(context, { startDate: '2027-03-11' });

    expect((await editAndLoad(id, { nickname: 'Top cut' })).nickname).toBe('Top cut');
  });

  it('refuses a start date after the earliest water log', async () => {
    const { id } = await seedPropagation(context, { lastWaterChange: '2027-03-04' });

    await expect(editAndLoad(id, { startDate: '2027-03-05' })).rejects.toMatchObject({
      field: 'startDate',
      userMessage: 'The start can’t be after the first water change (4 Mar).',
    });
  });

  it('refuses a start date after the earliest method change', async () => {
    const id = await seedMovedPropagation('soil', 'leca');

    await expect(editAndLoad(id, { startDate: '2027-03-05' })).rejects.toMatchObject({
      userMessage: 'The start can’t be after it moved to another medium (4 Mar).',
    });
  });

  it('refuses a start date after the earliest dated note', async () => {
    const { id, createdAt } = await seedPropagation(context, { lastWaterChange: '2027-03-04' });
    await insertDatedNotes(context.database, [
      { id: 'note', propagationId: id, date: '2027-03-02', text: 'Trimmed', at: createdAt },
    ]);

    await expect(editAndLoad(id, { startDate: '2027-03-05' })).rejects.toMatchObject({
      userMessage: 'The start can’t be after the first note in its timeline (2 Mar).',
    });
  });

  it('accepts a start date equal to the earliest event', async () => {
    const { id } = await seedPropagation(context, { lastWaterChange: '2027-03-04' });

    expect((await editAndLoad(id, { startDate: '2027-03-04' })).startDate).toBe('2027-03-04');
  });
});

describe('correcting the method', () => {
  it('adds no method change', async () => {
    const { id } = await seedPropagation(context, { method: 'water' });

    await editAndLoad(id, { method: 'soil' });

    expect(await listMethodChanges(context.database, id)).toEqual([]);
  });

  it('rewrites the destination of the latest method change', async () => {
    const id = await seedMovedPropagation('water', 'leca');

    await editAndLoad(id, { method: 'perlite' });

    expect(await listMethodChanges(context.database, id)).toMatchObject([
      { fromMethod: 'water', toMethod: 'perlite', date: '2027-03-04' },
    ]);
  });

  it('removes a method change that would end where it began', async () => {
    const id = await seedMovedPropagation('water', 'leca');

    await editAndLoad(id, { method: 'water' });

    expect(await listMethodChanges(context.database, id)).toEqual([]);
  });

  it('counts a method change that now ends in water as a water change', async () => {
    const id = await seedMovedPropagation('soil', 'leca');

    expect((await editAndLoad(id, { method: 'water' })).lastWaterChange).toBe('2027-03-04');
  });

  it('removes the water log of a method change that no longer ends in water', async () => {
    const id = await seedMovedPropagation('soil', 'water');

    expect((await editAndLoad(id, { method: 'leca' })).lastWaterChange).toBeNull();
  });

  it('requests the notification permission when it starts a water schedule', async () => {
    context.reminders.currentPermission = 'undetermined';
    const { id } = await seedPropagation(context, { method: 'soil' });

    await editAndLoad(id, { method: 'water' });
    await waitForDeviceSync(context);

    expect(context.reminders.currentPermission).toBe('granted');
  });
});
