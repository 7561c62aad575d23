import { definePreparedQuery, type Database } from '../../db/database.ts';

const selectFrozenPaper = definePreparedQuery<
  [paperId: string],
  { id: string }
>(
  'select_frozen_paper',
  'select id from papers where id = $1 and published_at is not null and frozen_at is not null',
);

const updateFrozenAt = definePreparedQuery<
  [paperId: string, now: Date],
  { id: string }
>(
  'update_paper_frozen_at',
  'update papers set frozen_at = $2 where id = $1 and published_at is not null and frozen_at is null returning id',
);

/**
 * Freezes a published paper's questions, and returns false for any other paper.
 * Call it before reading the questions for an attempt: the update waits for an edit in progress, and later edits are refused.
 * It takes no lock once the paper is frozen.
 */
export async function freezePaper(
  database: Database,
  paperId: string,
  now: Date,
): Promise<boolean> {
  const isFrozen = async (): Promise<boolean> =>
    (await selectFrozenPaper(database, paperId)).length > 0;
  if (await isFrozen()) {
    return true;
  }
  await updateFrozenAt(database, paperId, now);
  return isFrozen();
}
