// Jest runs this file as iOS and as Android. One file keeps Android's Babel transform on one worker.
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  giveConsent,
  requestDeletion,
  selectBirthDate,
} from './accounts/accountSteps';
import {
  openLink,
  pressButton,
  runTimers,
  selectOption,
  setUpAppTests,
  SYNC_INTERVAL_MS,
  typeText,
} from './appSteps';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeServer } from './fakeServer';
import { FAKE_CODE } from './fakeServer/accountRoutes';
import { buildPushMessage, receivePush } from './notices/noticeSteps';
import {
  answerQuestions,
  getStoredChoices,
  startExam,
  startMock,
} from './player/playerSteps';
import {
  expectUploadedEvents,
  leaveApp,
  openPreExam,
  startProctoredExam,
} from './proctoring/proctoringSteps';
import { renderApp } from './renderApp';
import { createStudentHistory } from './results/resultSteps';

setUpAppTests();

it('acceptance 1: shows the empty Home after sign-up with a Class 4 profile', async () => {
  const app = await renderApp();

  await pressButton('Create an account');
  await typeText('Mobile number or email', '98765 43210');
  await typeText('Password', 'mango-season');
  await pressButton('Send code');
  await typeText('6-digit code', FAKE_CODE);
  await pressButton('Verify');
  await giveConsent();
  await typeText("Student's name", 'Kabir Rao');
  await selectOption('Class', 'Class 4');
  await selectBirthDate(new Date(2017, 7, 9));
  await typeText("Parent's or guardian's name", 'Lakshmi Rao');
  await selectOption('State or union territory', 'Karnataka');
  await typeText('School name', 'Green Valley School');
  await typeText('City or village', 'Mysuru');
  await pressButton('Save profile');

  expect(
    await screen.findByText('You are not enrolled in any exam yet'),
  ).toBeOnTheScreen();
  expect(app.server.state.accounts).toMatchObject([
    {
      identifier: '+919876543210',
      students: [{ name: 'Kabir Rao', classLevel: 4, dob: '2017-08-09' }],
    },
  ]);
});

it('acceptance 2: disables Enrol for a Class 4 student on a Class 5 to 10 exam', async () => {
  const server = createFakeServer();
  const exam = server.fixtures.createExam({ minClass: 5, maxClass: 10 });
  const signedInAs = server.fixtures.createAccount({
    students: [{ classLevel: 4 }],
  });

  await openLink(`exams/${exam.id}`, { server, signedInAs });

  expect(await screen.findByRole('button', { name: 'Enrol' })).toBeDisabled();
  expect(screen.getByText('This exam is for Class 5 to 10')).toBeOnTheScreen();
});

it('acceptance 3: scores a mock of 6 right, 2 wrong and 2 blank as 6 with 75% accuracy', async () => {
  await startMock({
    marksCorrect: 1,
    marksWrong: 0,
    sections: [{ questions: 10 }],
  });

  await answerQuestions([...'AAAAAABB']);
  await pressButton('Submit');
  await pressButton('Submit test');
  await pressButton('See my analysis');

  expect(await screen.findByLabelText('Score 6 out of 10')).toBeOnTheScreen();
  expect(screen.getByLabelText('75% accuracy')).toBeOnTheScreen();
});

it('acceptance 4: shows the countdown and disables Start 30 minutes before the session', async () => {
  await openPreExam({ session: { startsAt: '2027-01-17T05:00:00Z' } });

  expect(
    await screen.findByRole('timer', {
      name: /^Mathematics Olympiad opens in (30:00|29:\d\d)$/,
    }),
  ).toBeOnTheScreen();
  await screen.findByRole('img', { name: 'Camera: Working' });
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('acceptance 5: disables Start and offers Open settings when the camera is denied', async () => {
  await openPreExam({ permissions: { camera: 'denied' } });

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('acceptance 6: auto-submits the exam when the timer reaches 0', async () => {
  const app = await startExam({ exam: { durationMinutes: 1 } });
  await answerQuestions(['B']);

  await runTimers(60_000);

  expect(
    await screen.findByRole('heading', { name: 'Time is up, Ananya!' }),
  ).toBeOnTheScreen();
  expect(app.server.state.attempts).toMatchObject([
    { status: 'autoSubmitted' },
  ]);
});

it('acceptance 7: resumes a force-closed exam with 3 answers and less time', async () => {
  const app = await startExam();
  await answerQuestions(['A', 'B', 'C']);

  await app.restart({ downtimeMs: 10 * 60_000 });

  expect(await screen.findByRole('timer')).toHaveTextContent('50:00');
  expect(screen.getByRole('radio', { name: 'C. 15' })).toBeChecked();
  await pressButton('All questions');
  expect(
    await screen.findAllByRole('button', { name: /, Answered$/ }),
  ).toHaveLength(3);
  expect(app.server.state.attempts).toHaveLength(1);
});

it('acceptance 8: uploads 2 offline answers on reconnect and clears the banner', async () => {
  const app = await startExam();
  await app.setOnline(false);
  await answerQuestions(['B', 'D']);
  await runTimers(SYNC_INTERVAL_MS);
  expect(screen.getByText(/^Saving offline/)).toBeOnTheScreen();

  await app.setOnline(true);
  await runTimers(SYNC_INTERVAL_MS);

  expect(screen.queryByText(/^Saving offline/)).toBeNull();
  expect(getStoredChoices(app.server)).toEqual([1, 3]);
});

it('acceptance 9: warns at the third departure and submits at the fifth', async () => {
  const app = await startProctoredExam();

  await leaveApp(app, 2);
  expect(screen.queryByText(/You have left the exam/)).not.toBeOnTheScreen();

  await leaveApp(app, 1);
  expect(
    await screen.findByText('You have left the exam 3 times'),
  ).toBeOnTheScreen();
  await pressButton('Back to my exam');

  await leaveApp(app, 2);
  expect(await screen.findByText('Your exam has ended')).toBeOnTheScreen();
  await expectUploadedEvents(app, { type: 'appBackgrounded' }, 5);
  expect(app.server.state.attempts).toMatchObject([
    { status: 'autoSubmitted', submitReason: 'backgroundLimit' },
  ]);
});

it('acceptance 10: lists an exam as published, with percentile and ranks, once resultsAt has passed', async () => {
  const history = createStudentHistory();
  history.addExam('AAB', { resultsAt: '2027-01-16T04:30:00.000Z' });

  await history.openPath('results');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(screen.getByLabelText('94.2 percentile')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('India rank: 1,062 of 18,300'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('State rank: 87 of 1,450')).toBeOnTheScreen();
  expect(screen.getByLabelText('Class rank: 2 of 31')).toBeOnTheScreen();
});

it('acceptance 11: shows a pushed notice, and opens its detail on a tap', async () => {
  const notifier = createFakeNotifier('granted');
  const app = await renderApp({ signedIn: true, services: { notifier } });
  const { students } = app.server.state.accounts[0];
  await waitFor(() => expect(students[0].pushToken).toMatch(/^[\da-f]{64}$/));

  const notice = app.server.fixtures.createNotice({
    title: 'New exam date',
    body: 'Science moves to 31 January.',
  });
  await receivePush(app, buildPushMessage(notice, students));
  expect(notifier.shownMessages).toMatchObject([
    { title: 'New exam date', body: 'Science moves to 31 January.' },
  ]);
  await act(async () => notifier.tapNotification(notifier.shownMessages[0]));

  expect(
    await screen.findByRole('heading', { name: 'New exam date' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Science moves to 31 January.')).toBeOnTheScreen();
});

it('acceptance 12: signs the student out and leaves a pending deletion request', async () => {
  const app = await renderApp({ signedIn: true });

  await requestDeletion();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(app.device.refreshToken).toBeUndefined();
  expect(app.server.state.deletionRequests).toMatchObject([
    { status: 'pending' },
  ]);
});
