import { expect, it } from 'vitest';
import { createMockCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, takeMock } from './cohort.ts';

const server = await setUpServer();

/** Scores 3, 3, 2, 2, 2, 1, 1, 1, 0 and 0, out of 4. */
const TEN_FIRST_ATTEMPTS = [
  'AAAB',
  'AAAB',
  'AABB',
  'AABB',
  'AABB',
  'ABBB',
  'ABBB',
  'ABBB',
  'BBBB',
  '----',
];

async function createAttemptedMock(firstAttempts: string[]) {
  const paper = await server.fixtures.createPaper({
    sections: [{ questions: 4 }],
  });
  const peers = await Promise.all(
    firstAttempts.map(async answers =>
      takeMock(server, await server.signInNewStudent(), paper, answers),
    ),
  );
  return { paper, peers, client: await server.signInNewStudent() };
}

it('scores 6 right, 2 wrong and 2 blank as 6 with an accuracy of 75', async () => {
  const attempt = await takeMock(
    server,
    await server.signInNewStudent(),
    await server.fixtures.createPaper(),
    'AAAAAABB--',
  );

  expect(await getStats(attempt)).toMatchObject({
    score: 6,
    maxScore: 10,
    correct: 6,
    wrong: 2,
    unattempted: 2,
    accuracy: 75,
    timeUsedSec: 60,
    award: null,
  });
});

it('makes no comparison with 9 other students', async () => {
  const { paper, client } = await createAttemptedMock(
    TEN_FIRST_ATTEMPTS.slice(1),
  );

  const stats = await getStats(await takeMock(server, client, paper, 'AABB'));

  expect(stats).toMatchObject({
    percentile: null,
    rankNational: null,
    topperScore: null,
    averageScore: null,
    distribution: [],
    sectionScores: [{ averageScore: null }],
  });
  expect(stats.questions[0]).toMatchObject({
    correctPercent: null,
    averageTimeSec: null,
  });
});

it('compares with the first attempts of 10 other students who submitted concurrently', async () => {
  const { paper, client } = await createAttemptedMock(TEN_FIRST_ATTEMPTS);

  const stats = await getStats(
    await takeMock(server, client, paper, 'AABB', [90]),
  );

  expect(stats).toMatchObject({
    rankNational: 3,
    cohortSizeNational: 11,
    percentile: expect.closeTo(81.818, 3),
    rankState: null,
    topperScore: 3,
    averageScore: 1.5,
  });
  expect(stats.questions[0]).toMatchObject({
    correctPercent: 80,
    averageTimeSec: 30,
  });
});

it("leaves other students' retakes out of the comparison", async () => {
  const { paper, peers, client } =
    await createAttemptedMock(TEN_FIRST_ATTEMPTS);
  await Promise.all(
    peers.map(peer => takeMock(server, peer.client, paper, 'AAAA')),
  );

  const stats = await getStats(await takeMock(server, client, paper, 'AABB'));

  expect(stats).toMatchObject({
    cohortSizeNational: 11,
    topperScore: 3,
    averageScore: 1.5,
  });
});

it("leaves the student's own first attempt out of a retake's comparison", async () => {
  const { paper, client } = await createAttemptedMock(TEN_FIRST_ATTEMPTS);
  await takeMock(server, client, paper, 'AAAA');

  const stats = await getStats(await takeMock(server, client, paper, 'AAAB'));

  expect(stats).toMatchObject({
    rankNational: 1,
    cohortSizeNational: 11,
    topperScore: 3,
    averageScore: 1.5,
  });
});

it('withholds the key of a mock in progress', async () => {
  const { client, attemptId, startAttempt } = await createMockCandidate(server);
  await startAttempt();

  expect(await client.get(`/attempts/${attemptId}/stats`)).toMatchObject({
    status: 403,
    body: { code: 'attempt_not_submitted' },
  });
});

it('withholds the key of an overdue mock until a device submits it', async () => {
  const { client, attemptId, startAttempt, submitAttempt } =
    await createMockCandidate(server);
  await startAttempt();
  server.clock.setTime('2027-01-18T04:30:00Z');
  await server.runJobs();

  const overdueResponse = await client.get(`/attempts/${attemptId}/stats`);
  await submitAttempt({ reason: 'deadline' });
  const submittedResponse = await client.get(`/attempts/${attemptId}/stats`);

  expect([overdueResponse.status, submittedResponse.status]).toEqual([
    403, 200,
  ]);
});
