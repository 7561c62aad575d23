import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.ts';
import { accountSessions, attempts } from '../../src/db/schema/index.ts';
import { saveResponses } from '../../src/modules/attempts/responses.service.ts';
import { enrolCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { database } = server.dependencies;

/** `saveDirectly` skips HTTP, so that the calls of one test share a statement. */
async function startCandidate(exam) {
  const candidate = await enrolCandidate(server, exam);
  await candidate.startAttempt().expect(200);
  const [session] = await database
    .select()
    .from(accountSessions)
    .where(eq(accountSessions.accountId, candidate.student.accountId));
  return {
    ...candidate,
    saveDirectly: (responses, attemptId = candidate.attemptId) =>
      saveResponses(
        database,
        { accountSessionId: session.id, studentId: candidate.student.id },
        attemptId,
        { deviceId: 'phone', responses },
        server.clock.getNow(),
      ),
  };
}

async function startCandidates(candidateCount) {
  const exam = await server.fixtures.createScheduledExam({
    paper: { sections: [{ questions: 2 }] },
  });
  return Promise.all(
    Array.from({ length: candidateCount }, () => startCandidate(exam)),
  );
}

it("stores each student's own answer when the saves exceed one statement", async () => {
  const candidates = await startCandidates(35);

  await Promise.all(
    candidates.map(({ saveDirectly, createResponse }, index) =>
      saveDirectly([createResponse(0, index % 4)]),
    ),
  );

  expect(
    await Promise.all(
      candidates.map(({ getStoredAnswers }) => getStoredAnswers()),
    ),
  ).toEqual(candidates.map((_, index) => [index % 4, null]));
});

it('refuses an invalid save without failing the one beside it', async () => {
  const [first, second] = await startCandidates(2);

  const outcomes = await Promise.allSettled([
    first.saveDirectly([first.createResponse(0, 4)]),
    second.saveDirectly([second.createResponse(0, 1)]),
  ]);

  expect(outcomes).toMatchObject([
    { reason: { status: 400 } },
    { status: 'fulfilled' },
  ]);
  expect(await first.getStoredAnswers()).toEqual([null, null]);
});

it("refuses a stranger's save to an attempt whose owner saves at the same time", async () => {
  const [owner, stranger] = await startCandidates(2);

  const outcomes = await Promise.allSettled([
    stranger.saveDirectly([stranger.createResponse(1, 3)], owner.attemptId),
    owner.saveDirectly([owner.createResponse(0, 1)]),
  ]);

  expect(outcomes[0]).toMatchObject({ reason: { status: 404 } });
  expect(await owner.getStoredAnswers()).toEqual([1, null]);
});

it("stores the owner's save when a stranger's later save names the same attempt", async () => {
  const [owner, stranger] = await startCandidates(2);

  await Promise.allSettled([
    owner.saveDirectly([owner.createResponse(0, 1)]),
    stranger.saveDirectly([stranger.createResponse(1, 3)], owner.attemptId),
  ]);

  expect(await owner.getStoredAnswers()).toEqual([1, null]);
});

it('answers 401 only to the save whose session has ended', async () => {
  const [signedOut, signedIn] = await startCandidates(2);
  await signedOut.client.post('/auth/logout-all').expect(204);

  const outcomes = await Promise.allSettled([
    signedOut.saveDirectly([signedOut.createResponse(0, 1)]),
    signedIn.saveDirectly([signedIn.createResponse(0, 1)]),
  ]);

  expect(outcomes).toMatchObject([
    { reason: { status: 401 } },
    { status: 'fulfilled' },
  ]);
});

it('merges two simultaneous saves of one attempt', async () => {
  const [{ saveDirectly, createResponse, getStoredAnswers }] =
    await startCandidates(1);

  await Promise.all([
    saveDirectly([createResponse(0, 2, new Date('2027-01-17T04:30:01Z'))]),
    saveDirectly([createResponse(0, 1), createResponse(1, 3)]),
  ]);

  expect(await getStoredAnswers()).toEqual([2, 3]);
});

it("stores a save while another student's attempt is locked", async () => {
  const [locked, other] = await startCandidates(2);
  let blockedSave;

  await runTransaction(database, async transaction => {
    await transaction
      .select()
      .from(attempts)
      .where(eq(attempts.id, locked.attemptId))
      .for('update');
    blockedSave = locked.saveDirectly([locked.createResponse(0, 2)]);
    await other.saveDirectly([other.createResponse(0, 1)]);

    expect(await other.getStoredAnswers()).toEqual([1, null]);
  });
  await blockedSave;
});
