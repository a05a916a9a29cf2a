import { fireEvent, screen } from '@testing-library/react-native';
import { seedGeneratedCollection } from '../../../../dev/seeding/seedGeneratedCollection';
import { createTestContext } from '../../../../test/createTestContext';
import { renderApp, returnToForeground } from '../../../../test/renderApp';
import { advanceTime, flushUpdates, pressButton, pressTab } from '../../../../test/userActions';
import {
  buildOverduePropagations,
  listCardNicknames,
  ONE_PER_SECTION,
  renderHome,
} from './renderHome';

/** Every row is 100 high in Jest. */
async function scrollToRow(rowIndex: number) {
  fireEvent.scroll(screen.getByTestId('propagation-list'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * 100 } },
  });
  await flushUpdates();
}

describe('cards and sections', () => {
  it('describes a propagation on its card', async () => {
    await renderHome(ONE_PER_SECTION);

    const name = 'Pothos, #1, Epipremnum aureum, Water, Day 9, Kitchen, Rooting, 2 days overdue';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('does not repeat a species that is also the nickname', async () => {
    await renderHome([{ nickname: 'Mint', species: 'Mint' }]);

    expect(screen.getAllByText('Mint')).toHaveLength(1);
  });

  it('shows a heading for each section', async () => {
    await renderHome(ONE_PER_SECTION);

    for (const name of ['Needs water', 'Coming up', 'Growing', 'Finished']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('shows no heading for an empty section', async () => {
    await renderHome([{ method: 'soil' }]);

    expect(screen.getByRole('heading', { name: 'Growing' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Needs water' })).toBeNull();
  });
});

describe('segments', () => {
  it.each([
    ['Due', ['Pothos']],
    ['Rooted', ['Pothos']],
    ['Finished', ['Fig']],
  ])('%s lists %j', async (segment, expected) => {
    await renderHome(ONE_PER_SECTION);

    await pressTab(segment);

    expect(listCardNicknames()).toEqual(expected);
  });

  it.each([
    ['Due', 'Nothing needs water'],
    ['Rooted', 'Waiting for roots'],
    ['Finished', 'Nothing finished yet'],
  ])('an empty %s segment reads "%s"', async (segment, name) => {
    await renderHome([{ method: 'soil' }]);

    await pressTab(segment);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('an empty segment opens the Add form', async () => {
    await renderHome([{ method: 'soil' }]);
    await pressTab('Due');

    await pressButton('Add a cutting');

    expect(screen.getByRole('heading', { name: 'New cutting' })).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('counts propagations on pages that are not loaded', async () => {
    await renderHome(buildOverduePropagations(100));

    expect(screen.getByText('100 cuttings')).toBeOnTheScreen();
  });

  it('loads further pages as the list scrolls', async () => {
    await renderHome(buildOverduePropagations(100));

    await scrollToRow(13);
    await scrollToRow(73);
    await scrollToRow(93);

    expect(listCardNicknames()).toContain('Jar 1');
  });

  it('keeps the loaded pages during an hour on another tab', async () => {
    await renderHome(buildOverduePropagations(100));
    await scrollToRow(13);
    await scrollToRow(50);

    await pressTab('Plants');
    await advanceTime(3_600_000);
    await pressTab('Home');

    expect(listCardNicknames()).toContain('Jar 48');
  });

  it('mounts at most 40 cards for 5,000 propagations', async () => {
    const context = await createTestContext();
    await seedGeneratedCollection(context, { propagationCount: 5000 });

    await renderApp(context);

    expect(screen.getAllByTestId('propagation-card').length).toBeLessThanOrEqual(40);
  });
});

describe('load failure', () => {
  async function failRefresh() {
    const { database } = await renderHome(ONE_PER_SECTION);
    const selectRows = jest.spyOn(database, 'selectRows').mockRejectedValue(new Error('I/O error'));
    await returnToForeground();
    selectRows.mockRestore();
  }

  it('shows an error instead of the empty state', async () => {
    await failRefresh();

    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();
    expect(screen.queryByText('No cuttings yet')).toBeNull();
  });

  it('lists the propagations after Try again', async () => {
    await failRefresh();

    await pressButton('Try again');

    expect(listCardNicknames()).toEqual(['Basil', 'Fig', 'Hoya', 'Pothos']);
  });
});

it('opens the backup screen from the empty state', async () => {
  await renderHome([]);

  await pressButton('Restore from a backup');

  expect(screen.getAllByRole('heading', { name: /back ?up/i })[0]).toBeOnTheScreen();
});
