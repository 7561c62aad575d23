import { definePreparedQuery, type Database } from '../../db/database.ts';
import type { StudentRow } from '../../db/schema/index.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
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

/** Takes the fields of a `RequestedStudent` as SQL expressions. */
function buildActiveStudentSql(
  sessionIdSql: string,
  studentIdSql: string,
): string {
  return `select id, account_id as "accountId", name, class_level as "classLevel", school, city, state,
      deletion_request_id is not null as "isDeletionPending"
    from students
    where account_id = (select account_id from account_sessions where id = ${sessionIdSql})
      and (${studentIdSql}::uuid is null or id = ${studentIdSql})
    order by sequence_number
    limit 1`;
}

/** Lets a busy route authorize the student in its own statement. It selects no row where `loadActiveStudent` throws. */
export function buildActiveStudentIdSql(
  sessionIdSql: string,
  studentIdSql: string,
): string {
  return `select id from (${buildActiveStudentSql(sessionIdSql, studentIdSql)}) as student where not "isDeletionPending"`;
}

export const ACTIVE_STUDENT_ID_SQL = buildActiveStudentIdSql('$1', '$2');

const selectActiveStudent = definePreparedQuery<
  [accountSessionId: string, studentId: string | null],
  ActiveStudent & { isDeletionPending: boolean }
>('select_active_student', buildActiveStudentSql('$1', '$2'));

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

/** Returns the row of a statement that uses `ACTIVE_STUDENT_ID_SQL`. Without one, throws the student's error if the student is the cause, and otherwise 404. */
export async function requireStudentRow<Row>(
  database: Database,
  requestedStudent: RequestedStudent,
  [row]: Row[],
  resource: { name: string; id: string },
): Promise<Row> {
  if (row === undefined) {
    await loadActiveStudent(database, requestedStudent);
    throw new NotFoundError(resource.name, resource.id);
  }
  return row;
}
