import { getButton, waitForServiceWorker } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { signIn, signOut } from './accountSteps.ts';

test('leaves no usable cookie after an offline sign-out', async ({
  page,
  context,
  server,
  signInStudent,
}) => {
  await signInStudent(await server.fixtures.createStudent());
  await page.goto('/');
  await expect(getButton(page, 'Browse exams')).toBeVisible();
  await waitForServiceWorker(page);
  await context.setOffline(true);

  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.close();
  await context.setOffline(false);

  const response = await context.request.post('/api/v1/auth/refresh', {
    data: {},
  });
  expect(response.status()).toBe(401);
});

test('replaces the account in an open tab when another signs in', async ({
  page,
  context,
  server,
  signInStudent,
}) => {
  const nextStudent = await server.fixtures.createStudent({
    name: 'Zoya Khan',
  });
  await signInStudent(await server.fixtures.createStudent());
  await page.goto('/');
  await expect(getButton(page, 'Browse exams')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await signOut(otherTab);
  await signIn(otherTab, nextStudent.identifier);
  await expect(getButton(otherTab, 'Browse exams')).toBeVisible();

  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(getButton(page, 'Zoya, Class 6. Switch child')).toBeVisible();
});
