import { createECDH } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import {
  generateRequestDetails,
  getVapidHeaders,
  type PushSubscription,
} from 'web-push';
import {
  PUSH_TIMEOUT_MS,
  PUSH_TTL_SECONDS,
  type PushMessage,
  type PushOutcome,
} from './pushMessage.ts';

// web-push signs a VAPID token for 12 hours.
const VAPID_TOKEN_REUSE_MS = 6 * 60 * 60 * 1000;
const MAX_CACHED_ORIGIN_COUNT = 100;

export interface WebPushGateway {
  /** The VAPID key with which devices subscribe, in base64url. */
  publicKey: string;
  isEndpointAllowed(endpoint: string): boolean;
  sendPush(
    subscription: PushSubscription,
    message: PushMessage,
  ): Promise<PushOutcome>;
}

interface WebPushOptions {
  /** A P-256 private key in base64url. */
  privateKey: string;
  contactEmail: string;
  /** `https://*.example.com` matches the subdomains of example.com. */
  allowedOrigins: string[];
  timeoutMs?: number;
}

function matchesOrigin(origin: string, pattern: string): boolean {
  const [prefix = '', suffix] = pattern.split('*');
  return suffix === undefined
    ? origin === pattern
    : origin.startsWith(prefix) && origin.endsWith(suffix);
}

function derivePublicKey(privateKey: string): string {
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(privateKey, 'base64url');
  return keyPair.getPublicKey('base64url');
}

export function createWebPushGateway({
  privateKey,
  contactEmail,
  allowedOrigins,
  timeoutMs = PUSH_TIMEOUT_MS,
}: WebPushOptions): WebPushGateway {
  const publicKey = derivePublicKey(privateKey);
  const vapidHeadersByOrigin = new LRUCache<string, { Authorization: string }>({
    max: MAX_CACHED_ORIGIN_COUNT,
    ttl: VAPID_TOKEN_REUSE_MS,
    memoMethod: origin =>
      getVapidHeaders(
        origin,
        `mailto:${contactEmail}`,
        publicKey,
        privateKey,
        'aes128gcm',
      ),
  });

  function isEndpointAllowed(endpoint: string): boolean {
    const { origin, username, password } = new URL(endpoint);
    return (
      !username &&
      !password &&
      allowedOrigins.some(pattern => matchesOrigin(origin, pattern))
    );
  }

  return {
    publicKey,
    isEndpointAllowed,
    async sendPush(subscription, message) {
      const { endpoint } = subscription;
      // The allow-list may have changed since the registration.
      if (!isEndpointAllowed(endpoint)) {
        return 'gone';
      }
      const { origin } = new URL(endpoint);
      const { method, headers, body } = generateRequestDetails(
        subscription,
        JSON.stringify(message),
        {
          headers: vapidHeadersByOrigin.memo(origin),
          TTL: PUSH_TTL_SECONDS,
          // Android defers a message of normal urgency while the phone is idle.
          urgency: 'high',
        },
      );
      const response = await fetch(endpoint, {
        method,
        headers,
        body: new Uint8Array(body),
        // A redirect would bypass the allow-list.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) {
        return 'gone';
      }
      if (!response.ok) {
        throw new Error(`${origin} answered with status ${response.status}`);
      }
      return 'accepted';
    },
  };
}
