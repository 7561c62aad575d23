import { addMinutes, differenceInSeconds, subMinutes } from 'date-fns';
import { and, eq, sql } from 'drizzle-orm';
import {
  getFirstRow,
  queryRows,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  attempts,
  earlierAnswers,
  enrolments,
  examSessions,
} from '../../db/schema/index.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { lockExamSession } from '../exams/sessions.queries.ts';
import {
  assertResultsUnpublished,
  loadValidatedSession,
} from '../exams/sessions.service.ts';
import type { ExtensionInput, GrantedTime } from './attempts.schemas.ts';
import { isOverdue } from './autoSubmit.ts';

/** Adds the time to the session, or to one enrolment, for attempts that start later. Returns that enrolment's student. */
async function addExtraMinutes(
  transaction: Database,
  sessionId: string,
  { enrolmentId, minutes }: ExtensionInput,
): Promise<string | null> {
  if (!enrolmentId) {
    await transaction
      .update(examSessions)
      .set({ extraMinutes: sql`${examSessions.extraMinutes} + ${minutes}` })
      .where(eq(examSessions.id, sessionId));
    return null;
  }
  const [enrolment] = await transaction
    .update(enrolments)
    .set({ extraMinutes: sql`${enrolments.extraMinutes} + ${minutes}` })
    .where(
      and(eq(enrolments.id, enrolmentId), eq(enrolments.sessionId, sessionId)),
    )
    .returning();
  if (!enrolment) {
    throw new NotFoundError('enrolmentId', enrolmentId);
  }
  if (enrolment.status !== 'enrolled' && enrolment.status !== 'started') {
    throw new ConflictError(
      'attempt_ended',
      `enrolment ${enrolmentId} has status ${enrolment.status}; an ended attempt can only be reopened`,
    );
  }
  return enrolment.studentId;
}

/**
 * Also reopens an attempt that only the server has auto-submitted, when its new deadline is still ahead.
 * An upload that missed the old deadline precedes the new one, so it is no longer late.
 */
async function extendOpenAttempts(
  transaction: Database,
  sessionId: string,
  { enrolmentId, minutes }: ExtensionInput,
  now: Date,
): Promise<number> {
  const rows = await queryRows<{ attemptCount: number }>(
    transaction,
    sql`with extended as (
      update attempts
      set deadline = deadline + make_interval(mins => ${minutes}), status = 'inProgress',
        submit_reason = null, submitted_at = null, time_used_sec = null, score = null, late_upload_at = null
      where paper_id = (select id from papers where session_id = ${sessionId})
        and finalized_at is null and deadline > ${subMinutes(now, minutes)}
        ${sql`and enrolment_id = ${enrolmentId}`.if(enrolmentId)}
      returning id, enrolment_id
    ), deleted_answers as (
      delete from earlier_answers where attempt_id in (select id from extended)
    ), restarted_enrolments as (
      update enrolments set status = 'started' where status = 'submitted' and id in (select enrolment_id from extended)
    )
    select count(*) as "attemptCount" from extended`,
  );
  return getFirstRow(rows).attemptCount;
}

/** An attempt that started while the extension was uncommitted was neither extended nor started with the extra time. */
async function extendConcurrentStarts(
  database: Database,
  sessionId: string,
): Promise<void> {
  const grantedDeadline = sql`attempts.started_at + make_interval(mins => duration_minutes + exam_sessions.extra_minutes + enrolments.extra_minutes)`;
  await queryRows(
    database,
    sql`update attempts set deadline = ${grantedDeadline}
    from enrolments join exam_sessions on exam_sessions.id = enrolments.session_id
    where enrolments.id = attempts.enrolment_id and exam_sessions.id = ${sessionId}
      and attempts.status = 'inProgress' and attempts.reopened_at is null and attempts.deadline < ${grantedDeadline}`,
  );
}

/** Returns the number of attempts whose deadline moved. */
export async function grantExtraTime(
  database: PooledDatabase,
  actor: Actor,
  sessionId: string,
  input: ExtensionInput,
): Promise<number> {
  const extendedCount = await runTransaction(database, async transaction => {
    assertResultsUnpublished(
      await lockExamSession(transaction, sessionId, actor.now),
    );
    const attemptCount = await extendOpenAttempts(
      transaction,
      sessionId,
      input,
      actor.now,
    );
    const studentId = await addExtraMinutes(transaction, sessionId, input);
    const { exam, classLevel } = await loadValidatedSession(
      transaction,
      sessionId,
      actor.now,
    );
    const details = { title: exam.title, classLevel, ...input, attemptCount };
    await recordAudit(transaction, actor, {
      action: 'session.extended',
      targetId: sessionId,
      studentId,
      details,
    });
    return attemptCount;
  });
  await extendConcurrentStarts(database, sessionId);
  return extendedCount;
}

/** Returns the new deadline: `minutes` from now. */
export function reopenAttempt(
  database: PooledDatabase,
  actor: Actor,
  attemptId: string,
  input: GrantedTime,
): Promise<Date> {
  const { now } = actor;
  const isThisAttempt = eq(attempts.id, attemptId);
  return runTransaction(database, async transaction => {
    const [enrolment] = await transaction
      .select({ id: enrolments.id, sessionId: enrolments.sessionId })
      .from(enrolments)
      .innerJoin(attempts, eq(attempts.enrolmentId, enrolments.id))
      .where(isThisAttempt);
    if (!enrolment) {
      throw new NotFoundError('exam attempt', attemptId);
    }
    assertResultsUnpublished(
      await lockExamSession(transaction, enrolment.sessionId, now),
    );
    const attempt = getFirstRow(
      await transaction
        .select()
        .from(attempts)
        .where(isThisAttempt)
        .for('no key update'),
    );
    if (attempt.status === 'inProgress' && !isOverdue(attempt, now)) {
      throw new ConflictError(
        'attempt_in_progress',
        `attempt ${attemptId} is in progress; it can be extended, not reopened`,
      );
    }

    const deadline = addMinutes(now, input.minutes);
    await transaction
      .update(attempts)
      .set({
        status: 'inProgress',
        deadline,
        reopenedAt: now,
        closedSec:
          attempt.closedSec +
          differenceInSeconds(now, attempt.submittedAt ?? attempt.deadline),
        backgroundCount: 0,
        submittedAt: null,
        submitReason: null,
        finalizedAt: null,
        timeUsedSec: null,
        score: null,
        // The student can change any answer again, so an earlier late upload no longer matters.
        lateUploadAt: null,
      })
      .where(isThisAttempt);
    await transaction
      .delete(earlierAnswers)
      .where(eq(earlierAnswers.attemptId, attemptId));
    await transaction
      .update(enrolments)
      .set({ status: 'started' })
      .where(eq(enrolments.id, enrolment.id));
    await loadValidatedSession(transaction, enrolment.sessionId, now);
    await recordAudit(transaction, actor, {
      action: 'attempt.reopened',
      targetId: attemptId,
      studentId: attempt.studentId,
      details: input,
    });
    return deadline;
  });
}
