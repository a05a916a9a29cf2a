import { convertToAsync } from '../../dev/services/createMemoryFileStorage';
import type { Clock } from '../../src/services/Clock';
import type { NotificationPermission, Reminder, Reminders } from '../../src/services/Reminders';

export interface FakeReminders extends Reminders {
  currentPermission: NotificationPermission;
  /** What the user answers when the system prompt appears. */
  promptAnswer: 'granted' | 'denied';
  scheduled: Map<string, Reminder>;
  delivered: Map<string, Reminder>;
  /** Delivers every reminder that is due by `time`, which defaults to now, and returns them. */
  fireDueReminders: (time?: number) => Reminder[];
  pressReminder: (propagationId: string) => void;
  pressWaterChangeAction: (propagationId: string) => Promise<void>;
}

export function createFakeReminders(clock: Clock): FakeReminders {
  const scheduled = new Map<string, Reminder>();
  const delivered = new Map<string, Reminder>();
  const queuedPresses: string[] = [];
  const queuePress = (propagationId: string) => void queuedPresses.push(propagationId);
  let pressListener: (propagationId: string) => void = queuePress;

  const reminders: FakeReminders = {
    currentPermission: 'granted',
    promptAnswer: 'granted',
    scheduled,
    delivered,
    fireDueReminders(time = clock.getCurrentTime()) {
      const dueReminders = [...scheduled.values()].filter(({ fireAt }) => fireAt <= time);
      for (const reminder of dueReminders) {
        scheduled.delete(reminder.propagationId);
        delivered.set(reminder.propagationId, reminder);
      }
      return dueReminders;
    },
    pressReminder: (propagationId) => pressListener(propagationId),
    pressWaterChangeAction: () => Promise.reject(new Error('no water change action is registered')),

    schedule: convertToAsync((propagationId, fireAt, title, body) => {
      if (fireAt <= clock.getCurrentTime()) {
        throw new Error(`fireAt ${fireAt} is not in the future`);
      }
      if (reminders.currentPermission === 'granted') {
        scheduled.set(propagationId, { propagationId, fireAt, title, body });
      }
    }),
    cancel: convertToAsync((propagationId) => void scheduled.delete(propagationId)),
    cancelAll: convertToAsync(() => {
      scheduled.clear();
      delivered.clear();
    }),
    permission: () => Promise.resolve(reminders.currentPermission),
    requestPermission: convertToAsync(() => {
      reminders.currentPermission = reminders.promptAnswer;
      return reminders.currentPermission;
    }),
    listScheduledReminders: () => Promise.resolve([...scheduled.values()]),
    listDeliveredPropagationIds: () => Promise.resolve([...delivered.keys()]),
    dismissDelivered: convertToAsync((propagationId) => void delivered.delete(propagationId)),
    subscribeToPresses(listener) {
      pressListener = listener;
      queuedPresses.splice(0).forEach((propagationId) => listener(propagationId));
      return () => {
        pressListener = queuePress;
      };
    },
    configure({ onWaterChangeAction }) {
      reminders.pressWaterChangeAction = onWaterChangeAction;
    },
  };
  return reminders;
}
