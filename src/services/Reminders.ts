export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  propagationId: string;
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

export interface ReminderConfiguration {
  /** Shown in Android's notification settings. */
  channelName: string;
  actionTitle: string;
  /** Handles the reminder's action button, also while the app is closed. */
  onWaterChangeAction: (propagationId: string) => Promise<void>;
}

/** Local notifications, at most one pending for each propagation. */
export interface Reminders {
  /** Called once, when the process starts. */
  configure: (configuration: ReminderConfiguration) => void;
  /** Replaces the propagation's pending reminder. Does nothing without permission. */
  schedule: (propagationId: string, fireAt: number, title: string, body: string) => Promise<void>;
  /** Cancels the pending reminder, and leaves a delivered one. */
  cancel: (propagationId: string) => Promise<void>;
  /** Removes all reminders, pending and delivered. */
  cancelAll: () => Promise<void>;
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  listScheduledReminders: () => Promise<Reminder[]>;
  listDeliveredPropagationIds: () => Promise<string[]>;
  dismissDelivered: (propagationId: string) => Promise<void>;
  /**
   * Reports taps on a reminder, including one that came before the subscription, as on a cold
   * start. Returns the unsubscribe function.
   */
  subscribeToPresses: (listener: (propagationId: string) => void) => () => void;
}
