import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  listStaffExamSessions,
  loadStaffExamSession,
} from './sessions.queries.ts';
import {
  sessionChangesSchema,
  sessionFilterSchema,
  sessionsInputSchema,
  staffExamSessionSchema,
} from './sessions.schemas.ts';
import {
  cancelSession,
  scheduleSessions,
  updateSession,
} from './sessions.service.ts';

export const sessionAdminRoutes = [
  defineRoute({
    operationId: 'listSessionsForStaff',
    method: 'get',
    path: '/admin/sessions',
    summary: 'Exam sessions: running ones first, then the nearest in time',
    access: ['administrator', 'reviewer'],
    query: sessionFilterSchema,
    response: createListSchema(staffExamSessionSchema),
    handle: ({ dependencies, query, now }) =>
      listStaffExamSessions(dependencies.database, query, now),
  }),
  defineRoute({
    operationId: 'scheduleSessions',
    method: 'post',
    path: '/admin/sessions',
    summary: 'Schedule an exam for one or more classes, all or none',
    access: ['administrator'],
    body: sessionsInputSchema,
    status: 201,
    response: createListSchema(staffExamSessionSchema),
    handle: async ({ dependencies, staff, now, body }) =>
      createSinglePage(
        await scheduleSessions(dependencies.database, { staff, now }, body),
      ),
  }),
  defineRoute({
    operationId: 'getSessionForStaff',
    method: 'get',
    path: '/admin/sessions/:id',
    summary: 'One exam session',
    access: ['administrator', 'reviewer'],
    params: idParamsSchema,
    response: staffExamSessionSchema,
    handle: ({ dependencies, params, now }) =>
      loadStaffExamSession(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'updateSession',
    method: 'patch',
    path: '/admin/sessions/:id',
    summary: "Change a session's schedule or paper",
    access: ['administrator'],
    params: idParamsSchema,
    body: sessionChangesSchema,
    response: staffExamSessionSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      updateSession(dependencies.database, { staff, now }, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelSession',
    method: 'delete',
    path: '/admin/sessions/:id',
    summary: 'Cancel a session that nobody has started',
    access: ['administrator'],
    params: idParamsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      cancelSession(dependencies.database, { staff, now }, params.id),
  }),
];
