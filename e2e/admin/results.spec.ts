import { readFile } from 'node:fs/promises';
import { clickButton } from '../support/pageSteps.ts';
import { getStatValue, sitExam, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

const AFTER_RESULTS_TIME = '2027-01-25T10:00:00+05:30';

let scheduledExam;
let resultsPath;

// Every key is option 0, but on the last question the stronger students chose option 1.
const STRONG_ANSWERS = [0, 0, 0, 1];
const WEAK_ANSWERS = [2, 2, 2, 0];

test.beforeEach(async ({ server, signInStaff }) => {
  server.clock.setTime('2027-01-17T10:00:00+05:30');
  scheduledExam = await server.fixtures.createScheduledExam({
    paper: { sections: [{ questions: 4 }] },
  });
  resultsPath = `/admin/results/${scheduledExam.session.id}`;
  await sitExam(server, scheduledExam, 'Ananya Rao', STRONG_ANSWERS);
  await sitExam(server, scheduledExam, 'Kabir Shah', WEAK_ANSWERS);
  await signInStaff();
});

async function openPreview(page, server) {
  server.clock.setTime('2027-01-20T10:00:00+05:30');
  await page.goto(resultsPath);
  await expect(page.getByText('Calculating the preview…')).toBeVisible();
  await server.runJobs();
}

async function openPublishedQuestions(page, server) {
  server.clock.setTime(AFTER_RESULTS_TIME);
  await server.runJobs();
  await page.goto(`${resultsPath}?tab=questions`);
}

async function dropLastQuestion(page, server) {
  await clickButton(
    page.getByRole('row', { name: 'Question 4' }),
    'Correct key…',
  );
  await page.getByRole('radio', { name: 'Drop the question' }).check();
  await submitDialog(page, 'Save and preview', { Reason: 'It was ambiguous.' });
  await server.runJobs();
}

test('an ended session is previewed when it is opened', async ({
  page,
  server,
}) => {
  await openPreview(page, server);

  await expect(getStatValue(page, 'Average')).toHaveText('2');
  await expect(
    page.getByRole('img', {
      name: '0 scored 0, 1 scored 1, 0 scored 2, 1 scored 3, 0 scored 4',
    }),
  ).toBeVisible();
});

test('a running session is previewed on request', async ({ page, server }) => {
  await page.goto(resultsPath);

  await clickButton(page, 'Calculate a preview');
  await expect(page.getByText('Calculating the preview…')).toBeVisible();
  await server.runJobs();

  await expect(getStatValue(page, 'Average')).toHaveText('2');
});

test('clearing the filters of the ranks lists every student', async ({
  page,
  server,
}) => {
  await openPublishedQuestions(page, server);
  await page.getByRole('tab', { name: 'Ranks' }).click();
  await page.getByLabel('Search by name').fill('nobody');

  await clickButton(page, 'Clear filters');

  await expect(page.getByRole('row')).toContainText([
    'Student',
    'Ananya Rao',
    'Kabir Shah',
  ]);
});

test('a key that the stronger students avoid is listed first, with a warning', async ({
  page,
  server,
}) => {
  await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      sitExam(
        server,
        scheduledExam,
        `Student ${index}`,
        index % 2 ? STRONG_ANSWERS : WEAK_ANSWERS,
      ),
    ),
  );
  await openPreview(page, server);

  await page.getByRole('tab', { name: 'Questions 1 to check' }).click();

  await expect(page.getByRole('row').nth(1)).toContainText(
    /Question 4.*Check this key.*Stronger students chose B/,
  );
});

test('held results stay unpublished after their time', async ({
  page,
  server,
}) => {
  await page.goto(resultsPath);
  await clickButton(page, 'Hold results…');
  await submitDialog(page, 'Hold results', { Reason: 'A key is disputed.' });

  server.clock.setTime(AFTER_RESULTS_TIME);
  await server.runJobs();
  await page.reload();

  await expect(
    page.getByRole('heading', { name: 'Results are on hold' }),
  ).toBeVisible();
});

test('a correction shows its impact before it is republished', async ({
  page,
  server,
}) => {
  await openPublishedQuestions(page, server);

  await dropLastQuestion(page, server);

  await expect(getStatValue(page, 'Scores that rise')).toHaveText('0');
  await expect(getStatValue(page, 'Scores that fall')).toHaveText('1');
  await expect(getStatValue(page, 'Ranks that move')).toHaveText('0');
});

test('restoring the author’s key leaves nothing to republish', async ({
  page,
  server,
}) => {
  await openPublishedQuestions(page, server);
  await dropLastQuestion(page, server);

  await clickButton(page.getByRole('row', { name: 'Dropped' }), 'Correct key…');
  await submitDialog(page, 'Restore the author’s key');

  await expect(page.getByText('Version 1 is live')).toBeVisible();
});

test('a replaced version can still be read', async ({ page, server }) => {
  await openPublishedQuestions(page, server);
  await dropLastQuestion(page, server);
  await clickButton(page, 'Republish…');
  await submitDialog(page, 'Republish', { Reason: 'Question 4 was dropped.' });
  await server.runJobs();
  await expect(page.getByText('Version 2 is live')).toBeVisible();

  await page.getByRole('tab', { name: 'Versions' }).click();
  await page.getByRole('link', { name: 'Version 1' }).click();

  await expect(page.getByRole('group', { name: 'Top score' })).toContainText(
    'Out of 4',
  );
});

test('the export downloads the students in rank order', async ({
  page,
  server,
}) => {
  await openPublishedQuestions(page, server);

  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export CSV' }).click();
  const download = await pendingDownload;

  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /Ananya Rao.*Kabir Shah/s,
  );
});
