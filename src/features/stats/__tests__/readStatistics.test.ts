import fc from 'fast-check';
import { seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { createId } from '../../../commands/createId';
import { insertMethodChanges } from '../../../database/methodChangeRepository';
import { addCalendarDays } from '../../../domain/calendarDate';
import { FAILURE_REASONS, type Method, METHODS } from '../../../domain/propagation';
import { readSpeciesMethodTotals } from '../../../shared/insights/speciesGroups';
import { readStatistics } from '../readStatistics';

const POTHOS_KEY = 1001;
const NEON_POTHOS_KEY = 1003;

/** `groupKey` is the `speciesKey` of the group that each spelling is expected to join. */
const SPELLINGS = [
  { species: 'Epipremnum aureum', speciesKey: POTHOS_KEY, groupKey: POTHOS_KEY },
  { species: 'POTHOS', speciesKey: null, groupKey: POTHOS_KEY },
  { species: "devil's ivy", speciesKey: null, groupKey: POTHOS_KEY },
  { species: 'Epipremnum aureum ‘Neon’', speciesKey: NEON_POTHOS_KEY, groupKey: NEON_POTHOS_KEY },
  { species: 'Zoë’s vine', speciesKey: null, groupKey: null },
  { species: 'zoes  vine', speciesKey: null, groupKey: null },
];
const RECENT_MONTHS = [
  ...['04', '05', '06', '07', '08', '09', '10', '11', '12'].map((month) => `2026-${month}`),
  ...['01', '02', '03'].map((month) => `2027-${month}`),
];
/** Few days, so that method changes often fall on the root date and on each other. */
const END_DAY = 4;

const dayArbitrary = fc.nat(END_DAY);
const historyArbitrary = fc
  .record({
    spelling: fc.constantFrom(...SPELLINGS),
    startDate: fc
      .integer({ min: END_DAY, max: 450 })
      .map((age) => addCalendarDays('2027-03-10', -age)),
    startMethod: fc.constantFrom(...METHODS),
    moves: fc
      .array(fc.record({ day: dayArbitrary, toMethod: fc.constantFrom(...METHODS) }), {
        maxLength: 3,
      })
      .map((moves) => [...moves].sort((first, second) => first.day - second.day)),
    rootDay: fc.option(dayArbitrary, { freq: 3 }),
    ending: fc.constantFrom('none', 'established', 'failed', 'transferred'),
    failureReason: fc.option(fc.constantFrom(...FAILURE_REASONS)),
  })
  .filter(({ rootDay, ending }) => ending !== 'established' || rootDay !== null);

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getEndDate(history: History, ending: History['ending']) {
  return history.ending === ending ? addCalendarDays(history.startDate, END_DAY) : null;
}

async function seedHistory(context: TestContext, history: History) {
  const { spelling, startDate, startMethod, moves, rootDay } = history;
  const { id: propagationId, createdAt: at } = await seedPropagation(context, {
    species: spelling.species,
    speciesKey: spelling.speciesKey,
    method: moves.at(-1)?.toMethod ?? startMethod,
    startDate,
    rootDate: rootDay === null ? null : addCalendarDays(startDate, rootDay),
    establishedDate: getEndDate(history, 'established'),
    transferredDate: getEndDate(history, 'transferred'),
    failedDate: getEndDate(history, 'failed'),
    failureReason: history.ending === 'failed' ? history.failureReason : null,
  });
  const methodChanges = moves.map(({ day, toMethod }, index) => {
    const fromMethod = moves[index - 1]?.toMethod ?? startMethod;
    const date = addCalendarDays(startDate, day);
    return { id: createId(), propagationId, at, date, fromMethod, toMethod };
  });
  await insertMethodChanges(
    context.database,
    methodChanges.filter(({ fromMethod, toMethod }) => fromMethod !== toMethod),
  );
}

function getCreditedMethod({ startMethod, moves, rootDay }: History): Method {
  const movesBeforeRooting = moves.filter(({ day }) => rootDay !== null && day < rootDay);
  return movesBeforeRooting.at(-1)?.toMethod ?? startMethod;
}

function recountTotals(histories: History[]) {
  return {
    propagationCount: histories.length,
    succeededCount: histories.filter(({ ending }) => ending === 'established').length,
    failedCount: histories.filter(({ ending }) => ending === 'failed').length,
    transferredCount: histories.filter(({ ending }) => ending === 'transferred').length,
    rootedCount: histories.filter(({ rootDay }) => rootDay !== null).length,
    daysToRootSum: histories.reduce((sum, { rootDay }) => sum + (rootDay ?? 0), 0),
  };
}

/** Returns the totals for each value of `getKey`, which they hold under `keyName`. */
function recountGroups(
  histories: History[],
  keyName: string,
  getKey: (history: History) => unknown,
) {
  const groups = [...new Set(histories.map(getKey))].map((key) => ({
    [keyName]: key,
    ...recountTotals(histories.filter((history) => getKey(history) === key)),
  }));
  return new Set(groups);
}

function assertForCollections(
  check: (context: TestContext, histories: History[]) => Promise<void>,
) {
  const collectionArbitrary = fc.array(historyArbitrary, { maxLength: 30, size: 'max' });
  return fc.assert(
    fc.asyncProperty(collectionArbitrary, async (histories) => {
      const context = await createTestContext({ isPremium: true });
      for (const history of histories) {
        await seedHistory(context, history);
      }
      await check(context, histories);
      await context.database.close();
    }),
    { seed: 2027, numRuns: 30 },
  );
}

it('overall totals equal a naive recount', () =>
  assertForCollections(async (context, histories) => {
    expect((await readStatistics(context)).overall).toEqual(recountTotals(histories));
  }));

it('method totals equal a naive recount', () =>
  assertForCollections(async (context, histories) => {
    const { methods } = await readStatistics(context);

    expect(new Set(methods)).toEqual(recountGroups(histories, 'method', getCreditedMethod));
  }));

it('species totals equal a naive recount', () =>
  assertForCollections(async (context, histories) => {
    const { premium } = await readStatistics(context);
    const groups = premium?.species.map((group) => ({ ...group, species: undefined }));

    expect(new Set(groups)).toEqual(
      recountGroups(histories, 'speciesKey', ({ spelling }) => spelling.groupKey),
    );
  }));

it('the method totals of a species equal a naive recount, from any spelling', () =>
  assertForCollections(async (context, histories) => {
    for (const identity of SPELLINGS) {
      const members = histories.filter(({ spelling }) => spelling.groupKey === identity.groupKey);
      const methods = await readSpeciesMethodTotals(context.database, identity);

      expect(new Set(methods)).toEqual(recountGroups(members, 'method', getCreditedMethod));
    }
  }));

it('monthly counts equal a naive recount', () =>
  assertForCollections(async (context, histories) => {
    const expectedMonths = RECENT_MONTHS.map((month) => ({
      month: `${month}-01`,
      started: histories.filter(({ startDate }) => startDate.startsWith(month)).length,
      established: histories.filter((history) =>
        getEndDate(history, 'established')?.startsWith(month),
      ).length,
      failed: histories.filter((history) => getEndDate(history, 'failed')?.startsWith(month))
        .length,
    }));

    expect((await readStatistics(context)).premium?.months).toEqual(expectedMonths);
  }));

it('failure reasons equal a naive recount', () =>
  assertForCollections(async (context, histories) => {
    const reasons = histories
      .filter(({ ending }) => ending === 'failed')
      .map(({ failureReason }) => failureReason);
    const expectedCounts = [...new Set(reasons)].map((failureReason) => ({
      failureReason,
      count: reasons.filter((reason) => reason === failureReason).length,
    }));
    const { premium } = await readStatistics(context);

    expect(new Set(premium?.failureReasons)).toEqual(new Set(expectedCounts));
  }));
