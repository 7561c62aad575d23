import type { Schemas } from '../src/services/api';
import type { Upload } from '../src/services/sync/uploads';
import type { AccountState } from '../src/store/accountStore';
import type { AttemptState } from '../src/store/attemptStore';
import { startRuntime, type Runtime } from '../src/store/runtime';
import { createTestServices } from './createTestServices';
import {
  createFakeServer,
  type FakeRequest,
  type FakeServer,
} from './fakeServer';
import type { Fixtures } from './fakeServer/fixtures';
import { findOrRefuse } from './fakeServer/route';
import type { FakeAccount, FakeAttempt } from './fakeServer/state';
import { createTestDevice, type TestDevice } from './testDevice';

/** The app's stores on a simulated phone, without screens. It needs Jest's fake timers. */
export interface StoreHarness {
  server: FakeServer;
  device: TestDevice;
  account: FakeAccount;
  runtime: Runtime;
  readonly accountState: AccountState;
  readonly attemptState: AttemptState;
  readonly uploads: Upload[];
  listRequests(route: string): FakeRequest[];
  answerQuestion(questionIndex: number, optionIndex: number): void;
  getRemainingSec(): number;
  openAttempt(attemptId: string): Promise<void>;
  /** Kills the app, starts it after `downtimeMs`, and opens the attempt that it offers to resume. */
  restart(downtimeMs?: number): Promise<void>;
  /** Backgrounds the app with its timers and its monotonic clock stopped, then returns to it. */
  suspendApp(durationMs: number): Promise<void>;
}

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The server's answers by question index, without blanks. */
export function getServerAnswers({
  responses,
  questionOrder,
}: FakeAttempt): Record<number, number | null> {
  return Object.fromEntries(
    responses
      .filter(({ chosenIndex }) => chosenIndex !== null)
      .map(({ questionId, chosenIndex }) => [
        questionOrder.indexOf(questionId),
        chosenIndex,
      ]),
  );
}

export async function startSignedIn({
  server = createFakeServer(),
  account = server.fixtures.createAccount({
    students: [{}, { name: 'Kabir Rao' }],
  }),
  device = createTestDevice(server),
}: Partial<
  Pick<StoreHarness, 'server' | 'account' | 'device'>
> = {}): Promise<StoreHarness> {
  const app: StoreHarness = {
    server,
    device,
    account,
    runtime: await startRuntime(createTestServices(device)),
    get accountState() {
      return app.runtime.accountStore.getState();
    },
    get attemptState() {
      return app.runtime.attemptStore.getState();
    },
    get uploads() {
      return app.runtime.uploadQueue.store.getState().uploads;
    },
    listRequests: route =>
      server.requests.filter(request => request.route === route),
    answerQuestion(questionIndex, optionIndex) {
      if (questionIndex !== app.attemptState.currentIndex) {
        app.attemptState.goToQuestion(questionIndex);
      }
      app.attemptState.chooseOption(optionIndex);
    },
    getRemainingSec: () =>
      (Date.parse(app.attemptState.attempt?.deadline ?? '') -
        app.runtime.clock.getTime()) /
      1000,
    async openAttempt(attemptId) {
      await app.attemptState.openAttempt(attemptId).opened;
      await advanceTime(0);
    },
    async restart(downtimeMs = 0) {
      await advanceTime(0);
      device.killApp();
      app.runtime.dispose();
      await advanceTime(downtimeMs);
      app.runtime = await startRuntime(createTestServices(device));
      const { resumableAttemptId } = app.attemptState;
      await (resumableAttemptId
        ? app.openAttempt(resumableAttemptId)
        : advanceTime(0));
    },
    async suspendApp(durationMs) {
      device.setAppState('background');
      await advanceTime(0);
      jest.setSystemTime(Date.now() + durationMs);
      device.sleepMs += durationMs;
      device.setAppState('active');
      await advanceTime(0);
    },
  };
  await app.accountState.signIn(account);
  return app;
}

type ExamValues = Parameters<Fixtures['createScheduledExam']>[0];

export function enrolInExam(
  app: StoreHarness,
  values?: ExamValues,
): Schemas['Enrolment'] {
  return app.server.fixtures.createEnrolment({
    studentId: app.accountState.activeStudent?.id ?? '',
    sessionId: app.server.fixtures.createScheduledExam(values).session.id,
  });
}

/** Starts and opens a 60-minute exam. `attempt` is the server's record. */
export async function startInExam(
  values?: ExamValues,
): Promise<{ app: StoreHarness; attempt: FakeAttempt }> {
  const app = await startSignedIn();
  const enrolmentId = enrolInExam(app, values).id;
  const started = await app.attemptState.startExam({ enrolmentId });
  await app.openAttempt(started.id);
  app.server.requests.length = 0;
  return {
    app,
    attempt: findOrRefuse(
      app.server.state.attempts,
      ({ id }) => id === started.id,
    ),
  };
}
