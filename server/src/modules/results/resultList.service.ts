import { definePreparedQuery, type Database } from '../../db/database.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { calculateAccuracy, groupItems } from './aggregation.ts';
import {
  RELEASED_RESULTS_SQL,
  selectLatestResultsPerExam,
} from './releasedResults.queries.ts';
import type {
  ExamProgress,
  ResultFilter,
  ResultSummary,
} from './results.schemas.ts';

const PROGRESS_POINT_COUNT = 8;

type ResultRow = Omit<ResultSummary, 'accuracy'> & {
  correct: number;
  wrong: number;
};

// Overdue attempts and closed windows are judged by $2, so the list does not wait for the periodic jobs.
const selectResultPage = definePreparedQuery<
  [
    studentId: string,
    now: Date,
    kind: string | null,
    limit: number,
    offset: number,
  ],
  ResultRow
>(
  'select_result_page',
  `with released as materialized (${RELEASED_RESULTS_SQL}), tests as (
    select "attemptId" as id, "attemptId", "sessionId", "examId", "examCode", "examTitle", kind, title, "takenAt",
      case when revision > 0 then 'revised' else 'published' end as status
    from released
    union all
    select coalesce(attempts.id, enrolments.id), attempts.id, exam_sessions.id, exams.id, exams.code, exams.title,
      'exam', exams.title, coalesce(attempts.started_at, starts_at),
      case
        when attempts.id is null then 'absent'
        when (select is_disqualified from published_results where attempt_id = attempts.id) then 'disqualified'
        when results_held then 'held'
        else 'awaiting'
      end
    from enrolments
    join exam_sessions on exam_sessions.id = enrolments.session_id
    join exams on exams.id = exam_sessions.exam_id
    left join attempts on attempts.enrolment_id = enrolments.id
    where enrolments.student_id = $1
      and not exists (select from released where "attemptId" = attempts.id)
      and case
        when attempts.id is null then starts_at + make_interval(mins => window_minutes) <= $2
        else attempts.status <> 'inProgress' or attempts.deadline <= $2
      end
  )
  select tests.*, results_at as "resultsAt", score, "maxScore", correct, wrong, percentile, state,
    "rankNational", "rankState", "rankClass", "cohortSizeNational", "cohortSizeState", "cohortSizeClass"
  from tests
  left join released using ("attemptId")
  left join exam_sessions on exam_sessions.id = tests."sessionId"
  where $3::paper_kind is null or tests.kind = $3
  order by tests."takenAt" desc, tests.id
  limit $4 offset $5`,
);

function toResultSummary(row: ResultRow): ResultSummary {
  return {
    ...row,
    accuracy: row.score === null ? null : calculateAccuracy(row),
  };
}

export function listResults(
  database: Database,
  studentId: string,
  { kind, ...page }: ResultFilter,
  now: Date,
): Promise<Page<ResultSummary>> {
  return loadPage(page, async (limit, offset) =>
    (
      await selectResultPage(
        database,
        studentId,
        now,
        kind ?? null,
        limit,
        offset,
      )
    ).map(toResultSummary),
  );
}

export async function listProgress(
  database: Database,
  studentId: string,
): Promise<ExamProgress[]> {
  const results = await selectLatestResultsPerExam(
    database,
    studentId,
    PROGRESS_POINT_COUNT,
  );
  return groupItems(results, ({ examId }) => examId).map(([, examResults]) => ({
    ...examResults[0],
    points: examResults
      .toReversed()
      .map(result => ({ ...result, accuracy: calculateAccuracy(result) })),
  }));
}
