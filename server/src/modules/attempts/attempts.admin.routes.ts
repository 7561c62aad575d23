import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { extensionInputSchema, grantedTimeSchema } from './attempts.schemas.ts';
import { grantExtraTime, reopenAttempt } from './extraTime.service.ts';

export const attemptAdminRoutes = [
  defineRoute({
    operationId: 'grantExtraTime',
    method: 'post',
    path: '/admin/sessions/:id/extensions',
    summary:
      'Give one candidate, or all, extra time. It also applies to attempts that start later',
    access: ['administrator'],
    priority: 'high',
    params: idParamsSchema,
    body: extensionInputSchema,
    response: z.object({ extendedAttemptCount: z.int() }),
    handle: async ({ dependencies, staff, now, params, body }) => ({
      extendedAttemptCount: await grantExtraTime(
        dependencies.database,
        { staff, now },
        params.id,
        body,
      ),
    }),
  }),
  defineRoute({
    operationId: 'reopenAttempt',
    method: 'post',
    path: '/admin/attempts/:id/reopen',
    summary: 'Reopen an ended exam attempt for a number of minutes from now',
    access: ['administrator'],
    params: idParamsSchema,
    body: grantedTimeSchema,
    response: z.object({ deadline: z.date() }),
    handle: async ({ dependencies, staff, now, params, body }) => ({
      deadline: await reopenAttempt(
        dependencies.database,
        { staff, now },
        params.id,
        body,
      ),
    }),
  }),
];
