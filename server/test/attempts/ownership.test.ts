import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

describe.each([
  ['a student of another account', false],
  ['a sibling', true],
])('%s', (_description, isSibling) => {
  async function createOwnerAndOther() {
    const owner = await startExamAttempt(server);
    const student = await server.fixtures.createStudent(
      isSibling ? { accountId: owner.student.accountId } : {},
    );
    return { owner, otherClient: await server.signInStudent(student) };
  }

  it('cannot read the attempt', async () => {
    const { owner, otherClient } = await createOwnerAndOther();

    expect((await otherClient.get(`/attempts/${owner.attemptId}`)).status).toBe(
      404,
    );
  });

  it('cannot save responses to the attempt', async () => {
    const { owner, otherClient } = await createOwnerAndOther();

    const response = await owner
      .saveResponses([owner.createResponse(0, 1)])
      .set(otherClient.headers);

    expect(response.status).toBe(404);
    expect(await owner.getStoredAnswers()).toEqual([null, null, null]);
  });

  it('cannot submit the attempt', async () => {
    const { owner, otherClient } = await createOwnerAndOther();

    expect((await owner.submitAttempt().set(otherClient.headers)).status).toBe(
      404,
    );
  });

  it('cannot start the enrolment', async () => {
    const { owner, otherClient } = await createOwnerAndOther();

    expect(
      (await owner.startAttempt({ id: randomUUID() }).set(otherClient.headers))
        .status,
    ).toBe(404);
  });

  it('cannot withdraw the enrolment', async () => {
    const { owner, otherClient } = await createOwnerAndOther();

    expect(
      (await otherClient.delete(`/enrolments/${owner.enrolment.id}`)).status,
    ).toBe(404);
  });

  it.each(['/attempts', '/enrolments'])(
    'gets an empty list from %s',
    async path => {
      const { otherClient } = await createOwnerAndOther();

      expect((await otherClient.get(path)).body.items).toEqual([]);
    },
  );
});

const ATTEMPT_REQUESTS = [
  ['start', owner => owner.startAttempt()],
  ['save', owner => owner.saveResponses([owner.createResponse(0, 1)])],
  ['submit', owner => owner.submitAttempt()],
];

it.each(ATTEMPT_REQUESTS)(
  "refuses a %s that names another account's student in X-Student-Id",
  async (_name, createRequest) => {
    const owner = await startExamAttempt(server);
    const otherClient = await server.signInNewStudent();

    const response = await createRequest(owner).set(
      'Authorization',
      otherClient.headers.Authorization,
    );

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'student_not_owned' },
    });
  },
);

it.each(ATTEMPT_REQUESTS)(
  "refuses a %s while the student's deletion is pending",
  async (_name, createRequest) => {
    const owner = await startExamAttempt(server);
    server.clock.setTime('2027-01-17T05:30:00Z');
    await owner.client
      .post('/deletion-requests', {
        password: FIXTURE_PASSWORD,
        studentId: owner.student.id,
      })
      .expect(201);

    expect(await createRequest(owner)).toMatchObject({
      status: 403,
      body: { code: 'deletion_pending' },
    });
  },
);

it("saves for the account's first student without X-Student-Id", async () => {
  const { student, saveResponses, createResponse, getStoredAnswers } =
    await startExamAttempt(server);
  await server.fixtures.createStudent({ accountId: student.accountId });

  await saveResponses([createResponse(0, 1)]).unset('X-Student-Id');

  expect(await getStoredAnswers()).toEqual([1, null, null]);
});
