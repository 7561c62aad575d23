import { describe, expect, it } from 'vitest';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { createResponses, getStats, sitExam } from './cohort.ts';

const server = await setUpServer();

/** Asha scores 1. Late saves `onTimeAnswers` during the exam, and `lateAnswers` arrive the next day. */
async function sitWithLateUpload(onTimeAnswers: string, lateAnswers: string) {
  const cohort = await sitExam<string>(server, 3, { Asha: 'ABB' });
  const candidate = await enrolCandidate(server, cohort);
  cohort.candidates.Late = candidate;
  await candidate.startAttempt();
  await candidate.saveResponses(
    createResponses(
      cohort.paper,
      onTimeAnswers,
      new Date('2027-01-17T04:30:00Z'),
    ),
  );
  server.clock.setTime('2027-01-18T04:30:00Z');
  await candidate
    .saveResponses(
      createResponses(
        cohort.paper,
        lateAnswers,
        new Date('2027-01-17T04:40:00Z'),
      ),
    )
    .expect(200);

  async function getLeaderboardRanks() {
    const { body } = await candidate.client.get(
      `/sessions/${cohort.session.id}/leaderboard`,
    );
    return body.items.map(({ rank }: { rank: number }) => rank);
  }

  async function restoreEarlierAnswers() {
    await cohort.administrator
      .post(
        `/admin/proctoring/attempts/${candidate.attemptId}/restore-answers`,
        { reason: 'Changed after the exam' },
      )
      .expect(200);
  }

  return { ...cohort, candidate, getLeaderboardRanks, restoreEarlierAnswers };
}

it('ranks a score that late answers raised, without a leaderboard row or merit', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');

  await cohort.publishResults();

  expect(await getStats(cohort.candidate)).toMatchObject({
    score: 3,
    rankNational: 1,
    isUnderReview: true,
    award: 'participation',
  });
  expect(await cohort.getLeaderboardRanks()).toEqual([2]);
});

it('withholds nothing when the late answers did not raise the score', async () => {
  const cohort = await sitWithLateUpload('AAA', '--B');

  await cohort.publishResults();

  expect(await getStats(cohort.candidate)).toMatchObject({
    score: 2,
    isUnderReview: false,
    award: 'merit',
  });
});

it('grants the row and the merit with the republication after a reviewer clears the attempt', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');
  await cohort.publishResults();

  await cohort.saveVerdict('Late', 'cleared');
  await cohort.republishResults();

  expect(await getStats(cohort.candidate)).toMatchObject({
    isUnderReview: false,
    award: 'merit',
  });
  expect(await cohort.getLeaderboardRanks()).toEqual([1, 2]);
});

it('ignores a clearance that predates the latest late upload', async () => {
  const cohort = await sitWithLateUpload('AB-', '-A-');
  await cohort.saveVerdict('Late', 'cleared');
  server.clock.setTime('2027-01-19T04:30:00Z');
  await cohort.candidate
    .saveResponses(
      createResponses(cohort.paper, '--A', new Date('2027-01-17T04:50:00Z')),
    )
    .expect(200);

  await cohort.publishResults();

  expect((await getStats(cohort.candidate)).isUnderReview).toBe(true);
});

it('keeps showing the published answers after a reviewer restores the earlier ones', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');
  await cohort.publishResults();

  await cohort.restoreEarlierAnswers();

  expect(await getStats(cohort.candidate)).toMatchObject({
    score: 3,
    correct: 3,
    questions: [{ chosenIndex: 0 }, { chosenIndex: 0 }, { chosenIndex: 0 }],
  });
  expect((await cohort.candidate.client.get('/mistakes')).body.items).toEqual(
    [],
  );
});

it('scores the restored answers in the republication', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');
  await cohort.publishResults();
  await cohort.restoreEarlierAnswers();

  await cohort.republishResults();

  expect(await getStats(cohort.candidate)).toMatchObject({
    score: 1,
    isUnderReview: false,
    questions: [{ chosenIndex: 0 }, { chosenIndex: 1 }, { chosenIndex: null }],
  });
});

it('scores answers that were restored after the latest preview', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');
  await cohort.publishResults();
  await cohort.administrator.post(`${cohort.resultsPath}/preview`).expect(200);
  await server.runJobs();
  await cohort.restoreEarlierAnswers();

  await cohort.republishResults();

  expect((await getStats(cohort.candidate)).score).toBe(1);
});

it('has no pending change once the restored answers are republished', async () => {
  const cohort = await sitWithLateUpload('AB-', '-AA');
  await cohort.publishResults();
  await cohort.restoreEarlierAnswers();

  await cohort.republishResults();

  expect((await cohort.getSessionResults()).pendingChanges).toEqual({
    correctionCount: 0,
    verdictCount: 0,
    restoredAttemptCount: 0,
  });
});

describe('a clearance from an outdated view that replaces a complete one', () => {
  /** The reviewer opens the attempt between its two late uploads. The administrator's clearance covers both. */
  async function publishAndClear() {
    const cohort = await sitWithLateUpload('AB-', '-A-');
    const reviewer = await server.signInStaff('reviewer');
    const reviewPath = `/admin/proctoring/attempts/${cohort.candidate.attemptId}`;
    await reviewer.get(reviewPath).expect(200);
    server.clock.setTime('2027-01-19T04:30:00Z');
    await cohort.candidate
      .saveResponses(
        createResponses(cohort.paper, '--A', new Date('2027-01-17T04:50:00Z')),
      )
      .expect(200);
    await cohort.publishResults();
    await cohort.saveVerdict('Late', 'cleared');

    async function clearFromOutdatedView() {
      await reviewer
        .put(`${reviewPath}/verdict`, { verdict: 'cleared', reason: 'Seen' })
        .expect(200);
    }

    return { ...cohort, clearFromOutdatedView };
  }

  it('withholds the merit that an earlier preview granted', async () => {
    const cohort = await publishAndClear();
    await cohort.correctKey(0, { rule: 'dropped' });
    await server.runJobs();

    await cohort.clearFromOutdatedView();
    await cohort.republishResults();

    expect(await getStats(cohort.candidate)).toMatchObject({
      isUnderReview: true,
      award: 'participation',
    });
  });

  it('is a pending change once the merit is published', async () => {
    const cohort = await publishAndClear();
    await cohort.republishResults();

    await cohort.clearFromOutdatedView();

    expect((await cohort.getSessionResults()).pendingChanges).toMatchObject({
      verdictCount: 1,
    });
  });
});

describe('the review after a correction of a published key', () => {
  async function correctPublishedKey() {
    const cohort = await sitWithLateUpload('AB-', '-AA');
    await cohort.publishResults();
    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await server.runJobs();
    const getReview = async () =>
      (
        await cohort.administrator.get(
          `/admin/proctoring/attempts/${cohort.candidate.attemptId}`,
        )
      ).body;
    return { ...cohort, getReview };
  }

  it('gives both scores from the published key', async () => {
    const cohort = await correctPublishedKey();

    expect(await cohort.getReview()).toMatchObject({
      score: 3,
      lateUpload: { earlierScore: 1 },
    });
  });

  it('gives both scores from the corrected key after the republication', async () => {
    const cohort = await correctPublishedKey();

    await cohort.republishResults();

    expect(await cohort.getReview()).toMatchObject({
      score: 2,
      lateUpload: { earlierScore: 0 },
    });
  });
});
