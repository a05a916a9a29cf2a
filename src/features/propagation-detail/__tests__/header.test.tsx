import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { flushUpdates, pressButton } from '../../../../test/userActions';
import { renderDetail } from './detailActions';

function setWindowSize(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

describe('Detail header', () => {
  beforeEach(() => setWindowSize(390, 1));

  it.each([
    ['Cutting #1', 360, 1],
    ['#1', 320, 1],
    ['#1', 390, 2],
  ])('has the title "%s" at width %d and fontScale %d', async (expectedTitle, width, fontScale) => {
    setWindowSize(width, fontScale);

    await renderDetail();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('replaces the jar number with the nickname on scroll', async () => {
    await renderDetail();

    fireEvent.scroll(screen.getByTestId('detail-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 400 },
        contentSize: { width: 390, height: 1400 },
        layoutMeasurement: { width: 390, height: 844 },
      },
    });
    await flushUpdates();

    expect(screen.queryByRole('heading', { name: 'Cutting #1' })).not.toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: 'Pothos' })).toHaveLength(2);
  });

  it('opens the edit form', async () => {
    await renderDetail({ species: 'Hoya carnosa' });

    await pressButton('Edit');

    expect(screen.getByLabelText('Species')).toHaveDisplayValue('Hoya carnosa');
  });
});
