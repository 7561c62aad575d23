import { createHmac } from 'node:crypto';

/** For values with few possibilities, such as a code or a mobile number, whose plain hash could be reversed. */
export function calculateKeyedHash(secret: string, parts: unknown[]): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
