import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import {
  queryRows,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { attempts, type AttemptRow } from '../../db/schema/index.ts';
import { scoreAttempts } from './scoring.ts';

const BATCH_SIZE = 1000;

export function isOverdue(
  { status, deadline }: Pick<AttemptRow, 'status' | 'deadline'>,
  now: Date,
): boolean {
  return status === 'inProgress' && deadline <= now;
}

/** Closes and scores one batch of overdue attempts, and returns its size. They stay open to responses that were stamped in time. */
async function autoSubmitBatch(
  transaction: Database,
  now: Date,
  scope: SQL,
): Promise<number> {
  const closedAttempts = await queryRows<{ id: string }>(
    transaction,
    sql`with closed as (
      update attempts
      set status = 'autoSubmitted', submit_reason = 'deadline', submitted_at = deadline,
        time_used_sec = extract(epoch from deadline - started_at) - closed_sec
      where id = any(array(
        select id from attempts
        where status = 'inProgress' and deadline <= ${now} and ${scope}
        order by deadline, id
        limit ${BATCH_SIZE}
        for no key update
      ))
      returning id, enrolment_id
    ), submitted_enrolments as (
      update enrolments set status = 'submitted' where id = any(array(select enrolment_id from closed))
    )
    select id from closed`,
  );
  await scoreAttempts(
    transaction,
    closedAttempts.map(({ id }) => id),
  );
  return closedAttempts.length;
}

/** Commits batch by batch, so that no candidate's save waits for a whole session. `scope` narrows which attempts are examined. */
export async function autoSubmitOverdueAttempts(
  database: PooledDatabase,
  now: Date,
  scope: SQL = sql`true`,
): Promise<void> {
  let closedCount: number;
  do {
    closedCount = await runTransaction(database, transaction =>
      autoSubmitBatch(transaction, now, scope),
    );
  } while (closedCount === BATCH_SIZE);
}

/** The first step of a publication: closes the responses of every attempt at the paper. */
export async function finalizePaperAttempts(
  transaction: Database,
  paperId: string,
  now: Date,
): Promise<void> {
  const isPaperAttempt = eq(attempts.paperId, paperId);
  let closedCount: number;
  do {
    closedCount = await autoSubmitBatch(transaction, now, isPaperAttempt);
  } while (closedCount === BATCH_SIZE);
  await transaction
    .update(attempts)
    .set({ finalizedAt: now })
    .where(and(isPaperAttempt, isNull(attempts.finalizedAt)));
}
