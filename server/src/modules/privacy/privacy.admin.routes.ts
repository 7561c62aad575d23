import { createListSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listDeletionRequests } from './deletion.queries.ts';
import { completeDeletion } from './erasure.service.ts';
import {
  adminDeletionQuerySchema,
  adminDeletionRequestSchema,
} from './privacy.schemas.ts';

export const privacyAdminRoutes = [
  defineRoute({
    operationId: 'listDeletionRequests',
    method: 'get',
    path: '/admin/deletion-requests',
    summary:
      'Deletion requests: pending ones by due date, closed ones newest first',
    access: ['administrator'],
    query: adminDeletionQuerySchema,
    response: createListSchema(adminDeletionRequestSchema),
    handle: ({ dependencies, query }) =>
      listDeletionRequests(dependencies.database, query),
  }),
  defineRoute({
    operationId: 'completeDeletion',
    method: 'post',
    path: '/admin/deletion-requests/:id/complete',
    summary: 'Erase the personal data that a pending request covers',
    access: ['administrator'],
    params: idParamsSchema,
    handle: context =>
      completeDeletion(context.dependencies, context, context.params.id),
  }),
];
