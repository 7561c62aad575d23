import { z } from 'zod';

/** Chrome and Android, Firefox, Safari, Edge. */
const DEFAULT_WEB_PUSH_HOSTS = [
  'fcm.googleapis.com',
  '*.push.services.mozilla.com',
  '*.push.apple.com',
  '*.notify.windows.com',
];

const hostPatternSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    /^(\*\.)?[a-z\d-]+(\.[a-z\d-]+)+(:\d+)?$/,
    'expected a host such as push.example.com or *.example.com',
  );

const appleIdSchema = z
  .string()
  .regex(/^[A-Z\d]{10}$/, 'expected 10 capital letters or digits');

export const pushConfigShape = {
  VAPID_PRIVATE_KEY: z
    .string()
    .regex(/^[\w-]{43}$/, 'expected a 32-byte key in base64url')
    .optional(),
  WEB_PUSH_HOSTS: z
    .string()
    .transform(hosts => hosts.split(','))
    .pipe(z.array(hostPatternSchema))
    .default(DEFAULT_WEB_PUSH_HOSTS),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: appleIdSchema.optional(),
  APNS_TEAM_ID: appleIdSchema.optional(),
  APNS_BUNDLE_ID: z.string().default('com.padak.app'),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
};
