import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import { definePreparedQuery, getFirstRow } from '../../src/db/database.ts';
import { certificates, resultVersions } from '../../src/db/schema/index.ts';
import { CONSENT_NOTICE_VERSION } from '../../src/modules/students/students.schemas.ts';
import { createSvg, uploadImage } from '../papers/paperHelpers.ts';
import {
  startCandidate,
  type ProctoredCandidate,
} from '../proctoring/proctoringHelpers.ts';
import type { ApiClient } from '../support/apiClient.ts';
import type { TestServer } from '../support/testServer.ts';
import type { KnownValues } from './schemaValues.ts';

/** The caller and the values with which the routes that match `pattern` reach their handlers. Later values override earlier ones. */
interface Scenario {
  pattern: RegExp;
  client?: ApiClient;
  values: KnownValues;
}

export interface PopulatedDatabase {
  /** `routeName` is a method and an OpenAPI path. */
  getScenario(routeName: string): { client: ApiClient; values: KnownValues };
  /** Undoes every change since the database was populated. */
  restoreRows(): Promise<void>;
}

async function copyRows(
  server: TestServer,
): Promise<PopulatedDatabase['restoreRows']> {
  const { database } = server.dependencies;
  const { rows } = await database.$client.query<{ name: string }>(
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const copies = rows.map(
    ({ name }) => `create table copies.${name} as table ${name}`,
  );
  await database.$client.query(`create schema copies; ${copies.join(';')}`);
  const inserts = rows.map(
    ({ name }) =>
      `${name}_insert as (insert into ${name} overriding system value table copies.${name})`,
  );
  const insertCopies = definePreparedQuery<[]>(
    'insert_copies',
    `with ${inserts.join(', ')} select`,
  );
  return async () => {
    await server.deleteAllRows();
    await insertCopies(database);
  };
}

async function createPublishedScenarios(
  server: TestServer,
): Promise<Scenario[]> {
  const { database } = server.dependencies;
  const exam = await server.fixtures.createScheduledExam({
    resultsAt: server.clock.getNow(),
  });
  const { client, attemptId, submitAttempt } = await startCandidate(
    server,
    exam,
  );
  await submitAttempt(3);
  await server.runJobs();
  await client.get(`/attempts/${attemptId}/certificate`).expect(200);
  const questionId = getFirstRow(exam.paper.questions).id;
  const version = getFirstRow(await database.select().from(resultVersions));
  const { code } = getFirstRow(await database.select().from(certificates));
  return [
    {
      pattern: /\/(stats|certificate|mistakes.*|results|progress|toppers)$/,
      client,
      values: { id: attemptId, attemptId, questionId },
    },
    {
      pattern: /\/leaderboard|\/admin\/sessions\/.*\/(results|key-corrections)/,
      values: { id: exam.session.id, questionId },
    },
    { pattern: /\/result-versions/, values: { id: version.id } },
    { pattern: /\/certificates\//, values: { code } },
  ];
}

async function createAuthoringScenarios(
  { fixtures }: TestServer,
  administrator: ApiClient,
): Promise<Scenario[]> {
  const { body: image } = await uploadImage(administrator, createSvg());
  const sections = [
    { questions: [{ image: { ...image, description: 'A circle' } }, {}] },
  ];
  const draft = await fixtures.createPaper({ publishedAt: null, sections });
  const sample = await fixtures.createPaper({ kind: 'sample', sections });
  const { id: questionId, sectionId } = getFirstRow(draft.questions);
  const { body: notice } = await administrator.post('/admin/notices', {
    title: 'Exam dates',
    body: 'The dates are out.',
  });
  return [
    {
      pattern: /\/admin\/(papers|question-)/,
      values: {
        id: draft.id,
        paperId: draft.id,
        questionId,
        sectionId,
        imageId: image.id,
      },
    },
    {
      pattern: /\/admin\/papers\/.*\/questions/,
      values: { options: ['One', 'Two'] },
    },
    { pattern: / \/papers\//, values: { id: sample.id, imageId: image.id } },
    { pattern: /\/notices\//, values: { id: notice.id } },
  ];
}

async function createAccountScenarios(
  server: TestServer,
  { student }: ProctoredCandidate,
): Promise<Scenario[]> {
  const staff = await server.fixtures.createStaff();
  const deletingStudent = await server.fixtures.createStudent();
  const client = await server.signInStudent(deletingStudent);
  const { body: deletion } = await client.post('/deletion-requests', {
    password: FIXTURE_PASSWORD,
    studentId: deletingStudent.id,
  });
  const { body: challenge } = await server.anonymousClient.post(
    '/auth/register',
    {
      identifier: 'new@example.com',
      password: FIXTURE_PASSWORD,
    },
  );
  return [
    { pattern: /\/students\//, values: { id: student.id } },
    { pattern: /\/admin\/staff\//, values: { id: staff.id } },
    {
      pattern: /\/deletion-requests\//,
      client,
      values: { id: deletion.id, receiptCode: deletion.receiptCode },
    },
    {
      pattern: /\/(auth|account)\//,
      values: {
        email: staff.email,
        challengeId: challenge.challengeId,
        code: server.sentMessages.at(-1)?.code,
      },
    },
  ];
}

/** Creates a row of every kind that a route can name. By default, the caller is a student in a proctored exam, or an administrator. */
export async function populateDatabase(
  server: TestServer,
): Promise<PopulatedDatabase> {
  const now = server.clock.getNow();
  const administrator = await server.signInStaff();
  const exam = await server.fixtures.createScheduledExam({ proctored: true });
  const upcomingSession = await server.fixtures.createSession({
    startsAt: addDays(now, 1),
  });
  const candidate = await startCandidate(server, exam);
  const { attemptId, enrolmentId, student } = candidate;
  const { examId } = exam.session;
  const defaultValues = {
    id: randomUUID(),
    attemptId,
    enrolmentId,
    examId,
    studentId: student.id,
    sessionId: upcomingSession.id,
    paperId: (await server.fixtures.createPaper()).id,
    questionId: getFirstRow(exam.paper.questions).id,
    deviceId: 'phone',
    identifier: (await candidate.client.get('/account')).body.identifier,
    email: 'someone@example.com',
    password: FIXTURE_PASSWORD,
    code: 'MATH',
    subscription: { channel: 'apns', token: 'a'.repeat(64) },
    dob: '2015-06-14',
    cursor: '1',
    consentNoticeVersion: CONSENT_NOTICE_VERSION,
    startsAt: addDays(now, 2),
    resultsAt: addDays(now, 9),
    at: now,
    updatedAt: now,
    submittedAt: now,
  };
  const scenarios: Scenario[] = [
    { pattern: /\/attempts\//, values: { id: attemptId } },
    {
      pattern: /^post \/attempts$/,
      values: { body: { id: attemptId, enrolmentId, deviceId: 'phone' } },
    },
    { pattern: /\/enrolments\//, values: { id: enrolmentId } },
    { pattern: /\/exams\//, values: { id: examId } },
    { pattern: /\/sessions\//, values: { id: exam.session.id } },
    {
      pattern: /^(patch|delete) \/admin\/sessions\/\{id\}$/,
      values: { id: upcomingSession.id },
    },
    { pattern: /\/snapshot$/, values: { id: await candidate.sendSnapshot() } },
    ...(await createPublishedScenarios(server)),
    ...(await createAuthoringScenarios(server, administrator)),
    ...(await createAccountScenarios(server, candidate)),
  ];
  return {
    getScenario(routeName) {
      const matches = scenarios.filter(({ pattern }) =>
        pattern.test(routeName),
      );
      return {
        client: routeName.includes('/admin/')
          ? administrator
          : (matches.at(-1)?.client ?? candidate.client),
        values: Object.assign(
          {},
          defaultValues,
          ...matches.map(({ values }) => values),
        ),
      };
    },
    restoreRows: await copyRows(server),
  };
}
