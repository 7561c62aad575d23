import pLimit from 'p-limit';
import type { PooledDatabase } from '../db/database.ts';
import { ServiceUnavailableError } from './errors.ts';

/** `high` is what a running exam needs. `low` can be repeated later without loss. */
export type Priority = 'low' | 'normal' | 'high';

type EnqueueTask = <Result>(runTask: () => Promise<Result>) => Promise<Result>;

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

/** A queue that runs `concurrency` tasks at a time, and throws 503 once `maxPendingCount` are waiting. */
export function createBoundedQueue({
  name,
  concurrency,
  maxPendingCount,
}: {
  name: string;
  concurrency: number;
  maxPendingCount: number;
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
    return queue(runTask);
  };
}
