import { expect, test } from './support/test.ts';

test.beforeEach(async ({ server, signInStudent }) =>
  signInStudent(await server.fixtures.createStudent()),
);

test('a reload keeps the screen and its page title', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');

  await page.reload();

  await expect(
    page.getByRole('tab', { name: 'Settings', selected: true }),
  ).toBeVisible();
  await expect(page).toHaveTitle('Settings · Padak');
});

test('the side rail stays beside a stack screen from 900 wide', async ({
  page,
}) => {
  await page.setViewportSize({ width: 900, height: 700 });
  await page.goto('/settings/profile');

  await page.getByRole('tab', { name: 'Results' }).click();

  await expect(page).toHaveURL('/results');
});

test.describe('without the service worker', () => {
  test.use({
    serviceWorkers: 'block',
    expectedConsoleProblem: /ERR_FAILED|Service Worker/,
  });

  test('Retry loads a screen whose code failed to download', async ({
    page,
  }) => {
    await page.route('**/StackScreen-*.js', route => route.abort(), {
      times: 1,
    });
    await page.goto('/help');

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(
      page.getByRole('heading', { name: 'Help', level: 1 }),
    ).toBeVisible();
  });
});
