import { eq, sql } from 'drizzle-orm';
import {
  getFirstRow,
  queryRows,
  runTransaction,
  type Database,
} from '../../../db/database.ts';
import { resultRequests } from '../../../db/schema/index.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { loadStaffExamSession } from '../../exams/sessions.queries.ts';
import { calculatePreview } from './calculatePreview.ts';
import {
  isPublicationDue,
  publishResults,
  republishResults,
  type SessionPaper,
} from './publication.service.ts';
import { rescoreUnpublishedAttempts } from './rescoreAttempts.ts';

async function findWaitingSession(
  database: Database,
  skippedSessionIds: string[],
  now: Date,
): Promise<SessionPaper | undefined> {
  const [sessionPaper] = await queryRows<SessionPaper>(
    database,
    sql`
      select exam_sessions.id as "sessionId", papers.id as "paperId", exams.title, papers.class_level as "classLevel"
      from exam_sessions
      join exams on exams.id = exam_sessions.exam_id
      join papers on papers.session_id = exam_sessions.id
      where exam_sessions.id <> all(${sql.param(skippedSessionIds)}::uuid[])
        and (
          exam_sessions.id in (select session_id from result_requests)
          or (results_published_at is null and not results_held and results_at <= ${now})
        )
        and exists (select from attempts where attempts.paper_id = papers.id)
      order by results_at
      limit 1`,
  );
  return sessionPaper;
}

/** An advisory lock rather than the session's row lock, so that a preview blocks no change to a running exam. */
async function tryLockCalculation(
  transaction: Database,
  sessionId: string,
): Promise<boolean> {
  const rows = await queryRows<{ isLocked: boolean }>(
    transaction,
    sql`select pg_try_advisory_xact_lock(hashtextextended(${`results:${sessionId}`}, 0)) as "isLocked"`,
  );
  return getFirstRow(rows).isLocked;
}

/** One calculation serves all of the session's requests. Returns false when another worker is calculating the session. */
async function calculateSession(
  transaction: Database,
  sessionPaper: SessionPaper,
  now: Date,
): Promise<boolean> {
  const { sessionId, paperId } = sessionPaper;
  if (!(await tryLockCalculation(transaction, sessionId))) {
    return false;
  }
  const requests = await transaction
    .delete(resultRequests)
    .where(eq(resultRequests.sessionId, sessionId))
    .returning();
  const republication = requests.find(({ kind }) => kind === 'republication');
  if (republication) {
    await republishResults(
      transaction,
      { staff: { id: republication.staffId }, now },
      sessionPaper,
      republication.reason,
    );
  } else if (
    isPublicationDue(
      await loadStaffExamSession(transaction, sessionId, now),
      now,
    )
  ) {
    await publishResults(transaction, sessionPaper, now);
  } else if (requests.length > 0) {
    await calculatePreview(transaction, sessionId, paperId, now);
  }
  return true;
}

/**
 * Publishes the results that are due, and runs the previews and republications that staff have requested.
 * Each session is one transaction: a crash publishes nothing of it, and the next run starts it again.
 */
export async function calculateDueResults(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  now: Date,
): Promise<void> {
  const skippedSessionIds: string[] = [];
  for (;;) {
    const sessionPaper = await findWaitingSession(
      database,
      skippedSessionIds,
      now,
    );
    if (!sessionPaper) {
      return;
    }
    const { sessionId } = sessionPaper;
    try {
      const isCalculated = await runTransaction(database, transaction =>
        calculateSession(transaction, sessionPaper, now),
      );
      if (isCalculated) {
        await rescoreUnpublishedAttempts(database, sessionId);
      } else {
        skippedSessionIds.push(sessionId);
      }
    } catch (error) {
      // One failing session must not delay the others.
      logger.error({ err: error, sessionId }, 'result calculation failed');
      skippedSessionIds.push(sessionId);
    }
  }
}
