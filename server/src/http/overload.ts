import pLimit from 'p-limit';
import type { PooledDatabase } from '../db/database.ts';
import { ServiceUnavailableError } from './errors.ts';

/** `high` is what a running exam needs. `low` can be repeated later without loss. */
export type Priority = 'low' | 'normal' | 'high';

type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

/** Below the app's request timeout of 15 s, so that no task runs for an abandoned request. */
export const MAX_QUEUE_WAIT_MS = 10_000;

const MAX_WAITING_QUERY_COUNTS = { low: 200, normal: 600, high: 2000 };
const RETRY_AFTER_SECONDS = { low: 15, normal: 5, high: 2 };

/**
 * Throws 503 when too many queries wait for a database connection.
 * That queue grows whether the bottleneck is PostgreSQL or this process's CPU.
 */
export function assertCapacity(
  { $client: { waitingCount } }: PooledDatabase,
  priority: Priority = 'normal',
): void {
  if (waitingCount >= MAX_WAITING_QUERY_COUNTS[priority]) {
    throw new ServiceUnavailableError(
      'overloaded',
      `${waitingCount} queries are waiting for a database connection`,
      RETRY_AFTER_SECONDS[priority],
    );
  }
}

/** A queue that runs `concurrency` tasks at a time. It throws 503 once `maxPendingCount` are waiting, and for a task that waited over `maxWaitMs`. */
export function createBoundedQueue({
  name,
  concurrency,
  maxPendingCount,
  maxWaitMs = Infinity,
}: {
  name: string;
  concurrency: number;
  maxPendingCount: number;
  maxWaitMs?: number;
}): EnqueueTask {
  const queue = pLimit(concurrency);
  return async runTask => {
    if (queue.pendingCount >= maxPendingCount) {
      throw new ServiceUnavailableError(
        'overloaded',
        `${queue.pendingCount} tasks are waiting in the ${name} queue`,
        RETRY_AFTER_SECONDS.normal,
      );
    }
    const enqueuedAtMs = performance.now();
    return queue(() => {
      const waitMs = Math.round(performance.now() - enqueuedAtMs);
      if (waitMs > maxWaitMs) {
        throw new ServiceUnavailableError(
          'overloaded',
          `the task waited ${waitMs} ms in the ${name} queue`,
          RETRY_AFTER_SECONDS.normal,
        );
      }
      return runTask();
    });
  };
}
