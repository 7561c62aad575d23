import { listAxeViolations } from '../support/axe.ts';
import { clickButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { fillField } from './accountSteps.ts';

async function listViolations(page, heading) {
  await expect(
    page.getByRole('heading', { name: heading, exact: true }),
  ).toBeVisible();
  return listAxeViolations(page);
}

test('finds no accessibility violation at sign-in', async ({ page }) => {
  await page.goto('/');

  expect(await listViolations(page, 'Padak')).toEqual([]);
});

test('finds no accessibility violation at code entry', async ({ page }) => {
  await page.goto('/sign-up');
  await fillField(page, 'Mobile number or email', '98765 43210');
  await fillField(page, 'Password', 'mango-season');
  await clickButton(page, 'Send code');

  expect(await listViolations(page, 'Enter your code')).toEqual([]);
});

for (const [path, heading] of [
  ['/settings', 'Preferences'],
  ['/settings/profile', 'About the school'],
  ['/settings/add-child', 'What we keep'],
]) {
  test(`finds no accessibility violation at ${path}`, async ({
    page,
    server,
    signInStudent,
  }) => {
    await signInStudent(await server.fixtures.createStudent());
    await page.goto(path);

    expect(await listViolations(page, heading)).toEqual([]);
  });
}
