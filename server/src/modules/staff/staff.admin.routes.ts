import { createListSchema, createSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { inviteStaffMember } from './invitations.ts';
import {
  invitationSchema,
  staffChangeSchema,
  staffMemberSchema,
} from './staff.schemas.ts';
import { listStaffMembers, updateStaffMember } from './staff.service.ts';

export const staffAdminRoutes = [
  defineRoute({
    operationId: 'listStaffMembers',
    method: 'get',
    path: '/admin/staff',
    summary: 'All staff members',
    access: ['administrator'],
    response: createListSchema(staffMemberSchema),
    handle: async ({ dependencies }) =>
      createSinglePage(await listStaffMembers(dependencies.database)),
  }),
  defineRoute({
    operationId: 'inviteStaffMember',
    method: 'post',
    path: '/admin/staff',
    summary: 'Email an invitation; a repeat replaces an unaccepted one',
    access: ['administrator'],
    body: invitationSchema,
    status: 201,
    response: staffMemberSchema,
    handle: context =>
      inviteStaffMember(context.dependencies, context, context.body),
  }),
  defineRoute({
    operationId: 'updateStaffMember',
    method: 'patch',
    path: '/admin/staff/:id',
    summary: "Change a staff member's role, deactivate or reactivate",
    access: ['administrator'],
    params: idParamsSchema,
    body: staffChangeSchema,
    response: staffMemberSchema,
    handle: context =>
      updateStaffMember(
        context.dependencies.database,
        context,
        context.params.id,
        context.body,
      ),
  }),
];
