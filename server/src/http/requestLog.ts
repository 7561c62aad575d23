import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { requestDurationHistogram } from './metrics.ts';

/** One line and one metric sample per request. They name the route's pattern, because a URL can hold a receipt code or a searched name. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startMs = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.on('finish', () => {
      const durationMs = performance.now() - startMs;
      const labels = {
        method: request.method,
        route: request.route?.path ?? 'other',
        status: response.statusCode,
      };
      requestDurationHistogram.observe(labels, durationMs / 1000);
      logger.info({ requestId, ...labels, durationMs: Math.round(durationMs) });
    });
    next();
  };
}
