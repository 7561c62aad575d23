import { createBufferedEvent } from '../src/platform/bufferedEvent';
import type { PushGateway, PushMessage } from '../src/platform/PushGateway';
import { createId } from '../src/services/createId';

export interface FakePushGateway extends PushGateway {
  /** Null while unregistered. */
  token: string | null;
  emitMessage(message: PushMessage): void;
  /** Before the app has started, this is the tap that starts it. */
  emitOpen(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const messageEvent = createBufferedEvent<PushMessage>();
  const openEvent = createBufferedEvent<PushMessage>();
  const gateway: FakePushGateway = {
    token: null,
    async register() {
      gateway.token ??= createId().replace(/-/g, '').repeat(2);
      return { channel: 'apns', token: gateway.token };
    },
    async unregister() {
      gateway.token = null;
    },
    onMessage: messageEvent.subscribe,
    onOpen: openEvent.subscribe,
    emitMessage: messageEvent.emit,
    emitOpen: openEvent.emit,
  };
  return gateway;
}
