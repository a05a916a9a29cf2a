import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import { createFakeReminders, type FakeReminders } from '../../test/fakes/createFakeReminders';
import { createFakeWidget, type FakeWidget } from '../../test/fakes/createFakeWidget';
import { createFakeBilling, type FakeBilling } from '../services/createFakeBilling';
import { createFflateArchiver } from '../services/createFflateArchiver';
import type { MemoryFileStorage } from '../services/createMemoryFileStorage';
import { createSqlJsDriver } from '../services/createSqlJsDriver';
import { createCanvasImages } from './createCanvasImages';
import { createIndexedDbFileStorage } from './createIndexedDbFileStorage';
import {
  createDownloadShareSheet,
  createFileInputDocumentPicker,
  createFileInputPhotoPicker,
} from './fileTransfer';
import { htmlDateTimePicker } from './htmlDateTimePicker';

export interface BrowserServices extends Services {
  billing: FakeBilling;
  fileStorage: MemoryFileStorage;
  reminders: FakeReminders;
  widget: FakeWidget;
}

const clock: Clock = {
  getCurrentTime: () => Date.now(),
  getUtcOffsetMinutes: (epochMilliseconds) => -new Date(epochMilliseconds).getTimezoneOffset(),
};

export async function createBrowserServices(): Promise<BrowserServices> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const fileStorage = await createIndexedDbFileStorage();
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    archiver: createFflateArchiver(fileStorage),
    billing: createFakeBilling(clock),
    clock,
    crashReporter: {
      setCollectionEnabled: () => Promise.resolve(),
      deleteUnsentReports: () => Promise.resolve(),
      recordError: (error) => console.error(error),
    },
    databaseDriver: createSqlJsDriver(sqlJs, fileStorage, { savesOnCommit: true }),
    dateTimePicker: htmlDateTimePicker,
    device: {
      getLanguageTag: () => locale,
      uses24HourClock: () => !hour12,
      openSystemSettings: () => alert('On a phone, this opens the system settings.'),
      playConfirmationHaptic: () => undefined,
    },
    documentPicker: createFileInputDocumentPicker(fileStorage),
    fileStorage,
    images: createCanvasImages(fileStorage),
    photoPicker: createFileInputPhotoPicker(fileStorage),
    reminders: createFakeReminders(clock),
    shareSheet: createDownloadShareSheet(fileStorage),
    widget: createFakeWidget(),
  };
}
