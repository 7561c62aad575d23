import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isConnectionError } from '../db/connectionErrors.ts';
import { HttpError, ServiceUnavailableError } from './errors.ts';

const OUTAGE_RETRY_SECONDS = 5;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional(),
  })
  .meta({ id: 'Problem' });

/** Express and its middleware report a malformed request as an error with a 4xx `status`. */
const middlewareErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
});

function convertToHttpError(error: unknown): HttpError | null {
  if (error instanceof HttpError) {
    return error;
  }
  const { data } = middlewareErrorSchema.safeParse(error);
  return data
    ? new HttpError(data.status, 'invalid_request', data.message)
    : null;
}

/** Its detail says nothing of the cause, which only the log holds. */
function createServerError(error: unknown): HttpError {
  return isConnectionError(error)
    ? new ServiceUnavailableError(
        'service_unavailable',
        'the database or the file store is unreachable',
        OUTAGE_RETRY_SECONDS,
      )
    : new HttpError(
        500,
        'internal_error',
        'the server failed to process the request',
      );
}

export function createProblemHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    let httpError = convertToHttpError(error);
    if (!httpError) {
      logger.error(
        { err: error, requestId: response.get('X-Request-Id') },
        'request failed',
      );
      httpError = createServerError(error);
    }
    if (response.headersSent) {
      // A truncated download must not look complete.
      response.destroy();
      return;
    }
    if (httpError.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(httpError.retryAfterSeconds));
    }
    const problem: z.infer<typeof problemSchema> = {
      type: 'about:blank',
      title: STATUS_CODES[httpError.status] ?? 'Error',
      status: httpError.status,
      code: httpError.code,
      detail: httpError.message,
      errors: httpError.fieldErrors,
    };
    response
      .status(problem.status)
      .type('application/problem+json')
      .json(problem);
  };
}
