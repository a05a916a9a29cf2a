import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../src/app/App';
import { waitForDeviceSync } from '../src/commands/device-sync/syncDeviceState';
import type { TestContext } from './createTestContext';
import { flushUpdates } from './userActions';

/** Launches the whole app and waits for its first screen. */
export async function renderApp(context: TestContext) {
  render(<App context={context} />);
  await flushUpdates();
}

/** Quits the app and launches it again on the same files. */
export async function restartApp(context: TestContext) {
  screen.unmount();
  await waitForDeviceSync(context);
  await context.database.close();
  jest.mocked(AppState).addEventListener.mockClear();
  await renderApp(context);
}

export async function returnToForeground() {
  act(() => {
    for (const [, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
      listener('active');
    }
  });
  await flushUpdates();
}
