import {
  parsePushMessage,
  type PushGateway,
} from '../../src/platform/PushGateway';
import { areNotificationsSupported, receiveWorkerEvents } from './workerEvents';

async function removeSubscription(): Promise<void> {
  if (areNotificationsSupported()) {
    const registration = await navigator.serviceWorker.getRegistration();
    const subscription = await registration?.pushManager.getSubscription();
    await subscription?.unsubscribe();
  }
}

/** Returns the existing subscription, unless it was made with another key. */
async function requestSubscription(
  applicationServerKey: string,
): Promise<PushSubscription> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const options = { applicationServerKey, userVisibleOnly: true };
  try {
    return await pushManager.subscribe(options);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'InvalidStateError') {
      await removeSubscription();
      return pushManager.subscribe(options);
    }
    throw error;
  }
}

export function createBrowserPushGateway(): PushGateway {
  return {
    async register(webPushPublicKey) {
      if (!webPushPublicKey) {
        return null;
      }
      const subscription = await requestSubscription(webPushPublicKey);
      const { p256dh, auth } = subscription.toJSON().keys ?? {};
      if (!p256dh || !auth) {
        throw new Error('The push subscription has no p256dh or auth key');
      }
      const keys = { p256dh, auth };
      return { channel: 'webPush', token: subscription.endpoint, keys };
    },
    unregister: removeSubscription,
    onMessage: receiveWorkerEvents('pushReceived', parsePushMessage).subscribe,
    onOpen: receiveWorkerEvents('pushOpened', parsePushMessage).subscribe,
  };
}
