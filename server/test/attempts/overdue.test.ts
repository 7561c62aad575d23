import { expect, it } from 'vitest';
import { calculateEarlierScore } from '../../src/modules/attempts/lateUpload.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, runJobs } = server;

const DEADLINE = '2027-01-17T05:30:00.000Z';
const AFTER_GRACE = '2027-01-17T05:32:00.000Z';

it('auto-submits and scores an overdue attempt in the periodic job', async () => {
  const { saveResponses, createResponse, getAttemptRow } =
    await startExamAttempt(server);
  await saveResponses([createResponse(0, 0)]);
  clock.setTime(DEADLINE);

  await runJobs();

  expect(await getAttemptRow()).toMatchObject({
    status: 'autoSubmitted',
    score: 1,
    timeUsedSec: 3600,
    finalizedAt: null,
  });
});

it('leaves an attempt with time left in progress', async () => {
  const { getAttemptRow } = await startExamAttempt(server);
  clock.setTime('2027-01-17T05:29:59.999Z');

  await runJobs();

  expect((await getAttemptRow()).status).toBe('inProgress');
});

it('auto-submits when the attempt is read', async () => {
  const { client, attemptId } = await startExamAttempt(server);
  clock.setTime(DEADLINE);

  expect((await client.get(`/attempts/${attemptId}`)).body).toMatchObject({
    status: 'autoSubmitted',
    submittedAt: DEADLINE,
  });
});

it.each([
  ['/attempts', 'autoSubmitted'],
  ['/enrolments', 'submitted'],
])('auto-submits when %s is listed', async (path, expectedStatus) => {
  const { client } = await startExamAttempt(server);
  clock.setTime(DEADLINE);

  expect((await client.get(path)).body.items).toMatchObject([
    { status: expectedStatus },
  ]);
});

it('stores only the responses stamped before the end of the grace period', async () => {
  const { saveResponses, createResponse, getStoredAnswers } =
    await startExamAttempt(server);
  clock.setTime('2027-01-17T09:00:00Z');

  await saveResponses([
    createResponse(0, 1, '2027-01-17T05:31:59.999Z'),
    createResponse(1, 1, AFTER_GRACE),
  ]);

  expect(await getStoredAnswers()).toEqual([1, null, null]);
});

it('scores an answer that arrives within the grace period without a flag', async () => {
  const { saveResponses, createResponse, getAttemptRow } =
    await startExamAttempt(server);
  clock.setTime('2027-01-17T05:31:59Z');
  await runJobs();

  await saveResponses([createResponse(0, 0, '2027-01-17T05:00:00Z')]);

  expect(await getAttemptRow()).toMatchObject({ score: 1, lateUploadAt: null });
});

it('scores and flags an answer that arrives after the grace period', async () => {
  const { saveResponses, createResponse, getAttemptRow } =
    await startExamAttempt(server);
  clock.setTime(AFTER_GRACE);

  await saveResponses([createResponse(0, 0, '2027-01-17T05:00:00Z')]);

  expect(await getAttemptRow()).toMatchObject({
    score: 1,
    lateUploadAt: new Date(AFTER_GRACE),
  });
});

it('does not flag a late batch that changes no answer', async () => {
  const { saveResponses, createResponse, getAttemptRow } =
    await startExamAttempt(server);
  await saveResponses([createResponse(0, 0)]);
  clock.setTime(AFTER_GRACE);

  await saveResponses([
    createResponse(0, 0, '2027-01-17T05:00:00Z'),
    createResponse(1, null, '2027-01-17T05:00:00Z'),
  ]);

  expect((await getAttemptRow()).lateUploadAt).toBeNull();
});

it('keeps the answers from before the first of several late uploads', async () => {
  const { attemptId, saveResponses, createResponse } =
    await startExamAttempt(server);
  await saveResponses([createResponse(0, 0)]);
  clock.setTime(AFTER_GRACE);

  await saveResponses([createResponse(0, 1, '2027-01-17T05:00:00Z')]);
  await saveResponses([createResponse(0, 2, '2027-01-17T05:01:00Z')]);

  expect(
    await calculateEarlierScore(server.dependencies.database, attemptId),
  ).toBe(1);
});

it('refuses an answer that arrives after publication', async () => {
  const { session, saveResponses, createResponse } =
    await startExamAttempt(server);
  clock.setTime(session.resultsAt);
  await runJobs();

  expect(
    await saveResponses([createResponse(0, 0, '2027-01-17T05:00:00Z')]),
  ).toMatchObject({ status: 409, body: { code: 'attempt_finalized' } });
});
