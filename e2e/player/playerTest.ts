import type { Attempt } from '../../server/src/modules/attempts/attempts.schemas.ts';
import { clickButton } from '../support/pageSteps.ts';
import { test as baseTest, expect } from '../support/test.ts';

export { expect };

interface RunningExam {
  student: { id: string; identifier: string };
  enrolmentId: string;
  getAttempt(): Promise<Attempt>;
  /** The chosen indexes that the server holds, in question order. */
  getStoredChoices(): Promise<number[]>;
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
    await clickButton(page, 'Start');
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
