import { listAxeViolations } from '../support/axe.ts';
import {
  clickButton,
  getButton,
  waitForServiceWorker,
} from '../support/pageSteps.ts';
import { expect, leaveTab, test } from './proctoredTest.ts';

test('acceptance 4: shows the countdown and disables Start 30 minutes before the session', async ({
  page,
  openPreExam,
}) => {
  await openPreExam({ startsAt: new Date(Date.now() + 30 * 60_000) });

  await expect(
    page.getByRole('timer', {
      name: /^Mathematics Olympiad opens in 29:\d\d$/,
    }),
  ).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Camera: Working' }),
  ).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();
});

test.describe('with the camera denied', () => {
  test.use({ permissions: ['microphone'] });

  test('acceptance 5: disables Start and offers Open settings', async ({
    page,
    openPreExam,
  }) => {
    await openPreExam();

    await page.getByRole('button', { name: 'Open settings' }).click();

    await expect(
      page.getByText('Under permissions, turn on Camera and Microphone.'),
    ).toBeVisible();
    await expect(getButton(page, 'Start')).toBeDisabled();
  });

  test('opens the camera on a return from the settings where it was allowed', async ({
    context,
    page,
    openPreExam,
  }) => {
    await openPreExam();
    await expect(page.getByText('Blocked in settings')).toBeVisible();

    await context.grantPermissions(['camera', 'microphone']);
    await leaveTab(page, 1);

    await expect(
      page.getByRole('img', { name: 'Camera: Working' }),
    ).toBeVisible();
  });
});

test('has no accessibility violation once it has detected a face', async ({
  page,
  openPreExam,
}) => {
  await openPreExam();

  await expect(page.getByText('We can see you')).toBeVisible({
    timeout: 45_000,
  });

  expect(await listAxeViolations(page)).toEqual([]);
});

test('does not download the face detector for an unproctored exam', async ({
  context,
  page,
  openPreExam,
}) => {
  const urls = [];
  context.on('request', request => urls.push(request.url()));
  await openPreExam({ proctored: false });

  await clickButton(page, 'Start');
  await expect(page.getByText('Question 1 of 10')).toBeVisible();
  await waitForServiceWorker(page);

  expect(urls.filter(url => url.includes('faceDetection'))).toEqual([]);
});

test('moves the exam to a second device after a new photo and a confirmation', async ({
  page,
  startExam,
  openDevice,
  signInStudent,
  listEvents,
}) => {
  const student = await startExam();
  const secondPage = await openDevice();
  await signInStudent(student, secondPage);
  await secondPage.goto(page.url());

  for (const name of [
    'Continue on this device',
    'Take photo',
    'Continue here',
    'Yes, move it here',
  ]) {
    await secondPage.getByRole('button', { name }).click();
  }
  await expect(secondPage.getByText('Question 1 of 10')).toBeVisible();
  await page.reload();

  await expect(
    page.getByText('Your exam continues on another device'),
  ).toBeVisible();
  await expect.poll(() => listEvents('referencePhoto')).toHaveLength(2);
  expect(await listEvents('deviceChanged')).toHaveLength(1);
});
