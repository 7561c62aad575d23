import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../../db/database.ts';
import { hasUnseenLateUploadSql } from '../../proctoring/review.queries.ts';
import { buildLatestMarkingsSql } from '../markings.ts';
import type {
  PendingChanges,
  PendingRepublication,
} from '../results.admin.schemas.ts';

const NO_CHANGES: PendingChanges = {
  correctionCount: 0,
  verdictCount: 0,
  restoredAttemptCount: 0,
};

/** Compares each selected version with the present keys, verdicts and late answers. It reads only those rows, not the cohort. */
function selectChanges(
  database: Database,
  versionFilter: SQL,
): Promise<PendingRepublication[]> {
  return queryRows<PendingRepublication>(
    database,
    sql`
      with changed_verdicts as materialized (
        select version_id, count(*)
        from review_verdicts
        join attempts on attempts.id = review_verdicts.attempt_id
        join attempt_results on attempt_results.attempt_id = attempts.id
        where is_disqualified <> (verdict = 'disqualified') or (is_under_review and not ${hasUnseenLateUploadSql})
        group by version_id
      )
      select papers.session_id as "sessionId", exams.title as "examTitle", papers.class_level as "classLevel",
        coalesce(changed_verdicts.count, 0) as "verdictCount",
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
      left join changed_verdicts on changed_verdicts.version_id = result_versions.id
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
