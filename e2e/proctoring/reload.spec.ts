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

test('keeps an update waiting while the exam runs', async ({
  page,
  startExam,
}) => {
  await startExam();
  await waitForServiceWorker(page);
  const timeOrigin = await page.evaluate(() => performance.timeOrigin);

  // Another script URL makes the browser install the worker as a new version.
  const registration = await page.evaluateHandle(() =>
    navigator.serviceWorker.register('/serviceWorker.js?release=2'),
  );

  await expect
    .poll(() => registration.evaluate(({ waiting }) => waiting?.state))
    .toBe('installed');
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(timeOrigin);
});

test('opens the app while a proxy answers 502', async ({ context, page }) => {
  await page.goto('/');
  await waitForServiceWorker(page);
  await context.route('**/sign-in', route => route.fulfill({ status: 502 }));
  const proxyResponse = context.waitForEvent(
    'response',
    response => response.status() === 502,
  );

  const response = await page.goto('/sign-in');

  await proxyResponse;
  expect(response.status()).toBe(200);
});

for (const path of ['/api/v1/time', '/admin/']) {
  test(`leaves ${path} to the server`, async ({ page }) => {
    await page.goto('/');
    await waitForServiceWorker(page);

    const response = await page.goto(path, { waitUntil: 'commit' });

    expect(response.fromServiceWorker()).toBe(false);
  });
}
