import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { PooledDatabase } from '../db/database.ts';

export const requestDurationHistogram = new Histogram({
  name: 'padak_http_request_duration_seconds',
  help: 'Duration of HTTP requests, by route pattern and status.',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.01, 0.05, 0.1, 0.25, 1, 5, 15],
  registers: [],
});

/** Serves /metrics for Prometheus. It has no authentication, so it gets a port of its own. */
export function createMetricsApp({ $client: pool }: PooledDatabase): Express {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(requestDurationHistogram);
  registry.registerMetric(
    new Gauge({
      name: 'padak_database_waiting_queries',
      help: 'Queries that wait for a connection. Load shedding reads this value.',
      registers: [],
      collect() {
        this.set(pool.waitingCount);
      },
    }),
  );
  registry.registerMetric(
    new Gauge({
      name: 'padak_database_busy_connections',
      help: 'Connections that are checked out of the pool.',
      registers: [],
      collect() {
        this.set(pool.totalCount - pool.idleCount);
      },
    }),
  );
  return express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
