import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { addWaterLog } from '../addWaterLog';

describe('addWaterLog', () => {
  it('keeps lastWaterChange when the new log is older', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      lastWaterChange: '2027-03-08',
    });

    await addWaterLog(context, { propagationId, date: '2027-03-04' });

    expect(await readPropagation()).toMatchObject({ lastWaterChange: '2027-03-08' });
  });

  it('adds a log to a potted propagation without starting a schedule', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      pottedDate: '2027-03-08',
    });

    await addWaterLog(context, { propagationId, date: '2027-03-04' });

    expect(await readPropagation()).toMatchObject({
      lastWaterChange: '2027-03-04',
      nextWaterDue: null,
    });
  });

  it.each([
    ['2027-03-08', 'That day already has a water change.'],
    ['2027-02-28', 'That’s before the cutting was taken (1 Mar).'],
  ] as const)('refuses %s with "%s"', async (date, userMessage) => {
    const { context, propagationId } = await createPropagationFixture({
      startDate: '2027-03-01',
      lastWaterChange: '2027-03-08',
    });

    await expect(addWaterLog(context, { propagationId, date })).rejects.toMatchObject({
      field: 'date',
      userMessage,
    });
  });
});
