import { screen } from '@testing-library/react-native';
import { openLink, pressButton, runTimers, setUpAppTests } from '../appSteps';
import { createFakeServer } from '../fakeServer';

setUpAppTests();

async function openExamDetail(sessionValues = {}) {
  const server = createFakeServer();
  const { session } = server.fixtures.createScheduledExam({
    startsAt: '2027-03-07T04:30:00Z',
    ...sessionValues,
  });
  const app = await openLink(`exams/${session.examId}`, {
    server,
    signedIn: true,
  });
  await screen.findByRole('button', { name: 'Enrol' });
  return app;
}

it('shows the start window in IST', async () => {
  await openExamDetail({ windowMinutes: 30 });

  expect(
    screen.getByText('Start between 10:00 am and 10:30 am IST'),
  ).toBeOnTheScreen();
});

it('shows the marking scheme', async () => {
  await openExamDetail({ paper: { marksCorrect: 3, marksWrong: -1 } });

  for (const name of ['10 questions', '60 minutes', '+3 correct', '−1 wrong']) {
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  }
});

it("warns of a sibling's exam at the same time", async () => {
  await openExamDetail({
    overlaps: [
      {
        studentId: 'sibling',
        studentName: 'Kabir Rao',
        examTitle: 'Science Olympiad',
      },
    ],
  });

  expect(screen.getByText(/^Science Olympiad \(Kabir\)/)).toBeOnTheScreen();
});

it('enrols the student', async () => {
  const { server } = await openExamDetail();

  await pressButton('Enrol');

  expect(await screen.findByText('You are enrolled')).toBeOnTheScreen();
  expect(server.state.enrolments).toMatchObject([{ status: 'enrolled' }]);
});

it('shows the enrolment that another device has just made', async () => {
  const { server } = await openExamDetail();
  server.fixtures.createEnrolment({
    studentId: server.state.accounts[0].students[0].id,
    sessionId: server.state.sessions[0].id,
  });

  await pressButton('Enrol');

  expect(await screen.findByText('You are enrolled')).toBeOnTheScreen();
});

it('shows the eligibility message when the server answers 403', async () => {
  const { server } = await openExamDetail();
  server.refuseRoute('POST /enrolments', 403, 'class_not_eligible');

  await pressButton('Enrol');

  expect(
    await screen.findByText('This exam is not for your class.'),
  ).toBeOnTheScreen();
});

it('disables Enrol once enrolment has closed', async () => {
  await openExamDetail({ enrolmentClosesAt: '2027-01-01T00:00:00.000Z' });

  expect(screen.getByRole('button', { name: 'Enrol' })).toBeDisabled();
  expect(
    screen.getByText('Enrolment for this date has closed.'),
  ).toBeOnTheScreen();
});

it('says that enrolling needs the internet when offline', async () => {
  const app = await openExamDetail();

  await app.setOnline(false);

  expect(screen.getByText('You need the internet for this.')).toBeOnTheScreen();
});

it('withdraws after confirmation', async () => {
  const { server } = await openExamDetail();
  await pressButton('Enrol');

  await pressButton('Withdraw');
  await pressButton('Yes, withdraw');
  await runTimers(1000);

  expect(await screen.findByRole('button', { name: 'Enrol' })).toBeEnabled();
  expect(server.state.enrolments).toEqual([]);
});
