import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { createAuthHelpers, sendInParallel } from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const {
  anonymousClient,
  clock,
  fixtures,
  signInStaff,
  signInStudent,
  signInNewStudent,
} = server;
const { refreshTokens, signIn } = createAuthHelpers(server);
let student;
let client;
let sibling;

function requestDeletion(values) {
  return client.post('/deletion-requests', {
    password: FIXTURE_PASSWORD,
    ...values,
  });
}

/** Signs in again, because the request ends every session. */
async function requestAccountDeletion() {
  const { body } = await requestDeletion().expect(201);
  client = await signInStudent(student);
  return body;
}

function getStatus(receiptCode) {
  return anonymousClient.post('/deletion-requests/status', { receiptCode });
}

function listSiblingEnrolments() {
  return client.get('/enrolments').set('X-Student-Id', sibling.id);
}

beforeEach(async () => {
  student = await fixtures.createStudent({ identifier: 'lakshmi@example.com' });
  client = await signInStudent(student);
  sibling = await fixtures.createStudent({
    accountId: student.accountId,
    name: 'Kabir Rao',
  });
});

describe('request', () => {
  it('is pending, and due in 30 days', async () => {
    const response = await requestDeletion({ studentId: student.id });

    expect(response).toMatchObject({
      status: 201,
      body: {
        scope: 'student',
        studentId: student.id,
        status: 'pending',
        dueAt: '2027-02-16T04:30:00.000Z',
      },
    });
  });

  it('requires the password', async () => {
    expect(await requestDeletion({ password: 'wrong-password' })).toMatchObject(
      { status: 403, body: { code: 'wrong_password' } },
    );
  });

  it("cannot cover another account's student", async () => {
    const otherStudent = await fixtures.createStudent();

    expect((await requestDeletion({ studentId: otherStudent.id })).status).toBe(
      404,
    );
  });

  it('is created once when repeated', async () => {
    const [first, second] = await sendInParallel(2, () =>
      requestDeletion({ studentId: student.id }).expect(201),
    );

    expect(second.body).toEqual(first.body);
  });

  it('for one student blocks that student and not the sibling', async () => {
    await requestDeletion({ studentId: student.id });

    expect((await client.get('/enrolments')).body.code).toBe(
      'deletion_pending',
    );
    expect((await listSiblingEnrolments()).status).toBe(200);
  });

  it("freezes the student's profile", async () => {
    await requestDeletion({ studentId: student.id });

    expect(
      (await client.patch(`/students/${student.id}`, { city: 'Hubballi' })).body
        .code,
    ).toBe('deletion_pending');
  });

  it('appears on its student at the next sign-in', async () => {
    await requestDeletion({ studentId: student.id });

    const { body } = await signIn(student.identifier);

    expect(body.account).toMatchObject({
      pendingDeletion: null,
      students: [
        { pendingDeletion: { status: 'pending' } },
        { pendingDeletion: null },
      ],
    });
  });

  it('for the account blocks every student', async () => {
    await requestAccountDeletion();

    expect((await listSiblingEnrolments()).body.code).toBe('deletion_pending');
  });

  it('for the account ends every session', async () => {
    const { body } = await signIn(student.identifier);

    await requestDeletion();

    expect((await refreshTokens(body.refreshToken)).status).toBe(401);
  });

  it('is refused while a covered student sits an exam', async () => {
    const { session } = await fixtures.createScheduledExam();
    const enrolment = await fixtures.createEnrolment({
      studentId: student.id,
      sessionId: session.id,
    });
    await client.post('/attempts', {
      id: randomUUID(),
      deviceId: 'phone',
      enrolmentId: enrolment.id,
    });

    expect(await requestDeletion()).toMatchObject({
      status: 409,
      body: { code: 'exam_in_progress' },
    });
  });
});

describe('request without a session', () => {
  function requestWithCredentials(password) {
    return anonymousClient.post('/auth/deletion-requests', {
      identifier: student.identifier,
      password,
    });
  }

  it('covers the whole account', async () => {
    expect((await requestWithCredentials(FIXTURE_PASSWORD)).body).toMatchObject(
      { scope: 'account', status: 'pending' },
    );
  });

  it('shares the limit of wrong passwords with sign-in', async () => {
    await sendInParallel(10, () =>
      requestWithCredentials('wrong-password').expect(401),
    );

    expect((await signIn(student.identifier)).status).toBe(429);
  });
});

describe('receipt', () => {
  it('shows the status without sign-in and names nobody', async () => {
    const { body: request } = await requestDeletion({ studentId: student.id });

    expect((await getStatus(request.receiptCode)).body).toEqual({
      receiptCode: expect.stringMatching(/^\w{4}-\w{4}-\w{4}-\w{4}$/),
      scope: 'student',
      status: 'pending',
      requestedAt: '2027-01-17T04:30:00.000Z',
      dueAt: '2027-02-16T04:30:00.000Z',
      closedAt: null,
    });
  });

  it('is found in lower case with spaces', async () => {
    const { body: request } = await requestDeletion();

    expect(
      (await getStatus(request.receiptCode.toLowerCase().replaceAll('-', ' ')))
        .status,
    ).toBe(200);
  });

  it('is not found for an unknown code', async () => {
    await requestDeletion();

    expect((await getStatus('0000-0000-0000-0000')).body.code).toBe(
      'unknown_receipt',
    );
  });
});

describe('withdrawal', () => {
  it('unblocks the student', async () => {
    const { body: request } = await requestDeletion({ studentId: student.id });

    await client.delete(`/deletion-requests/${request.id}`);

    expect((await client.get('/enrolments')).status).toBe(200);
  });

  it('shows on the receipt', async () => {
    const request = await requestAccountDeletion();

    await client.delete(`/deletion-requests/${request.id}`);

    expect((await getStatus(request.receiptCode)).body.status).toBe(
      'withdrawn',
    );
  });

  it("of the account's request keeps a student's own request", async () => {
    await requestDeletion({ studentId: student.id });
    const accountRequest = await requestAccountDeletion();

    await client.delete(`/deletion-requests/${accountRequest.id}`);

    expect((await client.get('/account')).body.students).toMatchObject([
      { pendingDeletion: { scope: 'student' } },
      { pendingDeletion: null },
    ]);
  });

  it('is refused for another account', async () => {
    const request = await requestAccountDeletion();
    const otherClient = await signInNewStudent();

    expect(
      (await otherClient.delete(`/deletion-requests/${request.id}`)).status,
    ).toBe(404);
  });

  it('prevents completion', async () => {
    const request = await requestAccountDeletion();
    await client.delete(`/deletion-requests/${request.id}`);

    const administrator = await signInStaff();
    const response = await administrator.post(
      `/admin/deletion-requests/${request.id}/complete`,
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'deletion_not_pending' },
    });
  });
});

it('lists pending requests for an administrator by due date, with the students that they cover', async () => {
  await requestDeletion({ studentId: student.id });
  clock.setTime('2027-01-18T04:30:00Z');
  await requestDeletion();

  const administrator = await signInStaff();
  const { body } = await administrator.get('/admin/deletion-requests');

  expect(body.items).toMatchObject([
    {
      scope: 'student',
      dueAt: '2027-02-16T04:30:00.000Z',
      identifier: 'lakshmi@example.com',
      students: [{ name: 'Ananya Rao' }],
    },
    {
      scope: 'account',
      dueAt: '2027-02-17T04:30:00.000Z',
      students: [{ name: 'Ananya Rao' }, { name: 'Kabir Rao' }],
    },
  ]);
});
