import { screen } from '@testing-library/react-native';
import { pressButton, runTimers, SYNC_INTERVAL_MS } from '../appSteps';
import {
  answerQuestions,
  chooseOption,
  getStoredChoices,
  openMockInstructions,
  startExam,
  startMock,
} from './playerSteps';

beforeEach(() => jest.useFakeTimers());

async function submitAttempt(confirmLabel) {
  await pressButton('Submit');
  await pressButton(confirmLabel);
}

it('counts a marked question without an answer as unanswered', async () => {
  await startMock();
  await answerQuestions(['A', 'B']);
  await pressButton('Next');
  await pressButton('Mark for review');

  await pressButton('Submit');

  expect(
    await screen.findByText(/^You have 8 unanswered questions/),
  ).toBeOnTheScreen();
});

it('leaves the attempt running after "Keep working"', async () => {
  const app = await startMock();

  await submitAttempt('Keep working');
  await runTimers(SYNC_INTERVAL_MS);

  expect(app.server.state.attempts).toMatchObject([{ status: 'inProgress' }]);
});

it('scores an answer given just before the submit', async () => {
  const app = await startMock();
  await chooseOption('A');

  await submitAttempt('Submit test');

  await screen.findByRole('heading', { name: 'Well done, Ananya!' });
  expect(app.server.state.attempts).toMatchObject([{ score: 1 }]);
});

it('scores the answer that replaced a synchronized one', async () => {
  const app = await startMock({
    sections: [{ questions: [{ correctIndex: 1 }] }],
  });
  await chooseOption('A');
  await runTimers(SYNC_INTERVAL_MS);
  await chooseOption('B');

  await submitAttempt('Submit test');

  await screen.findByRole('heading', { name: 'Well done, Ananya!' });
  expect(app.server.state.attempts).toMatchObject([{ score: 1 }]);
});

it("shows an exam's receipt and the date of its results", async () => {
  const app = await startExam();
  await answerQuestions(['A', 'B']);
  await app.advanceTime(3_100_000);

  await submitAttempt('Submit exam');

  expect(await screen.findByText('Results on Sun 24 Jan')).toBeOnTheScreen();
  expect(screen.getByText('17 Jan, 10:51:40 am IST')).toBeOnTheScreen();
  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
  expect(screen.getByText('51 min 40 s')).toBeOnTheScreen();
});

it('claims no receipt for a submit made offline', async () => {
  const app = await startExam();
  await app.setOnline(false);

  await submitAttempt('Submit exam');
  await runTimers(SYNC_INTERVAL_MS);

  expect(
    screen.getByRole('heading', { name: 'Saved on this device' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/submitted|received/i)).toBeNull();
});

it('delivers an offline submit after a restart and a reconnect', async () => {
  const app = await startExam();
  await app.setOnline(false);
  await answerQuestions(['C', 'A']);
  await submitAttempt('Submit exam');

  await app.restart();
  await app.setOnline(true);
  await runTimers(SYNC_INTERVAL_MS);

  expect(app.server.state.attempts).toMatchObject([{ status: 'submitted' }]);
  expect(getStoredChoices(app.server)).toEqual([2, 0]);
});

it('offers the analysis of a mock taken offline only after a reconnect', async () => {
  const app = await openMockInstructions();
  await screen.findByRole('button', { name: 'Start test' });
  await app.setOnline(false);
  await pressButton('Start test');
  await submitAttempt('Submit test');
  expect(
    await screen.findByRole('button', { name: 'See my analysis' }),
  ).toBeDisabled();

  await app.setOnline(true);
  await runTimers(SYNC_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'See my analysis' })).toBeEnabled();
});

it('returns to the player when extra time makes the auto-submit stale', async () => {
  const app = await startExam({ exam: { durationMinutes: 1 } });
  await app.setOnline(false);
  await runTimers(61_000);
  await screen.findByRole('heading', { name: 'Saved on this device' });
  app.server.state.attempts[0].deadline = '2027-01-17T04:50:00.000Z';

  await app.setOnline(true);
  await runTimers(SYNC_INTERVAL_MS);

  expect(screen.getByRole('timer')).toHaveTextContent(/^18:5\d$/);
});

it('tells the student when answers arrived after the attempt was finalized', async () => {
  const app = await startExam();
  await app.setOnline(false);
  await chooseOption('A');
  await submitAttempt('Submit exam');
  app.server.state.attempts[0].finalizedAt = '2027-01-17T04:30:00.000Z';

  await app.setOnline(true);
  await runTimers(SYNC_INTERVAL_MS);

  expect(
    screen.getByRole('heading', { name: 'Some answers came too late' }),
  ).toBeOnTheScreen();
});
