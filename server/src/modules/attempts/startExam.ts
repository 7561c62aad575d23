import {
  definePreparedQuery,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../http/errors.ts';
import {
  calculateDeadline,
  calculateWindowEnd,
  type Schedule,
} from '../exams/schedule.ts';
import { freezePaper } from '../papers/paperFreeze.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import { lockAttempt } from './attempts.queries.ts';
import type { StartInput } from './attempts.schemas.ts';
import { isOverdue } from './autoSubmit.ts';
import { isHeldByDevice, takeOverAttempt } from './devices.ts';
import { insertAttempt } from './insertAttempt.ts';

interface ExamEntry extends Schedule {
  enrolmentId: string;
  attemptId: string | null;
  paperId: string | null;
  isPaperFrozen: boolean;
  shuffleQuestions: boolean;
}

const selectExamEntry = definePreparedQuery<
  [studentId: string, enrolmentId: string],
  ExamEntry
>(
  'select_exam_entry',
  `select enrolments.id as "enrolmentId", attempts.id as "attemptId", papers.id as "paperId",
    papers.published_at is not null and papers.frozen_at is not null as "isPaperFrozen",
    papers.shuffle_questions as "shuffleQuestions",
    starts_at as "startsAt", window_minutes as "windowMinutes", exam_sessions.duration_minutes as "durationMinutes",
    exam_sessions.extra_minutes + enrolments.extra_minutes as "extraMinutes"
  from enrolments
  join exam_sessions on exam_sessions.id = enrolments.session_id
  left join papers on papers.session_id = exam_sessions.id
  left join attempts on attempts.enrolment_id = enrolments.id
  where enrolments.student_id = $1 and enrolments.id = $2`,
);

async function loadExamEntry(
  database: Database,
  studentId: string,
  enrolmentId: string,
): Promise<ExamEntry> {
  const [entry] = await selectExamEntry(database, studentId, enrolmentId);
  if (!entry) {
    throw new NotFoundError('enrolmentId', enrolmentId);
  }
  return entry;
}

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
  studentId: string,
  attemptId: string,
  input: StartInput,
  now: Date,
): Promise<void> {
  const attempt = await lockAttempt(transaction, studentId, attemptId);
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

/** Starts the enrolment's one attempt or resumes it, and returns its id. */
export async function startExam(
  database: PooledDatabase,
  student: ActiveStudent,
  enrolmentId: string,
  input: StartInput,
  now: Date,
): Promise<string> {
  const entry = await loadExamEntry(database, student.id, enrolmentId);
  const { attemptId, paperId, shuffleQuestions } = entry;
  if (attemptId) {
    await runTransaction(database, transaction =>
      resumeExam(transaction, student.id, attemptId, input, now),
    );
    return attemptId;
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
    return startExam(database, student, enrolmentId, input, now);
  }

  const isCreated = await insertAttempt(database, input, {
    student,
    paperId,
    enrolmentId,
    shuffleQuestions,
    startedAt: now,
    deadline: calculateDeadline(entry, now),
  });
  // Otherwise a concurrent request has started or withdrawn the enrolment.
  return isCreated
    ? input.id
    : startExam(database, student, enrolmentId, input, now);
}
