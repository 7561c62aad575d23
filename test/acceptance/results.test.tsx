import { screen } from '@testing-library/react-native';
import { pressButton } from '../appSteps';
import { answerQuestions, startMock } from '../player/playerSteps';
import { createStudentHistory } from '../results/resultSteps';

beforeEach(() => jest.useFakeTimers());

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
