import apn, { type ProviderOptions } from '@parse/node-apn';
import { getUnixTime } from 'date-fns';
import {
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  type PushMessage,
  type PushOutcome,
} from './pushMessage.ts';

export interface ApnsGateway {
  sendPush(deviceToken: string, message: PushMessage): Promise<PushOutcome>;
  /** Closes the HTTP/2 connection, which would keep the process alive. */
  close(): Promise<void>;
}

export function createApnsGateway(
  bundleId: string,
  providerOptions: ProviderOptions,
): ApnsGateway {
  const provider = new apn.Provider({
    requestTimeout: PUSH_TIMEOUT_MS,
    // The library retries without a delay. The delivery queue retries with backoff.
    connectionRetryLimit: 0,
    ...providerOptions,
  });
  return {
    async sendPush(deviceToken, message) {
      const notification = new apn.Notification();
      notification.topic = bundleId;
      notification.pushType = 'alert';
      notification.collapseId = message.noticeId;
      notification.expiry = getUnixTime(new Date()) + PUSH_TTL_SECONDS;
      notification.alert = { title: message.title, body: message.body };
      notification.sound = 'default';
      notification.payload = { message };

      const [failure] = (await provider.send(notification, deviceToken)).failed;
      if (!failure) {
        return 'accepted';
      }
      const reason = failure.response?.reason ?? failure.error?.message;
      if (failure.status === 410 || reason === 'BadDeviceToken') {
        return 'gone';
      }
      throw new Error(`APNs failed with status ${failure.status}: ${reason}`);
    },
    close: () => new Promise(resolve => provider.shutdown(resolve)),
  };
}
