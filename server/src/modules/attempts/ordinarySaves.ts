import DataLoader from 'dataloader';
import type { PooledDatabase } from '../../db/database.ts';
import type { RequestedStudent } from '../students/activeStudent.ts';
import type { SaveInput, SyncState } from './attempts.schemas.ts';
import {
  MAX_SAVES_PER_STATEMENT,
  storeOrdinarySaves,
} from './responses.queries.ts';

/** A save is ordinary when it is valid, comes from the device that holds the attempt, and precedes the deadline. */
export interface OrdinarySave extends RequestedStudent, SaveInput {
  attemptId: string;
  receivedAt: Date;
  /** The latest of `receivedAt` and the responses' `updatedAt`. */
  latestInstant: Date;
}

type SaveOutcome = Pick<SyncState, 'deadline' | 'status'> | undefined;

const loaderByDatabase = new WeakMap<
  PooledDatabase,
  DataLoader<OrdinarySave, SaveOutcome>
>();

async function storeSaveGroup(
  database: PooledDatabase,
  saves: readonly OrdinarySave[],
): Promise<SaveOutcome[]> {
  // One upsert cannot change a row twice, so the statement takes one save of each attempt.
  const saveByAttemptId = new Map(saves.map(save => [save.attemptId, save]));
  const rows = await storeOrdinarySaves(
    database,
    JSON.stringify([...saveByAttemptId.values()]),
  );
  const outcomeBySave = new Map(
    rows.map(({ attemptId, ...outcome }) => [
      saveByAttemptId.get(attemptId),
      outcome,
    ]),
  );
  return saves.map(save => outcomeBySave.get(save));
}

/**
 * Resolves after the commit, or with undefined when nothing of `save` was stored.
 * The saves of one event loop iteration share a statement and a commit, so a save costs less as the load grows.
 */
export function storeOrdinarySave(
  database: PooledDatabase,
  save: OrdinarySave,
): Promise<SaveOutcome> {
  const loader =
    loaderByDatabase.get(database) ??
    new DataLoader<OrdinarySave, SaveOutcome>(
      saves => storeSaveGroup(database, saves),
      {
        cache: false,
        maxBatchSize: MAX_SAVES_PER_STATEMENT,
        batchScheduleFn: setImmediate,
      },
    );
  loaderByDatabase.set(database, loader);
  return loader.load(save);
}
