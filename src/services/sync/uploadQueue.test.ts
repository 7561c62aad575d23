import {
  advanceTime,
  getServerAnswers,
  startInExam,
} from '../../../test/storeHarness';
import { createBlankResponse } from '../attempts/responses';
import { createId } from '../createId';

const SAVE_ROUTE = 'POST /attempts/{id}/responses';
const SUBMIT_ROUTE = 'POST /attempts/{id}/submit';
const EVENTS_ROUTE = 'POST /proctor-events';
const SNAPSHOT_ROUTE = 'POST /proctor-events/{id}/snapshot';
const JPEG_BASE64 = '/9j/'.repeat(7000);
const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

function enqueueSnapshot({ attemptState, runtime }) {
  const at = new Date(runtime.clock.getTime()).toISOString();
  return attemptState.enqueueProctorEvent(
    {
      id: createId(),
      attemptId: attemptState.attempt.id,
      type: 'snapshot',
      at,
    },
    JPEG_BASE64,
  );
}

function countSnapshotFiles({ device }) {
  return [...device.storedFiles.values()].filter(
    content => content === JPEG_BASE64,
  ).length;
}

it('uploads answers with the submit, then events, then snapshots', async () => {
  const { app } = await startInExam({ proctored: true });
  app.device.setOnline(false);
  await enqueueSnapshot(app);
  await enqueueSnapshot(app);
  app.answerQuestion(0, 1);
  app.attemptState.submitAttempt('manual');
  await app.restart();

  app.device.setOnline(true);
  await advanceTime(0);

  const routes = app.server.requests
    .filter(({ studentId }) => studentId)
    .map(({ route }) => route);
  expect(routes).toEqual([
    SUBMIT_ROUTE,
    EVENTS_ROUTE,
    SNAPSHOT_ROUTE,
    SNAPSHOT_ROUTE,
  ]);
});

it('sends the submit only with the last batch of a long queue', async () => {
  const { app, attempt } = await startInExam({
    paper: { sections: [{ questions: 250 }] },
  });
  app.attemptState.questions.forEach((_question, index) =>
    app.answerQuestion(index, 1),
  );

  app.attemptState.submitAttempt('manual');
  await advanceTime(0);

  expect(Object.keys(getServerAnswers(attempt))).toHaveLength(250);
});

it('keeps a change that is made while the previous one is being sent', async () => {
  const { app, attempt } = await startInExam();
  app.server.setDelay(3000);
  app.answerQuestion(0, 1);
  await advanceTime(2000);

  app.answerQuestion(0, 2);
  await advanceTime(10_000);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
});

it('repeats a submit whose reply was lost', async () => {
  const { app } = await startInExam();
  const restoreReplies = app.server.dropReplies(SUBMIT_ROUTE);
  app.answerQuestion(0, 1);
  app.attemptState.submitAttempt('manual');
  await advanceTime(0);

  restoreReplies();
  await advanceTime(1000);

  expect(app.listRequests(SUBMIT_ROUTE)).toHaveLength(2);
  expect(app.uploads).toEqual([]);
});

it('backs off while the server fails', async () => {
  const { app } = await startInExam();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  app.server.refuseRoute(SAVE_ROUTE, 500, 'internal_error');

  app.answerQuestion(0, 1);
  await advanceTime(29_000);

  // At 1, 2, 4, 8 and 16 seconds.
  expect(app.listRequests(SAVE_ROUTE)).toHaveLength(5);
});

it('waits for Retry-After, even after a new answer and a reconnect', async () => {
  const { app, attempt } = await startInExam();
  const restoreRoute = app.server.refuseRoute(
    SAVE_ROUTE,
    503,
    'overloaded',
    40,
  );
  app.answerQuestion(0, 1);
  await advanceTime(1000);
  restoreRoute();

  app.answerQuestion(1, 1);
  app.device.setOnline(true);
  await advanceTime(40_000);
  expect(getServerAnswers(attempt)).toEqual({});

  await advanceTime(1000);
  expect(getServerAnswers(attempt)).toEqual({ 0: 1, 1: 1 });
});

it('sends answers while snapshots are being shed', async () => {
  const { app, attempt } = await startInExam({ proctored: true });
  app.server.refuseRoute(SNAPSHOT_ROUTE, 503, 'overloaded', 60);
  await enqueueSnapshot(app);
  await advanceTime(1000);

  app.answerQuestion(0, 1);
  await advanceTime(5000);

  expect(app.listRequests(SNAPSHOT_ROUTE)).toHaveLength(1);
  expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
});

it('delivers the rest of a batch that holds one invalid response', async () => {
  const { app, attempt } = await startInExam();
  const response = createBlankResponse(createId(), attempt.startedAt);
  app.runtime.uploadQueue.enqueueUpload(
    { studentId: attempt.studentId, attemptId: attempt.id },
    { kind: 'answer', response },
  );

  app.answerQuestion(0, 1);
  app.attemptState.submitAttempt('manual');
  await advanceTime(0);

  expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
  expect(app.uploads).toMatchObject([
    { response, refusal: { code: 'invalid_request' } },
  ]);
});

describe('a refused answer', () => {
  async function startWithRefusedAnswer() {
    const { app, attempt } = await startInExam();
    const restoreRoute = app.server.refuseRoute(
      SAVE_ROUTE,
      403,
      'deletion_pending',
    );
    app.answerQuestion(0, 1);
    await advanceTime(5000);
    restoreRoute();
    return { app, attempt };
  }

  it('is sent again at the next start-up', async () => {
    const { app, attempt } = await startWithRefusedAnswer();

    await app.restart();

    expect(getServerAnswers(attempt)).toEqual({ 0: 1 });
  });

  it('is kept but not sent again once the student was told', async () => {
    const { app, attempt } = await startWithRefusedAnswer();

    app.runtime.uploadQueue.acknowledgeRefusals(attempt.studentId);
    await app.restart();

    expect(app.uploads).toMatchObject([{ refusal: { isAcknowledged: true } }]);
  });
});

describe('snapshots', () => {
  it('are deleted after their upload', async () => {
    const { app } = await startInExam({ proctored: true });

    await enqueueSnapshot(app);
    await advanceTime(5000);

    expect(app.server.state.proctorEvents).toMatchObject([
      { hasSnapshot: true },
    ]);
    expect(countSnapshotFiles(app)).toBe(0);
  });

  it('of an hour offline put no image bytes in key-value storage', async () => {
    const { app } = await startInExam({ proctored: true, durationMinutes: 90 });
    app.device.setOnline(false);

    for (let minute = 0; minute < 60; minute++) {
      jest.setSystemTime(Date.now() + 60_000);
      await enqueueSnapshot(app);
    }
    await advanceTime(0);

    expect(countSnapshotFiles(app)).toBe(60);
    expect([...app.device.storedItems.values()].join()).not.toContain('/9j/');
  });

  it('that were refused are deleted after 30 days', async () => {
    const { app } = await startInExam({ proctored: true });
    app.server.refuseRoute(SNAPSHOT_ROUTE, 413, 'invalid_request');
    await enqueueSnapshot(app);
    await advanceTime(5000);
    expect(countSnapshotFiles(app)).toBe(1);

    await app.restart(31 * DAY_MS);

    expect(countSnapshotFiles(app)).toBe(0);
  });
});
