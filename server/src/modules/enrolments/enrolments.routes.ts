import { z } from 'zod';
import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { enrolmentSchema } from './enrolments.schemas.ts';
import {
  createEnrolment,
  listEnrolments,
  withdrawEnrolment,
} from './enrolments.service.ts';
import { selectUpcomingExams, upcomingExamSchema } from './upcomingExams.ts';

export const enrolmentRoutes = [
  defineRoute({
    operationId: 'listEnrolments',
    method: 'get',
    path: '/enrolments',
    summary: "The student's enrolments, earliest session first",
    access: 'student',
    response: createListSchema(enrolmentSchema),
    handle: async ({ dependencies, student, now }) =>
      createSinglePage(
        await listEnrolments(dependencies.database, student, now),
      ),
  }),
  defineRoute({
    operationId: 'listUpcomingExams',
    method: 'get',
    path: '/account/upcoming-exams',
    summary: "The future exams of all the account's students, for reminders",
    access: 'account',
    response: createListSchema(upcomingExamSchema),
    handle: async ({ dependencies, accountId, now }) =>
      createSinglePage(
        await selectUpcomingExams(dependencies.database, accountId, now),
      ),
  }),
  defineRoute({
    operationId: 'createEnrolment',
    method: 'post',
    path: '/enrolments',
    summary: 'Enrol in a session',
    access: 'student',
    body: z.object({ sessionId: idSchema }),
    status: 201,
    response: enrolmentSchema,
    handle: ({ dependencies, student, body, now }) =>
      createEnrolment(dependencies.database, student, body.sessionId, now),
  }),
  defineRoute({
    operationId: 'withdrawEnrolment',
    method: 'delete',
    path: '/enrolments/:id',
    summary: 'Withdraw an enrolment that has not started',
    access: 'student',
    params: idParamsSchema,
    handle: ({ dependencies, student, params }) =>
      withdrawEnrolment(dependencies.database, student.id, params.id),
  }),
];
