import { definePreparedQuery } from '../../db/database.ts';
import { ACTIVE_STUDENT_ID_SQL } from '../students/activeStudent.ts';
import type { SyncState } from './attempts.schemas.ts';

/** The rows of the JSON array of responses in `parameter`. */
function buildIncomingSql(parameter: string): string {
  return `json_to_recordset(${parameter}) as incoming(
    "questionId" uuid, "chosenIndex" smallint, "markedForReview" boolean, "timeSpentSec" integer, "updatedAt" timestamptz
  )`;
}

/** The option count of the incoming response's question; null when it is not in the attempt's paper. */
const OPTION_COUNT_SQL = `(select cardinality(options) from questions where id = incoming."questionId" and paper_id = attempts.paper_id)`;

const IS_INVALID_SQL = `coalesce(incoming."chosenIndex", 0) >= coalesce(${OPTION_COUNT_SQL}, 0)`;

/** The newest `updatedAt` wins, so batches may repeat or arrive in any order. */
function buildUpsertSql(attemptIdSql: string, sourceSql: string): string {
  return `insert into responses (attempt_id, question_id, chosen_index, marked_for_review, time_spent_sec, updated_at)
    select ${attemptIdSql}, "questionId", "chosenIndex", "markedForReview", "timeSpentSec", "updatedAt" from ${sourceSql}
    on conflict (attempt_id, question_id) do update
    set chosen_index = excluded.chosen_index, marked_for_review = excluded.marked_for_review,
      time_spent_sec = excluded.time_spent_sec, updated_at = excluded.updated_at
    where responses.updated_at < excluded.updated_at`;
}

type Batch = [attemptId: string, responsesJson: string];

/**
 * Authorizes, validates and stores an ordinary save: from the device that holds the attempt, sent and stamped before the deadline.
 * For any other it stores nothing and returns no row. Updating `last_seen_at` locks the attempt against a concurrent submit.
 */
export const saveBeforeDeadline = definePreparedQuery<
  [
    accountSessionId: string,
    studentId: string | null,
    ...Batch,
    deviceId: string,
    now: string,
    latestInstant: string,
  ],
  Pick<SyncState, 'deadline' | 'status'>
>(
  'save_before_deadline',
  `with attempt as (
    update attempts set last_seen_at = $6
    where id = $3 and device_id = $5 and deadline > $7
      -- Not "= 'inProgress'": the planner would scan that partial index, which its statistics believe to be empty.
      and status not in ('submitted', 'autoSubmitted')
      and student_id = (${ACTIVE_STUDENT_ID_SQL})
      and not exists (select from ${buildIncomingSql('$4')} where ${IS_INVALID_SQL})
    returning id, deadline, status
  ), saved as (
    ${buildUpsertSql('attempt.id', `attempt, ${buildIncomingSql('$4')}`)}
  )
  select deadline, status from attempt`,
);

export const selectInvalidResponses = definePreparedQuery<
  Batch,
  { questionId: string; optionCount: number | null }
>(
  'select_invalid_responses',
  `select incoming."questionId", ${OPTION_COUNT_SQL} as "optionCount"
  from attempts, ${buildIncomingSql('$2')}
  where attempts.id = $1 and ${IS_INVALID_SQL}`,
);

/** The incoming responses that would replace a stored answer with a different one, each with the answer that it replaces. */
export const selectAnswerChanges = definePreparedQuery<
  Batch,
  { questionId: string; storedIndex: number | null }
>(
  'select_answer_changes',
  `select incoming."questionId", responses.chosen_index as "storedIndex"
  from ${buildIncomingSql('$2')}
  left join responses on responses.attempt_id = $1 and responses.question_id = incoming."questionId"
  where incoming."chosenIndex" is distinct from responses.chosen_index
    and (responses.updated_at is null or responses.updated_at < incoming."updatedAt")`,
);

export const upsertResponses = definePreparedQuery<Batch>(
  'upsert_responses',
  buildUpsertSql('$1', buildIncomingSql('$2')),
);
