import { subDays } from 'date-fns';
import { and, eq, gt, inArray, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  attempts,
  examSessions,
  papers,
  proctorCounters,
  proctorEvents,
  reviewVerdicts,
  reviewViews,
  snapshotPurges,
} from '../../db/schema/index.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { FileStorage } from '../../gateways/fileStorage.ts';
import { SNAPSHOT_KEY_PREFIX } from './snapshots.service.ts';

/** Keeps one run under the job's one-minute period; 200,000 attempts take about seven hours. */
const MAX_ATTEMPTS_PER_RUN = 500;

async function deleteSnapshotFiles(
  fileStorage: FileStorage,
  attemptIds: string[],
): Promise<void> {
  for (const attemptId of attemptIds) {
    await fileStorage.deleteAll(SNAPSHOT_KEY_PREFIX + attemptId);
  }
}

/** Returns the number of attempts purged. Files go first, so the next run finds what a crash left. */
async function purgePaperSnapshots(
  { database, fileStorage }: Dependencies,
  paperId: string,
  maxAttemptCount: number,
): Promise<number> {
  const rows = await database
    .select({ id: attempts.id })
    .from(attempts)
    .innerJoin(proctorCounters, eq(proctorCounters.attemptId, attempts.id))
    .where(and(eq(attempts.paperId, paperId), gt(proctorCounters.fileCount, 0)))
    .limit(maxAttemptCount);
  const attemptIds = rows.map(({ id }) => id);

  await deleteSnapshotFiles(fileStorage, attemptIds);
  await database
    .update(proctorEvents)
    .set({ fileKey: null })
    .where(
      and(
        inArray(proctorEvents.attemptId, attemptIds),
        isNotNull(proctorEvents.fileKey),
      ),
    );
  await database
    .update(proctorCounters)
    .set({ fileCount: 0 })
    .where(inArray(proctorCounters.attemptId, attemptIds));
  return attemptIds.length;
}

/** Deletes the photos of sessions published at least `SNAPSHOT_RETENTION_DAYS` ago. The events stay. */
export async function deleteExpiredSnapshots(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const { config, database } = dependencies;
  const dueSessions = await database
    .select({ sessionId: examSessions.id, paperId: papers.id })
    .from(examSessions)
    .innerJoin(papers, eq(papers.sessionId, examSessions.id))
    .leftJoin(snapshotPurges, eq(snapshotPurges.sessionId, examSessions.id))
    .where(
      and(
        lte(
          examSessions.resultsPublishedAt,
          subDays(now, config.SNAPSHOT_RETENTION_DAYS),
        ),
        isNull(snapshotPurges.sessionId),
      ),
    );

  let remainingCount = MAX_ATTEMPTS_PER_RUN;
  for (const { sessionId, paperId } of dueSessions) {
    remainingCount -= await purgePaperSnapshots(
      dependencies,
      paperId,
      remainingCount,
    );
    if (remainingCount === 0) {
      return;
    }
    await database
      .insert(snapshotPurges)
      .values({ sessionId, completedAt: now })
      .onConflictDoNothing();
  }
}

/** For a completed deletion. A verdict stays without its reason, so that a disqualified attempt stays unranked. */
export async function eraseProctoringData(
  transaction: Database,
  fileStorage: FileStorage,
  attemptIds: string[],
): Promise<void> {
  await transaction
    .delete(proctorEvents)
    .where(inArray(proctorEvents.attemptId, attemptIds));
  const counters = await transaction
    .delete(proctorCounters)
    .where(inArray(proctorCounters.attemptId, attemptIds))
    .returning({ attemptId: proctorCounters.attemptId });
  await transaction
    .delete(reviewViews)
    .where(inArray(reviewViews.attemptId, attemptIds));
  await transaction
    .update(reviewVerdicts)
    .set({ reason: '', seenFlagCounts: {} })
    .where(inArray(reviewVerdicts.attemptId, attemptIds));
  await deleteSnapshotFiles(
    fileStorage,
    counters.map(({ attemptId }) => attemptId),
  );
}
