import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../../db/database.ts';
import { buildEarlierScoreSql } from '../../attempts/lateUpload.ts';
import { hasUnseenLateUploadSql } from '../../proctoring/review.queries.ts';
import {
  buildLatestMarkingsSql,
  buildVersionMarkingsSql,
} from '../markings.ts';
import type {
  PendingChanges,
  PendingRepublication,
} from '../results.admin.schemas.ts';

const NO_CHANGES: PendingChanges = {
  correctionCount: 0,
  verdictCount: 0,
  restoredAttemptCount: 0,
};

/** For the row of `result_versions` in scope: the clearances that accept a raised score which it withholds, or no longer accept one. */
const changedClearanceCountSql = sql`(
  select count(*)
  from attempt_results
  join review_verdicts using (attempt_id)
  join attempts on attempts.id = attempt_id
  where version_id = result_versions.id and late_answers is not null and verdict = 'cleared' and not is_disqualified
    and is_under_review <> (
      ${hasUnseenLateUploadSql}
      and attempt_results.score > ${buildEarlierScoreSql(buildVersionMarkingsSql(sql`result_versions.id`))}
    )
)`;

/** Compares each selected version with the present keys, verdicts and late answers. It reads only those rows, not the cohort. */
function selectChanges(
  database: Database,
  versionFilter: SQL,
): Promise<PendingRepublication[]> {
  return queryRows<PendingRepublication>(
    database,
    sql`
      with changed_disqualifications as materialized (
        select version_id, count(*)
        from review_verdicts
        join attempt_results using (attempt_id)
        where is_disqualified <> (verdict = 'disqualified')
        group by version_id
      )
      select papers.session_id as "sessionId", exams.title as "examTitle", papers.class_level as "classLevel",
        coalesce(changed_disqualifications.count, 0) + ${changedClearanceCountSql} as "verdictCount",
        (
          select count(*)
          from (${buildLatestMarkingsSql(sql`papers.id`)}) as latest
          join question_results as applied on applied.question_id = latest."questionId"
          where applied.version_id = result_versions.id
            and (applied.rule, applied.accepted_indexes) <> (latest.rule, latest."acceptedIndexes")
        ) as "correctionCount",
        (
          select count(*)
          from attempt_results
          where version_id = result_versions.id and late_answers is not null and exists (
            select from responses
            where responses.attempt_id = attempt_results.attempt_id
              and late_answers -> question_id::text <> coalesce(to_jsonb(chosen_index), 'null')
          )
        ) as "restoredAttemptCount"
      from result_versions
      join papers on papers.session_id = result_versions.session_id
      join exams on exams.id = papers.exam_id
      left join changed_disqualifications on changed_disqualifications.version_id = result_versions.id
      where ${versionFilter}
      order by exams.display_order, papers.class_level`,
  );
}

export function hasChanges({
  correctionCount,
  verdictCount,
  restoredAttemptCount,
}: PendingChanges): boolean {
  return correctionCount + verdictCount + restoredAttemptCount > 0;
}

/** The changes that a republication would apply. There are none before the first publication. */
export async function countPendingChanges(
  database: Database,
  sessionId: string,
): Promise<PendingChanges> {
  const [changes] = await selectChanges(
    database,
    sql`result_versions.session_id = ${sessionId} and is_current`,
  );
  return changes ?? NO_CHANGES;
}

export async function hasChangesSinceVersion(
  database: Database,
  versionId: string,
): Promise<boolean> {
  return (
    await selectChanges(database, sql`result_versions.id = ${versionId}`)
  ).some(hasChanges);
}

export async function listPendingRepublications(
  database: Database,
): Promise<PendingRepublication[]> {
  return (await selectChanges(database, sql`is_current`)).filter(hasChanges);
}
