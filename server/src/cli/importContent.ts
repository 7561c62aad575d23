import { configSchema, parseConfig } from '../config.ts';
import { connectDatabase } from '../db/database.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { createLogger } from '../logger.ts';
import { importStarterContent } from '../modules/papers/content/importStarterContent.ts';
import { runEntry } from './runEntry.ts';

await runEntry(async () => {
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true, LOG_LEVEL: true }),
    process.env,
  );
  await migrateDatabase(config.DATABASE_URL);
  const database = connectDatabase(
    config.DATABASE_URL,
    createLogger(config.LOG_LEVEL),
  );
  try {
    const importedKeys = await importStarterContent(database, new Date());
    importedKeys.forEach(key => console.log(`Imported ${key}`));
    console.log('The starter content is up to date.');
  } finally {
    await database.$client.end();
  }
});
