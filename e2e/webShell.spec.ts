import { expect, test } from './support/test.ts';

test('sends a signed-out visitor to the sign-in screen', async ({ page }) => {
  await page.goto('/');

  await expect(page).toHaveURL('/sign-in');
});

test('opens a linked tab for a signed-in student', async ({
  page,
  server,
  signInStudent,
}) => {
  await signInStudent(await server.fixtures.createStudent());

  await page.goto('/practice');

  await expect(
    page.getByRole('tab', { name: 'Practice', selected: true }),
  ).toBeVisible();
});

test('serves every icon of the web app manifest', async ({ request }) => {
  const { icons } = await (await request.get('/manifest.webmanifest')).json();

  const responses = await Promise.all(icons.map(icon => request.get(icon.src)));

  expect(responses.map(response => response.status())).toEqual([200, 200, 200]);
});
