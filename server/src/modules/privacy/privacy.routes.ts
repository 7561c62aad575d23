import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  loadDeletionByReceipt,
  requestDeletion,
  withdrawDeletion,
} from './deletion.service.ts';
import {
  deletionReceiptSchema,
  deletionRequestSchema,
  newDeletionRequestSchema,
  receiptBodySchema,
} from './privacy.schemas.ts';

export const privacyRoutes = [
  defineRoute({
    operationId: 'requestDeletion',
    method: 'post',
    path: '/deletion-requests',
    summary: 'Request the deletion of one student or of the whole account',
    access: 'account',
    body: newDeletionRequestSchema,
    status: 201,
    response: deletionRequestSchema,
    handle: ({ dependencies, accountId, body, now }) =>
      requestDeletion(dependencies, accountId, body, now),
  }),
  defineRoute({
    operationId: 'getDeletionStatus',
    // POST keeps the receipt code out of URLs and access logs.
    method: 'post',
    path: '/deletion-requests/status',
    summary: 'The status of a deletion request, by its receipt code',
    access: 'public',
    body: receiptBodySchema,
    response: deletionReceiptSchema,
    handle: ({ dependencies, body }) =>
      loadDeletionByReceipt(dependencies.database, body.receiptCode),
  }),
  defineRoute({
    operationId: 'withdrawDeletion',
    method: 'delete',
    path: '/deletion-requests/:id',
    summary: 'Withdraw a pending deletion request',
    access: 'account',
    params: idParamsSchema,
    handle: ({ dependencies, accountId, params, now }) =>
      withdrawDeletion(dependencies.database, accountId, params.id, now),
  }),
];
