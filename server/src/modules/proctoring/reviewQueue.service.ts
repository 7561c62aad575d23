import { desc, eq, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { exams, examSessions, papers } from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage, type Page, type PageQuery } from '../../http/pagination.ts';
import {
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

type SessionDetails = Omit<ReviewSummary, keyof ReviewCounts> & ReviewScope;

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

async function loadSession(
  database: Database,
  sessionId: string,
): Promise<SessionDetails> {
  const [session] = await selectSessions(
    database,
    eq(examSessions.id, sessionId),
  );
  if (!session) {
    throw new NotFoundError('session', sessionId);
  }
  return session;
}

/** The sessions that have started, newest first. */
export async function listReviewSessions(
  database: Database,
  query: PageQuery,
  now: Date,
): Promise<Page<ReviewSession>> {
  const page = await loadPage(query, (limit, offset) =>
    selectSessions(database, lte(examSessions.startsAt, now), limit, offset),
  );
  const items: ReviewSession[] = [];
  // One at a time, so that this page never takes the connections that answer saves need.
  for (const session of page.items) {
    items.push({ ...session, ...(await countReviews(database, session)) });
  }
  return { ...page, items };
}

export async function getReviewSummary(
  database: Database,
  sessionId: string,
): Promise<ReviewSummary> {
  const session = await loadSession(database, sessionId);
  return { ...session, ...(await countReviews(database, session)) };
}

export async function listReviewQueue(
  database: Database,
  sessionId: string,
  query: ReviewQueueQuery,
): Promise<Page<ReviewQueueItem>> {
  const session = await loadSession(database, sessionId);
  return loadPage(query, async (limit, offset) => {
    const rows = await selectReviewQueue(database, session, {
      ...query,
      limit,
      offset,
    });
    return rows.map(row => ({ ...row, flags: listFlags(row) }));
  });
}
