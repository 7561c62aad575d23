import { advanceTime, startSignedIn } from '../../../test/storeHarness';

const REFRESH_ROUTE = 'POST /auth/refresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startWithExpiredToken() {
  const app = await startSignedIn();
  app.server.state.accessTokens.clear();
  return { app, api: app.runtime.authSession.createApi() };
}

it('names the student in X-Student-Id', async () => {
  const app = await startSignedIn();
  const studentId = app.account.students[1].id;

  await app.runtime.authSession.createApi(studentId).get('/enrolments');

  expect(app.listRequests('GET /enrolments')).toMatchObject([{ studentId }]);
});

it('shares one refresh between concurrent requests', async () => {
  const { app, api } = await startWithExpiredToken();

  await Promise.all([
    api.get('/exams'),
    api.get('/enrolments'),
    api.get('/papers'),
  ]);

  expect(app.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('stores the rotated refresh token', async () => {
  const { app, api } = await startWithExpiredToken();

  await api.get('/exams');

  expect(app.device.refreshToken).toBe(
    [...app.server.state.refreshTokens.keys()][1],
  );
});

it('refreshes only once for a request that keeps getting 401', async () => {
  const { app, api } = await startWithExpiredToken();
  app.server.refuseRoute('GET /exams', 401, 'unauthenticated');

  await expect(api.get('/exams')).rejects.toMatchObject({ status: 401 });
  expect(app.listRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('does not refresh after a wrong password', async () => {
  const app = await startSignedIn();

  await expect(
    app.accountState.signIn({ ...app.account, password: 'wrong' }),
  ).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(app.listRequests(REFRESH_ROUTE)).toEqual([]);
});

it.each([
  ['its reply is lost', server => server.dropReplies(REFRESH_ROUTE)],
  [
    'the server fails',
    server => server.refuseRoute(REFRESH_ROUTE, 500, 'internal_error'),
  ],
  [
    'it is rate-limited',
    server => server.refuseRoute(REFRESH_ROUTE, 429, 'rate_limited'),
  ],
])(
  'keeps the session when a refresh fails because %s',
  async (_cause, injectFault) => {
    const { app, api } = await startWithExpiredToken();
    const removeFault = injectFault(app.server);
    await expect(api.get('/exams')).rejects.toThrow();

    removeFault();

    expect(await api.get('/exams')).toEqual({ items: [], nextCursor: null });
  },
);

it('expires the session when the refresh token is refused', async () => {
  const { app, api } = await startWithExpiredToken();
  app.server.state.refreshTokens.clear();

  await expect(api.get('/exams')).rejects.toMatchObject({
    code: 'session_expired',
  });
  expect(app.accountState.isSessionExpired).toBe(true);
});

it('does not store a refresh that completes after sign-out', async () => {
  const app = await startSignedIn();
  app.server.setDelay(1000);
  await app.restart();

  await app.accountState.signOut();
  await advanceTime(5000);

  expect(app.listRequests(REFRESH_ROUTE)).toHaveLength(1);
  expect(app.device.refreshToken).toBeUndefined();
});
