import { fireEvent, screen } from '@testing-library/react-native';
import { openLink, pressButton, runTimers, setUpAppTests } from '../appSteps';
import { createFakeServer } from '../fakeServer';

setUpAppTests();

function createServerWithMock() {
  const server = createFakeServer();
  const signedInAs = server.fixtures.createAccount();
  return {
    server,
    signedInAs,
    studentId: signedInAs.students[0].id,
    paperId: server.fixtures.createPaper().id,
  };
}

it('shows the best and the recent scores of a mock', async () => {
  const { server, signedInAs, studentId, paperId } = createServerWithMock();
  for (const [startedAt, score] of [
    ['2027-01-01T05:00:00.000Z', 8],
    ['2027-01-02T05:00:00.000Z', 6],
  ]) {
    server.fixtures.createAttempt({
      studentId,
      paperId,
      startedAt,
      score,
      status: 'submitted',
      submittedAt: startedAt,
      finalizedAt: startedAt,
    });
  }

  await openLink('practice', { server, signedInAs });

  expect(
    await screen.findByRole('button', { name: 'Best 8/10' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: '6/10 · 2 Jan' }),
  ).toBeOnTheScreen();
});

it('selects an enrolled exam first', async () => {
  const { server, signedInAs, studentId } = createServerWithMock();
  const session = server.fixtures.createSession({
    examId: server.fixtures.createExam({ subject: 'Science' }).id,
  });
  server.fixtures.createEnrolment({ studentId, sessionId: session.id });

  await openLink('practice', { server, signedInAs });

  expect(await screen.findByRole('radio', { name: 'Science' })).toBeChecked();
});

it('starts a listed mock after an offline restart', async () => {
  const { server, signedInAs } = createServerWithMock();
  const app = await openLink('practice', { server, signedInAs });
  await screen.findByText('Mock test 1');
  await runTimers(1000);
  await app.setOnline(false);
  await app.restart();
  fireEvent.press(await screen.findByRole('tab', { name: 'Practice' }));

  await pressButton('Start: Mock test 1');
  await pressButton('Start test');

  expect(await screen.findByRole('timer')).toHaveTextContent('30:00');
});
