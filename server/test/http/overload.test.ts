import { expect, it, vi } from 'vitest';
import { createBoundedQueue } from '../../src/http/overload.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

function setWaitingQueryCount(count) {
  vi.spyOn(
    server.dependencies.database.$client,
    'waitingCount',
    'get',
  ).mockReturnValue(count);
}

it.each([
  ['post', '/proctor-events/1/snapshot', 200, '15'],
  ['get', '/attempts/1/certificate', 200, '15'],
  ['get', '/admin/result-versions/1/export', 200, '15'],
  ['post', '/auth/login', 600, '5'],
])(
  'refuses %s %s while it still saves answers',
  async (method, path, waitingCount, retryAfter) => {
    const candidate = await startExamAttempt(server);
    setWaitingQueryCount(waitingCount);

    const refusal = await candidate.client[method](path);
    await candidate.saveResponses([candidate.createResponse(0, 2)]).expect(200);

    expect(refusal).toMatchObject({
      status: 503,
      headers: { 'retry-after': retryAfter },
      body: { code: 'overloaded' },
    });
    expect(await candidate.getStoredAnswers()).toEqual([2, null, null]);
  },
);

it('refuses a save with the shortest Retry-After when 2,000 queries wait', async () => {
  const candidate = await startExamAttempt(server);
  setWaitingQueryCount(2000);

  const response = await candidate.saveResponses([]);

  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '2' },
  });
});

it('refuses only the tasks that exceed a bounded queue', async () => {
  const enqueueTask = createBoundedQueue({
    name: 'test',
    concurrency: 1,
    maxPendingCount: 2,
  });

  const outcomes = await Promise.all(
    ['a', 'b', 'c', 'd'].map(value =>
      enqueueTask(async () => value).catch(error => error.status),
    ),
  );

  expect(outcomes).toEqual(['a', 'b', 'c', 503]);
});

it('refuses a task that waited longer than maxWaitMs', async () => {
  const getTimeMs = vi.spyOn(performance, 'now').mockReturnValue(0);
  const enqueueTask = createBoundedQueue({
    name: 'test',
    concurrency: 1,
    maxPendingCount: 2,
    maxWaitMs: 1000,
  });

  const [, secondOutcome] = await Promise.allSettled([
    enqueueTask(async () => getTimeMs.mockReturnValue(1001)),
    enqueueTask(async () => 'second'),
  ]);

  expect(secondOutcome).toMatchObject({ reason: { status: 503 } });
});
