import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { getCookie, getCredentialCookieOptions } from '../../http/cookies.ts';
import { API_PREFIX } from '../../http/openApi.ts';
import { signAccessToken } from './accessToken.ts';
import type { AccountSession } from './accountSessions.ts';
import type { tokensSchema } from './auth.schemas.ts';

const REFRESH_COOKIE = 'padak_refresh_token';
const REFRESH_COOKIE_PATH = `${API_PREFIX}/auth`;

export interface ResponseContext {
  dependencies: Dependencies;
  now: Date;
  response: Response;
}

export function getRefreshCookie(request: Request): string | undefined {
  return getCookie(request, REFRESH_COOKIE);
}

export function clearRefreshCookie({
  dependencies,
  response,
}: ResponseContext): void {
  response.clearCookie(
    REFRESH_COOKIE,
    getCredentialCookieOptions(dependencies.config, REFRESH_COOKIE_PATH),
  );
}

/** Returns the tokens for the response body. With `useCookie`, the refresh token is set as a cookie instead. */
export async function issueTokens(
  { dependencies: { config }, now, response }: ResponseContext,
  session: AccountSession,
  useCookie = false,
): Promise<z.input<typeof tokensSchema>> {
  const accessToken = await signAccessToken(
    config.TOKEN_SECRET,
    session.accountId,
    now,
  );
  if (!useCookie) {
    return { accessToken, refreshToken: session.refreshToken };
  }
  response.cookie(REFRESH_COOKIE, session.refreshToken, {
    ...getCredentialCookieOptions(config, REFRESH_COOKIE_PATH),
    maxAge: session.isPersistent
      ? session.expiresAt.getTime() - now.getTime()
      : undefined,
  });
  return { accessToken };
}
