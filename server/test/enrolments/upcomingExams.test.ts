import { expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, signInStudent } = await setUpServer();

it("lists the future exams of the account's students only", async () => {
  const student = await fixtures.createStudent();
  const sibling = await fixtures.createStudent({
    accountId: student.accountId,
  });
  const otherStudent = await fixtures.createStudent();
  const startedSession = await fixtures.createSession();
  const futureSession = await fixtures.createSession({
    startsAt: new Date('2027-01-24T04:30:00Z'),
  });
  await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: startedSession.id,
  });
  await fixtures.createEnrolment({
    studentId: otherStudent.id,
    sessionId: futureSession.id,
  });
  const enrolment = await fixtures.createEnrolment({
    studentId: sibling.id,
    sessionId: futureSession.id,
  });
  const client = await signInStudent(student);

  const { body } = await client.get('/account/upcoming-exams');

  expect(body.items).toEqual([
    {
      enrolmentId: enrolment.id,
      studentId: sibling.id,
      examTitle: 'Mathematics Olympiad',
      startsAt: '2027-01-24T04:30:00.000Z',
    },
  ]);
});
