import { act, screen, waitFor } from '@testing-library/react-native';
import { createFamily } from '../accounts/accountSteps';
import { openLink, pressControl, runTimers, setUpAppTests } from '../appSteps';
import { createFakeNotifier } from '../fakeNotifier';
import { createTestDevice } from '../testDevice';

setUpAppTests();

let family;
let notifier;

beforeEach(() => {
  family = createFamily();
  notifier = createFakeNotifier('granted');
});

function enrolStudent(studentIndex, startsAt) {
  const { fixtures } = family.server;
  const { id, classLevel } = family.signedInAs.students[studentIndex];
  const { session } = fixtures.createScheduledExam({ classLevel, startsAt });
  return fixtures.createEnrolment({ studentId: id, sessionId: session.id });
}

async function openWithReminders(path, options?) {
  const app = await openLink(path, {
    ...family,
    ...options,
    services: { notifier },
  });
  await waitFor(() => expect(notifier.reminders).not.toEqual([]));
  return app;
}

/** The device times of the reminders, to the nearest minute. */
function listReminderTimes() {
  return notifier.reminders.map(({ showAtMs }) =>
    new Date(showAtMs + 30_000).toISOString().slice(0, 16),
  );
}

it('reminds each child by name, a day and 15 minutes before the exam', async () => {
  enrolStudent(0, '2027-01-24T04:30:00Z');
  enrolStudent(1, '2027-01-17T09:30:00Z');

  await openWithReminders('settings');

  expect(listReminderTimes()).toEqual([
    '2027-01-17T09:15',
    '2027-01-23T04:30',
    '2027-01-24T04:15',
  ]);
  expect(notifier.reminders).toMatchObject([
    { title: 'Kabir, your exam starts at 3:00\u00A0pm IST' },
    {
      title: 'Ananya has an exam tomorrow',
      body: 'Mathematics Olympiad starts on Sun 24\u00A0Jan, 10:00\u00A0am IST. Charge the battery tonight.',
    },
    { title: 'Ananya, your exam starts at 10:00\u00A0am IST' },
  ]);
});

it('compensates for a wrong device clock', async () => {
  enrolStudent(0, '2027-01-17T09:30:00Z');
  const device = createTestDevice(family.server);
  device.wallClockOffsetMs = 2 * 60 * 60_000;

  await openWithReminders('settings', { device });

  expect(listReminderTimes()).toEqual(['2027-01-17T11:15']);
});

it('follows a rescheduled session', async () => {
  const { session } = enrolStudent(1, '2027-01-17T09:30:00Z');
  const app = await openWithReminders('settings');
  await app.setAppState('background');

  session.startsAt = '2027-01-17T11:30:00.000Z';
  await runTimers(60_000);
  await app.setAppState('active');

  await waitFor(() =>
    expect(listReminderTimes()).toEqual(['2027-01-17T11:15']),
  );
});

it('follows a withdrawal', async () => {
  const { exam } = enrolStudent(0, '2027-01-24T04:30:00Z');
  await openWithReminders(`exams/${exam.id}`);

  await pressControl('button', 'Withdraw');
  await pressControl('button', 'Yes, withdraw');

  await waitFor(() => expect(notifier.reminders).toEqual([]));
});

it('omits a child whose notifications are off', async () => {
  enrolStudent(0, '2027-01-24T04:30:00Z');
  enrolStudent(1, '2027-01-17T09:30:00Z');
  await openWithReminders('settings');

  await pressControl('switch', /^Notifications/);

  expect(listReminderTimes()).toEqual(['2027-01-17T09:15']);
});

it("omits a sibling's reminder that falls in a running exam", async () => {
  const { id } = enrolStudent(0, '2027-01-17T04:30:00Z');
  enrolStudent(1, '2027-01-18T05:00:00Z');
  await openWithReminders(`get-ready/${id}`);
  expect(listReminderTimes()).toEqual(['2027-01-17T05:00', '2027-01-18T04:45']);

  await pressControl('button', 'Start');
  await pressControl('button', 'Yes, start');

  await waitFor(() =>
    expect(listReminderTimes()).toEqual(['2027-01-18T04:45']),
  );
});

it("opens the named child's pre-exam check on a tap", async () => {
  enrolStudent(1, '2027-01-17T09:30:00Z');
  await openWithReminders('settings');

  await act(async () => notifier.tapNotification(notifier.reminders[0]));

  expect(await screen.findByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText(/Kabir/)).toBeOnTheScreen();
});

it('clears the reminders and the push subscription at an offline sign-out', async () => {
  enrolStudent(0, '2027-01-24T04:30:00Z');
  const app = await openWithReminders('settings');
  await waitFor(() => expect(app.services.pushGateway.token).not.toBeNull());
  await app.setOnline(false);

  await pressControl('button', 'Sign out');
  await pressControl('button', 'Yes, sign out');

  expect(notifier.reminders).toEqual([]);
  expect(app.services.pushGateway.token).toBeNull();
});
