import { clickButton } from '../support/pageSteps.ts';
import { chooseMenuItem, getPageTitle, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

async function chooseMemberAction(page, memberName, actionName) {
  await page.goto('/admin/staff');
  await chooseMenuItem(page, `Actions for ${memberName}`, actionName);
}

test('an invited reviewer joins through the emailed link', async ({
  page,
  server,
}) => {
  await page.goto('/admin/staff');
  await clickButton(page, 'Invite');
  await page.getByRole('radio', { name: 'Reviewer' }).check();
  await submitDialog(page, 'Send invitation', {
    Name: 'Deepa Nair',
    'Email address': 'deepa@example.com',
  });

  await page.context().clearCookies();
  await page.goto(server.sentMessages[0].text.match(/http\S+/)[0]);
  await page.getByLabel('New password').fill('a long enough password');
  await clickButton(page, 'Accept invitation');

  await expect(getPageTitle(page)).toHaveText('Proctoring');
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
