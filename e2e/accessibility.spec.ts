import { expect } from '@playwright/test';
import { test } from './player/playerTest.ts';
import { listAxeViolations } from './support/axe.ts';
import { clickButton, getButton } from './support/pageSteps.ts';

test('the browsing screens pass axe', async ({
  page,
  server,
  signInStudent,
}) => {
  const student = await server.fixtures.createStudent();
  const { session } = await server.fixtures.createScheduledExam();
  await server.fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  await server.fixtures.createPaper({ examId: session.examId });
  await server.fixtures.createNotice();
  await signInStudent(student);

  for (const [path, buttonName] of [
    ['/', 'Go to exam'],
    ['/exams', 'Mathematics Olympiad'],
    [`/exams/${session.examId}`, 'Mock tests'],
    ['/practice', 'Start: Mock test 1'],
    ['/notices', 'Exam day tips'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();

    expect.soft(await listAxeViolations(page), path).toEqual([]);
  }
});

test.describe('in a 1280 by 720 window at 200% zoom', () => {
  test.use({ viewport: { width: 640, height: 360 }, deviceScaleFactor: 2 });

  test('an exam can be answered and submitted', async ({ page, exam }) => {
    await page.getByRole('radio', { name: 'D.' }).click();
    await clickButton(page, 'Submit');
    await clickButton(page, 'Submit exam');

    await expect(page.getByText('Well done, Ananya!')).toBeVisible();
    expect(await exam.getStoredChoices()).toEqual([3]);
  });

  test('the palette opens at the current question', async ({
    page,
    exam: _exam,
  }) => {
    await clickButton(page, 'All questions');
    await clickButton(page, 'Question 10, Not visited');
    await expect(page.getByRole('dialog')).toBeHidden();

    await clickButton(page, 'All questions');

    await expect(
      page.getByRole('button', { name: 'Question 10, Not answered' }),
    ).toBeInViewport({ ratio: 1 });
  });

  test('the palette returns to the current question after it was scrolled', async ({
    page,
    exam: _exam,
  }) => {
    const currentCell = getButton(page, 'Question 10, Not answered');
    await clickButton(page, 'All questions');
    await clickButton(page, 'Question 10, Not visited');
    await clickButton(page, 'All questions');
    await page
      .getByRole('dialog')
      .getByText('Not visited')
      .scrollIntoViewIfNeeded();
    await expect(currentCell).not.toBeInViewport({ ratio: 1 });

    await page.keyboard.press('Escape');
    await clickButton(page, 'All questions');

    await expect(currentCell).toBeInViewport({ ratio: 1 });
  });
});
