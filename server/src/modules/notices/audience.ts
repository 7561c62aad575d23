/**
 * A condition on a row of `notices` and a row of `students`: whether the student receives the notice.
 * Announcements and results derive their audience, so publishing one writes no row per student.
 * HAVING keeps the planner off the index of a result version, for which its statistics may estimate one row.
 */
export const IS_IN_AUDIENCE_SQL = `
  case
    when notices.kind = 'announcement' then
      (notices.class_level is null or notices.class_level = students.class_level)
      and (notices.exam_id is null or exists (
        select from enrolments
        join exam_sessions on exam_sessions.id = enrolments.session_id
        where enrolments.student_id = students.id and exam_sessions.exam_id = notices.exam_id
      ))
    when notices.result_version_id is not null then exists (
      select from enrolments
      join attempts on attempts.enrolment_id = enrolments.id
      join attempt_results on attempt_results.attempt_id = attempts.id
      where enrolments.student_id = students.id and enrolments.session_id = notices.session_id
      having bool_or(attempt_results.version_id = notices.result_version_id and attempt_results.is_changed)
    )
    else exists (
      select from notice_recipients
      where notice_recipients.student_id = students.id and notice_recipients.notice_id = notices.id
    )
  end`;
