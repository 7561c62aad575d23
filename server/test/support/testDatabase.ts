import { createHash, randomUUID } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import {
  createDatabaseIfMissing,
  getSiblingDatabaseUrl,
  runOnMaintenanceDatabase,
} from '../../dev/databaseSetup.ts';
import { migrateDatabase, migrationsDirectory } from '../../src/db/migrate.ts';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getTemplateName(): string {
  const migrationHashes = readMigrationFiles({
    migrationsFolder: migrationsDirectory,
  }).map(migration => migration.hash);
  return `padak_template_${createHash('sha256').update(migrationHashes.join()).digest('hex').slice(0, 12)}`;
}

const templateName = getTemplateName();
let isTemplateMigrated = false;

/** Clones an empty database from a template that is migrated once per set of migrations. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `padak_test_${randomUUID().replaceAll('-', '')}`;
  await runOnMaintenanceDatabase(async client => {
    // PostgreSQL refuses to clone a template while another process is connected to it.
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!isTemplateMigrated) {
      await createDatabaseIfMissing(client, templateName);
      await migrateDatabase(getSiblingDatabaseUrl(templateName));
      isTemplateMigrated = true;
    }
    await client.query(
      `create database ${databaseName} template ${templateName}`,
    );
    await client.query(
      `alter database ${databaseName} set synchronous_commit = off`,
    );
  });
  return {
    url: getSiblingDatabaseUrl(databaseName),
    drop: () =>
      runOnMaintenanceDatabase(client =>
        client.query(`drop database ${databaseName} with (force)`),
      ),
  };
}
