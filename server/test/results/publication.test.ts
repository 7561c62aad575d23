import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { calculateDueResults } from '../../src/modules/results/publication/publication.jobs.ts';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, sitExam, sitSmallExam } from './cohort.ts';

const server = await setUpServer();
const { database } = server.dependencies;

function runPublicationJob() {
  return calculateDueResults(
    { database, logger: createLogger('silent') },
    new Date('2027-01-24T04:30:00Z'),
  );
}

/** Makes the last statement of the session's publication fail, and returns the function that undoes this. */
async function injectPublicationFailure(sessionId: string) {
  const removeFailure = async () => {
    await database.execute(
      sql`alter table exam_sessions drop constraint if exists injected_failure`,
    );
  };
  onTestFinished(removeFailure);
  await database.execute(
    sql.raw(
      `alter table exam_sessions add constraint injected_failure check (id <> '${sessionId}' or results_published_at is null)`,
    ),
  );
  return removeFailure;
}

it('withholds the result until resultsAt', async () => {
  const { candidates } = await sitSmallExam(server);
  server.clock.setTime('2027-01-24T04:29:59.999Z');

  await server.runJobs();

  expect(
    await candidates.Asha.client.get(
      `/attempts/${candidates.Asha.attemptId}/stats`,
    ),
  ).toMatchObject({ status: 403, body: { code: 'results_not_published' } });
});

it('marks the enrolment resultPublished and releases the score at resultsAt', async () => {
  const cohort = await sitSmallExam(server);
  const { client, attemptId } = cohort.candidates.Bala;

  await cohort.publishResults();

  expect((await client.get('/enrolments')).body.items).toMatchObject([
    { status: 'resultPublished' },
  ]);
  expect((await client.get(`/attempts/${attemptId}`)).body.score).toBe(1);
});

it('publishes once when runs overlap and repeat', async () => {
  const cohort = await sitSmallExam(server);

  await Promise.all([
    runPublicationJob(),
    runPublicationJob(),
    runPublicationJob(),
  ]);
  await runPublicationJob();

  expect((await cohort.getSessionResults()).versions).toMatchObject([
    { version: 1, candidateCount: 2, changedCount: 2 },
  ]);
});

it('publishes nothing of a session whose publication fails, and all of it on the next run', async () => {
  const cohort = await sitSmallExam(server);
  const removeFailure = await injectPublicationFailure(cohort.session.id);

  await runPublicationJob();
  const ranksAfterFailure = await cohort.collectStats('rankNational');
  await removeFailure();
  await runPublicationJob();

  expect(ranksAfterFailure).toEqual({ Asha: undefined, Bala: undefined });
  expect(await cohort.collectStats('resultVersion')).toEqual({
    Asha: 1,
    Bala: 1,
  });
});

it('publishes the other sessions when one fails', async () => {
  await injectPublicationFailure((await sitSmallExam(server)).session.id);
  const cohort = await sitSmallExam(server);

  await runPublicationJob();

  expect(await cohort.collectStats('rankNational')).toEqual({
    Asha: 1,
    Bala: 2,
  });
});

it('leaves a session that nobody started unpublished', async () => {
  const cohort = await sitExam(server, 2, {});

  await cohort.publishResults();

  expect(await cohort.getSessionResults()).toMatchObject({
    activity: 'idle',
    versions: [],
    session: { phase: 'ended' },
  });
});

describe('the cohort', () => {
  it('includes an attempt that was never submitted', async () => {
    const cohort = await sitSmallExam(server);
    const candidate = await enrolCandidate(server, cohort);
    await candidate.startAttempt();
    await candidate.saveResponses([candidate.createResponse(0, 0)]);

    await runPublicationJob();

    expect(await getStats(candidate)).toMatchObject({
      score: 1,
      rankNational: 2,
      cohortSizeNational: 3,
    });
  });

  it('excludes an absent student', async () => {
    const cohort = await sitSmallExam(server);
    await enrolCandidate(server, cohort);

    await cohort.publishResults();

    expect(await getStats(cohort.candidates.Bala)).toMatchObject({
      cohortSizeNational: 2,
      percentile: 50,
      averageScore: 1.5,
    });
  });

  it('excludes a disqualified attempt from every figure', async () => {
    const cohort = await sitSmallExam(server);
    await cohort.saveVerdict('Asha', 'disqualified');

    await cohort.publishResults();

    expect(await getStats(cohort.candidates.Bala)).toMatchObject({
      rankNational: 1,
      rankState: 1,
      rankClass: 1,
      cohortSizeNational: 1,
      topperScore: 1,
      questions: [{ correctPercent: 100 }, { correctPercent: 0 }],
    });
  });

  it('can be empty', async () => {
    const cohort = await sitExam(server, 2, { Asha: 'AA' });
    const { client, attemptId } = cohort.candidates.Asha;
    await cohort.saveVerdict('Asha', 'disqualified');

    await cohort.publishResults();

    expect((await cohort.getSessionResults()).versions).toMatchObject([
      { candidateCount: 0, disqualifiedCount: 1, averageScore: null },
    ]);
    expect(await client.get(`/attempts/${attemptId}/stats`)).toMatchObject({
      status: 403,
      body: { code: 'attempt_disqualified' },
    });
  });
});

describe('a hold', () => {
  it('stops the publication', async () => {
    const cohort = await sitSmallExam(server);
    await cohort.administrator
      .post(`${cohort.resultsPath}/hold`, { reason: 'Key challenged' })
      .expect(200);

    await cohort.publishResults();

    expect(await cohort.getSessionResults()).toMatchObject({
      activity: 'idle',
      versions: [],
    });
  });

  it('ends with a release, which publishes overdue results', async () => {
    const cohort = await sitSmallExam(server);
    await cohort.administrator.post(`${cohort.resultsPath}/hold`, {
      reason: 'Key challenged',
    });
    await cohort.publishResults();

    const response = await cohort.administrator.post(
      `${cohort.resultsPath}/release`,
    );
    await server.runJobs();

    expect(response.body.activity).toBe('publishing');
    expect(await cohort.collectStats('rankNational')).toEqual({
      Asha: 1,
      Bala: 2,
    });
  });

  it('is refused after publication', async () => {
    const cohort = await sitSmallExam(server);
    await cohort.publishResults();

    const response = await cohort.administrator.post(
      `${cohort.resultsPath}/hold`,
      { reason: 'Too late' },
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'results_published' },
    });
  });
});
