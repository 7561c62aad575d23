import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { clock, fixtures, signInStaff, signInStudent } = await setUpServer();
let student;
let client;

async function enrolStudent() {
  const { session } = await fixtures.createScheduledExam();
  return fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
}

function startAttempt(target) {
  return client
    .post('/attempts', { id: randomUUID(), deviceId: 'phone', ...target })
    .expect(response => expect(response.ok).toBe(true));
}

async function startExam() {
  await startAttempt({ enrolmentId: (await enrolStudent()).id });
}

function changeClass(values) {
  return client.patch(`/students/${student.id}`, { classLevel: 7, ...values });
}

async function getStudentDetail() {
  const administrator = await signInStaff();
  return (await administrator.get(`/admin/students/${student.id}`)).body;
}

beforeEach(async () => {
  student = await fixtures.createStudent();
  client = await signInStudent(student);
});

it('allows a class change after a mock', async () => {
  await startAttempt({ paperId: (await fixtures.createPaper()).id });

  expect((await changeClass()).body).toMatchObject({
    classLevel: 7,
    classLocked: false,
  });
});

it('changes nothing until the withdrawal of enrolments is confirmed', async () => {
  await enrolStudent();

  const response = await changeClass({ city: 'Hubballi' });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'withdrawal_unconfirmed' },
  });
  expect(await getStudentDetail()).toMatchObject({
    classLevel: 6,
    city: 'Mysuru',
    enrolments: [{ status: 'enrolled' }],
  });
});

it('withdraws unstarted enrolments after confirmation', async () => {
  await enrolStudent();

  await changeClass({ withdrawEnrolments: true });

  expect(await getStudentDetail()).toMatchObject({
    classLevel: 7,
    enrolments: [],
  });
});

it('locks the class once a scheduled exam has started', async () => {
  await startExam();

  expect(await changeClass({ withdrawEnrolments: true })).toMatchObject({
    status: 403,
    body: { code: 'class_locked' },
  });
});

it("does not lock a sibling's class", async () => {
  await fixtures.createStudent({ accountId: student.accountId });
  await startExam();

  expect((await client.get('/account')).body.students).toMatchObject([
    { classLocked: true },
    { classLocked: false },
  ]);
});

it('saves a profile that repeats the locked class', async () => {
  await startExam();

  expect(
    (await changeClass({ classLevel: 6, city: 'Hubballi' })).body.city,
  ).toBe('Hubballi');
});

it.each([
  ['2027-03-31T23:59:59+05:30', 403],
  ['2027-04-01T00:00:00+05:30', 200],
])(
  'answers a class change at %s, after a January exam, with status %i',
  async (time, expectedStatus) => {
    await startExam();
    clock.setTime(time);

    expect((await changeClass()).status).toBe(expectedStatus);
  },
);

it('lets an administrator correct a locked class, keeping the started enrolment', async () => {
  await startExam();
  await enrolStudent();
  const administrator = await signInStaff();

  const response = await administrator.put(
    `/admin/students/${student.id}/class`,
    { classLevel: 7, reason: 'School letter' },
  );

  expect(response.body).toMatchObject({
    classLevel: 7,
    enrolments: [{ status: 'started', classLevel: 6 }],
  });
});

it('audits a class correction', async () => {
  const administrator = await signInStaff();
  await administrator.put(`/admin/students/${student.id}/class`, {
    classLevel: 7,
    reason: 'School letter',
  });

  const { body } = await administrator.get(
    `/admin/audit-entries?studentId=${student.id}`,
  );

  expect(body.items).toMatchObject([
    {
      action: 'student.classCorrected',
      details: {
        previousClassLevel: 6,
        classLevel: 7,
        reason: 'School letter',
      },
    },
  ]);
});
