import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { createMockCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'padak-web-'));
await mkdir(path.join(webDirectory, 'assets'));
for (const fileName of ['index.html', 'assets/app.js', 'assets/app.js.map']) {
  await writeFile(path.join(webDirectory, fileName), 'text'.repeat(1000));
}
afterAll(() => rm(webDirectory, { recursive: true }));

const server = await setUpServer({
  environment: {
    WEB_DIRECTORY: webDirectory,
    PUBLIC_URL: 'https://padak.example',
  },
});
const site = supertest(server.origin);

it.each(['br', 'gzip'])('compresses a script with %s', async encoding => {
  const { headers } = await site
    .get('/assets/app.js')
    .set('Accept-Encoding', encoding)
    .expect(200);

  expect(headers['content-encoding']).toBe(encoding);
});

it('compresses a result', async () => {
  const candidate = await createMockCandidate(server);
  await candidate.startAttempt().expect(200);
  await candidate.submitAttempt().expect(200);

  const { headers } = await candidate.client
    .get(`/attempts/${candidate.attemptId}/stats`)
    .set('Accept-Encoding', 'gzip')
    .expect(200);

  expect(headers['content-encoding']).toBe('gzip');
});

it.each(['/assets/app.js.map', '/assets/app.js.ma%70'])(
  'does not serve the source map %s',
  async url => {
    expect((await site.get(url)).status).toBe(404);
  },
);

it.each(['/', '/api/v1/time'])(
  'sends HSTS and a CSP without inline scripts for %s',
  async url => {
    const { headers } = await site.get(url).expect(200);

    expect(headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining(
        "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
      ),
    });
  },
);

it('answers an unknown API path with problem details', async () => {
  expect(await server.anonymousClient.get('/unknown')).toMatchObject({
    status: 404,
    type: 'application/problem+json',
    body: { code: 'not_found' },
  });
});

it('returns the time of the server clock', async () => {
  const { body } = await server.anonymousClient.get('/time');

  expect(body).toEqual({ serverTime: '2027-01-17T04:30:00.000Z' });
});
