import { addMilliseconds, differenceInMilliseconds } from 'date-fns';
import { and, eq, gte, isNull } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  attempts,
  enrolments,
  examSessions,
  papers,
  type ExamSessionRow,
} from '../../db/schema/index.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { announceSessionChange } from '../notices/automaticNotices.ts';
import { assertExamHasClass, loadExam } from './exams.service.ts';
import { calculateGraceEnd } from './schedule.ts';
import { loadStaffExamSession, lockExamSession } from './sessions.queries.ts';
import type {
  SessionChanges,
  SessionsInput,
  StaffExamSession,
} from './sessions.schemas.ts';

/** Changing one of these after the first start would give candidates different conditions. */
const FIELDS_FIXED_BY_ATTEMPTS = [
  'startsAt',
  'durationMinutes',
  'proctored',
] as const;

export function assertResultsUnpublished(session: StaffExamSession): void {
  if (session.resultsPublishedAt) {
    throw new ConflictError(
      'results_published',
      `the results of session ${session.id} are published`,
    );
  }
}

/** Reloads a session that the transaction has changed, and refuses the change when its instants are out of order. */
export async function loadValidatedSession(
  transaction: Database,
  sessionId: string,
  now: Date,
): Promise<StaffExamSession> {
  const session = await loadStaffExamSession(transaction, sessionId, now);
  if (session.enrolmentClosesAt > session.windowEndsAt) {
    const message = `expected at most ${session.windowEndsAt.toISOString()}, the end of the start window`;
    throw new ValidationError(
      [{ field: 'enrolmentClosesAt', message }],
      'enrolment_closes_too_late',
    );
  }
  const graceEnd = calculateGraceEnd(session.lastDeadline);
  if (session.resultsAt <= graceEnd) {
    const message = `expected after ${graceEnd.toISOString()}, the last possible deadline plus the grace period`;
    throw new ValidationError(
      [{ field: 'resultsAt', message }],
      'results_too_early',
    );
  }
  return session;
}

function assertWindowNotEnded(session: StaffExamSession, now: Date): void {
  if (session.windowEndsAt <= now) {
    const message = `the start window ended at ${session.windowEndsAt.toISOString()}`;
    throw new ValidationError(
      [{ field: 'startsAt', message }],
      'window_in_past',
    );
  }
}

/** `lastDeadline` assumes that every start precedes the window's end. Otherwise the key could be published during an attempt. */
async function assertWindowCoversOpenAttempts(
  transaction: Database,
  { paper, windowEndsAt }: StaffExamSession,
): Promise<void> {
  const attemptCount = paper
    ? await transaction.$count(
        attempts,
        and(
          eq(attempts.paperId, paper.id),
          gte(attempts.startedAt, windowEndsAt),
          isNull(attempts.finalizedAt),
        ),
      )
    : 0;
  if (attemptCount > 0) {
    const message = `${attemptCount} open attempts started at or after ${windowEndsAt.toISOString()}, the end of the start window`;
    throw new ValidationError(
      [{ field: 'windowMinutes', message }],
      'window_too_short',
    );
  }
}

async function attachPaper(
  transaction: Database,
  session: Pick<ExamSessionRow, 'id' | 'examId' | 'classLevel'>,
  paperId: string,
  field: string,
): Promise<void> {
  const { rowCount } = await transaction
    .update(papers)
    .set({ sessionId: session.id })
    .where(
      and(
        eq(papers.id, paperId),
        eq(papers.kind, 'exam'),
        eq(papers.examId, session.examId),
        eq(papers.classLevel, session.classLevel),
        isNull(papers.sessionId),
      ),
    );
  if (rowCount === 0) {
    const message = `paper ${paperId} is not an unscheduled exam paper of this exam and class`;
    throw new ValidationError([{ field, message }], 'paper_not_available');
  }
}

/** The first start freezes the paper's row, so a concurrent start either precedes this update or finds no paper. */
async function detachPaper(
  transaction: Database,
  session: StaffExamSession,
): Promise<void> {
  const [paper] = await transaction
    .update(papers)
    .set({ sessionId: null })
    .where(eq(papers.sessionId, session.id))
    .returning({ frozenAt: papers.frozenAt });
  if (paper?.frozenAt) {
    throw new ConflictError(
      'session_started',
      `session ${session.id} has attempts at its paper`,
    );
  }
}

export function scheduleSessions(
  database: PooledDatabase,
  actor: Actor,
  { classes, ...schedule }: SessionsInput,
): Promise<StaffExamSession[]> {
  return runTransaction(database, async transaction => {
    const exam = await loadExam(transaction, schedule.examId);
    const sessions: StaffExamSession[] = [];
    for (const [index, { classLevel, paperId }] of classes.entries()) {
      assertExamHasClass(exam, classLevel, `classes.${index}.classLevel`);
      const values = {
        ...schedule,
        classLevel,
        enrolmentClosesAt: schedule.enrolmentClosesAt ?? schedule.startsAt,
      };
      const row = getFirstRow(
        await transaction.insert(examSessions).values(values).returning(),
      );
      if (paperId) {
        await attachPaper(
          transaction,
          row,
          paperId,
          `classes.${index}.paperId`,
        );
      }
      const session = await loadValidatedSession(
        transaction,
        row.id,
        actor.now,
      );
      assertWindowNotEnded(session, actor.now);
      await recordAudit(transaction, actor, {
        action: 'session.scheduled',
        targetId: row.id,
        details: { title: exam.title, ...values, paperId },
      });
      sessions.push(session);
    }
    return sessions;
  });
}

export function updateSession(
  database: PooledDatabase,
  actor: Actor,
  sessionId: string,
  { paperId, ...changes }: SessionChanges,
): Promise<StaffExamSession> {
  return runTransaction(database, async transaction => {
    const previous = await lockExamSession(transaction, sessionId, actor.now);
    assertResultsUnpublished(previous);
    const next = { ...previous, ...changes };
    const fixedField = FIELDS_FIXED_BY_ATTEMPTS.find(
      field => next[field].valueOf() !== previous[field].valueOf(),
    );
    if (previous.hasAttempts && fixedField) {
      throw new ConflictError(
        'session_started',
        `${fixedField} cannot change: session ${sessionId} has attempts`,
      );
    }
    if (paperId !== undefined && paperId !== (previous.paper?.id ?? null)) {
      await detachPaper(transaction, previous);
      if (paperId) {
        await attachPaper(transaction, previous, paperId, 'paperId');
      }
    }
    // Unless it is given, the end of enrolment moves with the start.
    const enrolmentClosesAt =
      changes.enrolmentClosesAt ??
      addMilliseconds(
        previous.enrolmentClosesAt,
        differenceInMilliseconds(next.startsAt, previous.startsAt),
      );
    await transaction
      .update(examSessions)
      .set({ ...changes, enrolmentClosesAt })
      .where(eq(examSessions.id, sessionId));
    const session = await loadValidatedSession(
      transaction,
      sessionId,
      actor.now,
    );
    if (session.windowMinutes < previous.windowMinutes) {
      await assertWindowCoversOpenAttempts(transaction, session);
    }
    if (actor.now < session.windowEndsAt) {
      await transaction
        .update(enrolments)
        .set({ status: 'enrolled' })
        .where(
          and(
            eq(enrolments.sessionId, sessionId),
            eq(enrolments.status, 'absent'),
          ),
        );
    }
    if (session.startsAt.getTime() !== previous.startsAt.getTime()) {
      assertWindowNotEnded(session, actor.now);
      await announceSessionChange(
        transaction,
        session,
        'sessionRescheduled',
        actor.now,
      );
    }
    const details = {
      title: session.exam.title,
      classLevel: session.classLevel,
      ...changes,
      paperId,
    };
    await recordAudit(transaction, actor, {
      action: 'session.updated',
      targetId: sessionId,
      details,
    });
    return session;
  });
}

/** Deletes a session that nobody has started, with its enrolments. Its paper can be scheduled again. */
export function cancelSession(
  database: PooledDatabase,
  actor: Actor,
  sessionId: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const session = await lockExamSession(transaction, sessionId, actor.now);
    assertResultsUnpublished(session);
    await detachPaper(transaction, session);
    await announceSessionChange(
      transaction,
      session,
      'sessionCancelled',
      actor.now,
    );
    await transaction
      .delete(examSessions)
      .where(eq(examSessions.id, sessionId));
    const { exam, classLevel, startsAt, enrolmentCount } = session;
    await recordAudit(transaction, actor, {
      action: 'session.cancelled',
      targetId: sessionId,
      details: { title: exam.title, classLevel, startsAt, enrolmentCount },
    });
  });
}
