import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createAuthHelpers, sendInParallel } from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { anonymousClient, fixtures, sentMessages } = server;
const { refreshTokens, resetPassword, signIn } = createAuthHelpers(server);
const identifier = '+919876543210';

function getAccount(accessToken) {
  return anonymousClient.get('/account').auth(accessToken, { type: 'bearer' });
}

function sendWrongPasswords(requestCount, options) {
  return sendInParallel(requestCount, () =>
    signIn(identifier, { password: 'wrong-password', ...options }),
  );
}

beforeEach(async () => {
  await fixtures.createStudent({ identifier });
});

describe('sign-in', () => {
  it('accepts another spelling of the mobile number', async () => {
    const { body } = await signIn('098765 43210');

    expect((await getAccount(body.accessToken)).body).toMatchObject({
      identifier,
      students: [{ name: 'Ananya Rao', classLevel: 6 }],
    });
  });

  it('sends no code', async () => {
    await signIn(identifier);

    expect(sentMessages).toEqual([]);
  });

  it('answers an unknown identifier like a wrong password', async () => {
    const wrongPasswordResponse = await signIn(identifier, {
      password: 'wrong-password',
    });
    const unknownIdentifierResponse = await signIn('nobody@example.com');

    expect(wrongPasswordResponse.body).toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });
    expect(unknownIdentifierResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('is refused when the password is reset during its verification', async () => {
    vi.spyOn(
      server.dependencies.passwordHasher,
      'verifyPassword',
    ).mockImplementationOnce(async () => {
      await resetPassword(identifier);
      return true;
    });

    expect((await signIn(identifier)).body.code).toBe('invalid_credentials');
  });
});

describe('limit of wrong passwords', () => {
  it('answers only 10 of 16 parallel guesses', async () => {
    const responses = await sendWrongPasswords(16);

    expect(responses.filter(response => response.status === 401)).toHaveLength(
      10,
    );
  });

  it('blocks a new device, even with the right password', async () => {
    await sendWrongPasswords(10);

    const response = await signIn(identifier, { deviceId: 'new-phone' });

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.any(String) },
      body: { code: 'rate_limited' },
    });
  });

  it('applies to an identifier without an account too', async () => {
    await sendInParallel(10, () => signIn('nobody@example.com'));

    expect((await signIn('nobody@example.com')).status).toBe(429);
  });

  it('does not block a device that has signed in before', async () => {
    const { body } = await signIn(identifier, { deviceId: 'family-phone' });
    await anonymousClient.post('/auth/logout', {
      refreshToken: body.refreshToken,
    });
    await sendWrongPasswords(10, { deviceId: 'other-phone' });

    expect(
      (await signIn(identifier, { deviceId: 'family-phone' })).status,
    ).toBe(200);
  });

  it('blocks a known device after its own wrong passwords', async () => {
    await signIn(identifier, { deviceId: 'family-phone' });
    await sendWrongPasswords(10, { deviceId: 'family-phone' });

    expect(
      (await signIn(identifier, { deviceId: 'family-phone' })).status,
    ).toBe(429);
  });

  it('does not block a refresh', async () => {
    const { body } = await signIn(identifier);
    await sendWrongPasswords(10);

    expect((await refreshTokens(body.refreshToken)).status).toBe(200);
  });

  it('does not block a password reset', async () => {
    await sendWrongPasswords(10);

    expect((await resetPassword(identifier)).status).toBe(200);
  });

  it('does not block another account at the same IP address', async () => {
    const classmate = await fixtures.createStudent();
    await sendWrongPasswords(10);

    expect((await signIn(classmate.identifier)).status).toBe(200);
  });
});
