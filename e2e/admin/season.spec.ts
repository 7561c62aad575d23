import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { answerQuestions } from '../player/playerSteps.ts';
import { clickButton } from '../support/pageSteps.ts';
import {
  getPageTitle,
  getStatValue,
  openSection,
  submitDialog,
} from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../../server');

// The last key is wrong: the answer is A.
const QUESTION_FILE = `Question,A,B,C,Answer
What is 6 × 7?,42,48,36,A
What is half of 90?,40,45,55,B
Which number is prime?,13,15,21,C`;

/** Returns the invitation link that the command prints. */
async function runCreateAdministrator({ DATABASE_URL, PUBLIC_URL }) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      'src/cli/createAdministrator.ts',
      '--email=kavita@example.com',
      '--name=Kavita Menon',
    ],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL, PUBLIC_URL },
    },
  );
  return stdout.match(/http\S+/)[0];
}

async function enrolNewStudent(server, name) {
  const student = await server.fixtures.createStudent({ name });
  const client = await server.signInStudent(student);
  const [session] = (await client.get('/sessions')).body.items;
  const { body: enrolment } = await client.post('/enrolments', {
    sessionId: session.id,
  });
  return { student, client, enrolment };
}

async function sitExamThroughApi(server, { client, enrolment }, chosenIndexes) {
  const id = randomUUID();
  const deviceId = 'phone';
  await client.post('/attempts', { id, deviceId, enrolmentId: enrolment.id });
  const { questions } = (await client.get(`/attempts/${id}/paper`)).body;
  const submittedAt = server.clock.getNow();
  const responses = questions.map((question, index) => ({
    questionId: question.id,
    chosenIndex: chosenIndexes[index],
    updatedAt: submittedAt,
  }));
  await client
    .post(`/attempts/${id}/submit`, {
      deviceId,
      submittedAt,
      reason: 'manual',
      responses,
    })
    .expect(200);
}

test('a season runs from an empty database to a revised rank', async ({
  openDevice,
  page,
  server,
  signInStudent,
}) => {
  test.slow();
  // The command dates its invitation by the system clock, so the season lies before any present time.
  server.clock.setTime('2026-01-18T08:00:00+05:30');
  const ananyaPhone = await openDevice({
    viewport: { width: 390, height: 844 },
  });

  await test.step('the first administrator comes from the command line', async () => {
    await page.goto(await runCreateAdministrator(server.dependencies.config));
    await page.getByLabel('New password').fill('a long enough password');
    await clickButton(page, 'Accept invitation');
    await expect(page.getByText('Start your first season')).toBeVisible();
  });

  await test.step('she adds an exam', async () => {
    await openSection(page, 'Exams');
    await clickButton(page, 'New exam');
    await submitDialog(page, 'Add exam', {
      Title: 'Mathematics Olympiad',
      Subject: 'Mathematics',
      Code: 'MATH',
      Description: 'Numbers and reasoning.',
    });
  });

  await test.step('she imports and publishes its paper', async () => {
    await page.goto('/admin/papers/import');
    await page.getByLabel('Question file').setInputFiles({
      name: 'questions.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(QUESTION_FILE),
    });
    await clickButton(page, 'Continue');
    await page.getByLabel('Title').fill('Round one');
    await page
      .getByLabel('Exam', { exact: true })
      .selectOption('Mathematics Olympiad');
    await page.getByLabel('Class', { exact: true }).selectOption('Class 6');
    await clickButton(page, 'Import 3 questions');
    await clickButton(page, 'Publish…');
    await submitDialog(page, 'Publish');
  });

  await test.step('she schedules it', async () => {
    await openSection(page, 'Sessions');
    await page.getByRole('link', { name: 'Schedule sessions' }).click();
    await page
      .getByLabel('Exam', { exact: true })
      .selectOption('Mathematics Olympiad');
    await page.getByRole('checkbox', { name: 'Class 6' }).check();
    await page.getByLabel('Start (IST)').fill('2026-01-18T10:00');
    await page.getByLabel('Results (IST)').fill('2026-01-25T10:00');
    await page.getByRole('switch', { name: 'Proctored' }).uncheck();
    await clickButton(page, 'Schedule session');
    await expect(page.getByRole('row', { name: 'Class 6' })).toContainText(
      'Round one',
    );
  });

  await test.step('three students enrol and sit it, one of them in the app', async () => {
    const ananya = await enrolNewStudent(server, 'Ananya Rao');
    const kabir = await enrolNewStudent(server, 'Kabir Shah');
    const rohan = await enrolNewStudent(server, 'Rohan Verma');
    server.clock.setTime('2026-01-18T10:00:00+05:30');
    await sitExamThroughApi(server, kabir, [0, 1, 2]);
    await sitExamThroughApi(server, rohan, [0, 1, 2]);
    await signInStudent(ananya.student, ananyaPhone);
    await ananyaPhone.goto(`/get-ready/${ananya.enrolment.id}`);
    await clickButton(ananyaPhone, 'Start');
    await answerQuestions(ananyaPhone, ['A', 'B', 'A']);
    await clickButton(ananyaPhone, 'Submit');
    await clickButton(ananyaPhone, 'Submit exam');
    await expect(
      ananyaPhone.getByRole('heading', { name: 'Well done' }),
    ).toBeVisible();
  });

  await test.step('the monitor counts their submissions', async () => {
    await openSection(page, 'Live monitor');
    await page.getByRole('link', { name: 'Class 6' }).click();
    await expect(getStatValue(page, 'Submitted')).toHaveText('3');
  });

  await test.step('she disqualifies one', async () => {
    server.clock.setTime('2026-01-18T15:00:00+05:30');
    await page.goto('/admin/proctoring');
    await page.getByRole('link', { name: 'Class 6' }).click();
    await expect(getPageTitle(page)).toHaveText('Proctoring review');
    await page.getByLabel('Filter by verdict').selectOption('Not flagged');
    await page.getByRole('link', { name: 'Rohan Verma' }).click();
    await expect(
      page.getByRole('heading', { name: 'Rohan Verma' }),
    ).toBeVisible();
    await clickButton(page, 'Disqualify…');
    await submitDialog(page, 'Disqualify', { Reason: 'An adult answered.' });
  });

  await test.step('she publishes, and a student sees her rank', async () => {
    await openSection(page, 'Results');
    await page.getByRole('link', { name: 'Class 6' }).click();
    await clickButton(page, 'Publish now…');
    await submitDialog(page, 'Publish results');
    await server.runJobs();
    await expect(page.getByText('Version 1 is live')).toBeVisible();

    await ananyaPhone.goto('/results');
    await ananyaPhone
      .getByRole('button', { name: 'Mathematics Olympiad' })
      .click();
    await expect(ananyaPhone).toHaveURL(/results\/.+/);
    await expect(
      ananyaPhone.getByRole('group', { name: 'India rank: 2 of 2' }),
    ).toBeVisible();
  });

  await test.step('she corrects a key and republishes', async () => {
    await page.getByRole('tab', { name: 'Questions' }).click();
    await clickButton(
      page.getByRole('row', { name: 'Which number is prime?' }),
      'Correct key…',
    );
    await page.getByRole('checkbox', { name: 'A. 13' }).check();
    await submitDialog(page, 'Save and preview', { Reason: '21 is 3 × 7.' });
    await server.runJobs();
    await expect(getStatValue(page, 'Ranks that move')).toHaveText('2');
    await clickButton(page, 'Republish…');
    await submitDialog(page, 'Republish', {
      Reason: 'Question 3 had the wrong key.',
    });
    await server.runJobs();
    await expect(page.getByText('Version 2 is live')).toBeVisible();
  });

  await test.step('the student sees her revised rank', async () => {
    await ananyaPhone.reload();
    await expect(
      ananyaPhone.getByRole('group', { name: 'India rank: 1 of 2' }),
    ).toBeVisible();
    await expect(
      ananyaPhone.getByText('Your rank in India went from 2 to 1.'),
    ).toBeVisible();
  });
});
