import { beforeEach, describe, expect, it } from 'vitest';
import {
  createAuthHelpers,
  getCookieHeader,
  getCookiePair,
  getSetCookieHeader,
  sendInParallel,
} from '../support/authHelpers.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer({
  environment: { PUBLIC_URL: 'https://padak.example.com' },
});
const { anonymousClient, clock, fixtures } = server;
const { refreshTokens, signIn } = createAuthHelpers(server);
const identifier = 'lakshmi@example.com';

async function createRefreshToken() {
  return (await signIn(identifier)).body.refreshToken;
}

async function rotateToken(refreshToken) {
  const response = await refreshTokens(refreshToken);
  expect(response.status).toBe(200);
  return response.body.refreshToken;
}

function refreshWithCookie(previousResponse) {
  return anonymousClient
    .post('/auth/refresh', {})
    .set('Cookie', getCookieHeader(previousResponse));
}

beforeEach(async () => {
  await fixtures.createStudent({ identifier });
});

describe('refresh', () => {
  it('returns a different refresh token', async () => {
    const firstToken = await createRefreshToken();

    expect(await rotateToken(firstToken)).not.toBe(firstToken);
  });

  it('accepts a retry a day after a lost response', async () => {
    const firstToken = await createRefreshToken();
    await rotateToken(firstToken);
    clock.advanceSeconds(86_400);

    const retriedToken = await rotateToken(firstToken);
    clock.advanceSeconds(900);

    expect((await refreshTokens(retriedToken)).status).toBe(200);
  });

  it.each([0, 1])(
    'keeps the session when two tabs refresh together and response %i is stored last',
    async index => {
      const firstToken = await createRefreshToken();
      const responses = await sendInParallel(2, () =>
        refreshTokens(firstToken),
      );
      clock.advanceSeconds(900);

      expect(
        (await refreshTokens(responses[index].body.refreshToken)).status,
      ).toBe(200);
    },
  );

  it("accepts a slow tab's request that arrives after two rotations", async () => {
    const firstToken = await createRefreshToken();
    await rotateToken(await rotateToken(firstToken));
    clock.advanceSeconds(10);

    expect((await refreshTokens(firstToken)).status).toBe(200);
  });

  it('ends the session when a superseded token is replayed', async () => {
    const firstToken = await createRefreshToken();
    const latestToken = await rotateToken(await rotateToken(firstToken));
    clock.advanceSeconds(61);

    expect((await refreshTokens(firstToken)).status).toBe(401);
    expect((await refreshTokens(latestToken)).status).toBe(401);
  });

  it('ends the session when two holders of one token both keep refreshing', async () => {
    const copiedToken = await createRefreshToken();
    const firstHolderToken = await rotateToken(copiedToken);
    clock.advanceSeconds(300);
    await rotateToken(copiedToken);
    clock.advanceSeconds(600);

    expect((await refreshTokens(firstHolderToken)).status).toBe(401);
  });

  it.each([{}, { refreshToken: '' }, { refreshToken: 'unknown' }])(
    'refuses the body %j',
    async body => {
      expect(await anonymousClient.post('/auth/refresh', body)).toMatchObject({
        status: 401,
        body: { code: 'invalid_refresh_token' },
      });
    },
  );

  it('keeps a phone signed in through six idle months', async () => {
    const refreshToken = await createRefreshToken();
    clock.setTime('2027-07-17T04:30:00Z');
    await server.runJobs();

    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });
});

describe('browser session', () => {
  it('receives the refresh token only as a cookie that ends with the browser', async () => {
    const response = await signIn(identifier, { useCookie: true });

    expect(response.body).not.toHaveProperty('refreshToken');
    expect(getSetCookieHeader(response)).toMatch(
      /^padak_refresh_token=[\w-]+; Path=\/api\/v1\/auth; HttpOnly; Secure; SameSite=Strict$/,
    );
  });

  it('never receives the refresh token in the body of a refresh', async () => {
    const response = await refreshWithCookie(
      await signIn(identifier, { useCookie: true }),
    );

    expect(response.body).toEqual({ accessToken: expect.any(String) });
  });

  it('keeps a persistent cookie through a refresh with "Remember me"', async () => {
    const response = await refreshWithCookie(
      await signIn(identifier, { useCookie: true, rememberMe: true }),
    );

    expect(getSetCookieHeader(response)).toContain('Max-Age=31536000');
  });

  it('expires after an idle day without "Remember me"', async () => {
    const signInResponse = await signIn(identifier, { useCookie: true });
    clock.advanceSeconds(86_400);

    expect((await refreshWithCookie(signInResponse)).status).toBe(401);
  });

  it.each(['', '; padak_session_id=wrong'])(
    'ends when the refresh cookie is followed by "%s" instead of the session id',
    async otherCookies => {
      const signInResponse = await signIn(identifier, { useCookie: true });

      const response = await anonymousClient
        .post('/auth/refresh', {})
        .set('Cookie', getCookiePair(signInResponse) + otherCookies);

      expect(response.status).toBe(401);
      expect((await refreshWithCookie(signInResponse)).status).toBe(401);
    },
  );

  it('is revoked by sign-out', async () => {
    const signInResponse = await signIn(identifier, { useCookie: true });

    await anonymousClient
      .post('/auth/logout', {})
      .set('Cookie', getCookiePair(signInResponse));

    expect((await refreshWithCookie(signInResponse)).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('ends only the session of its refresh token', async () => {
    const [phoneToken, tabletToken] = [
      await createRefreshToken(),
      await createRefreshToken(),
    ];

    await anonymousClient.post('/auth/logout', { refreshToken: phoneToken });

    expect((await refreshTokens(phoneToken)).status).toBe(401);
    expect((await refreshTokens(tabletToken)).status).toBe(200);
  });

  it("everywhere ends the account's sessions, and no other account's", async () => {
    const tabletToken = await createRefreshToken();
    const otherSession = await signIn(
      (await fixtures.createStudent()).identifier,
    );
    const { body } = await signIn(identifier);

    await anonymousClient
      .post('/auth/logout-all')
      .auth(body.accessToken, { type: 'bearer' });

    expect((await refreshTokens(tabletToken)).status).toBe(401);
    expect((await refreshTokens(otherSession.body.refreshToken)).status).toBe(
      200,
    );
  });
});
