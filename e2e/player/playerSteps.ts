import { expect, type Page } from '@playwright/test';
import type { QuestionRow } from '../../server/src/db/schema/index.ts';
import type { Attempt } from '../../server/src/modules/attempts/attempts.schemas.ts';
import {
  createImageRow,
  insertImage,
} from '../../server/src/modules/papers/images/images.service.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { test as baseTest } from '../support/test.ts';

const FIGURE_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="120" height="80"><circle cx="60" cy="40" r="30"/></svg>';

interface RunningExam {
  student: { id: string; identifier: string };
  enrolmentId: string;
  getAttempt(): Promise<Attempt>;
  /** The chosen indexes that the server holds, in question order. */
  getStoredChoices(): Promise<number[]>;
}

export async function createFigure(
  server: TestServer,
): Promise<NonNullable<QuestionRow['image']>> {
  const imageRow = await createImageRow(Buffer.from(FIGURE_SVG));
  await insertImage(server.dependencies.database, imageRow);
  return { id: imageRow.id, width: 120, height: 80, description: 'A circle' };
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
