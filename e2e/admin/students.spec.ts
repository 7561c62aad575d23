import { clickButton } from '../support/pageSteps.ts';
import { getPageTitle, openSection, submitDialog } from './consoleSteps.ts';
import { expect, FIXTURE_PASSWORD, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

test('a student is found by a mobile number in any format', async ({
  page,
  server,
}) => {
  await server.fixtures.createStudent({
    name: 'Kabir Shah',
    identifier: '+919876543210',
  });
  await server.fixtures.createStudent({ name: 'Ananya Rao' });
  await page.goto('/admin/students');

  await page.getByLabel('Search students').fill('98765 43210');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    /Kabir Shah/,
  ]);
});

test('Back returns to the same page of a list', async ({ page, server }) => {
  await server.fixtures.createStudent({ name: 'Kabir Shah' });
  await Promise.all(
    Array.from({ length: 25 }, () => server.fixtures.createStudent()),
  );
  await page.goto('/admin/students');
  await clickButton(page, 'Next page');
  await page.getByRole('link', { name: 'Kabir Shah' }).click();
  await expect(getPageTitle(page)).toHaveText('Kabir Shah');

  await page.goBack();

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    /Kabir Shah/,
  ]);
});

test('a class correction appears in the audit log with its reason', async ({
  page,
  server,
}) => {
  const student = await server.fixtures.createStudent();
  await page.goto(`/admin/students/${student.id}`);

  await clickButton(page, 'Correct class…');
  await page.getByRole('combobox', { name: 'Class' }).selectOption('Class 7');
  await submitDialog(page, 'Change class', {
    Reason: 'The school confirmed it.',
  });
  await page.getByRole('link', { name: 'History' }).click();

  await expect(page.getByRole('row', { name: 'Kavita Menon' })).toContainText(
    /Corrected a student’s class.*Ananya Rao\s· Class\s7.*The school confirmed it/,
  );
});

test.describe('a deletion request', () => {
  test.beforeEach(async ({ server }) => {
    server.clock.setTime('2027-01-10T10:00:00+05:30');
    const client = await server.signInNewStudent();
    await client.post('/deletion-requests', { password: FIXTURE_PASSWORD });
  });

  test('is overdue after 30 days', async ({ page, server }) => {
    server.clock.setTime('2027-02-09T10:01:00+05:30');

    await page.goto('/admin/deletion-requests');

    await expect(
      page.getByRole('cell', { name: '9 Feb 2027 Overdue' }),
    ).toBeVisible();
  });

  test('erases its student when it is completed', async ({ page }) => {
    await page.goto('/admin/deletion-requests');

    await clickButton(page, 'Erase data…');
    await page.getByLabel('I understand').check();
    await submitDialog(page, 'Erase data');
    await openSection(page, 'Students');

    await expect(page.getByText('No students yet')).toBeVisible();
  });
});
