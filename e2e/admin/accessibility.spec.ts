import {
  repeatEvent,
  startCandidate,
} from '../../server/test/proctoring/proctoringHelpers.ts';
import { expect, FIXTURE_PASSWORD, test } from '../support/test.ts';
import {
  clickButton,
  getPageTitle,
  listAxeViolations,
} from './consoleSteps.ts';

/** Returns the path of every page, each with something to show. */
async function createSeason(server) {
  const administrator = await server.signInStaff();
  const scheduledExam = await server.fixtures.createScheduledExam({
    proctored: true,
    paper: { sections: [{ questions: 2 }] },
  });
  const { id: sessionId, examId } = scheduledExam.session;
  await administrator.put(`/admin/exams/${examId}/syllabi/1`, {
    sections: [{ name: 'Numbers', topics: ['Counting'] }],
  });
  const candidate = await startCandidate(server, scheduledExam);
  await candidate.sendEvents(repeatEvent('multipleFaces', 2));
  await candidate.submitAttempt(1);
  server.clock.advanceSeconds(8 * 24 * 3600);
  await server.runJobs();
  await administrator.put(
    `/admin/sessions/${sessionId}/key-corrections/${scheduledExam.paper.questions[0].id}`,
    { rule: 'dropped', reason: 'It was ambiguous.' },
  );
  await server.runJobs();
  await candidate.client.post('/deletion-requests', {
    password: FIXTURE_PASSWORD,
  });
  const nextSession = await server.fixtures.createSession({ examId });
  return [
    'sign-in',
    'reset-password',
    'accept-invitation#token',
    'overview',
    'exams',
    `exams/${examId}`,
    'sessions',
    `sessions/new?examId=${examId}&classLevel=6`,
    `sessions/${nextSession.id}`,
    'monitor',
    `monitor/${sessionId}`,
    'proctoring',
    `proctoring/${sessionId}`,
    'results',
    ...['scores', 'questions', 'ranks', 'versions'].map(
      tab => `results/${sessionId}?tab=${tab}`,
    ),
    'students',
    `students/${candidate.student.id}`,
    'deletion-requests',
    'staff',
    'audit-log',
    'unknown',
  ];
}

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
]) {
  test(`every page passes axe and fits ${width} wide in the ${colorScheme} theme`, async ({
    page,
    server,
    signInStaff,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width, height: 800 });
    await signInStaff();

    for (const path of await createSeason(server)) {
      await page.goto(`/admin/${path}`);
      await expect(getPageTitle(page)).toBeVisible();
      await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
      ).toHaveCount(0);

      expect.soft(await listAxeViolations(page), path).toEqual([]);
      expect
        .soft(
          await page.evaluate(() => document.documentElement.scrollWidth),
          path,
        )
        .toBe(width);
    }
  });
}

test('a dialog with field errors passes axe', async ({ page, signInStaff }) => {
  await signInStaff();
  await page.goto('/admin/staff');

  await clickButton(page, 'Invite');
  await clickButton(page, 'Send invitation');
  await expect(page.getByText('Enter a name.')).toBeVisible();

  expect(await listAxeViolations(page)).toEqual([]);
});
