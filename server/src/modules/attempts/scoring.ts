import { definePreparedQuery, type Database } from '../../db/database.ts';

/** The score of the row of `attempts`. `markings` names `question_markings` or a selection of it. */
export function buildScoreSql(markings: string): string {
  return `(
    select coalesce(sum(coalesce(option_marks[responses.chosen_index + 1], blank_marks)), 0)
    from ${markings}
    left join responses on responses.attempt_id = attempts.id and responses.question_id = ${markings}.question_id
    where ${markings}.paper_id = attempts.paper_id
  )`;
}

// The markings are materialized so that they are calculated once per question, not once per response.
const updateScores = definePreparedQuery<[attemptIds: string[]]>(
  'update_scores',
  `with marking as materialized (
    select paper_id, question_id, option_marks, blank_marks
    from question_markings
    where paper_id = any(array(select distinct paper_id from attempts where id = any($1)))
  )
  update attempts
  set score = ${buildScoreSql('marking')}
  where id = any($1) and status <> 'inProgress'`,
);

/**
 * Stores the score of each closed attempt. Lock the attempts in an earlier statement:
 * a statement that waits for a save's lock does not see the responses that the save stored.
 */
export async function scoreAttempts(
  transaction: Database,
  attemptIds: string[],
): Promise<void> {
  await updateScores(transaction, attemptIds);
}
