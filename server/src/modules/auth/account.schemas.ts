import { z } from 'zod';
import { deletionRequestSchema } from '../privacy/privacy.schemas.ts';
import { studentSchema } from '../students/students.schemas.ts';
import { tokensSchema } from './auth.schemas.ts';

export const accountSchema = z
  .object({
    id: z.uuid(),
    identifier: z.string(),
    students: z.array(studentSchema),
    pendingDeletion: z
      .union([deletionRequestSchema, z.null()])
      .describe('The pending request that covers the whole account.'),
  })
  .meta({ id: 'Account' });

export const signInResultSchema = z
  .object({ ...tokensSchema.shape, account: accountSchema })
  .meta({ id: 'SignInResult' });

export const appConfigSchema = z
  .object({
    smsAvailable: z.boolean(),
    consentNoticeVersion: z.string(),
    minimumAppVersion: z.string(),
    snapshotRetentionDays: z.int(),
    supportEmail: z.string(),
    androidStoreUrl: z.string().nullable(),
    iosStoreUrl: z.string().nullable(),
    webPushPublicKey: z.string().nullable(),
  })
  .meta({ id: 'AppConfig' });

export type Account = z.input<typeof accountSchema>;
export type SignInResult = z.input<typeof signInResultSchema>;
