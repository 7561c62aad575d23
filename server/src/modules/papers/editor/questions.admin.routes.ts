import { z } from 'zod';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema, idSchema } from '../../../http/schemas.ts';
import { MAX_QUESTION_COUNT } from '../paperLimits.ts';
import { renderQuestionFormulas } from '../questionRules.ts';
import {
  adminPaperSchema,
  PAPER_ROLES,
  newQuestionSchema,
  questionPreviewSchema,
  questionTextsSchema,
  questionUpdateSchema,
} from './editor.schemas.ts';
import {
  addQuestion,
  deleteQuestion,
  moveQuestion,
  updateQuestion,
} from './questions.service.ts';

const questionParamsSchema = z.object({ id: idSchema, questionId: idSchema });

export const questionAdminRoutes = [
  defineRoute({
    operationId: 'addQuestion',
    method: 'post',
    path: '/admin/papers/:id/questions',
    summary: 'Append a question to a section',
    access: PAPER_ROLES,
    params: idParamsSchema,
    body: newQuestionSchema,
    status: 201,
    response: adminPaperSchema,
    handle: ({ params, body, ...context }) =>
      addQuestion(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateQuestion',
    method: 'put',
    path: '/admin/papers/:id/questions/:questionId',
    summary: 'Replace a question, unless it changed since `version`',
    access: PAPER_ROLES,
    params: questionParamsSchema,
    body: questionUpdateSchema,
    response: adminPaperSchema,
    handle: ({ params, body, ...context }) =>
      updateQuestion(context, params.id, params.questionId, body),
  }),
  defineRoute({
    operationId: 'deleteQuestion',
    method: 'delete',
    path: '/admin/papers/:id/questions/:questionId',
    summary: 'Delete a question, unless it changed since `version`',
    access: PAPER_ROLES,
    params: questionParamsSchema,
    query: z.object({ version: z.coerce.number().int().min(1) }),
    response: adminPaperSchema,
    handle: ({ params, query, ...context }) =>
      deleteQuestion(context, params.id, params.questionId, query.version),
  }),
  defineRoute({
    operationId: 'moveQuestion',
    method: 'post',
    path: '/admin/papers/:id/questions/:questionId/move',
    summary: 'Move a question to an index in a section',
    access: PAPER_ROLES,
    params: questionParamsSchema,
    body: z.object({
      sectionId: idSchema,
      index: z.int().min(0).max(MAX_QUESTION_COUNT),
    }),
    response: adminPaperSchema,
    handle: ({ params, body, ...context }) =>
      moveQuestion(context, params.id, params.questionId, body),
  }),
  defineRoute({
    operationId: 'previewQuestion',
    method: 'post',
    path: '/admin/question-previews',
    summary: "Render a question's TeX without saving it",
    access: PAPER_ROLES,
    body: questionTextsSchema,
    response: questionPreviewSchema,
    handle: ({ body }) => renderQuestionFormulas(body),
  }),
];
