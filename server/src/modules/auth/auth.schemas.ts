import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';
import { identifierSchema } from './identifier.ts';

export const passwordSchema = z.string().min(1).max(128);
export const newPasswordSchema = z.string().min(8).max(128);
export const opaqueTokenSchema = z.string().max(200);
export const deviceIdSchema = z.string().min(1).max(100);

const sessionOptionsSchema = z.object({
  deviceId: deviceIdSchema.optional(),
  useCookie: z
    .boolean()
    .optional()
    .describe(
      'A browser sets it to receive the refresh token only as an HttpOnly cookie.',
    ),
  rememberMe: z
    .boolean()
    .optional()
    .describe('Makes that cookie outlast the browser session.'),
});

export const codeChallengeSchema = z
  .object({ challengeId: z.uuid(), resendAfterSeconds: z.int() })
  .meta({ id: 'CodeChallenge' });

export const codeAnswerSchema = z.object({
  challengeId: idSchema,
  code: z.string().regex(/^\d{6}$/, 'expected 6 digits'),
});

export const registerBodySchema = z.object({
  identifier: identifierSchema,
  password: newPasswordSchema,
});
export const resendCodeBodySchema = z.object({
  challengeId: idSchema,
  deviceId: deviceIdSchema.optional(),
});
export const verifySignUpBodySchema = sessionOptionsSchema.extend(
  codeAnswerSchema.shape,
);
export const loginBodySchema = sessionOptionsSchema.extend({
  identifier: identifierSchema,
  password: passwordSchema,
});
export const forgotPasswordBodySchema = z.object({
  identifier: identifierSchema,
  deviceId: deviceIdSchema.optional(),
});
export const resetPasswordBodySchema = verifySignUpBodySchema.extend({
  password: newPasswordSchema,
});

export const refreshTokenBodySchema = z.object({
  refreshToken: opaqueTokenSchema
    .optional()
    .describe('A browser omits it and sends its cookie.'),
});

export const changePasswordBodySchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
  deviceId: deviceIdSchema
    .optional()
    .describe('The device that stays signed in.'),
});

export const credentialsSchema = z.object({
  identifier: identifierSchema,
  password: passwordSchema,
});

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string().optional() })
  .meta({ id: 'Tokens' });

export type SessionOptions = z.output<typeof sessionOptionsSchema>;
export type CodeChallenge = z.output<typeof codeChallengeSchema>;
export type CodeAnswer = z.output<typeof codeAnswerSchema>;
export type Credentials = z.output<typeof registerBodySchema>;
export type PasswordChange = z.output<typeof changePasswordBodySchema>;
