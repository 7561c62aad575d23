import { expect, it } from 'vitest';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock } = server;

it('finalizes the attempt without revealing its score', async () => {
  const { submitAttempt, createResponse } = await startExamAttempt(server);
  clock.setTime('2027-01-17T04:40:00Z');

  const response = await submitAttempt({ responses: [createResponse(0, 0)] });

  expect(response.body).toMatchObject({
    status: 'submitted',
    finalizedAt: '2027-01-17T04:40:00.000Z',
    timeUsedSec: 600,
    score: null,
  });
});

it('moves the enrolment to submitted', async () => {
  const { client, submitAttempt } = await startExamAttempt(server);

  await submitAttempt();

  expect((await client.get('/enrolments')).body.items).toMatchObject([
    { status: 'submitted' },
  ]);
});

it('scores an answer that changes with the submit', async () => {
  const { saveResponses, submitAttempt, createResponse, getAttemptRow } =
    await startExamAttempt(server);
  await saveResponses([createResponse(0, 1)]);
  clock.advanceSeconds(1);

  await submitAttempt({ responses: [createResponse(0, 0)] });

  expect((await getAttemptRow()).score).toBe(1);
});

it('answers a repeated submit with the first outcome', async () => {
  const { submitAttempt, createResponse } = await startExamAttempt(server);
  const responses = [createResponse(0, 0)];
  await submitAttempt({ responses });
  clock.advanceSeconds(60);

  expect(await submitAttempt({ responses })).toMatchObject({
    status: 200,
    body: { submittedAt: '2027-01-17T04:30:00.000Z' },
  });
});

it('records a backgroundLimit submit as autoSubmitted', async () => {
  const { submitAttempt } = await startExamAttempt(server);

  expect(
    (await submitAttempt({ reason: 'backgroundLimit' })).body,
  ).toMatchObject({
    status: 'autoSubmitted',
    finalizedAt: '2027-01-17T04:30:00.000Z',
  });
});

it('finalizes on a deadline submit that arrives with 5 s left', async () => {
  const { submitAttempt } = await startExamAttempt(server);
  clock.setTime('2027-01-17T05:29:55Z');

  expect((await submitAttempt({ reason: 'deadline' })).body).toMatchObject({
    status: 'autoSubmitted',
    finalizedAt: '2027-01-17T05:29:55.000Z',
  });
});

it('only stores the responses of a deadline submit that arrives with over 5 s left', async () => {
  const { submitAttempt, createResponse } = await startExamAttempt(server);
  clock.setTime('2027-01-17T05:29:54Z');

  const response = await submitAttempt({
    reason: 'deadline',
    responses: [createResponse(0, 2)],
  });

  expect(response.body).toMatchObject({
    status: 'inProgress',
    finalizedAt: null,
    responses: [{ chosenIndex: 2 }],
  });
});

it.each([
  ['2027-01-17T05:31:59Z', 'submitted'],
  ['2027-01-17T05:32:00Z', 'autoSubmitted'],
])(
  'records a queued manual submit stamped %s as %s',
  async (submittedAt, expectedStatus) => {
    const { submitAttempt } = await startExamAttempt(server);
    clock.setTime('2027-01-17T09:00:00Z');
    await server.runJobs();

    expect((await submitAttempt({ submittedAt })).body).toMatchObject({
      status: expectedStatus,
      timeUsedSec: 3600,
    });
  },
);

it('answers with the attempt as a later read returns it', async () => {
  const { client, attemptId, saveResponses, submitAttempt, createResponse } =
    await startExamAttempt(server, { paper: { shuffleQuestions: true } });
  await saveResponses([createResponse(0, 0)]);
  clock.setTime('2027-01-17T04:40:00Z');

  const { body } = await submitAttempt({ submittedAt: '2027-01-17T04:39:00Z' });

  expect(body).toEqual((await client.get(`/attempts/${attemptId}`)).body);
});
