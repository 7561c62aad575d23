import { runReadOnlyTransaction } from '../../../db/database.ts';
import { createListSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { listAdminPapers, loadAdminPaper } from './editor.queries.ts';
import {
  adminPaperSchema,
  adminPaperSummarySchema,
  PAPER_ROLES,
  paperFilterSchema,
  paperSettingsSchema,
  paperUpdateSchema,
} from './editor.schemas.ts';
import {
  createPaper,
  deletePaper,
  duplicatePaper,
  publishPaper,
  unpublishPaper,
  updatePaper,
} from './editor.service.ts';

export const editorAdminRoutes = [
  defineRoute({
    operationId: 'listAdminPapers',
    method: 'get',
    path: '/admin/papers',
    summary: 'List papers, newest first',
    access: PAPER_ROLES,
    query: paperFilterSchema,
    response: createListSchema(adminPaperSummarySchema),
    handle: ({ dependencies, query }) =>
      listAdminPapers(dependencies.database, query),
  }),
  defineRoute({
    operationId: 'createPaper',
    method: 'post',
    path: '/admin/papers',
    summary: 'Create a draft with one empty section',
    access: PAPER_ROLES,
    body: paperSettingsSchema,
    status: 201,
    response: adminPaperSchema,
    handle: context => createPaper(context, context.body),
  }),
  defineRoute({
    operationId: 'getAdminPaper',
    method: 'get',
    path: '/admin/papers/:id',
    summary: 'Get a paper with its keys and its publishing problems',
    access: PAPER_ROLES,
    params: idParamsSchema,
    response: adminPaperSchema,
    handle: ({ dependencies, params }) =>
      runReadOnlyTransaction(dependencies.database, transaction =>
        loadAdminPaper(transaction, params.id),
      ),
  }),
  defineRoute({
    operationId: 'updatePaper',
    method: 'put',
    path: '/admin/papers/:id',
    summary: "Replace a paper's settings and sections",
    access: PAPER_ROLES,
    params: idParamsSchema,
    body: paperUpdateSchema,
    response: adminPaperSchema,
    handle: context => updatePaper(context, context.params.id, context.body),
  }),
  defineRoute({
    operationId: 'deletePaper',
    method: 'delete',
    path: '/admin/papers/:id',
    summary: 'Delete a draft that was never attempted',
    access: PAPER_ROLES,
    params: idParamsSchema,
    handle: context => deletePaper(context, context.params.id),
  }),
  defineRoute({
    operationId: 'duplicatePaper',
    method: 'post',
    path: '/admin/papers/:id/duplicate',
    summary: 'Copy a paper to a new draft',
    access: PAPER_ROLES,
    params: idParamsSchema,
    status: 201,
    response: adminPaperSchema,
    handle: context => duplicatePaper(context, context.params.id),
  }),
  defineRoute({
    operationId: 'publishPaper',
    method: 'post',
    path: '/admin/papers/:id/publish',
    summary: 'Validate and publish a paper',
    access: PAPER_ROLES,
    params: idParamsSchema,
    response: adminPaperSchema,
    handle: context => publishPaper(context, context.params.id),
  }),
  defineRoute({
    operationId: 'unpublishPaper',
    method: 'post',
    path: '/admin/papers/:id/unpublish',
    summary: 'Return a paper that no session uses to draft',
    access: PAPER_ROLES,
    params: idParamsSchema,
    response: adminPaperSchema,
    handle: context => unpublishPaper(context, context.params.id),
  }),
];
