import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { analyzeAttempt } from './analysis/stats.service.ts';
import { sendResultStats } from './analysis/statsDelivery.ts';
import {
  leaderboardQuerySchema,
  leaderboardSchema,
  toppersSchema,
} from './leaderboard.schemas.ts';
import { findLatestToppers, getLeaderboard } from './leaderboard.service.ts';
import { mistakeSetSchema, practiceAnswersSchema } from './mistakes.schemas.ts';
import { listMistakes, resolveMistakes } from './mistakes.service.ts';
import { listProgress, listResults } from './resultList.service.ts';
import {
  examProgressSchema,
  resultFilterSchema,
  resultStatsSchema,
  resultSummarySchema,
} from './results.schemas.ts';

export const resultRoutes = [
  defineRoute({
    operationId: 'getResultStats',
    method: 'get',
    path: '/attempts/:id/stats',
    summary:
      'The analysis and answer key of a submitted mock or a published exam',
    access: 'requestedStudent',
    params: idParamsSchema,
    response: resultStatsSchema,
    produces: 'application/json',
    async handle({
      dependencies,
      requestedStudent,
      params,
      request,
      response,
    }) {
      const analysis = await analyzeAttempt(
        dependencies.database,
        requestedStudent,
        params.id,
      );
      sendResultStats(analysis, { request, response });
    },
  }),
  defineRoute({
    operationId: 'listResults',
    method: 'get',
    path: '/results',
    summary: "The student's finished and missed tests, newest first",
    access: 'student',
    query: resultFilterSchema,
    response: createListSchema(resultSummarySchema),
    handle: ({ dependencies, student, query, now }) =>
      listResults(dependencies.database, student.id, query, now),
  }),
  defineRoute({
    operationId: 'listProgress',
    method: 'get',
    path: '/progress',
    summary:
      'Score and accuracy over time, per exam, the most recently taken first',
    access: 'student',
    response: createListSchema(examProgressSchema),
    handle: async ({ dependencies, student }) =>
      createSinglePage(await listProgress(dependencies.database, student.id)),
  }),
  defineRoute({
    operationId: 'getLeaderboard',
    method: 'get',
    path: '/sessions/:id/leaderboard',
    summary:
      "The top 100 ranks of a published session, in India or in the student's state",
    access: 'student',
    params: idParamsSchema,
    query: leaderboardQuerySchema,
    response: leaderboardSchema,
    handle: ({ dependencies, student, params, query }) =>
      getLeaderboard(dependencies.database, student, params.id, query),
  }),
  defineRoute({
    operationId: 'getLatestToppers',
    method: 'get',
    path: '/toppers',
    summary:
      "The start of the latest national leaderboard of the student's class",
    access: 'student',
    response: toppersSchema,
    handle: async ({ dependencies, student }) => ({
      leaderboard: await findLatestToppers(dependencies.database, student),
    }),
  }),
  defineRoute({
    operationId: 'listMistakes',
    method: 'get',
    path: '/mistakes',
    summary:
      'The questions missed in the latest attempt at each paper, and not answered correctly since',
    access: 'student',
    response: createListSchema(mistakeSetSchema),
    handle: async ({ dependencies, student }) =>
      createSinglePage(await listMistakes(dependencies.database, student.id)),
  }),
  defineRoute({
    operationId: 'answerMistakes',
    method: 'post',
    path: '/mistakes/answers',
    summary:
      'Remove the mistakes that these answers get right. Any other answer is ignored',
    access: 'student',
    body: practiceAnswersSchema,
    handle: ({ dependencies, student, body }) =>
      resolveMistakes(dependencies.database, student.id, body.answers),
  }),
];
