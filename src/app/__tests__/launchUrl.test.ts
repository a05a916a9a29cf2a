import { Linking } from 'react-native';
import { consumeLaunchUrl, startRecordingLaunchUrl } from '../navigation/launchUrl';

const mockedLinking = jest.mocked(Linking);

function emitUrl(url: string) {
  mockedLinking.addEventListener.mock.lastCall?.[1]({ url });
}

beforeEach(() => {
  mockedLinking.getInitialURL.mockResolvedValue(null);
  startRecordingLaunchUrl();
});

it('returns the initial URL when no event has arrived', async () => {
  mockedLinking.getInitialURL.mockResolvedValue('rootkin://home');

  expect(await consumeLaunchUrl()).toBe('rootkin://home');
});

it('returns a URL that arrived as an event', async () => {
  emitUrl('rootkin://paywall');

  expect(await consumeLaunchUrl()).toBe('rootkin://paywall');
});

it('returns a recorded URL only once', async () => {
  emitUrl('rootkin://paywall');
  await consumeLaunchUrl();

  expect(await consumeLaunchUrl()).toBeNull();
});
