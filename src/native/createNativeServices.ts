import type { Services } from '../services/Services';
import { createCrashlyticsReporter } from './createCrashlyticsReporter';
import { createNativeClock } from './createNativeClock';
import { createNativeDateTimePicker } from './createNativeDateTimePicker';
import { createNativeDevice } from './createNativeDevice';
import { createNativeWidget } from './createNativeWidget';
import { createSqliteDriver } from './createSqliteDriver';
import { createStoreBilling } from './createStoreBilling';
import { nativeArchiver } from './nativeArchiver';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeImages } from './nativeImages';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeShareSheet } from './nativeShareSheet';
import { createNotifeeReminders } from './reminders/createNotifeeReminders';

export function createNativeServices(): Services {
  const clock = createNativeClock();
  const crashReporter = createCrashlyticsReporter();
  return {
    archiver: nativeArchiver,
    billing: createStoreBilling(clock),
    clock,
    crashReporter,
    databaseDriver: createSqliteDriver(),
    dateTimePicker: createNativeDateTimePicker(clock),
    device: createNativeDevice(crashReporter.recordError),
    documentPicker: nativeDocumentPicker,
    fileStorage: nativeFileStorage,
    images: nativeImages,
    photoPicker: nativePhotoPicker,
    reminders: createNotifeeReminders(crashReporter.recordError),
    shareSheet: nativeShareSheet,
    widget: createNativeWidget(),
  };
}
