import { defineRoute } from '../../http/route.ts';
import { CONSENT_NOTICE_VERSION } from '../students/students.schemas.ts';
import { accountSchema, appConfigSchema } from './account.schemas.ts';
import { loadAccount } from './account.service.ts';
import {
  credentialsSchema,
  changePasswordBodySchema,
  codeAnswerSchema,
  codeChallengeSchema,
} from './auth.schemas.ts';
import {
  changePassword,
  completeIdentifierChange,
  startIdentifierChange,
} from './auth.service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAppConfig',
    method: 'get',
    path: '/app-config',
    summary: 'The settings that the app needs before sign-in',
    access: 'public',
    response: appConfigSchema,
    handle: async ({
      dependencies: { config, smsGateway, webPushGateway },
    }) => ({
      smsAvailable: smsGateway !== null,
      consentNoticeVersion: CONSENT_NOTICE_VERSION,
      minimumAppVersion: config.MINIMUM_APP_VERSION,
      snapshotRetentionDays: config.SNAPSHOT_RETENTION_DAYS,
      supportEmail: config.SUPPORT_EMAIL,
      androidStoreUrl: config.ANDROID_STORE_URL ?? null,
      iosStoreUrl: config.IOS_STORE_URL ?? null,
      webPushPublicKey: webPushGateway?.publicKey ?? null,
    }),
  }),
  defineRoute({
    operationId: 'getAccount',
    method: 'get',
    path: '/account',
    summary: 'The account, with its students and pending deletion requests',
    access: 'account',
    response: accountSchema,
    handle: ({ dependencies, accountId, now }) =>
      loadAccount(dependencies.database, accountId, now),
  }),
  defineRoute({
    operationId: 'changePassword',
    method: 'post',
    path: '/account/password',
    summary: "Change the password and end the other devices' sessions",
    access: 'account',
    body: changePasswordBodySchema,
    handle: ({ dependencies, accountId, body }) =>
      changePassword(dependencies, accountId, body),
  }),
  defineRoute({
    operationId: 'requestIdentifierChange',
    method: 'post',
    path: '/account/identifier',
    summary: 'Send a one-time code to a new mobile number or email address',
    access: 'account',
    body: credentialsSchema,
    response: codeChallengeSchema,
    handle: context =>
      startIdentifierChange(context, context.accountId, context.body),
  }),
  defineRoute({
    operationId: 'verifyIdentifierChange',
    method: 'post',
    path: '/account/identifier/verify',
    summary: 'Verify that code and replace the identifier',
    access: 'account',
    body: codeAnswerSchema,
    response: accountSchema,
    async handle(context) {
      await completeIdentifierChange(context, context.accountId, context.body);
      return loadAccount(
        context.dependencies.database,
        context.accountId,
        context.now,
      );
    },
  }),
];
