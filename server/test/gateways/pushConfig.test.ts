import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { z } from 'zod';
import { parseConfig } from '../../src/config.ts';
import { createPushGateways } from '../../src/gateways/push/createPushGateways.ts';
import { pushConfigShape } from '../../src/gateways/push/pushConfig.ts';

function configureGateways(environment) {
  return createPushGateways({
    ...parseConfig(z.object(pushConfigShape), environment),
    SUPPORT_EMAIL: 'support@example.com',
  });
}

it('creates no gateway without keys', () => {
  expect(configureGateways({})).toEqual({
    webPushGateway: null,
    apnsGateway: null,
  });
});

it('derives the VAPID public key', () => {
  const { privateKey, publicKey } = generateVAPIDKeys();

  const { webPushGateway } = configureGateways({
    VAPID_PRIVATE_KEY: privateKey,
  });

  expect(webPushGateway.publicKey).toBe(publicKey);
});

it('allows the listed hosts over HTTPS only', () => {
  const { webPushGateway } = configureGateways({
    VAPID_PRIVATE_KEY: generateVAPIDKeys().privateKey,
    WEB_PUSH_HOSTS: 'first.example, Second.example',
  });

  expect(
    ['https://second.example/a', 'http://second.example/a'].map(
      webPushGateway.isEndpointAllowed,
    ),
  ).toEqual([true, false]);
});

it.each([
  ['VAPID_PRIVATE_KEY', { VAPID_PRIVATE_KEY: 'short' }],
  ['WEB_PUSH_HOSTS', { WEB_PUSH_HOSTS: '*' }],
  ['APNS_TEAM_ID', { APNS_KEY_ID: 'KEY1234567' }],
  [
    'APNS_KEY_FILE: expected the path',
    {
      APNS_KEY_FILE: 'missing.p8',
      APNS_KEY_ID: 'KEY1234567',
      APNS_TEAM_ID: 'TEAM123456',
    },
  ],
])('stops start-up with a message that has %s', (expected, environment) => {
  expect(() => configureGateways(environment)).toThrow(expected);
});
