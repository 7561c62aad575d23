import { definePreparedQuery } from '../../db/database.ts';
import { buildActiveStudentIdSql } from '../students/activeStudent.ts';
import type { SyncState } from './attempts.schemas.ts';

/** A JSON array with the answer and the `extraColumns` of each response of the attempt whose id is in `parameter`. */
export function buildAnswersSql(
  parameter: string,
  extraColumns: string[] = [],
): string {
  const columns = [
    'question_id as "questionId"',
    'chosen_index as "chosenIndex"',
    'marked_for_review as "markedForReview"',
    'time_spent_sec as "timeSpentSec"',
    ...extraColumns,
  ];
  return `(
    select coalesce(json_agg(answer), '[]')
    from (select ${columns.join(', ')} from responses where attempt_id = ${parameter}) as answer
  )`;
}

/** A JSON array of `SavedResponse`. Formatting the instants here costs less than a Date for each. */
export function buildSavedResponsesSql(parameter: string): string {
  return buildAnswersSql(parameter, [
    'attempt_id as "attemptId"',
    `to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"`,
  ]);
}

/** The rows of the JSON array of responses in `jsonSql`. */
function buildIncomingSql(jsonSql: string): string {
  return `json_to_recordset(${jsonSql}) as incoming(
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

/** The statement repeats it as a `limit`, which keeps the planner's estimate far below the cost at which JIT compilation starts. */
export const MAX_SAVES_PER_STATEMENT = 32;

/**
 * Authorizes, validates and stores a JSON array of `OrdinarySave`, at most one for each attempt, and returns a row for each save that it stored.
 * Its lock blocks a concurrent submit. It skips a locked attempt, so that no save waits for another student's transaction.
 */
export const storeOrdinarySaves = definePreparedQuery<
  [savesJson: string],
  Pick<SyncState, 'deadline' | 'status'> & { attemptId: string }
>(
  'store_ordinary_saves',
  `with save as (
    select * from json_to_recordset($1) as save(
      "accountSessionId" uuid, "studentId" uuid, "attemptId" uuid, "deviceId" text, responses json,
      "receivedAt" timestamptz, "latestInstant" timestamptz
    )
    limit ${MAX_SAVES_PER_STATEMENT}
  ), accepted as (
    select "attemptId", save.responses, "receivedAt", deadline, status
    from save, lateral (
      select deadline, status from attempts
      where id = "attemptId" and device_id = "deviceId" and deadline > "latestInstant"
        -- Not "= 'inProgress'": the planner would scan that partial index, which its statistics believe to be empty.
        and status not in ('submitted', 'autoSubmitted')
        and student_id = (${buildActiveStudentIdSql('save."accountSessionId"', 'save."studentId"')})
        and not exists (select from ${buildIncomingSql('save.responses')} where ${IS_INVALID_SQL})
      for no key update skip locked
    ) as attempt
  ), seen as (
    update attempts set last_seen_at = (select max("receivedAt") from accepted)
    where id = any(array(select "attemptId" from accepted))
  ), stored as (
    ${buildUpsertSql('"attemptId"', `accepted, ${buildIncomingSql('accepted.responses')}`)}
  )
  select "attemptId", deadline, status from accepted`,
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
