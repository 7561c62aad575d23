import { definePreparedQuery, type Database } from '../../db/database.ts';
import { ConflictError } from '../../http/errors.ts';
import type { StartInput } from './attempts.schemas.ts';
import { shuffleQuestionIndexes } from './questionOrder.ts';

interface NewAttempt {
  studentId: string;
  paperId: string;
  enrolmentId: string | null;
  shuffleQuestions: boolean;
  startedAt: Date;
  deadline: Date;
}

const insertAttemptRow = definePreparedQuery<
  [
    id: string,
    studentId: string,
    paperId: string,
    enrolmentId: string | null,
    startedAt: Date,
    deadline: Date,
    deviceId: string,
    deviceModel: string | undefined,
    questionIndexes: number[] | null,
  ],
  { id: string }
>(
  'insert_attempt',
  `insert into attempts (id, student_id, paper_id, enrolment_id, started_at, last_seen_at, deadline, device_id, device_model, question_indexes)
  values ($1, $2, $3, $4, $5, $5, $6, $7, $8, $9)
  on conflict (id) do nothing
  returning id`,
);

/** Returns false when an attempt with the client's id already exists. The paper must be frozen. */
export async function insertAttempt(
  database: Database,
  { id, deviceId, deviceModel }: StartInput,
  attempt: NewAttempt,
): Promise<boolean> {
  const { studentId, paperId, enrolmentId, startedAt, deadline } = attempt;
  const questionIndexes = attempt.shuffleQuestions
    ? await shuffleQuestionIndexes(database, paperId)
    : null;
  const rows = await insertAttemptRow(
    database,
    id,
    studentId,
    paperId,
    enrolmentId,
    startedAt,
    deadline,
    deviceId,
    deviceModel,
    questionIndexes,
  );
  return rows.length > 0;
}

export function createIdTakenError(attemptId: string): ConflictError {
  return new ConflictError(
    'attempt_id_taken',
    `id ${attemptId} belongs to another attempt`,
  );
}
