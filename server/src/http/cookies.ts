import { parseCookie } from 'cookie';
import type { CookieOptions, Request } from 'express';
import type { Config } from '../config.ts';

export function getCookie(request: Request, name: string): string | undefined {
  return parseCookie(request.get('Cookie') ?? '')[name];
}

/** Options for a credential that scripts cannot read and other sites cannot send. */
export function getCredentialCookieOptions(
  config: Config,
  path: string,
): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    path,
  };
}
