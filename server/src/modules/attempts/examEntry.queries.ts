import { definePreparedQuery, type Database } from '../../db/database.ts';
import type { Schedule } from '../exams/schedule.ts';
import {
  ACTIVE_STUDENT_ID_SQL,
  requireStudentRow,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import type { RankedProfile } from './insertAttempt.ts';

/** An enrolment, with everything that starting its attempt needs. */
interface ExamEntry extends Schedule {
  student: RankedProfile;
  attemptId: string | null;
  paperId: string | null;
  isPaperFrozen: boolean;
  shuffleQuestions: boolean;
}

const selectExamEntry = definePreparedQuery<
  [accountSessionId: string, studentId: string | null, enrolmentId: string],
  ExamEntry
>(
  'select_exam_entry',
  `select attempts.id as "attemptId", papers.id as "paperId",
    papers.published_at is not null and papers.frozen_at is not null as "isPaperFrozen",
    papers.shuffle_questions as "shuffleQuestions",
    starts_at as "startsAt", window_minutes as "windowMinutes", exam_sessions.duration_minutes as "durationMinutes",
    exam_sessions.extra_minutes + enrolments.extra_minutes as "extraMinutes",
    json_build_object(
      'id', students.id, 'classLevel', students.class_level,
      'school', students.school, 'city', students.city, 'state', students.state
    ) as student
  from enrolments
  join students on students.id = enrolments.student_id
  join exam_sessions on exam_sessions.id = enrolments.session_id
  left join papers on papers.session_id = exam_sessions.id
  left join attempts on attempts.enrolment_id = enrolments.id
  where enrolments.student_id = (${ACTIVE_STUDENT_ID_SQL}) and enrolments.id = $3`,
);

export async function loadExamEntry(
  database: Database,
  requestedStudent: RequestedStudent,
  enrolmentId: string,
): Promise<ExamEntry> {
  const rows = await selectExamEntry(
    database,
    requestedStudent.accountSessionId,
    requestedStudent.studentId,
    enrolmentId,
  );
  return requireStudentRow(database, requestedStudent, rows, {
    name: 'enrolmentId',
    id: enrolmentId,
  });
}
