import { clickButton } from '../support/pageSteps.ts';
import { expect, test } from '../support/test.ts';
import { subscribeBrowser } from './pushSteps.ts';

test('acceptance 11: a notice published in the console arrives as a push, and a click opens it', async ({
  page,
  server,
  workerServer,
  openDevice,
  signInStaff,
}) => {
  const student = await server.fixtures.createStudent();
  const browser = await subscribeBrowser(
    page,
    workerServer.pushService,
    student.identifier,
  );
  const consolePage = await openDevice({
    baseURL: server.origin,
    viewport: { width: 1280, height: 800 },
  });
  await signInStaff('administrator', consolePage);

  await consolePage.goto('/admin/notices/new');
  await consolePage.getByLabel('Title', { exact: true }).fill('New exam date');
  await consolePage
    .getByLabel('Message', { exact: true })
    .fill('Science moves to <b>31 January</b>.');
  await clickButton(consolePage, 'Publish');
  await expect(
    consolePage.getByText('The notice has been published.'),
  ).toBeVisible();
  await server.runJobs();
  await browser.deliverPush();

  await expect(
    page.getByRole('button', { name: 'Notices, 1 unread' }),
  ).toBeVisible();
  await expect
    .poll(browser.listNotifications)
    .toEqual([
      { title: 'New exam date', body: 'Science moves to <b>31 January</b>.' },
    ]);
  await browser.clickNotification();

  await expect(
    page.getByRole('heading', { name: 'New exam date' }),
  ).toBeVisible();
  await expect(
    page.getByText('Science moves to <b>31 January</b>.'),
  ).toBeVisible();
});

test("a click with no tab open starts the app on a sibling's notice", async ({
  page,
  server,
  workerServer,
}) => {
  const { accountId, identifier } = await server.fixtures.createStudent();
  await server.fixtures.createStudent({
    accountId,
    name: 'Kabir Rao',
    classLevel: 4,
  });
  const browser = await subscribeBrowser(
    page,
    workerServer.pushService,
    identifier,
  );
  await page.goto('/admin/sign-in');
  // Only a real click may open a window, so the test opens the requested URL itself.
  await browser.worker.evaluate(() => {
    self.clients.openWindow = async url => {
      self.requestedUrl = url;
    };
  });

  await server.fixtures.createNotice({ classLevel: 4 });
  await server.runJobs();
  await browser.deliverPush();
  await expect.poll(browser.listNotifications).toHaveLength(1);
  await browser.clickNotification();
  await page.goto(await browser.worker.evaluate(() => self.requestedUrl));

  await expect(
    page.getByRole('heading', { name: 'Exam day tips' }),
  ).toBeVisible();
  await clickButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Kabir, Class 4/ }),
  ).toBeVisible();
});

test('a push that arrives during an exam shows no notification', async ({
  page,
  server,
  workerServer,
}) => {
  const student = await server.fixtures.createStudent();
  const { session } = await server.fixtures.createScheduledExam();
  const enrolment = await server.fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  const browser = await subscribeBrowser(
    page,
    workerServer.pushService,
    student.identifier,
  );
  await server.fixtures.createNotice();
  await server.runJobs();
  await page.goto(`/get-ready/${enrolment.id}`);
  await clickButton(page, 'Start');
  await expect(page.getByRole('radio', { name: /^A\./ })).toBeVisible();

  await browser.deliverPush();

  expect(await browser.listNotifications()).toEqual([]);
});
