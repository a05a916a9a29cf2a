import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { markFailed, reopenPropagation } from '../markFailed';

const FAILURE = { failedDate: '2027-03-09', failureReason: 'rot' } as const;

describe('markFailed', () => {
  it('stores the failure and keeps the stage', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      rootDate: '2027-03-05',
    });

    await markFailed(context, { propagationId, ...FAILURE });

    expect(await readPropagation()).toMatchObject({
      ...FAILURE,
      outcome: 'failed',
      stage: 'rooting',
    });
  });

  it('ends the water schedule', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture();

    await markFailed(context, { propagationId, ...FAILURE });

    expect(await readPropagation()).toMatchObject({ nextWaterDue: null });
  });

  it('replaces the date and the reason of a recorded failure', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture(FAILURE);

    await markFailed(context, { propagationId, failedDate: '2027-03-10', failureReason: 'pests' });

    expect(await readPropagation()).toMatchObject({
      failedDate: '2027-03-10',
      failureReason: 'pests',
    });
  });

  it.each([
    ['established', { establishedDate: '2027-03-05' }],
    ['transferred', { transferredDate: '2027-03-05' }],
  ] as const)('refuses a propagation that is %s', async (_state, fields) => {
    const { context, propagationId } = await createPropagationFixture(fields);

    await expect(markFailed(context, { propagationId, ...FAILURE })).rejects.toMatchObject({
      userMessage: 'This cutting has already finished.',
    });
  });
});

describe('reopenPropagation', () => {
  it('clears the failure and restores the water schedule', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      ...FAILURE,
      lastWaterChange: '2027-03-06',
      waterIntervalDays: 7,
    });

    await reopenPropagation(context, propagationId);

    expect(await readPropagation()).toMatchObject({
      outcome: 'active',
      failedDate: null,
      failureReason: null,
      nextWaterDue: '2027-03-13',
    });
  });

  it('does not change a propagation that has not failed', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      establishedDate: '2027-03-05',
    });

    await reopenPropagation(context, propagationId);

    expect(await readPropagation()).toMatchObject({ outcome: 'succeeded' });
  });
});
