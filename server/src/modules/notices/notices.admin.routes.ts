import { createListSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  countAudience,
  listStaffNotices,
  loadStaffNotice,
} from './notices.admin.queries.ts';
import {
  createNotice,
  deleteNotice,
  updateNotice,
} from './notices.admin.service.ts';
import {
  audienceQuerySchema,
  audienceSchema,
  noticeChangesSchema,
  noticeFilterSchema,
  noticeInputSchema,
  staffNoticeSchema,
} from './notices.schemas.ts';

export const noticeAdminRoutes = [
  defineRoute({
    operationId: 'listNoticesForStaff',
    method: 'get',
    path: '/admin/notices',
    summary: 'Scheduled and published notices, latest first',
    access: ['administrator'],
    query: noticeFilterSchema,
    response: createListSchema(staffNoticeSchema),
    handle: ({ dependencies, query, now }) =>
      listStaffNotices(dependencies.database, query, now),
  }),
  defineRoute({
    operationId: 'createNotice',
    method: 'post',
    path: '/admin/notices',
    summary: 'Publish or schedule a notice',
    access: ['administrator'],
    body: noticeInputSchema,
    status: 201,
    response: staffNoticeSchema,
    handle: ({ dependencies, staff, now, body }) =>
      createNotice(dependencies.database, { staff, now }, body),
  }),
  defineRoute({
    operationId: 'getNoticeForStaff',
    method: 'get',
    path: '/admin/notices/:id',
    summary: 'One notice',
    access: ['administrator'],
    params: idParamsSchema,
    response: staffNoticeSchema,
    handle: ({ dependencies, params, now }) =>
      loadStaffNotice(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'updateNotice',
    method: 'patch',
    path: '/admin/notices/:id',
    summary: "Change a notice's text, or a scheduled one's audience and time",
    access: ['administrator'],
    params: idParamsSchema,
    body: noticeChangesSchema,
    response: staffNoticeSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      updateNotice(dependencies.database, { staff, now }, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteNotice',
    method: 'delete',
    path: '/admin/notices/:id',
    summary: 'Delete a notice',
    access: ['administrator'],
    params: idParamsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      deleteNotice(dependencies.database, { staff, now }, params.id),
  }),
  defineRoute({
    operationId: 'getNoticeAudience',
    method: 'get',
    path: '/admin/notice-audience',
    summary: 'How many students a notice would reach',
    access: ['administrator'],
    query: audienceQuerySchema,
    response: audienceSchema,
    handle: async ({
      dependencies: { database, webPushGateway, apnsGateway },
      query,
    }) => ({
      studentCount: await countAudience(database, query),
      isPushConfigured: webPushGateway !== null || apnsGateway !== null,
    }),
  }),
];
