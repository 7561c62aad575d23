import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** Drizzle on the pool, or on one connection inside `runTransaction`. */
export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };
export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;
/** A prepared plan that scans a small table outlives the table's growth in an exam's first minute. A new connection plans again. */
const MAX_CONNECTION_USE_COUNT = 2000;
const casing = 'snake_case';
const dialect = new PgDialect({ casing });

pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): PooledDatabase {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    maxUses: MAX_CONNECTION_USE_COUNT,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event, from an idle or a checked-out connection, would end the process when PostgreSQL restarts.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return drizzle(pool, { casing });
}

/** Unlike Drizzle's own `transaction`, this exposes the connection, which prepared queries need. */
export async function runTransaction<Result>(
  database: PooledDatabase,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('begin');
    const result = await runQueries(drizzle(client, { casing }));
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** Runs queries against one snapshot, so that a concurrent edit is seen entirely or not at all. */
export function runReadOnlyTransaction<Result>(
  database: PooledDatabase,
  runQueries: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async transaction => {
    await transaction.execute(
      sql`set transaction isolation level repeatable read, read only`,
    );
    return runQueries(transaction);
  });
}

/** Runs a `sql` template. Instants arrive as Date, and numeric and bigint values as number. */
export async function queryRows<Row extends pg.QueryResultRow>(
  database: Database,
  query: SQL,
): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  const result = await database.$client.query<Row>(text, params);
  return result.rows;
}

/** A statement that PostgreSQL parses and plans once per connection, for the routes that every candidate calls. */
export function definePreparedQuery<
  Values extends unknown[],
  Row extends pg.QueryResultRow = never,
>(
  name: string,
  text: string,
): (database: Database, ...values: Values) => Promise<Row[]> {
  return async (database, ...values) => {
    const result = await database.$client.query<Row, unknown[]>({
      name,
      text,
      values,
    });
    return result.rows;
  };
}

/** For a statement that always returns a row, such as an insert or an aggregate. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error('expected at least 1 row, received 0');
  }
  return row;
}
