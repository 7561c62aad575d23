import {
  and,
  desc,
  eq,
  getTableColumns,
  ilike,
  like,
  or,
  type SQL,
} from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  accounts,
  attempts,
  enrolments,
  exams,
  examSessions,
  students,
} from '../../db/schema/index.ts';
import { buildContainsPattern } from '../../db/search.ts';
import { loadPage, type Page } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { recordAudit, type Actor } from '../audit/recordAudit.ts';
import { loadAccount } from '../auth/account.service.ts';
import { normalizeIdentifier } from '../auth/identifier.ts';
import { applyClassChange } from './classChange.ts';
import type {
  AdminStudent,
  AdminStudentSummary,
  ClassCorrection,
  StudentSearch,
} from './students.admin.schemas.ts';
import { loadStudent } from './students.queries.ts';

export function buildSearchCondition(search: string): SQL | undefined {
  if (idSchema.safeParse(search).success) {
    return eq(students.id, search);
  }
  const pattern = buildContainsPattern(search);
  const identifierPattern = buildContainsPattern(
    normalizeIdentifier(search) ?? search.toLowerCase(),
  );
  return or(
    ilike(students.name, pattern),
    ilike(students.school, pattern),
    like(accounts.identifier, identifierPattern),
  );
}

export function searchStudents(
  database: Database,
  query: StudentSearch,
): Promise<Page<AdminStudentSummary>> {
  const { search, classLevel, state } = query;
  return loadPage(query, (limit, offset) =>
    database
      .select({ ...getTableColumns(students), identifier: accounts.identifier })
      .from(students)
      .innerJoin(accounts, eq(accounts.id, students.accountId))
      .where(
        and(
          search ? buildSearchCondition(search) : undefined,
          classLevel ? eq(students.classLevel, classLevel) : undefined,
          state ? eq(students.state, state) : undefined,
        ),
      )
      .orderBy(desc(students.sequenceNumber))
      .limit(limit)
      .offset(offset),
  );
}

function listStudentEnrolments(
  database: Database,
  studentId: string,
): Promise<AdminStudent['enrolments']> {
  return database
    .select({
      id: enrolments.id,
      sessionId: enrolments.sessionId,
      examCode: exams.code,
      examTitle: exams.title,
      classLevel: examSessions.classLevel,
      startsAt: examSessions.startsAt,
      status: enrolments.status,
      attemptId: attempts.id,
    })
    .from(enrolments)
    .innerJoin(examSessions, eq(examSessions.id, enrolments.sessionId))
    .innerJoin(exams, eq(exams.id, examSessions.examId))
    .leftJoin(attempts, eq(attempts.enrolmentId, enrolments.id))
    .where(eq(enrolments.studentId, studentId))
    .orderBy(desc(examSessions.startsAt));
}

export async function loadStudentDetail(
  database: Database,
  studentId: string,
  now: Date,
): Promise<AdminStudent> {
  const student = await loadStudent(database, studentId, now);
  const account = await loadAccount(database, student.accountId, now);
  return {
    ...student,
    identifier: account.identifier,
    siblings: account.students.filter(sibling => sibling.id !== studentId),
    enrolments: await listStudentEnrolments(database, studentId),
  };
}

export function correctClass(
  database: PooledDatabase,
  actor: Actor,
  studentId: string,
  { classLevel, reason }: ClassCorrection,
): Promise<AdminStudent> {
  return runTransaction(database, async transaction => {
    const student = await loadStudent(transaction, studentId, actor.now);
    if (student.classLevel !== classLevel) {
      const withdrawnEnrolmentCount = await applyClassChange(
        transaction,
        studentId,
        classLevel,
      );
      await recordAudit(transaction, actor, {
        action: 'student.classCorrected',
        targetId: studentId,
        studentId,
        details: {
          previousClassLevel: student.classLevel,
          classLevel,
          withdrawnEnrolmentCount,
          reason,
        },
      });
    }
    return loadStudentDetail(transaction, studentId, actor.now);
  });
}
