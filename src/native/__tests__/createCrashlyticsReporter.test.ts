import { getApps } from '@react-native-firebase/app';
import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '../createCrashlyticsReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => [{}]) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({ isCrashlyticsCollectionEnabled: false }),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: (crashlytics: object, isCrashlyticsCollectionEnabled: boolean) =>
    Object.assign(crashlytics, { isCrashlyticsCollectionEnabled }),
}));

async function recordErrorWithConsent(hasConsent: boolean) {
  const crashReporter = createCrashlyticsReporter();
  await crashReporter.setCollectionEnabled(hasConsent);
  crashReporter.recordError(new Error('injected failure'));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation();
});

it('reports an error with consent', async () => {
  await recordErrorWithConsent(true);

  expect(recordError).toHaveBeenCalledTimes(1);
});

it('reports nothing without consent', async () => {
  await recordErrorWithConsent(false);

  expect(recordError).not.toHaveBeenCalled();
});

it('reports nothing in a build without Firebase configuration', async () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  await recordErrorWithConsent(true);

  expect(recordError).not.toHaveBeenCalled();
});
