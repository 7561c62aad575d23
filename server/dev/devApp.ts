import express, { type Express, type Router } from 'express';
import { createApp } from '../src/app.ts';
import type { Dependencies } from '../src/dependencies.ts';
import { runJobsOnce } from '../src/jobs/worker.ts';
import type { SentMessage } from './fakeGateways.ts';
import { createFixtures, type Fixtures } from './fixtures.ts';
import type { SettableClock } from './settableClock.ts';

interface DevControls {
  clock: SettableClock;
  sentMessages: SentMessage[];
}

function reviveInstant(key: string, value: unknown): unknown {
  return key.endsWith('At') && typeof value === 'string'
    ? new Date(value)
    : value;
}

function createDevRouter(
  dependencies: Dependencies,
  { clock, sentMessages }: DevControls,
): Router {
  const fixtures = createFixtures(dependencies);
  return express
    .Router()
    .use(express.json({ reviver: reviveInstant }))
    .get('/messages', (_request, response) => {
      response.json(sentMessages);
    })
    .post('/clock', (request, response) => {
      clock.setTime(request.body.time);
      response.json({ time: clock.getNow() });
    })
    .post('/jobs', async (_request, response) => {
      await runJobsOnce(dependencies);
      response.status(204).end();
    })
    .post('/fixtures/:name', async (request, response) => {
      response.json(
        await fixtures[request.params.name as keyof Fixtures](request.body),
      );
    });
}

/** The app, plus the /dev routes through which tests read sent codes, set the clock, run the jobs and create fixtures. */
export function createDevApp(
  dependencies: Dependencies,
  controls: DevControls,
): Express {
  return express()
    .use('/dev', createDevRouter(dependencies, controls))
    .use(createApp(dependencies));
}
