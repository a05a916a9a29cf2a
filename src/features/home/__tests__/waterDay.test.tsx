import { screen } from '@testing-library/react-native';
import { seedPropagation } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import { advanceTime, pressButton } from '../../../../test/userActions';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import {
  buildOverduePropagations,
  enterSearchQuery,
  ONE_PER_SECTION,
  renderHome,
} from './renderHome';

function countWaterLogs({ database }: TestContext) {
  return database.selectCount('SELECT count(*) AS count FROM waterLogs');
}

describe('Changed all', () => {
  it('records 15 due jars in 1 tap', async () => {
    const context = await renderHome(buildOverduePropagations(15));

    await pressButton('Changed all');

    expect(await countWaterLogs(context)).toBe(15);
    expect(screen.getByText('15 cuttings have fresh water.')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Needs water' })).toBeNull();
  });

  it('undoes 15 water changes in 1 tap', async () => {
    const context = await renderHome(buildOverduePropagations(15));
    await pressButton('Changed all');

    await pressButton('Undo');

    expect(await countWaterLogs(context)).toBe(0);
    expect(screen.getByRole('heading', { name: 'Needs water' })).toBeOnTheScreen();
    expect(screen.getByText('15 cuttings')).toBeOnTheScreen();
  });

  it('covers due jars on pages that are not loaded', async () => {
    const context = await renderHome(buildOverduePropagations(150));

    await pressButton('Changed all');

    expect(await countWaterLogs(context)).toBe(150);
  });

  it('leaves out due jars that the search hides', async () => {
    const context = await renderHome([{ location: 'Kitchen' }, { location: 'Porch' }]);
    await enterSearchQuery('porch');

    await pressButton('Changed all');

    expect(await countWaterLogs(context)).toBe(1);
  });

  it('reports a failed write and offers no Undo', async () => {
    const { database } = await renderHome(buildOverduePropagations(2));
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('disk full'));

    await pressButton('Changed all');

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo', includeHiddenElements: true })).toBeNull();
  });
});

describe('the water button', () => {
  it('is only on due cards', async () => {
    await renderHome(ONE_PER_SECTION);

    expect(screen.getAllByRole('button', { name: /^Changed water for/ })).toHaveLength(1);
  });

  it('moves its card to the next due date', async () => {
    await renderHome([{ waterIntervalDays: 5 }]);

    await pressButton('Changed water for Pothos #1');

    expect(screen.getByRole('button', { name: /^Pothos, .*In 5 days$/ })).toBeOnTheScreen();
  });

  it('offers Undo', async () => {
    await renderHome(buildOverduePropagations(1));
    await pressButton('Changed water for Jar 1 #1');

    await pressButton('Undo');

    expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which lands on the next card', async () => {
    const context = await renderHome(buildOverduePropagations(2));

    await pressButton('Changed water for Jar 2 #2');
    await pressButton('Changed water for Jar 1 #1');

    expect(await countWaterLogs(context)).toBe(1);
  });

  it('accepts a tap on the next card after the double-tap timeout', async () => {
    const context = await renderHome(buildOverduePropagations(2));

    await pressButton('Changed water for Jar 2 #2');
    await advanceTime(300);
    await pressButton('Changed water for Jar 1 #1');

    expect(await countWaterLogs(context)).toBe(2);
  });
});

it('turns amber at 00:00 on the due date while the app stays open', async () => {
  const context = await createTestContext({
    now: '2027-05-03T14:30:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  await seedPropagation(context, { waterIntervalDays: 1 });
  await renderApp(context);
  await pressButton('Changed water for Pothos #1');

  await advanceTime(Date.parse('2027-05-03T23:59:59+02:00') - Date.now());
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(screen.getByText('Due today')).toHaveStyle({ color: FIXED_COLORS.onDueToday });
  expect(screen.getByRole('heading', { name: 'Needs water' })).toBeOnTheScreen();
});
