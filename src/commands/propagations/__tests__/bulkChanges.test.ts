import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { listMatchingPropagationIds } from '../../../database/propagationListQueries';
import { findPropagation } from '../../../database/propagationRepository';
import { DEFAULT_LIST_CRITERIA } from '../../../domain/listCriteria';
import type { Propagation } from '../../../domain/propagation';
import { advanceStages, markPropagationsFailed, setLocations } from '../bulkChanges';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-10T12:00:00Z' });
});

async function seedIds(fieldSets: Partial<Propagation>[]) {
  return (await seedPropagations(context, fieldSets)).map(({ id }) => id);
}

function readPropagations(ids: string[]) {
  return Promise.all(ids.map((id) => findPropagation(context.database, id)));
}

describe('advanceStages', () => {
  it('moves each propagation one step from its own stage', async () => {
    const propagationIds = await seedIds([
      {},
      { rootDate: '2027-03-05' },
      { pottedDate: '2027-03-05' },
    ]);

    await advanceStages(context, { propagationIds, date: '2027-03-09' });

    expect(await readPropagations(propagationIds)).toMatchObject([
      { stage: 'rooting', rootDate: '2027-03-09' },
      { stage: 'potting', pottedDate: '2027-03-09', nextWaterDue: null },
      { stage: 'established', establishedDate: '2027-03-09', outcome: 'succeeded' },
    ]);
  });

  it.each([
    [{ failedDate: '2027-03-05' }, 'finished'],
    [{ establishedDate: '2027-03-05' }, 'finished'],
    [{ rootDate: '2027-03-10' }, 'dateConflict'],
  ] as const)('skips %j as %s and advances the other', async (fields, skipReason) => {
    const propagationIds = await seedIds([fields, {}]);

    expect(await advanceStages(context, { propagationIds, date: '2027-03-09' })).toEqual({
      appliedCount: 1,
      skipReasons: [skipReason],
    });
  });

  it('refuses a future date', async () => {
    const propagationIds = await seedIds([{}]);

    await expect(
      advanceStages(context, { propagationIds, date: '2027-03-11' }),
    ).rejects.toMatchObject({ field: 'date' });
  });
});

describe('markPropagationsFailed', () => {
  const failure = { failedDate: '2027-03-10', failureReason: 'rot' } as const;

  it('stores the date and the reason on each propagation', async () => {
    const propagationIds = await seedIds([{}, { method: 'leca' }]);

    await markPropagationsFailed(context, { propagationIds, ...failure });

    expect(await readPropagations(propagationIds)).toMatchObject([failure, failure]);
  });

  it('keeps an earlier failure', async () => {
    const earlierFailure = { failedDate: '2027-03-02', failureReason: 'pests' } as const;
    const propagationIds = await seedIds([earlierFailure]);

    await markPropagationsFailed(context, { propagationIds, ...failure });

    expect(await readPropagations(propagationIds)).toMatchObject([earlierFailure]);
  });
});

describe('setLocations', () => {
  it.each([
    ['trimmed text', '  Porch ', 'Porch'],
    ['the stored spelling of an equivalent location', 'KUCHE  fenster', 'Küche Fenster'],
    ['null for blank text', '  ', null],
  ])('stores %s', async (_description, location, expected) => {
    await seedIds([{ location: 'Küche Fenster' }]);
    const propagationIds = await seedIds([{ location: 'Shed' }]);

    await setLocations(context, { propagationIds, location });

    expect(await readPropagations(propagationIds)).toMatchObject([{ location: expected }]);
  });

  it('corrects a spelling that no other propagation has', async () => {
    const propagationIds = await seedIds([{ location: 'porch' }]);

    await setLocations(context, { propagationIds, location: 'Porch' });

    expect(await readPropagations(propagationIds)).toMatchObject([{ location: 'Porch' }]);
  });

  it('makes the new location searchable', async () => {
    const propagationIds = await seedIds([{}]);

    await setLocations(context, { propagationIds, location: 'Porch' });

    const criteria = { ...DEFAULT_LIST_CRITERIA, searchQuery: 'porch' };
    expect(await listMatchingPropagationIds(context.database, criteria, '2027-03-10')).toEqual(
      propagationIds,
    );
  });

  it('refuses 61 characters', async () => {
    const propagationIds = await seedIds([{}]);

    await expect(
      setLocations(context, { propagationIds, location: 'x'.repeat(61) }),
    ).rejects.toMatchObject({ userMessage: 'Use 60 characters or fewer.' });
  });
});
