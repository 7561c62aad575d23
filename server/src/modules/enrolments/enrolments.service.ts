import { and, eq, type SQL } from 'drizzle-orm';
import {
  getFirstRow,
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  attempts,
  enrolments,
  exams,
  examSessions,
  students,
  type ExamRow,
  type ExamSessionRow,
} from '../../db/schema/index.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
} from '../../http/errors.ts';
import { autoSubmitOverdueAttempts } from '../attempts/autoSubmit.ts';
import { isClassEligible } from '../exams/exams.service.ts';
import { addSessionDetails } from '../exams/studentSessions.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import { markAbsentEnrolments } from './absence.ts';
import type { Enrolment } from './enrolments.schemas.ts';

type EnrolmentWithDeadline = Enrolment & { deadline: Date | null };

async function selectEnrolments(
  database: Database,
  student: ActiveStudent,
  filter?: SQL,
): Promise<EnrolmentWithDeadline[]> {
  const rows = await database
    .select({
      enrolment: enrolments,
      session: examSessions,
      exam: exams,
      attemptId: attempts.id,
      deadline: attempts.deadline,
    })
    .from(enrolments)
    .innerJoin(examSessions, eq(examSessions.id, enrolments.sessionId))
    .innerJoin(exams, eq(exams.id, examSessions.examId))
    .leftJoin(attempts, eq(attempts.enrolmentId, enrolments.id))
    .where(and(eq(enrolments.studentId, student.id), filter))
    .orderBy(examSessions.startsAt, examSessions.id);
  const detailedRows = await addSessionDetails(database, student, rows);
  return detailedRows.map(({ enrolment, ...details }) => ({
    ...enrolment,
    ...details,
    studentId: student.id,
  }));
}

function isStatusOutdated(
  { status, session, deadline }: EnrolmentWithDeadline,
  now: Date,
): boolean {
  return (
    (status === 'enrolled' && session.windowEndsAt <= now) ||
    (status === 'started' && deadline !== null && deadline <= now)
  );
}

/** Applies an absence or an auto-submit that is due, without waiting for its periodic job. */
export async function listEnrolments(
  database: PooledDatabase,
  student: ActiveStudent,
  now: Date,
): Promise<Enrolment[]> {
  const studentEnrolments = await selectEnrolments(database, student);
  if (!studentEnrolments.some(enrolment => isStatusOutdated(enrolment, now))) {
    return studentEnrolments;
  }
  await markAbsentEnrolments(
    database,
    now,
    eq(enrolments.studentId, student.id),
  );
  await autoSubmitOverdueAttempts(
    database,
    now,
    eq(attempts.studentId, student.id),
  );
  return selectEnrolments(database, student);
}

function assertEnrolmentAllowed(
  exam: ExamRow,
  session: ExamSessionRow,
  classLevel: number,
  now: Date,
): void {
  if (!isClassEligible(exam, classLevel)) {
    throw new ForbiddenError(
      'class_not_eligible',
      `classLevel ${classLevel} is outside ${exam.minClass}..${exam.maxClass}`,
    );
  }
  if (session.classLevel !== classLevel) {
    throw new ForbiddenError(
      'class_not_eligible',
      `classLevel ${classLevel} differs from the session's classLevel ${session.classLevel}`,
    );
  }
  if (now >= session.enrolmentClosesAt) {
    throw new ForbiddenError(
      'enrolment_closed',
      `enrolment closed at ${session.enrolmentClosesAt.toISOString()}`,
    );
  }
}

export function createEnrolment(
  database: PooledDatabase,
  student: ActiveStudent,
  sessionId: string,
  now: Date,
): Promise<Enrolment> {
  return runTransaction(database, async transaction => {
    // FOR SHARE orders this enrolment with a concurrent class change, which withdraws enrolments.
    const [row] = await transaction
      .select({
        session: examSessions,
        exam: exams,
        classLevel: students.classLevel,
      })
      .from(examSessions)
      .innerJoin(exams, eq(exams.id, examSessions.examId))
      .innerJoin(students, eq(students.id, student.id))
      .where(eq(examSessions.id, sessionId))
      .for('share', { of: students });
    if (!row) {
      throw new NotFoundError('sessionId', sessionId);
    }
    assertEnrolmentAllowed(row.exam, row.session, row.classLevel, now);
    const [enrolment] = await transaction
      .insert(enrolments)
      .values({ studentId: student.id, sessionId, createdAt: now })
      .onConflictDoNothing()
      .returning({ id: enrolments.id });
    if (!enrolment) {
      throw new ConflictError(
        'already_enrolled',
        `student ${student.id} is already enrolled in session ${sessionId}`,
      );
    }
    return getFirstRow(
      await selectEnrolments(
        transaction,
        student,
        eq(enrolments.id, enrolment.id),
      ),
    );
  });
}

export async function withdrawEnrolment(
  database: Database,
  studentId: string,
  enrolmentId: string,
): Promise<void> {
  const isOwnEnrolment = and(
    eq(enrolments.id, enrolmentId),
    eq(enrolments.studentId, studentId),
  );
  const { rowCount } = await database
    .delete(enrolments)
    .where(and(isOwnEnrolment, eq(enrolments.status, 'enrolled')));
  if (rowCount === 0) {
    const [enrolment] = await database
      .select({ status: enrolments.status })
      .from(enrolments)
      .where(isOwnEnrolment);
    throw enrolment
      ? new ConflictError(
          'enrolment_started',
          `enrolment ${enrolmentId} has status ${enrolment.status}, expected enrolled`,
        )
      : new NotFoundError('enrolment', enrolmentId);
  }
}
