import { createHttpClient } from '../../src/platform/httpClient';
import { startRuntime } from '../../src/store/runtime';
import type { AttemptState } from '../../src/store/attemptStore';
import type { Schemas } from '../../src/services/api';
import { createRealBackend } from '../contract/describeContract';
import type { RealServer } from '../contract/realServer';
import { createTestServices } from '../createTestServices';
import { definePaperQuery } from '../../src/services/papers/paperQueries';
import { FIXTURE_PASSWORD } from '../fakeServer/fixtures';
import { createTestDevice } from '../testDevice';
import { createFaultyNetwork } from './faultyNetwork';
import {
  DURATION_MINUTES,
  QUESTION_COUNT,
  type Scenario,
  type Step,
} from './scenario';

const TIME_STEP_MS = 500;
/** Longer than the slowest fault plus the longest backoff. */
const RECOVERY_MS = 75_000;
/** A clock set from a slow reply is behind by up to the request timeout. */
const MAX_CLOCK_LAG_MS = 15_000;

export interface Outcome {
  /** By question index: the last answer that the app accepted. */
  acceptedAnswers: (number | null)[];
  serverAttempt: Schemas['Attempt'];
  serverAttemptCount: number;
  remainingUploadCount: number;
}

/** Plays `scenario` on the app's real stores and queue, ends the faults, and submits. Needs Jest's fake timers. */
export async function runScenario(
  server: RealServer,
  scenario: Scenario,
): Promise<Outcome> {
  const backend = createRealBackend(server);
  const network = createFaultyNetwork(backend);
  const device = createTestDevice({
    adapter: network.adapter,
    clock: { getTime: () => Date.now() },
  });
  const acceptedAnswers = Array<number | null>(QUESTION_COUNT).fill(null);
  const history = {
    wasClockMoved: false,
    wasSubmitted: false,
    wasExtended: false,
    wasSessionEnded: false,
  };

  await backend.setTime(new Date().toISOString());
  const student = await backend.createStudent();
  const sections = [{ questions: QUESTION_COUNT }];
  const durationMinutes = DURATION_MINUTES;
  const { session, paper } =
    scenario.kind === 'exam'
      ? await backend.createScheduledExam({
          durationMinutes,
          windowMinutes: 30,
          paper: { sections },
        })
      : {
          session: null,
          paper: await backend.createPaper({ durationMinutes, sections }),
        };
  let runtime = await startRuntime(createTestServices(device));
  const getAttemptState = (): AttemptState => runtime.attemptStore.getState();

  async function advanceTime(
    durationMs: number,
    applyStep: (stepMs: number) => void = jest.advanceTimersByTime,
  ): Promise<void> {
    await network.waitUntilIdle();
    for (
      let remainingMs = durationMs;
      remainingMs > 0;
      remainingMs -= TIME_STEP_MS
    ) {
      applyStep(Math.min(remainingMs, TIME_STEP_MS));
      await network.waitUntilIdle();
    }
  }

  async function signIn(): Promise<void> {
    const accountState = runtime.accountStore.getState();
    if (!accountState.account || accountState.isSessionExpired) {
      await accountState.signIn({
        identifier: student.identifier,
        password: FIXTURE_PASSWORD,
      });
    }
  }

  async function startAttempt(): Promise<{ id: string; deadline: string }> {
    await signIn();
    await advanceTime(0);
    jest.setSystemTime(Date.now() + scenario.tokenAgeSec * 1000);
    if (session) {
      const enrolment = await backend.createEnrolment({
        studentId: student.id,
        sessionId: session.id,
      });
      return getAttemptState().startExam({ enrolmentId: enrolment.id });
    }
    if (scenario.kind === 'offlineMock') {
      await runtime.queryClient.fetchQuery(
        definePaperQuery(runtime.authSession.createApi(student.id), paper.id),
      );
      device.setOnline(false);
    }
    return getAttemptState().startMock(paper.id);
  }

  const attempt = await startAttempt();

  /** What the player screen does. A failed load is repeated before the next step. */
  async function openPlayer(): Promise<void> {
    if (
      runtime.accountStore.getState().account &&
      getAttemptState().phase === 'idle'
    ) {
      getAttemptState()
        .openAttempt(attempt.id)
        .opened.catch(() => {});
    }
    await advanceTime(0);
  }

  function answerQuestion(
    questionIndex: number,
    chosenIndex: number | null,
  ): void {
    getAttemptState().goToQuestion(questionIndex);
    const { responses, phase } = getAttemptState();
    if (chosenIndex === null) {
      getAttemptState().clearAnswer();
    } else {
      getAttemptState().chooseOption(chosenIndex);
    }
    const isAccepted = getAttemptState().responses !== responses;
    if (isAccepted) {
      acceptedAnswers[questionIndex] = chosenIndex;
    }

    // With an unchanged device clock, the app must agree with the true time on what is in time.
    const remainingMs = Date.parse(attempt.deadline) - Date.now();
    if (
      !history.wasClockMoved &&
      !history.wasSubmitted &&
      phase !== 'idle' &&
      remainingMs > 0
    ) {
      expect(isAccepted).toBe(true);
    }
    if (
      !history.wasClockMoved &&
      !history.wasExtended &&
      remainingMs < -MAX_CLOCK_LAG_MS
    ) {
      expect(isAccepted).toBe(false);
    }
  }

  async function runStep(step: Step): Promise<void> {
    switch (step.type) {
      case 'answer':
        return answerQuestion(step.questionIndex, step.chosenIndex);
      case 'mark':
        getAttemptState().goToQuestion(step.questionIndex);
        return getAttemptState().toggleMarkForReview();
      case 'wait':
        return advanceTime(step.durationMs);
      case 'kill':
        device.killApp();
        runtime.dispose();
        await advanceTime(step.durationMs);
        runtime = await startRuntime(createTestServices(device));
        return;
      case 'sleep':
        device.setAppState('background');
        await advanceTime(step.durationMs, stepMs => {
          jest.setSystemTime(Date.now() + stepMs);
          device.sleepMs += stepMs;
        });
        return device.setAppState('active');
      case 'setOnline':
        return device.setOnline(step.value);
      case 'setServerUp':
        network.isServerDown = !step.value;
        return;
      case 'addFaults':
        network.faults.push(...step.faults);
        return;
      case 'moveClock':
        history.wasClockMoved = true;
        device.wallClockOffsetMs += step.offsetMs;
        return;
      case 'revokeSession':
        history.wasSessionEnded = true;
        await createHttpClient('').post(
          '/auth/logout',
          { refreshToken: device.refreshToken },
          { adapter: backend.adapter },
        );
        return;
      case 'signIn':
        signIn().catch(() => {});
        return;
      case 'signOut':
        return runtime.accountStore.getState().signOut();
      case 'extend':
        if (session) {
          history.wasExtended = true;
          await backend.setTime(new Date().toISOString());
          const path = `/admin/sessions/${session.id}/extensions`;
          expect(
            await server.callProcedure('postAsAdministrator', path, {
              minutes: 2,
              reason: 'Power cut',
            }),
          ).toBe(200);
        }
        return;
      case 'submit':
        history.wasSubmitted = true;
        return getAttemptState().submitAttempt('manual');
    }
  }

  async function finishAttempt(): Promise<void> {
    Object.assign(network, { faults: [], isServerDown: false });
    device.setOnline(true);
    await advanceTime(RECOVERY_MS);
    if (history.wasSessionEnded) {
      await runtime.accountStore
        .getState()
        .signIn({ identifier: student.identifier, password: FIXTURE_PASSWORD });
    }
    // No network fault may end the session.
    expect(runtime.accountStore.getState().isSessionExpired).toBe(false);
    await signIn();
    await openPlayer();
    getAttemptState().submitAttempt('manual');
    await advanceTime(5000);
  }

  try {
    for (const step of scenario.steps) {
      await openPlayer();
      await runStep(step);
    }
    await finishAttempt();
    const api = runtime.authSession.createApi(student.id);
    return {
      acceptedAnswers,
      serverAttempt: await api.get('/attempts/{id}', {
        params: { id: attempt.id },
      }),
      serverAttemptCount: (await api.get('/attempts')).items.length,
      remainingUploadCount: runtime.uploadQueue.store.getState().uploads.length,
    };
  } finally {
    device.killApp();
    runtime.dispose();
    await network.waitUntilIdle();
    jest.clearAllTimers();
  }
}
