import { differenceInYears } from 'date-fns';
import { and, eq } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import { students } from '../../db/schema/index.ts';
import {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.ts';
import { lockAccount } from '../auth/account.queries.ts';
import { loadAccount } from '../auth/account.service.ts';
import { applyClassChange } from './classChange.ts';
import { loadStudent } from './students.queries.ts';
import {
  CONSENT_NOTICE_VERSION,
  type NewStudent,
  type Student,
  type StudentChange,
} from './students.schemas.ts';

const MAX_STUDENT_COUNT = 5;
const MIN_AGE_YEARS = 3;
const MAX_AGE_YEARS = 20;

function assertSchoolAge(dob: string, now: Date): void {
  const ageYears = differenceInYears(now, new Date(dob));
  if (ageYears < MIN_AGE_YEARS || ageYears > MAX_AGE_YEARS) {
    throw new ValidationError(
      [
        {
          field: 'dob',
          message: `age ${ageYears} is outside ${MIN_AGE_YEARS}..${MAX_AGE_YEARS}`,
        },
      ],
      'age_out_of_range',
    );
  }
}

export async function createStudent(
  database: PooledDatabase,
  accountId: string,
  { consentNoticeVersion, ...profile }: NewStudent,
  now: Date,
): Promise<Student> {
  assertSchoolAge(profile.dob, now);
  if (consentNoticeVersion !== CONSENT_NOTICE_VERSION) {
    throw new ConflictError(
      'consent_outdated',
      `consentNoticeVersion ${consentNoticeVersion} is not the current version ${CONSENT_NOTICE_VERSION}`,
    );
  }
  return runTransaction(database, async transaction => {
    await lockAccount(transaction, accountId);
    const account = await loadAccount(transaction, accountId, now);
    const existingStudent = account.students.find(
      student => student.id === profile.id,
    );
    if (existingStudent) {
      return existingStudent;
    }
    if (account.pendingDeletion) {
      throw new ForbiddenError(
        'deletion_pending',
        `account ${accountId} has a pending deletion request`,
      );
    }
    if (account.students.length >= MAX_STUDENT_COUNT) {
      throw new ConflictError(
        'student_limit_reached',
        `account ${accountId} already has ${MAX_STUDENT_COUNT} students`,
      );
    }
    const [student] = await transaction
      .insert(students)
      .values({
        ...profile,
        accountId,
        consentVersion: consentNoticeVersion,
        consentedAt: now,
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning({ id: students.id });
    if (!student) {
      throw new ValidationError([
        { field: 'id', message: `${profile.id} is already in use` },
      ]);
    }
    return loadStudent(transaction, student.id, now);
  });
}

async function changeOwnClass(
  transaction: Database,
  studentId: string,
  classLevel: number,
  isWithdrawalConfirmed: boolean,
  now: Date,
): Promise<void> {
  // The withdrawal waits for a concurrent exam start, whose attempt the check below then sees. A refusal rolls it back.
  const withdrawnCount = await applyClassChange(
    transaction,
    studentId,
    classLevel,
  );
  const { classLocked } = await loadStudent(transaction, studentId, now);
  if (classLocked) {
    throw new ForbiddenError(
      'class_locked',
      `student ${studentId} has started a scheduled exam in this academic year`,
    );
  }
  if (withdrawnCount > 0 && !isWithdrawalConfirmed) {
    throw new ConflictError(
      'withdrawal_unconfirmed',
      `classLevel ${classLevel} withdraws ${withdrawnCount} enrolments; set withdrawEnrolments to confirm`,
    );
  }
}

export function updateStudent(
  database: PooledDatabase,
  accountId: string,
  studentId: string,
  { classLevel, withdrawEnrolments = false, ...changes }: StudentChange,
  now: Date,
): Promise<Student> {
  return runTransaction(database, async transaction => {
    const [student] = await transaction
      .select()
      .from(students)
      .where(and(eq(students.id, studentId), eq(students.accountId, accountId)))
      .for('no key update');
    if (!student) {
      throw new NotFoundError('student', studentId);
    }
    if (student.deletionRequestId) {
      throw new ForbiddenError(
        'deletion_pending',
        `student ${studentId} has a pending deletion request`,
      );
    }
    if (changes.dob && changes.dob !== student.dob) {
      assertSchoolAge(changes.dob, now);
    }
    if (classLevel && classLevel !== student.classLevel) {
      await changeOwnClass(
        transaction,
        studentId,
        classLevel,
        withdrawEnrolments,
        now,
      );
    }
    if (Object.keys(changes).length > 0) {
      await transaction
        .update(students)
        .set(changes)
        .where(eq(students.id, studentId));
    }
    return loadStudent(transaction, studentId, now);
  });
}
