import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { credentialsSchema } from '../auth/auth.schemas.ts';
import { authenticateAccount } from '../auth/auth.service.ts';
import { confirmAccountPassword } from '../auth/passwordCheck.ts';
import { dataExportSchema } from './dataExport.schemas.ts';
import { exportAccountData } from './dataExport.service.ts';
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
    operationId: 'exportAccountData',
    method: 'get',
    path: '/account/export',
    summary: "The account's personal data, as an indented JSON file",
    access: 'account',
    priority: 'low',
    produces: 'application/octet-stream',
    async handle({ dependencies, accountId, now, response }) {
      const dataExport = dataExportSchema.parse(
        await exportAccountData(dependencies, accountId, now),
      );
      response
        .attachment('padak-data.json')
        .type('application/octet-stream')
        .send(JSON.stringify(dataExport, null, 2));
    },
  }),
  defineRoute({
    operationId: 'requestDeletion',
    method: 'post',
    path: '/deletion-requests',
    summary: 'Request the deletion of one student or of the whole account',
    access: 'account',
    body: newDeletionRequestSchema,
    status: 201,
    response: deletionRequestSchema,
    async handle({ dependencies, accountId, body, now }) {
      await confirmAccountPassword(dependencies, accountId, body.password);
      return requestDeletion(
        dependencies.database,
        accountId,
        body.studentId ?? null,
        now,
      );
    },
  }),
  defineRoute({
    operationId: 'requestAccountDeletion',
    method: 'post',
    path: '/auth/deletion-requests',
    summary:
      "Request an account's deletion with its credentials, without a session",
    access: 'public',
    body: credentialsSchema,
    status: 201,
    response: deletionReceiptSchema,
    async handle(context) {
      const account = await authenticateAccount(context, context.body);
      return requestDeletion(
        context.dependencies.database,
        account.id,
        null,
        context.now,
      );
    },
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
