import { beforeEach, describe, expect, it, vi } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { ServiceUnavailableError } from '../../src/http/errors.ts';
import { createAuthHelpers, sendInParallel } from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { anonymousClient, clock, fixtures, sentMessages, signInNewStudent } =
  server;
const { getCodeAnswer, refreshTokens, resetPassword, signIn } =
  createAuthHelpers(server);
const identifier = 'lakshmi@example.com';
let client;

function changePassword(values) {
  return client.post('/account/password', {
    password: FIXTURE_PASSWORD,
    newPassword: 'new-password',
    ...values,
  });
}

function requestIdentifierChange(values) {
  return client.post('/account/identifier', {
    identifier: '98765 43210',
    password: FIXTURE_PASSWORD,
    ...values,
  });
}

beforeEach(async () => {
  client = await signInNewStudent({ identifier });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    await resetPassword(identifier);

    expect((await signIn(identifier)).status).toBe(401);
    expect(
      (await signIn(identifier, { password: 'new-password' })).status,
    ).toBe(200);
  });

  it('keeps the code valid when the hash queue is full', async () => {
    const answer = getCodeAnswer(
      await anonymousClient.post('/auth/password/forgot', { identifier }),
    );
    const sendReset = () =>
      anonymousClient.post('/auth/password/reset', {
        ...answer,
        password: 'new-password',
      });
    vi.spyOn(
      server.dependencies.passwordHasher,
      'hashPassword',
    ).mockRejectedValueOnce(
      new ServiceUnavailableError(
        'overloaded',
        'the password hash queue is full',
        5,
      ),
    );

    const refusal = await sendReset();
    const retry = await sendReset();

    expect([refusal.status, retry.status]).toEqual([503, 200]);
  });

  it('replaces the earlier sessions with a new one', async () => {
    const earlierSession = await signIn(identifier);

    const newSession = await resetPassword(identifier);

    expect((await refreshTokens(earlierSession.body.refreshToken)).status).toBe(
      401,
    );
    expect((await refreshTokens(newSession.body.refreshToken)).status).toBe(
      200,
    );
  });

  it('starts for an unknown identifier as for an account', async () => {
    const response = await anonymousClient.post('/auth/password/forgot', {
      identifier: 'nobody@example.com',
    });

    expect([response.status, response.body]).toEqual([
      200,
      { challengeId: expect.any(String), resendAfterSeconds: 30 },
    ]);
  });

  it('tells only the holder of the code that the identifier has no account', async () => {
    expect((await resetPassword('nobody@example.com')).body.code).toBe(
      'account_not_found',
    );
  });
});

describe('limit of password reset codes', () => {
  function requestCode(deviceId, ipAddress = '203.0.113.1') {
    clock.advanceSeconds(30);
    return anonymousClient
      .post('/auth/password/forgot', {
        identifier,
        deviceId,
      })
      .set('X-Forwarded-For', ipAddress);
  }

  async function exhaustCodes(deviceId, ipAddress?) {
    for (let requestCount = 0; requestCount < 6; requestCount += 1) {
      await requestCode(deviceId, ipAddress);
    }
  }

  beforeEach(async () => {
    await signIn(identifier, { deviceId: 'family-phone' });
  });

  it.each([
    ['other-phone', 'family-phone', 200],
    ['other-phone', 'new-phone', 429],
    ['family-phone', 'family-phone', 429],
  ])(
    'reached by %s gives %s status %i',
    async (firstDeviceId, secondDeviceId, expectedStatus) => {
      await exhaustCodes(firstDeviceId);

      expect((await requestCode(secondDeviceId)).status).toBe(expectedStatus);
    },
  );

  it('reached at one IP address does not block a new device at another', async () => {
    await exhaustCodes('other-phone', '203.0.113.1');

    expect((await requestCode('new-phone', '203.0.113.2')).status).toBe(200);
  });

  it('is 30 for all IP addresses together', async () => {
    for (let hostNumber = 1; hostNumber <= 31; hostNumber += 1) {
      await requestCode('other-phone', `203.0.113.${hostNumber}`);
    }

    expect(sentMessages).toHaveLength(30);
  });

  it('does not block a resend from a device that has signed in before', async () => {
    const { challengeId } = (await requestCode('family-phone')).body;
    await exhaustCodes('other-phone');
    clock.advanceSeconds(30);

    const response = await anonymousClient.post('/auth/otp/send', {
      challengeId,
      deviceId: 'family-phone',
    });

    expect(response.status).toBe(200);
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    await changePassword();

    expect(
      (await signIn(identifier, { password: 'new-password' })).status,
    ).toBe(200);
  });

  it('accepts another Unicode encoding of the new password at sign-in', async () => {
    await changePassword({ newPassword: 'password-\u095B' });

    expect(
      (await signIn(identifier, { password: 'password-\u091C\u093C' })).status,
    ).toBe(200);
  });

  it('requires the current password', async () => {
    expect(await changePassword({ password: 'wrong-password' })).toMatchObject({
      status: 403,
      body: { code: 'wrong_password' },
    });
  });

  it('limits guesses of the current password', async () => {
    await sendInParallel(10, () =>
      changePassword({ password: 'wrong-password' }),
    );

    expect((await changePassword()).status).toBe(429);
  });

  it('keeps only the requesting device signed in', async () => {
    const phoneSession = await signIn(identifier, { deviceId: 'phone' });
    const otherSession = await signIn(identifier);

    await changePassword({ deviceId: 'phone' });

    expect((await refreshTokens(phoneSession.body.refreshToken)).status).toBe(
      200,
    );
    expect((await refreshTokens(otherSession.body.refreshToken)).status).toBe(
      401,
    );
  });
});

describe('identifier change', () => {
  it('sends the code to the new identifier and keeps the old one until then', async () => {
    await requestIdentifierChange();

    expect(sentMessages).toMatchObject([{ to: '+919876543210' }]);
    expect((await client.get('/account')).body.identifier).toBe(
      'lakshmi@example.com',
    );
  });

  it('replaces the identifier when the code is verified', async () => {
    await client.post(
      '/account/identifier/verify',
      getCodeAnswer(await requestIdentifierChange()),
    );

    expect((await signIn('9876543210')).status).toBe(200);
    expect((await signIn(identifier)).status).toBe(401);
  });

  it('requires the password', async () => {
    expect(
      (await requestIdentifierChange({ password: 'wrong-password' })).body.code,
    ).toBe('wrong_password');
  });

  it('refuses the current identifier', async () => {
    expect(
      (await requestIdentifierChange({ identifier: 'Lakshmi@example.com' }))
        .body.code,
    ).toBe('identifier_unchanged');
  });

  it("reveals another account's identifier only to the holder of its code", async () => {
    await fixtures.createStudent({ identifier: '+919876543210' });
    const answer = getCodeAnswer(await requestIdentifierChange().expect(200));

    expect(
      (await client.post('/account/identifier/verify', answer)).body.code,
    ).toBe('identifier_taken');
  });

  it('refuses a code that another account requested', async () => {
    const answer = getCodeAnswer(await requestIdentifierChange());
    const otherClient = await signInNewStudent();

    expect(
      (await otherClient.post('/account/identifier/verify', answer)).status,
    ).toBe(400);
  });

  it('is cancelled by a password reset', async () => {
    const answer = getCodeAnswer(await requestIdentifierChange());

    const { body } = await resetPassword(identifier);

    const response = await anonymousClient
      .post('/account/identifier/verify', answer)
      .auth(body.accessToken, { type: 'bearer' });
    expect(response.body.code).toBe('code_expired');
  });
});
