import express, { type Router } from 'express';
import type { PooledDatabase } from '../db/database.ts';
import { assertCapacity } from './overload.ts';

/** Liveness for a process supervisor, and readiness for a load balancer. Readiness ignores file storage, which answers do not need. */
export function createHealthRouter(database: PooledDatabase): Router {
  return express
    .Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      assertCapacity(database, 'high');
      await database.$client.query('select 1');
      response.json({ status: 'ok' });
    });
}
