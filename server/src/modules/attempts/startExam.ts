import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import {
  calculateDeadline,
  calculateWindowEnd,
  type Schedule,
} from '../exams/schedule.ts';
import { freezePaper } from '../papers/paperFreeze.ts';
import type { RequestedStudent } from '../students/activeStudent.ts';
import { lockAttempt } from './attempts.queries.ts';
import type { Attempt, StartInput } from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { isOverdue } from './autoSubmit.ts';
import { isHeldByDevice, takeOverAttempt } from './devices.ts';
import { loadExamEntry, type ExamEntry } from './examEntry.queries.ts';
import { insertAttempt } from './insertAttempt.ts';
import { loadQuestionOrder } from './questionOrder.ts';

const NEW_EXAM_ATTEMPT = {
  kind: 'exam',
  status: 'inProgress',
  submittedAt: null,
  finalizedAt: null,
  reopenedAt: null,
  submitReason: null,
  score: null,
  timeUsedSec: null,
  backgroundCount: 0,
  responses: [],
} satisfies Partial<Attempt>;

function assertWindowOpen(schedule: Schedule, now: Date): void {
  if (now < schedule.startsAt) {
    throw new ForbiddenError(
      'window_not_open',
      `the start window opens at ${schedule.startsAt.toISOString()}`,
    );
  }
  const windowEnd = calculateWindowEnd(schedule);
  if (now >= windowEnd) {
    throw new ForbiddenError(
      'window_closed',
      `the start window closed at ${windowEnd.toISOString()}`,
    );
  }
}

async function resumeExam(
  transaction: Database,
  requestedStudent: RequestedStudent,
  attemptId: string,
  input: StartInput,
  now: Date,
): Promise<void> {
  const attempt = await lockAttempt(transaction, requestedStudent, attemptId);
  if (attempt.status !== 'inProgress' || isOverdue(attempt, now)) {
    throw new ConflictError(
      'already_attempted',
      `attempt ${attemptId} of this enrolment has ended`,
    );
  }
  if (isHeldByDevice(attempt, input.deviceId)) {
    return;
  }
  if (!input.takeOver) {
    throw new ConflictError(
      'attempt_on_other_device',
      `another device holds attempt ${attemptId}; set takeOver to continue on this one`,
    );
  }
  await takeOverAttempt(transaction, attempt, input, now);
}

/** Returns null when a concurrent request has started or withdrawn the enrolment. */
async function createExamAttempt(
  database: Database,
  entry: ExamEntry,
  paperId: string,
  input: StartInput,
  now: Date,
): Promise<Attempt | null> {
  const { student, enrolmentId, shuffleQuestions } = entry;
  const deadline = calculateDeadline(entry, now);
  const insertedAttempt = await insertAttempt(database, input, {
    student,
    paperId,
    enrolmentId,
    shuffleQuestions,
    startedAt: now,
    deadline,
  });
  if (!insertedAttempt) {
    return null;
  }
  return {
    id: input.id,
    studentId: student.id,
    paperId,
    enrolmentId,
    examId: entry.examId,
    examTitle: entry.examTitle,
    title: entry.examTitle,
    proctored: entry.proctored,
    resultsAt: entry.resultsAt,
    startedAt: now,
    deadline,
    deviceId: input.deviceId,
    serverTime: now,
    questionOrder: await loadQuestionOrder(
      database,
      paperId,
      insertedAttempt.questionIndexes,
    ),
    ...NEW_EXAM_ATTEMPT,
  };
}

/** Starts the enrolment's one attempt or resumes it. */
export async function startExam(
  database: PooledDatabase,
  requestedStudent: RequestedStudent,
  enrolmentId: string,
  input: StartInput,
  now: Date,
): Promise<Attempt> {
  const entry = await loadExamEntry(database, requestedStudent, enrolmentId);
  const { attemptId, paperId } = entry;
  if (attemptId) {
    await runTransaction(database, transaction =>
      resumeExam(transaction, requestedStudent, attemptId, input, now),
    );
    return getAttempt(database, entry.student.id, attemptId, now);
  }
  assertWindowOpen(entry, now);
  if (!paperId || !entry.isPaperFrozen) {
    const isPublished =
      paperId !== null && (await freezePaper(database, paperId, now));
    if (!isPublished) {
      throw new ConflictError(
        'paper_not_ready',
        `the session of enrolment ${enrolmentId} has no published paper`,
      );
    }
    // The entry was read before the freeze, when staff could still change the paper.
    return startExam(database, requestedStudent, enrolmentId, input, now);
  }

  const attempt = await createExamAttempt(database, entry, paperId, input, now);
  return (
    attempt ?? startExam(database, requestedStudent, enrolmentId, input, now)
  );
}
