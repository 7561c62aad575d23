import { getFirstRow, type Database } from '../../db/database.ts';
import { NotFoundError } from '../../http/errors.ts';
import { loadPage, type PageQuery } from '../../http/pagination.ts';
import {
  insertNoticeReads,
  selectNotice,
  selectNoticePage,
  selectUnreadCount,
} from './notices.queries.ts';
import type { Notice, NoticeList } from './notices.schemas.ts';

export async function listNotices(
  database: Database,
  studentId: string,
  pageQuery: PageQuery,
  now: Date,
): Promise<NoticeList> {
  const page = await loadPage(pageQuery, (limit, offset) =>
    selectNoticePage(database, studentId, now, limit, offset),
  );
  const { unreadCount } = getFirstRow(
    await selectUnreadCount(database, studentId, now),
  );
  return { ...page, unreadCount };
}

export async function loadNotice(
  database: Database,
  studentId: string,
  noticeId: string,
  now: Date,
): Promise<Notice> {
  const [notice] = await selectNotice(database, studentId, now, noticeId);
  if (!notice) {
    throw new NotFoundError('notice', noticeId);
  }
  return notice;
}

export async function markNoticeRead(
  database: Database,
  studentId: string,
  noticeId: string,
  now: Date,
): Promise<void> {
  const { isRead } = await loadNotice(database, studentId, noticeId, now);
  if (!isRead) {
    await insertNoticeReads(database, studentId, now, noticeId);
  }
}

export async function markAllNoticesRead(
  database: Database,
  studentId: string,
  now: Date,
): Promise<void> {
  await insertNoticeReads(database, studentId, now, null);
}
