import type { Services } from '../services/Services';
import { createCrashlyticsReporter } from './createCrashlyticsReporter';
import { createNativeClock } from './createNativeClock';
import { createNativeWidget } from './createNativeWidget';
import { createSqliteDriver } from './createSqliteDriver';
import { createStoreBilling } from './createStoreBilling';
import { nativeArchiver } from './nativeArchiver';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeDevice } from './nativeDevice';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStorage } from './nativeFileStorage';
import { nativeImages } from './nativeImages';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeShareSheet } from './nativeShareSheet';
import { createNotifeeReminders } from './reminders/createNotifeeReminders';

export function createNativeServices(): Services {
  const clock = createNativeClock();
  return {
    archiver: nativeArchiver,
    billing: createStoreBilling(clock),
    clock,
    crashReporter: createCrashlyticsReporter(),
    databaseDriver: createSqliteDriver(),
    dateTimePicker: nativeDateTimePicker,
    device: nativeDevice,
    documentPicker: nativeDocumentPicker,
    fileStorage: nativeFileStorage,
    images: nativeImages,
    photoPicker: nativePhotoPicker,
    reminders: createNotifeeReminders(),
    shareSheet: nativeShareSheet,
    widget: createNativeWidget(),
  };
}
