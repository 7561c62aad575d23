import { createSecretKey } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { UnauthorizedError } from '../../http/errors.ts';
import type { AccountSession } from './accountSessions.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

const claimsSchema = z.object({ sid: z.string() });

export function signAccessToken(
  secret: string,
  session: Pick<AccountSession, 'id' | 'accountId'>,
  now: Date,
): string {
  const expiresAt = addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES);
  return jwt.sign(
    { sub: session.accountId, sid: session.id, exp: getUnixTime(expiresAt) },
    createSecretKey(secret, 'utf8'),
    { algorithm: ALGORITHM, noTimestamp: true },
  );
}

/** Returns the id of the account session that the token names. The caller must check that the session still exists. */
export function verifyAccessToken(
  secret: string,
  accessToken: string,
  now: Date,
): string {
  try {
    const claims = jwt.verify(accessToken, createSecretKey(secret, 'utf8'), {
      algorithms: [ALGORITHM],
      clockTimestamp: getUnixTime(now),
    });
    return claimsSchema.parse(claims).sid;
  } catch (error) {
    throw new UnauthorizedError(
      'unauthenticated',
      `the access token was refused (${String(error)})`,
    );
  }
}
