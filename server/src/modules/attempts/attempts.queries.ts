import { definePreparedQuery, type Database } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  ACTIVE_STUDENT_ID_SQL,
  requireStudentRow,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import type { Attempt, AttemptSummary } from './attempts.schemas.ts';
import { loadQuestionOrder } from './questionOrder.ts';
import { buildSavedResponsesSql } from './responses.queries.ts';

export type StoredAttempt = AttemptSummary & {
  questionIndexes: number[] | null;
};

/** The fields that decide whether a save, a submit or a takeover is accepted. */
export type LockedAttempt = Pick<
  AttemptSummary,
  | 'id'
  | 'studentId'
  | 'paperId'
  | 'kind'
  | 'status'
  | 'deviceId'
  | 'startedAt'
  | 'deadline'
  | 'finalizedAt'
  | 'reopenedAt'
>;

export type StoredAttemptWithResponses = StoredAttempt &
  Pick<Attempt, 'responses'>;

/**
 * Selects a `StoredAttempt` per row of `source`, which names `attempts` or the rows that a statement wrote to it.
 * The stored score of an exam is withheld until its results are published.
 */
export function buildAttemptsSql(source: string): string {
  return `
  select attempts.id, student_id as "studentId", paper_id as "paperId", enrolment_id as "enrolmentId",
    papers.kind, papers.exam_id as "examId", exams.title as "examTitle",
    case when papers.kind = 'exam' then exams.title else papers.title end as title,
    coalesce(exam_sessions.proctored, false) as proctored, exam_sessions.results_at as "resultsAt",
    started_at as "startedAt", deadline, submitted_at as "submittedAt", finalized_at as "finalizedAt",
    reopened_at as "reopenedAt", attempts.status, submit_reason as "submitReason", time_used_sec as "timeUsedSec",
    device_id as "deviceId", background_count as "backgroundCount", question_indexes as "questionIndexes",
    case when finalized_at is not null and (papers.kind = 'mock' or exam_sessions.results_published_at is not null)
      then attempts.score
    end as score
  from ${source} as attempts
  join papers on papers.id = attempts.paper_id
  join exams on exams.id = papers.exam_id
  left join exam_sessions on exam_sessions.id = papers.session_id`;
}

const ATTEMPTS_SQL = buildAttemptsSql('attempts');

const selectAttempt = definePreparedQuery<
  [studentId: string, attemptId: string],
  StoredAttemptWithResponses
>(
  'select_attempt',
  `select *, ${buildSavedResponsesSql('$2')} as responses
  from (${ATTEMPTS_SQL} where student_id = $1 and attempts.id = $2) as attempt`,
);

const selectAttemptForUpdate = definePreparedQuery<
  [accountSessionId: string, studentId: string | null, attemptId: string],
  LockedAttempt
>(
  'select_attempt_for_update',
  `select id, student_id as "studentId", paper_id as "paperId", (select kind from papers where papers.id = paper_id),
    status, device_id as "deviceId", started_at as "startedAt", deadline,
    finalized_at as "finalizedAt", reopened_at as "reopenedAt"
  from attempts
  where student_id = (${ACTIVE_STUDENT_ID_SQL}) and id = $3
  for no key update`,
);

export const selectAttemptPage = definePreparedQuery<
  [
    studentId: string,
    kind: string | null,
    examId: string | null,
    limit: number,
    offset: number,
  ],
  StoredAttempt
>(
  'select_attempt_page',
  `${ATTEMPTS_SQL}
  where student_id = $1 and ($2::paper_kind is null or papers.kind = $2) and ($3::uuid is null or papers.exam_id = $3)
  order by started_at desc, attempts.id
  limit $4 offset $5`,
);

/** Authorizes the student, and waits for a concurrent save or submit. Later statements of the transaction see what that one stored. */
export async function lockAttempt(
  transaction: Database,
  requestedStudent: RequestedStudent,
  attemptId: string,
): Promise<LockedAttempt> {
  const rows = await selectAttemptForUpdate(
    transaction,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    attemptId,
  );
  return requireStudentRow(transaction, requestedStudent, rows, {
    name: 'attempt',
    id: attemptId,
  });
}

export async function toAttempt(
  database: Database,
  attempt: StoredAttemptWithResponses,
  now: Date,
): Promise<Attempt> {
  return {
    ...attempt,
    serverTime: now,
    questionOrder: await loadQuestionOrder(
      database,
      attempt.paperId,
      attempt.questionIndexes,
    ),
  };
}

export async function loadAttempt(
  database: Database,
  studentId: string,
  attemptId: string,
  now: Date,
): Promise<Attempt> {
  const [attempt] = await selectAttempt(database, studentId, attemptId);
  if (!attempt) {
    throw new NotFoundError('attempt', attemptId);
  }
  return toAttempt(database, attempt, now);
}
