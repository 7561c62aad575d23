import { definePreparedQuery } from '../../db/database.ts';
import type { ResultStats, Standing } from './results.schemas.ts';

/** The result of a finalized mock, or the published result of an exam attempt that is not disqualified. */
export interface ReleasedResult
  extends
    Standing,
    Pick<
      ResultStats,
      | 'attemptId'
      | 'paperId'
      | 'sessionId'
      | 'examId'
      | 'examCode'
      | 'examTitle'
      | 'kind'
      | 'title'
      | 'classLevel'
      | 'takenAt'
      | 'timeUsedSec'
      | 'score'
      | 'maxScore'
      | 'correct'
      | 'wrong'
      | 'resultVersion'
      | 'revision'
      | 'previousScore'
      | 'previousRankNational'
      | 'award'
      | 'isUnderReview'
    > {
  studentId: string;
  paperVersion: number;
  /** Null for a mock. */
  versionId: string | null;
  questionIndexes: number[] | null;
  lateAnswers: Record<string, number | null> | null;
}

/** Selects each `ReleasedResult` of the student whose id is `studentIdSql`. Every score and key that this module sends to a student passes through it. */
export function buildReleasedResultsSql(studentIdSql: string): string {
  return `
  select attempts.id as "attemptId", attempts.student_id as "studentId",
    papers.id as "paperId", papers.version as "paperVersion",
    papers.session_id as "sessionId", papers.kind, papers.class_level as "classLevel",
    exams.id as "examId", exams.code as "examCode", exams.title as "examTitle",
    case when papers.kind = 'exam' then exams.title else papers.title end as title,
    attempts.started_at as "takenAt", attempts.time_used_sec as "timeUsedSec",
    attempts.question_indexes as "questionIndexes",
    coalesce(published.score, attempts.score) as score, coalesce(published.max_score, mock.max_score) as "maxScore",
    coalesce(published.correct, mock.correct) as correct, coalesce(published.wrong, mock.wrong) as wrong,
    published.version_id as "versionId", published.version as "resultVersion", percentile, state, award,
    rank_national as "rankNational", rank_state as "rankState", rank_class as "rankClass",
    candidate_count as "cohortSizeNational", cohort_size_state as "cohortSizeState", cohort_size_class as "cohortSizeClass",
    coalesce(revision, 0) as revision, coalesce(is_under_review, false) as "isUnderReview",
    previous_score as "previousScore", previous_rank_national as "previousRankNational", late_answers as "lateAnswers"
  from attempts
  join papers on papers.id = attempts.paper_id
  join exams on exams.id = papers.exam_id
  left join mock_results as mock on mock.attempt_id = attempts.id
  left join lateral (select * from published_results where attempt_id = attempts.id limit 1) as published on true
  where attempts.student_id = ${studentIdSql} and (mock.attempt_id is not null or not published.is_disqualified)`;
}

export const RELEASED_RESULTS_SQL = buildReleasedResultsSql('$1');

function buildLatestResultsSql(partitionColumn: 'paperId' | 'examId'): string {
  return `
    select * from (
      select *, row_number() over (partition by "${partitionColumn}" order by "takenAt" desc, "attemptId") as recency
      from (${RELEASED_RESULTS_SQL}) as released
    ) as numbered
    where recency <= $2
    order by "takenAt" desc, "attemptId"`;
}

/** Newest first. */
export const selectLatestResultsPerPaper = definePreparedQuery<
  [studentId: string, countPerPaper: number],
  ReleasedResult
>('select_latest_results_per_paper', buildLatestResultsSql('paperId'));

/** Newest first. */
export const selectLatestResultsPerExam = definePreparedQuery<
  [studentId: string, countPerExam: number],
  ReleasedResult
>('select_latest_results_per_exam', buildLatestResultsSql('examId'));
