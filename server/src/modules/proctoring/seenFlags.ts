import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { reviewViews } from '../../db/schema/index.ts';
import type { AttemptReview } from './review.schemas.ts';

type SeenFlags = Pick<
  typeof reviewViews.$inferSelect,
  'seenFlagCounts' | 'seenLateUploadAt'
>;

function toSeenFlags({ flags, lateUpload }: AttemptReview): SeenFlags {
  return {
    seenFlagCounts: Object.fromEntries(
      flags.map(({ type, count }) => [type, count]),
    ),
    seenLateUploadAt: lateUpload?.receivedAt ?? null,
  };
}

export async function saveSeenFlags(
  database: Database,
  reviewerId: string,
  review: AttemptReview,
): Promise<void> {
  const seenFlags = toSeenFlags(review);
  await database
    .insert(reviewViews)
    .values({ attemptId: review.attemptId, reviewerId, ...seenFlags })
    .onConflictDoUpdate({
      target: [reviewViews.attemptId, reviewViews.reviewerId],
      set: seenFlags,
    });
}

/** The flags at the reviewer's latest view. A reviewer who never opened the attempt decides on those of `currentReview`. */
export async function loadSeenFlags(
  database: Database,
  reviewerId: string,
  currentReview: AttemptReview,
): Promise<SeenFlags> {
  const { seenFlagCounts, seenLateUploadAt } = reviewViews;
  const [seenFlags] = await database
    .select({ seenFlagCounts, seenLateUploadAt })
    .from(reviewViews)
    .where(
      and(
        eq(reviewViews.attemptId, currentReview.attemptId),
        eq(reviewViews.reviewerId, reviewerId),
      ),
    );
  return seenFlags ?? toSeenFlags(currentReview);
}
