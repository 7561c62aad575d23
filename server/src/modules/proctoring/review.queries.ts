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
  'attemptCount' | 'flaggedCount' | 'pendingCount' | 'flaggedTopCount'
>;

/** The attempts of one session. */
export interface ReviewScope {
  paperId: string;
  proctored: boolean;
}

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

/**
 * Defines `reviews`: a row per attempt, with a column per flag type. Attempts of deleted students are
 * left out. A snapshot is expected for each full minute used, so an attempt in progress expects none yet.
 */
function defineReviews(
  { paperId, proctored }: ReviewScope,
  accountCondition: SQL = sql`true`,
): SQL {
  return sql`
    with candidates as not materialized (
      select attempts.*, students.account_id, students.name
      from attempts
      join students on students.id = attempts.student_id
      where attempts.paper_id = ${paperId} and ${accountCondition}
    ), shared_accounts as (
      select account_id from candidates group by account_id having count(*) > 1
    ), flags as (
      select candidates.id as "attemptId", candidates.name as "studentName", candidates.score, snapshots.*,
        greatest(counters.last_flagged_at, candidates.late_upload_at) as last_flagged_at,
        coalesce(counters.multiple_faces_count, 0) as "multipleFaces",
        coalesce(counters.device_changed_count, 0) as "deviceChanged",
        coalesce(counters.app_backgrounded_count, 0) as "appBackgrounded",
        coalesce(counters.no_face_count, 0) as "noFace",
        coalesce(counters.camera_lost_count, 0) as "cameraLost",
        coalesce(counters.loud_audio_count, 0) as "loudAudio",
        (candidates.late_upload_at is not null)::integer as "lateUpload",
        (shared_accounts.account_id is not null)::integer as "sharedAccount",
        ("snapshotCount" * 2 < "expectedSnapshotCount")::integer as "silentClient"
      from candidates
      left join proctor_counters as counters on counters.attempt_id = candidates.id
      left join shared_accounts on shared_accounts.account_id = candidates.account_id
      cross join lateral (
        select coalesce(counters.snapshot_count, 0) as "snapshotCount",
          case when ${proctored} then coalesce(candidates.time_used_sec, 0) / 60 else 0 end as "expectedSnapshotCount"
      ) as snapshots
    ), reviews as (
      select flags.*, severity_index,
        case
          when verdict = 'disqualified' then 'disqualified'
          when reviewed_at >= coalesce(last_flagged_at, reviewed_at) then 'cleared'
          when severity_index is not null then 'pending'
          else 'unflagged'
        end as "reviewStatus"
      from flags
      left join review_verdicts on review_verdicts.attempt_id = flags."attemptId"
      cross join lateral (select ${severityIndexSql} as severity_index) as severity
    )`;
}

export async function countReviews(
  database: Database,
  scope: ReviewScope,
): Promise<ReviewCounts> {
  const rows = await queryRows<ReviewCounts>(
    database,
    sql`
      ${defineReviews(scope)}, top_scores as (
        select score from attempts
        where paper_id = ${scope.paperId} and score is not null
        order by score desc limit ${TOP_SCORE_COUNT}
      )
      select count(*) as "attemptCount", count(severity_index) as "flaggedCount",
        count(*) filter (where "reviewStatus" = 'pending') as "pendingCount",
        count(severity_index) filter (where score >= (select min(score) from top_scores)) as "flaggedTopCount"
      from reviews`,
  );
  return getFirstRow(rows);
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
  return queryRows<ReviewRow>(
    database,
    sql`
      ${defineReviews(scope)}
      select * from reviews
      where "reviewStatus" = ${status} and ${flag ? sql`${sql.identifier(flag)} > 0` : sql`true`}
      order by severity_index, score desc nulls last, "attemptId"
      limit ${limit} offset ${offset}`,
  );
}

export async function selectReview(
  database: Database,
  {
    attemptId,
    accountId,
    ...scope
  }: ReviewScope & { attemptId: string; accountId: string },
): Promise<ReviewRow> {
  const rows = await queryRows<ReviewRow>(
    database,
    sql`${defineReviews(scope, sql`students.account_id = ${accountId}`)} select * from reviews where "attemptId" = ${attemptId}`,
  );
  return getFirstRow(rows);
}
