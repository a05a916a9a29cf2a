import type { Archiver } from './Archiver';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { CrashReporter } from './CrashReporter';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DateTimePicker } from './DateTimePicker';
import type { Device } from './Device';
import type { DocumentPicker } from './DocumentPicker';
import type { FileStorage } from './FileStorage';
import type { Images } from './Images';
import type { PhotoPicker } from './PhotoPicker';
import type { Reminders } from './Reminders';
import type { ShareSheet } from './ShareSheet';
import type { Widget } from './Widget';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface Services {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  crashReporter: CrashReporter;
  databaseDriver: DatabaseDriver;
  dateTimePicker: DateTimePicker;
  device: Device;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  images: Images;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  shareSheet: ShareSheet;
  widget: Widget;
}
