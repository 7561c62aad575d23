import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';

export const timeRoutes = [
  defineRoute({
    operationId: 'getTime',
    method: 'get',
    path: '/time',
    summary: 'The server time, on which every window and deadline is based',
    access: 'public',
    priority: 'high',
    response: z.object({ serverTime: z.date() }),
    handle: async ({ now }) => ({ serverTime: now }),
  }),
];
