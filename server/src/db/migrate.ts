import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { connectClient } from './connectionErrors.ts';

export const migrationsDirectory = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Applies Padak's migrations and the job queue's. Safe to call from several processes at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(
    databaseUrl,
    'Start PostgreSQL and create the database, or correct DATABASE_URL.',
  );
  try {
    await client.query(`select pg_advisory_lock(hashtext('padak_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ connectionString: databaseUrl });
  } finally {
    await client.end();
  }
}
