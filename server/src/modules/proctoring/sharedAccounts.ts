import { and, eq, lte, sql } from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database.ts';
import {
  examSessions,
  papers,
  sharedAccountChecks,
} from '../../db/schema/index.ts';

/** The extra minute lets a start that was accepted in the window's last instant commit. */
const isCheckDueSql = sql`coalesce(${sharedAccountChecks.checkedAt}, '-infinity')
  < ${examSessions.startsAt} + make_interval(mins => ${examSessions.windowMinutes} + 1)`;

async function flagPaperAttempts(
  database: Database,
  paperId: string,
  now: Date,
): Promise<void> {
  await queryRows(
    database,
    sql`
      insert into proctor_counters (attempt_id, shares_account, last_flagged_at)
      select attempts.id, true, ${now}
      from (
        select students.account_id
        from attempts
        join students on students.id = attempts.student_id
        where attempts.paper_id = ${paperId}
        group by students.account_id
        having count(*) > 1
      ) as shared_accounts
      join students on students.account_id = shared_accounts.account_id
      join attempts on attempts.student_id = students.id and attempts.paper_id = ${paperId}
      -- Overlapping runs lock the rows in the same order.
      order by attempts.id
      on conflict (attempt_id) do update set shares_account = true, last_flagged_at = excluded.last_flagged_at
      where not proctor_counters.shares_account`,
  );
}

/**
 * Flags the attempts of one session that belong to one account, in every session or only in
 * `sessionId`. A session is checked until its start window has closed, and never again.
 */
export async function flagSharedAccounts(
  database: Database,
  now: Date,
  sessionId?: string,
): Promise<void> {
  const dueSessions = await database
    .select({ id: examSessions.id, paperId: papers.id })
    .from(examSessions)
    .innerJoin(papers, eq(papers.sessionId, examSessions.id))
    .leftJoin(
      sharedAccountChecks,
      eq(sharedAccountChecks.sessionId, examSessions.id),
    )
    .where(
      and(
        lte(examSessions.startsAt, now),
        isCheckDueSql,
        sessionId ? eq(examSessions.id, sessionId) : undefined,
      ),
    );

  for (const { id, paperId } of dueSessions) {
    await flagPaperAttempts(database, paperId, now);
    await database
      .insert(sharedAccountChecks)
      .values({ sessionId: id, checkedAt: now })
      .onConflictDoUpdate({
        target: sharedAccountChecks.sessionId,
        set: { checkedAt: now },
      });
  }
}
