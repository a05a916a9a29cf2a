import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
  pressTab,
} from '../../../../test/userActions';
import {
  buildOverduePropagations,
  listCardNicknames,
  ONE_PER_SECTION,
  renderHome,
} from './renderHome';

function getCard(nickname: string) {
  return screen.getByLabelText(new RegExp(`^${nickname}, #`));
}

async function renderWithSelection(firstNickname: string, ...otherNicknames: string[]) {
  await renderHome(ONE_PER_SECTION);
  fireEvent(getCard(firstNickname), 'longPress');
  await flushUpdates();
  for (const nickname of otherNicknames) {
    fireEvent.press(getCard(nickname));
  }
}

describe('selection', () => {
  it('starts with a long press and grows with each tap', async () => {
    await renderWithSelection('Pothos', 'Basil');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
    expect(getCard('Basil')).toBeChecked();
    expect(getCard('Hoya')).not.toBeChecked();
  });

  it('starts with the Select action of a screen reader', async () => {
    await renderHome(ONE_PER_SECTION);

    fireEvent(getCard('Hoya'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
    await flushUpdates();

    expect(getCard('Hoya')).toBeChecked();
  });

  it('disables the actions while nothing is selected', async () => {
    await renderHome(ONE_PER_SECTION);

    await pressButton('Select cuttings');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('selects all matches, including pages that are not loaded', async () => {
    await renderHome([...buildOverduePropagations(30), { method: 'soil' }]);
    await pressTab('Due');
    await pressButton('Select cuttings');

    await pressButton('Select all');

    expect(screen.getByRole('heading', { name: '30 selected' })).toBeOnTheScreen();
  });

  it('ends when the segment changes', async () => {
    await renderWithSelection('Hoya');

    await pressTab('Due');

    expect(screen.queryByText('1 selected')).toBeNull();
  });

  it('hides the tab bar until it ends', async () => {
    await renderWithSelection('Hoya');
    expect(screen.queryByRole('tab', { name: 'Plants' })).toBeNull();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Plants' })).toBeOnTheScreen();
  });
});

describe('bulk actions', () => {
  it('says how many water changes it recorded and why it skipped others', async () => {
    await renderWithSelection('Pothos', 'Basil', 'Hoya');

    await pressButton('Changed water');

    expect(
      screen.getByText('2 cuttings have fresh water. Skipped 1 with no water to change.'),
    ).toBeOnTheScreen();
  });

  it('undoes the water changes', async () => {
    await renderWithSelection('Pothos');
    await pressButton('Changed water');

    await pressButton('Undo');

    expect(getCard('Pothos')).toHaveAccessibleName(/2 days overdue$/);
  });

  it('offers no Undo when it skipped everything', async () => {
    await renderWithSelection('Hoya');

    await pressButton('Changed water');

    expect(screen.getByText(/^Nothing changed\. Skipped 1/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo', includeHiddenElements: true })).toBeNull();
  });

  it('advances the stages', async () => {
    await renderWithSelection('Pothos', 'Hoya', 'Fig');
    await pressButton('Advance stage');

    await pressButton('Move to next stage');

    expect(
      screen.getByText('2 cuttings reached their next stage. Skipped 1 already finished.'),
    ).toBeOnTheScreen();
    expect(getCard('Pothos')).toHaveAccessibleName(/Potting$/);
  });

  it('marks propagations as failed', async () => {
    await renderWithSelection('Basil', 'Hoya');
    await pressButton('Mark failed');
    await pressByRole('radio', 'Rot');

    await pressButton('Mark as failed');

    expect(screen.getByText('2 cuttings marked as failed.')).toBeOnTheScreen();
    expect(getCard('Basil')).toHaveAccessibleName(/Failed$/);
  });

  it('sets a suggested location', async () => {
    await renderWithSelection('Basil', 'Fig');
    await pressButton('Set location');
    await pressButton('Kitchen');

    await pressButton('Save location');

    expect(screen.getByText('2 cuttings moved to Kitchen.')).toBeOnTheScreen();
    expect(getCard('Basil')).toHaveAccessibleName(/Kitchen/);
  });

  it('suggests only the locations that contain the typed text', async () => {
    await renderHome([{ location: 'Küche' }, { location: 'Porch' }]);
    await pressButton('Select cuttings');
    await pressButton('Select all');
    await pressButton('Set location');

    await enterText('Location', 'KU');

    expect(screen.getByRole('button', { name: 'Küche' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Porch' })).toBeNull();
  });

  it('keeps a location that is too long, with its error', async () => {
    await renderWithSelection('Basil');
    await pressButton('Set location');
    await enterText('Location', 'x'.repeat(61));

    await pressButton('Save location');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('x'.repeat(61));
  });

  it('removes a location', async () => {
    await renderWithSelection('Hoya');
    await pressButton('Set location');

    await pressButton('Remove location');

    expect(getCard('Hoya')).not.toHaveAccessibleName(/Kitchen/);
  });

  it('deletes after confirmation', async () => {
    await renderWithSelection('Basil', 'Fig');
    await pressButton('Delete');

    await pressButton('Delete cuttings');

    expect(listCardNicknames()).toEqual(['Hoya', 'Pothos']);
    expect(screen.getByText('2 cuttings deleted.')).toBeOnTheScreen();
  });

  it('keeps the selection when the deletion is cancelled', async () => {
    await renderWithSelection('Basil');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(getCard('Basil')).toBeChecked();
  });

  it('shows the empty state and the tab bar after deleting everything', async () => {
    await renderWithSelection('Pothos', 'Basil', 'Hoya', 'Fig');
    await pressButton('Delete');

    await pressButton('Delete cuttings');

    expect(screen.getByText('No cuttings yet')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Plants' })).toBeOnTheScreen();
  });
});
