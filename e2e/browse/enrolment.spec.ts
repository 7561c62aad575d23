import { getButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';

test('acceptance 2: disables Enrol for a Class 4 student on a Class 5 to 10 exam', async ({
  page,
  server,
  signInStudent,
}) => {
  await server.fixtures.createExam({
    title: 'National Talent Exam',
    minClass: 5,
    maxClass: 10,
  });
  await signInStudent(await server.fixtures.createStudent({ classLevel: 4 }));
  await page.goto('/exams');

  await page.getByRole('button', { name: 'National Talent Exam' }).click();

  await expect(getButton(page, 'Enrol')).toBeDisabled();
  await expect(page.getByText('This exam is for Class 5 to 10')).toBeVisible();
});
