import { describe, expect, it } from 'vitest';
import { codeChallenges } from '../../src/db/schema/index.ts';
import {
  createAuthHelpers,
  createWrongAnswer,
  sendInParallel,
} from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { anonymousClient, clock, dependencies, fixtures, sentMessages } = server;
const { getCodeAnswer, signIn } = createAuthHelpers(server);
const identifier = 'lakshmi@example.com';

function requestSignUp(values) {
  return anonymousClient.post('/auth/register', {
    identifier,
    password: 'mango-season',
    ...values,
  });
}

function verifyCode(answer) {
  return anonymousClient.post('/auth/otp/verify', answer);
}

function resendCode({ challengeId }) {
  return anonymousClient.post('/auth/otp/send', { challengeId });
}

describe('sign-up', () => {
  it('creates an account without students when the code is verified', async () => {
    const response = await verifyCode(getCodeAnswer(await requestSignUp()));

    expect(response.body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      account: { identifier, students: [], pendingDeletion: null },
    });
  });

  it('sends the code for a mobile number by SMS', async () => {
    await requestSignUp({ identifier: '98765 43210' });

    expect(sentMessages).toMatchObject([
      {
        channel: 'sms',
        to: '+919876543210',
        code: expect.stringMatching(/^\d{6}$/),
      },
    ]);
  });

  it('refuses sign-in before the code is verified', async () => {
    await requestSignUp();

    expect(
      (await signIn(identifier, { password: 'mango-season' })).status,
    ).toBe(401);
  });

  it('answers for an existing account as for a new one', async () => {
    await fixtures.createStudent({ identifier });

    const response = await requestSignUp();

    expect([response.status, response.body]).toEqual([
      200,
      { challengeId: expect.any(String), resendAfterSeconds: 30 },
    ]);
  });

  it('does not replace the password of an existing account', async () => {
    await fixtures.createStudent({ identifier });

    const response = await verifyCode(getCodeAnswer(await requestSignUp()));

    expect(response.body.code).toBe('account_exists');
    expect((await signIn(identifier)).status).toBe(200);
  });

  it("keeps the owner's password when someone else starts a sign-up with the same identifier", async () => {
    const ownerAnswer = getCodeAnswer(await requestSignUp());
    clock.advanceSeconds(30);
    await requestSignUp({ password: 'other-password' }).expect(200);

    await verifyCode(ownerAnswer);

    expect(
      (await signIn(identifier, { password: 'mango-season' })).status,
    ).toBe(200);
  });

  it.each([
    ['identifier', '12345'],
    ['identifier', 42],
    ['password', 'short'],
    ['password', 'x'.repeat(129)],
  ])('names an invalid %s', async (field, value) => {
    const response = await requestSignUp({ [field]: value });

    expect(response).toMatchObject({
      status: 400,
      body: { errors: [{ field }] },
    });
  });
});

describe('one-time code', () => {
  it('is stored only as a hash', async () => {
    const { code } = getCodeAnswer(await requestSignUp());

    const [challenge] = await dependencies.database
      .select()
      .from(codeChallenges);

    expect(Object.values(challenge)).not.toContain(code);
  });

  it('is accepted once, even by parallel requests', async () => {
    const answer = getCodeAnswer(await requestSignUp());

    const responses = await sendInParallel(3, () => verifyCode(answer));

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 400, 400,
    ]);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])(
    'after %i seconds gets status %i',
    async (elapsedSeconds, expectedStatus) => {
      const answer = getCodeAnswer(await requestSignUp());
      clock.advanceSeconds(elapsedSeconds);

      expect((await verifyCode(answer)).status).toBe(expectedStatus);
    },
  );

  it.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong tries gets status %i',
    async (wrongTryCount, expectedStatus) => {
      const answer = getCodeAnswer(await requestSignUp());
      await sendInParallel(wrongTryCount, () =>
        verifyCode(createWrongAnswer(answer)),
      );

      expect((await verifyCode(answer)).status).toBe(expectedStatus);
    },
  );

  it('is compared with only 5 of 20 parallel guesses', async () => {
    const answer = getCodeAnswer(await requestSignUp());

    const responses = await sendInParallel(20, () =>
      verifyCode(createWrongAnswer(answer)),
    );

    expect(
      responses.filter(response => response.body.code === 'wrong_code'),
    ).toHaveLength(5);
  });

  it('is bound to its purpose', async () => {
    await fixtures.createStudent({ identifier });
    const signUpAnswer = getCodeAnswer(await requestSignUp());

    const response = await anonymousClient.post('/auth/password/reset', {
      ...signUpAnswer,
      password: 'new-password',
    });

    expect(response.body.code).toBe('code_expired');
  });

  it('is not resent within 30 seconds', async () => {
    const answer = getCodeAnswer(await requestSignUp());
    clock.advanceSeconds(10);

    const response = await resendCode(answer);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '20' },
      body: { code: 'resend_too_soon' },
    });
  });

  it('can be resent after it has expired', async () => {
    const expiredAnswer = getCodeAnswer(await requestSignUp());
    clock.advanceSeconds(900);

    const answer = getCodeAnswer(await resendCode(expiredAnswer));

    expect((await verifyCode(answer)).status).toBe(200);
  });

  it('is sent to one identifier at most 6 times an hour', async () => {
    const answer = getCodeAnswer(await requestSignUp());
    for (let resendCount = 0; resendCount < 7; resendCount += 1) {
      clock.advanceSeconds(30);
      await resendCode(answer);
    }

    expect(sentMessages).toHaveLength(6);
  });

  it('is deleted with its identifier after an hour', async () => {
    await requestSignUp();
    clock.advanceSeconds(3601);

    await server.runJobs();

    expect(await dependencies.database.$count(codeChallenges)).toBe(0);
  });
});
