import { expect, test } from '../support/test.ts';
import { clickButton, getPageTitle, submitDialog } from './consoleSteps.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

async function chooseMemberAction(page, memberName, actionName) {
  await page.goto('/admin/staff');
  await clickButton(page, `Actions for ${memberName}`);
  await page.getByRole('menuitem', { name: actionName }).click();
}

test('an invited reviewer joins through the e-mailed link', async ({
  openDevice,
  page,
  server,
}) => {
  await page.goto('/admin/staff');
  await clickButton(page, 'Invite');
  await page.getByRole('radio', { name: 'Reviewer' }).check();
  await submitDialog(page, 'Send invitation', {
    Name: 'Deepa Nair',
    'E-mail address': 'deepa@example.com',
  });

  const reviewerPage = await openDevice();
  await reviewerPage.goto(server.sentMessages[0].text.match(/http\S+/)[0]);
  await reviewerPage.getByLabel('New password').fill('a long enough password');
  await clickButton(reviewerPage, 'Accept invitation');

  await expect(getPageTitle(reviewerPage)).toHaveText('Proctoring');
});

test('a colleague is deactivated', async ({ page, server }) => {
  await server.fixtures.createStaff({ name: 'Imran Sheikh', role: 'author' });

  await chooseMemberAction(page, 'Imran Sheikh', 'Deactivate…');
  await submitDialog(page, 'Deactivate');

  await expect(page.getByRole('row', { name: 'Imran Sheikh' })).toContainText(
    'Deactivated',
  );
});

test('the last administrator cannot give up the role', async ({ page }) => {
  await chooseMemberAction(page, 'Kavita Menon', 'Change role…');

  await page.getByRole('radio', { name: 'Author' }).check();
  await clickButton(page, 'Change role');

  await expect(page.getByRole('dialog')).toContainText(
    'Padak needs at least one active administrator.',
  );
});
