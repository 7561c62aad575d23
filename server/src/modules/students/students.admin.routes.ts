import { createListSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  adminStudentSchema,
  adminStudentSummarySchema,
  classCorrectionSchema,
  studentSearchSchema,
} from './students.admin.schemas.ts';
import {
  correctClass,
  loadStudentDetail,
  searchStudents,
} from './students.admin.service.ts';

export const studentAdminRoutes = [
  defineRoute({
    operationId: 'searchStudents',
    method: 'get',
    path: '/admin/students',
    summary: 'Search students, newest first',
    access: ['administrator'],
    query: studentSearchSchema,
    response: createListSchema(adminStudentSummarySchema),
    handle: ({ dependencies, query }) =>
      searchStudents(dependencies.database, query),
  }),
  defineRoute({
    operationId: 'getStudentDetail',
    method: 'get',
    path: '/admin/students/:id',
    summary: "A student's profile, siblings and enrolments",
    access: ['administrator'],
    params: idParamsSchema,
    response: adminStudentSchema,
    handle: ({ dependencies, params, now }) =>
      loadStudentDetail(dependencies.database, params.id, now),
  }),
  defineRoute({
    operationId: 'correctStudentClass',
    method: 'put',
    path: '/admin/students/:id/class',
    summary: "Correct a student's class and withdraw the unstarted enrolments",
    access: ['administrator'],
    params: idParamsSchema,
    body: classCorrectionSchema,
    response: adminStudentSchema,
    handle: context =>
      correctClass(
        context.dependencies.database,
        context,
        context.params.id,
        context.body,
      ),
  }),
];
