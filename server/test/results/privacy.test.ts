import { expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import {
  certificates,
  mockCohorts,
  mockResults,
  resolvedMistakes,
} from '../../src/db/schema/index.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { getStats, sitExam, takeMock } from './cohort.ts';

const server = await setUpServer();
const { database } = server.dependencies;

/** Asha tops a published exam, and has a certificate, a resolved mistake and a mock. */
async function createStudentWithResults() {
  const cohort = await sitExam(server, 3, {
    Asha: { answers: 'AAB', showNameOnLeaderboard: true },
    Bala: 'ABB',
  });
  const { client, attemptId } = cohort.candidates.Asha;
  await cohort.publishResults();
  await client.get(`/attempts/${attemptId}/certificate`).expect(200);
  await client.post('/mistakes/answers', {
    answers: [
      { attemptId, questionId: cohort.paper.questions[2]?.id, chosenIndex: 0 },
    ],
  });
  await takeMock(server, client, await server.fixtures.createPaper(), 'AAB');

  async function deleteAccount() {
    const { body } = await client
      .post('/deletion-requests', { password: FIXTURE_PASSWORD })
      .expect(201);
    await cohort.administrator
      .post(`/admin/deletion-requests/${body.id}/complete`)
      .expect(204);
  }

  return { ...cohort, deleteAccount };
}

it('exports results, certificates and resolved mistakes', async () => {
  const { candidates, paper } = await createStudentWithResults();

  const { body } = await candidates.Asha.client
    .get('/account/export')
    .expect(200);

  expect(JSON.parse(body.toString()).students[0].attempts).toMatchObject([
    {
      result: { score: 2, rankNational: 1 },
      certificates: [{ studentName: 'Asha', award: 'merit' }],
      resolvedMistakes: [{ questionId: paper.questions[2]?.id }],
    },
    { kind: 'mock', result: { score: 2 } },
  ]);
});

it('erases certificates, resolved mistakes and mock results with the student', async () => {
  const cohort = await createStudentWithResults();

  await cohort.deleteAccount();

  expect(
    await Promise.all(
      [certificates, resolvedMistakes, mockResults].map(table =>
        database.$count(table),
      ),
    ),
  ).toEqual([0, 0, 0]);
  expect(await database.select().from(mockCohorts)).toMatchObject([
    { totals: { scoreCounts: [] } },
  ]);
});

it("keeps a deleted student's leaderboard row without the name", async () => {
  const cohort = await createStudentWithResults();

  await cohort.deleteAccount();

  const { body } = await cohort.candidates.Bala.client.get(
    `/sessions/${cohort.session.id}/leaderboard`,
  );
  expect(body.items[0]).toMatchObject({ rank: 1, name: null });
});

it('keeps the other ranks in a regrade after a deletion', async () => {
  const cohort = await createStudentWithResults();
  await cohort.deleteAccount();

  await cohort.correctKey(2, { rule: 'marksToAll' });
  await cohort.republishResults();

  expect(await getStats(cohort.candidates.Bala)).toMatchObject({
    score: 2,
    rankNational: 2,
    rankState: 2,
    rankClass: 2,
  });
});
