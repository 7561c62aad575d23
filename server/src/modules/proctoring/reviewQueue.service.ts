import { desc, eq, lte, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../db/database.ts';
import { exams, examSessions, papers } from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage, type Page, type PageQuery } from '../../http/pagination.ts';
import {
  countFlaggedTopScores,
  countReviews,
  selectReviewQueue,
  type ReviewCounts,
  type ReviewScope,
} from './review.queries.ts';
import type {
  ReviewQueueItem,
  ReviewQueueQuery,
  ReviewSession,
  ReviewSummary,
} from './review.schemas.ts';
import { listFlags } from './reviewFlags.ts';
import { flagSharedAccounts } from './sharedAccounts.ts';

type SessionDetails = Omit<ReviewSession, keyof ReviewCounts> & ReviewScope;

function selectSessions(
  database: Database,
  condition: SQL,
  limit = 1,
  offset = 0,
): Promise<SessionDetails[]> {
  return database
    .select({
      id: examSessions.id,
      paperId: papers.id,
      examCode: exams.code,
      examTitle: exams.title,
      classLevel: examSessions.classLevel,
      proctored: examSessions.proctored,
      startsAt: examSessions.startsAt,
      resultsAt: examSessions.resultsAt,
      resultsHeld: examSessions.resultsHeld,
      resultsPublishedAt: examSessions.resultsPublishedAt,
    })
    .from(examSessions)
    .innerJoin(exams, eq(exams.id, examSessions.examId))
    .innerJoin(papers, eq(papers.sessionId, examSessions.id))
    .where(condition)
    .orderBy(
      desc(examSessions.startsAt),
      exams.displayOrder,
      examSessions.classLevel,
      examSessions.id,
    )
    .limit(limit)
    .offset(offset);
}

/** Also brings the session's shared-account flags up to date, ahead of the periodic job. */
async function loadSession(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<SessionDetails> {
  const [session] = await selectSessions(
    database,
    eq(examSessions.id, sessionId),
  );
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  await flagSharedAccounts(database, now, sessionId);
  return session;
}

async function addReviewCounts(
  database: Database,
  sessions: SessionDetails[],
): Promise<ReviewSession[]> {
  const counts = await countReviews(database, sessions);
  return sessions.map(session => ({
    ...session,
    attemptCount: 0,
    flaggedCount: 0,
    pendingCount: 0,
    ...counts.find(({ paperId }) => paperId === session.paperId),
  }));
}

/** The sessions that have started, newest first. */
export function listReviewSessions(
  database: Database,
  query: PageQuery,
  now: Date,
): Promise<Page<ReviewSession>> {
  return loadPage(query, async (limit, offset) => {
    const sessions = await selectSessions(
      database,
      lte(examSessions.startsAt, now),
      limit,
      offset,
    );
    return addReviewCounts(database, sessions);
  });
}

export async function getReviewSummary(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<ReviewSummary> {
  const session = await loadSession(database, sessionId, now);
  const [sessions, flaggedTopCount] = await Promise.all([
    addReviewCounts(database, [session]),
    countFlaggedTopScores(database, session),
  ]);
  return { ...getFirstRow(sessions), flaggedTopCount };
}

export async function listReviewQueue(
  database: Database,
  sessionId: string,
  query: ReviewQueueQuery,
  now: Date,
): Promise<Page<ReviewQueueItem>> {
  const session = await loadSession(database, sessionId, now);
  return loadPage(query, async (limit, offset) => {
    const rows = await selectReviewQueue(database, session, {
      ...query,
      limit,
      offset,
    });
    return rows.map(row => ({ ...row, flags: listFlags(row) }));
  });
}
