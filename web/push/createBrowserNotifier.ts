import {
  parseNotificationTarget,
  type NotificationPermission,
  type Notifier,
  type Reminder,
} from '../../src/platform/Notifier';
import { isPlayerOpen } from '../browserPlayerLock';
import { areNotificationsSupported, receiveWorkerEvents } from './workerEvents';
import { showNotification } from './workerProtocol';

// A longer delay overflows, and the timer fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

async function getPermission(): Promise<NotificationPermission> {
  const status = areNotificationsSupported()
    ? Notification.permission
    : 'unavailable';
  return {
    status: status === 'default' ? 'undetermined' : status,
    needsAlarmPermission: false,
  };
}

async function showReminder(reminder: Reminder): Promise<void> {
  // A sibling's exam may be running in another tab.
  if (!(await isPlayerOpen())) {
    await showNotification(await navigator.serviceWorker.ready, reminder, {
      type: 'reminderOpened',
      payload: reminder.target,
    });
  }
}

/** Browsers cannot schedule a notification, so a reminder appears only while a tab of the app is open. */
export function createBrowserNotifier(): Notifier {
  let timerIds: number[] = [];

  async function replaceReminders(reminders: Reminder[]): Promise<void> {
    timerIds.forEach(timerId => window.clearTimeout(timerId));
    timerIds = reminders.flatMap(reminder => {
      const delayMs = reminder.showAtMs - Date.now();
      return delayMs <= MAX_TIMER_DELAY_MS
        ? window.setTimeout(showReminder, delayMs, reminder)
        : [];
    });
  }

  return {
    getPermission,
    async requestPermission() {
      if (areNotificationsSupported()) {
        await Notification.requestPermission();
      }
      return getPermission();
    },
    openSettings: null,
    // The service worker shows every message, as browsers require.
    showMessage: async () => {},
    replaceReminders,
    async clearNotifications() {
      await replaceReminders([]);
      if (areNotificationsSupported()) {
        const registration = await navigator.serviceWorker.getRegistration();
        const notifications = await registration?.getNotifications();
        notifications?.forEach(notification => notification.close());
      }
    },
    onOpen: receiveWorkerEvents('reminderOpened', parseNotificationTarget)
      .subscribe,
  };
}
