import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.ts';
import { connectDatabase } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { startHttpServer } from '../../src/http/listen.ts';
import { bindMessageClasses } from '../../src/http/messageClasses.ts';
import { createLogger } from '../../src/logger.ts';
import { createApiClient } from '../support/apiClient.ts';
import { startExamAttempt } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = await setUpServer();

/** A TCP proxy to the test database. Until `isAvailable` is set, it drops every connection. */
async function startDatabaseProxy() {
  const url = new URL(server.dependencies.config.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const proxy = { url, isAvailable: false };
  const listener = createServer(socket => {
    if (proxy.isAvailable) {
      socket.pipe(connect(target)).pipe(socket);
    } else {
      socket.destroy();
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => listener.close());
  url.host = `127.0.0.1:${listener.address().port}`;
  return proxy;
}

async function startAppBehindProxy() {
  const proxy = await startDatabaseProxy();
  const logger = createLogger('silent');
  const database = connectDatabase(proxy.url.href, logger);
  const app = createApp({ ...server.dependencies, database, logger });
  const httpServer = await startHttpServer(
    app,
    '127.0.0.1',
    0,
    bindMessageClasses(app),
  );
  onTestFinished(() =>
    Promise.all([httpServer.close(), database.$client.end()]),
  );
  return { proxy, origin: `http://127.0.0.1:${httpServer.port}` };
}

it('answers a save with 503 during a database outage, and stores its retry', async () => {
  const candidate = await startExamAttempt(server);
  const { proxy, origin } = await startAppBehindProxy();
  const saveAnswer = () =>
    createApiClient(origin, candidate.client.headers).post(
      `/attempts/${candidate.attemptId}/responses`,
      {
        deviceId: 'phone',
        responses: [candidate.createResponse(0, 1)],
      },
    );

  await saveAnswer().expect(503).expect('Retry-After', '5');
  proxy.isAvailable = true;
  await saveAnswer().expect(200);

  expect(await candidate.getStoredAnswers()).toEqual([1, null, null]);
});

it.each([
  { path: '/healthz', isAvailable: false, expectedStatus: 200 },
  { path: '/readyz', isAvailable: false, expectedStatus: 503 },
  { path: '/readyz', isAvailable: true, expectedStatus: 200 },
])(
  'answers $path with $expectedStatus when database availability is $isAvailable',
  async ({ path, isAvailable, expectedStatus }) => {
    const { proxy, origin } = await startAppBehindProxy();
    proxy.isAvailable = isAvailable;

    const { status } = await supertest(origin).get(path);

    expect(status).toBe(expectedStatus);
  },
);

it('names the address, without its password, when the database is unreachable at start-up', async () => {
  const { url } = await startDatabaseProxy();

  await expect(
    migrateDatabase(`postgres://padak:secret@${url.host}/padak`),
  ).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://padak@${url.host}/padak (`,
  );
});
