import { screen } from '@testing-library/react-native';
import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { openAddForm } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, openPropagation } from '../../../../test/userActions';
import { createSqlExecutor } from '../../../database/SqlExecutor';
import { readSpeciesMethodTotals } from '../speciesGroups';

const SPHAGNUM_SUCCESS = {
  species: 'Epipremnum aureum',
  method: 'sphagnum',
  startDate: '2027-02-01',
  rootDate: '2027-02-13',
  establishedDate: '2027-03-05',
} as const;

const CASES_WITHOUT_INSIGHT = [
  { condition: 'with two records', successCount: 2, isPremium: true },
  { condition: 'without premium', successCount: 3, isPremium: false },
];

async function createContextWithSuccesses({ successCount = 3, isPremium = true } = {}) {
  const context = await createTestContext({ isPremium });
  await seedPropagations(context, [
    ...Array.from({ length: successCount }, () => SPHAGNUM_SUCCESS),
    { nickname: 'Top cut', species: 'Golden pothos', method: 'sphagnum' },
  ]);
  return context;
}

describe('the best method on the form', () => {
  it('appears with its counts from three records', async () => {
    await openAddForm(await createContextWithSuccesses(), 'pothos');
    await advanceTime(300);

    expect(
      screen.getByText('Your best for this species: Sphagnum, 3 of 3 established'),
    ).toBeOnTheScreen();
  });

  it.each(CASES_WITHOUT_INSIGHT)('is absent $condition', async (options) => {
    await openAddForm(await createContextWithSuccesses(options), 'pothos');
    await advanceTime(300);

    expect(screen.queryByText(/^Your best/)).toBeNull();
  });
});

describe('the rooting time on Detail', () => {
  it('appears with its sample size from three records', async () => {
    await renderApp(await createContextWithSuccesses());
    await openPropagation('Top cut');

    expect(
      screen.getByText(
        'For you, this species takes about 12 days to root in sphagnum, going by 3 cuttings.',
      ),
    ).toBeOnTheScreen();
  });

  it.each(CASES_WITHOUT_INSIGHT)('is absent $condition', async (options) => {
    await renderApp(await createContextWithSuccesses(options));
    await openPropagation('Top cut');

    expect(screen.queryByText(/^For you, this species/)).toBeNull();
  });
});

it.each(['Pothos', 'Unlisted vine'])('reads the totals of %s without a scan', async (species) => {
  const { database } = await createTestContext();
  const queryPlanExecutor = createSqlExecutor((sql, parameters) =>
    database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
  );

  const plan = JSON.stringify(
    await readSpeciesMethodTotals(queryPlanExecutor, { species, speciesKey: null }),
  );

  expect(plan).toContain('speciesKey=? AND normalizedSpecies=?');
  expect(plan).not.toContain('SCAN');
});
