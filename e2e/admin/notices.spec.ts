import { clickButton } from '../support/pageSteps.ts';
import { submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

test('schedules a notice in IST for one exam and class', async ({
  page,
  server,
}) => {
  const session = await server.fixtures.createSession();
  const student = await server.fixtures.createStudent();
  await server.fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  await page.goto('/admin/notices');
  await page.getByRole('link', { name: 'New notice' }).click();

  await page.getByLabel('Title', { exact: true }).fill('Bring a pencil');
  await page
    .getByLabel('Message', { exact: true })
    .fill('Rough work is allowed.');
  await page
    .getByLabel('Exam', { exact: true })
    .selectOption('Mathematics Olympiad');
  await page.getByLabel('Class', { exact: true }).selectOption('Class 6');
  await page.getByRole('radio', { name: 'At a set time' }).check();
  await page.getByLabel('Date and time (IST)').fill('2099-01-17T10:00');
  await expect(page.getByText('1 student today')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText(
    'Rough work is allowed.',
  );
  await clickButton(page, 'Schedule');

  await expect(page.getByRole('row', { name: 'Bring a pencil' })).toContainText(
    /Class 6 students enrolled in Mathematics Olympiad.*Scheduled/,
  );
  const { body } = await (await server.signInStaff()).get('/admin/notices');
  expect(body.items).toMatchObject([
    { publishedAt: '2099-01-17T04:30:00.000Z' },
  ]);
});

test('shows each error beside its field', async ({ page }) => {
  await page.goto('/admin/notices/new');
  await page.getByLabel('Title in Hindi').fill('छुट्टी');

  await clickButton(page, 'Publish');

  await expect(page.getByLabel('Title', { exact: true })).toBeFocused();
  await expect(page.getByLabel('Message in Hindi')).toHaveAccessibleDescription(
    'Enter the message in Hindi too.',
  );
});

test.describe('a published notice', () => {
  test.beforeEach(async ({ page, server }) => {
    await server.fixtures.createNotice();
    await page.goto('/admin/notices');
    await page.getByRole('link', { name: 'Exam day tips' }).click();
  });

  test('can be corrected', async ({ page }) => {
    await page.getByLabel('Title', { exact: true }).fill('Exam day checklist');
    await clickButton(page, 'Save changes');

    await expect(
      page.getByRole('link', { name: 'Exam day checklist' }),
    ).toBeVisible();
  });

  test('can be deleted', async ({ page }) => {
    await clickButton(page, 'Delete notice…');
    await submitDialog(page, 'Delete notice');

    await expect(page.getByText('No notices yet')).toBeVisible();
  });
});
