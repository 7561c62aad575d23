import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, runTimers } from '../appSteps';
import { createStudentHistory } from './resultSteps';

beforeEach(() => jest.useFakeTimers());

it('offers a mock test when there are no results', async () => {
  await createStudentHistory().openPath('results');

  expect(
    await screen.findByRole('heading', { name: 'No results yet' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Take a mock test' }),
  ).toBeOnTheScreen();
});

it('labels awaited, held, absent, disqualified and revised results', async () => {
  const { server, studentId, addExam, openPath } = createStudentHistory();
  addExam('A', { resultsAt: '2027-01-24T04:30:00.000Z' });
  addExam('A', { resultsHeld: true });
  server.fixtures.createEnrolment({
    studentId,
    sessionId: server.fixtures.createSession().id,
    status: 'absent',
  });
  server.state.disqualifiedAttemptIds.push(addExam('A').id);
  server.state.statsOverrides.set(addExam('A').id, { revision: 1 });

  await openPath('results');

  expect(
    await screen.findByText('Results come out on Sun 24 Jan, 10:00 am IST.'),
  ).toBeOnTheScreen();
  for (const status of [
    'Awaiting results',
    'On hold',
    'Absent',
    'Disqualified',
    'Revised',
  ]) {
    expect(screen.getByText(status)).toBeOnTheScreen();
  }
});

it('shows a result that is published while the list is open', async () => {
  const history = createStudentHistory();
  history.addExam('A', { resultsAt: '2027-01-17T04:31:00.000Z' });
  await history.openPath('results');
  await screen.findByText('Awaiting results');

  await runTimers(90_000);

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

describe('the progress chart', () => {
  async function openWithTwoMocks() {
    const history = createStudentHistory();
    const paper = history.server.fixtures.createPaper({
      sections: [{ questions: 4 }],
    });
    history.addMock('AB--', paper);
    history.addMock('AAA-', paper);
    await history.openPath('results');
  }

  it('shows the score over time', async () => {
    await openWithTwoMocks();

    expect(
      await screen.findByLabelText('3 Jan: 25%, 3 Jan: 75%'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Up 50 points')).toBeOnTheScreen();
  });

  it('switches to accuracy', async () => {
    await openWithTwoMocks();

    fireEvent.press(await screen.findByRole('radio', { name: 'Accuracy' }));

    expect(screen.getByLabelText('3 Jan: 50%, 3 Jan: 100%')).toBeOnTheScreen();
  });
});

it('stays readable after a restart without the network', async () => {
  const history = createStudentHistory();
  history.addExam('AAB');
  const app = await history.openPath('results');
  await screen.findByText('Published');
  await runTimers(100);

  await app.setOnline(false);
  await app.restart();
  fireEvent.press(await screen.findByRole('tab', { name: 'Results' }));

  expect(await screen.findByLabelText('2/3 score')).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  const history = createStudentHistory();
  history.addExam('AAB');
  history.server.setOffline(true);
  await history.openPath('results');
  await runTimers(10_000);

  history.server.setOffline(false);
  await pressButton('Retry');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});
