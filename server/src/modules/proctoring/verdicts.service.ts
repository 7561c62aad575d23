import { runTransaction, type PooledDatabase } from '../../db/database.ts';
import { reviewVerdicts } from '../../db/schema/index.ts';
import { ConflictError } from '../../http/errors.ts';
import { restoreEarlierAnswers } from '../attempts/lateUpload.ts';
import { recordAudit } from '../audit/recordAudit.ts';
import { loadAttemptReview, type Reviewer } from './attemptReview.service.ts';
import type { AttemptReview, VerdictBody } from './review.schemas.ts';
import { loadSeenFlags } from './seenFlags.ts';

/**
 * Replaces any earlier verdict. A cleared attempt stays pending when it has a flag that the reviewer has not seen.
 * Published results change only when they are republished.
 */
export function saveVerdict(
  database: PooledDatabase,
  reviewer: Reviewer,
  attemptId: string,
  { verdict, reason }: VerdictBody,
): Promise<AttemptReview> {
  return runTransaction(database, async transaction => {
    const review = await loadAttemptReview(transaction, attemptId);
    const values = {
      verdict,
      reason,
      reviewerId: reviewer.staff.id,
      reviewedAt: reviewer.now,
      ...(await loadSeenFlags(transaction, reviewer.staff.id, review)),
    };
    await transaction
      .insert(reviewVerdicts)
      .values({ attemptId, ...values })
      .onConflictDoUpdate({ target: reviewVerdicts.attemptId, set: values });
    await recordAudit(transaction, reviewer, {
      action: `attempt.${verdict}`,
      targetId: attemptId,
      studentId: review.studentId,
      details: { reason },
    });
    return loadAttemptReview(transaction, attemptId);
  });
}

/** Discards the answer changes that arrived after the grace period, and rescores the attempt. The reviewer must have seen them all. */
export function discardLateUpload(
  database: PooledDatabase,
  reviewer: Reviewer,
  attemptId: string,
  reason: string,
): Promise<AttemptReview> {
  return runTransaction(database, async transaction => {
    const review = await loadAttemptReview(transaction, attemptId);
    if (!review.lateUpload?.changedAnswerCount) {
      throw new ConflictError(
        'no_late_upload',
        `attempt ${attemptId} has no late answer changes`,
      );
    }
    const { seenLateUploadAt } = await loadSeenFlags(
      transaction,
      reviewer.staff.id,
      review,
    );
    await restoreEarlierAnswers(transaction, attemptId);
    // The restoration has locked the attempt, so no upload can follow this check.
    const restoredReview = await loadAttemptReview(transaction, attemptId);
    if (
      restoredReview.lateUpload?.receivedAt.getTime() !==
      seenLateUploadAt?.getTime()
    ) {
      throw new ConflictError(
        'late_upload_changed',
        `attempt ${attemptId} received a late upload after reviewer ${reviewer.staff.id} opened it`,
      );
    }
    await recordAudit(transaction, reviewer, {
      action: 'attempt.answersRestored',
      targetId: attemptId,
      studentId: review.studentId,
      details: {
        reason,
        previousScore: review.score,
        score: review.lateUpload.earlierScore,
      },
    });
    return restoredReview;
  });
}
