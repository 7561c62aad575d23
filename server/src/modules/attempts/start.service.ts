import type { PooledDatabase } from '../../db/database.ts';
import { ValidationError } from '../../http/errors.ts';
import {
  loadActiveStudent,
  type RequestedStudent,
} from '../students/activeStudent.ts';
import type { Attempt, StartInput } from './attempts.schemas.ts';
import { getAttempt } from './attempts.service.ts';
import { startExam } from './startExam.ts';
import { startMock } from './startMock.ts';

/** Idempotent: while an attempt is in progress it is returned, with its own id. */
export async function startAttempt(
  database: PooledDatabase,
  requestedStudent: RequestedStudent,
  input: StartInput,
  now: Date,
): Promise<Attempt> {
  const { enrolmentId, paperId } = input;
  if (enrolmentId && !paperId) {
    return startExam(database, requestedStudent, enrolmentId, input, now);
  }
  if (paperId && !enrolmentId) {
    const student = await loadActiveStudent(database, requestedStudent);
    const attemptId = await startMock(database, student, paperId, input, now);
    return getAttempt(database, student.id, attemptId, now);
  }
  throw new ValidationError([
    {
      field: 'paperId',
      message: 'expected exactly one of paperId and enrolmentId',
    },
  ]);
}
