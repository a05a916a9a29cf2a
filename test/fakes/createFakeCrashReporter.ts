import type { CrashReporter } from '../../src/services/CrashReporter';

export function createFakeCrashReporter() {
  const crashReporter = {
    isCollectionEnabled: false,
    loggedErrors: [] as unknown[],
    setCollectionEnabled: jest.fn((isEnabled: boolean) => {
      crashReporter.isCollectionEnabled = isEnabled;
      return Promise.resolve();
    }),
    deleteUnsentReports: jest.fn(() => Promise.resolve()),
    recordError: (error: unknown) => {
      crashReporter.loggedErrors.push(error);
    },
  };
  return crashReporter satisfies CrashReporter;
}
