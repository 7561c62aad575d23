import { createListSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { viewAttemptReview } from './attemptReview.service.ts';
import {
  attemptReviewSchema,
  restoreBodySchema,
  reviewQueueItemSchema,
  reviewQueueQuerySchema,
  reviewSessionSchema,
  reviewSummarySchema,
  verdictBodySchema,
} from './review.schemas.ts';
import {
  getReviewSummary,
  listReviewQueue,
  listReviewSessions,
} from './reviewQueue.service.ts';
import { readSnapshot } from './snapshots.service.ts';
import { discardLateUpload, saveVerdict } from './verdicts.service.ts';

const REVIEWER_ROLES = ['administrator', 'reviewer'] as const;

export const proctoringAdminRoutes = [
  defineRoute({
    operationId: 'listReviewSessions',
    method: 'get',
    path: '/admin/proctoring/sessions',
    summary:
      'List the sessions that have started, newest first, with their review counts',
    access: REVIEWER_ROLES,
    query: pageQuerySchema,
    response: createListSchema(reviewSessionSchema),
    handle: ({ dependencies, query, now }) =>
      listReviewSessions(dependencies.database, query, now),
  }),
  defineRoute({
    operationId: 'getReviewSummary',
    method: 'get',
    path: '/admin/proctoring/sessions/:id',
    summary: "Get one session's review counts",
    access: REVIEWER_ROLES,
    params: idParamsSchema,
    response: reviewSummarySchema,
    handle: ({ dependencies, params, now }) =>
      getReviewSummary(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'listReviewQueue',
    method: 'get',
    path: '/admin/proctoring/sessions/:id/queue',
    summary: "List a session's attempts by severity, then by score",
    access: REVIEWER_ROLES,
    params: idParamsSchema,
    query: reviewQueueQuerySchema,
    response: createListSchema(reviewQueueItemSchema),
    handle: ({ dependencies, params, query, now }) =>
      listReviewQueue(dependencies.database, params.id, query, now),
  }),
  defineRoute({
    operationId: 'getAttemptReview',
    method: 'get',
    path: '/admin/proctoring/attempts/:id',
    summary:
      "Get an attempt's flags, timeline, devices and late upload; each call is audited",
    access: REVIEWER_ROLES,
    params: idParamsSchema,
    response: attemptReviewSchema,
    handle: ({ dependencies, staff, now, params }) =>
      viewAttemptReview(dependencies.database, { staff, now }, params.id),
  }),
  defineRoute({
    operationId: 'saveVerdict',
    method: 'put',
    path: '/admin/proctoring/attempts/:id/verdict',
    summary:
      'Clear or disqualify an attempt. A flag that arrived after the caller last got the attempt stays pending',
    access: REVIEWER_ROLES,
    params: idParamsSchema,
    body: verdictBodySchema,
    response: attemptReviewSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      saveVerdict(dependencies.database, { staff, now }, params.id, body),
  }),
  defineRoute({
    operationId: 'restoreEarlierAnswers',
    method: 'post',
    path: '/admin/proctoring/attempts/:id/restore-answers',
    summary: 'Restore the answers that an attempt had before its late upload',
    access: REVIEWER_ROLES,
    params: idParamsSchema,
    body: restoreBodySchema,
    response: attemptReviewSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      discardLateUpload(
        dependencies.database,
        { staff, now },
        params.id,
        body.reason,
      ),
  }),
  defineRoute({
    operationId: 'getSnapshot',
    method: 'get',
    path: '/admin/proctoring/events/:id/snapshot',
    summary: "Get an event's photo",
    access: REVIEWER_ROLES,
    priority: 'low',
    params: idParamsSchema,
    produces: 'image/jpeg',
    async handle({ dependencies, params, response }) {
      const jpeg = await readSnapshot(dependencies, params.id);
      response.type('image/jpeg').send(jpeg);
    },
  }),
];
