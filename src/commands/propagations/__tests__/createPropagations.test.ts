import { seedPropagation, seedPropagations } from '../../../../dev/seeding/seedRecords';
import { buildCreateInput } from '../../../../test/commandInputs';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { requireValue } from '../../../../test/requireValue';
import { listPropagationPhotos } from '../../../database/photoRepository';
import { countPropagations, findPropagation } from '../../../database/propagationRepository';
import { findWaterLogOnDate } from '../../../database/waterLogRepository';
import { waitForDeviceSync } from '../../device-sync/syncDeviceState';
import { createPropagations, type CreatePropagationsInput } from '../createPropagations';
import { deletePropagations } from '../deletePropagations';
import { loadPropagation } from '../savePropagation';

const POTHOS_KEY = 1001;

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function createBatch(fields: Partial<CreatePropagationsInput> = {}) {
  return createPropagations(context, buildCreateInput(fields));
}

async function createAndLoad(fields: Partial<CreatePropagationsInput> = {}) {
  const { propagations } = await createBatch(fields);
  return loadPropagation(context.database, requireValue(propagations[0]).id);
}

function listPhotoFiles() {
  return context.fileStorage.listFilePaths(`${context.fileStorage.documentDirectory}/photos`);
}

describe('fields', () => {
  it('trims text and stores blank optional text as null', async () => {
    const propagation = await createAndLoad({ nickname: ' Top cut ', notes: ' \n', location: ' ' });

    expect(propagation).toMatchObject({ nickname: 'Top cut', notes: null, location: null });
  });

  it.each(['species', 'nickname', 'location'] as const)(
    'stores a line break in %s as a space',
    async (field) => {
      const propagation = await createAndLoad({ [field]: 'Top\r\ncut' });

      expect(propagation[field]).toBe('Top cut');
    },
  );

  it('keeps a line break in notes', async () => {
    expect((await createAndLoad({ notes: 'Top\ncut' })).notes).toBe('Top\ncut');
  });

  it('defaults the nickname to the common name of a chosen suggestion', async () => {
    const propagation = await createAndLoad({
      species: 'Epipremnum aureum',
      speciesKey: POTHOS_KEY,
    });

    expect(propagation.nickname).toBe('Pothos');
  });

  it('defaults the nickname to the first 60 code points of free text', async () => {
    const propagation = await createAndLoad({ species: '🌱'.repeat(120) });

    expect(propagation.nickname).toBe('🌱'.repeat(60));
  });

  it('stores no water fields for another method', async () => {
    const propagation = await createAndLoad({
      method: 'soil',
      startDate: '2027-03-01',
      lastWaterChange: '2027-03-09',
    });

    expect(propagation).toMatchObject({
      waterIntervalDays: null,
      lastWaterChange: null,
      nextWaterDue: null,
    });
  });

  it.each<[string, Partial<CreatePropagationsInput>, string]>([
    ['species', { species: '  ' }, 'Enter the species, or any name you know the plant by.'],
    ['species', { species: 'a'.repeat(121) }, 'Use 120 characters or fewer.'],
    ['nickname', { nickname: 'a'.repeat(61) }, 'Use 60 characters or fewer.'],
    ['notes', { notes: 'a'.repeat(2001) }, 'Use 2,000 characters or fewer.'],
    ['waterIntervalDays', { waterIntervalDays: 31 }, 'Choose from 1 to 30 days.'],
    ['count', { count: 51 }, 'Choose from 1 to 50 cuttings.'],
    ['startDate', { startDate: '2027-02-30' }, 'Choose a date.'],
    [
      'startDate',
      { startDate: '2027-03-11' },
      'That day hasn’t come yet. Choose today or earlier.',
    ],
    [
      'lastWaterChange',
      { startDate: '2027-03-05', lastWaterChange: '2027-03-04' },
      'That’s before the cutting was taken (5 Mar).',
    ],
  ])('refuses an invalid %s (case %#)', async (field, fields, userMessage) => {
    await expect(createBatch(fields)).rejects.toMatchObject({ field, userMessage });
  });

  it('refuses a parent plant that does not exist', async () => {
    await expect(createBatch({ parentPlantId: 'deleted' })).rejects.toMatchObject({
      field: 'parentPlantId',
    });
  });
});

describe('a back-dated water propagation', () => {
  const fields = { startDate: '2027-02-01', lastWaterChange: '2027-03-08' } as const;

  it('is due one interval after lastWaterChange', async () => {
    expect((await createAndLoad(fields)).nextWaterDue).toBe('2027-03-15');
  });

  it('gets a water log on lastWaterChange', async () => {
    const { id } = await createAndLoad(fields);

    expect(await findWaterLogOnDate(context.database, id, '2027-03-08')).not.toBeNull();
  });
});

describe('jar numbers', () => {
  it('are consecutive in a batch', async () => {
    await seedPropagation(context);

    const { propagations } = await createBatch({ count: 3 });

    expect(propagations.map(({ jarNumber }) => jarNumber)).toEqual([2, 3, 4]);
  });

  it('are not reused after a deletion', async () => {
    const { id } = await createAndLoad();
    await deletePropagations(context, [id]);

    expect((await createAndLoad()).jarNumber).toBe(2);
  });
});

describe('the free limit', () => {
  it('accepts a batch that fills the last slot', async () => {
    await seedPropagations(context, [{}, {}]);

    await createBatch({ count: 3 });

    expect(await countPropagations(context.database)).toBe(5);
  });

  it('saves nothing of a batch that would exceed it', async () => {
    await seedPropagations(context, [{}, {}, { failedDate: '2027-03-02' }]);

    await expect(createBatch({ count: 3 })).rejects.toMatchObject({
      userMessage: 'Only 2 free slots left, so nothing was saved.',
    });
    expect(await countPropagations(context.database)).toBe(3);
  });

  it('holds for concurrent saves', async () => {
    await Promise.allSettled([createBatch({ count: 3 }), createBatch({ count: 3 })]);

    expect(await countPropagations(context.database)).toBe(3);
  });

  it('does not apply with premium', async () => {
    context = await createTestContext({ isPremium: true });

    await createBatch({ count: 50 });

    expect(await countPropagations(context.database)).toBe(50);
  });
});

describe('the first photo', () => {
  it('is a separate file for each propagation of a batch', async () => {
    const { propagations } = await createBatch({
      count: 3,
      pickedPhoto: context.photoPicker.createPickedPhoto(),
    });

    for (const { id } of propagations) {
      expect(await listPropagationPhotos(context.database, id)).toHaveLength(1);
    }
    expect(listPhotoFiles()).toHaveLength(3);
  });

  it('leaves no file when a copy fails part-way through a batch', async () => {
    const { copyFile } = context.fileStorage;
    jest
      .spyOn(context.fileStorage, 'copyFile')
      .mockImplementationOnce(copyFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    const { photoFailureMessage } = await createBatch({
      count: 3,
      pickedPhoto: context.photoPicker.createPickedPhoto(),
    });

    expect(photoFailureMessage).toMatch(/couldn’t be saved/);
    expect(listPhotoFiles()).toEqual([]);
  });
});

describe('reminders', () => {
  it.each([
    ['water', 'granted'],
    ['soil', 'undetermined'],
  ] as const)('the first %s propagation leaves the permission %s', async (method, permission) => {
    context.reminders.currentPermission = 'undetermined';

    await createBatch({ method });
    await waitForDeviceSync(context);

    expect(context.reminders.currentPermission).toBe(permission);
  });

  it('a scheduling error is logged and does not fail the save', async () => {
    const error = new Error('scheduling failed');
    jest.spyOn(context.reminders, 'schedule').mockRejectedValue(error);

    const { id } = await createAndLoad();
    await waitForDeviceSync(context);

    expect(await findPropagation(context.database, id)).not.toBeNull();
    expect(context.crashReporter.loggedErrors).toEqual([error]);
  });
});
