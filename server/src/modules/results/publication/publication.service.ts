import { and, eq } from 'drizzle-orm';
import type { Database } from '../../../db/database.ts';
import {
  enrolments,
  examSessions,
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
import { countPendingChanges, hasChanges } from './pendingChanges.ts';
import { isPreviewStale } from './previewStaleness.ts';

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

async function findReusablePreview(
  transaction: Database,
  session: StaffExamSession,
): Promise<ResultVersionRow | undefined> {
  const [preview] = await transaction
    .select()
    .from(resultVersions)
    .where(buildPreviewCondition(session.id));
  return preview && !(await isPreviewStale(transaction, session, preview))
    ? preview
    : undefined;
}

/** It does nothing when the changes were published or undone after the request. */
export async function republishResults(
  transaction: Database,
  actor: Actor,
  sessionPaper: SessionPaper,
  reason: string | null,
): Promise<void> {
  const { sessionId, paperId } = sessionPaper;
  const session = await lockExamSession(transaction, sessionId, actor.now);
  if (!hasChanges(await countPendingChanges(transaction, sessionId))) {
    return;
  }
  const preview =
    (await findReusablePreview(transaction, session)) ??
    (await calculatePreview(transaction, sessionId, paperId, actor.now));
  await publishPreview(transaction, actor, sessionPaper, preview, reason);
}
