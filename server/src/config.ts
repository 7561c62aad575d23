import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { pushConfigShape } from './gateways/push/pushConfig.ts';

function resolveProjectPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'expected an https:// address',
});
const portSchema = z.coerce.number().int().min(0).max(65535);

/** The environment variables that `createApp` and the jobs read. */
export const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected a postgres:// address',
  }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  // The port serves plain HTTP and trusts X-Forwarded-For, so only the TLS proxy may reach it.
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  TOKEN_SECRET: z
    .string({ error: 'expected a random string of at least 32 characters' })
    .min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  STORAGE_DIRECTORY: z.string().default(resolveProjectPath('server/storage')),
  WEB_DIRECTORY: z.string().default(resolveProjectPath('web/dist')),
  ADMIN_DIRECTORY: z.string().default(resolveProjectPath('admin/dist')),
  SNAPSHOT_RETENTION_DAYS: z.coerce.number().int().min(1).default(90),
  SUPPORT_EMAIL: z.email().default('support@example.com'),
  MINIMUM_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/, 'expected a version such as 1.2.0')
    .default('1.0.0'),
  ANDROID_STORE_URL: httpsUrlSchema.optional(),
  IOS_STORE_URL: httpsUrlSchema.optional(),
  SMS_CODE_TEMPLATE_ID: z.string().default('one_time_code'),
});

/** Adds the variables from which the production entry builds its gateways. */
export const productionConfigSchema = configSchema.extend({
  PUBLIC_URL: httpsUrlSchema,
  SUPPORT_EMAIL: z.email('expected an email address'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an smtp:// or smtps:// address',
  }),
  MAIL_FROM: z.email('expected an email address'),
  SMS_GATEWAY_URL: httpsUrlSchema.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  ...pushConfigShape,
});

/** Read when S3_ENDPOINT or S3_BUCKET is set. Without them, files go to STORAGE_DIRECTORY. */
export const s3ConfigSchema = z.object({
  S3_ENDPOINT: z.url({
    protocol: /^https?$/,
    error: 'expected an https:// or http:// address',
  }),
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type S3Config = z.output<typeof s3ConfigSchema>;
export type Config = z.output<typeof configSchema>;
export type ProductionConfig = z.output<typeof productionConfigSchema>;

export class StartupError extends Error {}

/** Throws a StartupError that names each invalid variable. An empty variable counts as unset. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const setVariables = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}
