import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { expect, it, onTestFinished } from 'vitest';
import { createApnsGateway } from '../../src/gateways/push/apnsGateway.ts';
import { startMockApnsServer } from '../support/mockApnsServer.ts';

const deviceToken = 'ab'.repeat(32);
const message = {
  noticeId: 'notice',
  studentIds: ['student'],
  title: 'Results are out',
  body: 'Open Padak.',
};
const { privateKey, publicKey } = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});

async function connectGateway(requestTimeout = 10_000) {
  const server = await startMockApnsServer();
  const gateway = createApnsGateway('com.padak.app', {
    ...server.connectionOptions,
    requestTimeout,
    token: {
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
    },
  });
  onTestFinished(async () => {
    await gateway.close();
    await server.close();
  });
  return { server, sendPush: () => gateway.sendPush(deviceToken, message) };
}

it('sends an alert that carries the message', async () => {
  const { server, sendPush } = await connectGateway();

  expect(await sendPush()).toBe('accepted');
  expect(server.requests).toMatchObject([
    {
      headers: {
        ':path': `/3/device/${deviceToken}`,
        'apns-topic': 'com.padak.app',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'notice',
      },
      body: {
        aps: { alert: { title: 'Results are out', body: 'Open Padak.' } },
        message,
      },
    },
  ]);
});

it('authorizes with a provider token', async () => {
  const { server, sendPush } = await connectGateway();

  await sendPush();

  const token = server.requests[0].headers.authorization.replace('bearer ', '');
  expect(await jwtVerify(token, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456' },
  });
});

it.each([
  { status: 410, reason: 'Unregistered' },
  { status: 400, reason: 'BadDeviceToken' },
])('reports $reason as a gone subscription', async response => {
  const { server, sendPush } = await connectGateway();
  server.response = response;

  expect(await sendPush()).toBe('gone');
});

it.each([
  { status: 403, reason: 'InvalidProviderToken' },
  { status: 429, reason: 'TooManyRequests' },
  { status: 503, reason: 'ServiceUnavailable' },
])('rejects on $reason after one request', async response => {
  const { server, sendPush } = await connectGateway();
  server.response = response;

  await expect(sendPush()).rejects.toThrow(response.reason);
  expect(server.requests).toHaveLength(1);
});

it('rejects when APNs does not answer in time', async () => {
  const { server, sendPush } = await connectGateway(500);
  server.response = null;

  await expect(sendPush()).rejects.toThrow(/timeout/i);
});
