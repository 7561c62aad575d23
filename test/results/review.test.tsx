import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../appSteps';
import { buildStats } from '../fakeServer/resultRules';
import { createStudentHistory } from './resultSteps';

beforeEach(() => jest.useFakeTimers());

async function openReview(answers, overridesByIndex = {}) {
  const { server, addExam, openPath } = createStudentHistory();
  const attempt = addExam(answers);
  const questions = buildStats(server.state, attempt).questions.map(
    (question, index) => ({ ...question, ...overridesByIndex[index] }),
  );
  server.state.statsOverrides.set(attempt.id, { questions });
  await openPath(`results/${attempt.id}/review`);
  await screen.findByText(`Question 1 of ${answers.length}`);
}

function selectFilter(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

it('shows the own answer, the key, the explanation and the comparison', async () => {
  await openReview('B', { 0: { correctPercent: 41.2, averageTimeSec: 60.4 } });

  expect(screen.getByLabelText(/^A\. .*Correct answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^B\. .*Your answer/)).toBeOnTheScreen();
  expect(
    screen.getByText('Adding ten raises the tens digit by one.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('41% got this right You took 38 s, average 1 min'),
  ).toBeOnTheScreen();
});

it('steps through only the wrong answers', async () => {
  await openReview('AB-AB');

  selectFilter('Wrong 2');
  await pressButton('Next');

  expect(screen.getByText('Question 5 of 5')).toBeOnTheScreen();
});

it.each([
  ['Skipped 1', 'Question 3 of 5'],
  ['Marked 1', 'Question 4 of 5'],
])('filters by %s', async (filterName, expectedTitle) => {
  await openReview('AB-AB', { 3: { markedForReview: true } });

  selectFilter(filterName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('says when a filter matches nothing', async () => {
  await openReview('A');

  selectFilter('Wrong 0');

  expect(screen.getByText('No wrong answers')).toBeOnTheScreen();
});

it('marks no option of a dropped question as correct', async () => {
  await openReview('B', {
    0: {
      rule: 'dropped',
      outcome: 'dropped',
      correctionReason: 'The figure was misprinted.',
    },
  });

  expect(screen.getByText('The figure was misprinted.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Correct answer/)).toBeNull();
});

it('opens at the question pressed on the analysis', async () => {
  const history = createStudentHistory();
  await history.openPath(`results/${history.addMock('AB-').id}`);

  await pressButton('Question 2: Wrong');

  expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
});
