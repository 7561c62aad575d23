import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, runTimers } from '../appSteps';
import { FAKE_PDF_BASE64 } from '../fakeServer/resultRoutes';
import { buildStats } from '../fakeServer/resultRules';
import { createStudentHistory } from './resultSteps';

beforeEach(() => jest.useFakeTimers());

/** `createOverrides` receives the question ids. Its `findings` are merged into the fake's. */
async function openExamAnalysis(answers, createOverrides = () => ({})) {
  const { server, addExam, openPath } = createStudentHistory();
  const attempt = addExam(answers);
  const overrides = createOverrides(attempt.questionOrder);
  const findings = {
    ...buildStats(server.state, attempt).findings,
    ...overrides.findings,
  };
  server.state.statsOverrides.set(attempt.id, { ...overrides, findings });
  const app = await openPath(`results/${attempt.id}`);
  await screen.findByText('Question review');
  return { app, attempt };
}

function expectLabels(labels) {
  for (const label of labels) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
}

it('shows the score, the counts and the time used', async () => {
  await openExamAnalysis('AAAB--');

  expectLabels([
    'Score 3 out of 6',
    '3 correct',
    '1 wrong',
    '2 skipped',
    '4 attempted',
    '75% accuracy',
    '48 min time used',
  ]);
});

it('truncates the percentile', async () => {
  await openExamAnalysis('AB', () => ({ percentile: 99.9945355 }));

  expect(screen.getByText('99.9 percentile')).toBeOnTheScreen();
  expect(
    screen.getByText(
      'You did as well as or better than 99 of every 100 students.',
    ),
  ).toBeOnTheScreen();
});

it('compares the student with the topper, the average and the distribution', async () => {
  await openExamAnalysis('AB', () => ({
    topperScore: 2,
    averageScore: 0.84,
    distribution: [9, 11, 5].map((count, fromScore) => ({
      fromScore,
      toScore: fromScore + 1,
      count,
    })),
    sectionScores: [
      { name: 'Grammar', score: -0.25, maxScore: 1, averageScore: 0.4 },
    ],
  }));

  expectLabels([
    'Topper: 2',
    'You: 1',
    'Average: 0.8',
    'Grammar: −0.25/1, average 0.4',
    /5 of 25 students are in a higher group/,
  ]);
});

it('shows accuracy by topic and by skill', async () => {
  await openExamAnalysis('AB-', () => ({
    topicScores: [
      { name: 'Nouns', correct: 0, wrong: 0, unattempted: 1, accuracy: 0 },
    ],
    skillScores: [
      { name: 'recall', correct: 1, wrong: 1, unattempted: 1, accuracy: 50 },
    ],
  }));

  expectLabels(['Nouns: Skipped', 'Remembering: 1 of 2 · 50%']);
});

it('shows only the kinds of lost time that occurred', async () => {
  await openExamAnalysis('AB', ids => ({
    findings: { rushedQuestionIds: [ids[1]] },
  }));

  expect(screen.getByText('Rushed and wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Slow and wrong')).toBeNull();
});

it.each([
  ['AB-', 1],
  ['A--', 0],
])(
  'praises the pace only when most questions were answered: %s',
  async (answers, expectedCount) => {
    await openExamAnalysis(answers);

    expect(screen.queryAllByText('You kept a steady pace')).toHaveLength(
      expectedCount,
    );
  },
);

it('says that it is too early to compare a mock without a cohort', async () => {
  const history = createStudentHistory();

  await history.openPath(`results/${history.addMock('AB').id}`);

  expect(await screen.findByText('Too early to compare')).toBeOnTheScreen();
});

it('practises the questions of a weak topic', async () => {
  await openExamAnalysis('ABBB', ids => ({
    findings: {
      weakSections: [
        {
          name: 'Grammar',
          advice: 'Read aloud.',
          easyMissedCount: 2,
          missedQuestionIds: ids.slice(1),
          topics: [{ name: 'Tenses', missedQuestionIds: ids.slice(2) }],
        },
      ],
    },
  }));

  await pressButton('Practise Tenses');

  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('What is 3 + 10?')).toBeOnTheScreen();
});

it.each([
  ['fullScore', 'AA', 'Full marks!'],
  ['noneCorrect', 'BB', 'You had a go, and that counts'],
  ['blank', '--', 'Start with one question'],
])('words the feedback for %s', async (summary, answers, expectedTitle) => {
  await openExamAnalysis(answers, () => ({ findings: { summary } }));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('explains what a revision changed', async () => {
  await openExamAnalysis('AB', () => ({
    revision: 1,
    previousScore: 1,
    previousRankNational: 1100,
  }));

  expect(
    screen.getByText(
      'The exam team checked the results again. Your rank in India went from 1,100 to 1,062.',
    ),
  ).toBeOnTheScreen();
});

it('hides a cached result after a disqualification', async () => {
  const { app, attempt } = await openExamAnalysis('AB');

  await app.setOnline(false);
  app.server.state.disqualifiedAttemptIds.push(attempt.id);
  await runTimers(60_000);
  await app.setOnline(true);

  expect(
    await screen.findByText('This attempt was not ranked'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('94.2 percentile')).toBeNull();
});

it('shares the certificate as a PDF', async () => {
  const { app } = await openExamAnalysis('AB');

  await pressButton('Save or share your Certificate of merit');

  await waitFor(() =>
    expect(app.services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'padak-certificate-math.pdf',
        mimeType: 'application/pdf',
        base64: FAKE_PDF_BASE64,
      },
    ]),
  );
});

it('retries a certificate download that an overloaded server refused', async () => {
  const { app } = await openExamAnalysis('AB');
  const restoreRoute = app.server.refuseRoute(
    'GET /attempts/{id}/certificate',
    503,
    'overloaded',
    5,
  );

  await pressButton('Share certificate');
  await runTimers(100);
  restoreRoute();
  await runTimers(6000);

  expect(app.services.fileSharer.sharedFiles).toHaveLength(1);
});

it('downloads the stats once, although My mistakes stores them too', async () => {
  const { app } = await openExamAnalysis('AB');

  await runTimers(1000);

  expect(
    app.server.requests.filter(({ route }) => route.endsWith('/stats')),
  ).toHaveLength(1);
});

it('says that the certificate needs the network', async () => {
  const { app } = await openExamAnalysis('AB');
  await app.setOnline(false);

  await pressButton('Share certificate');

  expect(await screen.findByText(/Check your internet/)).toBeOnTheScreen();
});
