import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { noticeListSchema, noticeSchema } from './notices.schemas.ts';
import {
  listNotices,
  loadNotice,
  markAllNoticesRead,
  markNoticeRead,
} from './notices.service.ts';

export const noticeRoutes = [
  defineRoute({
    operationId: 'listNotices',
    method: 'get',
    path: '/notices',
    summary: "The student's notices, newest first",
    access: 'student',
    query: pageQuerySchema,
    response: noticeListSchema,
    handle: ({ dependencies, student, query, now }) =>
      listNotices(dependencies.database, student.id, query, now),
  }),
  defineRoute({
    operationId: 'getNotice',
    method: 'get',
    path: '/notices/:id',
    summary: 'One notice',
    access: 'student',
    params: idParamsSchema,
    response: noticeSchema,
    handle: ({ dependencies, student, params, now }) =>
      loadNotice(dependencies.database, student.id, params.id, now),
  }),
  defineRoute({
    operationId: 'markNoticeRead',
    method: 'post',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read by this student',
    access: 'student',
    params: idParamsSchema,
    handle: ({ dependencies, student, params, now }) =>
      markNoticeRead(dependencies.database, student.id, params.id, now),
  }),
  defineRoute({
    operationId: 'markAllNoticesRead',
    method: 'post',
    path: '/notices/read-all',
    summary: 'Mark every notice as read by this student',
    access: 'student',
    handle: ({ dependencies, student, now }) =>
      markAllNoticesRead(dependencies.database, student.id, now),
  }),
];
