import { expect, type Page } from '@playwright/test';
import type { Attempt } from '../../server/src/modules/attempts/attempts.schemas.ts';
import { test as baseTest } from '../support/test.ts';

interface RunningExam {
  student: { id: string; identifier: string };
  enrolmentId: string;
  getAttempt(): Promise<Attempt>;
  /** The chosen indexes that the server holds, in question order. */
  getStoredChoices(): Promise<number[]>;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Answers consecutive questions, and stays on the last of them. */
export async function answerQuestions(
  page: Page,
  letters: string[],
): Promise<void> {
  for (const [index, letter] of letters.entries()) {
    if (index > 0) {
      await pressButton(page, 'Next');
    }
    await page.getByRole('radio', { name: `${letter}.` }).click();
  }
}

/** Adds `exam`: a 60-minute unproctored exam of 10 questions, started in `page`. */
export const test = baseTest.extend<{ exam: RunningExam }>({
  exam: async ({ page, server, signInStudent }, provide) => {
    const student = await server.fixtures.createStudent();
    const { session } = await server.fixtures.createScheduledExam();
    const { id: enrolmentId } = await server.fixtures.createEnrolment({
      studentId: student.id,
      sessionId: session.id,
    });
    const client = await server.signInStudent(student);
    await signInStudent(student);
    await page.goto(`/get-ready/${enrolmentId}`);
    await pressButton(page, 'Start');
    await expect(page.getByText('All answers saved')).toBeVisible();
    // The player's path is also the attempt's path in the API.
    const { pathname } = new URL(page.url());
    const getAttempt = async (): Promise<Attempt> =>
      (await client.get(pathname)).body;

    await provide({
      student,
      enrolmentId,
      getAttempt,
      async getStoredChoices() {
        const { questionOrder, responses } = await getAttempt();
        return questionOrder.flatMap(
          id =>
            responses.find(({ questionId }) => questionId === id)
              ?.chosenIndex ?? [],
        );
      },
    });
  },
});
