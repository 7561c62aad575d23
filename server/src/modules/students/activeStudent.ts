import { definePreparedQuery, type Database } from '../../db/database.ts';
import type { StudentRow } from '../../db/schema/index.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { loadSessionAccountId } from '../auth/accountSessions.ts';

/** The student on whose behalf a request is made. */
export type ActiveStudent = Pick<
  StudentRow,
  'id' | 'accountId' | 'name' | 'classLevel' | 'school' | 'city' | 'state'
>;

/** Neither the session's existence nor the student's ownership is checked yet. A null `studentId` is the account's first student. */
export interface RequestedStudent {
  accountSessionId: string;
  studentId: string | null;
}

/** Selects student $2 of the account of session $1, or the account's first student when $2 is null. */
const ACTIVE_STUDENT_SQL = `
  select id, account_id as "accountId", name, class_level as "classLevel", school, city, state,
    deletion_request_id is not null as "isDeletionPending"
  from students
  where account_id = (select account_id from account_sessions where id = $1) and ($2::uuid is null or id = $2)
  order by sequence_number
  limit 1`;

/** Lets a busy route authorize the student in its own statement. It selects no row where `loadActiveStudent` throws. */
export const ACTIVE_STUDENT_ID_SQL = `select id from (${ACTIVE_STUDENT_SQL}) as student where not "isDeletionPending"`;

const selectActiveStudent = definePreparedQuery<
  [accountSessionId: string, studentId: string | null],
  ActiveStudent & { isDeletionPending: boolean }
>('select_active_student', ACTIVE_STUDENT_SQL);

export async function loadActiveStudent(
  database: Database,
  { accountSessionId, studentId }: RequestedStudent,
): Promise<ActiveStudent> {
  const [student] = await selectActiveStudent(
    database,
    accountSessionId,
    studentId,
  );
  if (!student) {
    // Throws when the session, and not the student, is the cause.
    await loadSessionAccountId(database, accountSessionId);
    throw studentId
      ? new ForbiddenError(
          'student_not_owned',
          `X-Student-Id ${studentId} is not a student of this account`,
        )
      : new ForbiddenError('profile_required', 'the account has no student');
  }
  if (student.isDeletionPending) {
    throw new ForbiddenError(
      'deletion_pending',
      `student ${student.id} has a pending deletion request`,
    );
  }
  return student;
}
