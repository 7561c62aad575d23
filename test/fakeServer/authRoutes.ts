import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import { defineFakeRoute, FakeProblem, type Access } from './route';
import type { FakeAccount, FakeState } from './state';

export function normalizeIdentifier(identifier: string): string {
  return identifier.includes('@')
    ? identifier.trim().toLowerCase()
    : `+91${identifier.replace(/\D/g, '').slice(-10)}`;
}

export function toAccount({
  password: _password,
  ...account
}: FakeAccount): Schemas['Account'] {
  return account;
}

function issueTokens(state: FakeState, accountId: string): Schemas['Tokens'] {
  const tokens = { accessToken: createId(), refreshToken: createId() };
  state.accessTokens.set(tokens.accessToken, accountId);
  state.refreshTokens.set(tokens.refreshToken, accountId);
  return tokens;
}

export function signInAccount(
  state: FakeState,
  account: FakeAccount,
): Schemas['SignInResult'] {
  return { ...issueTokens(state, account.id), account: toAccount(account) };
}

export function authorizeCaller(
  state: FakeState,
  access: Access,
  accessToken: string,
  studentId: string | undefined,
): { account?: FakeAccount; student?: Schemas['Student'] } {
  if (access === 'public') {
    return {};
  }
  const account = state.accounts.find(
    ({ id }) => id === state.accessTokens.get(accessToken),
  );
  if (!account) {
    throw new FakeProblem(401, 'unauthenticated');
  }
  if (access === 'account') {
    return { account };
  }
  const student = account.students.find(
    ({ id }) => !studentId || id === studentId,
  );
  if (!student) {
    throw new FakeProblem(
      403,
      studentId ? 'student_not_owned' : 'profile_required',
    );
  }
  if (student.pendingDeletion) {
    throw new FakeProblem(403, 'deletion_pending');
  }
  return { account, student };
}

export const authRoutes = [
  defineFakeRoute('post', '/auth/login', 'public', ({ state, body }) => {
    const account = state.accounts.find(
      ({ identifier }) => identifier === normalizeIdentifier(body.identifier),
    );
    if (!account || account.password !== body.password) {
      throw new FakeProblem(401, 'invalid_credentials');
    }
    return signInAccount(state, account);
  }),

  defineFakeRoute('post', '/auth/refresh', 'public', ({ state, body }) => {
    const accountId = state.refreshTokens.get(body.refreshToken ?? '');
    if (!accountId) {
      throw new FakeProblem(401, 'invalid_refresh_token');
    }
    return issueTokens(state, accountId);
  }),

  defineFakeRoute('post', '/auth/logout', 'public', ({ state, body }) => {
    state.refreshTokens.delete(body.refreshToken ?? '');
  }),

  defineFakeRoute('get', '/account', 'account', ({ account }) =>
    toAccount(account),
  ),
];
