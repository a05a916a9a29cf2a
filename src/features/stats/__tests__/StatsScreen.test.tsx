import { screen } from '@testing-library/react-native';
import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  openPropagation,
  pressButton,
  pressByRole,
  pressTab,
} from '../../../../test/userActions';
import type { Propagation } from '../../../domain/propagation';

const SUCCEEDED = {
  startDate: '2027-02-01',
  rootDate: '2027-02-11',
  establishedDate: '2027-03-05',
} as const;
const FAILED = { startDate: '2027-02-01', failedDate: '2027-02-20' } as const;

async function launchWithRecords(records: Partial<Propagation>[], isPremium: boolean) {
  const context = await createTestContext({ isPremium });
  await seedPropagations(context, records);
  await renderApp(context);
}

async function openStats(records: Partial<Propagation>[], { isPremium = false } = {}) {
  await launchWithRecords(records, isPremium);
  await pressTab('Stats');
}

describe('for a free user', () => {
  it('shows "Not enough data" until a cutting has an outcome', async () => {
    await openStats([{ rootDate: '2027-03-05' }, { transferredDate: '2027-03-05' }]);

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  it('shows and explains "n<3" for the overall rate and the method', async () => {
    await openStats([SUCCEEDED, FAILED]);

    expect(screen.getAllByText('n<3')).toHaveLength(2);
    expect(screen.getByText(/means fewer than 3 cuttings have finished/)).toBeOnTheScreen();
  });

  it('says how many more outcomes the overall rate needs', async () => {
    await openStats([SUCCEEDED]);

    expect(screen.getByText('Finish 2 more for a rate')).toBeOnTheScreen();
  });

  it('renders no premium figure', async () => {
    await openStats([SUCCEEDED, SUCCEEDED, FAILED]);

    expect(screen.getByText('Detailed stats')).toBeOnTheScreen();
    expect(screen.queryByText(/Pothos|10 days|\d rooted|\d started/)).toBeNull();
  });

  it('unlocks a section after a purchase that starts from it', async () => {
    await openStats([SUCCEEDED]);

    await pressButton('Days to root');
    await pressButton('Subscribe');

    expect(await screen.findByLabelText('Water: 10 days, 1 cutting')).toBeOnTheScreen();
  });

  it('counts a cutting rooted in water and then moved to LECA under Water', async () => {
    await launchWithRecords([SUCCEEDED, FAILED, { nickname: 'Mover', method: 'water' }], false);
    await openPropagation('Mover');
    await pressButton('Advance stage');
    await pressButton('Move to Rooting');
    await pressButton('More actions');
    await pressButton('Move to another medium');
    await pressByRole('radio', 'LECA');
    await pressButton('Move to LECA');
    for (const stage of ['Potting', 'Established']) {
      await pressButton('Advance stage');
      await pressButton(`Move to ${stage}`);
    }

    await pressButton('Back');
    await pressTab('Stats');

    expect(await screen.findByLabelText('Water: 67%, 2 of 3 established')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^LECA: /)).toBeNull();
  });
});

describe('with premium', () => {
  const premium = { isPremium: true };

  it('shows how many rooted beside a rate, including those given away', async () => {
    const transferred = { rootDate: '2027-03-05', transferredDate: '2027-03-06' } as const;

    await openStats([SUCCEEDED, FAILED, FAILED, transferred], premium);

    expect(
      screen.getByLabelText('Water: 33%, 1 of 3 established, 2 of 4 rooted'),
    ).toBeOnTheScreen();
  });

  it('summarizes the failure reasons', async () => {
    await openStats([{ ...FAILED, failureReason: 'rot' }, FAILED], premium);

    expect(screen.getByLabelText('Rot: 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('No reason given: 1 of 2')).toBeOnTheScreen();
  });

  it('gives each of six months a text equivalent', async () => {
    await openStats([SUCCEEDED, FAILED], premium);

    expect(screen.getAllByRole('radio')).toHaveLength(6);
    expect(
      screen.getByLabelText('February 2027: 2 started, 0 established, 1 failed'),
    ).toBeOnTheScreen();
  });

  it('shows the counts of an earlier month on request', async () => {
    await openStats([{ ...SUCCEEDED, startDate: '2026-04-01' }], premium);

    await pressButton('Earlier months');
    await pressByRole('radio', /^April 2026/);

    expect(screen.getByText('1 started')).toBeOnTheScreen();
  });

  it('compares the methods of one species', async () => {
    await openStats(
      [
        { ...SUCCEEDED, method: 'leca' },
        { ...SUCCEEDED, species: 'Basil', method: 'soil' },
      ],
      premium,
    );

    await pressButton(/^Pothos: /);

    expect(await screen.findByLabelText('LECA: 10 days, 1 cutting')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Soil: /)).toBeNull();
  });

  describe('and 300 species', () => {
    beforeEach(async () => {
      await openStats(
        Array.from({ length: 300 }, (_, index) => ({ ...SUCCEEDED, species: `Seedling ${index}` })),
        premium,
      );
      await pressButton('All 300 species');
    });

    it('mounts only the rows near the viewport', () => {
      expect(screen.getAllByRole('button', { name: /^Seedling/ }).length).toBeLessThan(30);
    });

    it('finds a species by search', async () => {
      await enterText('Search species', 'SEEDLING 299');

      expect(screen.getByRole('button', { name: /^Seedling/ })).toHaveAccessibleName(
        /^Seedling 299: /,
      );
    });
  });
});
