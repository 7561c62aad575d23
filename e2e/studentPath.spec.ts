import { enrolCandidate } from '../server/test/support/candidate.ts';
import { signIn, signUp } from './accounts/accountSteps.ts';
import { answerQuestions } from './player/playerSteps.ts';
import { clickButton } from './support/pageSteps.ts';
import { expect, test } from './support/test.ts';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

/** An open exam of 4 questions with a mock, already submitted by students who scored 4, 3 and 1. */
async function createOpenExam(server) {
  const exam = await server.fixtures.createScheduledExam({
    enrolmentClosesAt: new Date(Date.now() + 15 * 60_000),
    paper: { sections: [{ questions: 4 }] },
  });
  await server.fixtures.createPaper({ examId: exam.session.examId });
  for (const [score, profile] of [
    [4, { state: 'Kerala', city: 'Kochi' }],
    [3, { school: 'Model School' }],
    [1, {}],
  ]) {
    const candidate = await enrolCandidate(server, exam, profile);
    await candidate.startAttempt();
    await candidate.submitAttempt({
      responses: Array.from({ length: score }, (_, index) =>
        candidate.createResponse(index, 0),
      ),
    });
  }
  return exam.session;
}

test('a new student signs up, practises, sits an exam and reads a ranked result', async ({
  page,
  server,
  waitForCode,
}) => {
  test.slow();
  const session = await createOpenExam(server);
  await page.goto('/');

  await test.step('sign up and enrol', async () => {
    await signUp(page, 6, waitForCode);
    await clickButton(page, 'Browse exams');
    await page.getByRole('button', { name: 'Mathematics Olympiad' }).click();
    await clickButton(page, 'Enrol');
    await expect(page.getByText('You are enrolled')).toBeVisible();
  });

  await test.step('take a mock and read its analysis', async () => {
    await clickButton(page, 'Mock tests');
    await clickButton(page, 'Start: Mock test 1');
    await clickButton(page, 'Start test');
    await answerQuestions(page, ['A', 'A', 'A', 'B']);
    await clickButton(page, 'Submit');
    await clickButton(page, 'Submit test');
    await clickButton(page, 'See my analysis');
    await expect(
      page.getByRole('group', { name: '75% accuracy' }),
    ).toBeVisible();
  });

  await test.step('sit the exam', async () => {
    await page.goto('/');
    await clickButton(page, 'Go to exam');
    await clickButton(page, 'Start');
    await answerQuestions(page, ['A', 'A', 'C']);
    await clickButton(page, 'Submit');
    await clickButton(page, 'Submit exam');
    await expect(
      page.getByRole('heading', { name: 'Well done, Kabir!' }),
    ).toBeVisible();
  });

  await test.step('sign in a week later and read the published result', async () => {
    server.clock.setTime(session.resultsAt);
    await server.runJobs();
    await page.goto('/results');
    await signIn(page, '98765 43210', 'mango-season');
    for (const name of [
      '50 percentile',
      'India rank: 3 of 4',
      'State rank: 2 of 3',
      'Class rank: 1 of 2',
    ]) {
      await expect(page.getByRole('group', { name })).toBeVisible();
    }
  });
});
