import { fireEvent, screen } from '@testing-library/react-native';
import { selectPodiumEntries } from '../../src/components/leaderboard/entryPresentation';
import { pressButton } from '../appSteps';
import { createStudentHistory } from './resultSteps';

beforeEach(() => jest.useFakeTimers());

function createEntries(ranks) {
  return ranks.map((rank, index) => ({
    position: index + 1,
    rank,
    name: index === 0 ? 'Meera N.' : null,
    state: 'Kerala',
    score: 36 - rank,
    isOwn: false,
  }));
}

function openWithLeaderboards(path, ...leaderboards) {
  const { server, addExam, openPath } = createStudentHistory();
  addExam('A');
  server.state.leaderboards = leaderboards.map(values => ({
    scope: 'national',
    sessionId: 'session',
    examId: 'exam',
    examCode: 'ENG',
    examTitle: 'English Olympiad',
    classLevel: 6,
    state: 'Karnataka',
    maxScore: 35,
    cohortSize: 18300,
    firstRankCount: 1,
    ownEntry: null,
    items: createEntries([1, 2]),
    nextCursor: null,
    ...values,
  }));
  return openPath(path);
}

it('shows a student without a name by their state', async () => {
  await openWithLeaderboards('leaderboards/session', {});

  expect(
    await screen.findByRole('group', {
      name: 'Rank 1, Meera N., Kerala, 35/35',
    }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('group', { name: 'Rank 2, Student from Kerala, 34/35' }),
  ).toBeOnTheScreen();
});

it("pins the student's own row for India and for the state", async () => {
  const ownEntry = {
    position: 1062,
    rank: 1062,
    name: null,
    state: 'Karnataka',
    score: 28,
    isOwn: true,
  };
  await openWithLeaderboards(
    'leaderboards/session',
    { ownEntry },
    { scope: 'state', cohortSize: 1450, ownEntry: { ...ownEntry, rank: 87 } },
  );

  expect(
    await screen.findByLabelText(
      'Rank 1,062, You, Karnataka, 28/35, of 18,300 students',
    ),
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Karnataka' }));

  expect(
    await screen.findByLabelText(
      'Rank 87, You, Karnataka, 28/35, of 1,450 students',
    ),
  ).toBeOnTheScreen();
});

it('replaces the podium when 40 students tie for first', async () => {
  await openWithLeaderboards('leaderboards/session', {
    firstRankCount: 40,
    items: createEntries(Array(40).fill(1)),
  });

  expect(
    await screen.findByRole('heading', {
      name: '40 students share first place',
    }),
  ).toBeOnTheScreen();
});

it.each([
  [
    [1, 2, 3, 4],
    [1, 2, 3],
  ],
  [
    [1, 2, 2, 4],
    [1, 2, 2],
  ],
  [[1, 2, 2, 2], [1]],
  [[1, 1, 1, 1], []],
  [
    [2, 3, 4, 5],
    [2, 3],
  ],
  [[1], [1]],
])('puts the ranks %j on the podium as %j', (ranks, expectedRanks) => {
  expect(
    selectPodiumEntries(createEntries(ranks)).map(({ rank }) => rank),
  ).toEqual(expectedRanks);
});

it("opens the leaderboard from Home's toppers", async () => {
  await openWithLeaderboards('', {});

  await pressButton('Rank 1, Meera N., Kerala, 35/35');

  expect(
    await screen.findByRole('heading', { name: 'Top students, Class 6' }),
  ).toBeOnTheScreen();
});
