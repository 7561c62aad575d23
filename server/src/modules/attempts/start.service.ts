import type { PooledDatabase } from '../../db/database.ts';
import { ValidationError } from '../../http/errors.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import type { Attempt, StartInput } from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { startExam } from './startExam.ts';
import { startMock } from './startMock.ts';

function startExamOrMock(
  database: PooledDatabase,
  student: ActiveStudent,
  input: StartInput,
  now: Date,
): Promise<string> {
  const { enrolmentId, paperId } = input;
  if (enrolmentId && !paperId) {
    return startExam(database, student, enrolmentId, input, now);
  }
  if (paperId && !enrolmentId) {
    return startMock(database, student, paperId, input, now);
  }
  throw new ValidationError([
    {
      field: 'paperId',
      message: 'expected exactly one of paperId and enrolmentId',
    },
  ]);
}

/** Idempotent: while an attempt is in progress it is returned, with its own id. */
export async function startAttempt(
  database: PooledDatabase,
  student: ActiveStudent,
  input: StartInput,
  now: Date,
): Promise<Attempt> {
  return getAttempt(
    database,
    student.id,
    await startExamOrMock(database, student, input, now),
    now,
  );
}
