import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import { UnauthorizedError } from '../../http/errors.ts';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const ALGORITHM = 'HS256';

export function signAccessToken(
  secret: string,
  accountId: string,
  now: Date,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId)
    .setExpirationTime(addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES))
    .sign(Buffer.from(secret));
}

/** Returns the id of the account that the token names. */
export async function verifyAccessToken(
  secret: string,
  accessToken: string,
  now: Date,
): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      accessToken,
      Buffer.from(secret),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['sub', 'exp'],
        currentDate: now,
      },
    );
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new UnauthorizedError(
        'unauthenticated',
        `the access token was refused (${error.code})`,
      );
    }
    throw error;
  }
}
