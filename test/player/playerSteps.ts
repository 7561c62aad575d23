import { act, fireEvent, screen } from '@testing-library/react-native';
import { createId } from '../../src/services/createId';
import { openLink, pressButton } from '../appSteps';
import { createFakeServer, type FakeServer } from '../fakeServer';
import type { Fixtures } from '../fakeServer/fixtures';
import type { PaperValues } from '../fakeServer/paperFixtures';
import type { RenderedApp, RenderOptions } from '../renderWithRuntime';

// These steps need `jest.useFakeTimers()`.

export async function chooseOption(letter: string): Promise<void> {
  const option = screen.getByRole('radio', {
    name: new RegExp(`^${letter}\\.`),
  });
  await act(async () => fireEvent.press(option));
}

/** Answers consecutive questions, and stays on the last of them. */
export async function answerQuestions(letters: string[]): Promise<void> {
  for (const [index, letter] of letters.entries()) {
    if (index > 0) {
      await pressButton('Next');
    }
    await chooseOption(letter);
  }
}

interface ExamOptions extends RenderOptions {
  exam?: Parameters<Fixtures['createScheduledExam']>[0];
}

export function openPreExamCheck({
  server = createFakeServer(),
  exam,
  ...options
}: ExamOptions = {}): Promise<RenderedApp> {
  const studentId = createId();
  const signedInAs = server.fixtures.createAccount({
    students: [{ id: studentId }],
  });
  const sessionId = server.fixtures.createScheduledExam(exam).session.id;
  const enrolment = server.fixtures.createEnrolment({ studentId, sessionId });
  return openLink(`get-ready/${enrolment.id}`, {
    server,
    signedInAs,
    ...options,
  });
}

export async function pressStart(): Promise<void> {
  await pressButton('Start');
  // The pre-exam screen has a timer too, so only Submit identifies the player.
  await screen.findByRole('button', { name: 'Submit' });
}

export async function startExam(options?: ExamOptions): Promise<RenderedApp> {
  const app = await openPreExamCheck(options);
  await pressStart();
  return app;
}

export function openMockInstructions(
  paperValues?: PaperValues,
): Promise<RenderedApp> {
  const server = createFakeServer();
  const paper = server.fixtures.createPaper(paperValues);
  return openLink(`practice/mocks/${paper.id}`, { server, signedIn: true });
}

export async function startMock(
  paperValues?: PaperValues,
): Promise<RenderedApp> {
  const app = await openMockInstructions(paperValues);
  await pressButton('Start test');
  await screen.findByRole('timer');
  return app;
}

/** Returns the chosen indexes that the server holds, in question order. */
export function getStoredChoices({ state }: FakeServer): number[] {
  return state.attempts.flatMap(({ questionOrder, responses }) =>
    questionOrder.flatMap(
      id =>
        responses.find(({ questionId }) => questionId === id)?.chosenIndex ??
        [],
    ),
  );
}
