import { act } from '@testing-library/react-native';
import type { PushMessage } from '../../src/platform/PushGateway';
import { runTimers } from '../appSteps';
import type { FakeNotice } from '../fakeServer/state';
import type { RenderedApp } from '../renderWithRuntime';

// These steps need `jest.useFakeTimers()`.

export function buildPushMessage(
  { id, title, body }: FakeNotice,
  students: { id: string }[],
): PushMessage {
  return {
    noticeId: id,
    studentIds: students.map(student => student.id),
    title,
    body,
  };
}

export async function receivePush(
  app: RenderedApp,
  message: PushMessage,
): Promise<void> {
  await act(async () => app.services.pushGateway.emitMessage(message));
  await runTimers(0);
}

/** Taps a notification that the system showed while the app was in the background. */
export async function tapPush(
  app: RenderedApp,
  message: PushMessage,
): Promise<void> {
  await act(async () => app.services.pushGateway.emitOpen(message));
  await runTimers(0);
}
