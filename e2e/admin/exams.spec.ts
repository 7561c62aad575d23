import { clickButton } from '../support/pageSteps.ts';
import { fillDialog, openSection } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

test.beforeEach(({ signInStaff }) => signInStaff());

test('a readiness cell leads to its missing syllabus', async ({
  page,
  server,
}) => {
  await server.fixtures.createExam();
  await page.goto('/admin/');

  await clickButton(page, 'Mathematics Olympiad, Class 4: 0 of 5 ready');
  await page.getByRole('menuitem', { name: 'Syllabus Missing' }).click();
  await clickButton(page, 'Add section');
  await page.getByLabel('Name').fill('Numbers');
  await page.getByLabel('Topics').fill('Place value\nFractions');
  await clickButton(page, 'Save syllabus');
  await expect(
    page.getByText('The Class 4 syllabus has been saved.'),
  ).toBeVisible();
  await openSection(page, 'Overview');

  await expect(
    page.getByRole('button', { name: 'Class 4: 1 of 5 ready' }),
  ).toBeVisible();
});

test('leaving an edited syllabus asks first', async ({ page, server }) => {
  const exam = await server.fixtures.createExam();
  await page.goto(`/admin/exams/${exam.id}`);
  await clickButton(page, 'Add section');
  await page.getByLabel('Name').fill('Numbers');

  await page.getByRole('tab', { name: 'Class 2' }).click();
  await clickButton(page, 'Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('Numbers');
});

test('a code that another exam has is refused', async ({ page, server }) => {
  await server.fixtures.createExam({ code: 'MATH' });
  const exam = await server.fixtures.createExam({ code: 'SCI' });
  await page.goto(`/admin/exams/${exam.id}`);

  await clickButton(page, 'Edit details');
  await fillDialog(page, { Code: 'math' });
  await clickButton(page, 'Save exam');

  await expect(page.getByRole('dialog')).toContainText(
    'Another exam already has this code.',
  );
});
