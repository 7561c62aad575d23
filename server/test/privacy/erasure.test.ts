import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { startCandidate } from '../proctoring/proctoringHelpers.ts';
import { createAuthHelpers } from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer({ environment: { LOG_LEVEL: 'silent' } });
const { anonymousClient, clock, dependencies, fixtures, signInStaff } = server;
const { signIn } = createAuthHelpers(server);
const identifier = 'pema.dolma@example.com';
const profile = {
  name: 'Tenzin Wangmo',
  guardianName: 'Pema Dolma',
  school: 'Snow Lion Academy',
  city: 'Bylakuppe',
  dob: '2015-11-23',
};
let administrator;
let exam;
let candidate;
let classmate;

/** Returns each of `values` that a row of any table contains, with that table's name. */
async function findStoredValues(values) {
  const pool = dependencies.database.$client;
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const matches = [];
  for (const table of tables) {
    const { rows } = await pool.query(`select * from ${table.name}`);
    const content = JSON.stringify(rows);
    matches.push(
      ...values
        .filter(value => content.includes(value))
        .map(value => ({ value, table: table.name })),
    );
  }
  return matches;
}

async function countStoredFiles() {
  const entries = await readdir(dependencies.config.STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).length;
}

async function requestDeletion(studentId) {
  return (
    await candidate.client
      .post('/deletion-requests', { password: FIXTURE_PASSWORD, studentId })
      .expect(201)
  ).body;
}

function completeDeletion(request) {
  return administrator.post(`/admin/deletion-requests/${request.id}/complete`);
}

async function getStatus({ receiptCode }) {
  return (
    await anonymousClient.post('/deletion-requests/status', { receiptCode })
  ).body.status;
}

async function publishResults() {
  clock.setTime('2027-01-24T04:30:00Z');
  await server.runJobs();
}

/** Adds the student to each table that can hold personal data, and returns the values that identify the student. */
async function createStudentHistory() {
  const { client, student, attemptId } = candidate;
  const mockAttempt = {
    id: randomUUID(),
    deviceId: 'family-tablet',
    deviceModel: 'Lenovo Tab M8',
  };
  await client.post('/attempts', {
    ...mockAttempt,
    paperId: (await fixtures.createPaper()).id,
  });
  await administrator
    .get(`/admin/proctoring/attempts/${attemptId}`)
    .expect(200);
  await administrator
    .put(`/admin/proctoring/attempts/${attemptId}/verdict`, {
      verdict: 'cleared',
      reason: 'Her brother Karma walked in',
    })
    .expect(200);
  await publishResults();
  await administrator
    .put(`/admin/students/${student.id}/class`, {
      classLevel: 7,
      reason: 'Letter from Mrs Dolma',
    })
    .expect(200);
  await signIn(identifier, { deviceId: 'family-phone' });
  await client.post('/notices/read-all').expect(204);
  const cancelledSession = await fixtures.createSession({ classLevel: 7 });
  await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: cancelledSession.id,
  });
  await administrator
    .delete(`/admin/sessions/${cancelledSession.id}`)
    .expect(204);
  await client
    .post('/devices/push-token', {
      deviceId: 'family-phone',
      subscription: { channel: 'apns', token: 'ab'.repeat(32) },
    })
    .expect(204);
  await anonymousClient
    .post('/auth/password/forgot', { identifier })
    .expect(200);
  return [
    ...Object.values(profile),
    ...Object.values(mockAttempt),
    student.id,
    'Redmi 9A',
    'Karma',
    'Mrs Dolma',
  ];
}

beforeEach(async () => {
  await rm(dependencies.config.STORAGE_DIRECTORY, {
    recursive: true,
    force: true,
  });
  administrator = await signInStaff();
  exam = await fixtures.createScheduledExam({ proctored: true });
  candidate = await startCandidate(server, exam, { ...profile, identifier });
  await candidate.sendSnapshot();
  await candidate.submitAttempt(8);
});

describe('a completed account deletion', () => {
  it('leaves the personal data in no table', async () => {
    const personalValues = [
      ...(await createStudentHistory()),
      identifier,
      candidate.student.accountId,
      'family-phone',
    ];
    const matchesBefore = await findStoredValues(personalValues);

    await completeDeletion(await requestDeletion());

    expect(new Set(matchesBefore.map(match => match.value))).toEqual(
      new Set(personalValues),
    );
    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  it('leaves no stored file', async () => {
    await publishResults();
    const fileCountBefore = await countStoredFiles();

    await completeDeletion(await requestDeletion());

    expect([fileCountBefore, await countStoredFiles()]).toEqual([1, 0]);
  });

  it("shows on its receipt, and on that of a student's earlier request", async () => {
    const studentRequest = await requestDeletion(candidate.student.id);
    const accountRequest = await requestDeletion();

    await completeDeletion(accountRequest);

    expect([
      await getStatus(accountRequest),
      await getStatus(studentRequest),
    ]).toEqual(['completed', 'completed']);
  });

  it('ends a session that began while it was pending', async () => {
    const request = await requestDeletion();
    const client = await server.signInStudent(candidate.student);

    await completeDeletion(request);

    expect((await client.get('/account')).status).toBe(401);
  });

  it('is audited', async () => {
    await completeDeletion(await requestDeletion());

    const { body } = await administrator.get('/admin/audit-entries');

    expect(body.items).toMatchObject([
      {
        action: 'deletionRequest.completed',
        staff: { name: 'Kavita Menon' },
        student: null,
      },
    ]);
  });
});

describe('a completed student deletion', () => {
  it("leaves the student's personal data in no table", async () => {
    const personalValues = await createStudentHistory();

    await completeDeletion(await requestDeletion(candidate.student.id));

    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  it('erases the flags that a reviewer saw on a published attempt', async () => {
    await candidate.sendEvents([{ type: 'multipleFaces' }]).expect(200);
    await createStudentHistory();

    await completeDeletion(await requestDeletion(candidate.student.id));

    expect(await findStoredValues(['multipleFaces'])).toEqual([]);
  });

  it("keeps the account, the sibling and the sibling's photo", async () => {
    const sibling = await startCandidate(server, exam, {
      accountId: candidate.student.accountId,
      name: 'Karma Wangdi',
    });
    await sibling.sendSnapshot();

    await completeDeletion(await requestDeletion(candidate.student.id));

    expect((await signIn(identifier)).body.account.students).toMatchObject([
      { name: 'Karma Wangdi' },
    ]);
    expect(await countStoredFiles()).toBe(1);
  });
});

describe("a classmate's rank", () => {
  async function getClassmateStats() {
    return (
      await classmate.client.get(`/attempts/${classmate.attemptId}/stats`)
    ).body;
  }

  beforeEach(async () => {
    classmate = await startCandidate(server, exam, {
      school: profile.school,
      city: profile.city,
    });
    await classmate.submitAttempt(5);
  });

  it('does not move on a regrade after a ranked student is deleted', async () => {
    await publishResults();
    await completeDeletion(await requestDeletion());
    const sessionPath = `/admin/sessions/${exam.session.id}`;

    await administrator.put(
      `${sessionPath}/key-corrections/${exam.paper.questions[9].id}`,
      { rule: 'marksToAll', reason: 'Misprint' },
    );
    await administrator.post(`${sessionPath}/results/republish`, {
      reason: 'Misprint',
    });
    await server.runJobs();

    expect(await getClassmateStats()).toMatchObject({
      score: 6,
      rankNational: 2,
      rankState: 2,
      rankClass: 2,
    });
  });

  it('excludes an attempt that was deleted before publication', async () => {
    await completeDeletion(await requestDeletion());

    await publishResults();

    expect(await getClassmateStats()).toMatchObject({
      rankNational: 1,
      cohortSizeNational: 1,
    });
  });
});

it('keeps the request pending when the file storage fails, so that it can be completed again', async () => {
  const request = await requestDeletion();
  vi.spyOn(dependencies.fileStorage, 'deleteAll').mockRejectedValueOnce(
    new Error('storage unavailable'),
  );

  await completeDeletion(request).expect(500);
  await completeDeletion(request).expect(204);

  expect(await countStoredFiles()).toBe(0);
});
