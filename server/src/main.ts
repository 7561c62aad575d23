// Compiles each schema on its first use. It must precede every module that declares one.
import 'zod/compile';
import { createApp } from './app.ts';
import { runEntry } from './cli/runEntry.ts';
import { systemClock } from './clock.ts';
import {
  parseConfig,
  productionConfigSchema,
  s3ConfigSchema,
} from './config.ts';
import { connectDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { createDiskStorage } from './gateways/fileStorage.ts';
import { createSmtpGateway } from './gateways/mailGateway.ts';
import { createPushGateways } from './gateways/push/createPushGateways.ts';
import { createS3Storage } from './gateways/s3Storage.ts';
import { createHttpsSmsGateway } from './gateways/smsGateway.ts';
import { createLogger } from './logger.ts';
import { createPasswordHasher } from './modules/auth/passwordHasher.ts';
import { runServer } from './runServer.ts';

await runEntry(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies: Dependencies = {
    config,
    logger,
    clock: systemClock,
    database: connectDatabase(
      config.DATABASE_URL,
      logger,
      config.DATABASE_POOL_SIZE,
    ),
    fileStorage:
      process.env.S3_ENDPOINT || process.env.S3_BUCKET
        ? createS3Storage(parseConfig(s3ConfigSchema, process.env))
        : createDiskStorage(config.STORAGE_DIRECTORY),
    passwordHasher: createPasswordHasher(),
    ...createPushGateways(config),
    mailGateway: createSmtpGateway(config.SMTP_URL, config.MAIL_FROM),
    smsGateway: config.SMS_GATEWAY_URL
      ? createHttpsSmsGateway(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : null,
  };
  await runServer(createApp(dependencies), dependencies);
  await dependencies.apnsGateway?.close();
});
