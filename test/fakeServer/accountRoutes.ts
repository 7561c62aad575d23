import type { Schemas } from '../../src/services/api';
import { createId } from '../../src/services/createId';
import { normalizeIdentifier, signInAccount, toAccount } from './authRoutes';
import { defineFakeRoute, FakeFieldProblem, FakeProblem } from './route';
import type { FakeAccount, FakeChallenge, FakeState } from './state';

/** The code of every challenge. */
export const FAKE_CODE = '246810';
const RESEND_DELAY_SECONDS = 30;

export function confirmPassword(account: FakeAccount, password: string): void {
  if (account.password !== password) {
    throw new FakeProblem(403, 'wrong_password');
  }
}

function createChallenge(
  state: FakeState,
  { identifier, password = '' }: { identifier: string; password?: string },
): Schemas['CodeChallenge'] {
  const challengeId = createId();
  state.challenges.set(challengeId, {
    identifier: normalizeIdentifier(identifier),
    password,
  });
  return { challengeId, resendAfterSeconds: RESEND_DELAY_SECONDS };
}

function consumeChallenge(
  state: FakeState,
  { challengeId, code }: { challengeId: string; code: string },
): FakeChallenge & { owner?: FakeAccount } {
  const challenge = state.challenges.get(challengeId);
  if (!challenge || code !== FAKE_CODE) {
    throw new FakeFieldProblem(
      'code',
      challenge ? 'wrong_code' : 'code_expired',
    );
  }
  state.challenges.delete(challengeId);
  return {
    ...challenge,
    owner: state.accounts.find(
      ({ identifier }) => identifier === challenge.identifier,
    ),
  };
}

export const accountRoutes = [
  defineFakeRoute(
    'get',
    '/app-config',
    'public',
    ({ state }) => state.appConfig,
  ),

  defineFakeRoute('post', '/auth/register', 'public', ({ state, body }) =>
    createChallenge(state, body),
  ),

  defineFakeRoute('post', '/auth/otp/send', 'public', ({ body }) => ({
    ...body,
    resendAfterSeconds: RESEND_DELAY_SECONDS,
  })),

  defineFakeRoute('post', '/auth/otp/verify', 'public', ({ state, body }) => {
    const { owner, ...credentials } = consumeChallenge(state, body);
    if (owner) {
      throw new FakeProblem(409, 'account_exists');
    }
    const account = {
      ...credentials,
      id: createId(),
      students: [],
      pendingDeletion: null,
    };
    state.accounts.push(account);
    return signInAccount(state, account);
  }),

  defineFakeRoute(
    'post',
    '/auth/password/forgot',
    'public',
    ({ state, body }) => createChallenge(state, body),
  ),

  defineFakeRoute(
    'post',
    '/auth/password/reset',
    'public',
    ({ state, body }) => {
      const { owner } = consumeChallenge(state, body);
      if (!owner) {
        throw new FakeProblem(409, 'account_not_found');
      }
      owner.password = body.password;
      return signInAccount(state, owner);
    },
  ),

  defineFakeRoute(
    'post',
    '/auth/logout-all',
    'account',
    ({ state, account }) => {
      state.refreshTokens = new Map(
        [...state.refreshTokens].filter(
          ([, accountId]) => accountId !== account.id,
        ),
      );
    },
  ),

  defineFakeRoute(
    'post',
    '/account/password',
    'account',
    ({ account, body }) => {
      confirmPassword(account, body.password);
      account.password = body.newPassword;
    },
  ),

  defineFakeRoute(
    'post',
    '/account/identifier',
    'account',
    ({ state, account, body }) => {
      confirmPassword(account, body.password);
      return createChallenge(state, body);
    },
  ),

  defineFakeRoute(
    'post',
    '/account/identifier/verify',
    'account',
    ({ state, account, body }) => {
      account.identifier = consumeChallenge(state, body).identifier;
      return toAccount(account);
    },
  ),
];
