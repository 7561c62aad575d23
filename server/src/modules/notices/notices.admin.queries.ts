import { desc, eq, getTableColumns, lte, ne, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import { exams, notices } from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { IS_IN_AUDIENCE_SQL } from './audience.ts';
import type { Audience, NoticeFilter, StaffNotice } from './notices.schemas.ts';

function selectStaffNotices(
  database: Database,
  condition: SQL,
  now: Date,
  limit = 1,
  offset = 0,
): Promise<StaffNotice[]> {
  return database
    .select({
      ...getTableColumns(notices),
      exam: { code: exams.code, title: exams.title },
      isPublished: lte(notices.publishedAt, now).mapWith(Boolean),
    })
    .from(notices)
    .leftJoin(exams, eq(exams.id, notices.examId))
    .where(condition)
    .orderBy(desc(notices.publishedAt), desc(notices.sequenceNumber))
    .limit(limit)
    .offset(offset);
}

export function listStaffNotices(
  database: Database,
  filter: NoticeFilter,
  now: Date,
): Promise<Page<StaffNotice>> {
  const condition =
    filter.source === 'staff'
      ? eq(notices.kind, 'announcement')
      : ne(notices.kind, 'announcement');
  return loadPage(filter, (limit, offset) =>
    selectStaffNotices(database, condition, now, limit, offset),
  );
}

export async function loadStaffNotice(
  database: Database,
  noticeId: string,
  now: Date,
): Promise<StaffNotice> {
  const [notice] = await selectStaffNotices(
    database,
    eq(notices.id, noticeId),
    now,
  );
  if (!notice) {
    throw new NotFoundError('notice', noticeId);
  }
  return notice;
}

/** Counts the students whom an announcement to this audience would reach. */
export async function countAudience(
  database: Database,
  { examId = null, classLevel = null }: Audience,
): Promise<number> {
  const rows = await queryRows<{ count: number }>(
    database,
    sql`
      with notices as (
        select 'announcement' as kind, ${examId}::uuid as exam_id, ${classLevel}::smallint as class_level,
          null::uuid as id, null::uuid as session_id, null::uuid as result_version_id
      )
      select count(*) from students, notices where ${sql.raw(IS_IN_AUDIENCE_SQL)}`,
  );
  return getFirstRow(rows).count;
}
