import pg from 'pg';
import { definePreparedQuery, type Database } from '../../db/database.ts';
import { ConflictError } from '../../http/errors.ts';
import { calculateSchoolKey } from '../enrolments/schoolKey.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import { buildAttemptsSql, type StoredAttempt } from './attempts.queries.ts';
import type { StartInput } from './attempts.schemas.ts';
import { shuffleQuestionIndexes } from './questionOrder.ts';

/** The fields of a student that ranks use. */
export type RankedProfile = Pick<
  ActiveStudent,
  'id' | 'classLevel' | 'school' | 'city' | 'state'
>;

interface NewAttempt {
  student: RankedProfile;
  paperId: string;
  /** Null for a mock. */
  enrolmentId: string | null;
  shuffleQuestions: boolean;
  startedAt: Date;
  deadline: Date;
}

// `absent` is included because the absence job can overtake a start that arrived in the window's last moment.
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
    classLevel: number,
    school: string,
    city: string,
    state: string,
    schoolKey: string,
  ],
  StoredAttempt
>(
  'insert_attempt',
  `with started_enrolment as (
    update enrolments set status = 'started', class_level = $10, school = $11, city = $12, state = $13, school_key = $14
    where id = $4 and status in ('enrolled', 'absent')
    returning id
  ), inserted as (
    insert into attempts (id, student_id, paper_id, enrolment_id, started_at, last_seen_at, deadline, device_id, device_model, question_indexes)
    select $1, $2, $3, $4, $5, $5, $6, $7, $8, $9
    where $4 is null or exists (select from started_enrolment)
    returning *
  )
  ${buildAttemptsSql('inserted')}`,
);

/**
 * Creates the attempt, and for an exam copies the student's profile onto the enrolment. The paper must be frozen.
 * Returns null when a concurrent request has started or withdrawn the enrolment.
 */
export async function insertAttempt(
  database: Database,
  { id, deviceId, deviceModel }: StartInput,
  attempt: NewAttempt,
): Promise<StoredAttempt | null> {
  const { student, paperId, enrolmentId, startedAt, deadline } = attempt;
  const questionIndexes = attempt.shuffleQuestions
    ? await shuffleQuestionIndexes(database, paperId)
    : null;
  const [insertedAttempt] = await insertAttemptRow(
    database,
    id,
    student.id,
    paperId,
    enrolmentId,
    startedAt,
    deadline,
    deviceId,
    deviceModel,
    questionIndexes,
    student.classLevel,
    student.school,
    student.city,
    student.state,
    calculateSchoolKey(student),
  ).catch((error: unknown) => {
    throw error instanceof pg.DatabaseError &&
      error.constraint === 'attempts_pkey'
      ? new ConflictError(
          'attempt_id_taken',
          `id ${id} belongs to another attempt`,
        )
      : error;
  });
  return insertedAttempt ?? null;
}
