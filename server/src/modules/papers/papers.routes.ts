import { z } from 'zod';
import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { imageIdSchema, sendImage } from './images/images.service.ts';
import { sendPaper } from './paperDelivery.ts';
import {
  paperKindSchema,
  paperSchema,
  paperSolutionsSchema,
  paperSummarySchema,
} from './papers.schemas.ts';
import {
  authorizeAttemptPaper,
  authorizePaperImage,
  authorizePracticePaper,
  getSampleSolutions,
  listPracticePapers,
} from './papers.service.ts';

export const paperRoutes = [
  defineRoute({
    operationId: 'listPapers',
    method: 'get',
    path: '/papers',
    summary: "List the sample and mock papers of the student's class",
    access: 'student',
    query: z.object({
      kind: paperKindSchema.optional(),
      examId: idSchema.optional(),
    }),
    response: createListSchema(paperSummarySchema),
    handle: async ({ dependencies, student, query }) =>
      createSinglePage(
        await listPracticePapers(dependencies.database, student, query),
      ),
  }),
  defineRoute({
    operationId: 'getPaper',
    method: 'get',
    path: '/papers/:id',
    summary: 'Get the questions of a sample or mock paper',
    access: 'student',
    params: idParamsSchema,
    response: paperSchema,
    produces: 'application/json',
    async handle({
      dependencies: { database },
      student,
      params,
      request,
      response,
    }) {
      const paper = await authorizePracticePaper(database, student, params.id);
      await sendPaper(database, paper, { request, response });
    },
  }),
  defineRoute({
    operationId: 'getPaperSolutions',
    method: 'get',
    path: '/papers/:id/solutions',
    summary: 'Get the keys and explanations of a sample paper',
    access: 'student',
    params: idParamsSchema,
    response: paperSolutionsSchema,
    handle: ({ dependencies, student, params }) =>
      getSampleSolutions(dependencies.database, student, params.id),
  }),
  defineRoute({
    operationId: 'getPaperImage',
    method: 'get',
    path: '/papers/:id/images/:imageId',
    summary:
      'Get an image of a practice paper, or of a paper that the student has started',
    access: 'student',
    priority: 'high',
    params: z.object({ id: idSchema, imageId: imageIdSchema }),
    produces: 'image/*',
    async handle({ dependencies: { database }, student, params, response }) {
      await authorizePaperImage(database, student, params.id, params.imageId);
      await sendImage(database, params.imageId, response);
    },
  }),
  defineRoute({
    operationId: 'getAttemptPaper',
    method: 'get',
    path: '/attempts/:id/paper',
    summary: 'Get the questions of an attempt',
    access: 'requestedStudent',
    priority: 'high',
    params: idParamsSchema,
    response: paperSchema,
    produces: 'application/json',
    async handle({
      dependencies: { database },
      requestedStudent,
      params,
      request,
      response,
    }) {
      const paper = await authorizeAttemptPaper(
        database,
        requestedStudent,
        params.id,
      );
      await sendPaper(database, paper, { request, response });
    },
  }),
];
