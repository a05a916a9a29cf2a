import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Reminder } from '../../services/Reminders';

/** Also the id of the iOS category and thread. */
export const CHANNEL_ID = 'water-changes';
export const WATER_CHANGE_ACTION_ID = 'changed-water';

/** Android renders the title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function buildNotification(
  { propagationId, fireAt, title, body }: Reminder,
  actionTitle: string,
): Notification {
  return {
    id: propagationId,
    title: escapeText(title),
    body: escapeText(body),
    data: { fireAt: String(fireAt), title, body },
    // No groupId: Android groups four or more notifications by itself only when they have none.
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      actions: [{ title: actionTitle, pressAction: { id: WATER_CHANGE_ACTION_ID } }],
    },
    ios: { categoryId: CHANNEL_ID, threadId: CHANNEL_ID, sound: 'default' },
  };
}

export function parseNotification({ id = '', data }: Notification): Reminder {
  const { fireAt, title, body } = data as Record<'fireAt' | 'title' | 'body', string>;
  return { propagationId: id, fireAt: Number(fireAt), title, body };
}
