import {
  advanceTime,
  enrolInExam,
  getServerAnswers,
  startInExam,
  startSignedIn,
} from '../../test/storeHarness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function readEnrolments({ runtime, accountState }) {
  const api = runtime.authSession.createApi(accountState.activeStudent.id);
  return runtime.queryClient.ensureQueryData({
    queryKey: ['enrolments'],
    queryFn: async () => (await api.get('/enrolments')).items,
  });
}

function selectStudent({ accountState, account }, index) {
  accountState.selectStudent(account.students[index].id);
  return advanceTime(0);
}

it('restores the account and the active student offline', async () => {
  const app = await startSignedIn();
  await selectStudent(app, 1);
  app.device.setOnline(false);

  await app.restart();

  expect(app.accountState).toMatchObject({
    activeStudent: { name: 'Kabir Rao' },
    isSessionExpired: false,
  });
});

it('selects another student when the active one was deleted', async () => {
  const app = await startSignedIn();
  app.account.students.shift();

  await app.restart();

  expect(app.accountState.activeStudent.name).toBe('Kabir Rao');
});

it('erases local data at start-up when the browser session has ended', async () => {
  const { app } = await startInExam();
  app.device.refreshToken = undefined;

  await app.restart();

  expect(app.accountState.account).toBeNull();
  expect([...app.device.storedItems.keys()]).toEqual([
    'device/id',
    'device/clockTick',
  ]);
});

it('signs out on returning to a tab after another tab signed out', async () => {
  const app = await startSignedIn();
  app.runtime.services.tokenStorage.usesCookie = true;
  app.device.refreshToken = undefined;

  await app.suspendApp(1000);

  expect(app.accountState.account).toBeNull();
});

it('ignores an account reply that arrives after sign-out', async () => {
  const app = await startSignedIn();
  app.server.setDelay(1000);
  app.accountState.reloadAccount();

  await app.accountState.signOut();
  await advanceTime(1000);

  expect(app.accountState.account).toBeNull();
});

describe('an expired session', () => {
  it('leaves the exam running', async () => {
    const { app } = await startInExam();
    app.server.revokeSessions();

    app.answerQuestion(0, 1);
    await advanceTime(5000);

    expect(app.accountState.isSessionExpired).toBe(true);
    expect(app.attemptState.phase).toBe('playing');
  });

  it('uploads the local answers after a new sign-in', async () => {
    const { app, attempt } = await startInExam();
    app.server.revokeSessions();
    app.answerQuestion(0, 1);
    await advanceTime(5000);
    app.answerQuestion(1, 2);

    await app.accountState.signIn(app.account);
    await advanceTime(0);

    expect(getServerAnswers(attempt)).toEqual({ 0: 1, 1: 2 });
  });

  it("erases the first account's data when another signs in", async () => {
    const { app } = await startInExam();

    await app.accountState.signIn(app.server.fixtures.createAccount());

    expect(app.attemptState.phase).toBe('idle');
    expect(app.device.storedFiles.size).toBe(0);
  });
});

describe('sign-out', () => {
  it('keeps only device records and unsent uploads', async () => {
    const { app } = await startInExam();
    await readEnrolments(app);
    app.device.setOnline(false);
    app.answerQuestion(0, 1);
    await advanceTime(0);

    await app.accountState.signOut();

    expect([...app.device.storedItems.keys()]).toEqual([
      'device/id',
      'device/clockTick',
      expect.stringMatching(/^upload\//),
    ]);
    expect(app.device).toMatchObject({
      storedFiles: new Map(),
      refreshToken: undefined,
    });
  });

  it('revokes the refresh token once the device is online', async () => {
    const app = await startSignedIn();
    app.device.setOnline(false);
    await app.accountState.signOut();

    app.device.setOnline(true);
    await advanceTime(0);

    expect(app.server.state.refreshTokens.size).toBe(0);
  });

  it("holds unsent answers until that student's next sign-in", async () => {
    const { app, attempt } = await startInExam();
    app.answerQuestion(0, 1);
    await app.accountState.signOut();
    await app.accountState.signIn(app.server.fixtures.createAccount());
    await app.restart();
    expect(app.listRequests('POST /attempts/{id}/responses')).toEqual([]);

    await app.accountState.signOut();
    await app.accountState.signIn(app.account);
    await advanceTime(0);

    expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
  });

  it('leaves no cache for the next account', async () => {
    const app = await startSignedIn();
    enrolInExam(app);
    await readEnrolments(app);

    await app.accountState.signOut();
    await app.accountState.signIn(app.server.fixtures.createAccount());

    expect(await readEnrolments(app)).toEqual([]);
  });
});

describe('siblings', () => {
  it('each read their own cache, offline and after a restart', async () => {
    const app = await startSignedIn();
    enrolInExam(app);
    await readEnrolments(app);
    await advanceTime(0);
    await selectStudent(app, 1);
    await readEnrolments(app);
    app.device.setOnline(false);
    await app.restart();

    expect(await readEnrolments(app)).toHaveLength(0);
    await selectStudent(app, 0);
    expect(await readEnrolments(app)).toHaveLength(1);
  });

  it('do not receive a reply that was requested before the switch', async () => {
    const app = await startSignedIn();
    enrolInExam(app);
    app.server.setDelay(1000);
    readEnrolments(app).catch(() => {});

    await selectStudent(app, 1);
    const enrolments = readEnrolments(app);
    await advanceTime(1000);

    expect(await enrolments).toEqual([]);
  });

  it("cannot open each other's attempt", async () => {
    const { app, attempt } = await startInExam();

    await selectStudent(app, 1);

    expect(app.attemptState).toMatchObject({
      phase: 'idle',
      resumableAttemptId: null,
    });
    await expect(app.openAttempt(attempt.id)).rejects.toMatchObject({
      status: 404,
    });
  });

  it("keep uploading one child's answers while the other is active", async () => {
    const { app, attempt } = await startInExam();
    app.device.setOnline(false);
    app.answerQuestion(0, 1);
    await selectStudent(app, 1);

    app.device.setOnline(true);
    await advanceTime(0);

    expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
  });
});
