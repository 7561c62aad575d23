import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type Logger } from 'pino';
import type { Config } from './config.ts';

const standardOutput = destination({
  sync: false,
  minLength: 8192,
  periodicFlush: 1000,
});

/** Drizzle's wrapper lists the query's parameters in its message; its cause is the driver's error. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Omits an error's other properties: PostgreSQL's `detail`, for one, quotes row values. */
function serializeError(loggedError: unknown): object {
  const error = unwrapQueryError(loggedError);
  return error instanceof Error
    ? { stack: error.stack, code: 'code' in error ? error.code : undefined }
    : { message: String(error) };
}

/** Lines are written in batches, at least once a second and on exit. */
export function createLogger(level: Config['LOG_LEVEL']): Logger {
  return pino(
    { level, base: null, serializers: { err: serializeError } },
    standardOutput,
  );
}
