import { z } from 'zod';
import { ALL_STAFF_ROLES } from '../../http/access.ts';
import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import {
  classLevelParameterSchema,
  idParamsSchema,
} from '../../http/schemas.ts';
import {
  examInputSchema,
  examSchema,
  syllabusSchema,
  syllabusSectionsSchema,
} from './exams.schemas.ts';
import {
  createExam,
  deleteExam,
  listExams,
  listSyllabi,
  saveSyllabus,
  updateExam,
} from './exams.service.ts';

export const examAdminRoutes = [
  defineRoute({
    operationId: 'listExamsForStaff',
    method: 'get',
    path: '/admin/exams',
    summary: 'Every exam',
    access: ALL_STAFF_ROLES,
    response: createListSchema(examSchema),
    handle: async ({ dependencies }) =>
      createSinglePage(await listExams(dependencies.database)),
  }),
  defineRoute({
    operationId: 'createExam',
    method: 'post',
    path: '/admin/exams',
    summary: 'Add an exam to the catalogue',
    access: ['administrator'],
    body: examInputSchema,
    status: 201,
    response: examSchema,
    handle: ({ dependencies, staff, now, body }) =>
      createExam(dependencies.database, { staff, now }, body),
  }),
  defineRoute({
    operationId: 'updateExam',
    method: 'put',
    path: '/admin/exams/:id',
    summary: 'Change an exam',
    access: ['administrator'],
    params: idParamsSchema,
    body: examInputSchema,
    response: examSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      updateExam(dependencies.database, { staff, now }, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteExam',
    method: 'delete',
    path: '/admin/exams/:id',
    summary: 'Delete an exam that has no papers and no sessions',
    access: ['administrator'],
    params: idParamsSchema,
    handle: ({ dependencies, staff, now, params }) =>
      deleteExam(dependencies.database, { staff, now }, params.id),
  }),
  defineRoute({
    operationId: 'listSyllabi',
    method: 'get',
    path: '/admin/exams/:id/syllabi',
    summary: "An exam's syllabus for each class that has one",
    access: ['administrator', 'author'],
    params: idParamsSchema,
    response: createListSchema(syllabusSchema),
    handle: async ({ dependencies, params }) =>
      createSinglePage(await listSyllabi(dependencies.database, params.id)),
  }),
  defineRoute({
    operationId: 'saveSyllabus',
    method: 'put',
    path: '/admin/exams/:id/syllabi/:classLevel',
    summary: "Replace an exam's syllabus for one class",
    access: ['administrator'],
    params: idParamsSchema.extend({ classLevel: classLevelParameterSchema }),
    body: z.object({ sections: syllabusSectionsSchema }),
    response: syllabusSchema,
    handle: ({ dependencies, staff, now, params, body }) =>
      saveSyllabus(
        dependencies.database,
        { staff, now },
        {
          examId: params.id,
          classLevel: params.classLevel,
          sections: body.sections,
        },
      ),
  }),
];
