import { pino } from 'pino';
import { beforeEach, expect, it, vi } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const sendMail = vi.fn();
const logLines = [];
const logger = pino(
  { level: 'error' },
  { write: line => logLines.push(JSON.parse(line)) },
);
const { anonymousClient } = await setUpServer({
  dependencies: { logger, mailGateway: { sendMail }, smsGateway: null },
  environment: {
    SNAPSHOT_RETENTION_DAYS: '45',
    MINIMUM_APP_VERSION: '1.2.0',
    SUPPORT_EMAIL: 'help@example.com',
  },
});

function requestSignUp(identifier) {
  return anonymousClient.post('/auth/register', {
    identifier,
    password: 'mango-season',
  });
}

beforeEach(() => {
  logLines.length = 0;
  sendMail.mockRejectedValue(new Error('550 <lakshmi@example.com> unknown'));
});

it('returns the app settings of a server without an SMS gateway', async () => {
  const response = await anonymousClient.get('/app-config');

  expect(response.body).toEqual({
    smsAvailable: false,
    consentNoticeVersion: '1',
    minimumAppVersion: '1.2.0',
    snapshotRetentionDays: 45,
    supportEmail: 'help@example.com',
    androidStoreUrl: null,
    iosStoreUrl: null,
    webPushPublicKey: null,
  });
});

it('refuses a mobile number without an SMS gateway', async () => {
  expect(await requestSignUp('9876543210')).toMatchObject({
    status: 400,
    body: { code: 'sms_unavailable', errors: [{ field: 'identifier' }] },
  });
});

it('reports a failed delivery', async () => {
  expect(await requestSignUp('lakshmi@example.com')).toMatchObject({
    status: 502,
    body: { code: 'delivery_failed' },
  });
});

it('logs a failed delivery without its recipient', async () => {
  await requestSignUp('lakshmi@example.com');

  expect(logLines[0].reason).toBe('Error: 550 <[recipient]> unknown');
});

it('does not count failed deliveries towards the resend delay or the rate limit', async () => {
  for (let failureCount = 0; failureCount < 6; failureCount += 1) {
    await requestSignUp('lakshmi@example.com');
  }
  sendMail.mockResolvedValue(undefined);

  expect((await requestSignUp('lakshmi@example.com')).status).toBe(200);
});
