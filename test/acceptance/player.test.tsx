import { screen } from '@testing-library/react-native';
import { pressButton, runTimers, SYNC_INTERVAL_MS } from '../appSteps';
import {
  answerQuestions,
  getStoredChoices,
  startExam,
} from '../player/playerSteps';

beforeEach(() => jest.useFakeTimers());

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
