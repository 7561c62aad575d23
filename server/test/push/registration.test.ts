import {
  afterAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { pushSubscriptions } from '../../src/db/schema/index.ts';
import { startMockPushService } from '../support/mockPushService.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { signInDevice } from './pushDevice.ts';

const pushService = await startMockPushService();
const server = await setUpServer({
  dependencies: { webPushGateway: pushService.gateway, apnsGateway: null },
});
const { anonymousClient, clock, fixtures } = server;
const subscription = pushService.createSubscription();
let student;
let device;

beforeEach(async () => {
  student = await fixtures.createStudent();
  device = await signInDevice(server, student);
});
afterAll(pushService.close);

function listSubscriptions() {
  return server.dependencies.database.select().from(pushSubscriptions);
}

async function getPushToken({ client }) {
  return (await client.get('/account')).body.students[0].pushToken;
}

it('gives the app the VAPID public key', async () => {
  const { body } = await anonymousClient.get('/app-config');

  expect(body.webPushPublicKey).toBe(pushService.gateway.publicKey);
});

it("sets the student's pushToken", async () => {
  expect(await getPushToken(device)).toBeNull();

  await device.registerToken(subscription).expect(204);

  expect(await getPushToken(device)).toBe(subscription.endpoint);
});

it("replaces the device's earlier token", async () => {
  await device.registerToken(pushService.createSubscription()).expect(204);

  await device.registerToken(subscription).expect(204);

  expect(await listSubscriptions()).toMatchObject([
    { token: subscription.endpoint },
  ]);
});

it('stores one subscription for concurrent registrations', async () => {
  await Promise.all(
    [1, 2, 3].map(() => device.registerToken(subscription).expect(204)),
  );

  expect(await listSubscriptions()).toHaveLength(1);
});

it('moves a token to the account that registered it last', async () => {
  const otherDevice = await signInDevice(
    server,
    await fixtures.createStudent(),
  );
  await device.registerToken(subscription).expect(204);

  await otherDevice.registerToken(subscription).expect(204);

  expect(await getPushToken(device)).toBeNull();
  expect(await getPushToken(otherDevice)).toBe(subscription.endpoint);
});

it("keeps an account's 10 latest subscriptions", async () => {
  await device.registerToken(subscription).expect(204);
  clock.advanceSeconds(1);

  for (let index = 0; index < 10; index++) {
    const laterDevice = await signInDevice(server, student);
    await laterDevice
      .registerToken(pushService.createSubscription())
      .expect(204);
  }

  const tokens = (await listSubscriptions()).map(({ token }) => token);
  expect(tokens).toHaveLength(10);
  expect(tokens).not.toContain(subscription.endpoint);
});

describe('a registration is refused', () => {
  it('for an endpoint on an unlisted host', async () => {
    const unlistedService = await startMockPushService();
    onTestFinished(unlistedService.close);

    expect(
      await device.registerToken(unlistedService.createSubscription()),
    ).toMatchObject({ status: 400, body: { code: 'push_host_not_allowed' } });
  });

  it.each([
    ['subscription.token', { endpoint: 'not a URL' }],
    [
      'subscription.keys.auth',
      { keys: { ...subscription.keys, auth: 'short' } },
    ],
    [
      'subscription.keys.p256dh',
      { keys: { ...subscription.keys, p256dh: 'B'.repeat(87) } },
    ],
  ])('for an invalid %s', async (field, changes) => {
    const { status, body } = await device.registerToken({
      ...subscription,
      ...changes,
    });

    expect([status, body.errors[0].field]).toEqual([400, field]);
  });

  it('for a channel without a key', async () => {
    const response = await device.registerToken(subscription, {
      subscription: { channel: 'apns', token: 'ab'.repeat(32) },
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'push_unavailable' },
    });
  });

  it('for a device that is not signed in', async () => {
    expect(
      await device.registerToken(subscription, { deviceId: 'other-phone' }),
    ).toMatchObject({
      status: 409,
      body: { code: 'device_not_signed_in' },
    });
  });
});

describe('with two registered devices', () => {
  beforeEach(async () => {
    await device.registerToken(pushService.createSubscription()).expect(204);
    const otherDevice = await signInDevice(server, student);
    await otherDevice.registerToken(subscription).expect(204);
  });

  it("sign-out removes only that device's subscription", async () => {
    await anonymousClient.post('/auth/logout', {
      refreshToken: device.refreshToken,
    });

    expect(await listSubscriptions()).toMatchObject([
      { token: subscription.endpoint },
    ]);
  });

  it('sign out everywhere removes both', async () => {
    await device.client.post('/auth/logout-all').expect(204);

    expect(await listSubscriptions()).toEqual([]);
  });

  it('a request to delete the account removes both', async () => {
    await device.client
      .post('/deletion-requests', { password: FIXTURE_PASSWORD })
      .expect(201);

    expect(await listSubscriptions()).toEqual([]);
  });

  it('the data export lists both, without their keys', async () => {
    const { body } = await device.client.get('/account/export');

    const { account } = JSON.parse(body);
    expect(account.pushSubscriptions).toHaveLength(2);
    expect(account.pushSubscriptions).toContainEqual({
      channel: 'webPush',
      token: subscription.endpoint,
      language: 'en',
      registeredAt: '2027-01-17T04:30:00.000Z',
    });
  });
});
