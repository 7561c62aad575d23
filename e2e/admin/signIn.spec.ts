import { clickButton } from '../support/pageSteps.ts';
import {
  chooseMenuItem,
  fillDialog,
  getPageTitle,
  submitDialog,
} from './consoleSteps.ts';
import { expect, FIXTURE_PASSWORD, test } from './consoleTest.ts';

const EMAIL = 'kavita@example.com';

test.beforeEach(({ server }) => server.fixtures.createStaff({ email: EMAIL }));

async function submitPassword(page, password = FIXTURE_PASSWORD) {
  await page.getByLabel('Email address').fill(EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Continue');
}

async function submitCode(scope, code) {
  await scope.getByLabel('Code').fill(code);
  await scope.getByLabel('Code').press('Enter');
}

test('a password and an emailed code open the page that was asked for', async ({
  page,
  waitForCode,
}) => {
  await page.goto('/admin/students');

  await submitPassword(page);
  await submitCode(page, await waitForCode(EMAIL));

  await expect(getPageTitle(page)).toHaveText('Students');
});

test('a wrong password is refused', async ({ page }) => {
  await page.goto('/admin');

  await submitPassword(page, 'not the password');

  await expect(page.getByRole('alert')).toHaveText(
    'That email address and password don’t match.',
  );
});

test('a wrong code is reported beside its field', async ({
  page,
  waitForCode,
}) => {
  await page.goto('/admin/sign-in');
  await submitPassword(page);
  const code = await waitForCode(EMAIL);

  await submitCode(page, code === '000000' ? '111111' : '000000');

  await expect(page.getByLabel('Code')).toHaveAccessibleDescription(
    'That code isn’t right. Check the newest email.',
  );
});

test('a new code can be requested after 30 seconds', async ({
  openDevice,
  server,
  waitForCode,
}) => {
  const page = await openDevice();
  await page.clock.install();
  await page.goto('/admin/sign-in');
  await submitPassword(page);
  await waitForCode(EMAIL);
  await expect(page.getByText('New code in')).toBeVisible();

  server.clock.advanceSeconds(30);
  await page.clock.runFor(30_000);
  await clickButton(page, 'Send a new code');
  await expect(page.getByRole('status')).toContainText('a new 6-digit code');
  await submitCode(page, await waitForCode(EMAIL));

  await expect(getPageTitle(page)).toHaveText('Overview');
});

test('a password reset signs in', async ({ page, waitForCode }) => {
  await page.goto('/admin/reset-password');

  await page.getByLabel('Email address').fill(EMAIL);
  await page.getByLabel('New password').fill('a brand new password');
  await clickButton(page, 'Email me a code');
  await submitCode(page, await waitForCode(EMAIL));

  await expect(getPageTitle(page)).toHaveText('Overview');
});

test('an invitation that is no longer valid says so', async ({ page }) => {
  await page.goto('/admin/accept-invitation#replaced-token');

  await page.getByLabel('New password').fill('a long enough password');
  await clickButton(page, 'Accept invitation');

  await expect(page.getByRole('alert')).toContainText(
    'Ask an administrator for a new one.',
  );
});

test('signing out closes the console', async ({ page, signInStaff }) => {
  await signInStaff();
  await page.goto('/admin/staff');

  await chooseMenuItem(page, 'Kavita Menon Administrator', 'Sign out');
  await expect(getPageTitle(page)).toHaveText('Sign in');
  await page.goto('/admin/staff');

  await expect(getPageTitle(page)).toHaveText('Sign in');
});

test('a phone signs out through the drawer', async ({ page, signInStaff }) => {
  await signInStaff();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/admin/staff');

  await clickButton(page, 'Open the menu');
  await chooseMenuItem(page, 'Kavita Menon Administrator', 'Sign out');

  await expect(getPageTitle(page)).toHaveText('Sign in');
});

test('an expired session loses no typed text', async ({
  page,
  server,
  waitForCode,
}) => {
  await page.goto('/admin/exams');
  await submitPassword(page);
  await submitCode(page, await waitForCode(EMAIL));
  await clickButton(page, 'Add the first exam');
  await fillDialog(page, {
    Title: 'Art Olympiad',
    Subject: 'Art',
    Code: 'ART',
    Description: 'Colour and form.',
  });
  server.clock.advanceSeconds(13 * 3600);

  await clickButton(page, 'Add exam');
  const signInDialog = page.getByRole('dialog', { name: 'Sign in again' });
  await signInDialog
    .getByLabel('Password', { exact: true })
    .fill(FIXTURE_PASSWORD);
  await clickButton(signInDialog, 'Continue');
  await submitCode(signInDialog, await waitForCode(EMAIL));
  await expect(signInDialog).toBeHidden();
  await submitDialog(page, 'Add exam');

  await expect(page.getByRole('row', { name: 'Art Olympiad' })).toContainText(
    'Colour and form.',
  );
});
