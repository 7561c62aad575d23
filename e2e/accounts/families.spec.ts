import {
  clickButton,
  getButton,
  waitForServiceWorker,
} from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { signIn, signOut } from './accountSteps.ts';

test.beforeEach(async ({ page, server: { fixtures }, signInStudent }) => {
  const student = await fixtures.createStudent();
  await fixtures.createStudent({
    accountId: student.accountId,
    name: 'Kabir Rao',
  });
  const exam = await fixtures.createExam({ title: 'Science Olympiad' });
  const { session } = await fixtures.createScheduledExam({ examId: exam.id });
  await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  await signInStudent(student);
  await page.goto('/');
  await expect(page.getByText('Science Olympiad').first()).toBeVisible();
});

async function switchToSibling(page) {
  await clickButton(page, /Switch child/);
  await page.getByRole('radio', { name: 'Kabir Rao' }).click();
  await expect(getButton(page, 'Kabir, Class 6. Switch child')).toBeVisible();
}

test("shows a sibling none of the other's exams", async ({ page }) => {
  await switchToSibling(page);

  await expect(
    page.getByText('You are not enrolled in any exam yet'),
  ).toBeVisible();
  await expect(page.getByText('Science Olympiad')).toHaveCount(0);
});

test("shows a sibling none of the other's cache offline", async ({
  page,
  context,
}) => {
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await switchToSibling(page);

  await expect(
    page.getByText('Connect to the internet to see this.'),
  ).toBeVisible();
  await expect(page.getByText('Science Olympiad')).toHaveCount(0);
});

test("shows a second account none of the first one's data", async ({
  page,
  server,
}) => {
  const otherStudent = await server.fixtures.createStudent({
    name: 'Zoya Khan',
  });

  await signOut(page);
  await signIn(page, otherStudent.identifier);

  await expect(
    page.getByText('You are not enrolled in any exam yet'),
  ).toBeVisible();
  await expect(page.getByText(/Science Olympiad|Ananya|Kabir/)).toHaveCount(0);
});

test("leaves no profile or cached exam in the browser's storage after sign-out", async ({
  page,
  context,
}) => {
  const readStorage = async () =>
    JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain('Science Olympiad');

  await signOut(page);

  await expect
    .poll(readStorage)
    .not.toMatch(/Science Olympiad|Ananya|padak_refresh_token/);
});
