import { sql } from 'drizzle-orm';
import { queryRows, type Database } from '../db/database.ts';

const MAX_ATTEMPT_COUNT = 8;

/** Queues one of `queuedTasks`. Inside a transaction, the task exists only if the transaction commits. */
export async function enqueueTask(
  database: Database,
  taskName: string,
  payload: object,
): Promise<void> {
  await queryRows(
    database,
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})`,
  );
}
