import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import {
  repeatEvent,
  startCandidate,
} from '../../server/test/proctoring/proctoringHelpers.ts';
import { startExamAttempt } from '../../server/test/support/candidate.ts';
import { clickButton } from '../support/pageSteps.ts';
import { getStatValue, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff('reviewer'));

function getReviewedName(page) {
  return page
    .getByRole('region', { name: 'Attempt under review' })
    .getByRole('heading');
}

/** The queue is Rohan (two faces), Sara (no face) and Dev (loud audio). */
async function openQueue(page, server) {
  const scheduledExam = await server.fixtures.createScheduledExam({
    proctored: true,
  });
  const eventsByName = {
    'Dev Kumar': repeatEvent('loudAudio', 1),
    'Rohan Verma': repeatEvent('multipleFaces', 1),
    'Sara Joseph': repeatEvent('noFace', 3),
  };
  for (const [name, events] of Object.entries(eventsByName)) {
    const candidate = await startCandidate(server, scheduledExam, { name });
    await candidate.sendEvents(events);
    await candidate.submitAttempt();
  }
  await page.goto(`/admin/proctoring/${scheduledExam.session.id}`);
  await expect(getReviewedName(page)).toHaveText('Rohan Verma');
}

test('C clears the attempt and opens the next', async ({ page, server }) => {
  await openQueue(page, server);
  await page.keyboard.press('j');
  await expect(getReviewedName(page)).toHaveText('Sara Joseph');

  await page.keyboard.press('c');

  await expect(getReviewedName(page)).toHaveText('Dev Kumar');
  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Rohan Verma',
    'Dev Kumar',
  ]);
});

test('a flag that arrives while the attempt is open needs a second clearance', async ({
  page,
  server,
}) => {
  const scheduledExam = await server.fixtures.createScheduledExam({
    proctored: true,
  });
  const candidate = await startCandidate(server, scheduledExam);
  await candidate.sendEvents(repeatEvent('loudAudio', 1));
  await page.goto(`/admin/proctoring/${scheduledExam.session.id}`);
  await expect(getReviewedName(page)).toHaveText('Ananya Rao');
  await candidate.sendEvents(repeatEvent('multipleFaces', 1));

  await page.keyboard.press('c');
  await expect(page.getByText('New flags arrived while')).toBeVisible();
  await clickButton(page, 'Clear and next');

  await expect(page.getByText('Ananya Rao has been cleared.')).toBeVisible();
});

test('holding C clears only one attempt', async ({ page, server }) => {
  await openQueue(page, server);
  await page.keyboard.down('c');
  await expect(getReviewedName(page)).toHaveText('Sara Joseph');

  await page.keyboard.down('c');
  await page.keyboard.up('c');
  await page.keyboard.press('j');

  await expect(getReviewedName(page)).toHaveText('Dev Kumar');
  await page.reload();
  // Opening an attempt writes an audit row, which must not race the next test's reset.
  await expect(getReviewedName(page)).toHaveText('Dev Kumar');
  await expect(getStatValue(page, 'Left to review')).toHaveText('2');
});

test('D disqualifies with a typed reason, by keyboard alone', async ({
  page,
  server,
}) => {
  await openQueue(page, server);

  await page.keyboard.press('d');
  await expect(page.getByLabel('Reason')).toBeFocused();
  await page.keyboard.type('A second child dictated.');
  await page.keyboard.press('Enter');
  await expect(getReviewedName(page)).toHaveText('Sara Joseph');
  await page.getByLabel('Filter by verdict').selectOption('Disqualified');

  await expect(getReviewedName(page)).toHaveText('Rohan Verma');
  await expect(page.getByText('A second child dictated.')).toBeVisible();
});

test('each opened attempt is audited once', async ({ page, server }) => {
  await openQueue(page, server);

  await clickButton(page, 'Clear and next');
  await expect(getReviewedName(page)).toHaveText('Sara Joseph');

  const administrator = await server.signInStaff();
  const { body } = await administrator.get(
    '/admin/audit-entries?action=attempt.viewed',
  );
  expect(body.items.map(entry => entry.student.name)).toEqual([
    'Sara Joseph',
    'Rohan Verma',
  ]);
});

test.describe('the timeline', () => {
  test.beforeEach(async ({ page, server }) => {
    const scheduledExam = await server.fixtures.createScheduledExam({
      proctored: true,
    });
    const candidate = await startCandidate(server, scheduledExam);
    const jpeg = await sharp({
      create: { width: 320, height: 240, channels: 3, background: 'gray' },
    })
      .jpeg()
      .toBuffer();
    for (const type of ['referencePhoto', 'snapshot', 'multipleFaces']) {
      const id = randomUUID();
      await candidate.sendEvents([{ id, type }]);
      await candidate.uploadFile(id, jpeg);
    }
    await page.goto(`/admin/proctoring/${scheduledExam.session.id}`);
    await expect(getReviewedName(page)).toHaveText('Ananya Rao');
  });

  test('shows the reference photo', async ({ page }) => {
    await expect(page.getByAltText('before the exam')).toHaveJSProperty(
      'naturalWidth',
      320,
    );
  });

  test('opens on the main flag', async ({ page }) => {
    await expect(page.getByRole('figure', { name: 'Two faces' })).toBeVisible();
  });

  test('moves to the previous snapshot with the left arrow key', async ({
    page,
  }) => {
    await page.keyboard.press('ArrowLeft');

    await expect(page.getByRole('figure', { name: 'Snapshot' })).toBeVisible();
  });
});

test.describe('a late upload', () => {
  test.beforeEach(async ({ page, server }) => {
    server.clock.setTime('2027-01-17T10:00:00+05:30');
    const candidate = await startExamAttempt(server);
    await candidate.saveResponses([candidate.createResponse(0, 0)]);
    const lateResponses = [
      candidate.createResponse(1, 0),
      candidate.createResponse(2, 0),
    ];
    server.clock.setTime('2027-01-17T18:00:00+05:30');
    await candidate.saveResponses(lateResponses);
    await page.goto(`/admin/proctoring/${candidate.session.id}`);
  });

  test('shows both scores', async ({ page }) => {
    await expect(
      page.getByText('Score 1 on time, 3 with the late upload'),
    ).toBeVisible();
  });

  test('is undone by restoring the earlier answers', async ({ page }) => {
    await clickButton(page, 'Restore earlier answers…');
    await submitDialog(page, 'Restore answers', {
      Reason: 'The phone was online all day.',
    });

    await expect(page.getByText('Score 1 · Green Valley School')).toBeVisible();
  });
});
