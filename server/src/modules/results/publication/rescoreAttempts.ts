import { inArray, sql } from 'drizzle-orm';
import {
  getFirstRow,
  queryRows,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../../db/database.ts';
import { attempts } from '../../../db/schema/index.ts';
import { areResultsPublished } from '../../attempts/lateUpload.ts';
import { scoreAttempts } from '../../attempts/scoring.ts';

const BATCH_SIZE = 1000;

/** The attempts whose stored score differs from that in the preview of version 1. */
async function listOutdatedAttemptIds(
  database: Database,
  sessionId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`
      select attempt_id as id
      from attempt_results
      where version_id = (select id from result_versions where session_id = ${sessionId} and version = 1 and published_at is null)
        and score <> (select attempts.score from attempts where attempts.id = attempt_id)`,
  );
  return rows.map(({ id }) => id);
}

async function rescoreBatch(
  transaction: Database,
  attemptIds: string[],
): Promise<void> {
  // A published score changes only when the results are republished. The check holds the session's lock until the commit.
  // It must precede the attempts' locks: a publication locks in that order, and the opposite one would deadlock.
  if (await areResultsPublished(transaction, getFirstRow(attemptIds))) {
    return;
  }
  await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(inArray(attempts.id, attemptIds))
    .orderBy(attempts.id)
    .for('no key update');
  await scoreAttempts(transaction, attemptIds);
}

/**
 * Applies key corrections to the stored scores, which the review queue shows, before the first publication.
 * Commits batch by batch, so that no late upload waits for a whole session.
 */
export async function rescoreUnpublishedAttempts(
  database: PooledDatabase,
  sessionId: string,
): Promise<void> {
  const attemptIds = await listOutdatedAttemptIds(database, sessionId);
  for (let offset = 0; offset < attemptIds.length; offset += BATCH_SIZE) {
    await runTransaction(database, transaction =>
      rescoreBatch(transaction, attemptIds.slice(offset, offset + BATCH_SIZE)),
    );
  }
}
