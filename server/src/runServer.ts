import type { Express } from 'express';
import type { Dependencies } from './dependencies.ts';
import { startHttpServer } from './http/listen.ts';
import { bindMessageClasses } from './http/messageClasses.ts';
import { createMetricsApp } from './http/metrics.ts';
import { startWorker } from './jobs/worker.ts';

/** The listeners stay, so that a repeated signal, from a terminal and from a parent process, does not abort the shutdown. */
function waitForSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

/** Serves `app` and runs the jobs until SIGINT or SIGTERM. Requests and jobs in progress end before the database closes. */
export async function runServer(
  app: Express,
  dependencies: Dependencies,
): Promise<void> {
  const { config, logger, database } = dependencies;
  const httpServer = await startHttpServer(
    app,
    config.HOST,
    config.PORT,
    bindMessageClasses(app),
  );
  const metricsServer = config.METRICS_PORT
    ? await startHttpServer(
        createMetricsApp(database),
        config.METRICS_HOST,
        config.METRICS_PORT,
      )
    : null;
  const worker = await startWorker(dependencies);
  logger.info({ port: httpServer.port }, 'listening');

  const signal = await Promise.race([waitForSignal(), worker.promise]);
  if (!signal) {
    // Exiting lets the supervisor start a process whose jobs run.
    throw new Error('the job worker stopped unexpectedly');
  }
  logger.info({ signal }, 'shutting down');
  await Promise.all([httpServer.close(), worker.stop()]);
  await metricsServer?.close();
  await database.$client.end();
}
