import { sql } from 'drizzle-orm';
import {
  queryRows,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import type { PushSubscriptionRow } from '../../db/schema/index.ts';
import { IS_IN_AUDIENCE_SQL } from '../notices/audience.ts';

const isPushRecipient = sql.raw(
  `students.account_id = push_subscriptions.account_id
   and students.notify_enabled and students.deletion_request_id is null and ${IS_IN_AUDIENCE_SQL}`,
);

export type PushTarget = Pick<
  PushSubscriptionRow,
  'token' | 'keys' | 'language'
>;

export interface Delivery {
  id: number;
  noticeId: string;
  /** Includes the current try. */
  tryCount: number;
  /** Null when the device has signed out. */
  target: PushTarget | null;
  /** The account's recipients at the time of the claim. */
  studentIds: string[];
  /** A student of the account is sitting an exam, possibly on this device. */
  isPostponed: boolean;
}

/** Creates a delivery per device of the notice's audience. One statement, so that it happens exactly once. */
export async function insertDeliveries(
  database: PooledDatabase,
  noticeId: string,
  now: Date,
): Promise<void> {
  await runTransaction(database, async transaction => {
    // The estimate includes every audience rule, and triggers a compilation that takes longer than the insert.
    await queryRows(transaction, sql`set local jit = off`);
    await queryRows(
      transaction,
      sql`
      with queued_notice as (
        update notices set push_queued_at = ${now}
        where id = ${noticeId} and push_queued_at is null
        returning id, kind, exam_id, class_level, session_id, result_version_id
      )
      insert into push_deliveries (notice_id, account_session_id, due_at)
      select distinct notices.id, push_subscriptions.account_session_id, ${now}::timestamptz
      from queued_notice as notices, students, push_subscriptions
      where ${isPushRecipient}`,
    );
  });
}

/**
 * Returns due deliveries, and moves each `due_at` to its retry time: 1, 2, 4, ... minutes later, or the deadline of
 * a running exam. A delivery is therefore repeated unless the sender deletes it, even after a crash.
 * The redundant `any` conditions select index scans; without them each batch reads both tables whole.
 */
export function claimDeliveries(
  database: Database,
  batchSize: number,
  now: Date,
): Promise<Delivery[]> {
  return queryRows<Delivery>(
    database,
    sql`
      with batch as materialized (
        select * from push_deliveries where due_at <= ${now}
        order by due_at limit ${batchSize}
        for update skip locked
      ), details as materialized (
        select batch.id, to_json(push_subscriptions) as target,
          array(select students.id from students where ${isPushRecipient} order by students.sequence_number) as student_ids,
          (
            select max(deadline) filter (where status = 'inProgress' and enrolment_id is not null and deadline > ${now})
            from students
            join attempts on attempts.student_id = students.id
            where students.account_id = push_subscriptions.account_id
          ) as exam_deadline
        from batch
        left join notices on notices.id = batch.notice_id
        left join push_subscriptions on push_subscriptions.account_session_id = batch.account_session_id
          and push_subscriptions.account_session_id = any(array(select account_session_id from batch))
      )
      update push_deliveries
      set due_at = coalesce(exam_deadline, ${now}::timestamptz + interval '1 minute' * 2 ^ try_count),
        try_count = try_count + (exam_deadline is null)::integer
      from details
      where push_deliveries.id = details.id and push_deliveries.id = any(array(select id from batch))
      returning push_deliveries.id, notice_id as "noticeId", try_count as "tryCount", target,
        student_ids as "studentIds", exam_deadline is not null as "isPostponed"`,
  );
}
