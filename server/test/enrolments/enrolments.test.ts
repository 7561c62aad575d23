import { expect, it } from 'vitest';
import { enrolments } from '../../src/db/schema/index.ts';
import { createExamCandidate, startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, fixtures } = server;

const startsAt = new Date('2027-01-24T04:30:00Z');

async function enrolStudent(session, studentValues) {
  const client = await server.signInNewStudent(studentValues);
  return client.post('/enrolments', { sessionId: session.id });
}

it('creates an enrolment with its session', async () => {
  const session = await fixtures.createSession({ startsAt });

  expect(await enrolStudent(session)).toMatchObject({
    status: 201,
    body: { status: 'enrolled', attemptId: null, session: { id: session.id } },
  });
});

it("refuses a class outside the exam's range", async () => {
  const exam = await fixtures.createExam({ minClass: 5 });
  const session = await fixtures.createSession({
    examId: exam.id,
    classLevel: 5,
    startsAt,
  });

  expect(await enrolStudent(session, { classLevel: 4 })).toMatchObject({
    status: 403,
    body: {
      code: 'class_not_eligible',
      detail: 'classLevel 4 is outside 5..10',
    },
  });
});

it("refuses another class's session", async () => {
  const session = await fixtures.createSession({ classLevel: 5, startsAt });

  expect(await enrolStudent(session)).toMatchObject({
    status: 403,
    body: { code: 'class_not_eligible' },
  });
});

it('refuses an enrolment at enrolmentClosesAt', async () => {
  const session = await fixtures.createSession({ startsAt });
  clock.setTime(startsAt);

  expect(await enrolStudent(session)).toMatchObject({
    status: 403,
    body: { code: 'enrolment_closed' },
  });
});

it('accepts one of two simultaneous enrolments', async () => {
  const session = await fixtures.createSession({ startsAt });
  const client = await server.signInNewStudent();

  const responses = await Promise.all(
    [1, 2].map(() => client.post('/enrolments', { sessionId: session.id })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it.each([
  [
    '2027-01-24T05:44:00Z',
    [{ studentName: 'Ananya Rao', examTitle: 'Mathematics Olympiad' }],
  ],
  ['2027-01-24T05:45:00Z', []],
])(
  "reports the overlaps of a session at %s with a sibling's exam",
  async (laterStart, expectedOverlaps) => {
    const { student } = await createExamCandidate(server, { startsAt });
    const session = await fixtures.createSession({
      classLevel: 3,
      startsAt: new Date(laterStart),
    });

    const response = await enrolStudent(session, {
      accountId: student.accountId,
      name: 'Kabir Rao',
      classLevel: 3,
    });

    expect(response.body.session.overlaps).toMatchObject(expectedOverlaps);
  },
);

it('withdraws an enrolment that has not started', async () => {
  const { client, enrolment } = await createExamCandidate(server, { startsAt });

  await client.delete(`/enrolments/${enrolment.id}`).expect(204);

  expect((await client.get('/enrolments')).body.items).toEqual([]);
});

it('refuses to withdraw a started enrolment', async () => {
  const { client, enrolment } = await startExamAttempt(server);

  expect(await client.delete(`/enrolments/${enrolment.id}`)).toMatchObject({
    status: 409,
    body: { code: 'enrolment_started' },
  });
});

it.each([
  ['2027-01-17T04:44:59.999Z', 'enrolled'],
  ['2027-01-17T04:45:00Z', 'absent'],
])(
  'leaves an unstarted enrolment, after the jobs at %s, as %s',
  async (time, expectedStatus) => {
    await createExamCandidate(server);
    clock.setTime(time);

    await server.runJobs();

    expect(
      await server.dependencies.database.select().from(enrolments),
    ).toMatchObject([{ status: expectedStatus }]);
  },
);

it('marks an absence when enrolments are listed', async () => {
  const { client } = await createExamCandidate(server);
  clock.setTime('2027-01-17T04:45:00Z');

  expect((await client.get('/enrolments')).body.items).toMatchObject([
    { status: 'absent' },
  ]);
});
