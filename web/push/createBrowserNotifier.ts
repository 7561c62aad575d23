import {
  parseNotificationTarget,
  type NotificationPermission,
  type Notifier,
  type Reminder,
} from '../../src/platform/Notifier';
import { isPlayerOpen } from '../browserPlayerLock';
import { areNotificationsSupported, receiveWorkerEvents } from './workerEvents';
import { showNotification } from './workerProtocol';

// A timer does not count the time that the device sleeps, so reminders poll the wall clock.
const POLL_INTERVAL_MS = 15_000;
// The shortest lead time: with a longer delay, a reminder could announce an exam that has started.
const MAX_REMINDER_DELAY_MS = 15 * 60_000;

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
  let timerId: ReturnType<typeof setTimeout> | undefined;

  async function replaceReminders(reminders: Reminder[]): Promise<void> {
    clearTimeout(timerId);
    const nowMs = Date.now();
    const futureReminders = reminders.filter(
      ({ showAtMs }) => showAtMs > nowMs,
    );
    if (futureReminders.length > 0) {
      timerId = setTimeout(
        () => replaceReminders(futureReminders),
        POLL_INTERVAL_MS,
      );
    }
    const dueReminders = reminders.filter(
      ({ showAtMs }) =>
        showAtMs <= nowMs && nowMs - showAtMs < MAX_REMINDER_DELAY_MS,
    );
    await Promise.all(dueReminders.map(showReminder));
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
