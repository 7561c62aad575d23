import { ECDH } from 'node:crypto';
import { z } from 'zod';
import { pushLanguage } from '../../db/schema/index.ts';
import { deviceIdSchema } from '../auth/auth.schemas.ts';

function isP256Point(base64url: string): boolean {
  try {
    ECDH.convertKey(base64url, 'prime256v1', 'base64url');
    return true;
  } catch {
    return false;
  }
}

const webPushSubscriptionSchema = z.object({
  channel: z.literal('webPush'),
  token: z
    .url({ protocol: /^https?$/ })
    .max(2000)
    .regex(/^[!-~]+$/, 'expected printable ASCII characters')
    .describe('The endpoint, on an allow-listed push host.'),
  keys: z.object({
    p256dh: z
      .string()
      .regex(/^[\w-]{87}=?$/, 'expected 65 bytes in base64url')
      .refine(isP256Point, 'expected a point on the P-256 curve'),
    auth: z
      .string()
      .regex(/^[\w-]{22}(==)?$/, 'expected 16 bytes in base64url'),
  }),
});

const apnsSubscriptionSchema = z.object({
  channel: z.literal('apns'),
  token: z
    .string()
    .regex(/^[\da-f]{64,200}$/, 'expected 64..200 lower-case hex digits'),
});

export const pushRegistrationSchema = z.object({
  deviceId: deviceIdSchema.describe('As sent when this device signed in.'),
  language: z.enum(pushLanguage.enumValues).default('en'),
  subscription: z.discriminatedUnion('channel', [
    webPushSubscriptionSchema,
    apnsSubscriptionSchema,
  ]),
});

export type PushRegistration = z.output<typeof pushRegistrationSchema>;
