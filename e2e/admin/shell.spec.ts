import { clickButton } from '../support/pageSteps.ts';
import { getPageTitle, getSideBar, openSection } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

for (const [role, section] of [
  ['author', 'Papers'],
  ['reviewer', 'Proctoring'],
]) {
  test(`the ${role} role sees only ${section}`, async ({
    page,
    signInStaff,
  }) => {
    await signInStaff(role);

    await page.goto('/admin/');

    await expect(getPageTitle(page)).toHaveText(section);
    await expect(getSideBar(page).getByRole('link')).toHaveText([section]);
  });
}

test('a page outside the role is refused', async ({ page, signInStaff }) => {
  await signInStaff('reviewer');

  await page.goto('/admin/students');

  await expect(getPageTitle(page)).toHaveText('No access');
});

for (const path of ['/admin/unknown', '/admin/students/not-an-id']) {
  test(`${path} is not found`, async ({ page, signInStaff }) => {
    await signInStaff();

    await page.goto(path);

    await expect(getPageTitle(page)).toHaveText('Page not found');
  });
}

test('a list that failed to load can be retried', async ({
  page,
  signInStaff,
}) => {
  await signInStaff();
  await page.route('**/api/v1/admin/staff', route => route.abort());
  await page.goto('/admin/staff');
  await expect(page.getByRole('alert')).toContainText(
    'The server can’t be reached.',
  );

  await page.unrouteAll();
  await clickButton(page, 'Retry');

  await expect(page.getByRole('row', { name: 'Kavita Menon' })).toBeVisible();
});

test('a narrow screen reaches the sections through a menu', async ({
  page,
  signInStaff,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await signInStaff();
  await page.goto('/admin/');

  await clickButton(page, 'Open the menu');
  await openSection(page, 'Staff');

  await expect(getSideBar(page)).toBeHidden();
});

test('the account menu stays in view in a short window', async ({
  page,
  signInStaff,
}) => {
  await page.setViewportSize({ width: 1280, height: 500 });
  await signInStaff();

  await page.goto('/admin/');

  await expect(
    getSideBar(page).getByRole('button', { name: 'Kavita Menon' }),
  ).toBeInViewport({ ratio: 1 });
});
