import type { Logger } from 'pino';
import { HttpError } from '../http/errors.ts';

/** Logs a gateway's error without `recipient`, which an SMTP refusal quotes, and returns the error for the client. */
export function reportDeliveryFailure(
  logger: Logger,
  error: unknown,
  recipient: string,
): HttpError {
  logger.error(
    { reason: String(error).replaceAll(recipient, '[recipient]') },
    'message delivery failed',
  );
  return new HttpError(
    502,
    'delivery_failed',
    'the mail or SMS gateway did not accept the message',
  );
}
