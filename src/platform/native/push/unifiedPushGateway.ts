import { createBufferedEvent } from '../../bufferedEvent';
import {
  parsePushMessage,
  type PushGateway,
  type PushMessage,
} from '../../PushGateway';
import type { Spec } from './specs/NativeUnifiedPushAndroid';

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
      const { endpoint, ...keys } =
        await nativeModule.registerDevice(webPushPublicKey);
      return { channel: 'webPush', token: endpoint, keys };
    },
    unregister: async () => nativeModule.unregisterDevice(),
    onMessage: messageEvent.subscribe,
    onOpen: openEvent.subscribe,
  };
}
