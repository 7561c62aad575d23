import { createPublicKey } from 'node:crypto';
import { jwtVerify } from 'jose';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { createWebPushGateway } from '../../src/gateways/push/webPushGateway.ts';
import { startMockPushService } from '../support/mockPushService.ts';

const message = {
  noticeId: 'notice',
  studentIds: ['student'],
  title: 'नतीजे आ गए',
  body: 'Open Padak.',
};

async function startService(timeoutMs?: number) {
  const service = await startMockPushService(timeoutMs);
  onTestFinished(service.close);
  return service;
}

function sendPush(service) {
  return service.gateway.sendPush(service.createSubscription(), message);
}

it('sends a message that the subscription can decrypt', async () => {
  const service = await startService();

  expect(await sendPush(service)).toBe('accepted');
  expect(JSON.parse(service.messages[0].payload)).toEqual(message);
  expect(service.messages[0].headers).toMatchObject({
    'content-encoding': 'aes128gcm',
    ttl: '259200',
    urgency: 'high',
  });
});

it('signs the request with the key that devices subscribe with', async () => {
  const service = await startService();
  const point = Buffer.from(service.gateway.publicKey, 'base64url');
  const publicKey = createPublicKey({
    format: 'jwk',
    key: {
      kty: 'EC',
      crv: 'P-256',
      x: point.toString('base64url', 1, 33),
      y: point.toString('base64url', 33),
    },
  });

  await sendPush(service);

  const [, token, key] = service.messages[0].headers.authorization.match(
    /^vapid t=(.+), k=(.+)$/,
  );
  expect(key).toBe(service.gateway.publicKey);
  expect((await jwtVerify(token, publicKey)).payload).toMatchObject({
    aud: service.origin,
    sub: 'mailto:support@example.com',
  });
});

it.each([404, 410])(
  'reports status %i as a gone subscription',
  async status => {
    const service = await startService();
    service.response = { status };

    expect(await sendPush(service)).toBe('gone');
  },
);

it.each([403, 429, 503])('rejects on status %i', async status => {
  const service = await startService();
  service.response = { status };

  await expect(sendPush(service)).rejects.toThrow(
    `${service.origin} answered with status ${status}`,
  );
});

it('rejects when the service does not answer in time', async () => {
  const service = await startService(500);
  service.response = null;

  await expect(sendPush(service)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

describe('the allow-list', () => {
  it('blocks a send to an unlisted origin', async () => {
    const service = await startService();
    const unlistedService = await startService();

    const outcome = await service.gateway.sendPush(
      unlistedService.createSubscription(),
      message,
    );

    expect(outcome).toBe('gone');
    expect(unlistedService.messages).toEqual([]);
  });

  it('is not bypassed by a redirect', async () => {
    const service = await startService();
    service.response = {
      status: 307,
      headers: { Location: `${service.origin}/redirected` },
    };

    await expect(sendPush(service)).rejects.toThrow('fetch failed');
    expect(service.messages).toHaveLength(1);
  });

  it.each([
    ['https://push.example/a', true],
    ['https://eu.notify.example/a', true],
    ['http://push.example/a', false],
    ['https://push.example:8443/a', false],
    ['https://push.example.other.example/a', false],
    ['https://push.example@other.example/a', false],
    ['https://user@push.example/a', false],
    ['https://othernotify.example/a', false],
    ['https://other.example/.notify.example', false],
  ])('evaluates %s as %s', (endpoint, expected) => {
    const { isEndpointAllowed } = createWebPushGateway({
      privateKey: generateVAPIDKeys().privateKey,
      contactEmail: 'support@example.com',
      allowedOrigins: ['https://push.example', 'https://*.notify.example'],
    });

    expect(isEndpointAllowed(endpoint)).toBe(expected);
  });
});
