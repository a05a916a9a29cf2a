import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPermission } from '../../services/Reminders';
import { nativeFileStorage } from '../nativeFileStorage';
import { APP_DIRECTORY } from '../paths';
import { CHANNEL_ID } from './reminderNotification';

// Android reports DENIED before the first prompt too, so a file records that the prompt was shown.
// It stays out of the phone's backup, because a new phone must ask again.
const NO_BACKUP_DIRECTORY = `${APP_DIRECTORY}/no_backup`;
const REQUEST_MARKER_PATH = `${NO_BACKUP_DIRECTORY}/hasRequestedNotificationPermission`;

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    const hasRequested =
      Platform.OS === 'ios' || (await nativeFileStorage.pathExists(REQUEST_MARKER_PATH));
    return hasRequested ? 'denied' : 'undetermined';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission({ alert: true, sound: true, badge: false });
  if (Platform.OS === 'android') {
    await nativeFileStorage.createDirectory(NO_BACKUP_DIRECTORY);
    await nativeFileStorage.writeTextFile(REQUEST_MARKER_PATH, '');
  }
  return getNotificationPermission();
}
