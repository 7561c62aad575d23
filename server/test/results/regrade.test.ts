import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, publishRankedCohort, sitExam } from './cohort.ts';

const server = await setUpServer();

describe('a changed key', () => {
  async function republishWithKeyB() {
    const cohort = await publishRankedCohort(server);
    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await cohort.republishResults();
    return cohort;
  }

  it('raises and lowers scores and ranks', async () => {
    const cohort = await republishWithKeyB();

    expect(await cohort.collectStats('score')).toEqual({
      Asha: 2,
      Bala: 3,
      Chitra: 2,
      Dev: 0,
    });
    expect(await cohort.collectStats('rankNational')).toEqual({
      Asha: 2,
      Bala: 1,
      Chitra: 2,
      Dev: 4,
    });
  });

  it('stores the new score on the attempt', async () => {
    const { candidates } = await republishWithKeyB();

    expect((await candidates.Asha.getAttemptRow()).score).toBe(2);
  });

  it('revises only the results that changed', async () => {
    const cohort = await republishWithKeyB();

    expect(await cohort.collectStats('revision')).toEqual({
      Asha: 1,
      Bala: 1,
      Chitra: 1,
      Dev: 0,
    });
    expect(await getStats(cohort.candidates.Asha)).toMatchObject({
      previousScore: 3,
      previousRankNational: 1,
    });
  });

  it('replaces the explanation of the rejected key with the reason', async () => {
    const { candidates } = await republishWithKeyB();

    expect((await getStats(candidates.Asha)).questions[0]).toMatchObject({
      correctIndex: 1,
      outcome: 'wrong',
      explanation: '',
      correctionReason: 'A misprint',
    });
  });

  it('keeps the old version', async () => {
    const cohort = await republishWithKeyB();

    const { versions } = await cohort.getSessionResults();
    const { body } = await cohort.administrator.get(
      `/admin/result-versions/${versions[1]?.id}/candidates?limit=1`,
    );

    expect(versions).toMatchObject([
      {
        version: 2,
        publisherName: 'Kavita Menon',
        reason: 'Challenges upheld',
        averageScore: 1.75,
      },
      { version: 1, publisherName: null, averageScore: 1.5 },
    ]);
    expect(body.items).toMatchObject([
      { studentName: 'Asha', score: 3, rankNational: 1 },
    ]);
  });

  it('still applies after marks to all for another question', async () => {
    const cohort = await republishWithKeyB();

    await cohort.correctKey(1, { rule: 'marksToAll' });
    await cohort.republishResults();

    expect(await cohort.collectStats('score')).toEqual({
      Asha: 2,
      Bala: 3,
      Chitra: 3,
      Dev: 1,
    });
  });

  it('is replaced by marks to all for the same question', async () => {
    const cohort = await republishWithKeyB();

    await cohort.correctKey(0, { rule: 'marksToAll' });
    await cohort.republishResults();

    expect(await cohort.collectStats('score')).toEqual({
      Asha: 3,
      Bala: 3,
      Chitra: 2,
      Dev: 1,
    });
  });

  it('changes nothing when it is repeated', async () => {
    const cohort = await republishWithKeyB();
    await cohort.correctKey(0, { acceptedIndexes: [1, 1] });

    const response = await cohort.administrator.post(
      `${cohort.resultsPath}/republish`,
      { reason: 'Again' },
    );
    await server.runJobs();

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'no_pending_changes' },
    });
    expect((await cohort.getSessionResults()).preview).toMatchObject({
      changedCount: 0,
    });
  });

  it('can be removed again', async () => {
    const cohort = await republishWithKeyB();

    await cohort.administrator
      .delete(
        `/admin/sessions/${cohort.session.id}/key-corrections/${cohort.paper.questions[0]?.id}`,
      )
      .expect(200);
    await cohort.republishResults();

    expect(await cohort.collectStats('score')).toEqual({
      Asha: 3,
      Bala: 2,
      Chitra: 1,
      Dev: 0,
    });
  });
});

it('accepts several options', async () => {
  const cohort = await publishRankedCohort(server);

  await cohort.correctKey(0, { acceptedIndexes: [2, 0] });
  await cohort.republishResults();

  expect(await cohort.collectStats('score')).toEqual({
    Asha: 3,
    Bala: 2,
    Chitra: 1,
    Dev: 1,
  });
});

it('updates the maximum, accuracy, average and ranks when a question is dropped', async () => {
  const cohort = await publishRankedCohort(server);

  await cohort.correctKey(0, { rule: 'dropped' });
  await cohort.republishResults();

  expect(await getStats(cohort.candidates.Bala)).toMatchObject({
    score: 2,
    maxScore: 2,
    wrong: 0,
    unattempted: 0,
    accuracy: 100,
    averageScore: 1.25,
    rankNational: 1,
    sectionScores: [{ maxScore: 2, averageScore: 1.25 }],
    findings: { summary: 'fullScore' },
  });
  expect(
    (await cohort.candidates.Bala.client.get('/results')).body.items,
  ).toMatchObject([{ status: 'revised', maxScore: 2, accuracy: 100 }]);
});

it.each(['dropped', 'marksToAll'] as const)(
  'reports no share of correct answers for a question with the rule %s',
  async rule => {
    const cohort = await publishRankedCohort(server);

    await cohort.correctKey(0, { rule });
    await cohort.republishResults();

    const { questions } = await getStats(cohort.candidates.Bala);
    expect(questions[0]?.correctPercent).toBeNull();
  },
);

it('applies a correction made before the first publication to version 1', async () => {
  const cohort = await sitExam(server, 1, { Asha: 'A', Bala: 'B' });
  await cohort.correctKey(0, { acceptedIndexes: [1] });

  await cohort.publishResults();

  expect(await getStats(cohort.candidates.Bala)).toMatchObject({
    score: 1,
    resultVersion: 1,
    revision: 0,
  });
});

describe('a previewed correction before the first publication', () => {
  async function previewKeyB() {
    const cohort = await sitExam(server, 1, { Asha: 'A', Bala: 'B' });
    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await server.runJobs();
    return cohort;
  }

  it('changes the scores in the review queue', async () => {
    const { administrator, session } = await previewKeyB();

    const { body } = await administrator.get(
      `/admin/proctoring/sessions/${session.id}/queue?status=unflagged`,
    );

    expect(body.items).toMatchObject([
      { studentName: 'Bala', score: 1 },
      { studentName: 'Asha', score: 0 },
    ]);
  });

  it('shows the student no score', async () => {
    const { client, attemptId } = (await previewKeyB()).candidates.Bala;

    expect((await client.get(`/attempts/${attemptId}`)).body.score).toBeNull();
  });
});

it('refuses an option that the question does not have', async () => {
  const { administrator, session, paper } = await publishRankedCohort(server);

  const response = await administrator.put(
    `/admin/sessions/${session.id}/key-corrections/${paper.questions[0]?.id}`,
    { rule: 'acceptOptions', acceptedIndexes: [4], reason: 'E' },
  );

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'acceptedIndexes' }] },
  });
});

it('refuses a question that is not in the paper', async () => {
  const { administrator, session } = await publishRankedCohort(server);

  const response = await administrator.put(
    `/admin/sessions/${session.id}/key-corrections/${randomUUID()}`,
    { rule: 'dropped', reason: 'Unknown' },
  );

  expect(response.status).toBe(404);
});
