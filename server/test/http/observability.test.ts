import { pino } from 'pino';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createMetricsApp } from '../../src/http/metrics.ts';
import { setUpServer } from '../support/setUpServer.ts';

const logLines = [];
const logger = pino(
  { base: null, timestamp: false },
  { write: line => logLines.push(JSON.parse(line)) },
);
const server = await setUpServer({ dependencies: { logger } });

it('logs a request by its id and route pattern, without its URL, headers or body', async () => {
  const administrator = await server.signInStaff();

  const { headers } = await administrator.get('/admin/students?search=Ananya');

  expect(logLines.at(-1)).toEqual({
    level: 30,
    requestId: headers['x-request-id'],
    method: 'GET',
    route: '/admin/students',
    status: 200,
    durationMs: expect.any(Number),
  });
});

it('counts requests by route pattern for Prometheus', async () => {
  await server.anonymousClient.get('/attempts/1');

  const { text } = await supertest(
    createMetricsApp(server.dependencies.database),
  ).get('/metrics');

  expect(text).toContain(
    'padak_http_request_duration_seconds_count{method="GET",route="/attempts/:id",status="401"}',
  );
});

it('keeps the metrics off the public port', async () => {
  const { text } = await supertest(server.origin).get('/metrics');

  expect(text).not.toContain('padak_http_request_duration_seconds');
});
