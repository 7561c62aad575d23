import { act, screen, waitFor } from '@testing-library/react-native';
import type { DevicePermissions } from '../../src/platform/Proctor';
import type { Schemas } from '../../src/services/api';
import {
  openLink,
  pressButton,
  runTimers,
  SYNC_INTERVAL_MS,
} from '../appSteps';
import { createFakeProctor, type FakeProctor } from '../fakeProctor';
import { createFakeServer } from '../fakeServer';
import type { FakeAttempt } from '../fakeServer/state';
import type { RenderedApp } from '../renderWithRuntime';
import { createTestDevice } from '../testDevice';

// These steps need `jest.useFakeTimers()`.

export const THIS_DEVICE_ID = 'this-device';

export type ProctoredApp = RenderedApp & { proctor: FakeProctor };

interface PreExamOptions {
  session?: Partial<Schemas['ExamSession']>;
  students?: Partial<Schemas['Student']>[];
  permissions?: Partial<DevicePermissions>;
  /** An attempt that exists already, by default on another device. */
  attempt?: Partial<FakeAttempt>;
}

/** Opens the app on the pre-exam screen of a session that is proctored and open by default. */
export async function openPreExam(
  options: PreExamOptions = {},
): Promise<ProctoredApp> {
  const server = createFakeServer();
  const account = server.fixtures.createAccount({ students: options.students });
  const studentId = account.students[0]?.id ?? '';
  const { session } = server.fixtures.createScheduledExam({
    proctored: true,
    ...options.session,
  });
  const enrolment = server.fixtures.createEnrolment({
    studentId,
    sessionId: session.id,
  });
  if (options.attempt) {
    server.fixtures.createAttempt({
      studentId,
      enrolmentId: enrolment.id,
      ...options.attempt,
    });
  }
  const device = createTestDevice(server);
  device.storedItems.set('device/id', JSON.stringify(THIS_DEVICE_ID));
  const proctor = createFakeProctor();
  Object.assign(proctor.permissions, options.permissions);

  const app = await openLink(`get-ready/${enrolment.id}`, {
    server,
    device,
    signedInAs: account,
    services: { proctor },
  });
  return Object.assign(app, { proctor });
}

export async function waitForProctoring({
  proctor,
}: ProctoredApp): Promise<void> {
  await screen.findByRole('button', { name: 'Submit' });
  await waitFor(() => expect(proctor.isCapturing()).toBe(true));
}

export async function startProctoredExam(
  options?: PreExamOptions,
): Promise<ProctoredApp> {
  const app = await openPreExam(options);
  await pressButton('Take photo');
  await pressButton('Start');
  await waitForProctoring(app);
  return app;
}

export async function leaveApp(
  app: ProctoredApp,
  departureCount: number,
): Promise<void> {
  for (let index = 0; index < departureCount; index += 1) {
    await act(async () => {
      app.device.setAppState('background');
      app.proctor.emitPresence('background');
    });
    await act(async () => {
      app.device.setAppState('active');
      app.proctor.emitPresence('foreground');
    });
  }
}

/** Asserts that the server gets exactly `expectedCount` events of this type, each matching `expectedEvent`. */
export async function expectUploadedEvents(
  { server }: ProctoredApp,
  expectedEvent: Partial<Schemas['ProctorEvent']> & { hasSnapshot?: boolean },
  expectedCount = 1,
): Promise<void> {
  await runTimers(SYNC_INTERVAL_MS);
  expect(
    server.state.proctorEvents.filter(
      ({ type }) => type === expectedEvent.type,
    ),
  ).toMatchObject(Array(expectedCount).fill(expectedEvent));
}
