import { clickButton, getButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { fillField, signIn, signOut, signUp } from './accountSteps.ts';

test('acceptance 1: shows the empty Home after sign-up with a Class 4 profile', async ({
  page,
  waitForCode,
}) => {
  await page.goto('/');

  await signUp(page, 4, waitForCode);

  await expect(getButton(page, 'Kabir, Class 4. Switch child')).toBeVisible();
  await expect(
    page.getByText('You are not enrolled in any exam yet'),
  ).toBeVisible();
});

test('resets a forgotten password with an emailed code', async ({
  page,
  server,
  waitForCode,
}) => {
  const { identifier } = await server.fixtures.createStudent();
  await page.goto('/');
  await fillField(page, 'Mobile number or email', identifier);

  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(identifier));
  await fillField(page, 'New password', 'mango-season');
  await clickButton(page, 'Save and sign in');
  await signOut(page);
  await signIn(page, identifier, 'mango-season');

  await expect(getButton(page, /Switch child/)).toBeVisible();
});

for (const { isRemembered, expectedButton } of [
  { isRemembered: true, expectedButton: 'Ananya, Class 6. Switch child' },
  { isRemembered: false, expectedButton: 'Sign in' },
]) {
  test(`shows "${expectedButton}" in a reopened browser when "Remember me" is ${isRemembered}`, async ({
    page,
    context,
    server,
    openDevice,
  }) => {
    const { identifier } = await server.fixtures.createStudent();
    await page.goto('/');
    await page
      .getByRole('checkbox', { name: 'Remember me' })
      .setChecked(isRemembered);
    await signIn(page, identifier);
    await expect(
      page.getByText('You are not enrolled in any exam yet'),
    ).toBeVisible();

    // Closing a browser discards the cookies that have no expiry.
    const { cookies, origins } = await context.storageState({
      indexedDB: true,
    });
    const reopenedPage = await openDevice({
      storageState: {
        origins,
        cookies: cookies.filter(cookie => cookie.expires > 0),
      },
    });
    await reopenedPage.goto('/');

    await expect(getButton(reopenedPage, expectedButton)).toBeVisible();
    expect(
      (
        await reopenedPage.request.post('/api/v1/auth/refresh', { data: {} })
      ).ok(),
    ).toBe(isRemembered);
  });
}
