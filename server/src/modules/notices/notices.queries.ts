import { definePreparedQuery } from '../../db/database.ts';
import { IS_IN_AUDIENCE_SQL } from './audience.ts';
import type { Notice } from './notices.schemas.ts';

/** The notices of student $1 at instant $2. A new student starts with those of the last 30 days. */
const STUDENT_NOTICES_SQL = `
  from students
  join notices on notices.published_at between students.created_at - interval '30 days' and $2
  left join notice_reads on notice_reads.student_id = students.id and notice_reads.notice_id = notices.id
  where students.id = $1 and ${IS_IN_AUDIENCE_SQL}`;

const NOTICE_COLUMNS_SQL = `
  notices.id, notices.kind, notices.title, notices.body, notices.hindi, notices.exam_id as "examId",
  notices.published_at as "publishedAt", notice_reads.read_at is not null as "isRead",
  (select json_build_object('code', code, 'title', title) from exams where exams.id = notices.exam_id) as exam,
  (
    select attempts.id from enrolments
    join attempts on attempts.enrolment_id = enrolments.id
    where notices.result_version_id is not null
      and enrolments.student_id = students.id and enrolments.session_id = notices.session_id
  ) as "attemptId"`;

export const selectNoticePage = definePreparedQuery<
  [studentId: string, now: Date, limit: number, offset: number],
  Notice
>(
  'select_notice_page',
  `select ${NOTICE_COLUMNS_SQL} ${STUDENT_NOTICES_SQL}
   order by notices.published_at desc, notices.sequence_number desc
   limit $3 offset $4`,
);

export const selectNotice = definePreparedQuery<
  [studentId: string, now: Date, noticeId: string],
  Notice
>(
  'select_notice',
  `select ${NOTICE_COLUMNS_SQL} ${STUDENT_NOTICES_SQL} and notices.id = $3`,
);

export const selectUnreadCount = definePreparedQuery<
  [studentId: string, now: Date],
  { unreadCount: number }
>(
  'select_unread_notice_count',
  `select count(*) as "unreadCount" ${STUDENT_NOTICES_SQL} and notice_reads.read_at is null`,
);

/** A null `noticeId` marks all of the student's notices. */
export const insertNoticeReads = definePreparedQuery<
  [studentId: string, now: Date, noticeId: string | null]
>(
  'insert_notice_reads',
  `insert into notice_reads (student_id, notice_id, read_at)
   select students.id, notices.id, $2::timestamptz ${STUDENT_NOTICES_SQL} and ($3::uuid is null or notices.id = $3)
   on conflict do nothing`,
);
