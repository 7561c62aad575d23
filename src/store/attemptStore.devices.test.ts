import { createTestServices } from '../../test/createTestServices';
import {
  advanceTime,
  getServerAnswers,
  startInExam,
  startSignedIn,
} from '../../test/storeHarness';
import { startRuntime } from './runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function takeOver(app, { id, enrolmentId }) {
  await advanceTime(1000);
  await app.attemptState.startExam({ enrolmentId, takeOver: true });
  await app.openAttempt(id);
}

async function takeOverOnNewDevice({ server, account }, attempt) {
  const app = await startSignedIn({ server, account });
  await takeOver(app, attempt);
  return app;
}

it('refuses a second device until it confirms the takeover', async () => {
  const { app, attempt } = await startInExam();
  const second = await startSignedIn({
    server: app.server,
    account: app.account,
  });

  await expect(
    second.attemptState.startExam({ enrolmentId: attempt.enrolmentId }),
  ).rejects.toMatchObject({ code: 'attempt_on_other_device' });
});

it('shows the synced answers on the second device', async () => {
  const { app, attempt } = await startInExam();
  app.answerQuestion(0, 2);

  const second = await takeOverOnNewDevice(app, attempt);

  expect(
    second.attemptState.responses[attempt.questionOrder[0]].chosenIndex,
  ).toBe(2);
});

it('notices a takeover while the student is idle', async () => {
  const { app, attempt } = await startInExam();

  await takeOverOnNewDevice(app, attempt);
  await advanceTime(30_000);

  expect(app.attemptState.phase).toBe('takenOver');
});

it("keeps the first device's offline answer to a question that the second only viewed", async () => {
  const { app, attempt } = await startInExam();
  app.device.setOnline(false);
  await advanceTime(1000);
  app.answerQuestion(0, 2);
  const second = await takeOverOnNewDevice(app, attempt);
  second.answerQuestion(1, 3);
  second.attemptState.submitAttempt('manual');
  await advanceTime(0);

  app.device.setOnline(true);
  await advanceTime(0);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2, 1: 3 });
});

it("prefers the second device's answer to the first device's earlier one", async () => {
  const { app, attempt } = await startInExam();
  app.device.setOnline(false);
  app.answerQuestion(0, 2);
  const second = await takeOverOnNewDevice(app, attempt);
  second.answerQuestion(0, 3);
  await advanceTime(5000);

  app.device.setOnline(true);
  await advanceTime(0);

  expect(getServerAnswers(attempt)).toEqual({ 0: 3 });
});

it('uploads answers that the server left out once the device takes the attempt back', async () => {
  const { app, attempt } = await startInExam();
  await takeOverOnNewDevice(app, attempt);
  app.answerQuestion(0, 2);
  await advanceTime(5000);
  expect(getServerAnswers(attempt)).toEqual({});

  await takeOver(app, attempt);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
});

it('ends the attempt when its answers are refused as finalized', async () => {
  const { app, attempt } = await startInExam();
  Object.assign(attempt, {
    status: 'submitted',
    finalizedAt: '2027-01-17T04:30:00.000Z',
  });

  app.answerQuestion(0, 2);
  await advanceTime(5000);

  expect(app.attemptState.phase).toBe('submitted');
  expect(app.uploads).toMatchObject([
    { kind: 'answer', refusal: { code: 'attempt_finalized' } },
  ]);
});

it('sends refused answers again after a reopening', async () => {
  const { app, attempt } = await startInExam();
  attempt.finalizedAt = '2027-01-17T04:30:00.000Z';
  app.answerQuestion(0, 2);
  await advanceTime(5000);

  attempt.finalizedAt = null;
  await app.attemptState.startExam({ enrolmentId: attempt.enrolmentId });
  await advanceTime(0);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
});

describe.each([true, false])('a reopened exam (proctored: %s)', proctored => {
  async function reopenAndResume(app, attempt) {
    Object.assign(attempt, {
      status: 'inProgress',
      finalizedAt: null,
      reopenedAt: '2027-01-17T04:30:05.000Z',
      deadline: '2027-01-17T05:00:05.000Z',
    });
    await app.attemptState.switchStudent(attempt.studentId);
    await app.openAttempt(attempt.id);
  }

  it('returns to the player on the device that submitted it', async () => {
    const { app, attempt } = await startInExam({ proctored });
    app.attemptState.submitAttempt('manual');
    await advanceTime(5000);

    await reopenAndResume(app, attempt);

    expect(app.attemptState.phase).toBe('playing');
  });

  it('uploads the answers that were refused as finalized', async () => {
    const { app, attempt } = await startInExam({ proctored });
    attempt.finalizedAt = '2027-01-17T04:30:00.000Z';
    app.answerQuestion(0, 2);
    await advanceTime(5000);
    expect(getServerAnswers(attempt)).toEqual({});

    await reopenAndResume(app, attempt);

    expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
  });
});

describe('with two browser tabs', () => {
  async function openSecondTab({ device }) {
    return (await startRuntime(createTestServices(device))).attemptStore;
  }

  it('does not open a second player', async () => {
    const { app, attempt } = await startInExam();
    const secondStore = await openSecondTab(app);

    expect(await secondStore.getState().openAttempt(attempt.id).opened).toBe(
      false,
    );
  });

  it('uploads the unsent answers of a closed tab', async () => {
    const { app, attempt } = await startInExam();
    const secondStore = await openSecondTab(app);
    app.answerQuestion(0, 2);
    await advanceTime(0);
    app.runtime.dispose();

    await secondStore.getState().openAttempt(attempt.id).opened;
    await advanceTime(0);

    expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
  });
});

describe('with several screens', () => {
  async function openMock(app) {
    const { id } = await app.attemptState.startMock(
      app.server.fixtures.createPaper().id,
    );
    const handle = app.attemptState.openAttempt(id);
    await handle.opened;
    return { id, handle };
  }

  it('keeps the attempt open when one screen replaces another', async () => {
    const app = await startSignedIn();
    const { id, handle } = await openMock(app);
    const { paper } = app.attemptState;

    handle.close();
    await app.openAttempt(id);

    expect(app.attemptState.paper).toBe(paper);
  });

  it('stops the heartbeat when the last screen closes', async () => {
    const app = await startSignedIn();
    const { handle } = await openMock(app);

    handle.close();
    await advanceTime(60_000);

    expect(app.listRequests('POST /attempts/{id}/responses')).toHaveLength(1);
  });

  it("returns to the earlier screen's attempt", async () => {
    const app = await startSignedIn();
    const first = await openMock(app);
    const second = await openMock(app);

    second.handle.close();
    await advanceTime(0);

    expect(app.attemptState.attempt.id).toBe(first.id);
  });
});
