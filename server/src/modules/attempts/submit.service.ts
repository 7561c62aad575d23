import { clamp, differenceInMilliseconds, min } from 'date-fns';
import {
  definePreparedQuery,
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { recordMockResult } from '../results/analysis/mockCohort.ts';
import type { RequestedStudent } from '../students/activeStudent.ts';
import {
  buildAttemptsSql,
  lockAttempt,
  toAttempt,
  type LockedAttempt,
  type StoredAttemptWithResponses,
} from './attempts.queries.ts';
import type { Attempt, SubmitInput } from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { isHeldByDevice } from './devices.ts';
import { buildSavedResponsesSql } from './responses.queries.ts';
import { isStampedInTime, storeResponses } from './responses.service.ts';
import { buildScoreSql } from './scoring.ts';

/** A `deadline` submit that arrives earlier than this comes from a wrong clock, or predates an extension. */
const DEADLINE_TOLERANCE_MS = 5000;

/** An earlier statement has locked the attempt, so the score includes every save that was acknowledged. */
const closeAttempt = definePreparedQuery<
  [
    attemptId: string,
    status: Attempt['status'],
    reason: SubmitInput['reason'],
    submittedAt: Date,
    now: Date,
  ],
  StoredAttemptWithResponses
>(
  'close_attempt',
  `with closed as (
    update attempts
    set status = $2, submit_reason = $3, submitted_at = $4, finalized_at = $5, last_seen_at = $5,
      time_used_sec = extract(epoch from least($4, deadline) - started_at) - closed_sec,
      score = ${buildScoreSql('question_markings')}
    where id = $1
    returning *
  ), submitted_enrolment as (
    update enrolments set status = 'submitted' where id = (select enrolment_id from closed)
  )
  select *, ${buildSavedResponsesSql('$1')} as responses from (${buildAttemptsSql('closed')}) as attempt`,
);

function isStaleSubmit(
  attempt: LockedAttempt,
  { deviceId, submittedAt, reason }: SubmitInput,
  now: Date,
): boolean {
  const precedesReopening =
    attempt.reopenedAt !== null && submittedAt < attempt.reopenedAt;
  const hasTimeLeft =
    differenceInMilliseconds(attempt.deadline, now) > DEADLINE_TOLERANCE_MS;
  return (
    !isHeldByDevice(attempt, deviceId) ||
    precedesReopening ||
    (reason === 'deadline' && hasTimeLeft)
  );
}

async function finalizeAttempt(
  transaction: Database,
  attempt: LockedAttempt,
  input: SubmitInput,
  now: Date,
): Promise<Attempt> {
  const reason = isStampedInTime(attempt, input.submittedAt, now)
    ? input.reason
    : 'deadline';
  const status = reason === 'manual' ? 'submitted' : 'autoSubmitted';
  const submittedAt =
    reason === 'deadline'
      ? min([attempt.deadline, now])
      : clamp(input.submittedAt, { start: attempt.startedAt, end: now });
  const closedAttempt = getFirstRow(
    await closeAttempt(
      transaction,
      attempt.id,
      status,
      reason,
      submittedAt,
      now,
    ),
  );
  if (attempt.kind === 'mock') {
    await recordMockResult(transaction, attempt.studentId, attempt.id);
  }
  return toAttempt(transaction, closedAttempt, now);
}

/** Idempotent. A stale submit stores its responses and leaves the attempt open. */
export async function submitAttempt(
  database: PooledDatabase,
  requestedStudent: RequestedStudent,
  attemptId: string,
  input: SubmitInput,
  now: Date,
): Promise<Attempt> {
  const { studentId, finalizedAttempt } = await runTransaction(
    database,
    async transaction => {
      const attempt = await lockAttempt(
        transaction,
        requestedStudent,
        attemptId,
      );
      await storeResponses(transaction, attempt, input, now);
      const shouldFinalize =
        !attempt.finalizedAt && !isStaleSubmit(attempt, input, now);
      return {
        studentId: attempt.studentId,
        finalizedAttempt: shouldFinalize
          ? await finalizeAttempt(transaction, attempt, input, now)
          : null,
      };
    },
  );
  return finalizedAttempt ?? getAttempt(database, studentId, attemptId, now);
}
