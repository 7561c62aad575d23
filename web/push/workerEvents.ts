import {
  createBufferedEvent,
  type BufferedEvent,
} from '../../src/platform/bufferedEvent';
import type { WorkerEvent } from './workerProtocol';

/** False on plain HTTP, and in Safari on iOS until the site is added to the Home Screen. */
export function areNotificationsSupported(): boolean {
  return (
    'serviceWorker' in navigator &&
    'PushManager' in window &&
    'Notification' in window
  );
}

/** Receives the service worker's events of one type, starting with the one that opened this page. */
export function receiveWorkerEvents<Payload>(
  type: WorkerEvent['type'],
  parsePayload: (payload: unknown) => Payload | null,
): BufferedEvent<Payload> {
  const event = createBufferedEvent<Payload>();
  const url = new URL(window.location.href);
  if (url.searchParams.has(type)) {
    event.emit(parsePayload(url.searchParams.get(type)));
    window.history.replaceState(null, '', url.pathname);
  }
  if (areNotificationsSupported()) {
    navigator.serviceWorker.addEventListener(
      'message',
      ({ data }: MessageEvent<WorkerEvent>) => {
        if (data.type === type) {
          event.emit(parsePayload(data.payload));
        }
      },
    );
  }
  return event;
}
