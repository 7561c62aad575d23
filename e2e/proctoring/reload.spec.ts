import { responses } from '../../server/src/db/schema/index.ts';
import { waitForServiceWorker } from '../support/pageSteps.ts';
import { expect, leaveTab, test } from './proctoredTest.ts';

test('resumes the exam after a reload during an outage, and after it', async ({
  context,
  page,
  server,
  startExam,
  listEvents,
}) => {
  const secondOption = page.getByRole('radio', { name: /^B\./ });
  await startExam();
  await waitForServiceWorker(page);
  await expect.poll(() => listEvents('snapshot')).toHaveLength(1);

  await context.setOffline(true);
  await secondOption.click();
  await expect(secondOption).toBeChecked();
  await page.reload();
  await expect(secondOption).toBeChecked();
  await expect(page.getByText(/^Saving offline/)).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(secondOption).toBeChecked();
  await expect
    .poll(() => server.dependencies.database.select().from(responses))
    .toMatchObject([{ chosenIndex: 1 }]);
});

test.describe('a reload under 10 seconds', () => {
  test('leaves the background count unchanged', async ({
    page,
    startExam,
    listEvents,
  }) => {
    await startExam();
    await leaveTab(page, 2);
    await expect.poll(() => listEvents('appBackgrounded')).toHaveLength(2);

    await page.reload();
    await expect(page.getByText('Question 1 of 10')).toBeVisible();
    await leaveTab(page, 1);

    await expect(
      page.getByText('You have left the exam 3 times'),
    ).toBeVisible();
  });
});
