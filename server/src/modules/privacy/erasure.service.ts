import { eq, inArray, or } from 'drizzle-orm';
import { runTransaction, type Database } from '../../db/database.ts';
import {
  accounts,
  attempts,
  auditEntries,
  codeChallenges,
  deletionRequests,
  enrolments,
  examSessions,
  replacedDevices,
  students,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FileStorage } from '../../gateways/fileStorage.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { eraseProctoringData } from '../proctoring/retention.ts';
import { removeFromMockCohorts } from '../results/analysis/mockCohort.ts';
import { closeDeletionRequests } from './deletion.queries.ts';
import { listCoveredStudentIds } from './deletion.service.ts';

function getIds(rows: { id: string }[]): string[] {
  return rows.map(row => row.id);
}

/** Keeps the chosen options of published exam attempts, so that a regrade leaves other students' ranks unchanged. */
async function anonymizePublishedAttempts(
  transaction: Database,
  studentIds: string[],
): Promise<void> {
  // FOR SHARE waits for a publication in progress, which would rank an attempt that is about to be deleted.
  const startedEnrolments = await transaction
    .select({
      id: enrolments.id,
      resultsPublishedAt: examSessions.resultsPublishedAt,
    })
    .from(enrolments)
    .innerJoin(attempts, eq(attempts.enrolmentId, enrolments.id))
    .innerJoin(examSessions, eq(examSessions.id, enrolments.sessionId))
    .where(inArray(enrolments.studentId, studentIds))
    .for('share', { of: examSessions });
  const enrolmentIds = getIds(
    startedEnrolments.filter(enrolment => enrolment.resultsPublishedAt),
  );
  await transaction
    .update(attempts)
    .set({ studentId: null, deviceId: null, deviceModel: null })
    .where(inArray(attempts.enrolmentId, enrolmentIds));
  await transaction
    .update(enrolments)
    .set({ studentId: null, school: null, city: null })
    .where(inArray(enrolments.id, enrolmentIds));
}

async function eraseStudents(
  transaction: Database,
  fileStorage: FileStorage,
  studentIds: string[],
): Promise<void> {
  const attemptIds = getIds(
    await transaction
      .select({ id: attempts.id })
      .from(attempts)
      .where(inArray(attempts.studentId, studentIds)),
  );
  const enrolmentIds = getIds(
    await transaction
      .select({ id: enrolments.id })
      .from(enrolments)
      .where(inArray(enrolments.studentId, studentIds)),
  );

  await anonymizePublishedAttempts(transaction, studentIds);
  await transaction
    .update(auditEntries)
    .set({ targetId: null, studentId: null, details: {} })
    .where(
      or(
        inArray(auditEntries.studentId, studentIds),
        inArray(auditEntries.targetId, [
          ...studentIds,
          ...attemptIds,
          ...enrolmentIds,
        ]),
      ),
    );
  await eraseProctoringData(transaction, fileStorage, attemptIds);
  await removeFromMockCohorts(transaction, studentIds);
  await transaction
    .delete(replacedDevices)
    .where(inArray(replacedDevices.attemptId, attemptIds));
  await transaction
    .delete(attempts)
    .where(inArray(attempts.studentId, studentIds));
  await transaction
    .delete(enrolments)
    .where(inArray(enrolments.studentId, studentIds));
  await transaction.delete(students).where(inArray(students.id, studentIds));
}

/** A failure of the file storage rolls the transaction back, so the request stays pending and can be completed again. */
export function completeDeletion(
  { database, fileStorage }: Dependencies,
  actor: Actor,
  requestId: string,
): Promise<void> {
  const isRequest = eq(deletionRequests.id, requestId);
  return runTransaction(database, async transaction => {
    // The request is read after the account is locked, so that a concurrent withdrawal is seen.
    const [account] = await transaction
      .select()
      .from(accounts)
      .where(
        inArray(
          accounts.id,
          transaction
            .select({ id: deletionRequests.accountId })
            .from(deletionRequests)
            .where(isRequest),
        ),
      )
      .for('update');
    const [request] = await transaction
      .select()
      .from(deletionRequests)
      .where(isRequest);
    if (!request) {
      throw new NotFoundError('deletion request', requestId);
    }
    if (!account || request.status !== 'pending') {
      throw new ConflictError(
        'deletion_not_pending',
        `deletion request ${requestId} is ${request.status}`,
      );
    }

    await eraseStudents(
      transaction,
      fileStorage,
      await listCoveredStudentIds(transaction, account.id, request.studentId),
    );
    if (request.scope === 'account') {
      await closeDeletionRequests(
        transaction,
        eq(deletionRequests.accountId, account.id),
        'completed',
        actor.now,
      );
      await transaction
        .delete(codeChallenges)
        .where(eq(codeChallenges.identifier, account.identifier));
      await transaction.delete(accounts).where(eq(accounts.id, account.id));
    } else {
      await closeDeletionRequests(
        transaction,
        isRequest,
        'completed',
        actor.now,
      );
    }
    await recordAudit(transaction, actor, {
      action: 'deletionRequest.completed',
      targetId: requestId,
      details: { scope: request.scope },
    });
  });
}
