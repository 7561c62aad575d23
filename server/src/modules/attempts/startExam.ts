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
import { lockAttempt, toAttempt } from './attempts.queries.ts';
import type { Attempt, StartInput } from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { isOverdue } from './autoSubmit.ts';
import { isHeldByDevice, takeOverAttempt } from './devices.ts';
import { loadExamEntry } from './examEntry.queries.ts';
import { insertAttempt } from './insertAttempt.ts';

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

  const attempt = await insertAttempt(database, input, {
    student: entry.student,
    paperId,
    enrolmentId,
    shuffleQuestions: entry.shuffleQuestions,
    startedAt: now,
    deadline: calculateDeadline(entry, now),
  });
  return attempt
    ? toAttempt(database, { ...attempt, responses: [] }, now)
    : startExam(database, requestedStudent, enrolmentId, input, now);
}
