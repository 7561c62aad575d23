import { existsSync } from 'node:fs';
import pg from 'pg';
import { connectClient } from '../src/db/connectionErrors.ts';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/padak_dev';

// Test runners import this module, and unlike the npm scripts they do not load server/.env.
const environmentFile = new URL('../.env', import.meta.url);
if (existsSync(environmentFile)) {
  process.loadEnvFile(environmentFile);
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The address of another database on the dev database's PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

/** Runs statements on the `postgres` database, from which other databases are created and dropped. */
export async function runOnMaintenanceDatabase(
  runStatements: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = await connectClient(
    getSiblingDatabaseUrl('postgres'),
    'Start PostgreSQL, or set DATABASE_URL in server/.env to a server and a user that can create databases.',
  );
  try {
    await runStatements(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  client: pg.Client,
  databaseName: string,
): Promise<void> {
  const { rowCount } = await client.query(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  }
}
