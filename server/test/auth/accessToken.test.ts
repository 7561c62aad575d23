import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { verifyAccessToken } from '../../src/modules/auth/accessToken.ts';
import { startProctoredCandidate } from '../proctoring/proctoringHelpers.ts';
import { createAuthHelpers } from '../support/authHelpers.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { anonymousClient, clock, dependencies, fixtures } = server;
const { resetPassword, signIn } = createAuthHelpers(server);
const identifier = 'lakshmi@example.com';
const unauthenticated = { status: 401, body: { code: 'unauthenticated' } };

function getAccount(accessToken) {
  return anonymousClient.get('/account').auth(accessToken, { type: 'bearer' });
}

async function signInTwoDevices() {
  const tabletClient = await server.signInNewStudent({ identifier });
  const { body: phoneTokens } = await signIn(identifier, { deviceId: 'phone' });
  return { tabletClient, phoneTokens };
}

it('expires after 15 minutes', async () => {
  const { phoneTokens } = await signInTwoDevices();

  clock.advanceSeconds(900);

  expect(await getAccount(phoneTokens.accessToken)).toMatchObject(
    unauthenticated,
  );
});

it('expires after 15 minutes although it was accepted earlier', async () => {
  const { phoneTokens } = await signInTwoDevices();
  clock.advanceSeconds(899);
  await getAccount(phoneTokens.accessToken).expect(200);

  clock.advanceSeconds(1);

  expect(await getAccount(phoneTokens.accessToken)).toMatchObject(
    unauthenticated,
  );
});

it('is refused under another secret although it was accepted earlier', async () => {
  const { phoneTokens } = await signInTwoDevices();
  await getAccount(phoneTokens.accessToken).expect(200);

  expect(() =>
    verifyAccessToken(
      'another-secret',
      phoneTokens.accessToken,
      clock.getNow(),
    ),
  ).toThrow('invalid signature');
});

it('is revoked by a sign-out although it was accepted earlier', async () => {
  const { phoneTokens } = await signInTwoDevices();
  await getAccount(phoneTokens.accessToken).expect(200);

  await anonymousClient.post('/auth/logout', {
    refreshToken: phoneTokens.refreshToken,
  });

  expect(await getAccount(phoneTokens.accessToken)).toMatchObject(
    unauthenticated,
  );
});

it("is revoked by its own device's sign-out only", async () => {
  const { tabletClient, phoneTokens } = await signInTwoDevices();

  await anonymousClient.post('/auth/logout', {
    refreshToken: phoneTokens.refreshToken,
  });

  expect(await getAccount(phoneTokens.accessToken)).toMatchObject(
    unauthenticated,
  );
  expect((await tabletClient.get('/account')).status).toBe(200);
});

it('is revoked by a password reset', async () => {
  const client = await server.signInNewStudent({ identifier });

  await resetPassword(identifier);

  expect(await client.get('/account')).toMatchObject(unauthenticated);
});

it.each([
  ['phone', 200],
  ['tablet', 401],
])(
  'answers the phone after a password change that keeps the %s with status %i',
  async (deviceId, expectedStatus) => {
    const { tabletClient, phoneTokens } = await signInTwoDevices();

    await tabletClient
      .post('/account/password', {
        password: FIXTURE_PASSWORD,
        newPassword: 'new-password',
        deviceId,
      })
      .expect(204);

    expect((await getAccount(phoneTokens.accessToken)).status).toBe(
      expectedStatus,
    );
  },
);

it('is refused without a session id', async () => {
  const { accountId } = await fixtures.createStudent();

  const accessToken = jwt.sign(
    { sub: accountId },
    dependencies.config.TOKEN_SECRET,
  );

  expect(await getAccount(accessToken)).toMatchObject(unauthenticated);
});

describe('after "sign out everywhere" during an exam', () => {
  async function createSignedOutCandidate() {
    const candidate = await startExamAttempt(server);
    await candidate.client.post('/auth/logout-all').expect(204);
    return candidate;
  }

  it.each([
    '/account/export',
    '/attempts/:id',
    '/attempts/:id/paper',
    '/attempts/:id/stats',
    '/attempts/:id/certificate',
  ])('cannot read %s', async path => {
    const { client, attemptId } = await createSignedOutCandidate();

    expect(await client.get(path.replace(':id', attemptId))).toMatchObject(
      unauthenticated,
    );
  });

  it('cannot save an answer', async () => {
    const candidate = await createSignedOutCandidate();

    expect(
      await candidate.saveResponses([candidate.createResponse(0, 1)]),
    ).toMatchObject(unauthenticated);
  });

  it('cannot resume the attempt', async () => {
    const candidate = await createSignedOutCandidate();

    expect(await candidate.startAttempt()).toMatchObject(unauthenticated);
  });

  it('cannot submit the attempt', async () => {
    const candidate = await createSignedOutCandidate();

    expect(await candidate.submitAttempt()).toMatchObject(unauthenticated);
  });

  it.each([
    [
      'a proctor event',
      candidate => candidate.sendEvents([{ type: 'noFace' }]),
    ],
    ['a snapshot', (candidate, eventId) => candidate.uploadFile(eventId)],
  ])('cannot upload %s', async (_name, createRequest) => {
    const candidate = await startProctoredCandidate(server);
    const eventId = randomUUID();
    await candidate.sendEvents([{ id: eventId, type: 'snapshot' }]).expect(200);
    await candidate.client.post('/auth/logout-all').expect(204);

    expect(await createRequest(candidate, eventId)).toMatchObject(
      unauthenticated,
    );
  });
});
