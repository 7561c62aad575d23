import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Test } from 'supertest';
import type { Fixtures, PaperFixture } from '../../dev/fixtures.ts';
import { getFirstRow } from '../../src/db/database.ts';
import {
  attempts,
  type AttemptRow,
  type EnrolmentRow,
  type StudentRow,
} from '../../src/db/schema/index.ts';
import type { ApiClient } from './apiClient.ts';
import type { TestServer } from './testServer.ts';

export type ScheduledExam = Awaited<
  ReturnType<Fixtures['createScheduledExam']>
>;

/** A signed-in student with one attempt at one paper. Requests come from the device `phone` unless `overrides` says otherwise. */
export interface Candidate {
  student: StudentRow;
  client: ApiClient;
  paper: PaperFixture;
  attemptId: string;
  /** A response to the question at `questionIndex`, stamped now by default. */
  createResponse(
    questionIndex: number,
    chosenIndex: number | null,
    updatedAt?: string,
  ): object;
  startAttempt(overrides?: object): Test;
  saveResponses(responses: object[], overrides?: object): Test;
  submitAttempt(overrides?: object): Test;
  /** The stored `chosenIndex` of each question, in the paper's order; null without a response. */
  getStoredAnswers(): Promise<(number | null)[]>;
  getAttemptRow(): Promise<AttemptRow>;
}

export type ExamCandidate = Candidate &
  ScheduledExam & { enrolment: EnrolmentRow };

async function createCandidate(
  server: TestServer,
  student: StudentRow,
  paper: PaperFixture,
  startTarget: object,
): Promise<Candidate> {
  const client = await server.signInStudent(student);
  const attemptId = randomUUID();
  const deviceId = 'phone';
  return {
    student,
    client,
    paper,
    attemptId,
    createResponse: (questionIndex, chosenIndex, updatedAt) => ({
      questionId: paper.questions[questionIndex]?.id,
      chosenIndex,
      markedForReview: false,
      timeSpentSec: 10,
      updatedAt: updatedAt ?? server.clock.getNow(),
    }),
    startAttempt: overrides =>
      client.post('/attempts', {
        id: attemptId,
        deviceId,
        ...startTarget,
        ...overrides,
      }),
    saveResponses: (responses, overrides) =>
      client.post(`/attempts/${attemptId}/responses`, {
        deviceId,
        responses,
        ...overrides,
      }),
    submitAttempt: overrides =>
      client.post(`/attempts/${attemptId}/submit`, {
        deviceId,
        submittedAt: server.clock.getNow(),
        reason: 'manual',
        ...overrides,
      }),
    async getStoredAnswers() {
      const { body } = await client.get(`/attempts/${attemptId}`).expect(200);
      const responses: { questionId: string; chosenIndex: number | null }[] =
        body.responses;
      return paper.questions.map(
        ({ id }) =>
          responses.find(({ questionId }) => questionId === id)?.chosenIndex ??
          null,
      );
    },
    getAttemptRow: async () =>
      getFirstRow(
        await server.dependencies.database
          .select()
          .from(attempts)
          .where(eq(attempts.id, attemptId)),
      ),
  };
}

export async function enrolCandidate(
  server: TestServer,
  scheduledExam: ScheduledExam,
  studentValues?: Parameters<Fixtures['createStudent']>[0],
): Promise<ExamCandidate> {
  const student = await server.fixtures.createStudent(studentValues);
  const enrolment = await server.fixtures.createEnrolment({
    studentId: student.id,
    sessionId: scheduledExam.session.id,
  });
  return {
    ...scheduledExam,
    enrolment,
    ...(await createCandidate(server, student, scheduledExam.paper, {
      enrolmentId: enrolment.id,
    })),
  };
}

/** A student enrolled in a new session, whose paper has 3 questions by default. */
export async function createExamCandidate(
  server: TestServer,
  values: Parameters<Fixtures['createScheduledExam']>[0] = {},
): Promise<ExamCandidate> {
  return enrolCandidate(
    server,
    await server.fixtures.createScheduledExam({
      ...values,
      paper: { sections: [{ questions: 3 }], ...values.paper },
    }),
  );
}

export async function startExamAttempt(
  ...values: Parameters<typeof createExamCandidate>
): Promise<ExamCandidate> {
  const candidate = await createExamCandidate(...values);
  await candidate.startAttempt().expect(200);
  return candidate;
}

/** A student and a new mock, which has 3 questions by default. */
export async function createMockCandidate(
  server: TestServer,
  values?: Parameters<Fixtures['createPaper']>[0],
): Promise<Candidate> {
  const paper = await server.fixtures.createPaper({
    sections: [{ questions: 3 }],
    ...values,
  });
  return createCandidate(server, await server.fixtures.createStudent(), paper, {
    paperId: paper.id,
  });
}
