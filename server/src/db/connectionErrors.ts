import pg from 'pg';
import { StartupError } from '../config.ts';
import { unwrapQueryError } from '../logger.ts';

/** Connection exceptions, insufficient resources, a shutdown or start-up, and a read-only standby after a failover. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P|25006)/;

const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** The driver's own connection errors have no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the same request can succeed once the database is reachable again. */
export function isConnectionError(thrownError: unknown): boolean {
  const error = unwrapQueryError(thrownError);
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    ('code' in error
      ? NETWORK_ERROR_CODE.test(String(error.code))
      : DRIVER_MESSAGE.test(error.message))
  );
}

/** Opens one connection, or throws a StartupError with the address (without its password), the cause and `advice`. */
export async function connectClient(
  databaseUrl: string,
  advice: string,
): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { user, host, port, database } = client;
    throw new StartupError(
      `Cannot connect to PostgreSQL at postgres://${user}@${host}:${port}/${database} (${error.message || error.code}). ${advice}`,
    );
  });
  return client;
}
