import { definePreparedQuery } from '../../db/database.ts';
import {
  RELEASED_RESULTS_SQL,
  type ReleasedResult,
} from '../results/releasedResults.queries.ts';
import type {
  ExportedAnswer,
  ExportedAttempt,
  ExportedEnrolment,
  ExportedNotice,
  ExportedProctorEvent,
} from './dataExport.schemas.ts';

export const selectExportedEnrolments = definePreparedQuery<
  [studentId: string],
  ExportedEnrolment
>(
  'select_exported_enrolments',
  `select exams.title as "examTitle", exam_sessions.class_level as "classLevel", starts_at as "startsAt",
     status, school, city, state
   from enrolments
   join exam_sessions on exam_sessions.id = enrolments.session_id
   join exams on exams.id = exam_sessions.exam_id
   where student_id = $1
   order by starts_at`,
);

export const selectExportedAttempts = definePreparedQuery<
  [studentId: string],
  ExportedAttempt
>(
  'select_exported_attempts',
  `select attempts.id, exams.title as "examTitle", papers.title as "paperTitle", papers.kind, attempts.status,
     started_at as "startedAt", submitted_at as "submittedAt", device_model as "deviceModel"
   from attempts
   join papers on papers.id = attempts.paper_id
   join exams on exams.id = papers.exam_id
   where student_id = $1
   order by started_at`,
);

/** Withholds an unpublished exam's text, so that a second device cannot read the paper during the exam. */
export const selectExportedAnswers = definePreparedQuery<
  [studentId: string],
  ExportedAnswer & { attemptId: string }
>(
  'select_exported_answers',
  `select attempt_id as "attemptId", questions.text as question, chosen_index as "chosenIndex",
     questions.options[chosen_index + 1] as "chosenOption",
     marked_for_review as "markedForReview", time_spent_sec as "timeSpentSec"
   from responses
   join attempts on attempts.id = responses.attempt_id
   join papers on papers.id = attempts.paper_id
   left join exam_sessions on exam_sessions.id = papers.session_id
   left join questions on questions.id = responses.question_id
     and (papers.kind = 'mock' or exam_sessions.results_published_at is not null)
   where student_id = $1
   order by responses.updated_at, questions.position`,
);

export const selectExportedProctorEvents = definePreparedQuery<
  [studentId: string],
  ExportedProctorEvent & { attemptId: string }
>(
  'select_exported_proctor_events',
  `select attempt_id as "attemptId", type, at, level, proctor_events.device_model as "deviceModel",
     file_key is not null as "hasPhoto"
   from proctor_events
   join attempts on attempts.id = proctor_events.attempt_id
   where student_id = $1
   order by at`,
);

/** The notices that the student has read, or of which the student is a stored recipient. */
export const selectExportedNotices = definePreparedQuery<
  [studentId: string],
  ExportedNotice
>(
  'select_exported_notices',
  `select title, published_at as "publishedAt", read_at as "readAt"
   from notices
   left join notice_reads on notice_reads.notice_id = notices.id and notice_reads.student_id = $1
   where read_at is not null or notices.id in (select notice_id from notice_recipients where student_id = $1)
   order by published_at`,
);

export const selectExportedResults = definePreparedQuery<
  [studentId: string],
  ReleasedResult
>('select_exported_results', RELEASED_RESULTS_SQL);
