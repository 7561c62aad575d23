import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { loadStarterMocks, renewSchedule } from '../../dev/demo/demoData.ts';
import { publishQuickResults } from '../../dev/demo/quickResults.ts';
import { createSimulatedStudents } from '../../dev/demo/simulatedStudents.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();
const { clock, dependencies, fixtures } = server;
const { database } = dependencies;
const deviceId = 'phone';
let student;
let client;

async function createMock(code) {
  await fixtures.createPaper({
    examId: (await fixtures.createExam({ code })).id,
  });
}

async function restartServer() {
  const mocks = await loadStarterMocks(database);
  const quickSessions = await renewSchedule(dependencies, mocks, student);
  await server.runJobs();
  return quickSessions;
}

async function listEnrolments() {
  return (await client.get('/enrolments')).body.items;
}

async function startExam() {
  const [{ id: enrolmentId }] = await listEnrolments();
  const response = await client.post('/attempts', {
    id: randomUUID(),
    enrolmentId,
    deviceId,
  });
  return response.body;
}

beforeEach(async () => {
  student = await fixtures.createStudent();
  client = await server.signInStudent(student);
});

it('reopens an open exam that the test student missed', async () => {
  await createMock('MATH');
  await restartServer();
  clock.setTime('2027-03-01T04:30:00Z');
  await server.runJobs();

  await restartServer();

  expect(await listEnrolments()).toMatchObject([
    { status: 'enrolled', session: { startsAt: '2027-03-01T04:20:00.000Z' } },
  ]);
});

it.each([
  [60, ['started']],
  [86_400, ['submitted', 'enrolled']],
])(
  'lists a started exam after %i seconds of downtime as %j',
  async (downtimeSeconds, expectedStatuses) => {
    await createMock('MATH');
    await restartServer();
    await startExam();
    clock.advanceSeconds(downtimeSeconds);

    await restartServer();

    expect((await listEnrolments()).map(({ status }) => status)).toEqual(
      expectedStatuses,
    );
  },
);

it('publishes a submitted quick exam among simulated classmates', async () => {
  await createMock('CYBER');
  const quickSessions = await restartServer();
  const simulatedStudentIds = await createSimulatedStudents(
    database,
    5,
    clock.getNow(),
  );
  const [sessionId] = quickSessions.keys();
  await client.post('/enrolments', { sessionId });
  const { id } = await startExam();
  await client.post(`/attempts/${id}/submit`, {
    deviceId,
    submittedAt: clock.getNow(),
    reason: 'manual',
  });

  await publishQuickResults(dependencies, {
    quickSessions,
    simulatedStudentIds,
  });

  expect((await client.get(`/attempts/${id}/stats`)).body).toMatchObject({
    cohortSizeNational: 6,
  });
});
