import { createListSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  attemptFilterSchema,
  attemptSchema,
  attemptSummarySchema,
  saveInputSchema,
  startInputSchema,
  submitInputSchema,
  syncStateSchema,
} from './attempts.schemas.ts';
import { getAttempt, listAttempts } from './attempts.service.ts';
import { saveResponses } from './responses.service.ts';
import { startAttempt } from './start.service.ts';
import { submitAttempt } from './submit.service.ts';

export const attemptRoutes = [
  defineRoute({
    operationId: 'saveResponses',
    method: 'post',
    path: '/attempts/:id/responses',
    summary: 'Save changed responses. An empty batch is a heartbeat',
    access: 'requestedStudent',
    priority: 'high',
    params: idParamsSchema,
    body: saveInputSchema,
    response: syncStateSchema,
    handle: ({ dependencies, requestedStudent, params, body, now }) =>
      saveResponses(
        dependencies.database,
        requestedStudent,
        params.id,
        body,
        now,
      ),
  }),
  defineRoute({
    operationId: 'startAttempt',
    method: 'post',
    path: '/attempts',
    summary: 'Start a mock or an exam, or resume the attempt in progress',
    access: 'requestedStudent',
    priority: 'high',
    body: startInputSchema,
    response: attemptSchema,
    handle: ({ dependencies, requestedStudent, body, now }) =>
      startAttempt(dependencies.database, requestedStudent, body, now),
  }),
  defineRoute({
    operationId: 'submitAttempt',
    method: 'post',
    path: '/attempts/:id/submit',
    summary:
      'Save the unsent responses and finalize the attempt. A stale submit leaves finalizedAt null',
    access: 'requestedStudent',
    priority: 'high',
    params: idParamsSchema,
    body: submitInputSchema,
    response: attemptSchema,
    handle: ({ dependencies, requestedStudent, params, body, now }) =>
      submitAttempt(
        dependencies.database,
        requestedStudent,
        params.id,
        body,
        now,
      ),
  }),
  defineRoute({
    operationId: 'listAttempts',
    method: 'get',
    path: '/attempts',
    summary: "The student's attempts, newest first",
    access: 'student',
    query: attemptFilterSchema,
    response: createListSchema(attemptSummarySchema),
    handle: ({ dependencies, student, query, now }) =>
      listAttempts(dependencies.database, student.id, query, now),
  }),
  defineRoute({
    operationId: 'getAttempt',
    method: 'get',
    path: '/attempts/:id',
    summary: 'An attempt with its saved responses',
    access: 'student',
    priority: 'high',
    params: idParamsSchema,
    response: attemptSchema,
    handle: ({ dependencies, student, params, now }) =>
      getAttempt(dependencies.database, student.id, params.id, now),
  }),
];
