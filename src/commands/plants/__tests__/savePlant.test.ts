import { seedPhoto, seedPlant } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listStoredPhotoUris } from '../../../../test/plantFixtures';
import { findPlantSummary, listPlantSummaries } from '../../../database/plantRepository';
import { deletePlant } from '../deletePlant';
import { createPlant, editPlant } from '../savePlant';

const FIELDS = { name: 'Big Monty', species: 'Monstera deliciosa', speciesKey: null };

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

describe('createPlant', () => {
  it('trims the name and stores a blank species as null', async () => {
    await createPlant(context, { ...FIELDS, name: '  Big Monty ', species: ' ' });

    expect(await listPlantSummaries(context.database)).toMatchObject([
      { name: 'Big Monty', species: null },
    ]);
  });

  it('replaces a pasted line break in the name with a space', async () => {
    const { plant } = await createPlant(context, { ...FIELDS, name: 'Big\nMonty' });

    expect(plant.name).toBe('Big Monty');
  });

  it('counts the name limit in code points', async () => {
    const { plant } = await createPlant(context, { ...FIELDS, name: '🌱'.repeat(60) });

    expect(plant.name).toBe('🌱'.repeat(60));
  });

  it.each([
    { field: 'name', value: '   ', userMessage: 'Give the plant a name.' },
    { field: 'name', value: 'a'.repeat(61), userMessage: 'Use 60 characters or fewer.' },
    { field: 'species', value: 'a'.repeat(121), userMessage: 'Use 120 characters or fewer.' },
  ])('refuses $field with "$userMessage"', async ({ field, value, userMessage }) => {
    await expect(createPlant(context, { ...FIELDS, [field]: value })).rejects.toMatchObject({
      field,
      userMessage,
    });
  });

  it('stores the picked photo', async () => {
    await createPlant(context, { ...FIELDS, pickedPhoto: context.photoPicker.createPickedPhoto() });

    const [plant] = await listPlantSummaries(context.database);
    expect(listStoredPhotoUris(context)).toEqual([plant?.photoUri]);
  });

  it('saves the plant when the photo is unreadable', async () => {
    const pickedPhoto = context.photoPicker.createPickedPhoto({ isUnreadable: true });

    const { photoFailureMessage } = await createPlant(context, { ...FIELDS, pickedPhoto });

    expect(photoFailureMessage).toContain('couldn’t be read');
    expect(await listPlantSummaries(context.database)).toMatchObject([{ photoUri: null }]);
  });
});

describe('editPlant', () => {
  let plantId: string;
  let storedUri: string;

  beforeEach(async () => {
    plantId = (await seedPlant(context)).id;
    storedUri = (await seedPhoto(context, { plantId })).localUri;
  });

  function readPlant() {
    return findPlantSummary(context.database, plantId);
  }

  it('keeps the photo when pickedPhoto is undefined', async () => {
    await editPlant(context, { ...FIELDS, plantId });

    expect(await readPlant()).toMatchObject({ ...FIELDS, photoUri: storedUri });
  });

  it('removes the photo and its file when pickedPhoto is null', async () => {
    await editPlant(context, { ...FIELDS, plantId, pickedPhoto: null });

    expect(await readPlant()).toMatchObject({ photoId: null });
    expect(listStoredPhotoUris(context)).toEqual([]);
  });

  it('deletes the file of a replaced photo', async () => {
    const pickedPhoto = context.photoPicker.createPickedPhoto();

    await editPlant(context, { ...FIELDS, plantId, pickedPhoto });

    const plant = await readPlant();
    expect(plant?.photoUri).not.toBe(storedUri);
    expect(listStoredPhotoUris(context)).toEqual([plant?.photoUri]);
  });

  it('keeps the photo when its replacement is unreadable', async () => {
    const pickedPhoto = context.photoPicker.createPickedPhoto({ isUnreadable: true });

    await editPlant(context, { ...FIELDS, plantId, pickedPhoto });

    expect(await readPlant()).toMatchObject({ ...FIELDS, photoUri: storedUri });
    expect(listStoredPhotoUris(context)).toEqual([storedUri]);
  });

  it('leaves no file when the plant has been deleted', async () => {
    await deletePlant(context, plantId);
    const pickedPhoto = context.photoPicker.createPickedPhoto();

    await expect(editPlant(context, { ...FIELDS, plantId, pickedPhoto })).rejects.toMatchObject({
      userMessage: 'This plant has been deleted.',
    });
    expect(listStoredPhotoUris(context)).toEqual([]);
  });
});
