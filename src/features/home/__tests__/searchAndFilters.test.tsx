import { screen } from '@testing-library/react-native';
import { pressButton, pressByRole, pressTab } from '../../../../test/userActions';
import { enterSearchQuery, listCardNicknames, ONE_PER_SECTION, renderHome } from './renderHome';

const ALL_NICKNAMES = ['Basil', 'Fig', 'Hoya', 'Pothos'];

async function applyFilter(label: string) {
  await pressButton(/^Filters/);
  await pressByRole('checkbox', label);
  await pressButton('Close');
}

beforeEach(() => renderHome(ONE_PER_SECTION));

describe('filters', () => {
  it.each([
    ['Rooting', ['Pothos']],
    ['Water', ['Basil', 'Pothos']],
    ['Kitchen', ['Hoya', 'Pothos']],
  ])('%s lists %j', async (label, expected) => {
    await applyFilter(label);

    expect(listCardNicknames()).toEqual(expected);
  });

  it('counts the matches in the sheet', async () => {
    await pressButton('Filters');

    await pressByRole('checkbox', 'Water');

    expect(screen.getByRole('button', { name: 'Show 2 cuttings' })).toBeOnTheScreen();
  });

  it('names the active filters in the header', async () => {
    await applyFilter('Rooting');
    await applyFilter('Kitchen');

    expect(screen.getByText('Rooting · Kitchen')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Filters, 2 on' })).toBeOnTheScreen();
  });

  it('clears them from the header', async () => {
    await applyFilter('Rooting');

    await pressButton('Clear filters');

    expect(listCardNicknames()).toEqual(ALL_NICKNAMES);
  });
});

describe('search', () => {
  it('narrows the list as the user types', async () => {
    await enterSearchQuery('FÍC');

    expect(listCardNicknames()).toEqual(['Fig']);
  });

  it('combines with the filters', async () => {
    await applyFilter('LECA');

    await enterSearchQuery('kitchen');

    expect(listCardNicknames()).toEqual(['Hoya']);
  });

  it('lists everything again when it closes', async () => {
    await enterSearchQuery('basil');

    await pressButton('Back');

    expect(listCardNicknames()).toEqual(ALL_NICKNAMES);
  });
});

describe('no match', () => {
  it('offers to clear the search and the filters', async () => {
    await applyFilter('Water');
    await enterSearchQuery('cactus');
    expect(screen.getByRole('heading', { name: 'No matches' })).toBeOnTheScreen();

    await pressButton('Show all cuttings');

    expect(listCardNicknames()).toEqual(ALL_NICKNAMES);
  });

  it('offers to repeat the search outside the segment', async () => {
    await pressTab('Due');
    await enterSearchQuery('hoya');

    await pressButton('Look in all cuttings');

    expect(listCardNicknames()).toEqual(['Hoya']);
  });
});
