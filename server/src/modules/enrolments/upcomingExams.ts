import { z } from 'zod';
import { definePreparedQuery } from '../../db/database.ts';

export const upcomingExamSchema = z
  .object({
    enrolmentId: z.uuid(),
    studentId: z.uuid(),
    examTitle: z.string(),
    startsAt: z.date(),
  })
  .meta({ id: 'UpcomingExam' });

export const selectUpcomingExams = definePreparedQuery<
  [accountId: string, now: Date],
  z.input<typeof upcomingExamSchema>
>(
  'select_upcoming_exams',
  `select enrolments.id as "enrolmentId", students.id as "studentId", exams.title as "examTitle", starts_at as "startsAt"
   from students
   join enrolments on enrolments.student_id = students.id
   join exam_sessions on exam_sessions.id = enrolments.session_id
   join exams on exams.id = exam_sessions.exam_id
   where students.account_id = $1 and students.deletion_request_id is null and starts_at > $2
   order by starts_at, students.sequence_number`,
);
