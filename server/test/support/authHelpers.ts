import type { Response } from 'supertest';
import { FIXTURE_PASSWORD } from '../../dev/fixtures.ts';
import type { TestServer } from './testServer.ts';

export interface CodeAnswer {
  challengeId: string;
  code: string | undefined;
}

export interface AuthHelpers {
  /** Pairs the challenge in `response` with the latest code that the fake gateways received. */
  getCodeAnswer(response: Response): CodeAnswer;
  signIn(identifier: string, options?: object): Promise<Response>;
  refreshTokens(refreshToken: string): Promise<Response>;
  /** Requests a code and sets the password to `new-password`. */
  resetPassword(identifier: string): Promise<Response>;
}

export function createAuthHelpers({
  anonymousClient,
  sentMessages,
}: TestServer): AuthHelpers {
  function getCodeAnswer(response: Response): CodeAnswer {
    return {
      challengeId: response.body.challengeId,
      code: sentMessages.at(-1)?.code,
    };
  }

  return {
    getCodeAnswer,
    signIn: (identifier, options) =>
      anonymousClient.post('/auth/login', {
        identifier,
        password: FIXTURE_PASSWORD,
        ...options,
      }),
    refreshTokens: refreshToken =>
      anonymousClient.post('/auth/refresh', { refreshToken }),
    async resetPassword(identifier) {
      const answer = getCodeAnswer(
        await anonymousClient.post('/auth/password/forgot', { identifier }),
      );
      return anonymousClient.post('/auth/password/reset', {
        ...answer,
        password: 'new-password',
      });
    },
  };
}

export function createWrongAnswer(answer: CodeAnswer): CodeAnswer {
  return { ...answer, code: answer.code === '000000' ? '000001' : '000000' };
}

export function getSetCookieHeader(response: Response): string {
  return response.get('Set-Cookie')?.[0] ?? '';
}

/** The `name=value` pair of the first cookie that `response` sets. */
export function getCookiePair(response: Response): string {
  return getSetCookieHeader(response).replace(/;.*/, '');
}

/** The Cookie header that a browser would send back. */
export function getCookieHeader(response: Response): string {
  const headers = response.get('Set-Cookie') ?? [];
  return headers.map(header => header.replace(/;.*/, '')).join('; ');
}

export function sendInParallel(
  requestCount: number,
  sendRequest: (index: number) => Promise<Response>,
): Promise<Response[]> {
  return Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
}
