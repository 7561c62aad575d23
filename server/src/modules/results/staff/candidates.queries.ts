import { sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../../db/database.ts';
import { buildContainsPattern } from '../../../db/search.ts';
import { loadPage, type Page } from '../../../http/pagination.ts';
import type {
  CandidateFilter,
  CandidateResult,
} from '../results.admin.schemas.ts';
import { buildVersionCondition } from '../versionCondition.ts';
import { loadVersion } from './sessionResults.ts';

const SHOW_CONDITIONS: Record<CandidateFilter['show'], SQL> = {
  all: sql`true`,
  changed: sql`is_changed`,
  underReview: sql`is_under_review`,
  disqualified: sql`is_disqualified`,
};

/**
 * In rank order. Profiles are joined after the limit, so that skipped rows cost no look-ups.
 * `limit 1` keeps that join a look-up per row, where the planner would scan all attempts for each batch of an export.
 */
export function selectCandidateResults(
  database: Database,
  versionId: string,
  condition: SQL,
  limit: number,
  offset = 0,
): Promise<CandidateResult[]> {
  return queryRows<CandidateResult>(
    database,
    sql`
      select attempt_id as "attemptId", profile.*, page.state, page.score, correct, wrong, percentile, award,
        rank_national as "rankNational", rank_state as "rankState", rank_class as "rankClass",
        case when is_disqualified then 'disqualified' when is_under_review then 'underReview' else 'ranked' end as status,
        case when is_changed then previous_score end as "previousScore",
        case when is_changed then previous_rank_national end as "previousRankNational"
      from (
        select * from attempt_results
        where ${buildVersionCondition(versionId)} and ${condition}
        order by position
        limit ${limit} offset ${offset}
      ) as page
      cross join lateral (
        select students.id as "studentId", students.name as "studentName", enrolments.school, enrolments.city
        from attempts
        join enrolments on enrolments.id = attempts.enrolment_id
        left join students on students.id = attempts.student_id
        where attempts.id = page.attempt_id
        limit 1
      ) as profile
      order by position`,
  );
}

export async function listCandidateResults(
  database: Database,
  versionId: string,
  { search, show, ...page }: CandidateFilter,
): Promise<Page<CandidateResult>> {
  const { paperId } = await loadVersion(database, versionId);
  const matchesSearch = search
    ? sql`attempt_id in (
        select attempts.id from students
        join attempts on attempts.student_id = students.id
        where attempts.paper_id = ${paperId} and students.name ilike ${buildContainsPattern(search)}
      )`
    : sql`true`;
  return loadPage(page, (limit, offset) =>
    selectCandidateResults(
      database,
      versionId,
      sql`${SHOW_CONDITIONS[show]} and ${matchesSearch}`,
      limit,
      offset,
    ),
  );
}
