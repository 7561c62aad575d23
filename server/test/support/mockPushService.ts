import {
  createDecipheriv,
  createECDH,
  hkdfSync,
  randomBytes,
  randomUUID,
  type ECDH,
} from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { generateVAPIDKeys, type PushSubscription } from 'web-push';
import {
  createWebPushGateway,
  type WebPushGateway,
} from '../../src/gateways/push/webPushGateway.ts';
import { startHttpServer } from '../../src/http/listen.ts';

export interface MockPushService {
  origin: string;
  /** The real gateway, with this service as its only allowed origin. */
  gateway: WebPushGateway;
  /** `payload` is decrypted. */
  messages: {
    endpoint: string;
    headers: IncomingHttpHeaders;
    payload: string;
  }[];
  /** With null, the service never answers. */
  response: { status: number; headers?: Record<string, string> } | null;
  createSubscription(): PushSubscription;
  resetState(): void;
  close(): Promise<void>;
}

/** Decrypts a one-record aes128gcm body as a browser does (RFC 8291 and RFC 8188). */
function decryptBody(body: Buffer, keyPair: ECDH, authSecret: Buffer): string {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 86);
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    keyPair.getPublicKey(),
    senderKey,
  ]);
  const secret = Buffer.from(
    hkdfSync(
      'sha256',
      keyPair.computeSecret(senderKey),
      authSecret,
      keyInfo,
      32,
    ),
  );
  const deriveBytes = (label: string, length: number): Buffer =>
    Buffer.from(
      hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length),
    );
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12),
  ).setAuthTag(body.subarray(-16));
  const record = Buffer.concat([
    decipher.update(body.subarray(86, -16)),
    decipher.final(),
  ]);
  return record.subarray(0, record.lastIndexOf(2)).toString();
}

/** A Web Push service on a loopback port. */
export async function startMockPushService(
  timeoutMs?: number,
): Promise<MockPushService> {
  const keyPair = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const keys = {
    p256dh: keyPair.generateKeys('base64url'),
    auth: authSecret.toString('base64url'),
  };
  const httpServer = await startHttpServer(
    async (request, response) => {
      service.messages.push({
        endpoint: service.origin + request.url,
        headers: request.headers,
        payload: decryptBody(await buffer(request), keyPair, authSecret),
      });
      if (service.response) {
        const { status, headers } = service.response;
        response.writeHead(status, headers).end();
      }
    },
    '127.0.0.1',
    0,
  );
  const origin = `http://127.0.0.1:${httpServer.port}`;
  const service: MockPushService = {
    origin,
    gateway: createWebPushGateway({
      privateKey: generateVAPIDKeys().privateKey,
      contactEmail: 'support@example.com',
      allowedOrigins: [origin],
      timeoutMs,
    }),
    messages: [],
    response: { status: 201 },
    createSubscription: () => ({ endpoint: `${origin}/${randomUUID()}`, keys }),
    resetState() {
      service.messages.length = 0;
      service.response = { status: 201 };
    },
    close: () => httpServer.close(),
  };
  return service;
}
