import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';
import { createPublishedCohort } from './cohort.ts';

const server = await setUpServer();

async function publishCohort() {
  const cohort = await createPublishedCohort(server, 3, {
    Meera: {
      answers: 'AAA',
      name: 'Meera Devi Nair',
      state: 'Kerala',
      showNameOnLeaderboard: true,
    },
    Kabir: { answers: 'AAB', name: 'Kabir Singh' },
    Zoya: { answers: 'ABB', name: 'Zoya Khan' },
    Diya: { answers: 'BBB', state: 'Bihar' },
  });
  return { ...cohort, path: `/sessions/${cohort.session.id}/leaderboard` };
}

it('names only the students whose guardian opted in', async () => {
  const { candidates, path } = await publishCohort();

  const { body } = await candidates.Zoya.client.get(`${path}?limit=2`);

  expect(body.items).toEqual([
    {
      position: 1,
      rank: 1,
      name: 'Meera N.',
      state: 'Kerala',
      score: 3,
      isOwn: false,
    },
    {
      position: 2,
      rank: 2,
      name: null,
      state: 'Karnataka',
      score: 2,
      isOwn: false,
    },
  ]);
});

it('hides a name as soon as the guardian opts out', async () => {
  const { candidates, path } = await publishCohort();

  await candidates.Meera.client
    .patch(`/students/${candidates.Meera.student.id}`, {
      showNameOnLeaderboard: false,
    })
    .expect(200);

  expect(
    (await candidates.Zoya.client.get(path)).body.items[0].name,
  ).toBeNull();
});

it("includes the student's own row beside a page that does not reach it", async () => {
  const { candidates, path } = await publishCohort();

  const { body } = await candidates.Zoya.client.get(`${path}?limit=1`);

  expect(body).toMatchObject({
    items: [{ rank: 1 }],
    ownEntry: { rank: 3, score: 1, isOwn: true },
  });
});

it('reports the cohort size and the maximum score', async () => {
  const { candidates, path } = await publishCohort();

  expect((await candidates.Zoya.client.get(path)).body).toMatchObject({
    cohortSize: 4,
    maxScore: 3,
  });
});

it("ranks the student's state on its own", async () => {
  const { candidates, path } = await publishCohort();

  const { body } = await candidates.Zoya.client.get(`${path}?scope=state`);

  expect(body).toMatchObject({
    state: 'Karnataka',
    cohortSize: 2,
    ownEntry: { rank: 2 },
    items: [
      { rank: 1, score: 2 },
      { rank: 2, isOwn: true },
    ],
  });
});

it('is empty for a state without candidates', async () => {
  const { path } = await publishCohort();
  const client = await server.signInNewStudent({ state: 'Goa' });

  expect((await client.get(`${path}?scope=state`)).body).toMatchObject({
    state: 'Goa',
    cohortSize: 0,
    firstRankCount: 0,
    ownEntry: null,
    items: [],
  });
});

it('gives rank 1 to 40 tied students and rank 41 to the next', async () => {
  const toppers = Object.fromEntries(
    Array.from({ length: 40 }, (_, index) => [`Topper ${index}`, 'A']),
  );
  const cohort = await createPublishedCohort(server, 1, {
    ...toppers,
    Zoya: 'B',
  });

  const { body } = await cohort.candidates.Zoya.client.get(
    `/sessions/${cohort.session.id}/leaderboard?cursor=39`,
  );

  expect(body).toMatchObject({
    firstRankCount: 40,
    items: [{ rank: 1 }, { rank: 41 }],
  });
});

it('requires sign-in', async () => {
  const { path } = await publishCohort();

  expect((await server.anonymousClient.get(path)).status).toBe(401);
});

it('returns the top three of the latest published session as the toppers', async () => {
  const { candidates } = await publishCohort();
  const { session } = await publishCohort();

  const { body } = await candidates.Zoya.client.get('/toppers');

  expect(body.leaderboard).toMatchObject({
    sessionId: session.id,
    items: [{ rank: 1 }, { rank: 2 }, { rank: 3 }],
  });
});

it('returns no toppers of another class', async () => {
  await publishCohort();
  const client = await server.signInNewStudent({ classLevel: 7 });

  expect((await client.get('/toppers')).body).toEqual({ leaderboard: null });
});
