import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  pressButton,
  pressControl,
  runTimers,
  SYNC_INTERVAL_MS,
} from '../appSteps';
import { buildImage } from '../fakeServer/paperFixtures';
import {
  answerQuestions,
  chooseOption,
  getStoredChoices,
  openMockInstructions,
  startMock,
} from './playerSteps';

beforeEach(() => jest.useFakeTimers());

it('shows each of the five statuses in the palette', async () => {
  await startMock({ sections: [{ questions: 5 }] });
  await answerQuestions(['A', 'B']);
  await pressButton('Mark for review');
  await pressButton('Next');
  await pressButton('Mark for review');
  await pressButton('Next');

  await pressButton('All questions');

  const cells = await screen.findAllByRole('button', { name: /^Question \d,/ });
  expect(cells.map(cell => cell.props.accessibilityLabel)).toEqual([
    'Question 1, Answered',
    'Question 2, Answered, marked',
    'Question 3, Marked',
    'Question 4, Not answered',
    'Question 5, Not visited',
  ]);
});

it('hides the question from screen readers while the palette is open', async () => {
  await startMock();

  await pressButton('All questions');

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it("moves the screen reader's focus to the palette after it has slid in", async () => {
  const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
  await startMock();
  sendEvent.mockClear();
  await pressButton('All questions');
  expect(sendEvent).not.toHaveBeenCalled();

  await runTimers(300);

  expect(sendEvent.mock.calls.map(([, type]) => type)).toEqual(['focus']);
});

it('opens the question chosen in the palette', async () => {
  await startMock();
  await pressButton('All questions');

  await pressButton('Question 7, Not visited');

  expect(screen.getByText('What is 7 + 10?')).toBeOnTheScreen();
});

it.each([
  [-120, 'Question 3 of 10'],
  [120, 'Question 1 of 10'],
  [-30, 'Question 2 of 10'],
])(
  'moves from question 2, after a swipe of %d, to "%s"',
  async (translationX, expected) => {
    await startMock();
    await pressButton('Next');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('question-swipe'), [
        { translationX },
      ]),
    );

    expect(
      await screen.findByRole('heading', { name: expected }),
    ).toBeOnTheScreen();
  },
);

it('leaves the next question unanswered when a press on an option ends after the move', async () => {
  await startMock();
  const option = screen.getByRole('radio', { name: 'D. 14' });
  await pressButton('Next');

  await act(async () => fireEvent.press(option));

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('reloads an image that failed before its question was opened', async () => {
  const { server } = await openMockInstructions({
    sections: [{ questions: [{}, { image: buildImage() }] }],
  });
  const restoreRoute = server.refuseRoute(
    'GET /papers/{id}/images/{imageId}',
    404,
    'not_found',
  );
  await pressButton('Start test');
  await screen.findByText('The picture did not load', {
    includeHiddenElements: true,
  });
  restoreRoute();

  await pressButton('Next');

  expect(
    await screen.findByRole('img', { name: 'A triangle' }),
  ).toBeOnTheScreen();
});

it('clears an answer on the server too', async () => {
  const app = await startMock();
  await answerQuestions(['A', 'B']);
  await runTimers(SYNC_INTERVAL_MS);

  await pressButton('Clear');
  await runTimers(SYNC_INTERVAL_MS);

  expect(getStoredChoices(app.server)).toEqual([0]);
});

it("shows the section's own marks", async () => {
  await startMock({
    sections: [{ questions: 1, marksCorrect: 3, marksWrong: -0.5 }],
  });

  expect(screen.getByText('+3 marks')).toBeOnTheScreen();
  expect(screen.getByText('−0.5 if wrong')).toBeOnTheScreen();
});

it('says "Saving…" until the server has the answer', async () => {
  await startMock();

  await chooseOption('A');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();

  await runTimers(SYNC_INTERVAL_MS);
  expect(screen.getByText('All answers saved')).toBeOnTheScreen();
});

it('keeps an answer when the app is killed at once', async () => {
  const app = await startMock();
  await chooseOption('D');

  await app.restart();

  expect(await screen.findByRole('radio', { name: 'D. 14' })).toBeChecked();
});

it('does not say that all answers are saved above a failed local write', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startMock();
  app.device.isStorageFull = true;

  await chooseOption('A');
  await runTimers(SYNC_INTERVAL_MS);

  expect(screen.getByText(/could not save your answers/)).toBeOnTheScreen();
  expect(screen.queryByText('All answers saved')).toBeNull();
});

it('shows a failed local write in place of the promise that answers are safe', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startMock();
  await app.setOnline(false);
  app.device.isStorageFull = true;

  await chooseOption('A');

  expect(
    await screen.findByText(/could not save your answers/),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/your answers are safe/)).toBeNull();
});

it('lists every question of a long paper when the palette opens in the middle', async () => {
  await startMock({ sections: [{ questions: 20 }, { questions: 20 }] });
  await pressButton('All questions');
  await pressControl('button', 'Question 25, Not visited');

  await pressControl('button', 'All questions');

  expect(screen.getAllByLabelText(/^Question \d+,/)).toHaveLength(40);
});
