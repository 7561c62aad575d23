import { createBufferedEvent } from '../../bufferedEvent';
import {
  parsePushMessage,
  type PushGateway,
  type PushMessage,
} from '../../PushGateway';
import type { Spec } from './specs/NativeUnifiedPushAndroid';

const REGISTRATION_TIMEOUT_MS = 30_000;

/** The distributor only logs an error from Play services, so the native promise can stay pending. */
function requestEndpoint(
  nativeModule: Spec,
  vapidPublicKey: string,
): ReturnType<Spec['registerDevice']> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(() => {
      reject(
        new Error(
          `registerDevice timed out after ${REGISTRATION_TIMEOUT_MS} ms`,
        ),
      );
    }, REGISTRATION_TIMEOUT_MS);
    nativeModule
      .registerDevice(vapidPublicKey)
      .finally(() => clearTimeout(timerId))
      .then(resolve, reject);
  });
}

export function createUnifiedPushGateway(nativeModule: Spec): PushGateway {
  const messageEvent = createBufferedEvent<PushMessage>();
  const openEvent = createBufferedEvent<PushMessage>();
  nativeModule.onMessage(json => messageEvent.emit(parsePushMessage(json)));
  nativeModule.onOpen(json => openEvent.emit(parsePushMessage(json)));
  nativeModule.startEvents();

  return {
    async register(webPushPublicKey) {
      if (!webPushPublicKey) {
        return null;
      }
      const { endpoint, ...keys } = await requestEndpoint(
        nativeModule,
        webPushPublicKey,
      );
      return { channel: 'webPush', token: endpoint, keys };
    },
    unregister: async () => nativeModule.unregisterDevice(),
    onMessage: messageEvent.subscribe,
    onOpen: openEvent.subscribe,
  };
}
