import { z } from 'zod';
import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listAuditActions, listAuditEntries } from './audit.queries.ts';
import { auditEntrySchema, auditQuerySchema } from './audit.schemas.ts';

export const auditAdminRoutes = [
  defineRoute({
    operationId: 'listAuditEntries',
    method: 'get',
    path: '/admin/audit-entries',
    summary: 'The audit log, newest first',
    access: ['administrator'],
    query: auditQuerySchema,
    response: createListSchema(auditEntrySchema),
    handle: ({ dependencies, query }) =>
      listAuditEntries(dependencies.database, query),
  }),
  defineRoute({
    operationId: 'listAuditActions',
    method: 'get',
    path: '/admin/audit-actions',
    summary: 'The distinct actions in the audit log',
    access: ['administrator'],
    response: createListSchema(z.string()),
    handle: async ({ dependencies }) =>
      createSinglePage(await listAuditActions(dependencies.database)),
  }),
];
