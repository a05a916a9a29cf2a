import initSqlJs from 'sql.js';
import { createFakeBilling } from '../dev/services/createFakeBilling';
import { createFflateArchiver } from '../dev/services/createFflateArchiver';
import { createMemoryFileStorage } from '../dev/services/createMemoryFileStorage';
import { createSqlJsDriver } from '../dev/services/createSqlJsDriver';
import { createAppContext } from '../src/commands/AppContext';
import { waitForDeviceSync } from '../src/commands/device-sync/syncDeviceState';
import { refreshEntitlement } from '../src/commands/premium/entitlement';
import { createFakeClock } from './fakes/createFakeClock';
import { createFakeCrashReporter } from './fakes/createFakeCrashReporter';
import { createFakeDocumentPicker } from './fakes/createFakeDocumentPicker';
import { createFakeImages } from './fakes/createFakeImages';
import { createFakePhotoPicker } from './fakes/createFakePhotoPicker';
import { createFakeReminders } from './fakes/createFakeReminders';
import { createFakeShareSheet } from './fakes/createFakeShareSheet';
import { createFakeWidget } from './fakes/createFakeWidget';
import { fakeDateTimePicker } from './fakes/fakeDateTimePicker';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** A fresh install on real SQLite. By default it is noon on Wednesday 10 March 2027, in UTC. */
export async function createTestContext({
  now = '2027-03-10T12:00:00Z',
  timeZone = 'UTC',
  isPremium = false,
} = {}) {
  const sqlJs = await initSqlJs();
  jest.setSystemTime(new Date(now));
  const clock = createFakeClock(timeZone);
  const fileStorage = createMemoryFileStorage();
  const context = createAppContext({
    archiver: createFflateArchiver(fileStorage),
    billing: createFakeBilling(clock),
    clock,
    crashReporter: createFakeCrashReporter(),
    databaseDriver: createSqlJsDriver(sqlJs, fileStorage),
    dateTimePicker: fakeDateTimePicker,
    device: {
      getLanguageTag: () => 'en-GB',
      uses24HourClock: (): boolean => true,
      openSystemSettings: jest.fn(),
      playConfirmationHaptic: jest.fn(),
    },
    documentPicker: createFakeDocumentPicker(fileStorage),
    fileStorage,
    images: createFakeImages(fileStorage),
    photoPicker: createFakePhotoPicker(fileStorage),
    reminders: createFakeReminders(clock),
    shareSheet: createFakeShareSheet(fileStorage),
    widget: createFakeWidget(),
  });
  if (isPremium) {
    context.billing.setSubscription('yearly');
    await refreshEntitlement(context);
    await waitForDeviceSync(context);
  }
  return context;
}
