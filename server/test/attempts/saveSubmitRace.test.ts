import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.ts';
import { attempts } from '../../src/db/schema/index.ts';
import { waitForBlockedConnections } from '../support/blockedConnections.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { database } = server.dependencies;

/** Holds the attempt's row lock until both requests wait for it, so they overlap and proceed in the given order. */
async function sendInForcedOrder(firstRequest, secondRequest) {
  const pendingResponses = [];
  await runTransaction(database, async transaction => {
    await transaction.select().from(attempts).for('update');
    for (const request of [firstRequest, secondRequest]) {
      pendingResponses.push(Promise.resolve(request));
      await waitForBlockedConnections(database, pendingResponses.length);
    }
  });
  return Promise.all(pendingResponses);
}

it('scores a save that wins the race against a submit', async () => {
  const { saveResponses, submitAttempt, createResponse, getAttemptRow } =
    await startExamAttempt(server);

  const [save] = await sendInForcedOrder(
    saveResponses([createResponse(0, 0)]),
    submitAttempt(),
  );

  expect(save.status).toBe(200);
  expect((await getAttemptRow()).score).toBe(1);
});

it('refuses a save that loses the race against a submit', async () => {
  const { saveResponses, submitAttempt, createResponse, getStoredAnswers } =
    await startExamAttempt(server);

  const [, save] = await sendInForcedOrder(
    submitAttempt(),
    saveResponses([createResponse(0, 0)]),
  );

  expect(save).toMatchObject({
    status: 409,
    body: { code: 'attempt_finalized' },
  });
  expect(await getStoredAnswers()).toEqual([null, null, null]);
});
