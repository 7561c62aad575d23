import { subSeconds } from 'date-fns';
import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { loadStaffExamSession } from '../exams/sessions.queries.ts';
import type { StaffExamSession } from '../exams/sessions.schemas.ts';
import { buildSearchCondition } from '../students/students.admin.service.ts';
import {
  candidateStatusSchema,
  type Candidate,
  type CandidateFilter,
  type MonitorCounts,
} from './monitor.schemas.ts';

/** Three missed heartbeats. */
const DISCONNECTED_AFTER_SECONDS = 90;

/** A row per enrolment. Its status does not wait for the auto-submit and absence jobs. */
function buildCandidatesSql(session: StaffExamSession, now: Date): SQL {
  return sql`(
    select enrolments.id as "enrolmentId", enrolments.student_id as "studentId", enrolments.extra_minutes as "extraMinutes",
      attempts.id as "attemptId", deadline, last_seen_at as "lastSeenAt", submitted_at as "submittedAt",
      submit_reason as "submitReason", device_model as "deviceModel",
      (proctor_counters.last_flagged_at is not null or late_upload_at is not null) as flagged,
      case
        when attempts.id is null then ${now < session.windowEndsAt ? 'notStarted' : 'absent'}
        when attempts.status <> 'inProgress' or deadline <= ${now} then 'submitted'
        when last_seen_at < ${subSeconds(now, DISCONNECTED_AFTER_SECONDS)} then 'disconnected'
        else 'inProgress'
      end as status
    from enrolments
    left join attempts on attempts.enrolment_id = enrolments.id and attempts.paper_id = ${session.paper?.id ?? null}
    left join proctor_counters on proctor_counters.attempt_id = attempts.id and proctor_counters.last_flagged_at is not null
    where enrolments.session_id = ${session.id}
  ) as candidates`;
}

export async function countCandidates(
  database: Database,
  sessionId: string,
  now: Date,
): Promise<MonitorCounts> {
  const session = await loadStaffExamSession(database, sessionId, now);
  const rows = await queryRows<Omit<MonitorCounts, 'serverTime'>>(
    database,
    sql`select count(*) as enrolled,
      count(*) filter (where status = 'notStarted') as "notStarted",
      count(*) filter (where status = 'inProgress') as "inProgress",
      count(*) filter (where status = 'disconnected') as disconnected,
      count(*) filter (where status = 'submitted') as submitted,
      count(*) filter (where status = 'absent') as absent,
      count(*) filter (where flagged) as flagged
    from ${buildCandidatesSql(session, now)}`,
  );
  return { ...getFirstRow(rows), serverTime: now };
}

/** Excludes the other statuses, because for an equality the planner expects few rows and looks each student up separately. */
function buildStatusCondition(status: CandidateFilter['status']): SQL {
  const otherStatuses = candidateStatusSchema.options.filter(
    option => option !== status,
  );
  return status === 'flagged'
    ? sql`flagged`
    : sql`status <> all(${sql.param(otherStatuses)})`;
}

export async function listCandidates(
  database: Database,
  sessionId: string,
  { status, search, ...page }: CandidateFilter,
  now: Date,
): Promise<Page<Candidate>> {
  const session = await loadStaffExamSession(database, sessionId, now);
  return loadPage(page, (limit, offset) =>
    queryRows<Candidate>(
      database,
      sql`select page.*,
        (select identifier from accounts where id = page.account_id) as identifier,
        (select count(chosen_index) from responses where attempt_id = page."attemptId") as "answeredCount"
      from (
        select * from (
          select candidates.*, students.account_id, students.name, students.school, students.city, students.state
          from ${buildCandidatesSql(session, now)}
          join students on students.id = candidates."studentId"
          left join accounts on accounts.id = students.account_id
          where ${status ? buildStatusCondition(status) : sql`true`} and ${search ? buildSearchCondition(search) : sql`true`}
          -- Hides the limit from the planner, which would otherwise look up every student in name order for a rare status.
          offset 0
        ) as matches
        order by name, "studentId"
        limit ${limit} offset ${offset}
      ) as page
      order by name, "studentId"`,
    ),
  );
}
