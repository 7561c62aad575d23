import { createApp } from './app.ts';
import { runEntry } from './cli/runEntry.ts';
import { systemClock } from './clock.ts';
import { parseConfig, productionConfigSchema } from './config.ts';
import { connectDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import type { Dependencies } from './dependencies.ts';
import { createDiskStorage } from './gateways/fileStorage.ts';
import { createSmtpGateway } from './gateways/mailGateway.ts';
import { createHttpsSmsGateway } from './gateways/smsGateway.ts';
import { createLogger } from './logger.ts';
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
    fileStorage: createDiskStorage(config.STORAGE_DIRECTORY),
    mailGateway: createSmtpGateway(config.SMTP_URL, config.MAIL_FROM),
    smsGateway: config.SMS_GATEWAY_URL
      ? createHttpsSmsGateway(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
      : null,
  };
  await runServer(createApp(dependencies), dependencies);
});
