import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEntries } from '../../src/db/schema/index.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { startCandidate } from './proctoringHelpers.ts';

const server = await setUpServer();
const { clock } = server;
let exam;
let candidate;
let reviewer;
let reviewPath;

beforeEach(async () => {
  exam = await server.fixtures.createScheduledExam({ proctored: true });
  candidate = await startCandidate(server, exam);
  reviewer = await server.signInStaff('reviewer');
  reviewPath = `/admin/proctoring/attempts/${candidate.attemptId}`;
});

const listAuditEntries = () =>
  server.dependencies.database
    .select()
    .from(auditEntries)
    .orderBy(auditEntries.id);

function takeOverOnLaptop() {
  clock.setTime('2027-01-17T04:40:00Z');
  return candidate.client.post('/attempts', {
    id: randomUUID(),
    enrolmentId: candidate.enrolmentId,
    deviceId: 'laptop',
    deviceModel: 'Chrome on Windows',
    takeOver: true,
  });
}

it("shows the timeline in order, with each event's device model", async () => {
  await candidate.sendSnapshot();
  await takeOverOnLaptop();
  await candidate.sendEvents(
    [{ type: 'noFace', at: '2027-01-17T04:41:00Z' }],
    'laptop',
  );
  await candidate.sendEvents(
    [{ type: 'cameraLost', at: '2027-01-17T04:35:00Z' }],
    'phone',
  );

  const { body } = await reviewer.get(reviewPath);

  expect(body.events).toMatchObject([
    { type: 'snapshot', deviceModel: 'Redmi 9A', hasSnapshot: true },
    { type: 'cameraLost', deviceModel: 'Redmi 9A', hasSnapshot: false },
    { type: 'deviceChanged', deviceModel: 'Chrome on Windows' },
    { type: 'noFace', deviceModel: 'Chrome on Windows' },
  ]);
});

it('lists the devices in the order of use', async () => {
  await takeOverOnLaptop();

  const { body } = await reviewer.get(reviewPath);

  expect(body.devices).toEqual([
    { deviceModel: 'Redmi 9A', replacedAt: '2027-01-17T04:40:00.000Z' },
    { deviceModel: 'Chrome on Windows', replacedAt: null },
  ]);
});

it("links the account's other attempts in the session", async () => {
  const twin = await startCandidate(server, exam, {
    name: 'Arjun Rao',
    accountId: candidate.student.accountId,
  });
  await server.runJobs();

  const { body } = await reviewer.get(reviewPath);

  expect(body).toMatchObject({
    flags: [{ type: 'sharedAccount' }],
    sharedAccountAttempts: [
      { attemptId: twin.attemptId, studentName: 'Arjun Rao' },
    ],
  });
});

it('audits each view', async () => {
  await reviewer.get(reviewPath);

  expect(await listAuditEntries()).toMatchObject([
    {
      action: 'attempt.viewed',
      targetId: candidate.attemptId,
      staffId: expect.any(String),
    },
  ]);
});

it('returns 404 for an unknown attempt', async () => {
  expect(
    (await reviewer.get(`/admin/proctoring/attempts/${randomUUID()}`)).status,
  ).toBe(404);
});

describe('a verdict', () => {
  it("leaves the attempt's status and score unchanged", async () => {
    await candidate.submitAttempt(7);

    const { body } = await reviewer.put(`${reviewPath}/verdict`, {
      verdict: 'disqualified',
      reason: 'An adult answered',
    });

    expect(body).toMatchObject({
      status: 'submitted',
      score: 7,
      reviewStatus: 'disqualified',
      verdict: {
        verdict: 'disqualified',
        reason: 'An adult answered',
        reviewerName: 'Kavita Menon',
      },
    });
  });

  it('replaces the earlier one, and both are audited', async () => {
    await reviewer.put(`${reviewPath}/verdict`, {
      verdict: 'disqualified',
      reason: 'An adult answered',
    });

    const { body } = await reviewer.put(`${reviewPath}/verdict`, {
      verdict: 'cleared',
      reason: 'Approved scribe',
    });

    expect(body.reviewStatus).toBe('cleared');
    expect(await listAuditEntries()).toMatchObject([
      {
        action: 'attempt.disqualified',
        details: { reason: 'An adult answered' },
      },
      { action: 'attempt.cleared', details: { reason: 'Approved scribe' } },
    ]);
  });

  it('needs a reason', async () => {
    const response = await reviewer.put(`${reviewPath}/verdict`, {
      verdict: 'disqualified',
      reason: ' ',
    });

    expect(response).toMatchObject({
      status: 400,
      body: { errors: [{ field: 'reason' }] },
    });
  });
});

describe('a late upload', () => {
  const restoreAnswers = () =>
    reviewer.post(`${reviewPath}/restore-answers`, {
      reason: 'Answered after the deadline',
    });

  beforeEach(async () => {
    await candidate.client.post(`/attempts/${candidate.attemptId}/responses`, {
      deviceId: 'phone',
      responses: [
        {
          questionId: exam.paper.questions[0].id,
          chosenIndex: 0,
          updatedAt: '2027-01-17T04:30:00Z',
        },
      ],
    });
    clock.setTime('2027-01-17T09:00:00Z');
    await candidate.submitAttempt(4, '2027-01-17T05:20:00Z');
  });

  it('shows both scores', async () => {
    const { body } = await reviewer.get(reviewPath);

    expect(body.flags[0]).toEqual({
      type: 'lateUpload',
      count: 1,
      severity: 'high',
    });
    expect(body).toMatchObject({
      score: 4,
      lateUpload: {
        earlierScore: 1,
        changedAnswerCount: 3,
        receivedAt: '2027-01-17T09:00:00.000Z',
      },
    });
  });

  it('can be replaced by the earlier answers, with an audit entry', async () => {
    const { body } = await restoreAnswers();

    expect(body).toMatchObject({
      score: 1,
      lateUpload: { changedAnswerCount: 0 },
    });
    expect(await listAuditEntries()).toMatchObject([
      {
        action: 'attempt.answersRestored',
        details: { previousScore: 4, score: 1 },
      },
    ]);
  });

  it('returns 409 when nothing is left to restore', async () => {
    await restoreAnswers();

    expect(await restoreAnswers()).toMatchObject({
      status: 409,
      body: { code: 'no_late_upload' },
    });
  });
});
