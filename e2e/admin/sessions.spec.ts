import { clickButton } from '../support/pageSteps.ts';
import { openSection, submitDialog } from './consoleSteps.ts';
import { expect, test } from './consoleTest.ts';

const STARTS_AT = new Date('2027-01-17T10:00:00+05:30');

test.beforeEach(async ({ server, signInStaff }) => {
  server.clock.setTime('2027-01-10T10:00:00+05:30');
  await signInStaff();
});

async function listSessions(server) {
  const administrator = await server.signInStaff();
  return (await administrator.get('/admin/sessions')).body.items;
}

test('several classes are scheduled at once, in IST, with their papers', async ({
  page,
  server,
}) => {
  const exam = await server.fixtures.createExam({ minClass: 9, maxClass: 10 });
  await server.fixtures.createPaper({
    examId: exam.id,
    kind: 'exam',
    classLevel: 9,
    title: 'Round one',
  });
  await page.goto(`/admin/sessions/new?examId=${exam.id}`);

  await page.getByLabel('All classes').check();
  // This wall-clock time does not exist in the browser's zone, where daylight saving starts that night.
  await page.getByLabel('Start (IST)').fill('2027-03-14T02:30');
  await page.getByLabel('Results (IST)').fill('2027-03-21T10:00');
  await clickButton(page, 'Schedule 2 sessions');

  await expect(page.getByRole('row', { name: 'Class 9' })).toContainText(
    '2:30 am IST',
  );
  expect(await listSessions(server)).toMatchObject([
    {
      classLevel: 9,
      startsAt: '2027-03-13T21:00:00.000Z',
      paper: { title: 'Round one' },
    },
    { classLevel: 10, startsAt: '2027-03-13T21:00:00.000Z', paper: null },
  ]);
});

test('results under 48 hours after the last deadline and its grace get a warning', async ({
  page,
  server,
}) => {
  const session = await server.fixtures.createSession({ startsAt: STARTS_AT });
  await page.goto(`/admin/sessions/${session.id}`);
  const warning = page.getByText('Offline answers may be missed');

  await page.getByLabel('Results (IST)').fill('2027-01-19T11:16');
  await expect(warning).toBeVisible();

  await page.getByLabel('Results (IST)').fill('2027-01-19T11:17');
  await expect(warning).toBeHidden();
});

test('results before the last deadline are refused beside their field', async ({
  page,
  server,
}) => {
  const session = await server.fixtures.createSession({ startsAt: STARTS_AT });
  await page.goto(`/admin/sessions/${session.id}`);
  const resultsField = page.getByLabel('Results (IST)');

  await resultsField.fill('2027-01-17T11:00');
  await clickButton(page, 'Save changes');

  await expect(resultsField).toBeFocused();
  await expect(resultsField).toHaveAccessibleDescription(
    'Choose a time after Sun 17 Jan 2027, 11:17 am IST. Sun 17 Jan 2027, 11:00 am IST',
  );
});

async function postponeSession(page, session) {
  await page.goto(`/admin/sessions/${session.id}`);
  await page.getByLabel('Start (IST)').fill('2027-01-18T10:00');
  await clickButton(page, 'Save changes');
}

test('postponing a session moves the end of its enrolment', async ({
  page,
  server,
}) => {
  const session = await server.fixtures.createSession({ startsAt: STARTS_AT });

  await postponeSession(page, session);

  await expect
    .poll(() => listSessions(server))
    .toMatchObject([
      {
        startsAt: '2027-01-18T04:30:00.000Z',
        enrolmentClosesAt: '2027-01-18T04:30:00.000Z',
      },
    ]);
});

test('postponing a session keeps an end of enrolment that was entered', async ({
  page,
  server,
}) => {
  const session = await server.fixtures.createSession({
    startsAt: STARTS_AT,
    enrolmentClosesAt: new Date('2027-01-15T04:30:00Z'),
  });

  await postponeSession(page, session);

  await expect
    .poll(() => listSessions(server))
    .toMatchObject([
      {
        startsAt: '2027-01-18T04:30:00.000Z',
        enrolmentClosesAt: '2027-01-15T04:30:00.000Z',
      },
    ]);
});

test('the overview leads to a session that needs its paper', async ({
  page,
  server,
}) => {
  const { examId } = await server.fixtures.createSession({
    startsAt: STARTS_AT,
  });
  await server.fixtures.createPaper({
    examId,
    kind: 'exam',
    title: 'Round one',
  });
  await page.goto('/admin/');

  await page.getByRole('link', { name: '1 session without a paper' }).click();
  await page.getByLabel('Exam paper').selectOption('Round one');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('The session has been saved.')).toBeVisible();
  await openSection(page, 'Overview');

  await expect(page.getByText('Nothing is waiting.')).toBeVisible();
});

test('a cancelled session leaves the list', async ({ page, server }) => {
  const session = await server.fixtures.createSession({ startsAt: STARTS_AT });
  await page.goto(`/admin/sessions/${session.id}`);

  await clickButton(page, 'Cancel session…');
  await submitDialog(page, 'Cancel session');

  await expect(page.getByText('No sessions yet')).toBeVisible();
});
