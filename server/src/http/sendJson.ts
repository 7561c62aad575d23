import { constants, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

const MIN_COMPRESSED_LENGTH = 2048;
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

/** Compresses the reply to a large read. Doing so synchronously takes about as long as serializing it, and less CPU than a stream. */
export function sendJson(
  request: Request,
  response: Response,
  body: unknown,
): void {
  const json = JSON.stringify(body);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (
    request.method === 'GET' &&
    json.length >= MIN_COMPRESSED_LENGTH &&
    request.acceptsEncodings('gzip')
  ) {
    response
      .vary('Accept-Encoding')
      .set('Content-Encoding', 'gzip')
      .end(gzipSync(json, GZIP_OPTIONS));
  } else {
    response.end(json);
  }
}
