import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import { windowEndSql } from '../exams/sessions.queries.ts';
import type { PaperKind } from '../papers/papers.schemas.ts';
import type { Overview } from './overview.schemas.ts';

/** An exam paper counts when it is the shown session's own, or is not scheduled yet. */
function buildPaperReadinessSql(kind: PaperKind): SQL {
  return sql`(
    select json_build_object('id', id, 'isPublished', published_at is not null)
    from papers
    where exam_id = exams.id and class_level = class.level and kind = ${kind} and (session_id is null or session_id = session.id)
    order by session_id nulls last, published_at is null, created_at desc
    limit 1
  )`;
}

function selectReadiness(
  database: Database,
  now: Date,
): Promise<Overview['readiness']> {
  return queryRows(
    database,
    sql`select exams.id as "examId", class.level as "classLevel",
      exists (select from syllabi where exam_id = exams.id and class_level = class.level and sections <> '[]') as "hasSyllabus",
      ${buildPaperReadinessSql('sample')} as sample,
      ${buildPaperReadinessSql('mock')} as mock,
      ${buildPaperReadinessSql('exam')} as paper,
      session.id as "sessionId", session.starts_at as "sessionStartsAt", coalesce(session.has_ended, false) as "hasSessionEnded",
      exists (select from papers where session_id = session.id) as "sessionHasPaper"
    from exams
    cross join generate_series(exams.min_class::integer, exams.max_class) as class(level)
    left join lateral (
      select id, starts_at, ${windowEndSql} <= ${now} as has_ended
      from exam_sessions
      where exam_id = exams.id and class_level = class.level
      order by has_ended, abs(extract(epoch from starts_at - ${now}))
      limit 1
    ) as session on true
    order by exams.display_order, class.level`,
  );
}

function selectWaitingSessions(
  database: Database,
  now: Date,
): Promise<Overview['waitingSessions']> {
  return queryRows(
    database,
    sql`select exam_sessions.id, exams.title as "examTitle", exam_sessions.class_level as "classLevel",
      starts_at as "startsAt", results_at as "resultsAt",
      case
        when papers.id is null then 'paperMissing'
        when papers.published_at is null then 'paperUnpublished'
        else 'resultsHeld'
      end as cause
    from exam_sessions
    join exams on exams.id = exam_sessions.exam_id
    left join papers on papers.session_id = exam_sessions.id
    where results_published_at is null and (results_held or (papers.published_at is null and ${now} < ${windowEndSql}))
    order by starts_at, exams.display_order, exam_sessions.class_level`,
  );
}

export async function loadOverview(
  database: Database,
  now: Date,
): Promise<Overview> {
  const totals = await queryRows<
    Omit<Overview, 'readiness' | 'waitingSessions'>
  >(
    database,
    sql`select (select count(*) from students) as "studentCount",
      (select count(*) from enrolments where status = 'enrolled') as "upcomingEnrolmentCount",
      (select count(*) from attempts where status = 'inProgress' and deadline > ${now} and enrolment_id is not null) as "attemptsInProgressCount",
      (select count(*) from papers where published_at is null) as "draftPaperCount",
      count(*) as "pendingDeletionCount", min(requested_at) as "oldestDeletionRequestedAt"
    from deletion_requests
    where status = 'pending'`,
  );
  return {
    ...getFirstRow(totals),
    readiness: await selectReadiness(database, now),
    waitingSessions: await selectWaitingSessions(database, now),
  };
}
