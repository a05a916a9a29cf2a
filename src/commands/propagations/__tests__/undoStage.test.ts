import { seedPhoto, seedPlant, seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { findPlant } from '../../../database/plantRepository';
import { calculateDaysToRoot } from '../../../domain/propagation';
import { getPhotoPath } from '../../photoFiles';
import { advanceStage } from '../advanceStage';
import { undoStage } from '../undoStage';

describe('undoStage', () => {
  it('clears the date of the stage and resets the outcome', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      establishedDate: '2027-03-10',
    });

    await undoStage(context, { propagationId, expectedStage: 'established' });

    expect(await readPropagation()).toMatchObject({
      stage: 'potting',
      establishedDate: null,
      outcome: 'active',
    });
  });

  it('restores the water schedule from the latest log', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      lastWaterChange: '2027-03-08',
      waterIntervalDays: 5,
      pottedDate: '2027-03-10',
    });

    await undoStage(context, { propagationId, expectedStage: 'potting' });

    expect(await readPropagation()).toMatchObject({ nextWaterDue: '2027-03-13' });
  });

  it('undoes one step for two identical requests', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      rootDate: '2027-03-10',
      pottedDate: '2027-03-10',
    });
    const input = { propagationId, expectedStage: 'potting' } as const;

    await Promise.all([undoStage(context, input), undoStage(context, input)]);

    expect(await readPropagation()).toMatchObject({ stage: 'rooting' });
  });

  it('leaves 10 days to root and one stage event after advance, undo, advance with 11 May', async () => {
    const { context, propagationId, readPropagation, readHistory } = await createPropagationFixture(
      { startDate: '2027-05-01' },
      { now: '2027-05-13T12:00:00Z' },
    );

    await advanceStage(context, { propagationId, expectedStage: 'cutting', date: '2027-05-13' });
    await undoStage(context, { propagationId, expectedStage: 'rooting' });
    await advanceStage(context, { propagationId, expectedStage: 'cutting', date: '2027-05-11' });

    expect(calculateDaysToRoot(await readPropagation())).toBe(10);
    expect(await readHistory()).toMatchObject({ stageEvents: [{ toStage: 'rooting' }] });
  });

  it('refuses a step that was recorded yesterday', async () => {
    const { context, propagationId } = await createPropagationFixture({ rootDate: '2027-03-09' });

    await expect(
      undoStage(context, { propagationId, expectedStage: 'rooting' }),
    ).rejects.toMatchObject({
      userMessage:
        'A step can only be undone on the day you recorded it. Use Edit to change its date.',
    });
  });
});

describe('undoStage on a promoted propagation', () => {
  async function createPromotedFixture() {
    const fixture = await createPropagationFixture({ establishedDate: '2027-03-10' });
    const { context, propagationId } = fixture;
    const plant = await seedPlant(context, {
      name: 'Desk pothos',
      originPropagationId: propagationId,
    });
    const input = {
      propagationId,
      expectedStage: 'established',
      isPlantRemovalConfirmed: true,
    } as const;
    return { ...fixture, plant, input };
  }

  it('deletes the plant and its photo file', async () => {
    const { context, plant, input } = await createPromotedFixture();
    const { localUri } = await seedPhoto(context, { plantId: plant.id });
    const photoPath = getPhotoPath(context.fileStorage, localUri);

    await undoStage(context, input);

    expect(await findPlant(context.database, plant.id)).toBeNull();
    expect(await context.fileStorage.pathExists(photoPath)).toBe(false);
  });

  it('changes nothing without confirmation', async () => {
    const { context, input, readPropagation } = await createPromotedFixture();

    await expect(undoStage(context, { ...input, isPlantRemovalConfirmed: false })).rejects.toThrow(
      'isPlantRemovalConfirmed is false',
    );

    expect(await readPropagation()).toMatchObject({ stage: 'established' });
  });

  it('refuses when the plant has cuttings', async () => {
    const { context, plant, input } = await createPromotedFixture();
    await seedPropagation(context, { parentPlantId: plant.id });

    await expect(undoStage(context, input)).rejects.toMatchObject({
      userMessage:
        'Desk pothos has a cutting of its own, so it has to stay a plant. Give that cutting another parent first.',
    });
  });
});
