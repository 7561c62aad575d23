import { enrolCandidate } from '../../server/test/support/candidate.ts';
import { clickButton } from '../support/pageSteps.ts';
import { getStatValue, sitExam, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

let inProgressCandidates;

test.beforeEach(async ({ page, server, signInStaff }) => {
  const scheduledExam = await server.fixtures.createScheduledExam();
  const rohan = await enrolCandidate(server, scheduledExam, {
    name: 'Rohan Verma',
  });
  await rohan.startAttempt();
  server.clock.advanceSeconds(300);
  const sara = await enrolCandidate(server, scheduledExam, {
    name: 'Sara Joseph',
  });
  await sara.startAttempt();
  inProgressCandidates = [rohan, sara];
  await sitExam(server, scheduledExam, 'Kabir Shah', [0]);
  await enrolCandidate(server, scheduledExam, { name: 'Meera Iyer' });
  await signInStaff();
  await page.goto(`/admin/monitor/${scheduledExam.session.id}`);
});

async function listAllowedMinutes() {
  const attempts = await Promise.all(
    inProgressCandidates.map(candidate => candidate.getAttemptRow()),
  );
  return attempts.map(
    ({ startedAt, deadline }) => (deadline - startedAt) / 60_000,
  );
}

test('the monitor counts the students in each state', async ({ page }) => {
  await expect(getStatValue(page, 'Enrolled')).toHaveText('4');
  await expect(getStatValue(page, 'In progress')).toHaveText('1');
  await expect(getStatValue(page, 'Disconnected')).toHaveText('1');
  await expect(getStatValue(page, 'Submitted')).toHaveText('1');
});

test('a student found by search gets extra time alone', async ({ page }) => {
  await page.getByLabel('Search students').fill('rohan');
  await expect(page.getByRole('row')).toHaveCount(2);

  await clickButton(page, 'Extra time…');
  await submitDialog(page, 'Give extra time', {
    'Time to add (minutes)': '15',
    Reason: 'Power cut.',
  });

  expect(await listAllowedMinutes()).toEqual([75, 60]);
});

test('everyone gets extra time', async ({ page }) => {
  await clickButton(page, 'Extra time for everyone…');
  await submitDialog(page, 'Give extra time', { Reason: 'Slow start.' });

  expect(await listAllowedMinutes()).toEqual([70, 70]);
});

test('a reopened attempt is in progress again', async ({ page }) => {
  const row = page.getByRole('row', { name: 'Kabir Shah' });

  await clickButton(row, 'Reopen…');
  await submitDialog(page, 'Reopen attempt', {
    Reason: 'Submitted by mistake.',
  });

  await expect(row).toContainText('In progress');
});

test.describe('after a failed refresh', () => {
  test.beforeEach(async ({ page }) => {
    await expect(page.getByRole('row')).toHaveCount(5);
    await expect(getStatValue(page, 'Enrolled')).toHaveText('4');
    await page.route(/\/(monitor|candidates)(\?|$)/, route => route.abort());
    await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));
    // Counts the hidden warning too, so both queries have failed.
    await expect(page.getByText('Not updated since')).toHaveCount(2);
  });

  test.afterEach(({ page }) => page.unrouteAll());

  test('the monitor shows one warning', async ({ page }) => {
    await expect(
      page.getByText('Not updated since').filter({ visible: true }),
    ).toHaveCount(1);
  });

  test('a retry refreshes the counts and the list', async ({ page }) => {
    await page.unrouteAll();

    await clickButton(page, 'Retry');

    // Shorter than the poll interval, which would also refresh both.
    await expect(page.getByText('Not updated since')).toHaveCount(0, {
      timeout: 5_000,
    });
  });
});
