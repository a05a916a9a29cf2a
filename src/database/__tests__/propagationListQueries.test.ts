import { seedPropagations } from '../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../test/createTestContext';
import { DEFAULT_LIST_CRITERIA, EMPTY_FILTERS, type ListCriteria } from '../../domain/listCriteria';
import type { Propagation } from '../../domain/propagation';
import { findSpeciesByName } from '../../species/speciesCatalog';
import { countBySection, listPropagationPage } from '../propagationListQueries';
import { createSqlExecutor, type SqlExecutor } from '../SqlExecutor';

const TODAY = '2027-03-10';
const FIRST_PAGE = { offset: 0, limit: 20 };

const COLLECTION: Partial<Propagation>[] = [
  { nickname: 'Failed', rootDate: '2027-03-02', failedDate: '2027-03-09' },
  { nickname: 'Established', establishedDate: '2027-03-05' },
  { nickname: 'Sold', transferredDate: '2027-03-07' },
  { nickname: 'Potted', pottedDate: '2027-03-05', location: 'Porch' },
  { nickname: 'Moss', method: 'sphagnum', location: 'Kitchen' },
  { nickname: 'Due today', lastWaterChange: '2027-03-03', location: 'Kitchen' },
  { nickname: 'Overdue', rootDate: '2027-03-04' },
  { nickname: 'Due tomorrow', lastWaterChange: '2027-03-04' },
];

async function listNicknames(
  collection: Partial<Propagation>[],
  changes: Partial<ListCriteria>,
  range = FIRST_PAGE,
) {
  const context = await createTestContext();
  await seedPropagations(context, collection);
  const criteria = { ...DEFAULT_LIST_CRITERIA, ...changes };
  const page = await listPropagationPage(context.database, criteria, TODAY, range);
  return page.map(({ nickname }) => nickname);
}

describe('order and segments', () => {
  it('lists by due date, then growing by jar number, then finished by date', async () => {
    expect(await listNicknames(COLLECTION, {})).toEqual([
      'Overdue',
      'Due today',
      'Due tomorrow',
      'Moss',
      'Potted',
      'Failed',
      'Sold',
      'Established',
    ]);
  });

  it('returns the rows from offset up to limit', async () => {
    expect(await listNicknames(COLLECTION, {}, { offset: 2, limit: 2 })).toEqual([
      'Due tomorrow',
      'Moss',
    ]);
  });

  it.each([
    ['due', ['Overdue', 'Due today']],
    ['rooted', ['Overdue', 'Potted', 'Established']],
    ['finished', ['Failed', 'Sold', 'Established']],
  ] as const)('the %s segment holds %j', async (segment, expected) => {
    expect(await listNicknames(COLLECTION, { segment })).toEqual(expected);
  });

  it('counts each section', async () => {
    const context = await createTestContext();
    await seedPropagations(context, COLLECTION);

    expect(await countBySection(context.database, DEFAULT_LIST_CRITERIA, TODAY)).toEqual({
      needsWater: 2,
      comingUp: 1,
      growing: 2,
      finished: 3,
    });
  });
});

describe('filters', () => {
  it('matches any value of one filter', async () => {
    const filters = { ...EMPTY_FILTERS, stages: ['potting', 'established'] } as const;

    expect(await listNicknames(COLLECTION, { filters })).toEqual(['Potted', 'Established']);
  });

  it('requires a match in every filter', async () => {
    const filters = { ...EMPTY_FILTERS, methods: ['water'], locations: ['Kitchen'] } as const;

    expect(await listNicknames(COLLECTION, { filters })).toEqual(['Due today']);
  });
});

describe('search', () => {
  const collection: Partial<Propagation>[] = [
    { nickname: 'Zoë’s vine', species: 'Epipremnum aureum', location: 'Küche' },
    { nickname: 'Herb', species: 'basil', notes: '50% perlite\nfrom Ann' },
    {
      nickname: 'top_cut',
      species: 'Albo',
      speciesKey: findSpeciesByName('Monstera deliciosa')?.id,
    },
  ];

  it.each([
    ['a nickname without its accent and apostrophe', ' ZOES ', ['Zoë’s vine']],
    ['part of a species', 'premn', ['Zoë’s vine']],
    ['a common name of a typed scientific name', 'pothos', ['Zoë’s vine']],
    ['the scientific name of a typed common name', 'ocimum', ['Herb']],
    ['a name of the speciesKey', 'deliciosa', ['top_cut']],
    ['a location', 'kuche', ['Zoë’s vine']],
    ['words of different fields in any order', 'ann herb', ['Herb']],
    ['a jar number with #', '#2', ['Herb']],
    ['a jar number without #', '3', ['top_cut']],
    ['% as plain text', '%', ['Herb']],
    ['_ as plain text', '_', ['top_cut']],
    ['nothing when one word is absent', 'herb cactus', []],
  ])('matches %s', async (_description, searchQuery, expected) => {
    expect(await listNicknames(collection, { searchQuery })).toEqual(expected);
  });

  it('does not match jars 10 to 12 for #1', async () => {
    const jars = Array.from({ length: 12 }, (_, index) => ({ nickname: `Jar ${index + 1}` }));

    expect(await listNicknames(jars, { searchQuery: '#1' })).toEqual(['Jar 1']);
  });

  it('accepts more words than a statement has parameters', async () => {
    expect(await listNicknames(collection, { searchQuery: 'herb '.repeat(1200) })).toEqual([
      'Herb',
    ]);
  });
});

describe.each<[string, Partial<ListCriteria>]>([
  ['no criteria', {}],
  ['the due segment', { segment: 'due' }],
  ['the rooted segment', { segment: 'rooted' }],
  ['the finished segment', { segment: 'finished' }],
  ['filters', { filters: { stages: ['cutting'], methods: ['water'], locations: ['Porch'] } }],
  ['a search', { searchQuery: 'pothos #4' }],
])('query plans with %s', (_description, changes) => {
  const criteria = { ...DEFAULT_LIST_CRITERIA, ...changes };

  async function explainQuery(runQuery: (executor: SqlExecutor) => Promise<unknown>) {
    const { database } = await createTestContext();
    let steps: { detail: string }[] = [];
    await runQuery(
      createSqlExecutor(async (sql, parameters) => {
        steps = await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        return steps;
      }),
    );
    return steps.map(({ detail }) => detail);
  }

  it('reads a page in index order, without sorting', async () => {
    const steps = await explainQuery((executor) =>
      listPropagationPage(executor, criteria, TODAY, FIRST_PAGE),
    );

    expect(steps[0]).toContain('propagations USING INDEX propagationsInListOrder');
    expect(steps.join()).not.toContain('TEMP B-TREE');
  });

  it('counts each section from an index range', async () => {
    const steps = await explainQuery((executor) => countBySection(executor, criteria, TODAY));

    expect(steps.filter((step) => /^SEARCH .* propagationsInListOrder/.test(step))).toHaveLength(4);
  });
});
