import { createSecretKey } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { UnauthorizedError } from '../../http/errors.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

export function signAccessToken(
  secret: string,
  accountId: string,
  now: Date,
): string {
  const expiresAt = addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES);
  return jwt.sign(
    { sub: accountId, exp: getUnixTime(expiresAt) },
    createSecretKey(secret, 'utf8'),
    {
      algorithm: ALGORITHM,
      noTimestamp: true,
    },
  );
}

/** Returns the id of the account that the token names. It is synchronous, so that a save never waits for a thread that is hashing a password. */
export function verifyAccessToken(
  secret: string,
  accessToken: string,
  now: Date,
): string {
  try {
    const { sub } = jwt.verify(accessToken, createSecretKey(secret, 'utf8'), {
      algorithms: [ALGORITHM],
      clockTimestamp: getUnixTime(now),
    });
    return String(sub);
  } catch (error) {
    throw new UnauthorizedError(
      'unauthenticated',
      `the access token was refused (${String(error)})`,
    );
  }
}
