import { createPropagationFixture } from '../../../../test/createPropagationFixture';
import { markTransferred, undoTransfer } from '../transfers';

const TRANSFER = { transferredDate: '2027-03-09', transferNote: 'To Maya' } as const;

describe('markTransferred', () => {
  it.each([
    [' To Maya ', 'To Maya'],
    ['  ', null],
  ])('stores the note %j as %j', async (note, transferNote) => {
    const { context, propagationId, readPropagation } = await createPropagationFixture();

    await markTransferred(context, { propagationId, date: '2027-03-09', note });

    expect(await readPropagation()).toMatchObject({ transferredDate: '2027-03-09', transferNote });
  });

  it.each([
    ['rooting', 'active', { rootDate: '2027-03-05' }],
    ['established', 'succeeded', { establishedDate: '2027-03-05' }],
  ] as const)('keeps stage %s and outcome %s', async (stage, outcome, fields) => {
    const { context, propagationId, readPropagation } = await createPropagationFixture(fields);

    await markTransferred(context, { propagationId, date: '2027-03-09', note: '' });

    expect(await readPropagation()).toMatchObject({ stage, outcome });
  });

  it('ends the water schedule', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture();

    await markTransferred(context, { propagationId, date: '2027-03-09', note: '' });

    expect(await readPropagation()).toMatchObject({ nextWaterDue: null });
  });

  it('replaces the date and the note of a recorded transfer', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture(TRANSFER);

    await markTransferred(context, { propagationId, date: '2027-03-10', note: 'To Priya' });

    expect(await readPropagation()).toMatchObject({
      transferredDate: '2027-03-10',
      transferNote: 'To Priya',
    });
  });

  it('refuses a note of 201 characters', async () => {
    const { context, propagationId } = await createPropagationFixture();

    await expect(
      markTransferred(context, { propagationId, date: '2027-03-09', note: 'a'.repeat(201) }),
    ).rejects.toMatchObject({ userMessage: 'Use 200 characters or fewer.' });
  });
});

describe('undoTransfer', () => {
  it('clears the transfer and restores the water schedule', async () => {
    const { context, propagationId, readPropagation } = await createPropagationFixture({
      ...TRANSFER,
      startDate: '2027-03-01',
      waterIntervalDays: 7,
    });

    await undoTransfer(context, propagationId);

    expect(await readPropagation()).toMatchObject({
      transferredDate: null,
      transferNote: null,
      nextWaterDue: '2027-03-08',
    });
  });
});
