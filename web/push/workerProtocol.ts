import type { NotificationTarget } from '../../src/platform/Notifier';

/** The service worker posts one to a page, or opens a page with the query `?<type>=<payload as JSON>`. */
export interface WorkerEvent {
  type: 'pushReceived' | 'pushOpened' | 'reminderOpened';
  payload: NotificationTarget;
}

/** A click sends `clickEvent` to the app. A notification replaces an earlier one with the same `id`. */
export function showNotification(
  registration: ServiceWorkerRegistration,
  { id, title, body }: { id: string; title: string; body: string },
  clickEvent: WorkerEvent,
): Promise<void> {
  return registration.showNotification(title, {
    body,
    tag: id,
    data: clickEvent,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge-96.png',
  });
}
