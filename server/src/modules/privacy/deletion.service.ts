import { addDays } from 'date-fns';
import { and, eq, gt, inArray, isNotNull } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  attempts,
  deletionRequests,
  students,
  type DeletionRequestRow,
} from '../../db/schema/index.ts';
import {
  ConflictError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.ts';
import { lockAccount } from '../auth/account.queries.ts';
import { endAllAccountSessions } from '../auth/accountSessions.ts';
import {
  closeDeletionRequests,
  linkPendingDeletions,
  listPendingDeletions,
} from './deletion.queries.ts';
import { generateReceiptCode } from './receiptCode.ts';

const DELETION_DUE_DAYS = 30;

/** Returns `studentId` if the account owns it, or all of the account's students when it is null. */
export async function listCoveredStudentIds(
  database: Database,
  accountId: string,
  studentId: string | null,
): Promise<string[]> {
  const rows = await database
    .select({ id: students.id })
    .from(students)
    .where(
      and(
        eq(students.accountId, accountId),
        studentId ? eq(students.id, studentId) : undefined,
      ),
    );
  if (studentId && rows.length === 0) {
    throw new NotFoundError('student', studentId);
  }
  return rows.map(row => row.id);
}

/** A pending deletion refuses the student's requests, including the answer saves of a running exam. */
async function assertNoRunningExam(
  database: Database,
  studentIds: string[],
  now: Date,
): Promise<void> {
  const [attempt] = await database
    .select({ id: attempts.id })
    .from(attempts)
    .where(
      and(
        inArray(attempts.studentId, studentIds),
        isNotNull(attempts.enrolmentId),
        eq(attempts.status, 'inProgress'),
        gt(attempts.deadline, now),
      ),
    );
  if (attempt) {
    throw new ConflictError(
      'exam_in_progress',
      `exam attempt ${attempt.id} is in progress`,
    );
  }
}

/** A null `studentId` covers the whole account. A repeated request returns the pending one. */
export function requestDeletion(
  database: PooledDatabase,
  accountId: string,
  studentId: string | null,
  now: Date,
): Promise<DeletionRequestRow> {
  return runTransaction(database, async transaction => {
    await lockAccount(transaction, accountId);
    const pendingRequests = await listPendingDeletions(transaction, accountId);
    const existingRequest = pendingRequests.find(
      request => request.studentId === studentId,
    );
    if (existingRequest) {
      return existingRequest;
    }
    await assertNoRunningExam(
      transaction,
      await listCoveredStudentIds(transaction, accountId, studentId),
      now,
    );
    const request = await transaction
      .insert(deletionRequests)
      .values({
        scope: studentId ? 'student' : 'account',
        accountId,
        studentId,
        receiptCode: generateReceiptCode(),
        requestedAt: now,
        dueAt: addDays(now, DELETION_DUE_DAYS),
      })
      .returning()
      .then(getFirstRow);
    await linkPendingDeletions(transaction, accountId);
    if (request.scope === 'account') {
      await endAllAccountSessions(transaction, accountId);
    }
    return request;
  });
}

export function withdrawDeletion(
  database: PooledDatabase,
  accountId: string,
  requestId: string,
  now: Date,
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockAccount(transaction, accountId);
    const pendingRequests = await listPendingDeletions(transaction, accountId);
    if (!pendingRequests.some(request => request.id === requestId)) {
      throw new NotFoundError('pending deletion request', requestId);
    }
    await closeDeletionRequests(
      transaction,
      eq(deletionRequests.id, requestId),
      'withdrawn',
      now,
    );
    await linkPendingDeletions(transaction, accountId);
  });
}

export async function loadDeletionByReceipt(
  database: Database,
  receiptCode: string,
): Promise<DeletionRequestRow> {
  const [request] = await database
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.receiptCode, receiptCode));
  if (!request) {
    throw new ValidationError(
      [{ field: 'receiptCode', message: 'matches no deletion request' }],
      'unknown_receipt',
    );
  }
  return request;
}
