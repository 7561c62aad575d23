import { beforeEach, expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import {
  createAuthHelpers,
  createWrongAnswer,
  getCookiePair,
  getSetCookieHeader,
  sendInParallel,
} from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { anonymousClient, clock, fixtures, sentMessages, signInStaff } = server;
const { getCodeAnswer } = createAuthHelpers(server);
const email = 'kavita@example.com';
let member;

function sendPassword(values) {
  return anonymousClient.post('/admin/auth/login', {
    email,
    password: FIXTURE_PASSWORD,
    ...values,
  });
}

function verifyCode(answer) {
  return anonymousClient.post('/admin/auth/verify', answer);
}

async function completeSignIn() {
  return verifyCode(getCodeAnswer(await sendPassword()));
}

function getCurrentStaff(signInResponse) {
  return anonymousClient
    .get('/admin/auth/me')
    .set('Cookie', getCookiePair(signInResponse));
}

async function resetPassword() {
  const answer = getCodeAnswer(
    await anonymousClient.post('/admin/auth/password/forgot', { email }),
  );
  return anonymousClient.post('/admin/auth/password/reset', {
    ...answer,
    password: 'a-new-long-password',
  });
}

async function updateMember(change) {
  const administrator = await signInStaff();
  await administrator.patch(`/admin/staff/${member.id}`, change).expect(200);
}

beforeEach(async () => {
  member = await fixtures.createStaff({ email, role: 'reviewer' });
});

it('answers the password with an emailed code and no session', async () => {
  const response = await sendPassword();

  expect(getSetCookieHeader(response)).toBe('');
  expect(sentMessages).toMatchObject([{ channel: 'mail', to: email }]);
});

it('starts a session when the code is verified', async () => {
  const response = await getCurrentStaff(await completeSignIn());

  expect(response.body).toEqual({
    id: member.id,
    name: 'Kavita Menon',
    email,
    role: 'reviewer',
  });
});

it('sets a cookie that only the admin routes receive', async () => {
  expect(getSetCookieHeader(await completeSignIn())).toContain(
    '; Path=/api/v1/admin; HttpOnly; SameSite=Strict',
  );
});

it('sends no code for a wrong password', async () => {
  await sendPassword({ password: 'wrong-password' }).expect(401);

  expect(sentMessages).toEqual([]);
});

it('limits wrong passwords', async () => {
  await sendInParallel(10, () => sendPassword({ password: 'wrong-password' }));

  expect((await sendPassword()).status).toBe(429);
});

it('refuses a wrong code', async () => {
  const answer = createWrongAnswer(getCodeAnswer(await sendPassword()));

  expect((await verifyCode(answer)).body.code).toBe('wrong_code');
});

it('refuses a code that was requested without the password', async () => {
  const answer = getCodeAnswer(
    await anonymousClient.post('/auth/password/forgot', { identifier: email }),
  );

  expect((await verifyCode(answer)).body.code).toBe('code_expired');
});

it("refuses a student account's credentials", async () => {
  const student = await fixtures.createStudent();

  expect((await sendPassword({ email: student.identifier })).status).toBe(401);
});

it('ends the session after 12 hours', async () => {
  const session = await completeSignIn();
  clock.advanceSeconds(43_200);

  expect((await getCurrentStaff(session)).status).toBe(401);
});

it('ends the session at sign-out', async () => {
  const session = await completeSignIn();

  await anonymousClient
    .post('/admin/auth/logout')
    .set('Cookie', getCookiePair(session));

  expect((await getCurrentStaff(session)).status).toBe(401);
});

it('applies a role change to a running session', async () => {
  const session = await completeSignIn();

  await updateMember({ role: 'author' });

  expect((await getCurrentStaff(session)).body.role).toBe('author');
});

it('does not restore a session when a deactivated member is reactivated', async () => {
  const session = await completeSignIn();

  await updateMember({ active: false });
  await updateMember({ active: true });

  expect((await getCurrentStaff(session)).status).toBe(401);
});

it('refuses the code of a member who was deactivated after entering the password', async () => {
  const answer = getCodeAnswer(await sendPassword());

  await updateMember({ active: false });

  expect((await verifyCode(answer)).body.code).toBe('staff_not_active');
});

it('replaces the password at a reset', async () => {
  await resetPassword();

  expect((await sendPassword({ password: 'a-new-long-password' })).status).toBe(
    200,
  );
});

it('ends earlier sessions at a password reset', async () => {
  const session = await completeSignIn();

  await resetPassword();

  expect((await getCurrentStaff(session)).status).toBe(401);
});

it("refuses a deactivated member's password reset", async () => {
  await updateMember({ active: false });

  expect((await resetPassword()).body.code).toBe('staff_not_active');
});
