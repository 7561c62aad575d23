import { z } from 'zod';
import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  classLevelParameterSchema,
  idParamsSchema,
  idSchema,
} from '../../http/schemas.ts';
import { examSchema, syllabusSchema } from './exams.schemas.ts';
import { listExams, loadSyllabus } from './exams.service.ts';
import { examSessionSchema } from './sessions.schemas.ts';
import { listUpcomingSessions } from './studentSessions.ts';

export const examRoutes = [
  defineRoute({
    operationId: 'listExams',
    method: 'get',
    path: '/exams',
    summary: 'The exam catalogue',
    access: 'account',
    response: createListSchema(examSchema),
    handle: async ({ dependencies }) =>
      createSinglePage(await listExams(dependencies.database)),
  }),
  defineRoute({
    operationId: 'getSyllabus',
    method: 'get',
    path: '/exams/:id/syllabus',
    summary: "An exam's syllabus for one class, by default the student's",
    access: 'student',
    params: idParamsSchema,
    query: z.object({ classLevel: classLevelParameterSchema.optional() }),
    response: syllabusSchema,
    handle: ({ dependencies, student, params, query }) =>
      loadSyllabus(
        dependencies.database,
        params.id,
        query.classLevel ?? student.classLevel,
      ),
  }),
  defineRoute({
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    summary:
      "The sessions of the student's class whose start window has not ended, earliest first",
    access: 'student',
    query: z.object({ examId: idSchema.optional() }),
    response: createListSchema(examSessionSchema),
    handle: async ({ dependencies, student, query, now }) =>
      createSinglePage(
        await listUpcomingSessions(
          dependencies.database,
          student,
          query.examId,
          now,
        ),
      ),
  }),
];
