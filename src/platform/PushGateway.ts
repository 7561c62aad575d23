import * as v from 'valibot';
import { parsePayload } from './parsePayload';

const pushMessageSchema = v.object({
  noticeId: v.string(),
  /** The account's students who can open the notice. */
  studentIds: v.array(v.string()),
  title: v.string(),
  body: v.string(),
});

export type PushMessage = v.InferOutput<typeof pushMessageSchema>;

export type DeviceSubscription =
  | { channel: 'apns'; token: string }
  | {
      channel: 'webPush';
      token: string;
      keys: { p256dh: string; auth: string };
    };

export interface PushGateway {
  /** Requires the notification permission. Resolves to null when the channel needs the key and the server has none. */
  register(webPushPublicKey: string | null): Promise<DeviceSubscription | null>;
  /** Needs no server, so that messages also stop after an offline sign-out. */
  unregister(): Promise<void>;
  /** A message arrived while the app was open. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** A message's notification was tapped. This includes the tap that started the app. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}

export function parsePushMessage(payload: unknown): PushMessage | null {
  return parsePayload(pushMessageSchema, payload);
}
