import * as v from 'valibot';
import { parsePayload } from './parsePayload';

const studentIds = v.array(v.string());
const targetSchema = v.union([
  v.object({ studentIds, noticeId: v.string() }),
  v.object({ studentIds, enrolmentId: v.string() }),
]);

/** What a tap opens, and the students who can open it. */
export type NotificationTarget = v.InferOutput<typeof targetSchema>;

export function parseNotificationTarget(
  payload: unknown,
): NotificationTarget | null {
  return parsePayload(targetSchema, payload);
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Android's settings list the channel by this name. */
  channel: { id: 'notices' | 'reminders'; name: string };
  target: NotificationTarget;
}

export interface Reminder extends LocalNotification {
  /** Epoch milliseconds on the device's clock. */
  showAtMs: number;
}

export interface NotificationPermission {
  /** Android reports `denied` before the first request too. */
  status: 'granted' | 'undetermined' | 'denied' | 'unavailable';
  /** Without this separate permission, Android may show a reminder late. */
  needsAlarmPermission: boolean;
}

/** The notifications that the app shows itself, and the permission that they share with push. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Null in a browser, which has no link to its settings. */
  openSettings: ((page: 'notifications' | 'alarms') => Promise<void>) | null;
  /** Shows a push message that arrived in the foreground. */
  showMessage(notification: LocalNotification): Promise<void>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes the displayed notifications and the scheduled ones. */
  clearNotifications(): Promise<void>;
  onOpen(listener: (target: NotificationTarget) => void): () => void;
}
