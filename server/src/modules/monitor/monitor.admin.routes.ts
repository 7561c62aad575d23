import { createListSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { countCandidates, listCandidates } from './monitor.queries.ts';
import {
  candidateFilterSchema,
  candidateSchema,
  monitorCountsSchema,
} from './monitor.schemas.ts';

export const monitorAdminRoutes = [
  defineRoute({
    operationId: 'getMonitorCounts',
    method: 'get',
    path: '/admin/sessions/:id/monitor',
    summary: "A session's candidates counted by status",
    access: ['administrator'],
    params: idParamsSchema,
    response: monitorCountsSchema,
    handle: ({ dependencies, params, now }) =>
      countCandidates(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'listCandidates',
    method: 'get',
    path: '/admin/sessions/:id/candidates',
    summary: "A session's candidates by name",
    access: ['administrator'],
    params: idParamsSchema,
    query: candidateFilterSchema,
    response: createListSchema(candidateSchema),
    handle: ({ dependencies, params, query, now }) =>
      listCandidates(dependencies.database, params.id, query, now),
  }),
];
