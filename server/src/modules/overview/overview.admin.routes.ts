import { defineRoute } from '../../http/route.ts';
import { loadOverview } from './overview.queries.ts';
import { overviewSchema } from './overview.schemas.ts';

export const overviewAdminRoutes = [
  defineRoute({
    operationId: 'getOverview',
    method: 'get',
    path: '/admin/overview',
    summary:
      'The readiness of every exam and class, and the work that is waiting',
    access: ['administrator'],
    response: overviewSchema,
    handle: ({ dependencies, now }) => loadOverview(dependencies.database, now),
  }),
];
