import { createFakeServer } from '../../test/fakeServer';
import {
  advanceTime,
  enrolInExam,
  getServerAnswers,
  startInExam,
  startSignedIn,
} from '../../test/storeHarness';
import { createTestDevice } from '../../test/testDevice';

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const EXTENDED_DEADLINE = '2027-01-17T05:40:00.000Z';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([2, -2])('with the device clock moved %i hours', hourCount => {
  it('keeps the remaining time, offline too', async () => {
    const { app } = await startInExam();
    app.device.setOnline(false);

    app.device.wallClockOffsetMs = hourCount * HOUR_MS;
    await advanceTime(MINUTE_MS);

    expect(app.getRemainingSec()).toBe(3540);
  });

  it('keeps the remaining time on return from the settings', async () => {
    const { app } = await startInExam();

    app.device.wallClockOffsetMs = hourCount * HOUR_MS;
    await app.suspendApp(MINUTE_MS);

    expect(app.getRemainingSec()).toBe(3540);
  });

  it('does not submit after a restart while the server time is on its way', async () => {
    const { app } = await startInExam();
    app.device.wallClockOffsetMs = hourCount * HOUR_MS;
    app.server.setDelay(3000);

    await app.restart();
    await advanceTime(2000);

    expect(app.attemptState.phase).toBe('playing');
  });

  it('starts with the whole duration, even if the time request failed', async () => {
    const server = createFakeServer();
    const device = createTestDevice(server);
    device.wallClockOffsetMs = hourCount * HOUR_MS;
    server.refuseRoute('GET /time', 500, 'internal_error');
    const app = await startSignedIn({ server, device });

    const { id } = await app.attemptState.startExam({
      enrolmentId: enrolInExam(app).id,
    });
    await app.openAttempt(id);

    expect(app.getRemainingSec()).toBe(3600);
  });
});

it("counts down to the server's deadline after a start in the window's last second", async () => {
  const { app } = await startInExam({ startsAt: '2027-01-17T04:15:01.000Z' });

  expect(app.attemptState.attempt.deadline).toBe('2027-01-17T05:30:00.000Z');
  expect(app.getRemainingSec()).toBe(3600);
});

it('rejects a start at the end of the window', async () => {
  await expect(
    startInExam({ startsAt: '2027-01-17T04:15:00.000Z' }),
  ).rejects.toMatchObject({ code: 'window_closed' });
});

it('does not start an exam offline', async () => {
  const app = await startSignedIn();
  app.device.setOnline(false);

  await expect(
    app.attemptState.startExam({ enrolmentId: enrolInExam(app).id }),
  ).rejects.toMatchObject({ code: 'network_error' });
});

it('gets one attempt when the reply to its start is lost', async () => {
  const app = await startSignedIn();
  const restoreReplies = app.server.dropReplies('POST /attempts');
  const started = app.attemptState.startExam({
    enrolmentId: enrolInExam(app).id,
  });
  await advanceTime(0);

  restoreReplies();
  await advanceTime(1000);

  expect(app.server.state.attempts).toMatchObject([{ id: (await started).id }]);
});

describe.each([true, false])('online: %s', isOnline => {
  it('counts 5 minutes of suspended timers', async () => {
    const { app } = await startInExam();
    app.device.setOnline(isOnline);

    await app.suspendApp(5 * MINUTE_MS);

    expect(app.getRemainingSec()).toBe(3300);
  });

  it('counts the time for which the app was closed', async () => {
    const { app } = await startInExam();
    app.device.setOnline(isOnline);

    await app.restart(10 * MINUTE_MS);

    expect(app.getRemainingSec()).toBe(3000);
  });
});

it('gains no time from a clock moved back before an offline restart', async () => {
  const { app } = await startInExam();
  app.device.setOnline(false);
  await advanceTime(MINUTE_MS);

  app.device.wallClockOffsetMs = -2 * HOUR_MS;
  await app.restart();

  expect(app.getRemainingSec()).toBe(3540);
});

it('submits at the deadline', async () => {
  const { app, attempt } = await startInExam({ durationMinutes: 1 });

  await advanceTime(MINUTE_MS);

  expect(attempt.status).toBe('autoSubmitted');
  expect(app.attemptState.submission).toEqual({
    submittedAt: '2027-01-17T04:31:00.000Z',
    reason: 'deadline',
    isConfirmed: true,
  });
});

it('ignores an answer after the deadline, before the timer has noticed', async () => {
  const { app, attempt } = await startInExam();

  jest.setSystemTime(Date.now() + HOUR_MS);
  app.answerQuestion(0, 1);
  await advanceTime(5000);

  expect(getServerAnswers(attempt)).toEqual({});
});

it('counts no time spent after the deadline', async () => {
  const { attempt } = await startInExam({ durationMinutes: 1 });

  jest.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(500);

  expect(attempt.responses).toMatchObject([{ timeSpentSec: 60 }]);
});

it('learns of an extension while the student is idle', async () => {
  const { app, attempt } = await startInExam();

  attempt.deadline = EXTENDED_DEADLINE;
  await advanceTime(30_000);

  expect(app.getRemainingSec()).toBe(4170);
});

it('learns of the reopening of a proctored exam', async () => {
  const { app, attempt } = await startInExam({ proctored: true });
  const reopening = {
    deadline: EXTENDED_DEADLINE,
    reopenedAt: '2027-01-17T04:30:10.000Z',
  };

  Object.assign(attempt, reopening);
  await advanceTime(30_000);

  expect(app.attemptState.attempt).toMatchObject(reopening);
});

describe('returns to the player after a stale submit', () => {
  it('that missed an extension', async () => {
    const { app, attempt } = await startInExam({ durationMinutes: 1 });
    app.device.setOnline(false);
    attempt.deadline = EXTENDED_DEADLINE;
    await advanceTime(MINUTE_MS);
    expect(app.attemptState.phase).toBe('submitted');

    app.device.setOnline(true);
    await advanceTime(1000);

    expect(app.attemptState).toMatchObject({
      phase: 'playing',
      attempt: { deadline: EXTENDED_DEADLINE },
    });
  });

  it('that a wrong clock caused', async () => {
    const { app } = await startInExam();
    app.device.setOnline(false);
    app.device.wallClockOffsetMs = 2 * HOUR_MS;
    await app.restart();
    await advanceTime(1000);
    expect(app.attemptState.phase).toBe('submitted');

    app.device.setOnline(true);
    await advanceTime(1000);

    expect(app.attemptState.phase).toBe('playing');
    expect(app.getRemainingSec()).toBe(3598);
  });

  it('that was stamped before a reopening', async () => {
    const { app, attempt } = await startInExam();
    app.device.setOnline(false);
    app.attemptState.submitAttempt('manual');
    await advanceTime(10_000);
    attempt.reopenedAt = '2027-01-17T04:30:10.000Z';

    app.device.setOnline(true);
    await advanceTime(0);

    expect(app.attemptState.phase).toBe('playing');
  });
});

it('replaces an answer that was stamped by a fast clock', async () => {
  const { app, attempt } = await startInExam();
  app.device.setOnline(false);
  app.device.wallClockOffsetMs = 30 * MINUTE_MS;
  await app.restart();
  app.answerQuestion(0, 1);
  app.device.setOnline(true);
  await advanceTime(5000);

  app.answerQuestion(0, 2);
  await advanceTime(5000);

  expect(getServerAnswers(attempt)).toEqual({ 0: 2 });
});
