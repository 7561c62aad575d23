import { expect, it } from 'vitest';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { sitExam } from './cohort.ts';

const server = await setUpServer();

async function previewRunningExam() {
  const cohort = await sitExam(server, 4, {
    Asha: 'AAAA',
    Bala: 'AAAA',
    Chitra: 'ABBB',
    Dev: 'ABBB',
  });
  const unfinishedCandidate = await enrolCandidate(server, cohort);
  await unfinishedCandidate.startAttempt();
  await unfinishedCandidate.saveResponses([
    unfinishedCandidate.createResponse(0, 1),
  ]);
  await cohort.administrator.post(`${cohort.resultsPath}/preview`).expect(200);
  await server.runJobs();
  return { ...cohort, unfinishedCandidate };
}

it('leaves attempts in progress out of the statistics', async () => {
  const cohort = await previewRunningExam();

  expect(await cohort.getSessionResults()).toMatchObject({
    activity: 'idle',
    isPreviewStale: false,
    preview: {
      candidateCount: 4,
      topperScore: 4,
      averageScore: 2.5,
      medianScore: 2.5,
      standardDeviation: 1.5,
    },
  });
});

it('shows students nothing', async () => {
  const { candidates, session } = await previewRunningExam();
  const { client, attemptId } = candidates.Asha;

  expect((await client.get(`/attempts/${attemptId}/stats`)).status).toBe(403);
  expect((await client.get(`/attempts/${attemptId}/certificate`)).status).toBe(
    403,
  );
  expect((await client.get(`/sessions/${session.id}/leaderboard`)).status).toBe(
    404,
  );
  expect((await client.get('/toppers')).body).toEqual({ leaderboard: null });
  expect((await client.get('/results')).body.items).toMatchObject([
    { status: 'awaiting', score: null, rankNational: null },
  ]);
  expect((await client.get('/progress')).body.items).toEqual([]);
  expect((await candidates.Dev.client.get('/mistakes')).body.items).toEqual([]);
});

it('becomes stale when another attempt is submitted', async () => {
  const cohort = await previewRunningExam();

  await cohort.unfinishedCandidate.submitAttempt().expect(200);

  expect((await cohort.getSessionResults()).isPreviewStale).toBe(true);
});

it('becomes stale after a disqualification', async () => {
  const cohort = await previewRunningExam();

  await cohort.saveVerdict('Asha', 'disqualified');

  expect((await cohort.getSessionResults()).isPreviewStale).toBe(true);
});

it('is replaced by the publication', async () => {
  const cohort = await previewRunningExam();

  await cohort.publishResults();

  expect(await cohort.getSessionResults()).toMatchObject({
    preview: null,
    versions: [{ version: 1, candidateCount: 5 }],
  });
});

it('is refused for a session without attempts', async () => {
  const { administrator, resultsPath } = await sitExam(server, 2, {});

  expect(await administrator.post(`${resultsPath}/preview`)).toMatchObject({
    status: 409,
    body: { code: 'no_attempts' },
  });
});
