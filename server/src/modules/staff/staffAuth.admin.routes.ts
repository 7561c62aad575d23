import { ALL_STAFF_ROLES } from '../../http/access.ts';
import { getCookie, getCredentialCookieOptions } from '../../http/cookies.ts';
import { API_PREFIX } from '../../http/openApi.ts';
import { defineRoute } from '../../http/route.ts';
import { codeAnswerSchema, codeChallengeSchema } from '../auth/auth.schemas.ts';
import { sendChallenge } from '../auth/codeChallenges.ts';
import type { ResponseContext } from '../auth/sessionTokens.ts';
import { acceptInvitation } from './invitations.ts';
import {
  acceptInvitationBodySchema,
  staffForgotPasswordBodySchema,
  staffLoginBodySchema,
  staffResetPasswordBodySchema,
  staffSchema,
} from './staff.schemas.ts';
import {
  endStaffSession,
  resetStaffPassword,
  startStaffSession,
  startStaffSignIn,
  verifyStaffCode,
} from './staffAuth.service.ts';
import { STAFF_SESSION_COOKIE, type Staff } from './staffSession.ts';

const SESSION_COOKIE_PATH = `${API_PREFIX}/admin`;

async function signInStaff(
  { dependencies: { config, database }, now, response }: ResponseContext,
  staff: Staff,
): Promise<Staff> {
  const sessionToken = await startStaffSession(database, staff, now);
  response.cookie(
    STAFF_SESSION_COOKIE,
    sessionToken,
    getCredentialCookieOptions(config, SESSION_COOKIE_PATH),
  );
  return staff;
}

export const staffAuthRoutes = [
  defineRoute({
    operationId: 'startStaffSignIn',
    method: 'post',
    path: '/admin/auth/login',
    summary: "Check a staff member's password and email a one-time code",
    access: 'public',
    body: staffLoginBodySchema,
    response: codeChallengeSchema,
    handle: context => startStaffSignIn(context, context.body),
  }),
  defineRoute({
    operationId: 'completeStaffSignIn',
    method: 'post',
    path: '/admin/auth/verify',
    summary: 'Verify that code and set the session cookie',
    access: 'public',
    body: codeAnswerSchema,
    response: staffSchema,
    handle: async context =>
      signInStaff(
        context,
        await verifyStaffCode(context, 'staffSignIn', context.body),
      ),
  }),
  defineRoute({
    operationId: 'requestStaffPasswordReset',
    method: 'post',
    path: '/admin/auth/password/forgot',
    summary: 'Start a password reset by emailing a one-time code',
    access: 'public',
    body: staffForgotPasswordBodySchema,
    response: codeChallengeSchema,
    handle: context =>
      sendChallenge(context, {
        purpose: 'staffPasswordReset',
        identifier: context.body.email,
      }),
  }),
  defineRoute({
    operationId: 'resetStaffPassword',
    method: 'post',
    path: '/admin/auth/password/reset',
    summary: 'Set a new password, end every session and sign in',
    access: 'public',
    body: staffResetPasswordBodySchema,
    response: staffSchema,
    handle: async context =>
      signInStaff(context, await resetStaffPassword(context, context.body)),
  }),
  defineRoute({
    operationId: 'acceptStaffInvitation',
    method: 'post',
    path: '/admin/auth/accept-invitation',
    summary: 'Choose a password with an invitation token, and sign in',
    access: 'public',
    body: acceptInvitationBodySchema,
    response: staffSchema,
    handle: async context =>
      signInStaff(
        context,
        await acceptInvitation(context.dependencies, context.body, context.now),
      ),
  }),
  defineRoute({
    operationId: 'getCurrentStaff',
    method: 'get',
    path: '/admin/auth/me',
    summary: 'The signed-in staff member',
    access: ALL_STAFF_ROLES,
    response: staffSchema,
    handle: async ({ staff }) => staff,
  }),
  defineRoute({
    operationId: 'signOutStaff',
    method: 'post',
    path: '/admin/auth/logout',
    summary: 'End the staff session',
    access: 'public',
    async handle({ dependencies: { config, database }, request, response }) {
      const sessionToken = getCookie(request, STAFF_SESSION_COOKIE);
      if (sessionToken) {
        await endStaffSession(database, sessionToken);
      }
      response.clearCookie(
        STAFF_SESSION_COOKIE,
        getCredentialCookieOptions(config, SESSION_COOKIE_PATH),
      );
    },
  }),
];
