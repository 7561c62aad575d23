import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../support/apiClient.ts';
import { createExamCandidate, startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { sitSmallExam, takeMock } from './cohort.ts';

const server = await setUpServer();

const NO_FIGURES = {
  score: null,
  maxScore: null,
  accuracy: null,
  percentile: null,
  rankNational: null,
};

async function listItems({ client }: { client: ApiClient }, path = '/results') {
  return (await client.get(path).expect(200)).body.items;
}

describe('the results list', () => {
  it.each([
    ['not started', createExamCandidate],
    ['in progress', startExamAttempt],
  ])('omits an open exam that is %s', async (_state, createCandidate) => {
    expect(await listItems(await createCandidate(server))).toEqual([]);
  });

  it('shows a submitted exam as awaiting, even after a disqualification', async () => {
    const cohort = await sitSmallExam(server);

    await cohort.saveVerdict('Bala', 'disqualified');

    expect(await listItems(cohort.candidates.Bala)).toMatchObject([
      {
        status: 'awaiting',
        resultsAt: '2027-01-24T04:30:00.000Z',
        ...NO_FIGURES,
      },
    ]);
  });

  it('shows an overdue attempt as awaiting before the auto-submit job runs', async () => {
    const candidate = await startExamAttempt(server);

    server.clock.setTime('2027-01-17T05:30:00Z');

    expect(await listItems(candidate)).toMatchObject([{ status: 'awaiting' }]);
  });

  it('shows a published exam with its percentile and ranks', async () => {
    const cohort = await sitSmallExam(server);

    await cohort.publishResults();

    expect(await listItems(cohort.candidates.Bala)).toMatchObject([
      {
        status: 'published',
        title: 'Mathematics Olympiad',
        score: 1,
        maxScore: 2,
        accuracy: 50,
        percentile: 50,
        rankNational: 2,
        rankState: 2,
        rankClass: 2,
        cohortSizeNational: 2,
      },
    ]);
  });

  it('shows a held result', async () => {
    const cohort = await sitSmallExam(server);

    await cohort.administrator.post(`${cohort.resultsPath}/hold`, {
      reason: 'Key challenged',
    });

    expect(await listItems(cohort.candidates.Bala)).toMatchObject([
      { status: 'held', ...NO_FIGURES },
    ]);
  });

  it('shows a published disqualification without figures', async () => {
    const cohort = await sitSmallExam(server);
    await cohort.saveVerdict('Bala', 'disqualified');

    await cohort.publishResults();

    expect(await listItems(cohort.candidates.Bala)).toMatchObject([
      { status: 'disqualified', ...NO_FIGURES },
    ]);
  });

  it('shows an absence once the window has closed', async () => {
    const candidate = await createExamCandidate(server);

    server.clock.setTime('2027-01-17T04:45:00Z');

    expect(await listItems(candidate)).toMatchObject([
      { status: 'absent', attemptId: null, ...NO_FIGURES },
    ]);
  });

  async function createStudentWithExamAndMock() {
    const { Bala } = (await sitSmallExam(server)).candidates;
    server.clock.setTime('2027-01-18T04:30:00Z');
    await takeMock(
      server,
      Bala.client,
      await server.fixtures.createPaper(),
      'AAAB',
    );
    return Bala;
  }

  it('lists the newest first', async () => {
    const candidate = await createStudentWithExamAndMock();

    expect(await listItems(candidate)).toMatchObject([
      { kind: 'mock' },
      { kind: 'exam' },
    ]);
  });

  it('filters by kind', async () => {
    const candidate = await createStudentWithExamAndMock();

    expect(await listItems(candidate, '/results?kind=mock')).toMatchObject([
      {
        title: 'Mock test 1',
        status: 'published',
        score: 3,
        maxScore: 10,
        accuracy: 75,
      },
    ]);
  });
});

describe('progress', () => {
  it('puts mocks and published exams of one exam in time order', async () => {
    const cohort = await sitSmallExam(server);
    const { Bala } = cohort.candidates;
    await cohort.publishResults();
    await takeMock(
      server,
      Bala.client,
      await server.fixtures.createPaper(),
      'A',
    );
    await takeMock(
      server,
      Bala.client,
      await server.fixtures.createPaper({ examId: cohort.session.examId }),
      'AAAB',
    );

    expect(await listItems(Bala, '/progress')).toMatchObject([
      {
        examId: cohort.session.examId,
        points: [
          { kind: 'exam', score: 1, maxScore: 2, accuracy: 50 },
          { kind: 'mock', score: 3, maxScore: 10, accuracy: 75 },
        ],
      },
      { points: [{ score: 1 }] },
    ]);
  });

  it('keeps the latest 8 points', async () => {
    const client = await server.signInNewStudent();
    const paper = await server.fixtures.createPaper();
    for (let correctCount = 1; correctCount <= 9; correctCount += 1) {
      await takeMock(server, client, paper, 'A'.repeat(correctCount));
    }

    const [{ points }] = await listItems({ client }, '/progress');

    expect(points.map(({ score }: { score: number }) => score)).toEqual([
      2, 3, 4, 5, 6, 7, 8, 9,
    ]);
  });
});
