import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { routes } from '../../src/routes.ts';
import { setUpServer } from '../support/setUpServer.ts';

const { fixtures, clock, signInStudent, runJobs } = await setUpServer();

const sections = [
  {
    questions: [{ text: 'SECRET_QUESTION', explanation: 'SECRET_EXPLANATION' }],
  },
];
const KEY_PATTERN = /SECRET_EXPLANATION|correctIndex|acceptedIndexes/;
const deviceId = randomUUID();

/** Calls every GET route with each of `ids` as its parameters, and joins the response bodies. */
async function readEveryRoute(client, ids) {
  const paths = routes
    .filter(route => route.method === 'get')
    .flatMap(route => ids.map(id => route.path.replace(/:\w+/g, id)));
  const bodies = [];
  for (const path of new Set(paths)) {
    bodies.push((await client.get(path)).text);
  }
  return bodies.join('\n');
}

async function createCandidate(kind) {
  const student = await fixtures.createStudent();
  const client = await signInStudent(student);
  const { session, paper: examPaper } = await fixtures.createScheduledExam({
    paper: kind === 'exam' ? { sections } : {},
  });
  const enrolment = await fixtures.createEnrolment({
    studentId: student.id,
    sessionId: session.id,
  });
  const paper =
    kind === 'exam' ? examPaper : await fixtures.createPaper({ sections });
  const target =
    kind === 'exam' ? { enrolmentId: enrolment.id } : { paperId: paper.id };
  const id = randomUUID();
  const questionId = paper.questions[0].id;
  const wrongResponse = {
    questionId,
    chosenIndex: 1,
    markedForReview: false,
    timeSpentSec: 0,
    updatedAt: clock.getNow(),
  };
  return {
    startAttempt: () => client.post('/attempts', { id, deviceId, ...target }),
    submitAttempt: () =>
      client
        .post(`/attempts/${id}/submit`, {
          deviceId,
          submittedAt: clock.getNow(),
          reason: 'manual',
          responses: [wrongResponse],
        })
        .expect(200),
    readAllRoutes: () =>
      readEveryRoute(client, [
        id,
        paper.id,
        paper.examId,
        questionId,
        session.id,
        enrolment.id,
      ]),
  };
}

it("no route reveals an exam's question before the attempt starts", async () => {
  const candidate = await createCandidate('exam');

  expect(await candidate.readAllRoutes()).not.toContain('SECRET');
});

it.each(['exam', 'mock'])(
  'no route reveals the key while the %s is in progress',
  async kind => {
    const candidate = await createCandidate(kind);
    await candidate.startAttempt();

    const text = await candidate.readAllRoutes();

    expect(text).toContain('SECRET_QUESTION');
    expect(text).not.toMatch(KEY_PATTERN);
  },
);

it("no route reveals a submitted exam's key until its results are published", async () => {
  const candidate = await createCandidate('exam');
  await candidate.startAttempt();
  await candidate.submitAttempt();

  expect(await candidate.readAllRoutes()).not.toMatch(KEY_PATTERN);
  clock.setTime('2027-01-25T04:30:00Z');
  await runJobs();
  expect(await candidate.readAllRoutes()).toMatch(KEY_PATTERN);
});
