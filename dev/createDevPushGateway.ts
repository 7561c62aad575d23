import { parsePushMessage } from '../src/platform/PushGateway';
import type { Connectivity } from '../src/platform/Services';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';

const POLL_INTERVAL_MS = 3000;

/** A fake gateway that emits the messages which the development server sends to its token. */
export function createDevPushGateway(
  serverOrigin: string,
  connectivity: Connectivity,
): FakePushGateway {
  const gateway = createFakePushGateway();
  const emittedNoticeIds = new Set<string>();

  async function emitNewMessages(): Promise<void> {
    const response = await fetch(`${serverOrigin}/dev/messages`);
    const sentMessages: { to: string; text: string }[] = await response.json();
    for (const { to, text } of sentMessages) {
      const message = to === gateway.token && parsePushMessage(text);
      if (message && !emittedNoticeIds.has(message.noticeId)) {
        emittedNoticeIds.add(message.noticeId);
        gateway.emitMessage(message);
      }
    }
  }

  setInterval(() => {
    if (gateway.token && connectivity.isOnline()) {
      // While the server restarts, the next poll is the retry.
      emitNewMessages().catch(() => {});
    }
  }, POLL_INTERVAL_MS);
  return gateway;
}
