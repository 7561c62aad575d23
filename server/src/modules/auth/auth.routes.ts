import { UnauthorizedError } from '../../http/errors.ts';
import { createBoundedQueue, MAX_QUEUE_WAIT_MS } from '../../http/overload.ts';
import { defineRoute } from '../../http/route.ts';
import { signInResultSchema, type SignInResult } from './account.schemas.ts';
import { loadAccount } from './account.service.ts';
import {
  endAccountSession,
  endAllAccountSessions,
  rotateRefreshToken,
  type AccountSession,
} from './accountSessions.ts';
import {
  codeChallengeSchema,
  forgotPasswordBodySchema,
  loginBodySchema,
  refreshTokenBodySchema,
  registerBodySchema,
  resendCodeBodySchema,
  resetPasswordBodySchema,
  tokensSchema,
  verifySignUpBodySchema,
  type SessionOptions,
} from './auth.schemas.ts';
import {
  completeSignUp,
  resetPassword,
  signIn,
  startSignUp,
} from './auth.service.ts';
import { resendChallenge, sendChallenge } from './codeChallenges.ts';
import {
  clearSessionCookies,
  getRefreshCookie,
  issueTokens,
  rotateRefreshCookie,
  type ResponseContext,
} from './sessionTokens.ts';

/** A sign-in makes a dozen queries, so a burst waits here and not ahead of answer saves in the database pool. */
const enqueueSignIn = createBoundedQueue({
  name: 'sign-in',
  concurrency: 3,
  maxPendingCount: 1000,
  maxWaitMs: MAX_QUEUE_WAIT_MS,
});

async function buildSignInResult(
  context: ResponseContext & { body: SessionOptions },
  session: AccountSession,
): Promise<SignInResult> {
  const account = await loadAccount(
    context.dependencies.database,
    session.accountId,
    context.now,
  );
  return {
    ...issueTokens(context, session, context.body.useCookie),
    account,
  };
}

export const authRoutes = [
  defineRoute({
    operationId: 'register',
    method: 'post',
    path: '/auth/register',
    summary: 'Start a sign-up by sending a one-time code',
    access: 'public',
    body: registerBodySchema,
    response: codeChallengeSchema,
    handle: context => startSignUp(context, context.body),
  }),
  defineRoute({
    operationId: 'resendCode',
    method: 'post',
    path: '/auth/otp/send',
    summary: 'Send a new code for a challenge of any purpose',
    access: 'public',
    body: resendCodeBodySchema,
    response: codeChallengeSchema,
    handle: context =>
      resendChallenge(context, context.body.challengeId, context.body.deviceId),
  }),
  defineRoute({
    operationId: 'verifySignUp',
    method: 'post',
    path: '/auth/otp/verify',
    summary: 'Verify a sign-up code, create the account and sign in',
    access: 'public',
    body: verifySignUpBodySchema,
    response: signInResultSchema,
    handle: async context =>
      buildSignInResult(context, await completeSignUp(context, context.body)),
  }),
  defineRoute({
    operationId: 'signIn',
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: loginBodySchema,
    response: signInResultSchema,
    handle: context =>
      enqueueSignIn(async () =>
        buildSignInResult(context, await signIn(context, context.body)),
      ),
  }),
  defineRoute({
    operationId: 'requestPasswordReset',
    method: 'post',
    path: '/auth/password/forgot',
    summary: 'Start a password reset by sending a one-time code',
    access: 'public',
    body: forgotPasswordBodySchema,
    response: codeChallengeSchema,
    handle: context =>
      sendChallenge(
        context,
        { purpose: 'passwordReset', identifier: context.body.identifier },
        context.body.deviceId,
      ),
  }),
  defineRoute({
    operationId: 'resetPassword',
    method: 'post',
    path: '/auth/password/reset',
    summary: 'Set a new password, end every session and sign in',
    access: 'public',
    body: resetPasswordBodySchema,
    response: signInResultSchema,
    handle: async context =>
      buildSignInResult(context, await resetPassword(context, context.body)),
  }),
  defineRoute({
    operationId: 'refreshTokens',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    priority: 'high',
    body: refreshTokenBodySchema,
    response: tokensSchema,
    async handle(context) {
      const { dependencies, now, body, request } = context;
      const { database } = dependencies;
      const session =
        body.refreshToken === undefined
          ? await rotateRefreshCookie(database, request, now)
          : await rotateRefreshToken(database, body.refreshToken, now);
      if (!session) {
        throw new UnauthorizedError(
          'invalid_refresh_token',
          'refreshToken is missing, expired or revoked',
        );
      }
      return issueTokens(context, session, body.refreshToken === undefined);
    },
  }),
  defineRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/logout',
    summary: "End this device's session",
    access: 'public',
    body: refreshTokenBodySchema,
    async handle(context) {
      const refreshToken =
        context.body.refreshToken ?? getRefreshCookie(context.request);
      if (refreshToken) {
        await endAccountSession(context.dependencies.database, refreshToken);
      }
      clearSessionCookies(context);
    },
  }),
  defineRoute({
    operationId: 'signOutEverywhere',
    method: 'post',
    path: '/auth/logout-all',
    summary: "End all of the account's sessions",
    access: 'account',
    async handle(context) {
      await endAllAccountSessions(
        context.dependencies.database,
        context.accountId,
      );
      clearSessionCookies(context);
    },
  }),
];
