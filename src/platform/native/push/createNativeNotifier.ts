import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { createBufferedEvent } from '../../bufferedEvent';
import {
  parseNotificationTarget,
  type LocalNotification,
  type NotificationPermission,
  type NotificationTarget,
  type Notifier,
  type Reminder,
} from '../../Notifier';
import { createSerialQueue } from '../../serialQueue';

const PERMISSION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const;

function readPermission({
  authorizationStatus,
  android,
}: NotificationSettings): NotificationPermission {
  return {
    status: PERMISSION_STATUSES[authorizationStatus],
    needsAlarmPermission: android.alarm === AndroidNotificationSetting.DISABLED,
  };
}

/** On Android, notifee renders text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function prepareNotification({
  id,
  title,
  body,
  channel,
  target,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

function readTarget(notification?: Notification): NotificationTarget | null {
  return parseNotificationTarget(notification?.data?.target);
}

async function getPermission(): Promise<NotificationPermission> {
  return readPermission(await notifee.getNotificationSettings());
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  // Android drops an exact alarm that has no permission.
  const alarmType = (await getPermission()).needsAlarmPermission
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.cancelTriggerNotifications();
  for (const reminder of reminders) {
    const notification = await prepareNotification(reminder);
    // notifee throws for a timestamp that has passed.
    if (reminder.showAtMs > Date.now()) {
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.showAtMs,
        alarmManager: { type: alarmType },
      });
    }
  }
}

function openSettings(page: 'notifications' | 'alarms'): Promise<void> {
  if (Platform.OS === 'ios') {
    return Linking.openSettings();
  }
  return page === 'alarms'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings();
}

export function createNativeNotifier(): Notifier {
  const openEvent = createBufferedEvent<NotificationTarget>();
  // Without this order, a slow replacement would restore reminders after a sign-out.
  const enqueueChange = createSerialQueue();

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      openEvent.emit(readTarget(detail.notification));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the tap that started the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => openEvent.emit(readTarget(initial?.notification)));
  }

  return {
    getPermission,
    requestPermission: async () =>
      readPermission(await notifee.requestPermission()),
    openSettings,
    async showMessage(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    replaceReminders: reminders =>
      enqueueChange(() => replaceReminders(reminders)),
    clearNotifications: () =>
      enqueueChange(() => notifee.cancelAllNotifications()),
    onOpen: openEvent.subscribe,
  };
}
