import { expect, test } from './player/playerTest.ts';
import { waitForServiceWorker } from './support/pageSteps.ts';

test('keeps an update waiting while the exam runs', async ({
  page,
  exam: _exam,
}) => {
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
