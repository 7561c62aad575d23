import { addHours } from 'date-fns';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  attempts,
  enrolments,
  exams,
  examSessions,
  papers,
} from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { calculateGraceEnd, calculateWindowEnd } from './schedule.ts';
import type {
  SessionFilter,
  SessionPhase,
  StaffExamSession,
} from './sessions.schemas.ts';

const OFFLINE_UPLOAD_MARGIN_HOURS = 48;

export const windowEndSql = sql`${examSessions.startsAt} + make_interval(mins => ${examSessions.windowMinutes})`;

const lastDeadlineSql = sql`greatest(
  ${windowEndSql} + make_interval(mins => ${examSessions.durationMinutes} + ${examSessions.extraMinutes} + (
    select coalesce(max(extra_minutes), 0) from enrolments where session_id = ${examSessions.id} and extra_minutes > 0
  )),
  (select max(deadline) from attempts where paper_id = ${papers.id} and reopened_at is not null)
)`.mapWith(examSessions.startsAt);

function buildPhaseSql(now: Date): SQL<SessionPhase> {
  return sql`case
    when ${examSessions.resultsPublishedAt} is not null then 'published'
    when ${now} < ${examSessions.startsAt} then 'upcoming'
    when ${now} < ${lastDeadlineSql} then 'running'
    else 'ended'
  end`;
}

async function selectStaffSessions(
  database: Database,
  now: Date,
  filter: SQL | undefined,
  limit: number,
  offset: number,
): Promise<StaffExamSession[]> {
  const phase = buildPhaseSql(now);
  const rows = await database
    .select({
      session: examSessions,
      exam: exams,
      paper: {
        id: papers.id,
        title: papers.title,
        publishedAt: papers.publishedAt,
      },
      phase,
      lastDeadline: lastDeadlineSql,
      hasAttempts: sql<boolean>`exists (select from ${attempts} where ${attempts.paperId} = ${papers.id})`,
      enrolmentCount: database.$count(
        enrolments,
        eq(enrolments.sessionId, examSessions.id),
      ),
    })
    .from(examSessions)
    .innerJoin(exams, eq(exams.id, examSessions.examId))
    .leftJoin(papers, eq(papers.sessionId, examSessions.id))
    .where(filter)
    // Running sessions first, then the nearest in time.
    .orderBy(
      desc(eq(phase, 'running')),
      sql`abs(extract(epoch from ${examSessions.startsAt} - ${now}))`,
      exams.displayOrder,
      examSessions.classLevel,
      examSessions.id,
    )
    .limit(limit)
    .offset(offset);
  return rows.map(({ session, ...details }) => ({
    ...session,
    ...details,
    windowEndsAt: calculateWindowEnd(session),
    mayMissOfflineAnswers:
      session.resultsAt <
      addHours(
        calculateGraceEnd(details.lastDeadline),
        OFFLINE_UPLOAD_MARGIN_HOURS,
      ),
  }));
}

export async function loadStaffExamSession(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<StaffExamSession> {
  const [session] = await selectStaffSessions(
    database,
    now,
    eq(examSessions.id, sessionId),
    1,
    0,
  );
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  return session;
}

/** Serializes staff changes to one session with each other and with its publication. Enrolments and starts are not blocked. */
export async function lockExamSession(
  transaction: Database,
  sessionId: string,
  now: Date,
): Promise<StaffExamSession> {
  await transaction
    .select({ id: examSessions.id })
    .from(examSessions)
    .where(eq(examSessions.id, sessionId))
    .for('no key update');
  return loadStaffExamSession(transaction, sessionId, now);
}

export function listStaffExamSessions(
  database: Database,
  { examId, classLevel, phase, ...page }: SessionFilter,
  now: Date,
): Promise<Page<StaffExamSession>> {
  const phaseSql = buildPhaseSql(now);
  const filter = and(
    examId ? eq(examSessions.examId, examId) : undefined,
    classLevel ? eq(examSessions.classLevel, classLevel) : undefined,
    phase &&
      (phase === 'started' ? ne(phaseSql, 'upcoming') : eq(phaseSql, phase)),
  );
  return loadPage(page, (limit, offset) =>
    selectStaffSessions(database, now, filter, limit, offset),
  );
}
