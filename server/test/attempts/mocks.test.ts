import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMockCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock } = server;

it('returns the score at submit, with negative marks and section marks', async () => {
  const { startAttempt, submitAttempt, createResponse } =
    await createMockCandidate(server, {
      marksCorrect: 1.1,
      marksWrong: -0.25,
      sections: [
        { questions: 4 },
        { questions: 2, marksCorrect: 3, marksWrong: -1 },
      ],
    });
  await startAttempt();
  const responses = [0, 0, 1, null, 0, 2].map((chosenIndex, index) =>
    createResponse(index, chosenIndex),
  );

  expect((await submitAttempt({ responses })).body.score).toBe(3.95);
});

it('allows another attempt after a submit', async () => {
  const { startAttempt, submitAttempt } = await createMockCandidate(server);
  await startAttempt();
  await submitAttempt();
  const id = randomUUID();

  expect((await startAttempt({ id })).body).toMatchObject({
    id,
    status: 'inProgress',
  });
});

it('resumes the attempt in progress on any device', async () => {
  const { attemptId, startAttempt } = await createMockCandidate(server);
  await startAttempt();

  const response = await startAttempt({ id: randomUUID(), deviceId: 'laptop' });

  expect(response.body).toMatchObject({ id: attemptId, deviceId: 'laptop' });
});

it('keeps the id and startedAt of an offline start', async () => {
  const { startAttempt } = await createMockCandidate(server);
  await startAttempt();
  const id = randomUUID();

  const response = await startAttempt({
    id,
    startedAt: '2027-01-17T04:20:00Z',
  });

  expect(response.body).toMatchObject({
    id,
    deadline: '2027-01-17T04:50:00.000Z',
  });
});

it('caps the startedAt of an offline start at the server time', async () => {
  const { startAttempt } = await createMockCandidate(server);

  expect(
    (await startAttempt({ startedAt: '2027-01-17T06:30:00Z' })).body.startedAt,
  ).toBe('2027-01-17T04:30:00.000Z');
});

it.each([
  ['the day before', '2027-01-16'],
  ['on a clock that is a day fast', '2027-01-18'],
])('scores a mock that was taken offline %s', async (_description, day) => {
  const { startAttempt, saveResponses, submitAttempt, createResponse } =
    await createMockCandidate(server);
  await startAttempt({ startedAt: `${day}T04:30:00Z` });
  await saveResponses([createResponse(0, 0, `${day}T04:35:00Z`)]);

  const response = await submitAttempt({ submittedAt: `${day}T04:40:00Z` });

  expect(response.body).toMatchObject({ status: 'submitted', score: 1 });
});

it('withholds the score of an overdue mock until a device submits it', async () => {
  const { client, attemptId, startAttempt } = await createMockCandidate(server);
  await startAttempt();
  clock.setTime('2027-01-18T00:00:00Z');
  await server.runJobs();

  expect((await client.get(`/attempts/${attemptId}`)).body).toMatchObject({
    status: 'autoSubmitted',
    finalizedAt: null,
    score: null,
  });
});

it.each([
  ['an exam paper', { kind: 'exam' }],
  ['a sample set', { kind: 'sample' }],
  ['a draft', { publishedAt: null }],
  ["another class's mock", { classLevel: 7 }],
])('answers 404 for the paperId of %s', async (_description, paperValues) => {
  const { startAttempt } = await createMockCandidate(server, paperValues);

  expect((await startAttempt()).status).toBe(404);
});

it('lists attempts newest first, a page at a time', async () => {
  const { client, startAttempt } = await createMockCandidate(server);
  for (const day of ['14', '15', '16']) {
    await startAttempt({
      id: randomUUID(),
      startedAt: `2027-01-${day}T00:00:00Z`,
    });
  }

  const firstPage = await client.get('/attempts?limit=2');
  const secondPage = await client.get(
    `/attempts?limit=2&cursor=${firstPage.body.nextCursor}`,
  );

  expect(firstPage.body.items).toMatchObject([
    { startedAt: '2027-01-16T00:00:00.000Z' },
    { startedAt: '2027-01-15T00:00:00.000Z' },
  ]);
  expect(secondPage.body).toMatchObject({
    items: [{ startedAt: '2027-01-14T00:00:00.000Z' }],
    nextCursor: null,
  });
});
