import { addDays } from 'date-fns/addDays';
import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import { confirmPassword } from './accountRoutes';
import { defineFakeRoute, FakeFieldProblem, findOrRefuse } from './route';

export const privacyRoutes = [
  defineFakeRoute(
    'post',
    '/deletion-requests',
    'account',
    ({ state, account, body: { password, studentId = null }, now }) => {
      confirmPassword(account, password);
      const request: Schemas['DeletionRequest'] = {
        id: createId(),
        scope: studentId ? 'student' : 'account',
        studentId,
        status: 'pending',
        receiptCode: `7K2M-9QXD-4TB8-H0R${state.deletionRequests.length}`,
        requestedAt: now,
        dueAt: addDays(now, 30).toISOString(),
        closedAt: null,
      };
      const coveredRecords = studentId
        ? [findOrRefuse(account.students, ({ id }) => id === studentId)]
        : [account, ...account.students];
      for (const record of coveredRecords) {
        record.pendingDeletion = request;
      }
      state.deletionRequests.push(request);
      return request;
    },
  ),

  defineFakeRoute(
    'post',
    '/deletion-requests/status',
    'public',
    ({ state, body }) => {
      const request = state.deletionRequests.find(
        ({ receiptCode }) => receiptCode === body.receiptCode,
      );
      if (!request) {
        throw new FakeFieldProblem('receiptCode', 'unknown_receipt');
      }
      return request;
    },
  ),

  defineFakeRoute(
    'delete',
    '/deletion-requests/{id}',
    'account',
    ({ state, account, params }) => {
      const request = findOrRefuse(
        state.deletionRequests,
        ({ id }) => id === params.id,
      );
      request.status = 'withdrawn';
      for (const record of [account, ...account.students]) {
        if (record.pendingDeletion === request) {
          record.pendingDeletion = null;
        }
      }
    },
  ),

  defineFakeRoute(
    'get',
    '/account/export',
    'account',
    ({ account: { identifier, students } }) =>
      Uint8Array.from(
        JSON.stringify({ account: { identifier }, students }),
        character => character.charCodeAt(0),
      ),
  ),
];
