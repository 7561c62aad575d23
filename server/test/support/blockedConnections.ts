import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { queryRows, type Database } from '../../src/db/database.ts';

/** Resolves once exactly `expectedCount` connections to `database` are waiting for a lock. */
export async function waitForBlockedConnections(
  database: Database,
  expectedCount: number,
): Promise<void> {
  const blockedConnections = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(() => queryRows(database, blockedConnections), { timeout: 20_000 })
    .toHaveLength(expectedCount);
}
