import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { seedPropagations } from '../../../../dev/seeding/seedRecords';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { renderApp } from '../../../../test/renderApp';
import {
  enterText,
  flushUpdates,
  openPropagation,
  pressButton,
} from '../../../../test/userActions';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await seedPropagations(context, [{ nickname: 'Pothos' }, { id: 'basil', nickname: 'Basil' }]);
  await renderApp(context);
  await openPropagation('Pothos');
  await pressButton('More actions');
  await pressButton('Add a dated note');
  await enterText('Note', 'First root');
});

async function pressOtherReminder() {
  context.reminders.pressReminder('basil');
  await flushUpdates();
}

describe('a screen reader', () => {
  it('does not reach the screen behind a sheet', () => {
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('does not reach the sheet behind a dialog', async () => {
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save note' })).toBeNull();
  });

  it('reaches the screen again after the sheet closes', async () => {
    await pressButton('Save note');

    expect(screen.getByRole('button', { name: 'More actions' })).toBeOnTheScreen();
  });

  it('announces a snackbar on iOS', async () => {
    await pressButton('Save note');

    expect(
      jest.mocked(AccessibilityInfo).announceForAccessibilityWithOptions.mock.lastCall,
    ).toEqual([expect.stringContaining('Note saved'), { queue: true }]);
  });
});

describe('a reminder that is pressed while a sheet is open', () => {
  it('shows its Detail without the sheet', async () => {
    await pressOtherReminder();

    expect(screen.getByText('Cutting #2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save note' })).toBeNull();
  });

  it('keeps the text in the sheet', async () => {
    await pressOtherReminder();
    await pressButton('Back');

    await pressButton('Save note');

    expect(screen.getByText('First root')).toBeOnTheScreen();
  });
});
