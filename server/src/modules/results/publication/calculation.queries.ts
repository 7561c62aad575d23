import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../../db/database.ts';
import type { ResultVersionRow } from '../../../db/schema/index.ts';
import { buildEarlierScoreSql } from '../../attempts/lateUpload.ts';
import { hasUnseenLateUploadSql } from '../../proctoring/review.queries.ts';
import { buildLatestMarkingsSql, type Marking } from '../markings.ts';

const MERIT_PERCENTILE = 90;

type CohortSummary = Pick<
  ResultVersionRow,
  | 'maxScore'
  | 'candidateCount'
  | 'disqualifiedCount'
  | 'underReviewCount'
  | 'scoreCounts'
  | 'correctCountVariance'
>;
type ChangeCounts = Pick<
  ResultVersionRow,
  'changedCount' | 'scoreRaisedCount' | 'scoreLoweredCount' | 'rankChangedCount'
>;

/** The ranked candidates who gave one response to one question. */
interface ResponseTotals {
  questionId: string;
  chosenIndex: number | null;
  count: number;
  scoreSum: number;
  timeSpentSec: number;
  visitorCount: number;
}

/** Analyzing gives the planner true row counts. With stale statistics for a new session, it chooses quadratic joins. */
async function createTemporaryTable(
  transaction: Database,
  name: string,
  query: SQL,
): Promise<void> {
  await queryRows(
    transaction,
    sql`create temporary table ${sql.identifier(name)} on commit drop as ${query}`,
  );
  await queryRows(transaction, sql`analyze ${sql.identifier(name)}`);
}

/** Scores the paper's closed attempts into the temporary tables `markings` and `scores`, which the other queries here read. */
export async function scorePaperAttempts(
  transaction: Database,
  paperId: string,
): Promise<void> {
  // The memory holds the hash tables and sorts of 200,000 attempts; a small sample is enough for the row counts.
  await queryRows(
    transaction,
    sql`set local work_mem = '96MB'; set local default_statistics_target = 10; set local jit = off`,
  );
  await createTemporaryTable(
    transaction,
    'markings',
    buildLatestMarkingsSql(paperId),
  );
  await createTemporaryTable(
    transaction,
    'options',
    sql`
      select "questionId" as question_id, (number - 1)::smallint as chosen_index,
        marks > 0 as is_correct, marks - "blankMarks" as marks_above_blank
      from markings, unnest("optionMarks") with ordinality as option (marks, number)
      where rule <> 'dropped'`,
  );
  await createTemporaryTable(
    transaction,
    'candidates',
    sql`
      select attempts.id as attempt_id, enrolments.state, enrolments.school_key,
        verdict is not distinct from 'disqualified' as is_disqualified,
        case when ${hasUnseenLateUploadSql} then ${buildEarlierScoreSql(sql`select * from markings`)} end as unreviewed_earlier_score,
        case when late_upload_at is not null then (
          select jsonb_object_agg(question_id, responses.chosen_index)
          from earlier_answers
          join responses using (attempt_id, question_id)
          where attempt_id = attempts.id
        ) end as late_answers
      from attempts
      join enrolments on enrolments.id = attempts.enrolment_id
      left join review_verdicts on review_verdicts.attempt_id = attempts.id
      where attempts.paper_id = ${paperId} and attempts.status <> 'inProgress'`,
  );
  await createTemporaryTable(
    transaction,
    'scores',
    sql`
      with answered as (
        select attempt_id, count(*) as answer_count,
          count(*) filter (where is_correct) as correct_count, sum(marks_above_blank) as marks_above_blank
        from candidates
        join responses using (attempt_id)
        join options using (question_id, chosen_index)
        group by attempt_id
      )
      select attempt_id, state, school_key, is_disqualified, late_answers, score,
        coalesce(correct_count, 0) as correct, coalesce(answer_count - correct_count, 0) as wrong,
        coalesce(score > unreviewed_earlier_score, false) and not is_disqualified as is_under_review
      from candidates
      left join answered using (attempt_id)
      cross join lateral (
        select (select sum("blankMarks") from markings) + coalesce(marks_above_blank, 0) as score
      ) as total`,
  );
}

export function selectAppliedMarkings(
  transaction: Database,
): Promise<Marking[]> {
  return queryRows<Marking>(transaction, sql`select * from markings`);
}

export async function selectCohortSummary(
  transaction: Database,
): Promise<CohortSummary> {
  const rows = await queryRows<CohortSummary>(
    transaction,
    sql`
      select (select sum("maxMarks") from markings) as "maxScore",
        count(*) filter (where not is_disqualified) as "candidateCount",
        count(*) filter (where is_disqualified) as "disqualifiedCount",
        count(*) filter (where is_under_review) as "underReviewCount",
        coalesce(var_pop(correct) filter (where not is_disqualified), 0) as "correctCountVariance",
        (
          select coalesce(jsonb_agg(score_count order by score), '[]')
          from (select score, count(*) from scores where not is_disqualified group by score) as score_count
        ) as "scoreCounts"
      from scores`,
  );
  return getFirstRow(rows);
}

export function selectResponseTotals(
  transaction: Database,
): Promise<ResponseTotals[]> {
  return queryRows<ResponseTotals>(
    transaction,
    sql`
      select question_id as "questionId", chosen_index as "chosenIndex", count(*), sum(score) as "scoreSum",
        sum(time_spent_sec) as "timeSpentSec", count(*) filter (where time_spent_sec > 0) as "visitorCount"
      from scores
      join responses using (attempt_id)
      where not is_disqualified
      group by question_id, chosen_index`,
  );
}

/**
 * Ranks `scores`, and compares each result with the published one.
 * A percentile counts as changed only when the one decimal that students see differs.
 */
export async function insertAttemptResults(
  transaction: Database,
  { id, candidateCount, maxScore }: ResultVersionRow,
): Promise<ChangeCounts> {
  const rows = await queryRows<ChangeCounts>(
    transaction,
    sql`
      with ranks as (
        select attempt_id,
          rank() over (order by score desc) as rank_national,
          rank() over (partition by state collate "C" order by score desc) as rank_state,
          count(*) over (partition by state collate "C") as cohort_size_state,
          rank() over (partition by school_key order by score desc) as rank_class,
          count(*) over (partition by school_key) as cohort_size_class
        from scores
        where not is_disqualified
      ), calculated as (
        select *, ${maxScore}::numeric as max_score,
          row_number() over (order by rank_national, attempt_id) as position,
          case
            when percentile >= ${MERIT_PERCENTILE} and not is_under_review then 'merit'
            when not is_disqualified then 'participation'
          end::certificate_award as award
        from scores
        left join ranks using (attempt_id)
        cross join lateral (
          select round(100 - (rank_national - 1) * 100.0 / nullif(${candidateCount}, 0), 7) as percentile
        ) as standing
      ), inserted as (
        insert into attempt_results (
          attempt_id, version_id, position, rank_national, rank_state, rank_class, cohort_size_state, cohort_size_class,
          correct, wrong, score, percentile, state, award, is_disqualified, is_under_review, late_answers,
          is_changed, revision, previous_score, previous_rank_national
        )
        select attempt_id, ${id}, next.position, next.rank_national, next.rank_state, next.rank_class,
          next.cohort_size_state, next.cohort_size_class, next.correct, next.wrong, next.score, next.percentile,
          next.state, next.award, next.is_disqualified, next.is_under_review, next.late_answers,
          differs, coalesce(previous.revision + differs::integer, 0),
          case when differs then previous.score else previous.previous_score end,
          case when differs then previous.rank_national else previous.previous_rank_national end
        from calculated as next
        left join published_results as previous using (attempt_id)
        cross join lateral (
          select (
            next.score, next.max_score, next.correct, next.wrong, trunc(next.percentile, 1),
            next.rank_national, next.rank_state, next.rank_class, next.award, next.is_under_review
          ) is distinct from (
            previous.score, previous.max_score, previous.correct, previous.wrong, trunc(previous.percentile, 1),
            previous.rank_national, previous.rank_state, previous.rank_class, previous.award, previous.is_under_review
          ) as differs
        ) as comparison
        returning is_changed, revision, score, previous_score, rank_national, previous_rank_national
      )
      select count(*) as "changedCount",
        count(*) filter (where score > previous_score) as "scoreRaisedCount",
        count(*) filter (where score < previous_score) as "scoreLoweredCount",
        count(*) filter (where revision > 0 and rank_national is distinct from previous_rank_national) as "rankChangedCount"
      from inserted
      where is_changed`,
  );
  return getFirstRow(rows);
}

export async function copyScoresToAttempts(
  transaction: Database,
  versionId: string,
): Promise<void> {
  await createTemporaryTable(
    transaction,
    'published_scores',
    sql`select attempt_id, score from attempt_results where version_id = ${versionId}`,
  );
  await queryRows(
    transaction,
    sql`
      update attempts set score = published_scores.score
      from published_scores
      where attempts.id = published_scores.attempt_id and attempts.score is distinct from published_scores.score`,
  );
}
