import { describe, expect, it } from 'vitest';
import {
  attempts,
  auditEntries,
  earlierAnswers,
} from '../../src/db/schema/index.ts';
import {
  createExamCandidate,
  enrolCandidate,
  startExamAttempt,
} from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const {
  clock,
  dependencies: { database },
} = server;

async function grantTenMinutes(path, values = {}) {
  const administrator = await server.signInStaff();
  return administrator.post(path, {
    minutes: 10,
    reason: 'Power cut',
    ...values,
  });
}

describe('an extension', () => {
  it('reaches the student with the next save', async () => {
    const { session, saveResponses } = await startExamAttempt(server);

    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`);

    expect((await saveResponses([])).body.deadline).toBe(
      '2027-01-17T05:40:00.000Z',
    );
  });

  it('applies to an attempt that starts later', async () => {
    const { session, enrolment, startAttempt } =
      await createExamCandidate(server);

    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`);
    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`, {
      enrolmentId: enrolment.id,
    });

    expect((await startAttempt()).body.deadline).toBe(
      '2027-01-17T05:50:00.000Z',
    );
  });

  it("for one student leaves the others' deadlines", async () => {
    const extended = await startExamAttempt(server);
    const other = await enrolCandidate(server, extended);
    await other.startAttempt();

    await grantTenMinutes(`/admin/sessions/${extended.session.id}/extensions`, {
      enrolmentId: extended.enrolment.id,
    });

    expect((await extended.saveResponses([])).body.deadline).toBe(
      '2027-01-17T05:40:00.000Z',
    );
    expect((await other.saveResponses([])).body.deadline).toBe(
      '2027-01-17T05:30:00.000Z',
    );
  });

  it('reopens an attempt that only the server has auto-submitted', async () => {
    const { session, submitAttempt } = await startExamAttempt(server);
    clock.setTime('2027-01-17T05:31:00Z');
    await server.runJobs();

    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`);

    expect((await submitAttempt({ reason: 'deadline' })).body).toMatchObject({
      status: 'inProgress',
      deadline: '2027-01-17T05:40:00.000Z',
    });
  });

  it('accepts an upload that was late for the old deadline', async () => {
    const { session, saveResponses, createResponse, getAttemptRow } =
      await startExamAttempt(server);
    clock.setTime('2027-01-17T05:33:00Z');
    await saveResponses([createResponse(0, 0, '2027-01-17T05:00:00Z')]);

    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`);

    expect((await getAttemptRow()).lateUploadAt).toBeNull();
    expect(await database.$count(earlierAnswers)).toBe(0);
  });

  it('leaves a submitted attempt closed', async () => {
    const { session, submitAttempt } = await startExamAttempt(server);
    await submitAttempt();

    expect(
      (await grantTenMinutes(`/admin/sessions/${session.id}/extensions`)).body,
    ).toEqual({ extendedAttemptCount: 0 });
  });

  it('is refused when it would pass resultsAt', async () => {
    const { session, saveResponses } = await startExamAttempt(server, {
      resultsAt: new Date('2027-01-17T05:50:00Z'),
    });

    const response = await grantTenMinutes(
      `/admin/sessions/${session.id}/extensions`,
    );

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'results_too_early' },
    });
    expect((await saveResponses([])).body.deadline).toBe(
      '2027-01-17T05:30:00.000Z',
    );
  });

  it('is audited with its reason', async () => {
    const { session } = await startExamAttempt(server);

    await grantTenMinutes(`/admin/sessions/${session.id}/extensions`);

    expect(await database.select().from(auditEntries)).toMatchObject([
      {
        action: 'session.extended',
        details: { minutes: 10, reason: 'Power cut' },
      },
    ]);
  });
});

describe('a reopening', () => {
  async function submitAndReopen() {
    const candidate = await startExamAttempt(server);
    await database.update(attempts).set({ backgroundCount: 5 });
    clock.setTime('2027-01-17T04:35:00Z');
    await candidate.submitAttempt({ reason: 'backgroundLimit' });
    clock.setTime('2027-01-17T08:00:00Z');
    await grantTenMinutes(`/admin/attempts/${candidate.attemptId}/reopen`);
    return candidate;
  }

  it('sets a new deadline and resets the background count', async () => {
    const { startAttempt } = await submitAndReopen();

    expect((await startAttempt()).body).toMatchObject({
      status: 'inProgress',
      deadline: '2027-01-17T08:10:00.000Z',
      backgroundCount: 0,
    });
  });

  it('returns the enrolment to started', async () => {
    const { client } = await submitAndReopen();

    expect((await client.get('/enrolments')).body.items).toMatchObject([
      { status: 'started' },
    ]);
  });

  it('is not undone by a replay of the earlier submit', async () => {
    const { submitAttempt } = await submitAndReopen();

    expect(
      (
        await submitAttempt({
          reason: 'backgroundLimit',
          submittedAt: '2027-01-17T04:35:00Z',
        })
      ).body.status,
    ).toBe('inProgress');
  });

  it('excludes the closed interval from the time used', async () => {
    const { submitAttempt } = await submitAndReopen();
    clock.advanceSeconds(60);

    expect((await submitAttempt()).body.timeUsedSec).toBe(360);
  });

  it('is refused while the attempt is in progress', async () => {
    const { attemptId } = await startExamAttempt(server);

    expect(
      await grantTenMinutes(`/admin/attempts/${attemptId}/reopen`),
    ).toMatchObject({ status: 409, body: { code: 'attempt_in_progress' } });
  });

  it('is refused after publication', async () => {
    const { attemptId, session } = await startExamAttempt(server);
    clock.setTime(session.resultsAt);
    await server.runJobs();

    expect(
      await grantTenMinutes(`/admin/attempts/${attemptId}/reopen`),
    ).toMatchObject({ status: 409, body: { code: 'results_published' } });
  });
});
