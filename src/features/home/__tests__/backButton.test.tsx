import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { flushUpdates, openPropagation, pressButton } from '../../../../test/userActions';
import { renderHome } from './renderHome';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

/** Like Android, calls the newest listener first and stops at the first that returns true. */
async function pressAndroidBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() } as const;
  act(() => void [...listeners].reverse().some((listener) => listener(event)));
  await flushUpdates();
}

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await renderHome([{ nickname: 'Pothos' }]);
});

it('closes the search', async () => {
  await pressButton('Search');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Search cuttings')).toBeNull();
});

it('ends a selection before it closes the search', async () => {
  await pressButton('Search');
  fireEvent(screen.getByTestId('propagation-card'), 'longPress');

  await pressAndroidBack();

  expect(screen.getByLabelText('Search cuttings')).toBeOnTheScreen();
});

it('closes a sheet before it ends the selection', async () => {
  fireEvent(screen.getByTestId('propagation-card'), 'longPress');
  await pressButton('Set location');

  await pressAndroidBack();

  expect(screen.queryByLabelText('Location')).toBeNull();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('returns from Detail to the open search', async () => {
  await pressButton('Search');
  await openPropagation('Pothos');

  await pressAndroidBack();

  expect(screen.getByLabelText('Search cuttings')).toBeOnTheScreen();
});
