import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listPendingRepublications } from './publication/pendingChanges.ts';
import {
  candidateFilterSchema,
  candidateResultSchema,
  correctionInputSchema,
  correctionParamsSchema,
  itemAnalysisSchema,
  pendingRepublicationSchema,
  reasonInputSchema,
  sessionResultsSchema,
} from './results.admin.schemas.ts';
import { listCandidateResults } from './staff/candidates.queries.ts';
import { sendResultsCsv } from './staff/csvExport.ts';
import { getItemAnalysis } from './staff/itemAnalysis.ts';
import {
  correctKey,
  holdResults,
  releaseResults,
  removeKeyCorrection,
  requestPreview,
  requestRepublication,
} from './staff/resultChanges.service.ts';
import { loadSessionResults } from './staff/sessionResults.ts';

export const resultAdminRoutes = [
  defineRoute({
    operationId: 'listPendingRepublications',
    method: 'get',
    path: '/admin/pending-republications',
    summary: 'The published sessions with changes that students do not see yet',
    access: ['administrator'],
    response: createListSchema(pendingRepublicationSchema),
    handle: async ({ dependencies }) =>
      createSinglePage(await listPendingRepublications(dependencies.database)),
  }),
  defineRoute({
    operationId: 'getSessionResults',
    method: 'get',
    path: '/admin/sessions/:id/results',
    summary: "A session's result versions, preview and key corrections",
    access: ['administrator'],
    params: idParamsSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, params, now }) =>
      loadSessionResults(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'previewResults',
    method: 'post',
    path: '/admin/sessions/:id/results/preview',
    summary: 'Start calculating a preview',
    access: ['administrator'],
    params: idParamsSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      requestPreview(dependencies.database, { staff, now }, params.id),
  }),
  defineRoute({
    operationId: 'holdResults',
    method: 'post',
    path: '/admin/sessions/:id/results/hold',
    summary: 'Keep unpublished results from publishing at resultsAt',
    access: ['administrator'],
    params: idParamsSchema,
    body: reasonInputSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      holdResults(
        dependencies.database,
        { staff, now },
        params.id,
        body.reason,
      ),
  }),
  defineRoute({
    operationId: 'releaseResults',
    method: 'post',
    path: '/admin/sessions/:id/results/release',
    summary: 'End a hold. Publication starts at once when resultsAt has passed',
    access: ['administrator'],
    params: idParamsSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      releaseResults(dependencies.database, { staff, now }, params.id),
  }),
  defineRoute({
    operationId: 'republishResults',
    method: 'post',
    path: '/admin/sessions/:id/results/republish',
    summary: 'Start publishing a new version with the pending changes',
    access: ['administrator'],
    params: idParamsSchema,
    body: reasonInputSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      requestRepublication(
        dependencies.database,
        { staff, now },
        params.id,
        body.reason,
      ),
  }),
  defineRoute({
    operationId: 'correctKey',
    method: 'put',
    path: '/admin/sessions/:id/key-corrections/:questionId',
    summary: "Override a question's key, and start calculating a preview",
    access: ['administrator'],
    params: correctionParamsSchema,
    body: correctionInputSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      correctKey(
        dependencies.database,
        { staff, now },
        params.id,
        params.questionId,
        body,
      ),
  }),
  defineRoute({
    operationId: 'removeKeyCorrection',
    method: 'delete',
    path: '/admin/sessions/:id/key-corrections/:questionId',
    summary: "Return to the author's key, and start calculating a preview",
    access: ['administrator'],
    params: correctionParamsSchema,
    response: sessionResultsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      removeKeyCorrection(
        dependencies.database,
        { staff, now },
        params.id,
        params.questionId,
      ),
  }),
  defineRoute({
    operationId: 'getItemAnalysis',
    method: 'get',
    path: '/admin/result-versions/:id/item-analysis',
    summary:
      'Difficulty, discrimination and option counts of each question, and KR-20',
    access: ['administrator'],
    params: idParamsSchema,
    response: itemAnalysisSchema,
    handle: ({ dependencies, params }) =>
      getItemAnalysis(dependencies.database, params.id),
  }),
  defineRoute({
    operationId: 'listCandidateResults',
    method: 'get',
    path: '/admin/result-versions/:id/candidates',
    summary: "A version's results in rank order",
    access: ['administrator'],
    params: idParamsSchema,
    query: candidateFilterSchema,
    response: createListSchema(candidateResultSchema),
    handle: ({ dependencies, params, query }) =>
      listCandidateResults(dependencies.database, params.id, query),
  }),
  defineRoute({
    operationId: 'exportResults',
    method: 'get',
    path: '/admin/result-versions/:id/export',
    summary: "Download a version's results as CSV",
    access: ['administrator'],
    priority: 'low',
    params: idParamsSchema,
    produces: 'text/csv',
    handle: ({ dependencies, staff, now, params, response }) =>
      sendResultsCsv(
        dependencies.database,
        { staff, now },
        params.id,
        response,
      ),
  }),
];
