import { subDays } from 'date-fns';
import {
  loadStarterMocks,
  renewDemoData,
  type StarterMock,
} from '../../server/dev/demo/demoData.ts';
import {
  createDemoSession,
  getDemoSessionId,
} from '../../server/dev/demo/demoSessions.ts';
import { simulateExamAttempts } from '../../server/dev/demo/simulatedAttempts.ts';
import { createTestStudent } from '../../server/dev/demo/testLogins.ts';
import { FIXTURE_PASSWORD } from '../../server/dev/fixtures.ts';
import { scoreAttempts } from '../../server/src/modules/attempts/scoring.ts';
import type { TestServer } from '../../server/test/support/testServer.ts';
import { LONG_PROFILE } from './longContent.ts';

const COHORT_SIZE = 60;
const TIED_TOPPER_COUNT = 40;
const SESSION_AGE_DAYS = 30;

export const LONG_NAME_IDENTIFIER =
  'lakshminarayanamma.subrahmanyam.chakravarthy@padak.test';

export interface SceneData {
  mocks: StarterMock[];
  pathParams: Record<string, string>;
}

export function findMock(
  mocks: StarterMock[],
  examCode: string,
  classLevel = 6,
): StarterMock {
  const mock = mocks.find(
    candidate =>
      candidate.examCode === examCode && candidate.classLevel === classLevel,
  );
  if (!mock) {
    throw new Error(
      `No starter mock has examCode ${examCode} and classLevel ${classLevel}`,
    );
  }
  return mock;
}

async function selectId(
  server: TestServer,
  statement: string,
  ...values: unknown[]
): Promise<string> {
  const { rows } = await server.dependencies.database.$client.query(
    statement,
    values,
  );
  return rows[0].id;
}

/** The student's latest attempt at a paper or in a session. */
function findAttemptId(
  server: TestServer,
  studentId: string,
  paperOrSessionId: string,
): Promise<string> {
  return selectId(
    server,
    `select attempts.id from attempts join papers on papers.id = paper_id
    where student_id = $1 and $2 in (papers.id, session_id) order by started_at desc`,
    studentId,
    paperOrSessionId,
  );
}

/** Gives a student with a long name one result of each status, and a sibling. */
async function createResultHistory(
  server: TestServer,
  mocks: StarterMock[],
  cohortIds: string[],
): Promise<SceneData['pathParams']> {
  const { dependencies, fixtures, clock } = server;
  const { database } = dependencies;
  const administrator = await server.signInStaff();
  const { id: studentId, accountId } = await fixtures.createStudent({
    ...LONG_PROFILE,
    identifier: LONG_NAME_IDENTIFIER,
    showNameOnLeaderboard: true,
  });
  await fixtures.createStudent({
    accountId,
    name: 'Ira Chakravarthy',
    classLevel: 2,
  });

  async function createPastSession(
    examCode: string,
    studentIds: string[],
    ageDays = SESSION_AGE_DAYS,
  ): Promise<string> {
    const session = {
      name: 'history',
      mock: findMock(mocks, examCode),
      startsAt: subDays(clock.getNow(), ageDays),
      windowMinutes: 15,
      proctored: false,
    };
    const sessionId = getDemoSessionId(session, 0);
    await createDemoSession(dependencies, sessionId, session);
    await simulateExamAttempts(database, sessionId, studentIds);
    return sessionId;
  }

  const studentIds = [studentId, ...cohortIds];
  const tiedSessionId = await createPastSession(
    'MATH',
    studentIds.slice(TIED_TOPPER_COUNT),
  );
  const topperAttemptIds = await simulateExamAttempts(
    database,
    tiedSessionId,
    studentIds.slice(0, TIED_TOPPER_COUNT),
  );
  await database.$client.query(
    'update responses set chosen_index = correct_index from questions where questions.id = question_id and attempt_id = any($1)',
    [topperAttemptIds],
  );
  await scoreAttempts(database, topperAttemptIds);

  const awaitedSessionId = await createPastSession('ENG', studentIds, 2);
  const heldSessionId = await createPastSession('GK', studentIds);
  await administrator
    .post(`/admin/sessions/${heldSessionId}/results/hold`, {
      reason: 'A key is disputed.',
    })
    .expect(200);
  const missedEnrolment = await fixtures.createEnrolment({
    studentId,
    sessionId: await createPastSession('TALENT', cohortIds),
  });
  const disqualifiedAttemptId = await findAttemptId(
    server,
    studentId,
    await createPastSession('CYBER', studentIds),
  );
  await administrator
    .put(`/admin/proctoring/attempts/${disqualifiedAttemptId}/verdict`, {
      verdict: 'disqualified',
      reason: 'A second person answered.',
    })
    .expect(200);
  const revisedSessionId = await createPastSession('SCI', studentIds);
  await server.runJobs();

  const questionId = await selectId(
    server,
    'select questions.id from questions join papers on papers.id = paper_id where session_id = $1',
    revisedSessionId,
  );
  const reason = 'Two options of one question meant the same.';
  await administrator
    .put(`/admin/sessions/${revisedSessionId}/key-corrections/${questionId}`, {
      rule: 'dropped',
      reason,
    })
    .expect(200);
  await administrator
    .post(`/admin/sessions/${revisedSessionId}/results/republish`, { reason })
    .expect(200);
  await server.runJobs();
  // Home shows the toppers of the latest publication, which stays the demo data's.
  await database.$client.query(
    'update exam_sessions set results_published_at = results_at where results_published_at is not null',
  );

  return {
    longNameStudentId: studentId,
    tiedSessionId,
    heldSessionId,
    revisedSessionId,
    disqualifiedAttemptId,
    droppedQuestionId: questionId,
    missedEnrolmentId: missedEnrolment.id,
    topperAttemptId: await findAttemptId(server, studentId, tiedSessionId),
    awaitedAttemptId: await findAttemptId(server, studentId, awaitedSessionId),
    revisedAttemptId: await findAttemptId(server, studentId, revisedSessionId),
  };
}

async function createDeletionRequest(server: TestServer): Promise<string> {
  const client = await server.signInStudent(
    await server.fixtures.createStudent({
      name: 'Kabir Shah',
      identifier: 'shah@padak.test',
    }),
  );
  const { body } = await client.post('/deletion-requests', {
    password: FIXTURE_PASSWORD,
  });
  return body.receiptCode;
}

/** Creates the demo data and the rarer states that it lacks. */
export async function createSceneData(server: TestServer): Promise<SceneData> {
  const { simulatedStudentIds } = await renewDemoData(server.dependencies);
  const demoStudent = await createTestStudent(server.dependencies);
  const mocks = await loadStarterMocks(server.dependencies.database);
  const mathMock = findMock(mocks, 'MATH');
  const getSessionId = (examCode: string, name: string): string =>
    getDemoSessionId({ name, mock: findMock(mocks, examCode) }, 0);
  const publishedSessionId = getSessionId('ENG', 'past');
  return {
    mocks,
    pathParams: {
      ...Object.fromEntries(
        mocks.map(({ examCode, examId }) => [
          `${examCode.toLowerCase()}ExamId`,
          examId,
        ]),
      ),
      ...(await createResultHistory(
        server,
        mocks,
        simulatedStudentIds.slice(0, COHORT_SIZE),
      )),
      publishedSessionId,
      openSessionId: getSessionId('MATH', 'open'),
      proctoredSessionId: getSessionId('SCI', 'open, proctored'),
      upcomingSessionId: getSessionId('ENG', 'upcoming'),
      flaggedSessionId: getSessionId('ASTRO', 'past'),
      mockId: mathMock.id,
      sampleSetId: await selectId(
        server,
        `select id from papers where kind = 'sample' and class_level = 6 and exam_id = $1`,
        mathMock.examId,
      ),
      noticeId: await selectId(
        server,
        `select id from notices where kind = 'announcement' and hindi is not null order by published_at desc`,
      ),
      examAttemptId: await findAttemptId(
        server,
        demoStudent.id,
        publishedSessionId,
      ),
      mockAttemptId: await findAttemptId(server, demoStudent.id, mathMock.id),
      receiptCode: await createDeletionRequest(server),
    },
  };
}
