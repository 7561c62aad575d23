import { expect, it } from 'vitest';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

it('returns the server time, the deadline and the status', async () => {
  const { saveResponses, createResponse } = await startExamAttempt(server);

  const response = await saveResponses([createResponse(0, 1)]);

  expect(response.body).toEqual({
    serverTime: '2027-01-17T04:30:00.000Z',
    deadline: '2027-01-17T05:30:00.000Z',
    status: 'inProgress',
    deviceId: 'phone',
    finalized: false,
  });
});

it('keeps the newest answer when an older batch arrives after it', async () => {
  const { saveResponses, createResponse, getStoredAnswers } =
    await startExamAttempt(server);

  await saveResponses([createResponse(0, 2, '2027-01-17T04:31:00.002Z')]);
  await saveResponses([createResponse(0, 1, '2027-01-17T04:31:00.001Z')]);

  expect(await getStoredAnswers()).toEqual([2, null, null]);
});

it('keeps a clear when the cleared answer is replayed', async () => {
  const { saveResponses, createResponse, getStoredAnswers } =
    await startExamAttempt(server);
  const answer = createResponse(0, 1, '2027-01-17T04:31:00Z');

  await saveResponses([answer]);
  await saveResponses([createResponse(0, null, '2027-01-17T04:32:00Z')]);
  await saveResponses([answer]);

  expect(await getStoredAnswers()).toEqual([null, null, null]);
});

it('keeps the newest of several responses to one question in a batch', async () => {
  const { saveResponses, createResponse, getStoredAnswers } =
    await startExamAttempt(server);

  await saveResponses([
    createResponse(0, 3, '2027-01-17T04:33:00Z'),
    createResponse(0, 1, '2027-01-17T04:31:00Z'),
  ]);

  expect(await getStoredAnswers()).toEqual([3, null, null]);
});

it("names the field of another paper's question", async () => {
  const { saveResponses, createResponse } = await startExamAttempt(server);
  const other = await startExamAttempt(server);

  const response = await saveResponses([
    createResponse(0, 1),
    other.createResponse(0, 1),
  ]);

  expect(response).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'responses.1.questionId' }] },
  });
});

it('names the field of an index beyond the options', async () => {
  const { saveResponses, createResponse } = await startExamAttempt(server);

  expect(await saveResponses([createResponse(0, 4)])).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'responses.0.chosenIndex' }] },
  });
});

it('refuses an answer change after the submit', async () => {
  const { saveResponses, submitAttempt, createResponse, getStoredAnswers } =
    await startExamAttempt(server);
  await submitAttempt({ responses: [createResponse(0, 1)] });

  const response = await saveResponses([
    createResponse(0, 0, '2027-01-17T04:31:00Z'),
  ]);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'attempt_finalized' },
  });
  expect(await getStoredAnswers()).toEqual([1, null, null]);
});

it('acknowledges a stored batch that is repeated after the submit', async () => {
  const { saveResponses, submitAttempt, createResponse } =
    await startExamAttempt(server);
  const responses = [createResponse(0, 1)];
  await submitAttempt({ responses });

  expect(await saveResponses(responses)).toMatchObject({
    status: 200,
    body: { finalized: true },
  });
});
