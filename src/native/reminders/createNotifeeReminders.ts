import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Event,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { CrashReporter } from '../../services/CrashReporter';
import type { ReminderConfiguration, Reminders } from '../../services/Reminders';
import { createPressQueue } from './createPressQueue';
import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';
import {
  buildNotification,
  CHANNEL_ID,
  parseNotification,
  WATER_CHANGE_ACTION_ID,
} from './reminderNotification';

/** Each call does nothing on the other platform. */
async function createChannelAndCategory({
  channelName,
  actionTitle,
}: ReminderConfiguration): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.setNotificationCategories([
    { id: CHANNEL_ID, actions: [{ id: WATER_CHANGE_ACTION_ID, title: actionTitle }] },
  ]);
}

/** Without the permission, Notifee accepts an exact alarm and never sets it. */
async function selectAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export function createNotifeeReminders(recordError: CrashReporter['recordError']): Reminders {
  const pressQueue = createPressQueue();
  let configuration: ReminderConfiguration | null = null;
  let hasChannel = false;
  let hasReadLaunchPress = false;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const propagationId = detail.notification?.id;
    if (propagationId === undefined) {
      return;
    }
    if (type === EventType.PRESS) {
      pressQueue.reportPress(propagationId);
    } else if (type === EventType.ACTION_PRESS) {
      await configuration?.onWaterChangeAction(propagationId);
    }
  }

  // iOS reports the press that launched the app as an event. Android can report it either way.
  async function queueLaunchPress(): Promise<void> {
    const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (launch?.notification.id !== undefined) {
      pressQueue.reportPress(launch.notification.id);
    }
  }

  return {
    configure(newConfiguration) {
      configuration = newConfiguration;
      notifee.onBackgroundEvent(handleEvent);
      notifee.onForegroundEvent((event) => void handleEvent(event));
    },
    async schedule(propagationId, fireAt, title, body) {
      if (!configuration) {
        throw new Error('Reminders.schedule was called before Reminders.configure');
      }
      if ((await getNotificationPermission()) !== 'granted') {
        return;
      }
      if (!hasChannel) {
        await createChannelAndCategory(configuration);
        hasChannel = true;
      }
      await notifee.createTriggerNotification(
        buildNotification({ propagationId, fireAt, title, body }, configuration.actionTitle),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          alarmManager: { type: await selectAlarmType() },
        },
      );
    },
    cancel: (propagationId) => notifee.cancelTriggerNotification(propagationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    permission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    async listScheduledReminders() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification }) => parseNotification(notification));
    },
    async listDeliveredPropagationIds() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ notification }) => notification.id ?? []);
    },
    dismissDelivered: (propagationId) => notifee.cancelDisplayedNotification(propagationId),
    subscribeToPresses(listener) {
      // A recreated activity subscribes again, and Notifee would repeat a press that was handled.
      if (!hasReadLaunchPress) {
        hasReadLaunchPress = true;
        queueLaunchPress().catch(recordError);
      }
      return pressQueue.subscribe(listener);
    },
  };
}
