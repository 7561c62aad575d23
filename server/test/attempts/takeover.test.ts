import { expect, it } from 'vitest';
import { proctorEvents } from '../../src/db/schema/index.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock } = server;

const BEFORE_TAKEOVER = '2027-01-17T04:39:59Z';
const TAKEOVER = '2027-01-17T04:40:00Z';

async function startAndTakeOver() {
  const candidate = await startExamAttempt(server, { proctored: true });
  clock.setTime(TAKEOVER);
  await candidate
    .startAttempt({
      deviceId: 'laptop',
      deviceModel: 'Chrome on Linux',
      takeOver: true,
    })
    .expect(200);
  return candidate;
}

it('refuses a second device without takeOver', async () => {
  const { startAttempt } = await startExamAttempt(server);

  expect(await startAttempt({ deviceId: 'laptop' })).toMatchObject({
    status: 409,
    body: { code: 'attempt_on_other_device' },
  });
});

it('refuses responses from a device that never held the attempt', async () => {
  const { saveResponses, createResponse } = await startExamAttempt(server);

  expect(
    await saveResponses([createResponse(0, 1)], { deviceId: 'laptop' }),
  ).toMatchObject({ status: 409, body: { code: 'attempt_on_other_device' } });
});

it('logs deviceChanged with the new model', async () => {
  await startAndTakeOver();

  expect(
    await server.dependencies.database.select().from(proctorEvents),
  ).toMatchObject([{ type: 'deviceChanged', deviceModel: 'Chrome on Linux' }]);
});

it("names the new holder in the reply to the first device's heartbeat", async () => {
  const { saveResponses } = await startAndTakeOver();

  expect((await saveResponses([])).body.deviceId).toBe('laptop');
});

it("counts only the first device's responses stamped before the takeover", async () => {
  const { saveResponses, createResponse, getStoredAnswers } =
    await startAndTakeOver();

  await saveResponses([
    createResponse(0, 1, BEFORE_TAKEOVER),
    createResponse(1, 1, TAKEOVER),
  ]);

  expect(await getStoredAnswers()).toEqual([1, null, null]);
});

it("does not finalize on the first device's submit", async () => {
  const { submitAttempt } = await startAndTakeOver();

  expect((await submitAttempt()).body).toMatchObject({
    status: 'inProgress',
    deviceId: 'laptop',
  });
});

it("counts the first device's responses as a late upload after the second has submitted", async () => {
  const { saveResponses, submitAttempt, createResponse, getAttemptRow } =
    await startAndTakeOver();
  await submitAttempt({ deviceId: 'laptop' });

  await saveResponses([createResponse(0, 0, BEFORE_TAKEOVER)]);

  expect(await getAttemptRow()).toMatchObject({
    status: 'submitted',
    score: 1,
    lateUploadAt: new Date(TAKEOVER),
  });
});

it("refuses the first device's responses after publication", async () => {
  const { session, saveResponses, createResponse } = await startAndTakeOver();
  clock.setTime(session.resultsAt);
  await server.runJobs();

  expect(
    await saveResponses([createResponse(0, 0, BEFORE_TAKEOVER)]),
  ).toMatchObject({ status: 409, body: { code: 'attempt_finalized' } });
});
