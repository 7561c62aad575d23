import { buffer } from 'node:stream/consumers';
import { sitExam } from '../../server/test/results/cohort.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { listAxeViolations } from '../support/axe.ts';
import { answerQuestions } from '../player/playerSteps.ts';
import { clickButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';

/** Ananya is third of four in India, second of three in Karnataka and first of two in her class. */
function sitRankedExam(server: TestServer) {
  return sitExam(server, 5, {
    Meera: {
      answers: 'AAAAA',
      name: 'Meera Nair',
      state: 'Kerala',
      showNameOnLeaderboard: true,
    },
    Kabir: { answers: 'AAAAB', school: 'Lake Side School' },
    Ananya: 'AAAB-',
    Zoya: 'ABBBB',
  });
}

test('acceptance 3: a mock of 6 right, 2 wrong and 2 blank shows score 6 and accuracy 75%', async ({
  page,
  server,
  signInStudent,
}) => {
  const paper = await server.fixtures.createPaper({
    marksCorrect: 1,
    marksWrong: 0,
    sections: [{ questions: 10 }],
  });
  await signInStudent(await server.fixtures.createStudent());
  await page.goto(`/practice/mocks/${paper.id}`);

  await clickButton(page, 'Start test');
  await answerQuestions(page, [...'AAAAAABB']);
  await clickButton(page, 'Submit');
  await clickButton(page, 'Submit test');
  await clickButton(page, 'See my analysis');

  await expect(
    page.getByRole('img', { name: 'Score 6 out of 10' }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: '75% accuracy' })).toBeVisible();
});

test('acceptance 10: the results list shows published, with percentile and ranks, after resultsAt', async ({
  page,
  server,
  signInStudent,
}) => {
  const cohort = await sitRankedExam(server);
  await signInStudent(cohort.candidates.Ananya.student);
  await page.goto('/results');
  await expect(page.getByText('Awaiting results')).toBeVisible();

  await cohort.publishResults();
  await page.reload();

  await expect(page.getByText('Published')).toBeVisible();
  for (const name of [
    '50 percentile',
    'India rank: 3 of 4',
    'State rank: 2 of 3',
    'Class rank: 1 of 2',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
});

test("a downloaded certificate's link verifies it for a visitor who is not signed in", async ({
  page,
  server,
  signInStudent,
  openDevice,
}) => {
  const cohort = await sitRankedExam(server);
  await cohort.publishResults();
  await signInStudent(cohort.candidates.Meera.student);
  await page.goto(`/results/${cohort.candidates.Meera.attemptId}`);

  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Share certificate');
  const pdf = await buffer(await (await downloadPromise).createReadStream());
  const visitorPage = await openDevice();
  await visitorPage.goto(
    pdf.toString('latin1').match(/\/URI \((http.+?)\)/)?.[1] ?? '',
  );

  await expect(
    visitorPage.getByRole('heading', { name: 'This certificate is genuine' }),
  ).toBeVisible();
  await expect(visitorPage.getByText('M. N.')).toBeVisible();
});

test('a question answered correctly from the feedback leaves My mistakes', async ({
  page,
  server,
  signInStudent,
}) => {
  const cohort = await sitRankedExam(server);
  const { student, attemptId, client } = cohort.candidates.Ananya;
  await cohort.publishResults();
  await signInStudent(student);
  await page.goto(`/results/${attemptId}`);

  await clickButton(page, 'Practise these 2 questions');
  await answerQuestions(page, ['A']);
  await clickButton(page, 'Show answer');

  await expect
    .poll(async () => (await client.get('/mistakes')).body.items[0].questionIds)
    .toEqual([cohort.paper.questions[4]?.id]);
});

test('the result screens have no accessibility violations', async ({
  page,
  server,
  signInStudent,
}) => {
  test.slow();
  const cohort = await sitRankedExam(server);
  const { student, attemptId } = cohort.candidates.Ananya;
  await cohort.publishResults();
  await signInStudent(student);
  const loadedTextByPath = {
    '/results': 'Your scores',
    [`/results/${attemptId}`]: 'How everyone scored',
    [`/results/${attemptId}/review`]: 'Question 1 of 5',
    [`/leaderboards/${cohort.session.id}`]: 'of 4 students',
    '/practice/mistakes': 'Start practising',
  };

  for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
    await page.goto(path);
    await expect(page.getByText(loadedText)).toBeVisible();

    expect(await listAxeViolations(page), path).toEqual([]);
  }
});
