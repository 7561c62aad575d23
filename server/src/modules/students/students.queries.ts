import {
  and,
  eq,
  exists,
  getTableColumns,
  gte,
  isNotNull,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  attempts,
  deletionRequests,
  students,
  type StudentRow,
} from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getAcademicYearStart } from './academicYear.ts';
import type { Student } from './students.schemas.ts';

export type LoadedStudent = Student & StudentRow;

function selectStudents(
  database: Database,
  condition: SQL,
  now: Date,
): Promise<LoadedStudent[]> {
  const examAttemptsThisYear = database
    .select({ id: attempts.id })
    .from(attempts)
    .where(
      and(
        eq(attempts.studentId, students.id),
        isNotNull(attempts.enrolmentId),
        gte(attempts.startedAt, getAcademicYearStart(now)),
      ),
    );
  return database
    .select({
      ...getTableColumns(students),
      authUserId: students.accountId,
      classLocked: exists(examAttemptsThisYear).mapWith(Boolean),
      pendingDeletion: deletionRequests,
    })
    .from(students)
    .leftJoin(
      deletionRequests,
      eq(deletionRequests.id, students.deletionRequestId),
    )
    .where(condition)
    .orderBy(students.sequenceNumber);
}

export function listAccountStudents(
  database: Database,
  accountId: string,
  now: Date,
): Promise<LoadedStudent[]> {
  return selectStudents(database, eq(students.accountId, accountId), now);
}

export async function loadStudent(
  database: Database,
  studentId: string,
  now: Date,
): Promise<LoadedStudent> {
  const [student] = await selectStudents(
    database,
    eq(students.id, studentId),
    now,
  );
  if (!student) {
    throw new NotFoundError('student', studentId);
  }
  return student;
}
