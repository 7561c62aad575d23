import { describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, publishRankedCohort, sitExam } from './cohort.ts';

const server = await setUpServer();

describe('before the republication', () => {
  it('changes nothing that a student can read', async () => {
    const cohort = await publishRankedCohort(server);
    const { client, attemptId } = cohort.candidates.Bala;
    const paths = [
      `/attempts/${attemptId}`,
      `/attempts/${attemptId}/stats`,
      '/results',
      '/progress',
      '/mistakes',
      `/sessions/${cohort.session.id}/leaderboard`,
    ];
    const readBodies = () =>
      Promise.all(
        paths.map(async path => (await client.get(path).expect(200)).body),
      );
    const publishedBodies = await readBodies();

    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await cohort.saveVerdict('Bala', 'disqualified');
    await server.runJobs();

    expect(await readBodies()).toEqual(publishedBodies);
  });

  it('keeps the published key for a student who first reads it after the correction', async () => {
    const cohort = await publishRankedCohort(server);

    await cohort.correctKey(0, { acceptedIndexes: [1] });

    expect((await getStats(cohort.candidates.Bala)).questions[0]).toMatchObject(
      { correctIndexes: [0], outcome: 'wrong', correctionReason: null },
    );
  });

  it('previews how many scores and ranks would move', async () => {
    const cohort = await publishRankedCohort(server);

    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await server.runJobs();

    expect((await cohort.getSessionResults()).preview).toMatchObject({
      version: 2,
      scoreRaisedCount: 2,
      scoreLoweredCount: 1,
      rankChangedCount: 3,
      changedCount: 3,
    });
  });

  it('lists the session as awaiting republication', async () => {
    await publishRankedCohort(server);
    const cohort = await publishRankedCohort(server);

    await cohort.correctKey(0, { rule: 'dropped' });
    await cohort.saveVerdict('Asha', 'disqualified');
    await cohort.saveVerdict('Bala', 'cleared');

    expect(
      (await cohort.administrator.get('/admin/pending-republications')).body
        .items,
    ).toMatchObject([
      {
        sessionId: cohort.session.id,
        correctionCount: 1,
        verdictCount: 1,
        restoredAttemptCount: 0,
      },
    ]);
  });
});

describe('after a preview', () => {
  async function previewKeyB() {
    const cohort = await publishRankedCohort(server);
    await cohort.correctKey(0, { acceptedIndexes: [1] });
    await server.runJobs();
    return cohort;
  }

  it('publishes that preview without a second calculation', async () => {
    const cohort = await previewKeyB();
    const { preview } = await cohort.getSessionResults();

    await cohort.republishResults();

    expect(await cohort.getSessionResults()).toMatchObject({
      preview: null,
      versions: [{ id: preview?.id, version: 2 }, { version: 1 }],
    });
  });

  it("stores the preview's score on the attempt", async () => {
    const cohort = await previewKeyB();

    await cohort.republishResults();

    expect((await cohort.candidates.Asha.getAttemptRow()).score).toBe(2);
  });

  it('applies a later verdict', async () => {
    const cohort = await previewKeyB();
    await cohort.saveVerdict('Bala', 'disqualified');

    await cohort.republishResults();

    expect(await cohort.collectStats('rankNational')).toEqual({
      Asha: 1,
      Bala: undefined,
      Chitra: 1,
      Dev: 3,
    });
  });

  it("applies a later change of only the correction's reason", async () => {
    const cohort = await previewKeyB();
    await cohort.correctKey(0, { acceptedIndexes: [1], reason: 'B is right' });

    await cohort.republishResults();

    const { questions } = await getStats(cohort.candidates.Asha);
    expect(questions[0]?.correctionReason).toBe('B is right');
  });
});

it('removes a disqualified student from the ranks', async () => {
  const cohort = await publishRankedCohort(server);

  await cohort.saveVerdict('Asha', 'disqualified');
  await cohort.republishResults();

  expect(await cohort.collectStats('rankNational')).toEqual({
    Asha: undefined,
    Bala: 1,
    Chitra: 2,
    Dev: 3,
  });
});

it('restores the ranks when a disqualified student is cleared', async () => {
  const cohort = await publishRankedCohort(server);
  await cohort.saveVerdict('Asha', 'disqualified');
  await cohort.republishResults();

  await cohort.saveVerdict('Asha', 'cleared');
  await cohort.republishResults();

  expect(await cohort.collectStats('rankNational')).toEqual({
    Asha: 1,
    Bala: 2,
    Chitra: 3,
    Dev: 4,
  });
});

it('creates one version for two republication requests', async () => {
  const cohort = await publishRankedCohort(server);
  await cohort.correctKey(0, { rule: 'dropped' });
  await cohort.administrator
    .post(`${cohort.resultsPath}/republish`, { reason: 'First press' })
    .expect(200);

  await cohort.republishResults();

  expect((await cohort.getSessionResults()).versions).toMatchObject([
    { version: 2 },
    { version: 1 },
  ]);
});

it('refuses a republication before the first publication', async () => {
  const { administrator, resultsPath } = await sitExam(server, 1, {
    Asha: 'A',
  });

  expect(
    await administrator.post(`${resultsPath}/republish`, { reason: 'Early' }),
  ).toMatchObject({ status: 409, body: { code: 'results_not_published' } });
});
