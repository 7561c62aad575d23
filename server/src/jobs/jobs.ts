import type { Dependencies } from '../dependencies.ts';
import { autoSubmitOverdueAttempts } from '../modules/attempts/autoSubmit.ts';
import { deleteExpiredCredentials } from '../modules/auth/auth.jobs.ts';
import { markAbsentEnrolments } from '../modules/enrolments/absence.ts';
import { deleteExpiredSnapshots } from '../modules/proctoring/retention.ts';
import { flagSharedAccounts } from '../modules/proctoring/sharedAccounts.ts';
import { sendDuePushes } from '../modules/push/push.jobs.ts';
import { calculateDueResults } from '../modules/results/publication/publication.jobs.ts';

type PeriodicJob = (dependencies: Dependencies, now: Date) => Promise<void>;
type QueuedTask = (
  dependencies: Dependencies,
  payload: unknown,
) => Promise<void>;

/**
 * Each runs every minute, selects whatever is due and is idempotent, so the next run finishes what a crash left.
 * Two runs of one job can overlap.
 */
export const periodicJobs: Record<string, PeriodicJob> = {
  autoSubmitOverdueAttempts: ({ database }, now) =>
    autoSubmitOverdueAttempts(database, now),
  markAbsentEnrolments: ({ database }, now) =>
    markAbsentEnrolments(database, now),
  calculateDueResults,
  deleteExpiredSnapshots,
  flagSharedAccounts: ({ database }, now) => flagSharedAccounts(database, now),
  deleteExpiredCredentials,
  sendDuePushes,
};

/** Each runs once per `enqueueTask` call, and is retried with backoff when it throws. */
export const queuedTasks: Record<string, QueuedTask> = {
  calculateRequestedResults: dependencies =>
    calculateDueResults(dependencies, dependencies.clock.getNow()),
  sendPushBatch: dependencies =>
    sendDuePushes(dependencies, dependencies.clock.getNow()),
};
