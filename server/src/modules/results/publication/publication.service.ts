import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import {
  enrolments,
  examSessions,
  resultRequests,
  resultVersions,
  type ResultVersionRow,
} from '../../../db/schema/index.ts';
import { finalizePaperAttempts } from '../../attempts/autoSubmit.ts';
import { recordAudit, type Actor } from '../../audit/recordAudit.ts';
import { lockExamSession } from '../../exams/sessions.queries.ts';
import type { StaffExamSession } from '../../exams/sessions.schemas.ts';
import { announceResults } from '../../notices/automaticNotices.ts';
import { buildPreviewCondition, calculatePreview } from './calculatePreview.ts';
import { copyScoresToAttempts } from './calculation.queries.ts';
import {
  countPendingChanges,
  hasChanges,
  hasChangesSinceVersion,
} from './pendingChanges.ts';

export interface SessionPaper {
  sessionId: string;
  paperId: string;
  title: string;
  classLevel: number;
}

/** A session that nobody started has no results. It stays unpublished, so that staff can still reschedule or cancel it. */
export function isPublicationDue(
  session: StaffExamSession,
  now: Date,
): boolean {
  return (
    session.hasAttempts &&
    !session.resultsPublishedAt &&
    !session.resultsHeld &&
    session.resultsAt <= now
  );
}

/** Makes a preview the version that students see. The caller has locked the session. */
async function publishPreview(
  transaction: Database,
  actor: Actor,
  { sessionId, title, classLevel }: SessionPaper,
  { id, version, candidateCount, changedCount }: ResultVersionRow,
  reason: string | null,
): Promise<void> {
  await copyScoresToAttempts(transaction, id);
  await transaction
    .update(resultVersions)
    .set({ isCurrent: false })
    .where(eq(resultVersions.sessionId, sessionId));
  await transaction
    .update(resultVersions)
    .set({
      isCurrent: true,
      publishedAt: actor.now,
      publisherId: actor.staff?.id,
      reason,
    })
    .where(eq(resultVersions.id, id));
  await announceResults(
    transaction,
    sessionId,
    { id, version, changedCount },
    actor.now,
  );
  await recordAudit(transaction, actor, {
    action: version === 1 ? 'results.published' : 'results.republished',
    targetId: sessionId,
    details: {
      title,
      classLevel,
      version,
      candidateCount,
      changedCount,
      reason,
    },
  });
}

/** The first publication. It does nothing when a hold or another publication committed before the lock was acquired. */
export async function publishResults(
  transaction: Database,
  sessionPaper: SessionPaper,
  now: Date,
): Promise<void> {
  const { sessionId, paperId } = sessionPaper;
  if (
    !isPublicationDue(await lockExamSession(transaction, sessionId, now), now)
  ) {
    return;
  }
  await finalizePaperAttempts(transaction, paperId, now);
  const preview = await calculatePreview(transaction, sessionId, paperId, now);
  await publishPreview(
    transaction,
    { staff: null, now },
    sessionPaper,
    preview,
    null,
  );
  await transaction
    .update(enrolments)
    .set({ status: 'resultPublished' })
    .where(
      and(
        eq(enrolments.sessionId, sessionId),
        eq(enrolments.status, 'submitted'),
      ),
    );
  await transaction
    .update(examSessions)
    .set({ resultsPublishedAt: now })
    .where(eq(examSessions.id, sessionId));
}

/**
 * The preview of a locked, published session, unless a key, a verdict or an answer has changed since its calculation began.
 * Every key correction requests a preview under the session's lock, even one that changes only the reason.
 */
async function findCurrentPreview(
  transaction: Database,
  sessionId: string,
): Promise<ResultVersionRow | undefined> {
  const [preview] = await transaction
    .select()
    .from(resultVersions)
    .where(buildPreviewCondition(sessionId));
  const previewRequestCount = await transaction.$count(
    resultRequests,
    and(
      eq(resultRequests.sessionId, sessionId),
      eq(resultRequests.kind, 'preview'),
    ),
  );
  const isCurrent =
    preview &&
    previewRequestCount === 0 &&
    !(await hasChangesSinceVersion(transaction, preview.id));
  return isCurrent ? preview : undefined;
}

/** It does nothing when the changes were published or undone after the request. */
export async function republishResults(
  transaction: Database,
  actor: Actor,
  sessionPaper: SessionPaper,
  reason: string | null,
): Promise<void> {
  const { sessionId, paperId } = sessionPaper;
  await lockExamSession(transaction, sessionId, actor.now);
  if (!hasChanges(await countPendingChanges(transaction, sessionId))) {
    return;
  }
  const preview =
    (await findCurrentPreview(transaction, sessionId)) ??
    (await calculatePreview(transaction, sessionId, paperId, actor.now));
  await publishPreview(transaction, actor, sessionPaper, preview, reason);
}
