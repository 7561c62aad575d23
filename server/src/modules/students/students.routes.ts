import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { suggestSchools } from './schoolSuggestions.ts';
import {
  newStudentSchema,
  schoolQuerySchema,
  schoolSchema,
  studentChangeSchema,
  studentSchema,
} from './students.schemas.ts';
import { createStudent, updateStudent } from './students.service.ts';

export const studentRoutes = [
  defineRoute({
    operationId: 'createStudent',
    method: 'post',
    path: '/students',
    summary: "Add a student to the account, with the guardian's consent",
    access: 'account',
    body: newStudentSchema,
    status: 201,
    response: studentSchema,
    handle: ({ dependencies, accountId, body, now }) =>
      createStudent(dependencies.database, accountId, body, now),
  }),
  defineRoute({
    operationId: 'updateStudent',
    method: 'patch',
    path: '/students/:id',
    summary: "Change a student's profile or preferences",
    access: 'account',
    params: idParamsSchema,
    body: studentChangeSchema,
    response: studentSchema,
    handle: ({ dependencies, accountId, params, body, now }) =>
      updateStudent(dependencies.database, accountId, params.id, body, now),
  }),
  defineRoute({
    operationId: 'suggestSchools',
    method: 'get',
    path: '/schools',
    summary: 'Known schools of a state that match a search, most common first',
    access: 'account',
    query: schoolQuerySchema,
    response: createListSchema(schoolSchema),
    handle: async ({ dependencies, query }) =>
      createSinglePage(await suggestSchools(dependencies.database, query)),
  }),
];
