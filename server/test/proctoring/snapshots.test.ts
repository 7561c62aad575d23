import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import {
  examSessions,
  proctorCounters,
  proctorEvents,
} from '../../src/db/schema/index.ts';
import { deleteExpiredSnapshots } from '../../src/modules/proctoring/retention.ts';
import { setUpServer } from '../support/setUpServer.ts';
import {
  createJpeg,
  repeatEvent,
  startCandidate,
  startProctoredCandidate,
} from './proctoringHelpers.ts';

const server = await setUpServer();
const { clock, dependencies } = server;
const { database, fileStorage } = dependencies;

async function createSnapshotEvent() {
  const candidate = await startProctoredCandidate(server);
  const eventId = randomUUID();
  await candidate.sendEvents([{ id: eventId, type: 'snapshot' }]);
  return { ...candidate, eventId };
}

async function downloadSnapshot(eventId, role = 'reviewer') {
  const client = await server.signInStaff(role);
  return client.get(`/admin/proctoring/events/${eventId}/snapshot`);
}

describe('upload', () => {
  it('accepts a photo after the attempt is finalized', async () => {
    const { eventId, uploadFile, submitAttempt } = await createSnapshotEvent();
    await submitAttempt();

    expect((await uploadFile(eventId)).status).toBe(204);
  });

  it('keeps and counts only the first photo of an event', async () => {
    const { eventId, uploadFile } = await createSnapshotEvent();
    await uploadFile(eventId, createJpeg(1000));

    await uploadFile(eventId, createJpeg(2000)).expect(204);

    expect((await downloadSnapshot(eventId)).body).toHaveLength(1000);
    expect(await database.select().from(proctorCounters)).toMatchObject([
      { snapshotCount: 1 },
    ]);
  });

  it.each([
    ['over 300 KB', createJpeg(300 * 1024 + 1), 413],
    ['that is not a JPEG', Buffer.from('<svg/>'), 400],
    ['that is empty', Buffer.alloc(0), 400],
  ])('refuses a file %s', async (_name, bytes, status) => {
    const { eventId, uploadFile } = await createSnapshotEvent();

    expect(await uploadFile(eventId, bytes)).toMatchObject({
      status,
      body: { errors: [{ field: 'file' }] },
    });
  });

  it("returns 404 for another student's event", async () => {
    const { eventId } = await createSnapshotEvent();
    const otherCandidate = await startProctoredCandidate(server);

    expect((await otherCandidate.uploadFile(eventId)).status).toBe(404);
  });

  it("refuses an upload that names another account's student in X-Student-Id", async () => {
    const { eventId, uploadFile } = await createSnapshotEvent();
    const { headers } = await server.signInNewStudent();

    const response = await uploadFile(eventId).set(
      'Authorization',
      headers.Authorization,
    );

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'student_not_owned' },
    });
  });

  it('stores at most 65 photos for a 5-minute exam', async () => {
    const exam = await server.fixtures.createScheduledExam({
      proctored: true,
      durationMinutes: 5,
    });
    const { sendEvents, uploadFile } = await startCandidate(server, exam);
    const events = repeatEvent('snapshot', 67);
    await sendEvents(events);

    const replies = await Promise.all(
      events.map(({ id }) => uploadFile(id, createJpeg(10))),
    );

    expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual([
      'snapshot_limit',
      'snapshot_limit',
    ]);
  });

  it('returns 503 while storage fails, and stores the retry', async () => {
    const { eventId, uploadFile } = await createSnapshotEvent();
    vi.spyOn(fileStorage, 'put').mockRejectedValueOnce(new Error('disk full'));

    const failure = await uploadFile(eventId);
    await uploadFile(eventId);

    expect(failure).toMatchObject({
      status: 503,
      headers: { 'retry-after': '30' },
    });
    expect((await downloadSnapshot(eventId)).status).toBe(200);
  });
});

describe('download', () => {
  it('gives a reviewer the uploaded bytes, uncached', async () => {
    const eventId = await (
      await startProctoredCandidate(server)
    ).sendSnapshot();

    const response = await downloadSnapshot(eventId);

    expect(response).toMatchObject({
      type: 'image/jpeg',
      headers: { 'cache-control': 'no-store' },
    });
    expect(response.body.equals(createJpeg())).toBe(true);
  });

  it('refuses an author', async () => {
    const eventId = await (
      await startProctoredCandidate(server)
    ).sendSnapshot();

    expect((await downloadSnapshot(eventId, 'author')).status).toBe(403);
  });

  it('returns 404 for an event without a photo', async () => {
    const { eventId } = await createSnapshotEvent();

    expect((await downloadSnapshot(eventId)).status).toBe(404);
  });
});

describe('retention', () => {
  async function createStoredSnapshot(resultsPublishedAt) {
    const { attemptId, sendSnapshot, submitAttempt } =
      await startProctoredCandidate(server);
    const eventId = await sendSnapshot();
    await submitAttempt();
    await database.update(examSessions).set({ resultsPublishedAt });
    return `snapshots/${attemptId}/${eventId}.jpg`;
  }

  it('deletes the photos 90 days after publication, and keeps the events', async () => {
    const fileKey = await createStoredSnapshot(
      new Date('2027-02-01T00:00:00Z'),
    );
    clock.setTime('2027-05-02T00:00:00Z');

    await server.runJobs();

    expect(await fileStorage.exists(fileKey)).toBe(false);
    expect(await database.select().from(proctorEvents)).toMatchObject([
      { type: 'snapshot', fileKey: null },
    ]);
  });

  it.each([
    ['a second before that', new Date('2027-02-01T00:00:01Z')],
    ['while results are unpublished', null],
  ])('keeps the photos %s', async (_name, resultsPublishedAt) => {
    const fileKey = await createStoredSnapshot(resultsPublishedAt);

    await deleteExpiredSnapshots(
      dependencies,
      new Date('2027-05-02T00:00:00Z'),
    );

    expect(await fileStorage.exists(fileKey)).toBe(true);
  });

  it('refuses a photo that arrives after the retention period', async () => {
    const { eventId, uploadFile, submitAttempt } = await createSnapshotEvent();
    await submitAttempt();
    clock.setTime('2027-05-02T00:00:00Z');

    expect(await uploadFile(eventId)).toMatchObject({
      status: 409,
      body: { code: 'snapshot_expired' },
    });
  });
});
