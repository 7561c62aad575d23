import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import { describeContract } from './describeContract';

const IDENTIFIER = 'lakshmi@example.com';
const PROFILE = {
  name: 'Kabir Rao',
  classLevel: 4,
  school: 'Green Valley School',
  state: 'Karnataka',
  city: 'Mysuru',
  dob: '2017-03-02',
  guardianName: 'Lakshmi Rao',
  consentNoticeVersion: '1',
};

describeContract('accounts and deletion', backend => {
  function postPublicly(path, body) {
    return backend.createApi().post(path, { body });
  }

  function signIn(identifier, password = FIXTURE_PASSWORD) {
    return postPublicly('/auth/login', { identifier, password });
  }

  async function answerChallenge({ challengeId }) {
    return { challengeId, code: await backend.getLatestCode() };
  }

  async function startSignUp() {
    return answerChallenge(
      await postPublicly('/auth/register', {
        identifier: IDENTIFIER,
        password: 'mango-season',
      }),
    );
  }

  async function resetPassword() {
    const answer = await answerChallenge(
      await postPublicly('/auth/password/forgot', { identifier: IDENTIFIER }),
    );
    return postPublicly('/auth/password/reset', {
      ...answer,
      password: 'mango-season',
    });
  }

  it('returns the default app settings', async () => {
    expect(await backend.createApi().get('/app-config')).toMatchObject({
      smsAvailable: true,
      consentNoticeVersion: '1',
      minimumAppVersion: '1.0.0',
      snapshotRetentionDays: 90,
    });
  });

  it('creates an account without students at sign-up', async () => {
    const { account } = await postPublicly(
      '/auth/otp/verify',
      await startSignUp(),
    );

    expect(account).toMatchObject({ identifier: IDENTIFIER, students: [] });
  });

  it('names the field of a wrong code', async () => {
    const { challengeId, code } = await startSignUp();
    const wrongAnswer = {
      challengeId,
      code: code === '000000' ? '000001' : '000000',
    };

    await expect(
      postPublicly('/auth/otp/verify', wrongAnswer),
    ).rejects.toMatchObject({
      code: 'wrong_code',
      problem: { errors: [{ field: 'code' }] },
    });
  });

  it('refuses the verified sign-up of an existing account', async () => {
    await backend.createStudent({ identifier: IDENTIFIER });

    await expect(
      postPublicly('/auth/otp/verify', await startSignUp()),
    ).rejects.toMatchObject({ status: 409, code: 'account_exists' });
  });

  it('signs in with any spelling of a mobile number', async () => {
    await backend.createStudent({ identifier: '+919876543210' });

    expect(await signIn('098765 43210')).toMatchObject({
      account: {
        identifier: '+919876543210',
        students: [{ name: 'Ananya Rao', classLevel: 6 }],
      },
    });
  });

  it('refuses a wrong password', async () => {
    const { identifier } = await backend.createStudent();

    await expect(signIn(identifier, 'wrong-password')).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credentials',
    });
  });

  it('refuses a request without a token', async () => {
    await expect(backend.createApi().get('/account')).rejects.toMatchObject({
      status: 401,
      code: 'unauthenticated',
    });
  });

  it('accepts a refresh token again after a lost reply', async () => {
    const { refreshToken } = await signIn(
      (await backend.createStudent()).identifier,
    );
    const api = backend.createApi();
    await api.post('/auth/refresh', { body: { refreshToken } });

    const tokens = await api.post('/auth/refresh', { body: { refreshToken } });

    expect(tokens).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.not.stringContaining(refreshToken),
    });
  });

  it('refuses a refresh token after sign-out', async () => {
    const { refreshToken } = await signIn(
      (await backend.createStudent()).identifier,
    );
    const api = backend.createApi();
    await api.post('/auth/logout', { body: { refreshToken } });

    await expect(
      api.post('/auth/refresh', { body: { refreshToken } }),
    ).rejects.toMatchObject({ status: 401, code: 'invalid_refresh_token' });
  });

  it("refuses another account's student", async () => {
    const otherStudent = await backend.createStudent();
    const { api } = await backend.signInStudent({
      ...(await backend.createStudent()),
      id: otherStudent.id,
    });

    await expect(api.get('/enrolments')).rejects.toMatchObject({
      status: 403,
      code: 'student_not_owned',
    });
  });

  it('adds a sibling to the account', async () => {
    const { api } = await backend.signInStudent();

    await api.post('/students', { body: PROFILE });

    expect((await api.get('/account')).students).toMatchObject([
      { name: 'Ananya Rao' },
      { name: 'Kabir Rao', classLevel: 4 },
    ]);
  });

  it('signs in at a password reset', async () => {
    await backend.createStudent({ identifier: IDENTIFIER });

    expect(await resetPassword()).toMatchObject({
      refreshToken: expect.any(String),
      account: { identifier: IDENTIFIER },
    });
  });

  it('refuses the verified password reset of an unknown identifier', async () => {
    await expect(resetPassword()).rejects.toMatchObject({
      status: 409,
      code: 'account_not_found',
    });
  });

  it('refuses a password change with a wrong password', async () => {
    const { api } = await backend.signInStudent();

    await expect(
      api.post('/account/password', {
        body: { password: 'wrong-password', newPassword: 'mango-season' },
      }),
    ).rejects.toMatchObject({ status: 403, code: 'wrong_password' });
  });

  it('returns the account with its changed identifier', async () => {
    const { api } = await backend.signInStudent();
    const challenge = await api.post('/account/identifier', {
      body: { identifier: '98765 43210', password: FIXTURE_PASSWORD },
    });

    const account = await api.post('/account/identifier/verify', {
      body: await answerChallenge(challenge),
    });

    expect(account.identifier).toBe('+919876543210');
  });

  it('exports the account as JSON', async () => {
    const { api } = await backend.signInStudent();

    expect(
      JSON.parse(atob(await api.download('/account/export'))),
    ).toMatchObject({ students: [{ name: 'Ananya Rao' }] });
  });

  it("shows an account's pending deletion on the account and its student", async () => {
    const { api } = await backend.signInStudent();
    const { identifier } = await api.get('/account');

    const { id } = await api.post('/deletion-requests', {
      body: { password: FIXTURE_PASSWORD },
    });

    expect((await signIn(identifier)).account).toMatchObject({
      pendingDeletion: {
        id,
        scope: 'account',
        status: 'pending',
        dueAt: '2027-02-16T04:30:00.000Z',
      },
      students: [{ pendingDeletion: { id } }],
    });
  });

  it('names the field of an unknown receipt code', async () => {
    await expect(
      postPublicly('/deletion-requests/status', {
        receiptCode: '0000-0000-0000-0000',
      }),
    ).rejects.toMatchObject({
      code: 'unknown_receipt',
      problem: { errors: [{ field: 'receiptCode' }] },
    });
  });

  it("shows the withdrawal of a student's deletion on its receipt", async () => {
    const { api, student } = await backend.signInStudent();
    const { id, receiptCode } = await api.post('/deletion-requests', {
      body: { password: FIXTURE_PASSWORD, studentId: student.id },
    });

    await api.delete('/deletion-requests/{id}', { params: { id } });

    expect(
      await postPublicly('/deletion-requests/status', { receiptCode }),
    ).toMatchObject({ scope: 'student', status: 'withdrawn' });
  });
});
