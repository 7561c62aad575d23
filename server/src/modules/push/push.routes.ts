import { defineRoute } from '../../http/route.ts';
import { pushRegistrationSchema } from './push.schemas.ts';
import { registerPushSubscription } from './push.service.ts';

export const pushRoutes = [
  defineRoute({
    operationId: 'registerPushToken',
    method: 'post',
    path: '/devices/push-token',
    summary: "Push the account's notices to this device until it signs out",
    access: 'account',
    body: pushRegistrationSchema,
    handle: ({ dependencies, accountId, body, now }) =>
      registerPushSubscription(dependencies, accountId, body, now),
  }),
];
