import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton, runTimers } from '../appSteps';
import { chooseOption } from '../player/playerSteps';
import { createStudentHistory } from './resultSteps';

beforeEach(() => jest.useFakeTimers());

/** Two mistakes: one from a mock and one from an exam. */
async function openMistakes() {
  const history = createStudentHistory();
  history.addExam('A-');
  history.addMock('AB');
  const app = await history.openPath('practice/mistakes');
  await screen.findByRole('heading', { name: '2 questions to try again' });
  await runTimers(100);
  return app;
}

async function answerFirstMistake(letter) {
  await pressButton('Start practising');
  await screen.findByText('Question 1 of 2');
  await chooseOption(letter);
  await pressButton('Show answer');
  await pressButton('Back');
}

async function restartOnMistakes(app) {
  await runTimers(100);
  await app.restart();
  await pressButton(/^My mistakes/);
}

it('has an empty state', async () => {
  await createStudentHistory().openPath('practice/mistakes');

  expect(await screen.findByText('No mistakes to fix')).toBeOnTheScreen();
});

it.each([
  ['A', '1 question to try again'],
  ['C', '2 questions to try again'],
])('after the answer %s, has %s', async (letter, expectedTitle) => {
  await openMistakes();

  await answerFirstMistake(letter);
  await runTimers(100);

  expect(
    screen.getByRole('heading', { name: expectedTitle }),
  ).toBeOnTheScreen();
});

it('practises offline after a restart, and remembers the correct answer through another', async () => {
  const app = await openMistakes();
  await app.setOnline(false);
  await restartOnMistakes(app);

  await answerFirstMistake('A');
  await restartOnMistakes(app);

  expect(
    await screen.findByRole('heading', { name: '1 question to try again' }),
  ).toBeOnTheScreen();
});

it('practises offline the mistakes of a result that was only opened in Analysis', async () => {
  const history = createStudentHistory();
  const app = await history.openPath(`results/${history.addExam('BB').id}`);
  await screen.findByText('Question review');
  await runTimers(100);
  await app.setOnline(false);

  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('padak://practice/mistakes');
  await app.restart();
  await pressButton('Start practising');

  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
});

it('sends an answer made offline on reconnecting', async () => {
  const app = await openMistakes();
  await app.setOnline(false);
  await answerFirstMistake('A');

  await app.setOnline(true);

  await waitFor(() =>
    expect(app.server.state.practiceAnswers).toMatchObject([
      { chosenIndex: 0 },
    ]),
  );
});
