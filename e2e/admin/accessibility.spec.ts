import {
  repeatEvent,
  startCandidate,
} from '../../server/test/proctoring/proctoringHelpers.ts';
import { listAxeViolations } from '../support/axe.ts';
import { clickButton } from '../support/pageSteps.ts';
import { getPageTitle } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

/** Returns the paths of the three most complex pages. The screenshot run checks every page. */
async function createPagePaths(server) {
  const scheduledExam = await server.fixtures.createScheduledExam({
    proctored: true,
    paper: { sections: [{ questions: 2 }] },
  });
  const candidate = await startCandidate(server, scheduledExam);
  await candidate.sendEvents(repeatEvent('multipleFaces', 2));
  await candidate.submitAttempt(1);
  const draft = await server.fixtures.createPaper({
    examId: scheduledExam.session.examId,
    publishedAt: null,
    sections: [{ questions: 2 }],
  });
  return [
    'overview',
    `papers/${draft.id}`,
    `proctoring/${scheduledExam.session.id}`,
  ];
}

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
]) {
  test(`pages pass axe and fit ${width} wide in the ${colorScheme} theme`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });

    for (const path of await createPagePaths(server)) {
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

test('a dialog with field errors passes axe', async ({ page }) => {
  await page.goto('/admin/staff');

  await clickButton(page, 'Invite');
  await clickButton(page, 'Send invitation');
  await expect(page.getByText('Enter a name.')).toBeVisible();

  expect(await listAxeViolations(page)).toEqual([]);
});
