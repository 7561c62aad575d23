import type { Express } from 'express';
import type { Dependencies } from './dependencies.ts';
import { startHttpServer } from './http/listen.ts';
import { startWorker } from './jobs/worker.ts';

/** Serves `app` and runs the jobs until SIGINT or SIGTERM. Requests and jobs in progress end before the database closes. */
export async function runServer(
  app: Express,
  dependencies: Dependencies,
): Promise<void> {
  const { config, logger, database } = dependencies;
  const httpServer = await startHttpServer(app, config.HOST, config.PORT);
  const worker = await startWorker(dependencies);
  logger.info({ port: httpServer.port }, 'listening');

  await new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );
  await Promise.all([httpServer.close(), worker.stop()]);
  await database.$client.end();
}
