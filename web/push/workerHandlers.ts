import { parsePushMessage } from '../../src/platform/PushGateway';
import { isPlayerOpen } from '../browserPlayerLock';
import { SERVER_PATHS } from '../serverPaths';
import { showNotification, type WorkerEvent } from './workerProtocol';

declare const self: ServiceWorkerGlobalScope;

/** The most recently focused window is first. */
async function listAppWindows(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  return windows.filter(({ url }) => !SERVER_PATHS.test(new URL(url).pathname));
}

export async function handlePush({ data }: PushEvent): Promise<void> {
  const message = parsePushMessage(data?.text());
  if (!message) {
    return;
  }
  const receivedEvent: WorkerEvent = { type: 'pushReceived', payload: message };
  for (const appWindow of await listAppWindows()) {
    appWindow.postMessage(receivedEvent);
  }
  if (!(await isPlayerOpen())) {
    await showNotification(
      self.registration,
      { ...message, id: message.noticeId },
      { type: 'pushOpened', payload: message },
    );
  }
}

export async function handleNotificationClick({
  notification,
}: NotificationEvent): Promise<void> {
  const clickEvent: WorkerEvent = notification.data;
  notification.close();
  const [appWindow] = await listAppWindows();
  if (appWindow) {
    appWindow.postMessage(clickEvent);
    if (!appWindow.focused) {
      await appWindow.focus();
    }
  } else {
    const query = new URLSearchParams({
      [clickEvent.type]: JSON.stringify(clickEvent.payload),
    });
    await self.clients.openWindow(`/?${query}`);
  }
}
