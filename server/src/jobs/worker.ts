import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { periodicJobs, queuedTasks } from './jobs.ts';

const WORKER_CONCURRENCY = 3;

function buildRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const taskList: TaskList = {};
  for (const [name, runJob] of Object.entries(periodicJobs)) {
    taskList[name] = () =>
      runJob(dependencies, dependencies.clock.getNow()).catch(
        (error: unknown) => {
          // The next minute's run is the retry; a failed job would stay in the queue's table.
          dependencies.logger.error(
            { err: error, job: name },
            'periodic job failed',
          );
        },
      );
  }
  for (const [name, runTask] of Object.entries(queuedTasks)) {
    taskList[name] = payload => runTask(dependencies, payload);
  }
  const logger = new Logger(scope => (level, message, meta) => {
    if (level === 'error') {
      // The queue's message quotes the error, and with it a failed query's parameters.
      dependencies.logger.error(
        { err: meta?.error ?? message, job: scope.taskIdentifier },
        'job queue error',
      );
    }
  });
  return {
    pgPool: dependencies.database.$client,
    taskList,
    logger,
    noHandleSignals: true,
  };
}

/** Any number of processes can run a worker: the queue schedules each periodic job once a minute among them. */
export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = Object.keys(periodicJobs).map(task => ({
    task,
    match: '* * * * *',
    options: { maxAttempts: 1, priority: -1 },
  }));
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: WORKER_CONCURRENCY,
    // Only the batched writes are retried. An unbatched one that fails during a database outage ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs every periodic job in order, then the queued tasks that are due. */
export async function runJobsOnce(dependencies: Dependencies): Promise<void> {
  for (const runJob of Object.values(periodicJobs)) {
    await runJob(dependencies, dependencies.clock.getNow());
  }
  await runOnce(buildRunnerOptions(dependencies));
}
