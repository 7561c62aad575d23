import { configSchema, parseConfig } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runEntry } from './runEntry.ts';

await runEntry(async () => {
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  await migrateDatabase(config.DATABASE_URL);
  console.log('The database is up to date.');
});
