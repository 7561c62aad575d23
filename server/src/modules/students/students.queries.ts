import {
  and,
  desc,
  eq,
  exists,
  getTableColumns,
  gte,
  isNotNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  attempts,
  deletionRequests,
  pushSubscriptions,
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
  const latestPushToken = database
    .select({ token: pushSubscriptions.token })
    .from(pushSubscriptions)
    .where(eq(pushSubscriptions.accountId, students.accountId))
    .orderBy(desc(pushSubscriptions.registeredAt))
    .limit(1);
  return database
    .select({
      ...getTableColumns(students),
      authUserId: students.accountId,
      pushToken: sql<string | null>`${latestPushToken}`,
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
