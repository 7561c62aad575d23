import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { PooledDatabase } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getCookie, getCredentialCookieOptions } from '../../http/cookies.ts';
import { API_PREFIX } from '../../http/openApi.ts';
import { signAccessToken } from './accessToken.ts';
import {
  endAccountSession,
  rotateRefreshToken,
  type AccountSession,
} from './accountSessions.ts';
import type { tokensSchema } from './auth.schemas.ts';

const REFRESH_COOKIE = 'padak_refresh_token';
// Not HttpOnly, and required beside the refresh token: a page that signs out offline can delete only this cookie.
const SESSION_ID_COOKIE = 'padak_session_id';
const COOKIE_PATH = `${API_PREFIX}/auth`;

export interface ResponseContext {
  dependencies: Dependencies;
  now: Date;
  response: Response;
}

export function getRefreshCookie(request: Request): string | undefined {
  return getCookie(request, REFRESH_COOKIE);
}

/** Exchanges the cookie's refresh token. Without the matching session id cookie, it ends the session instead. */
export async function rotateRefreshCookie(
  database: PooledDatabase,
  request: Request,
  now: Date,
): Promise<AccountSession | undefined> {
  const refreshToken = getRefreshCookie(request);
  if (!refreshToken) {
    return undefined;
  }
  const session = await rotateRefreshToken(database, refreshToken, now);
  if (session && session.id !== getCookie(request, SESSION_ID_COOKIE)) {
    await endAccountSession(database, refreshToken);
    return undefined;
  }
  return session;
}

export function clearSessionCookies({
  dependencies,
  response,
}: ResponseContext): void {
  const options = getCredentialCookieOptions(dependencies.config, COOKIE_PATH);
  response.clearCookie(REFRESH_COOKIE, options);
  response.clearCookie(SESSION_ID_COOKIE, options);
}

/** Returns the tokens for the response body. With `useCookie`, the refresh token is set as a cookie instead. */
export function issueTokens(
  { dependencies: { config }, now, response }: ResponseContext,
  session: AccountSession,
  useCookie = false,
): z.input<typeof tokensSchema> {
  const accessToken = signAccessToken(config.TOKEN_SECRET, session, now);
  if (!useCookie) {
    return { accessToken, refreshToken: session.refreshToken };
  }
  const options = {
    ...getCredentialCookieOptions(config, COOKIE_PATH),
    maxAge: session.isPersistent
      ? session.expiresAt.getTime() - now.getTime()
      : undefined,
  };
  response.cookie(REFRESH_COOKIE, session.refreshToken, options);
  response.cookie(SESSION_ID_COOKIE, session.id, {
    ...options,
    httpOnly: false,
  });
  return { accessToken };
}
