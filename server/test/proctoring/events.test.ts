import { expect, it } from 'vitest';
import { proctorCounters, proctorEvents } from '../../src/db/schema/index.ts';
import { setUpServer } from '../support/setUpServer.ts';
import {
  repeatEvent,
  startCandidate,
  startProctoredCandidate,
} from './proctoringHelpers.ts';

const server = await setUpServer();
const { clock, fixtures } = server;
const { database } = server.dependencies;

it("adds appBackgrounded events to the attempt's backgroundCount", async () => {
  const { client, attemptId, sendEvents } =
    await startProctoredCandidate(server);

  await sendEvents([...repeatEvent('appBackgrounded', 2), { type: 'noFace' }]);

  expect(
    (await client.get(`/attempts/${attemptId}`)).body.backgroundCount,
  ).toBe(2);
});

it('counts each event once when a batch repeats concurrently and holds duplicates', async () => {
  const { sendEvents } = await startProctoredCandidate(server);
  const events = repeatEvent('appBackgrounded', 2);

  const replies = await Promise.all([
    sendEvents(events),
    sendEvents([...events, ...events]),
    sendEvents(events.toReversed()),
  ]);

  expect(replies.map(({ body }) => body.backgroundCount)).toEqual([2, 2, 2]);
  expect(await database.select().from(proctorCounters)).toMatchObject([
    { eventCount: 2, appBackgroundedCount: 2 },
  ]);
});

it('accepts events after the attempt is finalized', async () => {
  const { sendEvents, submitAttempt } = await startProctoredCandidate(server);
  await submitAttempt();

  await sendEvents([{ type: 'loudAudio', level: -12.34 }]);

  expect(await database.select().from(proctorEvents)).toMatchObject([
    { type: 'loudAudio', level: -12.3, deviceModel: 'Redmi 9A' },
  ]);
});

it('leaves departures from before a reopening out of the new count', async () => {
  const { attemptId, sendEvents, submitAttempt } =
    await startProctoredCandidate(server);
  await submitAttempt();
  clock.setTime('2027-01-17T04:40:00Z');
  const administrator = await server.signInStaff();
  await administrator.post(`/admin/attempts/${attemptId}/reopen`, {
    minutes: 30,
    reason: 'Incoming calls',
  });

  const response = await sendEvents([
    { type: 'appBackgrounded', at: '2027-01-17T04:30:00Z' },
    { type: 'appBackgrounded', at: '2027-01-17T04:41:00Z' },
  ]);

  expect(response.body).toEqual({ backgroundCount: 1 });
});

it("counts only a replaced device's departures from before the takeover", async () => {
  const { client, attemptId, enrolmentId, sendEvents } =
    await startProctoredCandidate(server);
  clock.setTime('2027-01-17T04:40:00Z');
  await client.post('/attempts', {
    id: attemptId,
    enrolmentId,
    deviceId: 'laptop',
    takeOver: true,
  });

  const response = await sendEvents([
    { type: 'appBackgrounded', at: '2027-01-17T04:39:00Z' },
    { type: 'appBackgrounded', at: '2027-01-17T04:41:00Z' },
  ]);

  expect(response.body).toEqual({ backgroundCount: 1 });
});

it("returns 404 for another student's attempt", async () => {
  const { attemptId } = await startProctoredCandidate(server);
  const otherClient = await server.signInNewStudent();

  const response = await otherClient.post('/proctor-events', {
    attemptId,
    deviceId: 'phone',
    events: [],
  });

  expect(response.status).toBe(404);
});

it("refuses a batch that names another account's student in X-Student-Id", async () => {
  const { sendEvents } = await startProctoredCandidate(server);
  const { headers } = await server.signInNewStudent();

  const response = await sendEvents([{ type: 'noFace' }]).set(
    'Authorization',
    headers.Authorization,
  );

  expect(response).toMatchObject({
    status: 403,
    body: { code: 'student_not_owned' },
  });
});

it('stores nothing for an unproctored session', async () => {
  const { sendEvents } = await startCandidate(
    server,
    await fixtures.createScheduledExam(),
  );

  const response = await sendEvents([{ type: 'snapshot' }]);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'attempt_not_proctored' },
  });
  expect(await database.$count(proctorEvents)).toBe(0);
});

it.each([
  ['events.0.type', [{ type: 'deviceChanged' }]],
  ['events.0.level', [{ type: 'loudAudio', level: 3 }]],
  ['events.0.at', [{ type: 'noFace', at: '2027-01-17 10:00' }]],
  ['events', repeatEvent('snapshot', 201)],
])('names %s when it is invalid', async (field, events) => {
  const { sendEvents } = await startProctoredCandidate(server);

  expect(await sendEvents(events)).toMatchObject({
    status: 400,
    body: { errors: [{ field }] },
  });
});

it('refuses further batches after 3,000 events', async () => {
  const { sendEvents } = await startProctoredCandidate(server);
  for (let batchIndex = 0; batchIndex < 15; batchIndex += 1) {
    await sendEvents(repeatEvent('noFace', 200));
  }

  const response = await sendEvents([{ type: 'noFace' }]);

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'proctor_event_limit' },
  });
  expect(await database.$count(proctorEvents)).toBe(3000);
});
