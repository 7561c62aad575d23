import { createSecretKey } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { UnauthorizedError } from '../../http/errors.ts';
import type { AccountSession } from './accountSessions.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

const MAX_CACHED_TOKEN_COUNT = 20_000;

const claimsSchema = z.object({ sid: z.string(), exp: z.number() });

// A device sends one token with every request of its lifetime, and verifying it is a large part of a save's cost.
const verifiedTokenCache = new LRUCache<
  string,
  z.infer<typeof claimsSchema> & { secret: string }
>({ max: MAX_CACHED_TOKEN_COUNT });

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
  const nowSec = getUnixTime(now);
  const cachedClaims = verifiedTokenCache.get(accessToken);
  if (cachedClaims?.secret === secret && nowSec < cachedClaims.exp) {
    return cachedClaims.sid;
  }
  try {
    const claims = claimsSchema.parse(
      jwt.verify(accessToken, createSecretKey(secret, 'utf8'), {
        algorithms: [ALGORITHM],
        clockTimestamp: nowSec,
      }),
    );
    verifiedTokenCache.set(accessToken, { ...claims, secret });
    return claims.sid;
  } catch (error) {
    throw new UnauthorizedError(
      'unauthenticated',
      `the access token was refused (${String(error)})`,
    );
  }
}
