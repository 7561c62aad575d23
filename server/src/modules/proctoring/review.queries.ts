import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import type {
  ReviewQueueItem,
  ReviewQueueQuery,
  ReviewSummary,
} from './review.schemas.ts';
import {
  FLAG_TYPES,
  SEVERITIES,
  SEVERITY_THRESHOLDS,
  type FlagCounts,
  type Severity,
} from './reviewFlags.ts';

const TOP_SCORE_COUNT = 100;

export type ReviewRow = Omit<ReviewQueueItem, 'flags'> &
  FlagCounts & { snapshotCount: number; expectedSnapshotCount: number };

export type ReviewCounts = Pick<
  ReviewSummary,
  'attemptCount' | 'flaggedCount' | 'pendingCount'
>;

/** The attempts of one session. */
export interface ReviewScope {
  paperId: string;
  proctored: boolean;
}

const studentNameSql = sql`(select name from students where students.id = student_id) as "studentName"`;

function buildSeverityCondition(severity: Severity): string {
  const conditions = FLAG_TYPES.flatMap(type => {
    const threshold = SEVERITY_THRESHOLDS[type][severity];
    return threshold === undefined ? [] : [`"${type}" >= ${threshold}`];
  });
  return conditions.join(' or ');
}

/** The index in `SEVERITIES` of an attempt's most severe flag, or null without a flag. */
const severityIndexSql = sql.raw(
  `case ${SEVERITIES.map((severity, index) => `when ${buildSeverityCondition(severity)} then ${index}`).join(' ')} end`,
);

/** Compares counts, not instants: a flag can be stored after a verdict although its request arrived first. */
const areFlagCountsSeenSql = sql.raw(
  FLAG_TYPES.map(
    type =>
      `"${type}" <= coalesce((seen_flag_counts -> '${type}')::integer, 0)`,
  ).join(' and '),
);

/** For a row of `attempts` that is left-joined to `review_verdicts`. */
export const hasUnseenLateUploadSql = sql`(late_upload_at is not null and late_upload_at is distinct from seen_late_upload_at)`;

/**
 * Defines `reviews`: a row per attempt, with a column per flag type. Attempts of deleted students are
 * left out. A snapshot is expected for each full minute used, so an attempt in progress expects none yet.
 */
function defineReviews(scopes: ReviewScope[]): SQL {
  const paperIds = scopes.map(({ paperId }) => paperId);
  const unproctoredPaperIds = scopes
    .filter(({ proctored }) => !proctored)
    .map(({ paperId }) => paperId);
  return sql`
    with flags as (
      select attempts.id as "attemptId", attempts.paper_id, attempts.student_id, attempts.score, attempts.submitted_at,
        attempts.late_upload_at, snapshots.*,
        coalesce(counters.multiple_faces_count, 0) as "multipleFaces",
        coalesce(counters.device_changed_count, 0) as "deviceChanged",
        coalesce(counters.app_backgrounded_count, 0) as "appBackgrounded",
        coalesce(counters.no_face_count, 0) as "noFace",
        coalesce(counters.camera_lost_count, 0) as "cameraLost",
        coalesce(counters.loud_audio_count, 0) as "loudAudio",
        (counters.shares_account is true)::integer as "sharedAccount",
        (attempts.late_upload_at is not null)::integer as "lateUpload",
        ("snapshotCount" * 2 < "expectedSnapshotCount")::integer as "silentClient"
      from attempts
      left join proctor_counters as counters on counters.attempt_id = attempts.id
      cross join lateral (
        select coalesce(counters.snapshot_count, 0) as "snapshotCount",
          case when attempts.paper_id = any(${sql.param(unproctoredPaperIds)}) then 0
            else coalesce(attempts.time_used_sec, 0) / 60
          end as "expectedSnapshotCount"
      ) as snapshots
      where attempts.paper_id = any(${sql.param(paperIds)}) and attempts.student_id is not null
    ), reviews as (
      select flags.*, severity_index,
        case
          when verdict = 'disqualified' then 'disqualified'
          when verdict is not null and ${areFlagCountsSeenSql} and not ${hasUnseenLateUploadSql}
            and ("silentClient" = 0 or submitted_at <= reviewed_at) then 'cleared'
          when severity_index is not null then 'pending'
          else 'unflagged'
        end as "reviewStatus"
      from flags
      left join review_verdicts on review_verdicts.attempt_id = flags."attemptId"
      cross join lateral (select ${severityIndexSql} as severity_index) as severity
    )`;
}

/** Returns a row for each paper that has attempts. */
export function countReviews(
  database: Database,
  scopes: ReviewScope[],
): Promise<(ReviewCounts & { paperId: string })[]> {
  return queryRows(
    database,
    sql`
      ${defineReviews(scopes)}
      select paper_id as "paperId", count(*) as "attemptCount", count(severity_index) as "flaggedCount",
        count(*) filter (where "reviewStatus" = 'pending') as "pendingCount"
      from reviews
      group by paper_id`,
  );
}

export async function countFlaggedTopScores(
  database: Database,
  scope: ReviewScope,
): Promise<number> {
  // A separate statement: only with the value known does the planner see that few attempts reach it.
  const thresholds = await queryRows<{ minScore: number | null }>(
    database,
    sql`
      select min(score) as "minScore" from (
        select score from attempts
        where paper_id = ${scope.paperId} and score is not null
        order by score desc limit ${TOP_SCORE_COUNT}
      ) as top_scores`,
  );
  const counts = await queryRows<{ count: number }>(
    database,
    sql`${defineReviews([scope])} select count(severity_index) from reviews where score >= ${getFirstRow(thresholds).minScore}`,
  );
  return getFirstRow(counts).count;
}

export function selectReviewQueue(
  database: Database,
  scope: ReviewScope,
  {
    status,
    flag,
    limit,
    offset,
  }: Pick<ReviewQueueQuery, 'status' | 'flag' | 'limit'> & { offset: number },
): Promise<ReviewRow[]> {
  const queueOrder = sql`order by severity_index, score desc nulls last, "attemptId"`;
  return queryRows<ReviewRow>(
    database,
    sql`
      ${defineReviews([scope])}, page as (
        select * from reviews
        where "reviewStatus" = ${status} and ${flag ? sql`${sql.identifier(flag)} > 0` : sql`true`}
        ${queueOrder} limit ${limit} offset ${offset}
      )
      select *, ${studentNameSql} from page ${queueOrder}`,
  );
}

export async function selectReview(
  database: Database,
  scope: ReviewScope,
  attemptId: string,
): Promise<ReviewRow> {
  const rows = await queryRows<ReviewRow>(
    database,
    sql`${defineReviews([scope])} select *, ${studentNameSql} from reviews where "attemptId" = ${attemptId}`,
  );
  return getFirstRow(rows);
}
