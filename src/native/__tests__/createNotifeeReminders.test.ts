import { exists, writeFile } from '@dr.pogodin/react-native-fs';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeeReminders } from '../reminders/createNotifeeReminders';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  exists: jest.fn(),
  mkdir: () => Promise.resolve(),
  writeFile: jest.fn(() => Promise.resolve()),
}));

const mockedNotifee = jest.mocked(notifee);
const FIRE_AT = Date.parse('2027-03-11T09:00Z');

function createReminders({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const settings = { authorizationStatus, android: { alarm } } as NotificationSettings;
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings);
  const onWaterChangeAction = jest.fn(() => Promise.resolve());
  const recordError = jest.fn();
  const reminders = createNotifeeReminders(recordError);
  reminders.configure({
    channelName: 'Water changes',
    actionTitle: 'Changed water',
    onWaterChangeAction,
  });
  return { reminders, onWaterChangeAction, recordError };
}

function emitBackgroundEvent(type: EventType) {
  return mockedNotifee.onBackgroundEvent.mock.calls[0]?.[0]({
    type,
    detail: { notification: { id: 'pothos' } },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  mockedNotifee.isChannelBlocked.mockResolvedValue(false);
  mockedNotifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('with exact alarm setting %d uses alarm type %d', async (alarm, type) => {
  await createReminders({ alarm }).reminders.schedule('pothos', FIRE_AT, 'Title', 'Body');

  expect(mockedNotifee.createTriggerNotification.mock.calls[0]?.[1]).toMatchObject({
    timestamp: FIRE_AT,
    alarmManager: { type },
  });
});

it('escapes a nickname that Android would render as HTML', async () => {
  await createReminders().reminders.schedule('pothos', FIRE_AT, '<b>Salt & pepper', 'Body');

  expect(mockedNotifee.createTriggerNotification.mock.calls[0]?.[0].title).toBe(
    '&lt;b>Salt &amp; pepper',
  );
});

it('lists a reminder exactly as it was scheduled', async () => {
  const { reminders } = createReminders();
  await reminders.schedule('pothos', FIRE_AT, 'A & B', 'Body');
  mockedNotifee.getTriggerNotifications.mockResolvedValue(
    mockedNotifee.createTriggerNotification.mock.calls.map(([notification, trigger]) => ({
      notification,
      trigger,
    })),
  );

  expect(await reminders.listScheduledReminders()).toEqual([
    { propagationId: 'pothos', fireAt: FIRE_AT, title: 'A & B', body: 'Body' },
  ]);
});

it('schedules nothing without permission', async () => {
  const { reminders } = createReminders({ authorizationStatus: AuthorizationStatus.DENIED });

  await reminders.schedule('pothos', FIRE_AT, 'Title', 'Body');

  expect(mockedNotifee.createTriggerNotification.mock.calls).toEqual([]);
});

it.each([
  [false, 'undetermined'],
  [true, 'denied'],
])('reads DENIED on Android, with hasRequested %s, as %s', async (hasRequested, expected) => {
  jest.mocked(exists).mockResolvedValue(hasRequested);
  const { reminders } = createReminders({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await reminders.permission()).toBe(expected);
});

it('records the prompt outside the backed-up directories', async () => {
  await createReminders().reminders.requestPermission();

  expect(writeFile).toHaveBeenCalledWith(
    '/app/no_backup/hasRequestedNotificationPermission',
    '',
    'utf8',
  );
});

it('reads a blocked channel as denied', async () => {
  mockedNotifee.isChannelBlocked.mockResolvedValue(true);

  expect(await createReminders().reminders.permission()).toBe('denied');
});

it('reports a press that came before the subscription', async () => {
  const { reminders } = createReminders();
  const listener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS);

  reminders.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['pothos']]);
});

it('reports the notification that launched the app on Android', async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification: { id: 'pothos' },
    pressAction: { id: 'default' },
  });
  const listener = jest.fn();

  createReminders().reminders.subscribeToPresses(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([['pothos']]);
});

it('reads the launch notification once per process', () => {
  const { reminders } = createReminders();

  reminders.subscribeToPresses(jest.fn());
  reminders.subscribeToPresses(jest.fn());

  expect(mockedNotifee.getInitialNotification.mock.calls).toHaveLength(1);
});

it('records a failure to read the launch notification', async () => {
  const error = new Error('no activity');
  mockedNotifee.getInitialNotification.mockRejectedValue(error);
  const { reminders, recordError } = createReminders();

  reminders.subscribeToPresses(jest.fn());
  await jest.runAllTimersAsync();

  expect(recordError).toHaveBeenCalledWith(error);
});

it('registers the iOS action without the foreground option', async () => {
  await createReminders().reminders.schedule('pothos', FIRE_AT, 'Title', 'Body');

  expect(mockedNotifee.setNotificationCategories.mock.lastCall?.[0][0]?.actions).toEqual([
    { id: 'changed-water', title: 'Changed water' },
  ]);
});

it('runs the water change action from a background event', async () => {
  const { onWaterChangeAction } = createReminders();

  await emitBackgroundEvent(EventType.ACTION_PRESS);

  expect(onWaterChangeAction).toHaveBeenCalledWith('pothos');
});
