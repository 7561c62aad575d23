import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  sql,
  type SQL,
} from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database.ts';
import {
  accounts,
  deletionRequests,
  type DeletionRequestRow,
} from '../../db/schema/index.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import type {
  AdminDeletionQuery,
  AdminDeletionRequest,
} from './privacy.schemas.ts';

export function listPendingDeletions(
  database: Database,
  accountId: string,
): Promise<DeletionRequestRow[]> {
  return database
    .select()
    .from(deletionRequests)
    .where(
      and(
        eq(deletionRequests.accountId, accountId),
        eq(deletionRequests.status, 'pending'),
      ),
    );
}

/** Points each of the account's students at the pending request that covers it. The account's own request comes first. */
export async function linkPendingDeletions(
  transaction: Database,
  accountId: string,
): Promise<void> {
  await queryRows(
    transaction,
    sql`
      update students
      set deletion_request_id = (
        select id from deletion_requests
        where account_id = students.account_id and status = 'pending'
          and (scope = 'account' or student_id = students.id)
        order by scope = 'account' desc
        limit 1)
      where account_id = ${accountId}`,
  );
}

export async function closeDeletionRequests(
  transaction: Database,
  condition: SQL,
  status: 'completed' | 'withdrawn',
  now: Date,
): Promise<void> {
  await transaction
    .update(deletionRequests)
    .set({ status, closedAt: now, accountId: null, studentId: null })
    .where(condition);
}

export function listDeletionRequests(
  database: Database,
  query: AdminDeletionQuery,
): Promise<Page<AdminDeletionRequest>> {
  const coveredStudents = sql<AdminDeletionRequest['students']>`(
    select coalesce(json_agg(json_build_object('id', id, 'name', name, 'classLevel', class_level) order by sequence_number), '[]')
    from students
    where students.account_id = deletion_requests.account_id
      and (deletion_requests.scope = 'account' or students.id = deletion_requests.student_id))`;
  const order =
    query.status === 'pending'
      ? asc(deletionRequests.dueAt)
      : desc(deletionRequests.closedAt);
  return loadPage(query, (limit, offset) =>
    database
      .select({
        ...getTableColumns(deletionRequests),
        identifier: accounts.identifier,
        students: coveredStudents,
      })
      .from(deletionRequests)
      .leftJoin(accounts, eq(accounts.id, deletionRequests.accountId))
      .where(eq(deletionRequests.status, query.status))
      .orderBy(order, deletionRequests.id)
      .limit(limit)
      .offset(offset),
  );
}
