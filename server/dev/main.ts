import { runEntry } from '../src/cli/runEntry.ts';
import { configSchema, parseConfig } from '../src/config.ts';
import { connectDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { createDiskStorage } from '../src/gateways/fileStorage.ts';
import { createLogger } from '../src/logger.ts';
import { createPasswordHasher } from '../src/modules/auth/passwordHasher.ts';
import { runServer } from '../src/runServer.ts';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  runOnMaintenanceDatabase,
} from './databaseSetup.ts';
import { renewDemoData } from './demo/demoData.ts';
import { publishQuickResults } from './demo/quickResults.ts';
import { createDevApp } from './devApp.ts';
import { createFakeGateways, type SentMessage } from './fakeGateways.ts';
import { createSettableClock } from './settableClock.ts';

const QUICK_RESULTS_INTERVAL_MS = 30_000;

function printMessage({ channel, to, text, code }: SentMessage): void {
  console.log(
    code
      ? `One-time code for ${to} (${channel}): ${code}`
      : `Message for ${to} (${channel}):\n${text}`,
  );
}

await runEntry(async () => {
  const config = parseConfig(configSchema, {
    TOKEN_SECRET: 'development-secret-of-at-least-32-characters',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevDatabaseUrl(),
    PUBLIC_URL: `http://localhost:${process.env.WEB_PORT ?? 5173}`,
    // The /dev routes and the test logins must not be reachable from the network.
    HOST: '127.0.0.1',
  });
  const databaseName = decodeURIComponent(
    new URL(config.DATABASE_URL).pathname.slice(1),
  );
  await runOnMaintenanceDatabase(client =>
    createDatabaseIfMissing(client, databaseName),
  );
  await migrateDatabase(config.DATABASE_URL);

  const logger = createLogger(config.LOG_LEVEL);
  const clock = createSettableClock(Date.now);
  const sentMessages: SentMessage[] = [];
  const dependencies: Dependencies = {
    config,
    logger,
    clock,
    database: connectDatabase(
      config.DATABASE_URL,
      logger,
      config.DATABASE_POOL_SIZE,
    ),
    fileStorage: createDiskStorage(config.STORAGE_DIRECTORY),
    // At a low priority, a sign-in would wait for the bundlers.
    passwordHasher: createPasswordHasher({ niceIncrement: 0 }),
    ...createFakeGateways(message => {
      sentMessages.push(message);
      printMessage(message);
    }),
  };

  console.log('Preparing the demo data...');
  const demoData = await renewDemoData(dependencies);
  setInterval(() => {
    publishQuickResults(dependencies, demoData).catch((error: unknown) =>
      logger.error({ err: error }, 'quick results failed'),
    );
  }, QUICK_RESULTS_INTERVAL_MS).unref();
  console.log(
    `The API is at http://localhost:${config.PORT}/api/v1. One-time codes are printed here.`,
  );
  await runServer(
    createDevApp(dependencies, { clock, sentMessages }),
    dependencies,
  );
});
