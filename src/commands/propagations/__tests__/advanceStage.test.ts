import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { syncDeviceState, waitForDeviceSync } from '../../device-sync/syncDeviceState';
import { advanceStage } from '../advanceStage';

describe('advanceStage', () => {
  it.each([
    ['cutting', {}, { stage: 'rooting', rootDate: '2027-03-09', outcome: 'active' }],
    [
      'rooting',
      { rootDate: '2027-03-05' },
      { stage: 'potting', pottedDate: '2027-03-09', outcome: 'active' },
    ],
    [
      'potting',
      { pottedDate: '2027-03-05' },
      { stage: 'established', establishedDate: '2027-03-09', outcome: 'succeeded' },
    ],
  ] as const)('moves one step on from %s', async (expectedStage, fields, expected) => {
    const { context, propagationId, readPropagation } = await createPropagationFixture(fields);

    await advanceStage(context, { propagationId, expectedStage, date: '2027-03-09' });

    expect(await readPropagation()).toMatchObject(expected);
  });

  it('records the time of the request in the stage event, not the entered date', async () => {
    const { context, propagationId, readHistory } = await createPropagationFixture();

    await advanceStage(context, { propagationId, expectedStage: 'cutting', date: '2027-03-04' });

    expect(await readHistory()).toMatchObject({
      stageEvents: [{ fromStage: 'cutting', toStage: 'rooting', at: '2027-03-10T12:00:00.000Z' }],
    });
  });

  it('advances once for two identical requests', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture();
    const input = { propagationId, expectedStage: 'cutting', date: '2027-03-10' } as const;

    await Promise.all([advanceStage(context, input), advanceStage(context, input)]);

    expect(await readPropagation()).toMatchObject({ stage: 'rooting' });
  });

  it('cancels the reminder on potting', async () => {
    const { context, propagationId } = await createPropagationFixture({ rootDate: '2027-03-05' });
    await syncDeviceState(context);
    expect(context.reminders.scheduled.size).toBe(1);

    await advanceStage(context, { propagationId, expectedStage: 'rooting', date: '2027-03-10' });
    await waitForDeviceSync(context);

    expect(context.reminders.scheduled.size).toBe(0);
  });

  it('accepts the date of the previous stage', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      startDate: '2027-03-01',
    });

    await advanceStage(context, { propagationId, expectedStage: 'cutting', date: '2027-03-01' });

    expect(await readPropagation()).toMatchObject({ rootDate: '2027-03-01' });
  });

  it.each([
    ['failed', { failedDate: '2027-03-05' }],
    ['transferred', { transferredDate: '2027-03-05' }],
  ] as const)('refuses a %s propagation', async (_state, fields) => {
    const { context, propagationId } = await createPropagationFixture(fields);

    await expect(
      advanceStage(context, { propagationId, expectedStage: 'cutting', date: '2027-03-10' }),
    ).rejects.toMatchObject({ userMessage: 'This cutting has already finished.' });
  });

  it('refuses a propagation that does not exist', async () => {
    const { context } = await createPropagationFixture();

    await expect(
      advanceStage(context, {
        propagationId: 'deleted',
        expectedStage: 'cutting',
        date: '2027-03-10',
      }),
    ).rejects.toMatchObject({ userMessage: 'This cutting has been deleted.' });
  });
});
