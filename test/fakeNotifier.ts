import { createBufferedEvent } from '../src/platform/bufferedEvent';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
  Notifier,
  Reminder,
} from '../src/platform/Notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  /** The user's answer to the permission dialog. */
  dialogAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  openedSettingsPages: string[];
  shownMessages: LocalNotification[];
  reminders: Reminder[];
  tapNotification(notification: LocalNotification): void;
}

export function createFakeNotifier(
  status: NotificationPermission['status'] = 'undetermined',
): FakeNotifier {
  const openEvent = createBufferedEvent<NotificationTarget>();
  const notifier: FakeNotifier = {
    permission: { status, needsAlarmPermission: false },
    dialogAnswer: 'granted',
    permissionRequestCount: 0,
    openedSettingsPages: [],
    shownMessages: [],
    reminders: [],
    tapNotification: ({ target }) => openEvent.emit(target),

    getPermission: async () => ({ ...notifier.permission }),
    requestPermission() {
      notifier.permissionRequestCount += 1;
      if (notifier.permission.status === 'undetermined') {
        notifier.permission.status = notifier.dialogAnswer;
      }
      return notifier.getPermission();
    },
    async openSettings(page) {
      notifier.openedSettingsPages.push(page);
    },
    async showMessage(notification) {
      notifier.shownMessages.push(notification);
    },
    async replaceReminders(reminders) {
      notifier.reminders = reminders;
    },
    async clearNotifications() {
      notifier.shownMessages = [];
      notifier.reminders = [];
    },
    onOpen: openEvent.subscribe,
  };
  return notifier;
}
